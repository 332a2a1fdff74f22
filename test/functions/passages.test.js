import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Query } from 'firebase-admin/firestore';
import { BLOCKS } from '../../backend/src/search/blocks.js';
import { findPassages, readPassages, writePassages } from '../../backend/src/search/passages.js';
import { countReads } from '../support/countReads.js';
import { addIndexedDocument } from '../support/searchable.js';
import { allRecords, isolatedServices, newOwner } from '../support/world.js';

// Every page uses most words of the questions below, so only the right passage can win.
const PAGE_SENTENCES = [
    'Customer data is stored in the region that the customer chose.',
    'Our team keeps an audit record of each change for as long as needed.',
    'The price of a plan depends on the seats that a customer uses.',
    'Each backup is checked after the service has been updated.',
    'A contract names the support hours and the response times.',
];
const page = number => `Page ${number}.\n\n${`${PAGE_SENTENCES.join(' ')}\n\n`.repeat(10)}`;

const ANSWERS = [
    {
        page: 412,
        text: 'After cancellation, backups of customer data are kept for 35 days and then erased.',
        question: 'How long do we keep a customer’s backups after they cancel?',
    },
    {
        page: 77,
        text: 'Charities and schools receive a discount of 30 percent on every plan.',
        question: 'Is the price discounted for a charity?',
    },
    {
        page: 499,
        text: 'Encryption keys are rotated every 90 days.',
        question: 'When do we rotate the key that encrypts customer data?',
    },
    { page: 250, text: '所有客户数据都保存在新加坡的数据中心。', question: '客户数据保存在哪里？' },
];

test('a question finds its passage in 500 pages, with few reads', async () => {
    const owner = await newOwner(isolatedServices());
    const pages = Array.from({ length: 500 }, (unused, number) => page(number));
    ANSWERS.forEach(answer => (pages[answer.page] += answer.text));
    const { id } = await addIndexedDocument(owner, 'Handbook', pages.join('\n\n'));

    for (const { question, text } of ANSWERS) {
        const { result, reads } = await countReads(owner, () => findPassages(owner, question));
        assert.ok(result[0].text.includes(text), question);
        assert.deepEqual([result[0].documentId, result[0].title], [id, 'Handbook']);
        assert.ok(reads <= 40, `${reads} reads`);
    }

    const squeezed = text => text.replace(/\s/g, '');
    const all = await readPassages(owner, id);
    assert.equal(squeezed(all.map(({ text }) => text).join('')), squeezed(pages.join('')));
    assert.ok(all.every(({ index }, position) => index === position));
    assert.deepEqual(await readPassages(owner, id, 70), all.slice(0, 70));
});

test('in a large library, the reads stay bounded and common words still find the answer', async () => {
    const owner = await newOwner(isolatedServices());
    const topics = ['Onboarding is guided.', 'Warehouse scanners work.', 'It takes two weeks.'];
    await Promise.all(
        Array.from({ length: 240 }, (unused, index) =>
            addIndexedDocument(owner, `Note ${index}`, topics[index % 3]),
        ),
    );
    await addIndexedDocument(owner, 'Rollout', 'Onboarding a warehouse takes six weeks.');

    const { result, reads } = await countReads(owner, () =>
        findPassages(owner, 'How many weeks does it take to onboard a warehouse in Peru?'),
    );
    assert.equal(result[0].title, 'Rollout');
    assert.ok(reads <= 130, `${reads} reads`);
});

test('a long question to 30 named documents stays within the 100 filters of a query', async t => {
    const owner = await newOwner(isolatedServices());
    const question = 'anchor boom cleat dinghy ensign fender';
    const { id } = await addIndexedDocument(owner, 'Glossary', question);
    const [block] = (await owner.collection(BLOCKS).get()).docs;
    await Promise.all(Array.from({ length: 90 }, () => owner.collection(BLOCKS).add(block.data())));

    const filters = new Map();
    const { where } = Query.prototype;
    t.mock.method(Query.prototype, 'where', function counted(...filter) {
        const query = where.apply(this, filter);
        filters.set(query, (filters.get(this) ?? 0) + 1);
        return query;
    });
    const documentIds = [id, ...Array.from({ length: 29 }, (unused, index) => `other${index}`)];
    assert.equal((await findPassages(owner, question, { documentIds }))[0].title, 'Glossary');
    assert.ok(Math.max(...filters.values()) * documentIds.length < 100);
});

test('passages stay within the team and the named documents', async () => {
    const services = isolatedServices();
    const [owner, outsider] = await Promise.all([newOwner(services), newOwner(services)]);
    const first = await addIndexedDocument(owner, 'First', 'The constructor audits every refund.');
    const second = await addIndexedDocument(owner, 'Second', 'Refunds take a week.');
    const titles = async (person, question, options) =>
        (await findPassages(person, question, options)).map(({ title }) => title);

    assert.deepEqual(await titles(owner, 'Who audits refunds?'), ['First', 'Second']);
    assert.deepEqual(await titles(owner, 'Who audits refunds?', { limit: 1 }), ['First']);
    assert.deepEqual(await titles(owner, 'refund', { documentIds: [second.id] }), ['Second']);
    assert.deepEqual(await titles(owner, 'refund', { documentIds: [] }), []);
    assert.deepEqual(await titles(owner, 'What is it?'), []);
    assert.deepEqual(await titles(owner, 'penguins'), []);
    assert.deepEqual(await titles(outsider, 'refund', { documentIds: [first.id] }), []);
    assert.deepEqual(await readPassages(outsider, first.id), []);
});

test('a new text replaces the passages, and deleting the document removes them', async () => {
    const owner = await newOwner(isolatedServices());
    const document = await addIndexedDocument(owner, 'Terms', `${page(1).repeat(50)} Zeppelin.`);

    await writePassages(owner, document, 'Short now.');
    assert.deepEqual(await readPassages(owner, document.id), [
        { documentId: document.id, index: 0, text: 'Short now.' },
    ]);
    assert.deepEqual(await findPassages(owner, 'zeppelin'), []);

    await owner.call('deleteRecord', { collection: 'documents', id: document.id });
    assert.deepEqual(await allRecords(owner, BLOCKS), []);
});
