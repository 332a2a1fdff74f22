import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import {
    addDays,
    DAY_MS,
    DEAL_DEFAULTS,
    dealFilterSchema,
    dealHealth,
    dealKeys,
    dealSchema,
    dealsWonIn,
    filterDeals,
    forecastBars,
    forecastPeriods,
    formatSums,
    monthSpan,
    newDealFields,
    NO_DEAL_FILTER,
    pipelineFigures,
    stageChange,
    STAGES,
} from '@tackline/domain';

const today = '2027-03-15';
const now = Date.parse('2027-03-15T12:00:00Z');
const moment = { today, now, timeZone: 'UTC' };

const dealWith = fields => {
    const deal = {
        ...DEAL_DEFAULTS,
        id: fields.name ?? 'deal',
        name: 'Pilot',
        companyName: 'Acme',
        ownerId: 'ada',
        stage: 'propose',
        amount: 10_000,
        currency: 'USD',
        closeDate: '2027-04-01',
        contactIds: ['a', 'b'],
        nextStep: 'Call',
        nextStepDate: today,
        updatedAt: now,
        ...fields,
    };
    return { ...deal, ...dealKeys(deal) };
};

const figuresOf = (parts, more) => pipelineFigures({ parts, wonParts: [], home: 'USD', ...more });

const messagesOf = (schema, input) =>
    v.safeParse(schema, input).issues?.map(issue => issue.message);

test('closing pulls in a future date only, and reopening forgets the closing', () => {
    const won = { stage: 'closed_won', closedAt: now, lostReason: '' };
    assert.deepEqual(stageChange(dealWith({}), 'closed_won', moment), { ...won, closeDate: today });
    assert.deepEqual(stageChange(dealWith({ closeDate: '2027-01-20' }), 'closed_won', moment), won);
    assert.deepEqual(stageChange(dealWith({ closeDate: null }), 'closed_won', moment), won);
    assert.deepEqual(stageChange(dealWith({}), 'qualify', { ...moment, lostReason: 'Price' }), {
        stage: 'qualify',
        closedAt: null,
        lostReason: '',
    });
});

test('a deal counts as won in the seller’s month of closing, not of its close date', () => {
    const due = dealWith({ closeDate: '2027-01-20' });
    const moved = { ...due, ...stageChange(due, 'closed_won', moment) };
    const backfilled = newDealFields({ ...due, stage: 'closed_won' }, moment);
    const lost = { ...due, ...stageChange(due, 'closed_lost', moment) };
    assert.deepEqual(dealsWonIn([moved, backfilled, lost], monthSpan(today, 'UTC')), [moved]);

    const early = { ...moved, closedAt: Date.parse('2027-03-01T03:00:00Z') };
    assert.equal(dealsWonIn([early], monthSpan(today, 'UTC')).length, 1);
    assert.equal(dealsWonIn([early], monthSpan(today, 'America/Los_Angeles')).length, 0);
});

test('each health rule gives its reason, from the day on which it applies', () => {
    const cases = [
        [{ closeDate: today, updatedAt: now - 14 * DAY_MS + 1 }, []],
        [{ closeDate: null }, []],
        [{ closeDate: addDays(today, -1) }, ['1 day past its close date']],
        [{ updatedAt: now - 14 * DAY_MS }, ['Quiet for 14 days']],
        [{ updatedAt: now - 40 * DAY_MS, lastActivityAt: now - DAY_MS }, []],
        [{ contactIds: ['a'] }, ['Only one contact']],
        [{ nextStepDate: addDays(today, -3) }, ['Next step is 3 days late']],
        [{ contactIds: [], nextStep: '', nextStepDate: null }, ['No contact', 'No next step']],
        [{ stage: 'closed_lost', contactIds: [], closeDate: '2020-01-01' }, []],
        [{ stage: null, contactIds: [] }, []],
    ];
    for (const [fields, reasons] of cases) {
        assert.deepEqual(
            dealHealth(dealWith(fields), moment).map(risk => risk.reason),
            reasons,
        );
    }
});

