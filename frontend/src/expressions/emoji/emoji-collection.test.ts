import sourceEmoji from 'emojibase-data/en/data.json';

import { SKIN_TONES } from '@/storage/models/settings';

import { EmojiCollection } from './emoji-collection';
import { applyTone, applyTonePreferences, getTones } from './skin-tones';
import { applyToneToSuggestion } from './suggested-emoji-tone';
import { getSystemEmojiVersion } from './system-emoji-version';

const collection = new EmojiCollection(Infinity);
const allEmoji = collection.categories.flatMap(({ emoji }) => emoji);

function searchTexts(query: string, source = collection): string[] {
  return source.searchEmoji(query).map(({ text }) => text);
}

describe('emoji versions', () => {
  test.each([
    ['android', '29', 12],
    ['android', '32', 13.1],
    ['android', '40', 16],
    ['ios', '17.3.1', 15],
    ['ios', '17.10', 15.1],
  ] as const)('%s %s draws Emoji %d', (platform, osVersion, expectedVersion) => {
    expect(getSystemEmojiVersion({ platform, osVersion })).toBe(expectedVersion);
  });

  test('the oldest supported system has more than 800 emoji', () => {
    const version = getSystemEmojiVersion({ platform: 'android', osVersion: '24' });

    expect(new EmojiCollection(version).categories.flatMap(({ emoji }) => emoji).length).toBeGreaterThan(800);
  });

  test('an emoji that the device cannot draw is not found', () => {
    expect(searchTexts('melting', new EmojiCollection(14))).toContain('🫠');
    expect(searchTexts('melting', new EmojiCollection(13))).not.toContain('🫠');
  });

  test('tones that the device cannot draw are not offered', () => {
    expect(new EmojiCollection(13).findEmoji('🤝')?.personCount).toBe(0);
  });
});

describe('search', () => {
  test.each([
    ['love', '❤️'],
    ['lol', '😂'],
    ['Thank you!', '🙏'],
    ['thumbs up', '👍'],
    ['piz', '🍕'],
    ['dogs', '🐶'],
    ['flag spain', '🇪🇸'],
    ['unicron', '🦄'],
  ])('"%s" finds %s first', (query, expectedEmoji) => {
    expect(searchTexts(query)[0]).toBe(expectedEmoji);
  });
});

describe('skin tones', () => {
  const wavingHand = collection.findEmoji('👋')!;

  test("the variants of every emoji are exactly Unicode's", () => {
    const tones = SKIN_TONES.filter((tone) => tone !== 'none');

    const variants = allEmoji
      .filter(({ personCount }) => personCount > 0)
      .flatMap((emoji) =>
        tones.flatMap((first) => tones.map((second) => applyTone(emoji, first, second).text)),
      );

    expect(new Set(variants)).toEqual(
      new Set(sourceEmoji.flatMap(({ skins = [] }) => skins.map(({ emoji }) => emoji))),
    );
  });

  test('every variant is identified as its base emoji', () => {
    const misidentified = sourceEmoji.flatMap(({ emoji, skins = [] }) =>
      skins.filter((skin) => collection.findEmoji(skin.emoji)?.baseText !== emoji),
    );

    expect(misidentified).toEqual([]);
  });

  test('a two-person emoji keeps the order of its tones', () => {
    const handshake = applyTone(collection.findEmoji('🤝')!, 'dark', 'light');

    expect(getTones(handshake)).toEqual(['dark', 'light']);
  });

  test('the default tone applies to an emoji without a remembered one', () => {
    expect(applyTonePreferences(wavingHand, { defaultTone: 'dark', variantsByBase: {} }).text).toBe('👋🏿');
  });

  test('a remembered choice of no tone overrides the default tone', () => {
    expect(
      applyTonePreferences(wavingHand, { defaultTone: 'dark', variantsByBase: { '👋': '👋' } }).text,
    ).toBe('👋');
  });

  test('a suggestion gets the same default tone as in the panel, unless it shows two people', () => {
    const preferences = { defaultTone: 'medium', variantsByBase: {} } as const;

    const mismatches = allEmoji.filter((emoji) => {
      const expectedText =
        emoji.personCount === 2 ? emoji.text : applyTonePreferences(emoji, preferences).text;
      return applyToneToSuggestion(emoji.text, preferences) !== expectedText;
    });

    expect(mismatches.map(({ label }) => label)).toEqual([]);
  });
});
