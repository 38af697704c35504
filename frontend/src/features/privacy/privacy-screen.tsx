import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppServices } from '@/services/services-context';
import { useKeyboardStatus } from '@/shared/hooks/use-keyboard-status';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { Panes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';
import { useConfirm } from '@/shared/ui/use-confirm';
import { useKeyboardDatabase } from '@/storage/database/database-context';
import { requestOperation } from '@/storage/stores/operations-store';
import { useStoreRegistry } from '@/storage/stores/store-hooks';

import { KeyboardPrivacyGroup } from './keyboard-privacy-group';
import { LearningSources } from './learning-sources';
import { LEARNING_SOURCES_STORE, VOCABULARY_QUERY_KEY } from './learning-sources-store';
import { VocabularyCard } from './vocabulary-card';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  const { keyboardSetup } = useAppServices();
  const stores = useStoreRegistry();
  const database = useKeyboardDatabase();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { requestConfirmation, confirmationSheet } = useConfirm();
  const hasFullAccess = useKeyboardStatus()?.hasFullAccess ?? true;

  const clearMutation = useMutation({
    mutationFn: () =>
      Promise.all([
        requestOperation(stores, database, 'clearLearnedData'),
        // Turning the sources off also cancels a running import.
        stores.getStore(LEARNING_SOURCES_STORE).update(() => LEARNING_SOURCES_STORE.initialState),
      ]),
    onSuccess: () => showToast({ message: t('clear.done') }),
    onError: () => showToast({ message: t('clear.failed'), isError: true }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [VOCABULARY_QUERY_KEY] }),
  });

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) clearMutation.mutate();
  }

  const vocabulary = (
    <>
      <VocabularyCard>
        <Button
          label={t('viewWords')}
          variant="highlight"
          isCompact
          onPress={() => navigation.navigate('LearnedWords')}
          style={styles.viewButton}
        />
      </VocabularyCard>
      {hasFullAccess ? (
        <LearningSources />
      ) : (
        <Banner
          message={t('noFullAccess')}
          action={{
            label: t('sources.openSettings'),
            onPress: () => void keyboardSetup.openKeyboardSettings(),
          }}
        />
      )}
    </>
  );
  const controls = (
    <>
      {hasFullAccess ? <KeyboardPrivacyGroup /> : <LearningSources />}
      <Button
        label={t('clear.action')}
        icon="trash-can-outline"
        variant="danger"
        isLoading={clearMutation.isPending}
        onPress={confirmClearing}
      />
    </>
  );
  return (
    <Screen width="wide" header={<StackHeader title={t('title')} />}>
      <Panes start={vocabulary} end={controls} />
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewButton: { marginTop: SPACING.xs },
});
