import { matchKeys } from '@tackline/domain';
import { chunk } from '../core/chunk.js';
import { companyIdFor } from '../core/ids.js';

/**
 * Adds companies to the directory, or updates those that it has. An entry may carry its `people`
 * and `signals`, so that matching reads one document per company.
 */
export const writeDirectory = async ({ db }, companies, onProgress) => {
    let written = 0;
    for (const group of chunk(companies, 250)) {
        const batch = db.batch();
        for (const company of group) {
            const ref = db.collection('directory').doc(companyIdFor(company));
            batch.set(ref, { ...company, ...matchKeys(company) }, { merge: true });
        }
        await batch.commit();
        written += group.length;
        onProgress?.(written);
    }
};
