export * from './documents.js';
export * from './files.js';
