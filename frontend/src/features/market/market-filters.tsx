import { THEME_COLORS, THEME_STYLES, type MarketQuery, type ThemeColor } from '@keyloom/contracts/market';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Swatch } from '@/features/themes/editor/swatch';
import { Chip } from '@/shared/ui/chip';
import { SPACING } from '@/shared/ui/tokens';

export type Filters = Pick<MarketQuery, 'color' | 'style'>;

const COLOR_SAMPLES: Record<ThemeColor, string> = {
  red: '#e03e3e',
  orange: '#f58a2e',
  yellow: '#f7d038',
  green: '#37b24d',
  teal: '#15b8b0',
  blue: '#3f6cf0',
  purple: '#8a55ec',
  pink: '#f272b0',
  neutral: '#8a93a6',
};
const ANY_COLOR_SAMPLES = [
  COLOR_SAMPLES.pink,
  COLOR_SAMPLES.yellow,
  COLOR_SAMPLES.teal,
  COLOR_SAMPLES.purple,
];

type MarketFiltersProps = { filters: Filters; onChange: (filters: Filters) => void };

export function MarketFilters({ filters, onChange }: MarketFiltersProps): ReactElement {
  const { t } = useTranslation('market');
  const [isColorRowOpen, setIsColorRowOpen] = useState(false);
  const { color, style } = filters;
  const showsColors = isColorRowOpen || color !== undefined;

  function toggleColorRow(): void {
    setIsColorRowOpen(!showsColors);
    onChange({ style });
  }

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <Swatch
          label={t('filters.color')}
          colors={ANY_COLOR_SAMPLES}
          isSelected={showsColors}
          isExpanded={showsColors}
          onPress={toggleColorRow}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {[undefined, ...THEME_STYLES].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={t(`filters.styles.${option ?? 'all'}`)}
              isSelected={option === style}
              onPress={() => onChange({ color, style: option })}
            />
          ))}
        </ScrollView>
      </View>
      {showsColors && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {THEME_COLORS.map((option) => (
            <Swatch
              key={option}
              label={t(`filters.colors.${option}`)}
              colors={[COLOR_SAMPLES[option]]}
              isSelected={option === color}
              onPress={() => onChange({ color: option === color ? undefined : option, style })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xxs },
  row: { flexDirection: 'row', gap: 6 },
  chips: { gap: SPACING.xs },
});
