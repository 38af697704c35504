export * from './errors';
export * from './idempotency';
export * from './pagination';
export * from './user-text';
