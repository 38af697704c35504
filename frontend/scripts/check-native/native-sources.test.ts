import { expect, test } from 'vitest';

import { findSyntaxErrors } from './native-sources';

test.each([
  ['Example.kt', 'fun add(a: Int): Int {\n  return (a + 1\n}\n'],
  ['Example.swift', 'func add(a: Int) -> Int {\n  return (a + 1\n}\n'],
])('an unclosed parenthesis in %s is a syntax error', (filePath, source) => {
  expect(findSyntaxErrors(filePath, source)).not.toEqual([]);
});
