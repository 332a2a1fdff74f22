export * from './codes.js';
export * from './plans.js';
export * from './queries.js';
export * from './schemas.js';
export * from './teams.js';
export * from './timeZones.js';
