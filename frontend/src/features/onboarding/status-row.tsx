import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Icon } from '@/shared/ui/icon';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

type StatusRowProps = { label: string; isDone: boolean };

/** A step's live tick. */
export function StatusRow({ label, isDone }: StatusRowProps): ReactElement {
  const colors = useColors();
  const appearance = isDone
    ? { backgroundColor: colors.successSoft, borderColor: colors.successSoft }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View role="status" aria-live="polite" style={[styles.row, appearance]}>
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        color={isDone ? colors.success : colors.control}
        size={24}
      />
      <AppText variant="label" color={isDone ? 'success' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: 14,
  },
  label: { flex: 1 },
});
