import * as v from 'valibot';
import {
    headcountField,
    MAX_NAME_LENGTH,
    nameField,
    optionalEmailField,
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
