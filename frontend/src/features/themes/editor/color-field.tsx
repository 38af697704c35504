import { BLACK, isDarkColor, WHITE } from '@keyloom/contracts/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Icon } from '@/shared/ui/icon';
import { SPACING } from '@/shared/ui/tokens';

import { ColorPicker } from './color-picker';
import { Swatch } from './swatch';

const SWATCH_COLORS = {
  white: WHITE,
  navy: '#272e4d',
  blue: '#3f5cf0',
  violet: '#7c5cf0',
  pink: '#d6336c',
  green: '#0b7f66',
  amber: '#f5a524',
  red: '#d93636',
  lime: '#c9f36a',
  mint: '#a8f0d6',
  sky: '#bcdcff',
  lilac: '#dccdff',
  blush: '#ffd3e0',
  cream: '#fff3d6',
  grey: '#8a93a6',
  black: BLACK,
} as const;

type SwatchName = keyof typeof SWATCH_COLORS;
const SWATCH_NAMES = Object.keys(SWATCH_COLORS) as SwatchName[];

type ColorFieldProps = { label: string; value: string; onChange: (color: string) => void };

/** The first swatch shows the current colour and opens the picker; the others are presets. */
export function ColorField({ label, value, onChange }: ColorFieldProps): ReactElement {
  const { t } = useTranslation('themes');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.row}>
        <Swatch
          label={t('color.custom', { field: label })}
          colors={[value]}
          isSelected={isPickerOpen || !SWATCH_NAMES.some((name) => SWATCH_COLORS[name] === value)}
          isExpanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        >
          <Icon
            name={isPickerOpen ? 'chevron-up' : 'eyedropper'}
            color={isDarkColor(value) ? WHITE : BLACK}
            size={18}
          />
        </Swatch>
        <ScrollView
          role="radiogroup"
          aria-label={label}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {SWATCH_NAMES.map((name) => (
            <Swatch
              key={name}
              label={t(`color.names.${name}`)}
              colors={[SWATCH_COLORS[name]]}
              isSelected={SWATCH_COLORS[name] === value}
              onPress={() => onChange(SWATCH_COLORS[name])}
            />
          ))}
        </ScrollView>
      </View>
      {isPickerOpen && <ColorPicker value={value} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xxs },
});
