import { compareBySpec } from '@tackline/domain';

/**
 * Follows the start of a list with one listener a page, so that a further page reads only its own
 * rows. `listen(size, cursor, onPage)` gives `onPage` a page's rows and the cursor at its end.
 *
 * A page that loses a row refills itself from the next, and the two overlap. A page that gains one
 * lets its last go, which no page then holds, and so all are replaced by one listener.
 */
export const followPages = ({ spec, size, listen, onRows }) => {
    const compare = compareBySpec(spec);
    let pages = [];
    let wanted = 0;

    const isFull = page => page.rows.length === page.size;
    const lastOf = page => page.rows[page.rows.length - 1];
    const followsOn = (page, index) =>
        index === 0 ||
        !isFull(pages[index - 1]) ||
        compare(lastOf(pages[index - 1]), page.after) >= 0;

    const stop = () => pages.forEach(page => page.stop());

    const addPage = (count, before) => {
        const page = { size: count, after: before && lastOf(before) };
        page.stop = listen(count, before?.cursor, (rows, cursor) => {
            Object.assign(page, { rows, cursor });
            review();
            if (answered()) {
                onRows(allRows(), pages.every(isFull));
            }
        });
        pages.push(page);
    };

    const restart = () => {
        const total = pages.reduce((sum, page) => sum + page.size, 0);
        stop();
        pages = [];
        addPage(Math.max(total, wanted));
    };

    const answered = () => pages.every(page => page.rows);
    const allRows = () => [
        ...new Map(pages.flatMap(page => page.rows).map(row => [row.id, row])).values(),
    ];

    /** Once every page has answered, closes a gap or reads the rows that are still wanted. */
    const review = () => {
        if (!answered()) {
            return;
        }
        const lacking = wanted && wanted - allRows().length;
        if (!pages.every(followsOn)) {
            restart();
        } else if (lacking > 0 && pages.every(isFull)) {
            addPage(lacking, pages[pages.length - 1]);
        } else {
            wanted = 0;
        }
    };

    addPage(size);

    return {
        stop,
        restart,
        /** Reads on until the list holds `count` rows, or ends. */
        reach: count => {
            wanted = Math.max(wanted, count);
            review();
        },
    };
};
