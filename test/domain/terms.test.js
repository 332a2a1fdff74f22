import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
    indexTerms,
    markMatches,
    matchesQuery,
    matchingExcerpt,
    queryTerms,
    rankMatches,
    recordLink,
    searchFields,
} from '@tackline/domain';

test('queries match word prefixes in any order, without accents, and inside CJK text', () => {
    for (const [text, query] of [
        ['Müller', 'muller'],
        ['Łódź', 'lodz'],
        ['示例商业线索', '商业'],
        ['佐々木商事', '々木'],
        ['Coca-Cola', 'cocacola'],
        ['Müller', 'mueller'],
        ['Keel™ S.A.', 'keel sa'],
        ['Wendys', 'wendy’s'],
        ['Berg-O’Neil', "o'neil"],
        ['Holt & Sons', 'holt and sons'],
        ['إِبراهيم', 'ابراهيم'],
        ['Acme Freight', 'frei ac'],
    ]) {
        assert.ok(matchesQuery(text, query), query);
    }
    assert.ok(markMatches('O’Neil', "o'neil").at(-1).match);
    assert.equal(matchesQuery('Acme Freight', 'eight'), false);
    assert.equal(matchesQuery('Acme Freight', ' - '), false);
});

test('the phone and the stored index agree on every match, and marking keeps the text', () => {
    const unit = fc.constantFrom(...Array.from('aAbé ß-’.1商业線サｻ한𠮷😀'));
    fc.assert(
        fc.property(
            fc.string({ unit, maxLength: 30, size: 'max' }),
            fc.string({ unit, maxLength: 3 }),
            (text, query) => {
                const wanted = queryTerms(query);
                const indexed =
                    wanted.length > 0 && wanted.every(term => indexTerms(text).includes(term));
                assert.equal(matchesQuery(text, query), indexed);
                assert.equal(
                    markMatches(text, query)
                        .map(run => run.text)
                        .join(''),
                    text,
                );
            },
        ),
        { seed: 4, numRuns: 1000 },
    );
});

test('the exact name leads, then its continuations, then its words, then other fields', () => {
    const records = [
        { name: 'Keel Ltd', industry: 'Acme parts', status: 'saved' },
        { name: 'The Acme Co', status: 'saved' },
        { name: 'Acme Rail', status: 'new' },
        { name: 'Acme Steel', status: 'saved' },
        { name: 'ACME', status: 'hidden' },
    ].map(record => ({ ...record, ...searchFields('companies', record) }));
    assert.deepEqual(rankMatches(records, 'acme'), [...records].reverse());
});

test('matches are marked, and an excerpt starts just before the first', () => {
    const marked = (text, query) =>
        markMatches(text, query)
            .filter(run => run.match)
            .map(run => run.text);
    assert.deepEqual(marked('Jörg Müller, CFO', 'mull cfo'), ['Müller', 'CFO']);
    assert.deepEqual(marked('示例商业线索', '商业'), ['商业']);

    const text =
        '# Prices\nA price is fixed. For all of our larger customers the **price** includes support.';
    assert.equal(
        matchingExcerpt(text, 'pric supp'),
        '…our larger customers the price includes support.',
    );
    assert.equal(matchingExcerpt(text, 'penguin'), '');
});

test('a link keeps an id in one path segment', () => {
    assert.equal(
        recordLink('app.example', 'company', 'acme.co.uk'),
        'https://app.example/companies/acme.co.uk',
    );
    assert.equal(
        recordLink('app.example', 'document', 'a b?'),
        'https://app.example/studio/a%20b%3F',
    );
});
