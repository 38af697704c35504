export * from './best-list';
export * from './build-trie';
export * from './collect-words';
export * from './cost';
export * from './word-trie';
