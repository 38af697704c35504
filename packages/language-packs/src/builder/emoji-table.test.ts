import { expect, test } from 'vitest';
import { createDistribution, createInputs } from '../test-support/create-inputs';
import { buildPackContent } from './build-pack-content';
import type { LanguageInputs } from './language-inputs';

const EMOJI_ANNOTATIONS = [
  { emoji: '🦮', name: 'guide dog', keywords: ['dog', 'pet'] },
  { emoji: '🐕', name: 'dog', keywords: ['dog', 'pet'] },
  { emoji: '🐱', name: 'cat with whiskers', keywords: ['pet'] },
];

function buildTable(overrides: Partial<LanguageInputs> = {}): ReadonlyMap<string, readonly string[]> {
  const frequencies = createDistribution({ with: 100, dog: 1e-3, pet: 1e-3 });
  return buildPackContent(createInputs({ frequencies, emojiAnnotations: EMOJI_ANNOTATIONS, ...overrides }))
    .emojiByKeyword;
}

test('the emoji that a keyword names comes first', () => {
  expect(buildTable().get('dog')).toEqual(['🐕', '🦮']);
});

test('a popular emoji comes first among those that share a keyword', () => {
  expect(buildTable().get('pet')?.[0]).toBe('🐱');
});

test('a function word has no emoji', () => {
  expect(buildTable().has('with')).toBe(false);
});

test('preferred emoji come before the ranked ones', () => {
  expect(buildTable({ preferredEmoji: ['dog puppy 🐶'] }).get('dog')).toEqual(['🐶', '🐕', '🦮']);
});

test('a preferred phrase is one keyword', () => {
  const table = buildTable({ preferredEmoji: ['good_dog 🐶'] });

  expect(table.get('good dog')).toEqual(['🐶']);
  expect(table.has('good')).toBe(false);
});
