export const TONE_COUNT = 5;

const LIGHT_TONE_MODIFIER = 0x1f3fb;
const TONE_MODIFIER = /[\u{1f3fb}-\u{1f3ff}]/gu;

/** Gives a one-person emoji the tone at `toneIndex`, from 0 (light) to 4 (dark). */
export function insertToneModifier(emoji: string, toneIndex: number): string {
  const modifier = String.fromCodePoint(LIGHT_TONE_MODIFIER + toneIndex);
  return emoji.replace(/^(.)\ufe0f?/u, `$1${modifier}`);
}

export function getToneIndexes(emoji: string): number[] {
  return (emoji.match(TONE_MODIFIER) ?? []).map((modifier) => modifier.codePointAt(0)! - LIGHT_TONE_MODIFIER);
}
