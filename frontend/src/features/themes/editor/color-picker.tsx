import { WHITE } from '@keyloom/contracts/theme';
import { colord, type HsvColor } from 'colord';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '@/shared/ui/text-field';

import { GradientPad } from './gradient-pad';
import { parseHexColor } from './parse-hex-color';

const MAX_HUE = 359;
const HEX_DIGIT_COUNT = 6;

function getHueColor(hue: number): string {
  return colord({ h: hue, s: 100, v: 100 }).toHex();
}

const HUE_COLORS = [0, 60, 120, 180, 240, 300, 360].map(getHueColor);

type ColorPickerProps = { value: string; onChange: (color: string) => void };

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation('themes');
  // Greys have no hue and black has no saturation, so the dragged position is kept while it yields `value`.
  const [draggedHsv, setDraggedHsv] = useState<HsvColor>(() => colord(value).toHsv());
  const hsv = colord(draggedHsv).toHex() === value ? draggedHsv : colord(value).toHsv();
  // Typed text is shown until another control changes the colour.
  const [entry, setEntry] = useState({ text: '', value: '', valueBeforeTyping: '', isFinished: false });
  const isEntryShown = entry.value === value;
  const text = isEntryShown ? entry.text : value.toUpperCase();
  const isComplete = entry.isFinished || text.replace('#', '').length >= HEX_DIGIT_COUNT;

  function changeHsv(changes: Partial<HsvColor>): void {
    setDraggedHsv({ ...hsv, ...changes });
    onChange(colord({ ...hsv, ...changes }).toHex());
  }

  function changeText(newText: string): void {
    // Three digits are a colour too, which must not stay when the longer text turns out invalid.
    const valueBeforeTyping = isEntryShown && !entry.isFinished ? entry.valueBeforeTyping : value;
    const color = parseHexColor(newText) ?? valueBeforeTyping;
    setEntry({ text: newText, value: color, valueBeforeTyping, isFinished: false });
    onChange(color);
  }

  return (
    <View>
      <GradientPad
        testID="saturation-pad"
        colors={[WHITE, getHueColor(hsv.h)]}
        isShaded
        height={112}
        position={{ x: hsv.s / 100, y: 1 - hsv.v / 100 }}
        thumbColor={value}
        onMove={({ x, y }) => changeHsv({ s: x * 100, v: (1 - y) * 100 })}
      />
      <GradientPad
        testID="hue-pad"
        colors={HUE_COLORS}
        height={22}
        position={{ x: hsv.h / MAX_HUE, y: 0.5 }}
        thumbColor={getHueColor(hsv.h)}
        onMove={({ x }) => changeHsv({ h: x * MAX_HUE })}
      />
      <TextField
        label={t('color.hex')}
        isLabelHidden
        icon="palette-swatch-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        value={text}
        onChangeText={changeText}
        onBlur={() => setEntry({ ...entry, isFinished: true })}
        error={isComplete && !parseHexColor(text) ? t('color.invalid') : undefined}
      />
    </View>
  );
}
