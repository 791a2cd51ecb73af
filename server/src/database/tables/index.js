export * from './jobs.js';
export * from './localities.js';
export * from './notifications.js';
export * from './organisations.js';
export * from './teachers.js';
export * from './users.js';
export * from './verification.js';
