import { Timestamp } from 'firebase/firestore';

/** Past this many changes, fetching the offline set afresh is the cheaper way to catch up. */
export const MAX_CHANGES = 500;

/** A write's `syncedAt` can be a little earlier than its commit, so each catch-up overlaps the last. */
const OVERLAP_MS = 5000;

export const cursorsAt = serverTime => {
    const start = serverTime - OVERLAP_MS;
    return { opportunities: start, companies: start, contacts: start, tombstones: start };
};

export const sinceCursor = (state, name) => ({ since: Timestamp.fromMillis(state.cursors[name]) });

/** Moves a cursor past `rows`. Only the server's own times are used, never the phone's clock. */
export const advanceCursor = (state, name, askedAt, rows) => {
    const reached = Math.max(askedAt, ...rows.map(row => row.syncedAt)) - OVERLAP_MS;
    state.cursors[name] = Math.max(state.cursors[name], reached);
};
