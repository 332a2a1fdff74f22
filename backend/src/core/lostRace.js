import { GrpcStatus } from 'firebase-admin/firestore';

const CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/** Whether a write failed because its document was created, changed or deleted since it was read. */
export const lostRace = error => CODES.includes(error.code);
