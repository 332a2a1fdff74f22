import * as v from 'valibot';
import {
    addDays,
    clipText,
    formatMoney,
    isClosedStage,
    nextStepSchema,
    noteSchema,
    outgoingMailSchema,
    parseAmount,
    STAGES,
    wordsOf,
} from '@tackline/domain';
import { readSpokenDay } from './spokenDay.js';

const said = v.fallback(
    v.pipe(
        v.union([v.string(), v.number()]),
        v.transform(value => String(value).trim()),
        v.check(text => !/^(null|none|n\/a|unchanged|)$/i.test(text)),
    ),
    null,
);

const answerSchema = v.object({
    note: v.pipe(
        v.union([v.string(), v.array(v.string())]),
        v.transform(lines => [lines].flat().join('\n')),
        noteSchema.entries.text,
    ),
    stage: said,
    amount: said,
    closeDate: said,
    nextStep: said,
    nextStepDate: said,
    email: v.fallback(v.pick(outgoingMailSchema, ['subject', 'body']), null),
});

/** The JSON object in an answer, which a model may wrap in a code fence or a sentence. */
const objectIn = text => {
    try {
        return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
    } catch {
        return null;
    }
};

/** An amount in another currency than the deal's is not this deal's amount. */
const amountIn = (currency, text) => {
    const mark = text.match(/\p{Sc}|[a-z]{3}/iu)?.[0].toUpperCase();
    return !mark || `${currency} ${formatMoney(0, currency)}`.includes(mark)
        ? parseAmount(text)
        : null;
};

/**
 * Checks a model's debrief by the rules of the forms, and works out its amount and dates. Gives the
 * `note`, the deal's `changes`, the `email` and what was too `unclear` to use; or null for nonsense.
 */
export const readProposal = async (text, deal, today) => {
    const { success, output: answer } = v.safeParse(answerSchema, objectIn(text));
    if (!success) {
        return null;
    }
    const readDay = words => readSpokenDay(words, today);
    const readers = [
        ['stage', 'stage', words => STAGES.find(stage => stage === wordsOf(words).join('_'))],
        ['amount', 'amount', words => amountIn(deal.currency, words)],
        ['closeDate', 'close date', readDay],
        [
            'nextStep',
            'next step',
            words => (v.is(nextStepSchema.entries.nextStep, words) ? words : null),
        ],
        ['nextStepDate', 'next step’s date', readDay],
    ];
    const changes = {};
    const unclear = [];
    for (const [field, noun, read] of readers.filter(([name]) => answer[name])) {
        const value = (await read(answer[field])) ?? null;
        if (value === null) {
            unclear.push(`the ${noun} “${clipText(answer[field], 40)}”`);
        } else {
            changes[field] = value;
        }
    }
    if (isClosedStage(changes.stage) && changes.closeDate > today) {
        changes.closeDate = today;
    }
    // A next step has both its words and its day.
    if (changes.nextStep || (changes.nextStepDate && deal.nextStep)) {
        changes.nextStep ??= deal.nextStep;
        changes.nextStepDate ??= addDays(today, 1);
    } else {
        delete changes.nextStepDate;
    }
    return { note: answer.note, changes, email: answer.email, unclear };
};
