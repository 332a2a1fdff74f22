import fc from 'fast-check';
import { compareBySpec } from '@tackline/domain';
import { followPages } from '../../mobile/src/offline/pages';
import { many } from '../support/many';

const spec = { where: [], orderBy: [['score', 'desc']] };
const compare = compareBySpec(spec);

/** A list on a server that answers on `settle`, and bills a listener for each row that it is sent. */
const follow = (count, size) => {
    const records = new Map();
    const listeners = new Set();
    const list = {
        reads: 0,
        put: (id, score) => records.set(`r${id}`, { id: `r${id}`, score }),
        remove: id => records.delete(`r${id}`),
        all: () => [...records.values()].sort(compare),
        listeners,
        settle: () => listeners.forEach(answer => answer()),
    };
    many(count, id => list.put(id, -id));

    const listen = (limit, after, onPage) => {
        let sent = [];
        const answer = () => {
            const rows = list
                .all()
                .filter(row => !after || compare(row, after) > 0)
                .slice(0, limit);
            list.reads += rows.filter(row => !sent.includes(row)).length;
            sent = rows;
            onPage(rows, rows.at(-1));
        };
        listeners.add(answer);
        return () => listeners.delete(answer);
    };
    const onRows = (rows, hasMore) => Object.assign(list, { rows, hasMore });
    Object.assign(list, followPages({ spec, size, listen, onRows })).settle();
    return list;
};

const followTo = (...counts) => {
    const list = follow(500, 30);
    counts.forEach(count => {
        list.reach(count);
        list.settle();
    });
    return list;
};

test('each row is read once, however many pages are opened', () => {
    const list = followTo(60, 120, 240);
    expect(list).toMatchObject({ rows: list.all().slice(0, 240), hasMore: true, reads: 240 });
});

test('a row that leaves the list costs one read', () => {
    const list = followTo(60, 120);
    list.remove(3);
    list.settle();
    expect(list).toMatchObject({ rows: list.all().slice(0, 119), reads: 121 });
});

test('asking twice for a page that is on its way opens it once', () => {
    const list = followTo();
    list.reach(60);
    list.reach(60);
    expect(list.listeners.size).toBe(2);
});

test('whatever changes, the rows are the start of the list, with no gap and none twice', () => {
    const id = fc.nat(24);
    const step = fc.oneof(
        fc.tuple(fc.constant('put'), id, fc.integer({ min: -24, max: 2 })),
        fc.tuple(fc.constant('remove'), id),
        fc.tuple(fc.constant('reach'), id),
    );
    const rounds = fc.array(fc.array(step, { maxLength: 4 }), { maxLength: 15 });
    fc.assert(
        fc.property(rounds, steps => {
            const list = follow(20, 3);
            for (const round of steps) {
                round.forEach(([action, ...input]) => list[action](...input));
                list.settle();
                const all = list.all();
                const asked = round.map(([action, count]) => (action === 'reach' ? count : 0));
                const gone = round.length;
                expect([...list.rows].sort(compare)).toEqual(all.slice(0, list.rows.length));
                expect(list.hasMore || list.rows.length === all.length).toBe(true);
                expect(list.rows.length).toBeGreaterThanOrEqual(
                    Math.min(Math.max(0, ...asked) - gone, all.length),
                );
            }
            list.stop();
            expect(list.listeners.size).toBe(0);
        }),
        { seed: 1, numRuns: 200 },
    );
});
