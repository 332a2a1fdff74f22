export * from './queries.js';
export * from './schemas.js';
