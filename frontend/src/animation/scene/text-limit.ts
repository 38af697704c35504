import { splitGraphemes } from '@keyloom/engine/text';

import { normalizeText } from './text-layout';

export type LimitedText = {
  /** The normalized text, cut at the limit so that a preview can always be drawn. */
  text: string;
  /** The number of visible characters before the cut. */
  length: number;
  isTooLong: boolean;
};

/** Only this much of a long paste is segmented; the remainder counts as one character a code unit. */
const MAX_SEGMENTED_LENGTH = 2000;

export function limitText(input: string, maxLength: number): LimitedText {
  const text = normalizeText(input);
  const graphemes = splitGraphemes(text.slice(0, MAX_SEGMENTED_LENGTH));
  const length = graphemes.length + Math.max(0, text.length - MAX_SEGMENTED_LENGTH);
  return { text: graphemes.slice(0, maxLength).join('').trim(), length, isTooLong: length > maxLength };
}
