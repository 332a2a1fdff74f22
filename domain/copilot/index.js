export * from './debrief.js';
export * from './figures.js';
export * from './messages.js';
export * from './nextActions.js';
export * from './queries.js';
export * from './quickActions.js';
export * from './turns.js';
