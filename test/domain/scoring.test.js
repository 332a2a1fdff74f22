import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bestMatch, scoreCompany } from '@tackline/domain';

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
