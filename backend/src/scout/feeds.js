import * as v from 'valibot';
import { feedSchema, HOUR_MS, idField, isPlanLive, MINUTE_MS } from '@tackline/domain';
import { createContext } from '../core/context.js';
import { stableId } from '../core/ids.js';
import { spendAllowance } from '../core/rateLimit.js';
import { Refusal } from '../core/Refusal.js';
import { deleteAll } from '../records/pages.js';
import { fetchPage } from './fetchPage.js';
import { readFeed } from './readFeed.js';
import { reconcileNow } from './reconcile.js';
import { newestFirst, signalsFrom, webAddress } from './signals.js';

// A company's `feed` is `{ url, digest, error }`. The collection `feeds` says when each is due.

const READ_EVERY_MS = 3 * HOUR_MS;
const ITEMS_PER_READ = 100;
const FEEDS_AT_ONCE = 10;
const SCHEDULE_BUDGET_MS = 7 * MINUTE_MS;

const dueRef = ({ db, teamId }, companyId) => db.doc(`feeds/${stableId(teamId, companyId)}`);

const spendRead = context =>
    spendAllowance(context, `feed:${context.uid}`, {
        limit: 200,
        windowMs: HOUR_MS,
        message: 'You’ve read many feeds in the last hour. Try again later.',
    });

/** The feed that a web page announces in its head. */
const announcedFeed = ({ bytes, url }) => {
    const link = (bytes.toString('latin1').match(/<link\b[^<>]*>/gi) ?? []).find(tag =>
        /application\/(rss|atom)\+xml/i.test(tag),
    );
    return webAddress(link?.match(/\shref=["']?([^"'\s>]+)/i)?.[1].replaceAll('&amp;', '&'), url);
};

const fetchSignals = async (context, url, { discover } = {}) => {
    const page = await fetchPage(context.hosts, url);
    try {
        const items = await readFeed(page.bytes, page.url);
        const signals = signalsFrom(items, context.now())
            .sort(newestFirst)
            .slice(0, ITEMS_PER_READ);
        const digest = stableId(signals.map(({ key }) => key).sort());
        return { signals, feed: { url, digest, error: null } };
    } catch (error) {
        const announced = discover && announcedFeed(page);
        if (!announced) {
            throw error;
        }
        return fetchSignals(context, announced);
    }
};

const setFeed = (context, writer, company, feed) =>
    writer.update(
        context.ref('companies', company.id),
        context.serverPatch('companies', company, { feed }),
    );

/** Reads a company's feed and stores what is new. A failure is kept on the company, and thrown. */
const readCompanyFeed = async (context, { id, feed: before }) => {
    const { signals, feed, failure } = await fetchSignals(context, before.url).catch(error => {
        if (!(error instanceof Refusal)) {
            throw error;
        }
        return { feed: { ...before, error: error.message }, failure: error };
    });
    const unchanged = feed.digest === before.digest && feed.error === before.error;
    const added = unchanged
        ? 0
        : await context.db.runTransaction(async transaction => {
              const company = await context.find('companies', id, transaction);
              if (company?.feed?.url !== before.url) {
                  return 0;
              }
              const { newSignals } = await reconcileNow(context, transaction, [{ id, signals }]);
              setFeed(context, transaction, company, feed);
              return newSignals;
          });
    if (failure) {
        throw failure;
    }
    return { added };
};

/** Follows a feed, or the one that a page announces, and reads it at once. */
export const followFeed = {
    input: v.object({ id: idField(), ...feedSchema.entries }),
    run: async (context, { id, url }) => {
        await context.getOwned('companies', id);
        await spendRead(context);
        const typed = url.replace(/^feed:(\/\/)?/i, '');
        const address = /^\w+:\/\//.test(typed) ? typed : `https://${typed}`;
        const { signals, feed } = await fetchSignals(context, address, { discover: true }).catch(
            error => {
                throw error instanceof Refusal
                    ? new Refusal('invalid-argument', error.message, { field: 'url' })
                    : error;
            },
        );
        return context.db.runTransaction(async transaction => {
            const company = await context.getOwned('companies', id, transaction);
            const { newSignals } = await reconcileNow(context, transaction, [{ id, signals }]);
            setFeed(context, transaction, company, feed);
            transaction.set(dueRef(context, id), {
                teamId: context.teamId,
                companyId: id,
                dueAt: context.now() + READ_EVERY_MS,
            });
            return { added: newSignals };
        });
    },
};

export const unfollowFeed = {
    input: v.object({ id: idField() }),
    run: (context, { id }) =>
        context.db.runTransaction(async transaction => {
            const company = await context.getOwned('companies', id, transaction);
            setFeed(context, transaction, company, null);
            transaction.delete(dueRef(context, id));
        }),
};

/** Pull to refresh. Any teammate may ask, as it does only what the schedule would. */
export const refreshFeed = {
    input: v.object({ id: idField() }),
    run: async (context, { id }) => {
        const company = await context.get('companies', id);
        if (!company.feed) {
            return { added: 0 };
        }
        await spendRead(context);
        return readCompanyFeed(context, company);
    },
};

const readDueFeed = async (services, due) => {
    const { teamId, companyId } = due.data();
    const context = createContext(services, { teamId });
    const [team, company] = await Promise.all([
        context.find('teams', teamId),
        context.find('companies', companyId),
    ]);
    if (!team || !company?.feed) {
        await due.ref.delete();
        return;
    }
    await due.ref.set({ ...due.data(), dueAt: services.now() + READ_EVERY_MS });
    if (company.ownerId && isPlanLive(team, services.now())) {
        await readCompanyFeed(context, company).catch(error => services.logger.warn(error));
    }
};

export const readDueFeeds = async services => {
    const start = services.now();
    const due = services.db.collection('feeds').where('dueAt', '<=', start).limit(FEEDS_AT_ONCE);
    let docs;
    do {
        ({ docs } = await due.get());
        await Promise.all(docs.map(each => readDueFeed(services, each)));
    } while (docs.length === FEEDS_AT_ONCE && services.now() < start + SCHEDULE_BUDGET_MS);
};

export const forgetFeedsOfErasedTeam = async ({ db, teamId }, { heirId }) => {
    if (!heirId) {
        await deleteAll(db.collection('feeds').where('teamId', '==', teamId));
    }
};
