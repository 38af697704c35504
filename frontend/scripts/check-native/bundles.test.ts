import { expect, test } from 'vitest';

import { findAppOnlySources } from './bundles';

test.each([
  '/frontend/src/features/market/market-screen.tsx',
  '/frontend/src/navigation/tabs.tsx',
  '/node_modules/@react-navigation/native/lib/module/index.js',
  '/node_modules/expo-image/src/Image.tsx',
])('%s is refused in the keyboard bundle', (source) => {
  expect(findAppOnlySources(['/frontend/src/keyboard/keyboard-root.tsx', source])).toEqual([source]);
});
