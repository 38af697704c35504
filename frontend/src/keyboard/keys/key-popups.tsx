import type { Rectangle } from '@keyloom/engine/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { KeyboardText } from '../ui/keyboard-text';
import type { KeyAppearance } from './key-appearance';
import type { KeyAreaStore } from './key-area-state';
import { getFittingFontSize } from './label-fit';

const PREVIEW_FONT_SIZE = 30;
const OPTION_FONT_SIZE = 22;

type PopupProps = { store: KeyAreaStore; appearance: KeyAppearance };

type PopupCellProps = {
  label: string;
  frame: Rectangle;
  color: string;
  fontSize: number;
  appearance: KeyAppearance;
  style: ViewStyle[];
  testID: string;
};

function getPosition({ x, y, width, height }: Rectangle): ViewStyle {
  return { left: x, top: y, width, height };
}

function PopupCell({
  label,
  frame,
  color,
  fontSize,
  appearance,
  style,
  testID,
}: PopupCellProps): ReactElement {
  const { font, scale } = appearance;
  const fittingSize = getFittingFontSize(label, frame, fontSize * scale) * font.sizeScale;
  return (
    <View testID={testID} style={[styles.cell, getPosition(frame), ...style]}>
      <KeyboardText
        aria-hidden
        style={[styles.label, { color, fontFamily: font.fontFamily, fontSize: fittingSize }]}
      >
        {label}
      </KeyboardText>
    </View>
  );
}

export function KeyPreview({ store, appearance }: PopupProps): ReactElement | null {
  const preview = useStore(store, (state) => state.preview);
  if (!preview) return null;
  const { fill, text } = appearance.style.popup;
  return (
    <PopupCell
      {...preview}
      testID="key-preview"
      color={text}
      fontSize={PREVIEW_FONT_SIZE}
      appearance={appearance}
      style={[styles.raised, { backgroundColor: fill }]}
    />
  );
}

export function AlternatesPopup({ store, appearance }: PopupProps): ReactElement | null {
  const popup = useStore(store, (state) => state.popup);
  if (!popup) return null;
  const { accent, accentText, popup: colors } = appearance.style;
  return (
    <>
      <View
        testID="alternates-popup"
        style={[
          styles.cell,
          styles.raised,
          getPosition(popup.layout.frame),
          { backgroundColor: colors.fill },
        ]}
      />
      {popup.labels.map((label, index) => (
        <PopupCell
          key={index}
          testID={`alternate-${label}`}
          label={label}
          frame={popup.layout.cells[index]}
          color={index === popup.selectedIndex ? accentText : colors.text}
          fontSize={OPTION_FONT_SIZE}
          appearance={appearance}
          style={index === popup.selectedIndex ? [{ backgroundColor: accent }] : []}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    pointerEvents: 'none',
  },
  raised: { borderRadius: 13, boxShadow: '0px 3px 12px rgba(8, 12, 32, 0.3)' },
  label: { marginHorizontal: -12, textAlign: 'center', includeFontPadding: false, writingDirection: 'ltr' },
});
