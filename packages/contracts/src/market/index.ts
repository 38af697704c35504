export * from './market-schemas';
export * from './theme-facets';
export * from './theme-links';
