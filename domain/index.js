export * from './common/calls.js';
export * from './common/dates.js';
export * from './common/domains.js';
export * from './common/email.js';
export * from './common/fields.js';
export * from './common/money.js';
export * from './common/query.js';
export * from './common/records.js';
export * from './common/sync.js';
export * from './common/text.js';

export * from './accounts/index.js';
export * from './copilot/index.js';
export * from './engage/index.js';
export * from './jobs/index.js';
export * from './pipeline/index.js';
export * from './scout/index.js';
export * from './search/index.js';
