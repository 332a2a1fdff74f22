export * from './figures.js';
export * from './filter.js';
export * from './health.js';
export * from './queries.js';
export * from './schemas.js';
export * from './stages.js';
