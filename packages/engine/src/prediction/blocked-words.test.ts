import { beforeEach, expect, test } from 'vitest';
import { createSwipe } from '../test-support';
import { ENGLISH_PACK } from './test-support/small-packs';
import { createContext, TestTypist } from './test-support/test-typist';

let typist: TestTypist;

beforeEach(() => {
  typist = new TestTypist(ENGLISH_PACK);
});

function swipeWord(letters: string): readonly string[] {
  const { geometry, predictor } = typist;
  const points = createSwipe(letters, ENGLISH_PACK, geometry);
  return predictor.decodeSwipe({ context: createContext(), points, geometry });
}

test.each([
  ['predicted', () => typist.predictNextWords('good')],
  ['completed', () => typist.predictWord('morn').candidates],
  ['swiped', () => swipeWord('morning')],
  ['a correction', () => [typist.predictWord('mornibg').correction]],
  ['part of a split', () => typist.predictWord('goodmorning').candidates.join(' ').split(' ')],
])('a forgotten pack word is no longer %s', (_, getWords) => {
  expect(getWords()).toContain('morning');

  typist.predictor.forgetWord('Morning');

  expect(getWords()).not.toContain('morning');
});

test('a blocked word is not corrected away', () => {
  const edgeOfR = { 2: { x: -0.45, y: 0 } };
  typist.learnText('car', 50);
  expect(typist.predictWord('cat', edgeOfR).correction).toBe('car');

  typist.predictor.forgetWord('cat');

  expect(typist.predictWord('cat', edgeOfR).correction).toBeNull();
});

test('a blocked word stays blocked after it is typed and accepted', () => {
  typist.predictor.forgetWord('morning');

  typist.learnText('good morning', 5);
  typist.predictor.acceptWord('morning', 1);

  expect(typist.predictNextWords('good')).not.toContain('morning');
});

test("a blocked word is reported in the pack's casing", () => {
  typist.predictor.forgetWord('LONDON');

  expect(typist.vocabulary.takeChanges().blockedWords).toEqual(['London']);
});

test('a vocabulary loaded from the reported changes keeps the block', () => {
  typist.predictor.forgetWord('London');

  const reloadedTypist = new TestTypist(ENGLISH_PACK, { rows: typist.vocabulary.takeChanges() });

  expect(reloadedTypist.predictWord('lond').candidates).not.toContain('London');
});

test('a forgotten typo is not blocked, so it is corrected again', () => {
  typist.predictor.acceptWord('teh', 1);

  typist.predictor.forgetWord('teh');

  expect(typist.predictWord('teh').correction).toBe('the');
});
