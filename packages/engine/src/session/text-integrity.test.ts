import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { splitGraphemes } from '../text';
import type { FieldText, InputEvent } from '.';
import { READABLE_HOSTS, UNREADABLE_HOSTS } from './test-support/platform-faults';
import { createTestSession, SWIPE_POINTS, type TestSession } from './test-support/test-session';

const EMOJI = ['👨‍👩‍👧', '🇫🇷', '1️⃣', '👋🏽'];
const GRAPHEMES = [...'tehwi .,\n', ...EMOJI];
const PARAMETERS = { seed: 20_270_110, numRuns: 80 };

type Step =
  | { readonly type: 'keys'; readonly keys: string }
  | { readonly type: 'event'; readonly event: InputEvent }
  | { readonly type: 'outsideEdit'; readonly field: FieldText }
  | { readonly type: 'suggestion'; readonly index: number }
  | { readonly type: 'flush' };

const text = fc.string({ unit: fc.constantFrom(...GRAPHEMES), maxLength: 5 });
const field = fc.record({ textBefore: text, selectedText: fc.oneof(fc.constant(''), text), textAfter: text });
const plainEvent = fc.constantFrom<InputEvent>(
  ...EMOJI.map((emoji) => ({ type: 'text', text: emoji }) as const),
  { type: 'moveCursor', characterCount: -1 },
  { type: 'moveCursor', characterCount: 1 },
);
const plainStep: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ type: fc.constant('keys'), keys: fc.constantFrom(...'tehwi .,\n⌫⌫') }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('event'), event: plainEvent }) },
  fc.record({ type: fc.constant('outsideEdit'), field }),
  fc.constant<Step>({ type: 'flush' }),
);
const anyStep: fc.Arbitrary<Step> = fc.oneof(
  { weight: 3, arbitrary: plainStep },
  fc.record({
    type: fc.constant('keys'),
    keys: fc.constantFrom('teh ', 'wiht,', 'exa ple', 'omw ', '  ', '⌫', '⇧'),
  }),
  fc.record({
    type: fc.constant('event'),
    event: fc.constantFrom({ type: 'swipe', points: SWIPE_POINTS }, { type: 'deleteWords', wordCount: 1 }),
  }),
  fc.record({ type: fc.constant('suggestion'), index: fc.nat(2) }),
);

function runStep(session: TestSession, step: Step): void {
  if (step.type === 'keys') session.typeText(step.keys);
  if (step.type === 'event') session.dispatch(step.event);
  if (step.type === 'outsideEdit') session.host.changeText(step.field);
  if (step.type === 'flush') session.host.flushSnapshots();
  const suggestion = step.type === 'suggestion' && session.getStrip().words[step.index];
  if (suggestion) session.dispatch({ type: 'selectSuggestion', suggestion });
}

function getInsertedText(step: Step): string {
  if (step.type === 'event' && step.event.type === 'text') return step.event.text;
  return step.type === 'keys' ? step.keys : '';
}

/** What a keyboard without any assistance leaves in the field. Cursor moves do not change it. */
function getExpectedText({ textBefore, selectedText, textAfter }: FieldText, step: Step): string {
  const insertedText = getInsertedText(step);
  if (step.type === 'outsideEdit')
    return step.field.textBefore + step.field.selectedText + step.field.textAfter;
  if (insertedText === '') return textBefore + selectedText + textAfter;
  if (insertedText !== '⌫') return textBefore + insertedText + textAfter;
  return (selectedText ? textBefore : splitGraphemes(textBefore).slice(0, -1).join('')) + textAfter;
}

function getBrokenGraphemes(part: string): string[] {
  return splitGraphemes(part).filter((grapheme) => !EMOJI.includes(grapheme) && !/^[\n -~]$/.test(grapheme));
}

describe.each([...READABLE_HOSTS, ...UNREADABLE_HOSTS])('on a host with %s', (_, faults) => {
  test('without assistance, each step changes the field by exactly its own character', () => {
    const property = fc.property(fc.array(plainStep, { maxLength: 40, size: 'max' }), (steps) => {
      const session = createTestSession({
        faults,
        settings: { autocorrect: false, doubleSpacePeriod: false },
      });
      for (const step of steps) {
        const expectedText = getExpectedText(session.host.field, step);
        runStep(session, step);
        expect(session.getText()).toBe(expectedText);
      }
    });
    fc.assert(property, PARAMETERS);
  });

  test('with all assistance, no step splits a character, and only deletion or a selection removes an emoji', () => {
    const shortcuts = [{ trigger: 'omw', expansion: 'On my way' }];
    const countEmoji = (value: string): number =>
      splitGraphemes(value).filter((item) => EMOJI.includes(item)).length;
    const property = fc.property(fc.array(anyStep, { maxLength: 40, size: 'max' }), (steps) => {
      const session = createTestSession({ faults, shortcuts, traits: { capitalization: 'sentences' } });
      for (const step of steps) {
        const isDeletion =
          getInsertedText(step) === '⌫' || (step.type === 'event' && step.event.type === 'deleteWords');
        const canRemoveEmoji =
          isDeletion || step.type === 'outsideEdit' || session.host.field.selectedText !== '';
        const expectedCount = countEmoji(session.getText() + getInsertedText(step));
        runStep(session, step);

        const { textBefore, selectedText, textAfter } = session.host.field;
        expect([textBefore, selectedText, textAfter].flatMap(getBrokenGraphemes)).toEqual([]);
        if (!canRemoveEmoji) expect(countEmoji(session.getText())).toBe(expectedCount);
      }
    });
    fc.assert(property, PARAMETERS);
  });
});

test('with all assistance, a step changes nothing after the cursor or before the last two words', () => {
  const stepList = fc.array(anyStep, { maxLength: 40, size: 'max' });
  const property = fc.property(stepList, (steps) => {
    const session = createTestSession({ traits: { capitalization: 'sentences' } });
    for (const step of steps) {
      const { textBefore, textAfter } = session.host.field;
      runStep(session, step);
      if (step.type === 'outsideEdit') continue;

      const keptStart = textBefore.replace(/(\S*\s*){0,2}$/, '');
      const keptEnd = textAfter.replace(/^[\w']*/, '');
      const isWordDeletion = step.type === 'event' && step.event.type === 'deleteWords';
      if (!isWordDeletion) expect(session.getText().slice(0, keptStart.length)).toBe(keptStart);
      expect(session.getText().endsWith(keptEnd)).toBe(true);
    }
  });
  fc.assert(property, PARAMETERS);
});

test.each(READABLE_HOSTS.slice(1, 3))(
  'without outside edits, %s give the same text as immediate echoes',
  (_, faults) => {
    const steps = fc.array(
      anyStep.filter((step) => step.type !== 'outsideEdit'),
      { maxLength: 40, size: 'max' },
    );
    const property = fc.property(steps, (sequence) => {
      const [reference, delayed] = [{}, faults].map((hostFaults) =>
        createTestSession({ faults: hostFaults }),
      );
      for (const step of sequence) [reference, delayed].forEach((session) => runStep(session, step));
      expect(delayed.host.field).toEqual(reference.host.field);
    });
    fc.assert(property, PARAMETERS);
  },
);
