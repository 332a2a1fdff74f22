import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chunk, SEARCH_GROUPS } from '@tackline/domain';
import { findRecords } from '../../backend/src/search/findRecords.js';
import { countReads } from '../support/countReads.js';
import { addIndexedDocument, addSignalAt } from '../support/searchable.js';
import {
    addCompany,
    addContact,
    addDeal,
    isolatedServices,
    newOwner,
    newSeller,
} from '../support/world.js';

const MAX_READS = 150;
const UNCLAIMED = { ownerId: null, status: 'new' };

const nameOf = record => record.name ?? record.title;
const times = (length, make) => Array.from({ length }, (unused, index) => make(index));

/** The names in each group that has any. */
const found = async (person, query, more) => {
    const { groups } = await person.call('search', { query, ...more });
    return Object.fromEntries(
        Object.entries(groups)
            .filter(([, records]) => records.length > 0)
            .map(([group, records]) => [group, records.map(nameOf)]),
    );
};

const addMany = async (person, collection, records) => {
    for (const group of chunk(records, 500)) {
        const batch = person.db.batch();
        group.forEach(({ id, ...fields }) =>
            batch.set(person.ref(collection, id), person.newRecord(collection, fields)),
        );
        await batch.commit();
    }
};

const allPages = async (person, query, group, cursor) => {
    const { result, reads } = await countReads(person, () =>
        person.call('search', { query, group, cursor }),
    );
    assert.ok(reads <= MAX_READS, `${reads} reads`);
    const later = result.cursor ? await allPages(person, query, group, result.cursor) : [];
    return [...result.groups[group], ...later];
};

test('one query fills the six groups, for the whole team and for nobody else', async () => {
    const services = isolatedServices();
    const [owner, outsider] = await Promise.all([newOwner(services), newOwner(services)]);
    const company = await addCompany(owner, { name: 'Halyard Freight' });
    await addContact(owner, company, { name: 'Ines Cole' });
    await addDeal(owner, company, { name: 'Fleet rollout' });
    await addIndexedDocument(
        owner,
        'Case study',
        'It began in May. Halyard cut idle time by half.',
    );
    await addSignalAt(owner, company, 'news', 'New depot opens');
    await addSignalAt(owner, company, 'funding', 'Series B closed');

    assert.deepEqual(await found(await newSeller(owner), 'haly'), {
        companies: ['Halyard Freight'],
        people: ['Ines Cole'],
        opportunities: ['Fleet rollout'],
        documents: ['Case study'],
        news: ['New depot opens'],
        signals: ['Series B closed'],
    });
    assert.deepEqual(await found(outsider, 'haly', { teamId: owner.teamId }), {});
    assert.deepEqual(await found(outsider, 'ines', { group: 'people', companyId: company.id }), {});
});

test('prefixes in any order, case, accents, punctuation, Chinese, Japanese and Korean', async () => {
    const owner = await newOwner(isolatedServices());
    const cases = {
        Müller: ['muller', 'MÜLL', 'Mu\u0308ller'],
        Łódź: ['lodz', 'ŁÓDŹ'],
        示例商业线索: ['商业', '商业线索', '线'],
        株式会社サクラ電機: ['サクラ', 'ｻｸﾗ 電機'],
        한빛전자: ['전자', '한빛'],
        'Acme Freight Lines': ['frei ac', '  lines,  ACME. '],
        'O’Neil & Sons': ["o'neil", 'oneil', 'neil'],
        'AT&T': ['at&t', 'att'],
        'Constructor 3M': ['constructor', '3m'],
        Donaudampfschifffahrtsgesellschaft: ['donaudampfschifffahrt'],
    };
    await addMany(
        owner,
        'companies',
        Object.keys(cases).map((name, index) => ({ id: `c${index}`, name })),
    );
    for (const [name, queries] of Object.entries(cases)) {
        for (const query of queries) {
            assert.deepEqual(await found(owner, query), { companies: [name] }, query);
        }
    }
    for (const query of ['eight', 'acme rail', '商索', '', ' ./`*[]~ ', '__name__', '😀']) {
        assert.deepEqual(await found(owner, query), {}, query);
    }
    await assert.rejects(found(owner, 'a'.repeat(201)), { message: 'Use at most 200 characters' });
    await assert.rejects(found(owner, 'a', { group: 'members' }), { code: 'invalid-argument' });
    await assert.rejects(found(owner, 'a', { group: 'people', cursor: { record: '../x' } }), {
        code: 'invalid-argument',
    });
});

