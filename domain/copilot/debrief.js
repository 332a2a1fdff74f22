import * as v from 'valibot';
import { formatDay } from '../common/dates.js';
import { requiredTextField } from '../common/fields.js';
import { formatMoney } from '../common/money.js';
import { joinFacts } from '../common/text.js';
import { MAX_NOTE_LENGTH } from '../pipeline/schemas.js';
import { STAGE_LABELS } from '../pipeline/stages.js';

export const debriefSchema = v.object({
    text: requiredTextField(MAX_NOTE_LENGTH, 'Say or type how the meeting went'),
});

const CHANGES = [
    { label: 'Stage', fields: ['stage'], show: deal => STAGE_LABELS[deal.stage] },
    { label: 'Amount', fields: ['amount'], show: deal => formatMoney(deal.amount, deal.currency) },
    {
        label: 'Close date',
        fields: ['closeDate'],
        show: deal => deal.closeDate && formatDay(deal.closeDate),
    },
    {
        label: 'Next step',
        fields: ['nextStep', 'nextStepDate'],
        show: deal => joinFacts(deal.nextStep, deal.nextStepDate && formatDay(deal.nextStepDate)),
    },
];

/** What a debrief's `proposed` fields would change on a deal: `[{ label, before, after, values }]`. */
export const debriefChanges = (deal, proposed) =>
    CHANGES.filter(({ fields }) => fields.every(field => field in proposed))
        .map(({ label, fields, show }) => ({
            label,
            before: show(deal) || 'None',
            after: show({ ...deal, ...proposed }),
            values: Object.fromEntries(fields.map(field => [field, proposed[field]])),
        }))
        .filter(({ before, after }) => before !== after);
