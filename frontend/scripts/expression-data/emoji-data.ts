import {
  buildKeywordIndex,
  EMOJI_WEIGHT,
  getEmojiKey,
  splitTerms,
  type KeywordIndex,
  type WeightedText,
} from '@keyloom/contracts/keyword-search';
import type { Emoji as SourceEmoji } from 'emojibase';
import sourceEmoji from 'emojibase-data/en/data.json';
import shortcodes from 'emojibase-data/en/shortcodes/github.json';

import type { EmojiCategoryId, EmojiData, EmojiRecord } from '../../src/expressions/emoji/emoji-data';
import { insertToneModifier } from '../../src/expressions/emoji/tone-modifiers';

/** Emojibase group numbers. Group 2 holds the skin tone and hair components. */
const GROUPS: Record<EmojiCategoryId, number> = {
  smileys: 0,
  people: 1,
  nature: 3,
  food: 4,
  travel: 5,
  activities: 6,
  objects: 7,
  symbols: 8,
  flags: 9,
};

/** Model-chosen, widely used emoji. They win over otherwise equal matches. */
const POPULAR_EMOJI = `😂 ❤️ 🤣 👍 😭 🙏 😘 🥰 😍 😊 🎉 😁 💕 🥺 😅 🔥 🤦 🤷 🙄 😆 🤗 😉 🎂 🤔 👏 🙂 😳 🥳 😎 👌
  😔 💪 ✨ 💖 👀 😋 😏 😢 😩 💯 🌹 🎈 😡 💐 😜 🙈 🤞 😄 🙌 😀 💋 💀 💔 🤩 🙃 😬 😱 😴 😇 🌸 🎶 ✌️ ☀️ 💰 ✅ 👋
  🎁 👎 🤯 😮 ⭐ ☕ 🍕 🍺 🐶 🐱 🚗 ✈️ 🏠 ⚽ 🌙 🎄 ❌ 😠 🤒 💩`;
const POPULAR_EMOJI_KEYS = new Set(POPULAR_EMOJI.split(/\s+/).map(getEmojiKey));

/** Chat words that CLDR lacks or gives to a less fitting emoji. Model-written. */
const CHAT_KEYWORDS: Record<string, string> = {
  '❤️': 'love',
  '😂': 'lol laugh haha funny',
  '😊': 'happy smile smiley welcome',
  '😢': 'sad',
  '😭': 'cry sad',
  '👍': 'yes yeah ok like good',
  '🙏': 'thanks thank please sorry',
  '🥺': 'sorry please',
  '👋': 'hi hello bye',
  '🎉': 'party congrats congratulations celebrate',
  '🎂': 'birthday',
  '😘': 'kiss',
  '😎': 'cool',
  '😮': 'wow',
  '😴': 'sleep tired goodnight',
  '🙌': 'yay',
  '👎': 'no nope',
  '❌': 'no wrong',
  '🤨': 'wtf sus',
  '👩': 'mom mum mother',
  '👨': 'dad father',
  '🎨': 'colour',
  '⭐': 'favourite favorite',
  '🇺🇸': 'us usa america',
  '🇬🇧': 'uk britain',
};

const WEIGHTS = { chatKeyword: 15, singleWordName: 12, shortcode: 11, tag: 7, popularityBonus: 4 };

const EMOJI_BY_CATEGORY = Object.entries(GROUPS).map(([id, group]) => ({
  id: id as EmojiCategoryId,
  emoji: sourceEmoji
    .filter((emoji) => emoji.group === group)
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0)),
}));

function createRecord({ emoji, label, version, skins }: SourceEmoji): EmojiRecord {
  if (!skins) return [emoji, label, version];
  const isToneDerivable = skins.every(
    (skin, toneIndex) => skin.emoji === insertToneModifier(emoji, toneIndex),
  );
  const toneVersion = Math.max(...skins.map((skin) => skin.version));
  if (skins.length === 5 && isToneDerivable) return [emoji, label, version, toneVersion];
  if (skins.length !== 25) throw new Error(`the skin tones of "${label}" follow no known pattern`);

  const pairVariants: string[] = [];
  for (const skin of skins) {
    const [firstTone = 1, secondTone = firstTone] = [skin.tone].flat();
    pairVariants[(firstTone - 1) * 5 + (secondTone - 1)] = skin.emoji;
  }
  return [emoji, label, version, toneVersion, pairVariants];
}

function getSearchTexts({ emoji, label, hexcode, tags = [] }: SourceEmoji): WeightedText[] {
  const bonus = POPULAR_EMOJI_KEYS.has(getEmojiKey(emoji)) ? WEIGHTS.popularityBonus : 0;
  const name = label.replace(/^flag: | face$/, '');
  // A flag's country code can be a common word, such as "it" or "so".
  const wordTags = label.startsWith('flag: ') ? tags.filter((tag) => tag.length > 2) : tags;
  const singleWordShortcodes = [shortcodes[hexcode] ?? []].flat().filter((code) => /^[a-z]{3,}$/.test(code));
  const nameWeight = Math.max(WEIGHTS.tag + 1, WEIGHTS.singleWordName - 2 * (splitTerms(name).length - 1));
  return [
    { text: CHAT_KEYWORDS[emoji] ?? '', weight: WEIGHTS.chatKeyword },
    { text: emoji, weight: EMOJI_WEIGHT },
    { text: name, weight: nameWeight + bonus },
    { text: singleWordShortcodes.join(' '), weight: WEIGHTS.shortcode + bonus },
    { text: [label, ...wordTags].join(' '), weight: WEIGHTS.tag + bonus },
  ];
}

export function createEmojiData(): EmojiData {
  return EMOJI_BY_CATEGORY.map(({ id, emoji }) => ({ id, records: emoji.map(createRecord) }));
}

/** The searchable texts of each emoji, in the order of `createEmojiData`. */
export function createEmojiDocuments(): WeightedText[][] {
  return EMOJI_BY_CATEGORY.flatMap(({ emoji }) => emoji.map(getSearchTexts));
}

export function createEmojiIndex(): KeywordIndex {
  return buildKeywordIndex(createEmojiDocuments());
}

/** Returns the newest Emoji version among the emoji in `text`. */
export function getRequiredEmojiVersion(text: string): number {
  return Math.max(
    0,
    ...sourceEmoji.filter(({ emoji }) => text.includes(emoji)).map(({ version }) => version),
  );
}
