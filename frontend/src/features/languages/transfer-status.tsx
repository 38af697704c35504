import type { Language } from '@keyloom/engine/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/ui/button';
import { ErrorText } from '@/shared/ui/error-text';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { SPACING } from '@/shared/ui/tokens';

import type { PackTransfer } from './pack-manager';
import { useLanguageActions } from './use-language-actions';
import { useLanguageName } from './use-language-name';

type TransferStatusProps = { language: Language; transfer: PackTransfer };

/** A download's progress, or its failure with Retry. */
export function TransferStatus({ language, transfer }: TransferStatusProps): ReactElement {
  const { t } = useTranslation(['languages', 'common']);
  const { install } = useLanguageActions(language);
  const name = useLanguageName()(language.code);
  if (transfer.status === 'downloading') {
    return <ProgressBar label={t('row.downloading', { name })} progress={transfer.progress} />;
  }
  return (
    <View style={styles.failure}>
      <ErrorText message={t(`failures.${transfer.failure}`)} />
      <Button
        label={t('common:retry')}
        accessibilityLabel={t('row.retry', { name })}
        icon="refresh"
        variant="soft"
        isCompact
        onPress={install}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-start', gap: SPACING.xs },
});
