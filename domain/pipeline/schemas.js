import * as v from 'valibot';
import { amountField, dayField, idField, nameField } from '../common/fields.js';
import { STAGES } from './stages.js';

export const dealSchema = v.object({
    name: nameField(),
    companyId: idField('Choose a company'),
    amount: amountField,
    currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Choose a currency')),
    stage: v.picklist(STAGES, 'Choose a stage'),
    closeDate: dayField,
});
