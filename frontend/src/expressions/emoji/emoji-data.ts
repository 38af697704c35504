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

export type EmojiExpression = {
  type: 'emoji';
  label: string;
  /** What is inserted, with its skin tone. */
  text: string;
  baseText: string;
  /** How many people take a skin tone that the device can draw. */
  personCount: 0 | 1 | 2;
  pairVariants?: readonly string[];
};
