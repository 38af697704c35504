import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { SPACING } from './tokens';

export type ConfirmRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmPromptProps = { request: ConfirmRequest; onAnswer: (isConfirmed: boolean) => void };

export function ConfirmPrompt({ request, onAnswer }: ConfirmPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xs },
});