test('two words find their record among thousands, and the exact name and one’s own lead', async () => {
    const owner = await newOwner(isolatedServices());
    await addMany(owner, 'companies', [
        ...times(2000, index => ({ id: `a${index}`, name: `Bay ${index}`, ...UNCLAIMED })),
        ...times(2000, index => ({ id: `b${index}`, name: `${index} Oil`, ...UNCLAIMED })),
        { id: 'y', name: 'Bay Oil', ...UNCLAIMED },
        { id: 'z', name: 'Oil', ...UNCLAIMED },
        { id: 'x', name: 'Western Oil', status: 'saved' },
    ]);

    assert.deepEqual(await found(owner, 'oil bay'), { companies: ['Bay Oil'] });
    assert.deepEqual((await found(owner, 'OIL')).companies.slice(0, 2), ['Oil', 'Western Oil']);
    assert.deepEqual((await findRecords(owner, 'companies', 'oil', 1)).map(nameOf), ['Oil']);
});

test('a search reads at most 150 documents when everything matches, and pages reach it all', async () => {
    const owner = await newOwner(isolatedServices());
    const records = (prefix, fields) =>
        times(90, index => ({
            id: `${prefix}${index}`,
            name: `Tide ${index}`,
            title: `Tide ${index}`,
            ...fields,
        }));
    await Promise.all([
        ...['companies', 'contacts', 'opportunities', 'documents'].map(collection =>
            addMany(owner, collection, records('r')),
        ),
        addMany(owner, 'signals', [
            ...records('n', { kind: 'news' }),
            ...records('t', { kind: 'tech' }),
        ]),
        // Long enough for three blocks each.
        ...times(17, index =>
            addIndexedDocument(owner, `Manual ${index}`, `Tide${'.'.repeat(1100)} `.repeat(130)),
        ),
    ]);

    const { result, reads } = await countReads(owner, () => found(owner, 'tide'));
    assert.deepEqual(Object.keys(result), Object.keys(SEARCH_GROUPS));
    assert.ok(reads > 100 && reads <= MAX_READS, `${reads} reads`);

    const distinct = async group =>
        new Set((await allPages(owner, 'tide', group)).map(({ id }) => id)).size;
    assert.equal(await distinct('news'), 90);
    assert.equal(await distinct('documents'), 107);
});

test('a document is found by its text, once, with the sentence that matched', async () => {
    const owner = await newOwner(isolatedServices());
    const filler = 'Every depot reports daily. '.repeat(9000);
    await addIndexedDocument(
        owner,
        'Handbook',
        `${filler}Cold chain alerts reach the depot. ${filler}`,
    );
    await addIndexedDocument(owner, 'Depot', 'A depot is a yard.');

    const [hit, ...others] = (await owner.call('search', { query: 'alert depot' })).groups
        .documents;
    assert.deepEqual(
        [hit.title, hit.excerpt, hit.text, others],
        ['Handbook', 'Cold chain alerts reach the depot.', undefined, []],
    );
    assert.deepEqual(await found(owner, 'depot'), { documents: ['Depot', 'Handbook'] });
});

test('a rename shows at once, a deleted record is gone, and a picker keeps to its company', async () => {
    const owner = await newOwner(isolatedServices());
    const [north, south] = await Promise.all(
        ['North', 'South'].map(name => addCompany(owner, { name })),
    );
    const contact = await addContact(owner, north, { name: 'Kim Vale', ownerId: owner.uid });
    await addContact(owner, south, { name: 'Kim Ash' });

    await owner
        .ref('contacts', contact.id)
        .update(owner.editPatch('contacts', contact, { name: 'Kim Ridge' }));
    assert.deepEqual(await found(owner, 'vale'), {});
    assert.deepEqual(await found(owner, 'kim', { group: 'people', companyId: north.id }), {
        people: ['Kim Ridge'],
    });

    await owner.call('deleteRecord', { collection: 'contacts', id: contact.id });
    assert.deepEqual(await found(owner, 'kim'), { people: ['Kim Ash'] });
});
