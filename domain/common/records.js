const ROOT_COLLECTIONS = ['users', 'teams', 'directory'];
const PERSONAL_COLLECTIONS = ['folders', 'conversations'];

/** The collection behind each `targetType` of an Activity and `contextType` of a conversation. */
export const COLLECTION_OF_TYPE = {
    company: 'companies',
    contact: 'contacts',
    opportunity: 'opportunities',
    document: 'documents',
    draft: 'drafts',
};

/** Where a collection lives for a signed-in person. */
export const collectionPath = (collection, { uid, teamId }) => {
    const [top] = collection.split('/');
    if (ROOT_COLLECTIONS.includes(top)) {
        return collection;
    }
    return PERSONAL_COLLECTIONS.includes(top)
        ? `users/${uid}/${collection}`
        : `teams/${teamId}/${collection}`;
};

/**
 * A snapshot of either Firestore SDK as plain data: its id, its timestamps as milliseconds, and no
 * search terms. Null when the document does not exist.
 */
export const recordOf = snapshot => {
    const data = snapshot.data();
    if (!data) {
        return null;
    }
    const { terms, ...record } = data;
    for (const [field, value] of Object.entries(record)) {
        if (typeof value?.toMillis === 'function') {
            record[field] = value.toMillis();
        }
    }
    record.id = snapshot.id;
    return record;
};

/** Collections whose records carry a copy of their company's name and score. */
export const CARRIES_COMPANY = ['contacts', 'opportunities'];

export const companyCopies = company => ({
    companyId: company.id,
    companyName: company.name,
    matchScore: company.matchScore,
    matchedIcpId: company.matchedIcpId,
});

/** The describing fields of an Activity, which reads "{actor} {verb} {targetName} {detail}". */
export const activityAbout = (verb, targetType, target, detail = '') => ({
    verb,
    targetType,
    targetId: target.id,
    targetName: target.name ?? target.title,
    companyId: targetType === 'company' ? target.id : (target.companyId ?? null),
    detail,
});
