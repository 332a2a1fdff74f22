import { clipText } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';

export const isWrongLogin = error => error.code === 'EAUTH' || error.authenticationFailed;

/** An SMTP or IMAP error as a sentence for the seller. */
export const describeMailProblem = error => {
    if (error instanceof Refusal) {
        return error.message;
    }
    if (isWrongLogin(error)) {
        return 'The mail server didn’t accept the username and password.';
    }
    if (error.responseCode && error.code !== 'ETLS') {
        return `The mail server said: ${clipText(error.response.replace(/\s+/g, ' '), 300)}`;
    }
    return error.tlsFailed || /TLS|SSL|cert/i.test(`${error.code} ${error.message}`)
        ? 'The mail server doesn’t offer a trusted, encrypted connection.'
        : 'The mail server can’t be reached.';
};
