import { DAY_MS, MINUTE_MS } from '@tackline/domain';
import { MAIL_SESSION_MS, MAIL_TIMEOUTS, needsTls } from './mailServer.js';

/** Text and delivery reports come first in a message, so large attachments are left unread. */
const MESSAGE_BYTES = 512 * 1024;
const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;
const FIRST_LOOK_BACK_MS = 30 * DAY_MS;

/** A message that fails is tried again after each of these, which outlast an outage of ours. */
const RETRY_MINUTES = [0, 0, 2, 10, 60, 360, 1440];
const MAX_RETRIES = 2000;

/** Opens INBOX read-only, so that no flag can change, and runs `work(client, mailbox)`. */
const withInbox = async (server, work) => {
    const { ImapFlow } = await import('imapflow');
    const client = new ImapFlow({
        ...server,
        ...MAIL_TIMEOUTS,
        port: server.port ?? (server.secure ? 993 : 143),
        doSTARTTLS: server.secure ? undefined : needsTls(server),
        maxResponseSize: MAX_RESPONSE_BYTES,
        disableAutoIdle: true,
        logger: false,
    });
    // The command in flight fails with the same error.
    client.on('error', () => {});
    const timer = setTimeout(() => client.close(), MAIL_SESSION_MS);
    try {
        await client.connect();
        return await work(client, await client.mailboxOpen('INBOX', { readOnly: true }));
    } finally {
        await client.logout().catch(() => {});
        client.close();
        clearTimeout(timer);
    }
};

const searchUids = async (client, query) => {
    const uids = await client.search(query, { uid: true });
    if (!uids) {
        throw new Error('The inbox could not be searched');
    }
    return uids.sort((a, b) => a - b);
};

/**
 * Reads an IMAP inbox from a cursor: `{ uidValidity, lastUid, since, readAt, retries }`. When the
 * server has renumbered its messages, reading starts over from the day before the last full read.
 */
export const createInbox = (server, now = Date.now) => ({
    /** A cursor past everything that is there now. */
    end: () =>
        withInbox(server, (client, { uidValidity, uidNext }) => ({
            uidValidity: String(uidValidity),
            lastUid: uidNext ? uidNext - 1 : 0,
            since: now() - DAY_MS,
            readAt: now(),
            retries: [],
        })),

    /**
     * Hands each new message's bytes to `onMessage`, oldest first, until the `deadline`, and gives
     * the next cursor. A message that fails is passed over, and tried again on later reads.
     */
    read: (stored, onMessage, deadline = Infinity) =>
        withInbox(server, async (client, mailbox) => {
            const startedAt = now();
            const uidValidity = String(mailbox.uidValidity);
            const readAt = stored?.readAt ?? startedAt - FIRST_LOOK_BACK_MS;
            const cursor =
                stored?.uidValidity === uidValidity
                    ? { ...stored }
                    : { uidValidity, lastUid: 0, since: readAt - DAY_MS, readAt };

            // "n:*" also matches the last message when its uid is below n.
            const query = cursor.lastUid
                ? { uid: `${cursor.lastUid + 1}:*` }
                : { since: new Date(cursor.since) };
            const found = mailbox.exists ? await searchUids(client, query) : [];
            const fresh = found.filter(uid => uid > cursor.lastUid);

            const retries = new Map(cursor.retries?.map(retry => [retry.uid, retry]));
            const due = [...retries.values()].filter(({ dueAt }) => dueAt <= startedAt);
            const waiting = [...fresh.map(uid => ({ uid, failures: 0 })), ...due];

            while (waiting.length && now() <= deadline && client.usable) {
                const { uid, failures } = waiting.shift();
                retries.delete(uid);
                cursor.lastUid = Math.max(cursor.lastUid, uid);
                try {
                    const wanted = { source: { maxLength: MESSAGE_BYTES } };
                    const { source } = await client.fetchOne(String(uid), wanted, { uid: true });
                    await onMessage(source);
                } catch {
                    if (failures < RETRY_MINUTES.length && retries.size < MAX_RETRIES) {
                        const dueAt = now() + RETRY_MINUTES[failures] * MINUTE_MS;
                        retries.set(uid, { uid, failures: failures + 1, dueAt });
                    }
                }
            }
            return {
                ...cursor,
                retries: [...retries.values()],
                readAt: waiting.length ? readAt : startedAt,
            };
        }),
});
