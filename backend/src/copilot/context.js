import {
    COLLECTION_OF_TYPE,
    dayOf,
    documentsQuery,
    membersQuery,
    personasQuery,
    solutionsQuery,
    spellOutDay,
} from '@tackline/domain';
import { findPassages } from '../search/passages.js';
import { readAccount, readOwnRecords } from './accountRecords.js';
import { createDescriber } from './describe.js';
import { companyIdOf, findNamedRecords, MAX_NAMED } from './namedRecords.js';
import { readPipeline } from './pipelineFacts.js';
import { byRelevance } from './relevance.js';

const MAX_MEMBERS = 200;
const MAX_TARGETS = 100;
const PASSAGES = 4;
// Stands in for a question that names no subject, such as "Write a follow-up email".
const PROOF = 'customer results case study saved reduced';
const PROOF_PASSAGES = 2;
const PROOF_DOCUMENTS = 30;

/** A list in the prompt → how its records are described. */
const ACCOUNT_LISTS = {
    companies: 'company',
    deals: 'opportunity',
    contacts: 'contact',
    notes: 'note',
    replies: 'reply',
    sentMail: 'sentMail',
    signals: 'signal',
    activity: 'activity',
};

const distinct = (items, keyOf) => [...new Map(items.map(item => [keyOf(item), item])).values()];

const readProfile = async context => {
    const [team, members, solutions, personas] = await Promise.all([
        context.get('teams', context.teamId),
        context.list(membersQuery(), MAX_MEMBERS),
        context.list(solutionsQuery(), MAX_TARGETS),
        context.list(personasQuery(), MAX_TARGETS),
    ]);
    return { team, members, solutions, personas };
};

const readSubjects = async (context, links) =>
    (
        await Promise.all(
            links.map(async ({ type, id }) => ({
                type,
                record: await context.find(COLLECTION_OF_TYPE[type], id),
            })),
        )
    ).filter(({ record }) => record);

const readAround = async (context, subjects) => ({
    subjects,
    groups: await Promise.all([
        ...subjects.map(subject => readOwnRecords(context, subject)),
        ...[...new Set(subjects.map(companyIdOf))].map(id => readAccount(context, id)),
    ]),
});

const readRecords = async (context, { contextType: type, contextId: id }, question, earlier) => {
    const chipped = await readSubjects(context, type && id ? [{ type, id }] : []);
    if (chipped.length) {
        return readAround(context, chipped);
    }
    const [named, carried] = await Promise.all([
        findNamedRecords(context, question),
        readSubjects(context, earlier),
    ]);
    // One word may match a name by chance, and a follow-up may have changed the subject.
    const [around, pipeline] = await Promise.all([
        readAround(context, named.length ? named : carried),
        named.some(({ sure }) => sure) ? undefined : readPipeline(context, question),
    ]);
    return { ...around, pipeline };
};

/** From uploads only: a plan for one account is no proof to quote to another. */
const readProof = async context => {
    const uploads = context.query(documentsQuery({ kind: 'source' }));
    const { docs } = await uploads.select().limit(PROOF_DOCUMENTS).get();
    return findPassages(context, PROOF, {
        limit: PROOF_PASSAGES,
        documentIds: docs.map(({ id }) => id),
    });
};

const readPassages = async (context, { text, action }) => {
    const found = await Promise.all([
        action ? [] : findPassages(context, text, { limit: PASSAGES }),
        readProof(context),
    ]);
    return distinct(found.flat(), ({ documentId, index }) => `${documentId}/${index}`);
};

/**
 * All that a prompt may hold for a question: `facts` that always go in, and `lists` of entries,
 * best first, for `packPrompt`. Its `subjects` are the conversation's chip, or else the records that
 * the question names, or else those that the `earlier` reply was about.
 */
export const gatherContext = async (context, conversation, question, earlier = []) => {
    const { text } = question;
    const [{ team, members, solutions, personas }, { subjects, groups, pipeline }, passages] =
        await Promise.all([
            readProfile(context),
            readRecords(context, conversation, text, earlier),
            readPassages(context, question),
        ]);

    const all = name =>
        distinct(
            groups.flatMap(group => group[name] ?? []),
            record => record.id,
        );
    const focused = subjects.map(({ record }) => record);
    const related = [...focused, ...['companies', 'contacts', 'deals'].flatMap(all)];
    const describe = createDescriber(context, { question: text, members, personas, related });
    const ranked = (records, kind) =>
        byRelevance(records.map(describe[kind]), question.action ? '' : text, ({ facts }) =>
            Object.values(facts).join(' '),
        );
    const today = dayOf(context.now(), context.user.timeZone);
    const { name, signature } = context.user;

    return {
        subjects,
        contacts: all('contacts'),
        facts: {
            today: spellOutDay(today),
            // Sending adds the signature of a seller who has one.
            seller: { name, ...(!signature && { signOff: name }) },
            ...(pipeline && { pipeline: pipeline.totals }),
            partialLists: [...groups, pipeline]
                .flatMap(group => group?.partial ?? [])
                .concat(subjects.length === MAX_NAMED ? 'focus' : []),
        },
        lists: {
            focus: subjects.map(({ type, record }) => {
                const { source, facts } = describe[type](record);
                return {
                    source,
                    facts: { type, ...(type === 'company' ? { name: record.name } : facts) },
                };
            }),
            team: [describe.team(team), ...(team.brandVoice ? [describe.brandVoice(team)] : [])],
            ...Object.fromEntries([
                ...Object.entries(ACCOUNT_LISTS).map(([list, kind]) => [
                    list,
                    ranked(all(list), kind),
                ]),
                ...Object.entries(pipeline?.lists ?? {}).map(([list, deals]) => [
                    list,
                    deals.map(describe.opportunity),
                ]),
            ]),
            passages: passages.map(describe.passage),
            solutions: ranked(solutions, 'solution'),
            personas: ranked(personas, 'persona'),
        },
    };
};
