import * as v from 'valibot';
import { idField, isClosedStage, MAX_NAME_LENGTH, textKey } from '@tackline/domain';
import { amountReader, currencyIn, scaleIn } from './amounts.js';
import {
    isHonorific,
    readEmail,
    readExternalId,
    readFlag,
    readHeadcount,
    readPhone,
    textUpTo,
} from './cells.js';
import { dateReader } from './dates.js';
import { domainReader } from './sites.js';
import { guessStage, labelKey } from './stages.js';

const US_STATE =
    /^(A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY])$/i;

const line = textUpTo(MAX_NAME_LENGTH);

const always = read => () => read;

const readRecordId = text =>
    v.is(idField(), text) ? { value: text } : { problem: 'is not a Tackline ID' };

/** A column of US states gives their country too, or CA would pass for Canada and DE for Germany. */
const stateReader = ({ texts }) => {
    const codes = texts().filter(text => /^[a-z]{2,3}$/i.test(text));
    const american = codes.filter(code => US_STATE.test(code)).length >= codes.length * 0.8;
    return text => ({
        value: { name: text, country: american && US_STATE.test(text) ? 'US' : undefined },
    });
};

/** Counts each different name in a column, whatever its spelling, in `labels`. */
const labelReader = (labels, describe) => {
    const seen = new Map();
    return text => {
        if (!seen.has(text)) {
            const { value } = line(text);
            const key = labelKey(value);
            labels.set(key, labels.get(key) ?? { key, text: value, count: 0, ...describe(key) });
            seen.set(text, labels.get(key));
        }
        seen.get(text).count += 1;
        return seen.get(text);
    };
};

const stageReader = ({ labels, stages = {} }) => {
    const read = labelReader(labels.stages, key => ({
        stage: Object.hasOwn(stages, key) ? stages[key] : guessStage(key),
    }));
    return text => {
        const { stage } = read(text);
        return stage ? { value: stage } : { problem: 'matches none of the stages' };
    };
};

const ownerReader = ({ labels }) => {
    const read = labelReader(labels.owners, () => null);
    return text => ({ value: read(text).key });
};

const readOutcome = text => {
    const stage = guessStage(text);
    return { value: isClosedStage(stage) ? stage : textKey(text) };
};

const instantReader = column => {
    const readDay = dateReader(column);
    return text => {
        const { value, problem } = readDay(text);
        const exact = /:\d\d.*(Z|GMT|[+-]\d\d:?\d\d)$/.test(text) && Date.parse(text);
        return problem ? { problem } : { value: exact || Date.parse(`${value}T12:00Z`) };
    };
};

const READERS = {
    id: always(readRecordId),
    companyId: always(readRecordId),
    externalId: always(readExternalId),
    companyExternalId: always(readExternalId),
    // HubSpot lists all of a record's companies in one cell.
    companyName: ({ heading }) =>
        /^associated/i.test(heading) ? text => line(text.split(';')[0]) : line,
    domain: domainReader,
    companyDomain: domainReader,
    employees: ({ heading }) =>
        scaleIn(heading) === 'k' ? text => readHeadcount(`${text}k`) : readHeadcount,
    state: stateReader,
    description: always(textUpTo(5000)),
    title: ({ kind }) =>
        kind === 'signals' ? textUpTo(300) : text => (isHonorific(text) ? {} : line(text)),
    email: always(readEmail),
    contactEmail: always(readEmail),
    contactName: always(text => ({ value: text })),
    phone: always(readPhone),
    amount: amountReader,
    currency: column => text => {
        const value = currencyIn(text, column.currency);
        return value ? { value } : { problem: 'is not a currency' };
    },
    stage: stageReader,
    outcome: always(readOutcome),
    named: always(readFlag),
    optedOut: always(readFlag),
    won: always(readFlag),
    closed: always(readFlag),
    closeDate: dateReader,
    closedOn: dateReader,
    nextStepDate: dateReader,
    nextStep: always(textUpTo(500)),
    lostReason: always(textUpTo(500)),
    owner: ownerReader,
    publishedAt: instantReader,
    url: always(text =>
        /^https?:\/\/\S{1,2000}$/i.test(text)
            ? { value: text }
            : { problem: 'is not a web address' },
    ),
    kind: always(text => ({ value: textKey(text) })),
};

/**
 * The cell reader for one column of a field. `column` holds its `heading`, `texts()`, each row's
 * company in `names()`, `ask(question)`, the `labels` to count in, and the seller's choices.
 */
export const cellReaderFor = (field, column) => READERS[field]?.(column) ?? line;
