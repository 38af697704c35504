import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { TintedIcon } from './tinted-icon';
import { SPACING, type Tint } from './tokens';

type EmptyStateProps = {
  icon: IconName;
  tint?: Tint;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void; isLoading?: boolean };
};

export function EmptyState({ icon, tint = 'blue', title, message, action }: EmptyStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <TintedIcon name={icon} tint={tint} size={64} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.xs },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
