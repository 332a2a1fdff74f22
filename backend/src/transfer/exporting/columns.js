import * as v from 'valibot';
import {
    addressIdOf,
    COLLECTION_OF_TYPE,
    dayOf,
    idField,
    IMPORT_FIELDS,
    STAGE_LABELS,
    timeOf,
} from '@tackline/domain';

// A column's heading is the label of its import field, which is how an export reads back.

const TARGET_LABELS = { company: 'Company', contact: 'Contact', opportunity: 'Deal' };

const FIELDS = {
    companies: 'name domain industry employees region description named owner id',
    contacts: 'name title email phone companyName companyDomain optedOut owner id companyId',
    opportunities: `name companyName companyDomain amount currency stage closeDate closedOn nextStep
        nextStepDate lostReason contactName owner id companyId`,
    notes: 'text targetType targetName companyName createdAt owner id targetId',
};

const LABELS = {
    ...IMPORT_FIELDS,
    notes: {
        text: 'Note',
        targetType: 'Record type',
        targetName: 'Record',
        companyName: 'Company',
        createdAt: 'Written at',
        owner: 'Author',
        id: 'Tackline ID',
        targetId: 'Tackline record ID',
    },
};

const yesOrNo = flag => (flag ? 'Yes' : 'No');

/** The cells that are not simply the record's field of that name. */
const CELLS = {
    named: ({ named }) => yesOrNo(named),
    optedOut: ({ email }, { find }) => {
        const listed = email && find('suppressions', addressIdOf(email));
        return yesOrNo(listed && listed.cause !== 'bounced');
    },
    owner: ({ ownerId }, { find }) => find('members', ownerId)?.email,
    companyName: ({ companyId }, { find }) => find('companies', companyId)?.name,
    companyDomain: ({ companyId }, { find }) => find('companies', companyId)?.domain,
    // Where Excel splits at semicolons, its decimal mark is the comma.
    amount: ({ amount }, { separator }) =>
        (amount / 100).toFixed(2).replace('.', separator === ';' ? ',' : '.'),
    stage: ({ stage }) => STAGE_LABELS[stage],
    closedOn: ({ closedAt }, { timeZone }) => (closedAt ? dayOf(closedAt, timeZone) : null),
    contactName: ({ contactIds }, { find }) =>
        contactIds
            .map(id => find('contacts', id))
            .filter(Boolean)
            .map(({ name, email }) => (email ? `${name} (${email})` : name))
            .join('; '),
    targetType: ({ targetType }) => TARGET_LABELS[targetType],
    targetName: (note, { find }) => find(...targetOf(note))?.name,
    createdAt: ({ createdAt }, { timeZone }) =>
        `${dayOf(createdAt, timeZone)} ${timeOf(createdAt, timeZone)}`,
};

const fieldsOf = kind => FIELDS[kind].split(/\s+/);

const targetOf = note => [COLLECTION_OF_TYPE[note.targetType], note.targetId];

/** The `[collection, id]` of each other record that a record's cells show. */
export const relationsOf = record =>
    [
        ['members', record.ownerId],
        ['companies', record.companyId],
        ['suppressions', record.email && addressIdOf(record.email)],
        targetOf(record),
        ...(record.contactIds ?? []).map(id => ['contacts', id]),
    ].filter(([collection, id]) => collection && v.is(idField(), id));

export const headingsOf = kind => fieldsOf(kind).map(field => LABELS[kind][field]);

export const cellsOf = (kind, records, setting) => {
    const fields = fieldsOf(kind);
    return records.map(record =>
        fields.map(field => (CELLS[field] ? CELLS[field](record, setting) : record[field]) ?? null),
    );
};
