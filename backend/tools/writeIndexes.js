import { writeFileSync } from 'node:fs';
import { buildIndexFile } from './indexes.js';

const { indexes, fieldOverrides } = buildIndexFile();
const lines = entries => entries.map(entry => `        ${JSON.stringify(entry)}`).join(',\n');

writeFileSync(
    new URL('../firestore.indexes.json', import.meta.url),
    `{\n    "indexes": [\n${lines(indexes)}\n    ],\n    "fieldOverrides": [\n${lines(fieldOverrides)}\n    ]\n}\n`,
);
console.log(`Wrote ${indexes.length} composite indexes.`);
