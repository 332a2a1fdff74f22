import * as v from 'valibot';
import { emailField, nameField, requiredTextField, textField } from '../common/fields.js';
import { templateProblem, unfilledTagProblem } from './mergeTags.js';

export const MAX_SUBJECT_LENGTH = 300;
export const MAX_BODY_LENGTH = 50_000;
export const MAX_STEP_LENGTH = 10_000;
export const MAX_CADENCE_STEPS = 10;
export const MAX_DAY_OFFSET = 365;
export const MAX_ENROL_AT_ONCE = 200;
export const DAILY_SEND_LIMIT = 300;

/** A mail can be changed or sent only in these states. */
export const UNSENT_STATES = ['draft', 'failed'];

/** Only such a mail can be deleted, since an answer may yet come to any other. */
export const neverWentOut = mail => UNSENT_STATES.includes(mail.state) && !mail.mayHaveGone;

/** 'unknown' is a mail that the server took without confirming it. The seller decides. */
export const SENT_LOG_STATES = ['sending', 'sent', 'unknown', 'failed'];

export const MAX_INSTRUCTION_TO_REWRITE = 500;

export const REWRITE_STYLES = {
    Shorter: 'Make it shorter.',
    Warmer: 'Make it warmer.',
    'More direct': 'Make it more direct, and lead with the ask.',
};

const without = problemIn =>
    v.check(
        text => !problemIn(text),
        issue => problemIn(issue.input),
    );

const onOneLine = v.transform(text => text.replace(/\s+/g, ' '));

export const outgoingMailSchema = v.object({
    to: emailField,
    subject: v.pipe(
        requiredTextField(MAX_SUBJECT_LENGTH, 'Enter a subject'),
        without(unfilledTagProblem),
        onOneLine,
    ),
    body: v.pipe(
        requiredTextField(MAX_BODY_LENGTH, 'Write a message'),
        without(unfilledTagProblem),
    ),
});

const wholeNumberField = (least, most, message) =>
    v.pipe(
        v.union([v.string(), v.number()], message),
        v.transform(typed => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN)),
        v.check(number => number >= least && number <= most, message),
    );

const stepSchema = v.object({
    id: v.string(),
    dayOffset: wholeNumberField(0, MAX_DAY_OFFSET, `Enter a day from 0 to ${MAX_DAY_OFFSET}`),
    subject: v.pipe(textField(MAX_SUBJECT_LENGTH), without(templateProblem)),
    body: v.pipe(requiredTextField(MAX_STEP_LENGTH, 'Write a message'), without(templateProblem)),
});

const checkSequence = ({ dataset: { typed, value: steps }, addIssue }) => {
    const report = (index, field, message) =>
        addIssue({ message, path: [{ key: index }, { key: field }] });
    (typed ? steps : []).forEach((step, index) => {
        const earlier = steps[index - 1];
        if (!earlier && !step.subject) {
            report(index, 'subject', 'The first step needs a subject');
        }
        if (earlier && step.dayOffset <= earlier.dayOffset) {
            const after = `choose a day after day ${earlier.dayOffset}`;
            report(index, 'dayOffset', `Steps must be in increasing order: ${after}`);
        }
    });
};

export const cadenceSchema = v.object({
    name: nameField(),
    steps: v.pipe(
        v.array(stepSchema),
        v.minLength(1, 'Add at least one step'),
        v.maxLength(MAX_CADENCE_STEPS, `Use at most ${MAX_CADENCE_STEPS} steps`),
        v.rawCheck(checkSequence),
    ),
});

export const postalAddressSchema = v.object({
    postalAddress: requiredTextField(500, 'Enter your company’s postal address'),
});

export const blockedAddressSchema = v.object({ email: emailField });

const hostField = v.pipe(
    textField(253),
    v.regex(/^([\w.-]+|[\da-f]*:[\da-f]*:[\da-f:.]*)$/i, 'Enter a server such as mail.acme.com'),
);

const portField = wholeNumberField(1, 65_535, 'Enter a port');

export const mailboxSchema = v.object({
    address: emailField,
    username: textField(254),
    password: v.pipe(v.string(), v.nonEmpty('Enter the password'), v.maxLength(1000)),
    smtpHost: hostField,
    smtpPort: portField,
    imapHost: hostField,
    imapPort: portField,
});
