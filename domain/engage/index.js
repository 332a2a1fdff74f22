export * from './enrollments.js';
export * from './mergeTags.js';
export * from './queries.js';
export * from './schemas.js';
export * from './suppressions.js';
