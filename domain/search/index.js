export * from './links.js';
export * from './queries.js';
export * from './ranking.js';
export * from './terms.js';
