import type { KeyFrame } from '@keyloom/engine/layout';
import type { ShiftState } from '@keyloom/engine/session';
import { countGraphemes } from '@keyloom/engine/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardIcon } from '../ui/keyboard-icon';
import { KeyboardText } from '../ui/keyboard-text';
import type { KeyAppearance } from './key-appearance';
import { getKeyColors, getKeyIcon, getOptionLabel } from './key-face';
import { ShiftIcon } from './shift-icon';

const LETTER_FONT_SIZE = 23;
const FIFTH_ROW_FONT_SIZE = 19;
const WORD_FONT_SIZE = 15;
const SPACE_FONT_SIZE = 14;
const HINT_FONT_SIZE = 10;
const ICON_SIZE = 23;
/** The mean advance of a character, in em. */
const CHARACTER_WIDTH_EM = 0.66;
/** Arabic and Indic letters, and marks on a dotted circle, are wider and taller than Latin ones of equal size. */
const LARGE_GLYPH_PATTERN = /^(?=[\u0600-\u0dff◌])[^\p{N}\p{P}]\p{M}*$/u;
const LARGE_GLYPH_SCALE = 0.9;

type KeyLabelProps = { frame: KeyFrame; appearance: KeyAppearance; shift: ShiftState };

/** The largest size up to `maximumSize` at which `label` fits a box. */
export function getFittingFontSize(
  label: string,
  box: { width: number; height: number },
  maximumSize: number,
): number {
  const widthEm = Math.max(1.3, countGraphemes(label) * CHARACTER_WIDTH_EM + 0.2);
  return Math.min(maximumSize, box.height * 0.62, box.width / widthEm);
}

function getMaximumFontSize({ key, rowKind }: KeyFrame, label: string): number {
  if (key.role === 'space') return SPACE_FONT_SIZE;
  if (key.action.type === 'layer' || countGraphemes(label) > 2) return WORD_FONT_SIZE;
  return rowKind === 'fifth' ? FIFTH_ROW_FONT_SIZE : LETTER_FONT_SIZE;
}

function KeySymbol({ frame, appearance, shift }: KeyLabelProps): ReactElement {
  const { key } = frame;
  const { style, font, scale } = appearance;
  const colors = getKeyColors(key, style);
  const label = key.role === 'space' ? appearance.spaceLabel : getOptionLabel(key, shift);
  const iconSize = Math.min(ICON_SIZE * scale, frame.height * 0.7, frame.width * 0.72);
  const icon = getKeyIcon(key, appearance.enterAction);

  if (key.action.type === 'shift') return <ShiftIcon shift={shift} color={colors.text} size={iconSize} />;
  if (!label && icon) return <KeyboardIcon name={icon} color={colors.text} size={iconSize} />;
  const fontSize = getFittingFontSize(label, frame, getMaximumFontSize(frame, label) * scale);
  const isLargeGlyph = LARGE_GLYPH_PATTERN.test(label);
  return (
    <KeyboardText
      style={[
        styles.label,
        {
          color: key.role === 'space' ? colors.hint : colors.text,
          fontFamily: font.fontFamily,
          fontSize: fontSize * (isLargeGlyph ? LARGE_GLYPH_SCALE : font.sizeScale),
          // Lowers the glyph clear of the hint.
          marginTop: isLargeGlyph ? frame.height / 8 : 0,
        },
      ]}
    >
      {label}
    </KeyboardText>
  );
}

/** A key's symbol and its hint: in the corner, or beside the digit of a phone keypad. */
export function KeyLabel(props: KeyLabelProps): ReactElement {
  const { frame, appearance } = props;
  const { style, scale, showsHints } = appearance;
  const { hint } = frame.key;
  const isKeypadHint = frame.key.width >= 0.25;
  const hintStyle = {
    color: getKeyColors(frame.key, style).hint,
    fontSize: getFittingFontSize(
      hint,
      { width: frame.width, height: frame.height / 2 },
      HINT_FONT_SIZE * scale,
    ),
  };
  return (
    <View aria-hidden style={styles.content}>
      <KeySymbol {...props} />
      {showsHints && hint !== '' && (
        <KeyboardText style={[isKeypadHint ? styles.keypadHint : styles.cornerHint, hintStyle]}>
          {hint}
        </KeyboardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // The negative margin lets a wide glyph overhang its key instead of wrapping.
  label: { marginHorizontal: -12, textAlign: 'center', includeFontPadding: false, writingDirection: 'ltr' },
  cornerHint: { position: 'absolute', top: 1.5, right: 3.5, includeFontPadding: false },
  keypadHint: { position: 'absolute', left: '50%', marginLeft: 11, includeFontPadding: false },
});
