export * from './directoryKeys.js';
export * from './personas.js';
export * from './phones.js';
export * from './queries.js';
export * from './regions.js';
export * from './schemas.js';
export * from './scoring.js';
export * from './signals.js';
