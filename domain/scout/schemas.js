import * as v from 'valibot';
import { normalizeDomain } from '../common/domains.js';
import {
    headcountField,
    MAX_NAME_LENGTH,
    nameField,
    optionalEmailField,
    requiredTextField,
    tagsField,
    textField,
} from '../common/fields.js';

export const SENIORITY_LABELS = {
    executive: 'C-level',
    vp: 'Vice president',
    director: 'Director',
    manager: 'Manager',
    individual: 'Individual contributor',
};

export const icpSchema = v.pipe(
    v.object({
        name: nameField(),
        industries: tagsField,
        employeeMin: headcountField,
        employeeMax: headcountField,
        regions: tagsField,
        keywords: tagsField,
    }),
    v.forward(
        v.check(
            icp => (icp.employeeMin ?? 0) <= (icp.employeeMax ?? Infinity),
            'Can’t be below the minimum',
        ),
        ['employeeMax'],
    ),
);

export const solutionSchema = v.object({ name: nameField(), summary: textField(5000) });

export const personaSchema = v.object({
    title: nameField('Enter a job title'),
    seniority: v.picklist(Object.keys(SENIORITY_LABELS), 'Choose a seniority'),
    department: textField(MAX_NAME_LENGTH),
    painPoints: tagsField,
});

export const contactSchema = v.object({
    name: nameField(),
    title: textField(MAX_NAME_LENGTH),
    email: optionalEmailField,
    phone: textField(60),
});

// A page on one of these is about a company, but the domain is not the company's.
const PROFILE_PAGE =
    /(^|[./])(linkedin|facebook|instagram|twitter|x|crunchbase|github|youtube|ycombinator)\.com\/\w/i;

export const manualCompanySchema = v.object({
    name: nameField(),
    domain: v.pipe(
        textField(2000),
        v.check(text => !PROFILE_PAGE.test(text), 'Use the company’s own website, not a profile'),
        v.transform(normalizeDomain),
        v.string('Enter a domain, such as acme.com'),
    ),
});

export const companyFactsSchema = v.object({
    name: nameField(),
    industry: textField(MAX_NAME_LENGTH),
    employees: headcountField,
    region: textField(MAX_NAME_LENGTH),
    description: textField(5000),
});

export const feedSchema = v.object({ url: requiredTextField(2000, 'Enter the feed’s address') });
