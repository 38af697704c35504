export * from './diagnostics';
export * from './support-request';
