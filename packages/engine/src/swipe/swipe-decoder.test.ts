import { describe, expect, test } from 'vitest';
import type { SwipePoint } from '../geometry';
import type { LanguagePack } from '../pack';
import { createTestPack, createWords } from '../pack/test-support/create-test-pack';
import { ENGLISH_PACK } from '../prediction/test-support/small-packs';
import { createContext, TestTypist } from '../prediction/test-support/test-typist';
import { createSwipe, type SwipeStyle } from '../test-support';

/** I and O both lie on the line from P to T. */
const COLLINEAR_PACK = createTestPack({
  words: createWords({ pit: 0.001, pot: 0.001, flower: 0.001, deep: 0.001 }),
  ngrams: [
    { history: ['flower'], successors: [['pot', 0.3]] },
    { history: ['deep'], successors: [['pit', 0.3]] },
  ],
});

class SwipeTypist extends TestTypist {
  constructor(private readonly pack: LanguagePack = ENGLISH_PACK) {
    super(pack);
  }

  createPoints(letters: string, style?: SwipeStyle): SwipePoint[] {
    return createSwipe(letters, this.pack, this.geometry, style);
  }

  decodePoints(points: readonly SwipePoint[], previousWords: readonly string[] = []): readonly string[] {
    const context = createContext(...previousWords);
    return this.predictor.decodeSwipe({ context, points, geometry: this.geometry });
  }

  /** The last word of `text` is swiped, and the others are its context. */
  swipeWord(text: string, style?: SwipeStyle): readonly string[] {
    const words = text.split(' ');
    return this.decodePoints(this.createPoints(words[words.length - 1], style), words.slice(0, -1));
  }
}

describe('spelling', () => {
  test.each([
    ['a plain word', 'information', 'information'],
    ['a double letter', 'tomorow', 'tomorrow'],
    ['an apostrophe', 'dont', "don't"],
    ['an accent', 'cafe', 'café'],
    ['a capital', 'london', 'London'],
    ['irregular casing', 'iphone', 'iPhone'],
  ])('%s needs only the keys', (_, letters, expectedWord) => {
    expect(new SwipeTypist().swipeWord(letters)[0]).toBe(expectedWord);
  });

  test('words with the same path are all offered, the more frequent first', () => {
    expect(new SwipeTypist().swipeWord('were').slice(0, 2)).toEqual(['were', "we're"]);
  });

  test.each([
    ['long-press', 'ru', 'подъезд', 'подьезд'],
    ['shift', 'hi', 'भारत', 'बारत'],
  ])('a letter on %s is swiped through its key', (_, language, word, letters) => {
    const typist = new SwipeTypist(createTestPack({ language, words: createWords({ [word]: 0.001 }) }));

    expect(typist.swipeWord(letters)).toEqual([word]);
  });

  test('a word can start with an apostrophe', () => {
    const typist = new SwipeTypist(createTestPack({ words: createWords({ "'cause": 0.001 }) }));

    expect(typist.swipeWord('cause')).toEqual(["'cause"]);
  });
});

describe('inexact paths', () => {
  test('cut corners keep the word', () => {
    const offsets = { 1: { x: -0.8, y: 0.4 }, 2: { x: 0.9, y: 0.3 }, 3: { x: 0, y: -0.6 } };

    expect(new SwipeTypist().swipeWord('morning', { offsets })[0]).toBe('morning');
  });

  test('a lift beyond the last key keeps the word', () => {
    expect(new SwipeTypist().swipeWord('night', { offsets: { 4: { x: -0.7, y: -0.8 } } })[0]).toBe('night');
  });

  test('a letter that the finger never approaches keeps a long word', () => {
    expect(new SwipeTypist().swipeWord('informtion')[0]).toBe('information');
  });
});

describe('ambiguous paths', () => {
  test.each(['pit', 'pot'])('a pause on the middle letter selects "%s"', (word) => {
    expect(new SwipeTypist(COLLINEAR_PACK).swipeWord(word, { pausesMs: { 1: 150 } })[0]).toBe(word);
  });

  test.each([
    ['flower', 'pot'],
    ['deep', 'pit'],
  ])('the previous word "%s" selects "%s"', (previousWord, expectedWord) => {
    expect(new SwipeTypist(COLLINEAR_PACK).swipeWord(`${previousWord} pt`)[0]).toBe(expectedWord);
  });

  test('a learned pair overtakes the more frequent word', () => {
    const typist = new SwipeTypist();

    typist.learnText("hope we're", 3);

    expect(typist.swipeWord('hope were')[0]).toBe("we're");
  });
});

describe('vocabulary', () => {
  test('a word that no pack lists can be swiped from its second use', () => {
    const typist = new SwipeTypist();

    typist.learnText('Keyloom', 2);

    expect(typist.swipeWord('keyloom')[0]).toBe('Keyloom');
  });

  test('a word that was typed once is not offered', () => {
    const typist = new SwipeTypist();

    typist.learnText('Keyloom');

    expect(typist.swipeWord('keyloom')).not.toContain('Keyloom');
  });

  test('a word that is both listed and learned is offered once', () => {
    const typist = new SwipeTypist();

    typist.learnText('house', 3);

    expect(typist.swipeWord('house').filter((word) => word === 'house')).toHaveLength(1);
  });

  test('an offensive word is not offered', () => {
    expect(new SwipeTypist().swipeWord('fuck')).not.toContain('fuck');
  });

  test('an offensive word that the user has accepted is offered', () => {
    const typist = new SwipeTypist();

    typist.predictor.acceptWord('fuck', 0);

    expect(typist.swipeWord('fuck')[0]).toBe('fuck');
  });
});

describe('unusual input', () => {
  test('an empty path has no candidates', () => {
    expect(new SwipeTypist().decodePoints([])).toEqual([]);
  });

  test('a single point gives the word on that key', () => {
    const typist = new SwipeTypist();

    expect(typist.decodePoints(typist.createPoints('a').slice(0, 1))[0]).toBe('a');
  });

  test.each([
    ['equal', () => 0],
    ['descending', (index: number) => -index],
  ])('%s timestamps leave the shape to decide', (_, getTimeMs) => {
    const typist = new SwipeTypist();
    const points = typist
      .createPoints('house')
      .map(({ x, y }, index) => ({ x, y, timeMs: getTimeMs(index) }));

    expect(typist.decodePoints(points)[0]).toBe('house');
  });

  test.each([1e6, 1e308])('a path to the coordinate %d has no candidates', (x) => {
    const typist = new SwipeTypist();
    const points = [...typist.createPoints('the'), { x, y: -x, timeMs: 900 }];

    expect(typist.decodePoints(points)).toEqual([]);
  });

  test('a long scribble has no candidates', () => {
    expect(new SwipeTypist().swipeWord('qmzp'.repeat(200))).toEqual([]);
  });

  test('the result does not depend on earlier swipes', () => {
    const typist = new SwipeTypist();

    typist.swipeWord('photograph');

    expect(typist.swipeWord('cat')).toEqual(new SwipeTypist().swipeWord('cat'));
  });
});
