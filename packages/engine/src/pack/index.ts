export * from './pack-content';
