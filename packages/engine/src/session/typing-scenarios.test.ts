import { describe, expect, test } from 'vitest';
import { READABLE_HOSTS, UNREADABLE_HOSTS } from './test-support/platform-faults';
import { createTestSession, type TestSession, type TestSessionOptions } from './test-support/test-session';

describe.each([...READABLE_HOSTS, ...UNREADABLE_HOSTS])('on a host with %s', (_, faults) => {
  const PREFIX = 'then ';

  function startMidSentence(options: TestSessionOptions = {}): TestSession {
    return createTestSession({ faults, traits: { capitalization: 'sentences' }, ...options }).dispatch({
      type: 'text',
      text: PREFIX,
    });
  }

  test.each([
    ['teh ', 'the '],
    ['teh ⌫', 'teh'],
    ['teh ⌫r', 'tehr'],
    ['teh ⌫ teh ', 'teh teh '],
    ['teh,', 'the,'],
    ['teh,⌫', 'teh,'],
    ['teh\n', 'the\n'],
    ['cat ⌫', 'cat'],
    ['cat ', 'cat '],
    ['22nd ', '22nd '],
    ['left-over ', 'left-over '],
    ['first.last@example.org ', 'first.last@example.org '],
    ['teh.wiht@example.org ', 'teh.wiht@example.org '],
    ['https://my-site.example.org ', 'https://my-site.example.org '],
    ['#teh @wiht ', '#teh @wiht '],
    ['(teh)', '(the)'],
    ['„teh“', '„the“'],
    ['teh"wiht ', 'teh"wiht '],
    ['im ', "I'm "],
    ['i ', 'I '],
    ['⇧theyre ', "They're "],
    ['were ', 'were '],
    ['pens etc. and', 'pens etc. and'],
    ['done. and', 'done. And'],
    ['mac⇧⇧os ', 'macOS '],
    ['done  ', 'done. '],
    ['fuck ', 'fuck '],
  ])('%j gives %j', (keys, expectedText) => {
    expect(startMidSentence().typeText(keys).getText()).toBe(PREFIX + expectedText);
  });

  test.each([
    ['were', "we're"],
    ['seebyou', 'see you'],
    ['w8ll', 'will'],
    ['cat ⌫', 'cat'],
  ])('%j offers %j', (keys, expectedSuggestion) => {
    expect(startMidSentence().typeText(keys).getSuggestions()).toContain(expectedSuggestion);
  });

  test('an offensive word is not offered', () => {
    expect(startMidSentence().typeText('fuc').getSuggestions()).not.toContain('fuck');
  });

  test('the automatic space after a suggestion is visible at once', () => {
    expect(startMidSentence().typeText('don').selectSuggestion('done').getText()).toBe('then done ');
  });

  test('the automatic space yields to punctuation', () => {
    expect(startMidSentence().typeText('don').selectSuggestion('done').typeText('.').getText()).toBe(
      'then done.',
    );
  });

  test('a suggestion in a URL field gets no space', () => {
    const session = createTestSession({ faults, traits: { fieldType: 'url' } });
    expect(session.typeText('exam').selectSuggestion('example').typeText('.org').getText()).toBe(
      'example.org',
    );
  });

  test('typing before a word joins it', () => {
    expect(createTestSession({ faults, textAfter: 'rain' }).typeText('t').getText()).toBe('train');
  });

  test('a typo that was left by moving the cursor is still corrected', () => {
    const session = startMidSentence().typeText('wiht');
    session.dispatch({ type: 'moveCursor', characterCount: -1 }, { type: 'moveCursor', characterCount: 1 });
    expect(session.typeText(' wiht ').getText()).toBe('then wiht with ');
  });

  test('a new name that is tapped on the strip is offered next time', () => {
    const session = startMidSentence().typeText('⇧keziah').selectSuggestion('Keziah');
    expect(session.typeText('kez').getSuggestions()).toContain('Keziah');
  });

  test.each(['👨‍👩‍👧‍👦', '🇫🇷', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '1️⃣', '👋🏽', '❤️'])('backspace removes exactly one %s', (emoji) => {
    const session = createTestSession({ faults }).dispatch({ type: 'text', text: emoji.repeat(2) });
    expect(session.typeText('⌫').getText()).toBe(emoji);
  });

  test('backspace removes a Hindi vowel sign alone', () => {
    expect(createTestSession({ faults, languageCode: 'hi' }).typeText('कि⌫').getText()).toBe('क');
  });

  test('a word tapped after a swipe is separated from it', () => {
    expect(startMidSentence().swipeWord().typeText('day').getText()).toBe('then good day');
  });

  test('backspace removes a whole swiped word', () => {
    expect(startMidSentence().swipeWord().typeText('⌫').getText()).toBe(PREFIX);
  });

  test('backspace undoes a shortcut of several sentences', () => {
    const shortcuts = [{ trigger: 'omw', expansion: 'On my way. See you soon!' }];
    expect(startMidSentence({ shortcuts }).typeText('omw ⌫').getText()).toBe('then omw');
  });
});
