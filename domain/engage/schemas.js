import * as v from 'valibot';
import { emailField, requiredTextField } from '../common/fields.js';

export const MAX_SUBJECT_LENGTH = 300;
export const MAX_BODY_LENGTH = 50_000;

/** A mail can be changed or sent only in these states. */
export const UNSENT_STATES = ['draft', 'failed'];

export const outgoingMailSchema = v.object({
    to: emailField,
    subject: requiredTextField(MAX_SUBJECT_LENGTH, 'Enter a subject'),
    body: requiredTextField(MAX_BODY_LENGTH, 'Write a message'),
});
