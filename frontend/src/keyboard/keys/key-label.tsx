import type { KeyFrame } from '@keyloom/engine/layout';
import type { ShiftState } from '@keyloom/engine/session';
import { containsEmoji, countGraphemes } from '@keyloom/engine/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardIcon } from '../ui/keyboard-icon';
import { KeyboardText } from '../ui/keyboard-text';
import type { KeyAppearance } from './key-appearance';
import { getKeyColors, getKeyIcon, getOptionLabel } from './key-face';
import { getFittingFontSize } from './label-fit';
import { ShiftIcon } from './shift-icon';

const LETTER_FONT_SIZE = 23;
const FIFTH_ROW_FONT_SIZE = 19;
const WORD_FONT_SIZE = 15;
const SPACE_FONT_SIZE = 14;
const HINT_FONT_SIZE = 10;
const COMMA_HINT_FONT_SIZE = 18;
const ICON_SIZE = 23;
const HINT_ICON_SIZE = 12;
/** A key that is both narrower and shorter than this has no room for a hint beside a capital. */
const MIN_HINTED_KEY_SIZE = { width: 44, height: 32 };
const ROUND_HINT_INSET_RATIO = 0.45;
/** Arabic and Indic letters, and marks on a dotted circle, are wider and taller than Latin ones of equal size. */
const LARGE_GLYPH_PATTERN = /^(?=[\u0600-\u0dff◌])[^\p{N}\p{P}]\p{M}*$/u;
const LARGE_GLYPH_SCALE = 0.9;

type KeyLabelProps = { frame: KeyFrame; appearance: KeyAppearance; shift: ShiftState };

function getMaximumFontSize({ key, rowKind }: KeyFrame, label: string): number {
  if (key.role === 'space') return SPACE_FONT_SIZE;
  if (key.action.type === 'layer' || countGraphemes(label) > 2) return WORD_FONT_SIZE;
  if (key.action.type === 'text' && !containsEmoji(label)) return WORD_FONT_SIZE;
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
      aria-hidden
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

/** What a long-press gives: in the corner, or beside the digit of a phone keypad. */
function KeyHint({ frame, appearance }: Omit<KeyLabelProps, 'shift'>): ReactElement | null {
  const { key, width, height } = frame;
  const { style, scale } = appearance;
  if (width < MIN_HINTED_KEY_SIZE.width * scale && height < MIN_HINTED_KEY_SIZE.height * scale) return null;
  const color = getKeyColors(key, style).hint;
  // A round key has no corner, so its hint moves inwards.
  const radius = Math.min(style.keyRadius * scale, width / 2, height / 2);
  const cornerStyle = [styles.cornerHint, { right: Math.max(3.5, radius * ROUND_HINT_INSET_RATIO) }];

  if (key.hint === '') {
    if (!key.hasLanguageMenu || key.action.type === 'globe') return null;
    return (
      <View style={[cornerStyle, styles.iconHint]}>
        <KeyboardIcon name="web" color={color} size={Math.min(HINT_ICON_SIZE * scale, height * 0.36)} />
      </View>
    );
  }
  // The hint of a punctuation key is a comma, which is a speck at the size of a digit.
  const isCommaHint = key.role === 'function';
  const fontSize = isCommaHint
    ? getFittingFontSize(key.hint, frame, COMMA_HINT_FONT_SIZE * scale)
    : getFittingFontSize(key.hint, { width, height: height / 2 }, HINT_FONT_SIZE * scale);
  return (
    <KeyboardText
      aria-hidden
      style={[
        key.width >= 0.25 ? styles.keypadHint : cornerStyle,
        isCommaHint && styles.commaHint,
        { color, fontSize },
      ]}
    >
      {key.hint}
    </KeyboardText>
  );
}

/** The content of a view with `getKeyCapStyle`. That view carries the accessible label. */
export function KeyLabel(props: KeyLabelProps): ReactElement {
  return (
    <>
      <KeySymbol {...props} />
      {props.appearance.showsHints && <KeyHint {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets a wide glyph overhang its key instead of wrapping.
  label: { marginHorizontal: -12, textAlign: 'center', includeFontPadding: false, writingDirection: 'ltr' },
  cornerHint: { position: 'absolute', top: 1.5, includeFontPadding: false },
  iconHint: { top: 3 },
  commaHint: { top: -6, marginRight: 3 },
  keypadHint: { position: 'absolute', left: '50%', marginLeft: 11, includeFontPadding: false },
});
