import { recordOf } from '@tackline/domain';
import { afterId } from '../records/pages.js';
import { isRenamed } from './companyWrites.js';
import { possibleSignalIds } from './signals.js';

/** More than the people of one directory entry, so that those always fit one page. */
const PAGE_SIZE = 1500;

const readPage = async ({ context, transaction, after }, collection, changes) => {
    if (changes.length === 0) {
        return [];
    }
    const ids = changes.map(({ id }) => id);
    const query = afterId(context.collection(collection).where('companyId', 'in', ids), after);
    return (await transaction.get(query.limit(PAGE_SIZE))).docs.map(recordOf);
};

const readRepeatedSignals = async ({ context, transaction }, changes) => {
    const ids = changes.flatMap(change =>
        change.signals.flatMap(signal => possibleSignalIds(change, signal)),
    );
    return (await context.findAll('signals', [...new Set(ids)], transaction)).filter(Boolean);
};

/**
 * Reads a page of the records at stored companies, `after` an id. Gives `heldAt(id)`, and the id
 * that the `next` page starts after. Of signals, it reads only those that come again, unless the
 * company's name may have changed.
 */
export const readHeldRecords = async (work, changes) => {
    const [contacts, deals, renamed, repeated] = await Promise.all([
        readPage(work, 'contacts', changes),
        readPage(work, 'opportunities', changes),
        readPage(work, 'signals', work.resumed ? changes : changes.filter(isRenamed)),
        readRepeatedSignals(work, changes),
    ]);
    const signals = [...new Map([...renamed, ...repeated].map(each => [each.id, each])).values()];
    const isFull = page => page.length >= PAGE_SIZE;
    const [next = null] = [contacts, deals, renamed]
        .filter(isFull)
        .map(page => page.at(-1).id)
        .sort();

    const heldAt = id => {
        const isNew = !changes.some(change => change.id === id);
        const within = page => ({
            records: page.filter(record => record.companyId === id),
            isAll: isNew || !(work.after || isFull(page)),
        });
        return { contacts: within(contacts), deals: within(deals), signals: within(signals) };
    };
    return { heldAt, next };
};
