import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { Icon } from '@/shared/ui/icon';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

type StatusRowProps = { label: string; isDone: boolean; action?: { label: string; onPress: () => void } };

/** A step's live tick. */
export function StatusRow({ label, isDone, action }: StatusRowProps): ReactElement {
  const colors = useColors();
  useAnnouncement(isDone ? label : undefined);
  const appearance = isDone
    ? { backgroundColor: colors.successSoft, borderColor: colors.successSoft }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.row, appearance]}>
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        color={isDone ? colors.success : colors.control}
        size={24}
      />
      <AppText variant="label" color={isDone ? 'success' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {action && <Button {...action} variant="soft" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: 14,
  },
  label: { flexBasis: 120, flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -SPACING.xs },
});
