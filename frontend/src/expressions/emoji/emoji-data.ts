export type EmojiCategoryId =
  'smileys' | 'people' | 'nature' | 'food' | 'travel' | 'activities' | 'objects' | 'symbols' | 'flags';

/**
 * `toneVersion` is the Emoji version that added the skin tones, if there are any. `pairVariants` holds the
 * 25 variants of a two-person emoji, at `firstToneIndex * 5 + secondToneIndex`.
 */
export type EmojiRecord = [
  text: string,
  label: string,
  version: number,
  toneVersion?: number,
  pairVariants?: string[],
];

/** The format of emoji.generated.json. */
export type EmojiData = { id: EmojiCategoryId; records: EmojiRecord[] }[];
