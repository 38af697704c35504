import { containsEmoji, splitGraphemes } from '@keyloom/engine/text';

/** The advances of characters, and the room around a label, in em. */
const EMOJI_WIDTH_EM = 1.25;
const WIDE_CHARACTER_WIDTH_EM = 0.95;
const CHARACTER_WIDTH_EM = 0.66;
const MARGIN_EM = 0.2;
/** All single letters count as this wide, so that they get one size. */
const MIN_LABEL_WIDTH_EM = 1.3;
const MAX_HEIGHT_RATIO = 0.62;
const WIDE_CHARACTER_PATTERN = /^[MWmw@%ЖМФШЩЫЮжфшщю]/;

function estimateWidthEm(grapheme: string): number {
  if (containsEmoji(grapheme)) return EMOJI_WIDTH_EM;
  return WIDE_CHARACTER_PATTERN.test(grapheme) ? WIDE_CHARACTER_WIDTH_EM : CHARACTER_WIDTH_EM;
}

/** The largest size up to `maximumSize` at which `label` fits a box. */
export function getFittingFontSize(
  label: string,
  box: { width: number; height: number },
  maximumSize: number,
): number {
  const widthEm = splitGraphemes(label).reduce((sum, grapheme) => sum + estimateWidthEm(grapheme), MARGIN_EM);
  return Math.min(
    maximumSize,
    box.height * MAX_HEIGHT_RATIO,
    box.width / Math.max(MIN_LABEL_WIDTH_EM, widthEm),
  );
}