test('currencies are never added up', () => {
    const figures = figuresOf(['NOK', 'EUR', 'USD'].map(currency => dealWith({ currency })));
    assert.equal(formatSums(figures.stages.propose), '$100 + €100 + NOK\u00a0100');
    assert.equal(formatSums(figures.forecast), '$50 + €50 + NOK\u00a050');
    assert.equal(formatSums(figures.stages.qualify), '$0');
});

test('a figure that needs an uncounted stage is left out', () => {
    const { open, won, all, stages } = figuresOf([dealWith({})], { unknown: ['closed_won'] });
    assert.deepEqual([open.count, won, all, stages.closed_won], [1, null, null, null]);
    assert.equal(figuresOf([dealWith({})], { unknown: ['qualify'] }).forecast, null);
});

test('the forecast’s bars hold every open deal once, whatever its date', () => {
    const deals = fc.array(
        fc
            .record({
                stage: fc.constantFrom(...STAGES),
                currency: fc.constantFrom('USD', 'EUR'),
                amount: fc.nat(1e9).map(whole => whole * 100),
                closeDate: fc.option(
                    fc.integer({ min: -90, max: 240 }).map(days => addDays(today, days)),
                ),
            })
            .map(dealWith),
    );
    fc.assert(
        fc.property(deals, parts => {
            for (const { currency, amount } of figuresOf(parts).forecast.sums) {
                const bars = forecastBars(parts, forecastPeriods(today), currency);
                assert.equal(
                    bars.reduce((sum, bar) => sum + bar.amount, 0),
                    amount,
                );
            }
        }),
        { seed: 5 },
    );
});

test('search and the four filters narrow the deals, alone and together', () => {
    const deals = [
        { name: 'First', closeDate: '2027-03-01', amount: 0, updatedAt: 3 },
        { name: 'Second', companyName: 'Müller AG', amount: 500, stage: 'qualify', updatedAt: 2 },
        { name: 'Third', ownerId: 'ben', amount: 501, closeDate: null, updatedAt: 1 },
        { name: 'Suggested', ownerId: null, stage: null },
    ].map(dealWith);
    const cases = [
        [{}, 'First Second Third'],
        [{ text: ' – ' }, 'First Second Third'],
        [{ text: 'muller sec' }, 'Second'],
        [{ stages: ['propose'] }, 'First Third'],
        [{ ownerId: 'ben' }, 'Third'],
        [{ closeMonth: '2027-03' }, 'First'],
        [{ maxAmount: 0 }, 'First'],
        [{ minAmount: 500 }, 'Third Second'],
        [{ text: 'acme', ownerId: 'ada', maxAmount: 500 }, 'First'],
    ];
    for (const [filter, names] of cases) {
        const found = filterDeals(deals, { ...NO_DEAL_FILTER, ...filter });
        assert.equal(found.map(deal => deal.name).join(' '), names);
    }
});

test('an amount range may be open at either end, but not upside down', () => {
    const range = (minAmount, maxAmount) => ({ ...NO_DEAL_FILTER, minAmount, maxAmount });
    const { minAmount, maxAmount } = v.parse(dealFilterSchema, range('25k', ' '));
    assert.deepEqual([minAmount, maxAmount], [2_500_000, null]);
    assert.deepEqual(messagesOf(dealFilterSchema, range('10', '0')), [
        'Can’t be less than “Amount from”',
    ]);
    assert.deepEqual(messagesOf(dealFilterSchema, range('-5', '')), ['Amount can’t be negative']);
});

test('a deal’s form holds the limits of name and amount', () => {
    const deal = dealWith({ companyId: 'acme', name: 'x'.repeat(120), amount: '1,000,000,000' });
    assert.equal(messagesOf(dealSchema, deal), undefined);
    assert.deepEqual(messagesOf(dealSchema, { ...deal, name: ' ', amount: '1000000000.01' }), [
        'Enter a name',
        'Amount can’t be over 1,000,000,000',
    ]);
});
