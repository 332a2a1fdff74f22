import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, recordOf } from '@tackline/domain';
import { spendAllowance } from '../core/rateLimit.js';
import { Refusal } from '../core/Refusal.js';
import { workThrough } from '../core/workThrough.js';
import { inboxOf, mailboxes } from './mailboxes.js';
import { describeMailProblem } from './mailProblems.js';
import { receiveMail } from './receiveMail.js';

const SHARED = 'shared';
const BUSY = Symbol('busy');
const LEASE_MS = 2 * MINUTE_MS;
const READ_BUDGET_MS = 30_000;
const ROUND_BUDGET_MS = 6 * MINUTE_MS;
const ROUND_SIZE = 2000;
const READERS = 20;
const WAITS_FOR_LEASE = 20;
const WAIT_MS = 500;

/** Providers lock an account whose old password is tried every few minutes. */
const REST_MS = 30 * MINUTE_MS;

const CHECK_ALLOWANCE = {
    limit: 30,
    windowMs: MINUTE_MS,
    message: 'Replies were checked a moment ago. Try again in a minute.',
};

const takeLease = (services, ref, leaseId, turn) =>
    services.db.runTransaction(async transaction => {
        const mailbox = recordOf(await transaction.get(ref));
        if (!mailbox && ref.id !== SHARED) {
            return null;
        }
        if (mailbox?.leaseUntil > services.now() || mailbox?.readsEnded >= turn) {
            return BUSY;
        }
        const lease = {
            leaseId,
            leaseUntil: services.now() + LEASE_MS,
            readsBegun: (mailbox?.readsBegun ?? 0) + 1,
        };
        transaction.set(ref, lease, { merge: true });
        return mailbox ?? { id: SHARED };
    });

const readFrom = async (services, mailbox) => {
    const own = mailbox.id === SHARED ? null : mailbox;
    const onMessage = bytes =>
        receiveMail(services, bytes, own).catch(error => {
            services.logger.warn(`A message in inbox ${mailbox.id} failed: ${error.message}`);
            throw error;
        });
    try {
        const inbox = own ? await inboxOf(services, own) : services.inbox;
        const deadline = services.now() + READ_BUDGET_MS;
        return { cursor: await inbox.read(mailbox.cursor, onMessage, deadline), problem: null };
    } catch (error) {
        services.logger.warn(`Inbox ${mailbox.id} could not be read: ${error.message}`);
        return { problem: describeMailProblem(error) };
    }
};

/**
 * Reads one inbox under its lease, unless the read with the number `turn` has been done. Gives BUSY,
 * the problem that stopped it, or null.
 */
const readInbox = async (services, id, turn = Infinity) => {
    const ref = mailboxes(services).doc(id);
    const leaseId = randomUUID();
    const mailbox = await takeLease(services, ref, leaseId, turn);
    if (!mailbox || mailbox === BUSY) {
        return mailbox;
    }
    const result = await readFrom(services, mailbox);
    await services.db.runTransaction(async transaction => {
        const stored = (await transaction.get(ref)).data();
        if (stored?.leaseId === leaseId) {
            transaction.update(ref, {
                ...result,
                checkedAt: services.now(),
                leaseUntil: 0,
                readsEnded: stored.readsBegun,
            });
        }
    });
    return result.problem;
};

/** Reads the deployment's inbox, then sellers' own, starting with those that have waited longest. */
export const readInboxes = async services => {
    const deadline = services.now() + ROUND_BUDGET_MS;
    const { docs } = await mailboxes(services)
        .orderBy('checkedAt')
        .limit(ROUND_SIZE)
        .select('checkedAt', 'problem')
        .get();
    const due = docs
        .map(recordOf)
        .filter(({ problem, checkedAt }) => !problem || checkedAt < services.now() - REST_MS);
    const ids = new Set([SHARED, ...due.map(({ id }) => id)]);
    await workThrough(services, ids, { atOnce: READERS, deadline }, id => readInbox(services, id));
};

/**
 * A read that is under way may have missed the newest mail, so this waits for the next one. All who
 * wait share that read.
 */
const readInTurn = async (services, id) => {
    const peek = async () => (await mailboxes(services).doc(id).get()).data() ?? {};
    let mailbox = await peek();
    const turn = (mailbox.readsBegun ?? 0) + 1;
    for (let wait = 0; wait < WAITS_FOR_LEASE; wait += 1) {
        const result =
            mailbox.leaseUntil > services.now() ? BUSY : await readInbox(services, id, turn);
        if (result !== BUSY) {
            return result;
        }
        await sleep(WAIT_MS);
        mailbox = await peek();
        if (mailbox.readsEnded >= turn) {
            return mailbox.problem;
        }
    }
    return null;
};

export const checkReplies = {
    run: async context => {
        await spendAllowance(context, `replies:${context.uid}`, CHECK_ALLOWANCE);
        const [own, shared] = await Promise.all(
            [context.uid, SHARED].map(id => readInTurn(context, id)),
        );
        if (own || shared) {
            const what = own ? 'Your mailbox couldn’t be read' : 'Replies couldn’t be checked';
            throw new Refusal('aborted', `${what}. ${own || shared}`);
        }
    },
};
