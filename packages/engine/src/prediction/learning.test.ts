import { beforeEach, describe, expect, test } from 'vitest';
import { ENGLISH_PACK } from './test-support/small-packs';
import { createContext, TestTypist } from './test-support/test-typist';

let typist: TestTypist;

beforeEach(() => {
  typist = new TestTypist(ENGLISH_PACK);
});

describe('learned words', () => {
  test('a pair typed three times is predicted', () => {
    typist.learnText('zorblax stew', 3);

    expect(typist.predictNextWords('zorblax')[0]).toBe('stew');
  });

  test("a pair overtakes the pack's successors after a few uses", () => {
    typist.learnText('good dog', 4);

    expect(typist.predictNextWords('good')[0]).toBe('dog');
  });

  test('a new word is completed from its second use', () => {
    typist.learnText('Zorblax', 2);

    expect(typist.predictWord('zor').candidates[0]).toBe('Zorblax');
  });

  test('a new word becomes a correction target', () => {
    typist.learnText('zorblax', 3);

    expect(typist.predictWord('zorblsx').correction).toBe('zorblax');
  });

  test('a word that began sentences is offered in lower case', () => {
    const context = { previousWords: [], startsSentence: true };
    for (const timeMs of [1, 2]) typist.predictor.learnWord({ context, word: 'Yeet', timeMs });

    expect(typist.predictWord('yee').candidates[0]).toBe('yeet');
  });

  test('an offensive word is not offered because it was typed', () => {
    typist.learnText('fuck', 5);

    expect(typist.predictWord('fu').candidates).not.toContain('fuck');
  });

  test('a forgotten word is no longer offered', () => {
    typist.learnText('good zorblax', 3);

    typist.predictor.forgetWord('Zorblax');

    expect([...typist.predictWord('zor').candidates, ...typist.predictNextWords('good')]).not.toContain(
      'zorblax',
    );
  });

  test('numbers are not learned', () => {
    typist.learnText('4111 1111');

    expect(typist.vocabulary.takeChanges()).toMatchObject({ words: [], bigrams: [] });
  });

  test('unlearning leaves nothing to persist', () => {
    const committedWord = { context: createContext('see'), word: 'the cat', timeMs: 1 };
    typist.predictor.learnWord(committedWord);

    typist.predictor.unlearnWord(committedWord);

    expect(typist.vocabulary.takeChanges()).toMatchObject({ words: [], bigrams: [] });
  });

  test('a vocabulary loaded from the reported changes predicts the same', () => {
    typist.learnText('zorblax stew', 3);

    const reloadedTypist = new TestTypist(ENGLISH_PACK, { rows: typist.vocabulary.takeChanges() });

    expect(reloadedTypist.predictNextWords('zorblax')[0]).toBe('stew');
  });
});

describe('typos', () => {
  test('one that was let through twice is still corrected', () => {
    typist.learnText('wiht', 2);

    expect(typist.predictWord('wiht').correction).toBe('with');
  });

  test('one that was let through once is not offered', () => {
    typist.learnText('wiht');

    expect(typist.predictWord('wi').candidates).not.toContain('wiht');
  });

  test('a recurring one is still corrected if the right spelling is far more frequent', () => {
    typist.learnText('wiht', 4);
    typist.learnText('with', 60);

    expect(typist.predictWord('wiht').correction).toBe('with');
  });

  test('an accepted one is not corrected again', () => {
    typist.predictor.acceptWord('teh', 1);

    expect(typist.predictWord('teh').correction).toBeNull();
  });

  test('an accepted lower-case spelling is not capitalized again', () => {
    typist.predictor.acceptWord('london', 1);

    expect(typist.predictWord('london').correction).toBeNull();
  });

  test('an accepted name is offered at once', () => {
    typist.predictor.acceptWord('Siobhan', 1);

    expect(typist.predictWord('sio').candidates[0]).toBe('Siobhan');
  });
});

describe('touch offsets', () => {
  const RIGHT = { x: 0.3, y: 0 };

  function learnRightwardTouches(): void {
    const taps = typist.createTypedWord('with', [RIGHT, RIGHT, RIGHT, RIGHT]);
    for (let timeMs = 1; timeMs <= 50; timeMs += 1) {
      typist.predictor.learnWord({ context: taps.context, word: 'with', timeMs, taps });
    }
  }

  test('a habit of touching right of the centre moves an ambiguous touch to the left key', () => {
    const leftEdgeOfF = { 0: { x: -0.35, y: 0 } };
    const before = typist.predictWord('fog', leftEdgeOfF).candidates[0];

    learnRightwardTouches();

    expect([before, typist.predictWord('fog', leftEdgeOfF).candidates[0]]).toEqual(['fog', 'dog']);
  });

  test('touches are reported as sums per letter', () => {
    learnRightwardTouches();

    expect(typist.vocabulary.takeChanges().touchOffsets[0]).toEqual({
      letter: 'w',
      sampleCount: 50,
      sumX: expect.closeTo(15),
      sumY: expect.closeTo(0),
    });
  });

  test('the touches of a misspelling are not samples', () => {
    const taps = typist.createTypedWord('teh');

    typist.predictor.learnWord({ context: taps.context, word: 'the', timeMs: 1, taps });

    expect(typist.vocabulary.takeChanges().touchOffsets.map(({ letter }) => letter)).toEqual(['t']);
  });
});
