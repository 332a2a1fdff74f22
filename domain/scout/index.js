export * from './queries.js';
export * from './regions.js';
export * from './schemas.js';
export * from './scoring.js';
