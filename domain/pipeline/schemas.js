import * as v from 'valibot';
import {
    amountField,
    dayField,
    idField,
    nameField,
    requiredTextField,
    textField,
} from '../common/fields.js';
import { STAGES } from './stages.js';

export const MAX_NOTE_LENGTH = 10_000;
const MAX_NEXT_STEP_LENGTH = 500;
export const MAX_LOST_REASON_LENGTH = 500;
export const MAX_DEAL_CONTACTS = 100;

export const dealSchema = v.object({
    name: nameField(),
    companyId: idField('Choose a company'),
    amount: amountField,
    currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Choose a currency')),
    stage: v.picklist(STAGES, 'Choose a stage'),
    // An imported deal may have no date, and can be edited without being given one.
    closeDate: v.nullable(dayField),
    lostReason: v.optional(textField(MAX_LOST_REASON_LENGTH)),
});

export const nextStepSchema = v.object({
    nextStep: requiredTextField(MAX_NEXT_STEP_LENGTH, 'Say what happens next'),
    nextStepDate: dayField,
});

export const noteSchema = v.object({ text: requiredTextField(MAX_NOTE_LENGTH, 'Write a note') });

/** Whole cents, or null for a blank field. */
const amountBoundField = v.pipe(
    v.string(),
    v.transform(text => text.trim() || null),
    v.nullable(amountField),
);

export const dealFilterSchema = v.pipe(
    v.object({
        stages: v.array(v.picklist(STAGES)),
        ownerId: v.nullable(idField()),
        closeMonth: v.nullable(v.string()),
        minAmount: amountBoundField,
        maxAmount: amountBoundField,
    }),
    v.forward(
        v.check(
            ({ minAmount, maxAmount }) => !(minAmount > (maxAmount ?? Infinity)),
            'Can’t be less than “Amount from”',
        ),
        ['maxAmount'],
    ),
);
