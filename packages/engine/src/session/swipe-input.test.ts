import { expect, test } from 'vitest';
import { getLanguage } from '../languages';
import { createTestSession, SWIPE_POINTS } from './test-support/test-session';

test.each([
  ['', 'good'],
  ['see', 'see good'],
  ['see ', 'see good'],
  ['see,', 'see, good'],
  ['see (', 'see (good'],
  ['feel-', 'feel-good'],
])('a swipe after %j gives %j', (textBefore, expectedText) => {
  expect(createTestSession({ textBefore }).swipeWord().getText()).toBe(expectedText);
});

test.each([
  ['.', 'good.'],
  [' ', 'good '],
  ["'s", "good's"],
  ['(', 'good ('],
])('%j after a swipe gives %j', (keys, expectedText) => {
  expect(createTestSession().swipeWord().typeText(keys).getText()).toBe(expectedText);
});

test('a swipe finishes and corrects the tapped word before it', () => {
  expect(createTestSession().typeText('teh').swipeWord().getText()).toBe('the good');
});

test('a swipe before a word is separated from it', () => {
  expect(createTestSession({ textAfter: 'day' }).swipeWord().getText()).toBe('good day');
});

test('a word that began a sentence is lower case mid-sentence', () => {
  const session = createTestSession({ traits: { capitalization: 'sentences' } });
  expect(session.swipeWord().swipeWord().typeText('.').swipeWord().getText()).toBe('Good good. Good');
});

test.each([
  ['⇧', 'Good good'],
  ['⇧⇧', 'GOOD GOOD'],
])('%s before two swipes gives %j', (keys, expectedText) => {
  expect(createTestSession().typeText(keys).swipeWord().swipeWord().getText()).toBe(expectedText);
});

test('the strip offers the alternatives, and a tap replaces the word', () => {
  const session = createTestSession().swipeWord();
  expect(session.getSuggestions()).toEqual(['god', 'good', 'food']);
  expect(session.selectSuggestion('food').typeText('day').getText()).toBe('food day');
});

test('repeating a deleted swipe steps through the candidates', () => {
  const session = createTestSession().swipeWord();
  const texts = [1, 2, 3].map(() => session.typeText('⌫').swipeWord().getText());
  expect(texts).toEqual(['god', 'food', 'good']);
});

test('only the word that stays is learned', () => {
  const session = createTestSession()
    .swipeWord()
    .typeText('⌫')
    .swipeWord()
    .selectSuggestion('food')
    .typeText(' ');
  expect(session.takeLearnedCounts()).toEqual({ food: 1 });
});

test('an unfinished swipe shows its best word and edits nothing', () => {
  const session = createTestSession().dispatch({ type: 'swipeProgress', points: SWIPE_POINTS });
  expect(session.getSuggestions()).toEqual(['good']);
  expect(session.getText()).toBe('');
});

test('a cancelled swipe restores the strip', () => {
  const session = createTestSession().typeText('teh');
  session.dispatch({ type: 'swipeProgress', points: SWIPE_POINTS }, { type: 'swipeCancel' });
  expect(session.getSuggestions()).toContain('the');
});

test('a path with no candidates edits nothing', () => {
  const session = createTestSession({ textBefore: 'see' });
  session.swipeCandidates = [];
  expect(session.swipeWord().getText()).toBe('see');
});

test('swipes in a URL field get no spaces', () => {
  expect(
    createTestSession({ traits: { fieldType: 'url' } })
      .swipeWord()
      .swipeWord()
      .typeText('x')
      .getText(),
  ).toBe('goodgoodx');
});

test('the setting turns swiping off', () => {
  expect(
    createTestSession({ settings: { swipe: false } })
      .swipeWord()
      .getText(),
  ).toBe('');
});

test("another language drops the swipe's other candidates", () => {
  const session = createTestSession().swipeWord();
  session.session.configure({ language: getLanguage('fr') });
  expect(session.getSuggestions()).toEqual(['good']);
});
