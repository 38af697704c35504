import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { Sheet } from './sheet';
import { SPACING } from './tokens';

export type ConfirmRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmSheetProps = { request: ConfirmRequest; onAnswer: (isConfirmed: boolean) => void };

export function ConfirmSheet({ request, onAnswer }: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible title={request.title} onClose={() => onAnswer(false)}>
      <AppText color="secondaryText">{request.message}</AppText>
      <View style={styles.buttons}>
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button
          label={request.cancelLabel ?? t('cancel')}
          variant="secondary"
          onPress={() => onAnswer(false)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xs },
});
