import { NEEDS_CONNECTION } from '@tackline/domain';

const WRONG_LOGIN = 'That email and password don’t match an account.';

const KNOWN_ERRORS = {
    'auth/network-request-failed': { message: NEEDS_CONNECTION, reason: 'offline' },
    'auth/invalid-credential': { message: WRONG_LOGIN },
    'auth/user-not-found': { message: WRONG_LOGIN },
    'auth/wrong-password': { message: WRONG_LOGIN },
    'auth/user-disabled': { message: 'This account has been switched off.' },
    'auth/too-many-requests': { message: 'Too many tries. Wait a few minutes and try again.' },
    'auth/invalid-email': { message: 'Enter a valid email address', field: 'email' },
    'auth/email-already-in-use': {
        message: 'This address already has an account. Sign in instead.',
        field: 'email',
    },
    'auth/weak-password': { message: 'Choose a stronger password', field: 'password' },
    'auth/password-does-not-meet-requirements': {
        message: 'Choose a stronger password',
        field: 'password',
    },
    // The server's own faults carry details. Without them, these mean that no answer came.
    'functions/internal': { message: NEEDS_CONNECTION, reason: 'offline' },
    'functions/unavailable': { message: NEEDS_CONNECTION, reason: 'offline' },
    'functions/deadline-exceeded': { message: 'That took too long. Try again.' },
};

/** An error that can be shown as it is. It may name the form `field` at fault, or a `reason`. */
export class AppError extends Error {
    constructor({ message, ...details }) {
        super(message);
        Object.assign(this, details);
    }
}

export const offlineError = () => new AppError({ message: NEEDS_CONNECTION, reason: 'offline' });

export const asAppError = error => {
    if (error instanceof AppError) {
        return error;
    }
    const known = error.details?.message ? error.details : KNOWN_ERRORS[error.code];
    return new AppError({
        code: error.code,
        ...(known ?? {
            message: 'Something went wrong. Try again.',
            reason: 'unexpected',
            cause: error,
        }),
    });
};
