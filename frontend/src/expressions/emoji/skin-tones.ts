import { SKIN_TONES, type SkinTone } from '@/storage/models/settings';

import type { EmojiExpression } from '../expression';
import { getToneIndexes, insertToneModifier, TONE_COUNT } from './tone-modifiers';

export type TonePreferences = {
  defaultTone: SkinTone;
  /** The variant that the user last picked for each base emoji. It overrides `defaultTone`. */
  variantsByBase: Readonly<Record<string, string>>;
};

/** Returns the emoji in `firstTone`. A two-person emoji gives its second person `secondTone`. */
export function applyTone(
  emoji: EmojiExpression,
  firstTone: SkinTone,
  secondTone: SkinTone = firstTone,
): EmojiExpression {
  if (emoji.personCount === 0) return emoji;
  if (firstTone === 'none' || secondTone === 'none') return { ...emoji, text: emoji.baseText };
  const [firstIndex, secondIndex] = [firstTone, secondTone].map((tone) => SKIN_TONES.indexOf(tone) - 1);
  const pairVariant = emoji.pairVariants?.[firstIndex * TONE_COUNT + secondIndex];
  return { ...emoji, text: pairVariant ?? insertToneModifier(emoji.baseText, firstIndex) };
}

export function applyTonePreferences(emoji: EmojiExpression, preferences: TonePreferences): EmojiExpression {
  const variant = preferences.variantsByBase[emoji.baseText];
  return variant ? { ...emoji, text: variant } : applyTone(emoji, preferences.defaultTone);
}

/** Returns the tones of the emoji's first and second person. They are equal for a one-person emoji. */
export function getTones({ text }: EmojiExpression): [SkinTone, SkinTone] {
  const [firstTone = 'none', secondTone = firstTone] = getToneIndexes(text).map(
    (index) => SKIN_TONES[index + 1],
  );
  return [firstTone, secondTone];
}
