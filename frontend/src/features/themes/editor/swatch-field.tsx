import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { SPACING } from '@/shared/ui/tokens';

type SwatchFieldProps = {
  label: string;
  action: Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'onPress'>;
  children: ReactNode;
};

/** A few swatches with a button beside them. */
export function SwatchField({ label, action, children }: SwatchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.row}>
        <View style={styles.swatches}>{children}</View>
        <Button {...action} variant="soft" isCompact />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, justifyContent: 'space-between' },
  swatches: { flexDirection: 'row' },
});
