import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesQuery } from '@tackline/domain';

test('queries match word prefixes in any order, without accents, and inside CJK text', () => {
    for (const [text, query] of [
        ['Müller', 'muller'],
        ['Łódź', 'lodz'],
        ['示例商业线索', '商业'],
        ['Acme Freight', 'frei ac'],
    ]) {
        assert.ok(matchesQuery(text, query), query);
    }
    assert.equal(matchesQuery('Acme Freight', 'eight'), false);
});
