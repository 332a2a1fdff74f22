export * from './terms.js';
export * from './queries.js';
