import * as v from 'valibot';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

/** Crockford's base 32, which leaves out the letters that look like digits. */
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 12;
export const INVITE_DAYS = 7;

const withoutSpacing = text => text.normalize('NFKC').replace(/[^\p{L}\p{N}]/gu, '');

const typedCode = message =>
    v.pipe(v.string(message), v.maxLength(100, message), v.transform(withoutSpacing));

const BAD_CODE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`;
const BAD_INVITE = `Enter the ${INVITE_CODE_LENGTH}-character code from your invite`;

export const signInCodeField = v.pipe(
    typedCode(BAD_CODE),
    v.digits(BAD_CODE),
    v.length(SIGN_IN_CODE_LENGTH, BAD_CODE),
);

export const inviteCodeField = v.pipe(
    typedCode(BAD_INVITE),
    v.transform(code => code.toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1')),
    v.length(INVITE_CODE_LENGTH, BAD_INVITE),
);

/** "7KQ2-M9XD-40TB". */
export const formatInviteCode = code => code.match(/.{4}/g).join('-');
