import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';

type OptionRowProps<Value> = {
  label?: string;
  options: readonly { value: Value; label: string; leading: ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  optionStyle?: StyleProp<ViewStyle>;
};

/** Outlined radio buttons that share a row, and wrap when they do not fit. */
export function OptionRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  optionStyle,
}: OptionRowProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.field}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const selection = isSelected
            ? { borderColor: colors.primary, backgroundColor: colors.primarySoft }
            : { borderColor: colors.border };
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={[styles.option, selection, optionStyle]}
            >
              {option.leading}
              <AppText variant="smallLabel" isCentered>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: {
    alignItems: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.xxs,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xxs,
  },
});
