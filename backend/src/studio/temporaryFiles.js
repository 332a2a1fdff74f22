import { stableId } from '../core/ids.js';

// A member's uploads, and the folders of their imports and exports, are each listed until a record
// keeps the file. What stays listed goes when its time is up or the member leaves the team.

const SWEEP_SIZE = 200;

const listings = ({ db }) => db.collection('temporaryFiles');

const listingOf = (context, key) =>
    listings(context).doc(stableId(context.teamId, context.uid, key));

const discard = async ({ files }, query) => {
    let docs;
    do {
        ({ docs } = await query.limit(SWEEP_SIZE).get());
        for (const listing of docs) {
            const key = listing.get('key');
            await (key.endsWith('/') ? files.removeAll(key) : files.remove(key));
            await listing.ref.delete();
        }
    } while (docs.length === SWEEP_SIZE);
};

/** Lists a file, or a folder by a key that ends in a slash, as part of a batch or transaction. */
export const discardLater = (context, writer, key, lifeMs) =>
    writer.create(listingOf(context, key), {
        key,
        teamId: context.teamId,
        ownerId: context.uid,
        discardAt: context.now() + lifeMs,
    });

export const unlistFile = (context, writer, key) => writer.delete(listingOf(context, key));

export const isOwnTemporaryFile = async (context, key, transaction) => {
    const ref = listingOf(context, key);
    return (await (transaction ? transaction.get(ref) : ref.get())).exists;
};

export const sweepTemporaryFiles = services =>
    discard(services, listings(services).where('discardAt', '<=', services.now()));

export const discardOwnFiles = context =>
    discard(
        context,
        listings(context).where('teamId', '==', context.teamId).where('ownerId', '==', context.uid),
    );
