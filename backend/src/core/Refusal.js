/**
 * An error whose message is meant for the person who asked. `code` is a callable error code, and
 * `details` may name the form `field` at fault or a `reason` that the app acts on.
 */
export class Refusal extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.code = code;
        this.details = { ...details, message };
    }
}

export const notFound = () => new Refusal('not-found', 'Not found');

/** Passes a Refusal on. Any other error is logged, and replaced by one that gives nothing away. */
export const asRefusal = (error, logger) => {
    if (error instanceof Refusal) {
        return error;
    }
    logger.error(error);
    return new Refusal('internal', 'Something went wrong on our side. Try again.');
};
