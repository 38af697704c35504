import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useColors, useIsDarkMode } from './use-colors';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` when choosing one chip clears the others. */
  role?: 'radio' | 'checkbox';
  leading?: ReactNode;
};

export function Chip({ label, isSelected, onPress, role = 'radio', leading }: ChipProps): ReactElement {
  const colors = useColors();
  const selected = useIsDarkMode()
    ? ({ fill: colors.highlight, text: 'onHighlight' } as const)
    : ({ fill: colors.hero, text: 'highlight' } as const);
  const appearance = isSelected
    ? { backgroundColor: selected.fill, borderColor: selected.fill }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, appearance]}>
        {leading}
        <AppText
          variant="smallLabel"
          color={isSelected ? selected.text : 'secondaryText'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACING.xxs },
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
  },
  label: { flexShrink: 1 },
});
