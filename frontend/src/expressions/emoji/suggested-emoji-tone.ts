import { SKIN_TONES } from '@/storage/models/settings';

import type { TonePreferences } from './skin-tones';
import { insertToneModifier } from './tone-modifiers';

/** One person or hand, which may be joined to further emoji that take no tone. */
const ONE_PERSON_EMOJI = /^(?![👪👫👬👭👯💏💑🤝🤼])\p{Emoji_Modifier_Base}\P{Emoji_Modifier_Base}*$/u;

/** Tones an emoji for the suggestion strip without loading the emoji data. Groups get only a remembered tone. */
export function applyToneToSuggestion(
  emoji: string,
  { defaultTone, variantsByBase }: TonePreferences,
): string {
  const variant = variantsByBase[emoji] ?? variantsByBase[`${emoji}\ufe0f`];
  if (variant) return variant;
  if (defaultTone === 'none' || !ONE_PERSON_EMOJI.test(emoji)) return emoji;
  return insertToneModifier(emoji, SKIN_TONES.indexOf(defaultTone) - 1);
}
