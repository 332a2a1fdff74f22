import * as v from 'valibot';
import { normalizeDomain } from '../common/domains.js';
import { emailKey } from '../common/email.js';
import {
    emailField,
    MAX_NAME_LENGTH,
    nameField,
    textField,
    timeZoneField,
} from '../common/fields.js';
import { CURRENCIES } from '../common/money.js';
import { inviteCodeField, signInCodeField } from './codes.js';

export const newPasswordField = v.pipe(
    v.string(),
    v.minLength(8, 'Use at least 8 characters'),
    v.maxLength(256, 'Use at most 256 characters'),
);

export const signInSchema = v.object({
    email: emailField,
    password: v.pipe(v.string(), v.nonEmpty('Enter your password')),
});

/** One address, in the spelling that accounts, codes and invites are kept under. */
export const accountAddressSchema = v.object({ email: v.pipe(emailField, v.transform(emailKey)) });

export const signInCodeSchema = v.object({ code: signInCodeField });

export const newPasswordSchema = v.object({ password: newPasswordField });

export const passwordResetSchema = v.object({ code: signInCodeField, password: newPasswordField });

export const joinTeamSchema = v.object({ inviteCode: inviteCodeField });

const fullNameField = nameField('Enter your full name');

/** What a new account needs, for someone who starts a team and for someone who was invited. */
export const NEW_ACCOUNT_SCHEMAS = {
    founding: v.object({
        name: fullNameField,
        companyName: nameField('Enter your company’s name'),
    }),
    joining: v.object({ name: fullNameField, inviteCode: inviteCodeField }),
};

export const signUpSchemaFor = way =>
    v.object({
        ...NEW_ACCOUNT_SCHEMAS[way].entries,
        email: emailField,
        password: newPasswordField,
    });

export const ownProfileSchema = v.object({
    name: fullNameField,
    timeZone: timeZoneField,
    signature: textField(2000),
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

export const teamSettingsSchema = v.object({
    ...teamProfileSchema.entries,
    postalAddress: textField(500),
    currency: v.picklist(CURRENCIES, 'Choose a currency'),
});
