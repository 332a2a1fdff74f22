export * from './plans.js';
export * from './queries.js';
export * from './schemas.js';
