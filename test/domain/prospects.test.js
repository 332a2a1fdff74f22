import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { dialLink, manualCompanySchema, personaIdFor, signalKindOf } from '@tackline/domain';

const assertTable = (table, read) =>
    assert.deepEqual(Object.fromEntries(Object.keys(table).map(key => [key, read(key)])), table);

test('a person gets a persona by title, or by seniority and department', () => {
    const personas = [
        { id: 'ops', title: 'VP Operations', seniority: 'vp', department: 'Operations' },
        { id: 'cargo', title: 'Director of Logistics', seniority: 'director', department: '' },
        { id: 'cfo', title: 'CFO', seniority: 'executive', department: 'Finance' },
        { id: 'ceo', title: 'CEO', seniority: 'executive', department: '' },
        { id: 'lab', title: 'Lab boss', seniority: 'manager', department: 'Radiology' },
    ];
    assertTable(
        {
            'Senior Vice President, Global Operations': 'ops',
            'V.P. of Ops': 'ops',
            'VP Sales Operations': null,
            'Operations Manager': null,
            'Logistics Director': 'cargo',
            'Head of Supply Chain': 'cargo',
            'Chief Financial Officer': 'cfo',
            'Co-Founder & CFO': 'cfo',
            'Executive Assistant to the CFO': null,
            'Managing Director': 'ceo',
            'Vice President': null,
            'Radiology Supervisor': 'lab',
            '': null,
        },
        title => personaIdFor({ title }, personas),
    );
});

test('a headline is typed as news, hiring, funding or tech', () => {
    assertTable(
        {
            'Acme raises $24M to expand': 'funding',
            'Announcing our Series B': 'funding',
            'Acme raises prices': 'news',
            'Acme raises £5,000 for charity': 'news',
            'We’re hiring in Lisbon': 'hiring',
            'Acme names Jo Lee as CFO': 'hiring',
            'Acme adds 400 jobs in Ohio': 'hiring',
            'How we migrated to Kubernetes': 'tech',
            'Acme moves to a new office': 'news',
        },
        signalKindOf,
    );
});

test('a phone number is dialled as it was meant', () => {
    assertTable(
        {
            '+1 (202) 555-0143 ext. 12': 'tel:+12025550143,12',
            '(202) 555-0143': 'tel:2025550143',
            '+44 (0)20 7946 0018': 'tel:+442079460018',
            '(+44) 20 7946 0018': 'tel:+442079460018',
            '030 / 23125 010': 'tel:03023125010',
            '202.555.0143 / 202.555.0144': 'tel:2025550143',
            'ask reception': null,
        },
        dialLink,
    );
});

test('a company added by hand takes a domain or a pasted address, but not a profile page', () => {
    assertTable(
        {
            'https://www.Acme.com/about?x=1': 'acme.com',
            'a.com.cy': 'a.com.cy',
            'fedex.com/en': 'fedex.com',
            'linkedin.com': 'linkedin.com',
            'https://www.linkedin.com/company/acme': false,
            Acme: false,
        },
        domain => {
            const { success, output } = v.safeParse(manualCompanySchema, { name: 'Acme', domain });
            return success && output.domain;
        },
    );
});
