import { expect, test } from 'vitest';
import { createPredictor } from '../prediction';
import { LearnedVocabulary } from '../vocabulary';
import { createTestSession } from './test-support/test-session';

test.each([
  ['good day, good ', { good: 2, day: 1 }],
  ['teh ', { the: 1 }],
  ['cat ⌫ ', { cat: 1 }],
  ['cat ⌫⌫r ', { car: 1 }],
  ['first.last@example.org ', {}],
  ['1234 ', {}],
  ["'cat' ", { cat: 1 }],
])('%j learns %j', (keys, expectedCounts) => {
  expect(createTestSession().typeText(keys).takeLearnedCounts()).toEqual(expectedCounts);
});

test('an undone correction is not counted', () => {
  expect(createTestSession().typeText('teh ⌫').takeLearnedCounts()).not.toHaveProperty('the');
});

test('a word whose correction was undone stays uncorrected in another field', () => {
  const session = createTestSession().typeText('teh ⌫');
  session.host.focusField({ capitalization: 'none' });
  expect(session.typeText('teh ').getText()).toBe('teh ');
});

test('text that was already in the field is not learned', () => {
  expect(createTestSession({ textBefore: 'zorblax' }).typeText(' ').takeLearnedCounts()).toEqual({});
});

test('a repeated pair is predicted', () => {
  const session = createTestSession().typeText('zorblax stew '.repeat(3));
  expect(session.typeText('zorblax ').getSuggestions()).toContain('stew');
});

test('a forgotten suggestion leaves the strip', () => {
  const session = createTestSession().typeText('zorblax '.repeat(3)).typeText('zor');
  session.dispatch({ type: 'forgetSuggestion', suggestion: session.findSuggestion('zorblax') });
  expect(session.getSuggestions()).not.toContain('zorblax');
});

test("a forgotten alternative leaves a swipe's strip", () => {
  const session = createTestSession().swipeWord();
  session.dispatch({ type: 'forgetSuggestion', suggestion: session.findSuggestion('god') });
  expect(session.getSuggestions()).toEqual(['food', 'good']);
});

test('each finished word is reported once, as corrected', () => {
  const session = createTestSession()
    .typeText('teh cat, don')
    .selectSuggestion('done')
    .swipeWord()
    .typeText(' ');
  expect(session.committedWords).toEqual(['the', 'cat', 'done', 'good']);
});

test("backspace after a language switch unlearns nothing from the new language's vocabulary", () => {
  const session = createTestSession().typeText('cat ');
  session.session.configure({
    predictor: createPredictor({ pack: null, vocabulary: new LearnedVocabulary('de') }),
  });
  expect(session.typeText('⌫').vocabularyChangeCount).toBe(1);
});

test('the caller hears of each vocabulary change', () => {
  expect(createTestSession().typeText('good day').vocabularyChangeCount).toBe(1);
});
