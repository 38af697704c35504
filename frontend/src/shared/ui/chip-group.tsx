import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Chip } from './chip';
import { SPACING } from './tokens';

type ChipGroupProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A labelled single choice whose chips wrap. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>): ReactElement {
  return (
    <View>
      <AppText variant="smallLabel">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
});
