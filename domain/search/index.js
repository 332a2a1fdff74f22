export * from './excerpts.js';
export * from './groups.js';
export * from './links.js';
export * from './queries.js';
export * from './ranking.js';
export * from './terms.js';
