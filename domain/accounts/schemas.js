import * as v from 'valibot';
import { normalizeDomain } from '../common/domains.js';
import { emailField, MAX_NAME_LENGTH, nameField, textField } from '../common/fields.js';

export const THEMES = ['system', 'light', 'dark'];

export const newPasswordField = v.pipe(
    v.string(),
    v.minLength(8, 'Use at least 8 characters'),
    v.maxLength(256, 'Use at most 256 characters'),
);

export const signInSchema = v.object({
    email: emailField,
    password: v.pipe(v.string(), v.nonEmpty('Enter your password')),
});

export const newAccountSchema = v.object({
    name: nameField('Enter your full name'),
    companyName: nameField('Enter your company’s name'),
});

export const signUpSchema = v.object({
    ...newAccountSchema.entries,
    email: emailField,
    password: newPasswordField,
});

export const teamProfileSchema = v.object({
    name: nameField('Enter your company’s name'),
    website: v.pipe(
        textField(300),
        v.check(text => !text || normalizeDomain(text) !== null, 'Enter an address like acme.com'),
    ),
    industry: textField(MAX_NAME_LENGTH),
    description: textField(5000),
});
