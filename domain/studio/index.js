export * from './documents.js';
export * from './files.js';
export * from './generation.js';
export * from './podcast.js';
