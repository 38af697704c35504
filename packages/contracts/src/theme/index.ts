export * from './color';
export * from './default-themes';
export * from './designs/render-design';
export * from './key-contrast';
export * from './key-font-metrics';
export * from './keyboard-style';
export * from './theme-schema';
