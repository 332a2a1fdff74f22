import { formatAmount, STAGE_LABELS } from '@tackline/domain';

const NOUNS = { notes: 'Note', drafts: 'Draft', users: 'Your profile', teams: 'Company profile' };
const BOOKKEEPING = /(Ids?|At|Type)$|^(state|role|action|kind)$/;

const labelOf = field =>
    field
        .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
        .replace(/^./, letter => letter.toUpperCase());

const textOf = (field, value) => {
    if (field === 'amount') {
        return formatAmount(value);
    }
    if (Array.isArray(value)) {
        return value
            .map(item => (typeof item === 'object' ? `\n${linesOf(item)}` : item))
            .join(', ');
    }
    return (field === 'stage' && STAGE_LABELS[value]) || String(value ?? '');
};

const linesOf = fields =>
    Object.entries(fields)
        .filter(([field, value]) => !BOOKKEEPING.test(field) && textOf(field, value))
        .map(([field, value]) =>
            field === 'text' ? value : `${labelOf(field)}: ${textOf(field, value)}`,
        )
        .join('\n');

/** The fields that a person would miss, of those that lost to a later change. */
export const noticeableFields = fields =>
    fields.filter(field => field === 'contactIds' || !BOOKKEEPING.test(field));

/** False for the write that only marks a deal as active after a note. */
export const isSellersOwn = ({ fields }) => Object.keys(fields).join() !== 'lastActivityAt';

/** A queued write in the seller's words: what it is about, and what they entered. */
export const describeWrite = ({ collection, base, fields }) => {
    const { name, title, subject } = { ...base, ...fields };
    return {
        title: subject || NOUNS[collection] || name || title || 'Message',
        text: linesOf(fields) || (fields.nextStep === '' ? 'Next step done' : ''),
    };
};

export const describeSetback = ({ refused, lost }) =>
    refused
        ? `Not saved. ${refused}`
        : `A later change to its ${lost.map(labelOf).join(' and ').toLowerCase()} on another device was kept.`;
