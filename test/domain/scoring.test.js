import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bestMatch, icpCeiling, scoreCompany } from '@tackline/domain';

const icp = {
    id: 'a',
    industries: ['Software'],
    employeeMin: 50,
    employeeMax: 200,
    regions: ['Europe'],
    keywords: ['AI'],
};
const company = {
    name: 'Nordwerk',
    industry: ' software ',
    employees: 200,
    region: 'DE',
    description: 'An AI-first firm',
};

test('the four parts add up to 100', () => {
    assert.equal(scoreCompany(company, icp).score, 100);
    assert.equal(scoreCompany(company, { ...icp, regions: ['Germany'] }).score, 100);
});

test('keywords match whole words', () => {
    assert.equal(scoreCompany({ ...company, description: 'retail chain' }, icp).score, 90);
});

test('an unknown fact and a blank criterion earn nothing', () => {
    assert.equal(scoreCompany({ ...company, employees: null }, icp).parts.employees, 'unknown');
    assert.equal(scoreCompany(company, {}).score, 0);
});

test('the best ICP wins', () => {
    assert.deepEqual(bestMatch(company, [{ id: 'b', industries: ['Software'] }, icp]), {
        matchScore: 100,
        matchedIcpId: 'a',
    });
});

test('a range includes its ends and may be open at one', () => {
    const earns = (employees, range) => scoreCompany({ employees }, range).score === 30;
    assert.deepEqual(
        [49, 50, 200, 201, null].map(employees => earns(employees, icp)),
        [false, true, true, false, false],
    );
    assert.ok(earns(0, { employeeMax: 10 }) && earns(1e6, { employeeMin: 10, employeeMax: null }));
    assert.ok(!earns(null, { employeeMin: 0, employeeMax: 10 }));
});

test('a keyword may be a phrase, a language’s name or text without spaces', () => {
    const hits = (keyword, description) =>
        scoreCompany({ name: 'Acme™ Cold', description }, { keywords: [keyword] }).score === 10;
    assert.ok(hits('cold chain', 'Runs Cold-Chain depots') && hits('acme', ''));
    assert.ok(!hits('cold chain', 'Chain of cold stores'));
    assert.ok(hits('C++', 'Tools for C++.') && !hits('C++', 'Raised a Series C'));
    assert.ok(hits('物流', '国际物流公司') && !hits('物流', '流行食物'));
    assert.ok(!hits('!', ''));
});

test('an ICP’s ceiling counts only the criteria that it sets', () => {
    assert.equal(icpCeiling(icp), 100);
    assert.equal(icpCeiling({ employeeMin: 10, keywords: ['AI'], industries: [' '] }), 40);
});

test('an industry matches whether it is written as one word or two', () => {
    assert.equal(
        scoreCompany({ industry: 'Ship-Building' }, { industries: ['shipbuilding'] }).score,
        40,
    );
});
