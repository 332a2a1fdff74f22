import * as v from 'valibot';
import { isDay, isTimeZone } from './dates.js';
import { isEmail } from './email.js';
import { readAmount } from './money.js';
import { formatCount } from './text.js';

// The building blocks of every form's and every callable's schema.

export const MAX_NAME_LENGTH = 120;
const MAX_TAGS = 30;

const BAD_EMAIL = 'Enter a valid email address';

export const textField = max =>
    v.pipe(v.string(), v.trim(), v.maxLength(max, `Use at most ${formatCount(max)} characters`));

export const requiredTextField = (max, message) => v.pipe(textField(max), v.nonEmpty(message));

export const nameField = (message = 'Enter a name') => requiredTextField(MAX_NAME_LENGTH, message);

/** A document id: one path segment, so that it cannot reach outside its collection. */
export const idField = (message = 'That is not a valid id') =>
    v.pipe(v.string(message), v.regex(/^(?!\.\.?$|__.*__$)[^/]{1,300}$/, message));

export const emailField = v.pipe(v.string(BAD_EMAIL), v.trim(), v.check(isEmail, BAD_EMAIL));

/** An address, or null for a blank field. */
export const optionalEmailField = v.pipe(
    v.nullish(v.string(), ''),
    v.trim(),
    v.check(text => !text || isEmail(text), BAD_EMAIL),
    v.transform(text => text || null),
);

export const dayField = v.pipe(v.string('Choose a date'), v.check(isDay, 'Choose a date'));

export const timeZoneField = v.pipe(textField(64), v.check(isTimeZone, 'Choose a time zone'));

export const tagsField = v.pipe(
    v.array(nameField()),
    v.maxLength(MAX_TAGS, `Use at most ${MAX_TAGS}`),
);

/** Typed text in, whole cents out. */
export const amountField = v.pipe(
    v.string(),
    v.transform(readAmount),
    v.check(
        read => !read.problem,
        issue => issue.input.problem,
    ),
    v.transform(read => read.cents),
);

/** Typed text in, a whole number out, or null for a blank field. */
export const headcountField = v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^(\d{0,8}|\d{1,2}([,. ]\d{3}){2}|\d{1,3}[,. ]\d{3})$/, 'Enter a whole number'),
    v.transform(text => (text ? Number(text.replace(/\D/g, '')) : null)),
);
