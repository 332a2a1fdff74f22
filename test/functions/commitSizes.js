import assert from 'node:assert/strict';

// The emulator takes a commit of any size. This measures one by Firestore's own rules for storage
// size: each document, and an ascending and a descending index entry for each of its values.

const LIMIT = 10 * 1024 * 1024;

const textSize = text => Buffer.byteLength(text) + 1;

const nameSize = ref => (ref ? textSize(ref.path) + 16 : 0);

const valuesIn = (value, path) =>
    value?.constructor === Object || Array.isArray(value)
        ? Object.entries(value).flatMap(([key, inner]) => valuesIn(inner, `${path}.${key}`))
        : [textSize(path) + (typeof value === 'string' ? textSize(value) : 8)];

export const storedSize = snapshot => {
    const { ref } = snapshot;
    const entry = nameSize(ref) + nameSize(ref.parent.parent) + textSize(ref.parent.id) + 32;
    return valuesIn(snapshot.data(), '').reduce((sum, size) => sum + size + 2 * (entry + size), 0);
};

/** Takes `[snapshot, bytes]` pairs. Snapshots that have one update time came from one commit. */
export const assertCommitsFit = sized => {
    const totals = new Map();
    for (const [{ updateTime }, bytes] of sized) {
        totals.set(updateTime.valueOf(), (totals.get(updateTime.valueOf()) ?? 0) + bytes);
    }
    const sizes = [...totals.values()];
    assert.ok(sizes.reduce((sum, size) => sum + size) > LIMIT, 'All of it would fit one commit');
    assert.ok(Math.max(...sizes) < LIMIT, `A commit had ${Math.max(...sizes)} bytes`);
};

export const assertWritesFit = async (person, collection) => {
    const { docs } = await person.collection(collection).get();
    assertCommitsFit(docs.map(each => [each, storedSize(each)]));
    return docs;
};

const LONG_TITLE =
    'Senior Vice President, Global Procurement Operations and Strategic Supplier Partnerships (Northern Europe)';

export const crowd = (count, details) =>
    Array.from({ length: count }, (unused, number) => ({
        name: `Ingeborg Haraldsen ${number}`,
        email: `ingeborg${number}@crowd.example`,
        title: LONG_TITLE,
        ...details,
    }));
