import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useLanguageName } from '@/features/languages/use-language-name';
import { useDatabaseQuery } from '@/shared/hooks/use-database-query';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { ErrorState } from '@/shared/ui/error-state';
import { ListCell } from '@/shared/ui/list-cell';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { SkeletonList } from '@/shared/ui/skeleton';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';
import { type BlockedWord, listBlockedWords, unblockWord } from '@/storage/database/blocked-word-repository';
import { useKeyboardDatabase } from '@/storage/database/database-context';

import { VOCABULARY_QUERY_KEY } from './learning-sources-store';

export function BlockedWordsScreen(): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const database = useKeyboardDatabase();
  const showToast = useShowToast();
  const getLanguageName = useLanguageName();
  const query = useDatabaseQuery([VOCABULARY_QUERY_KEY, 'blocked'], listBlockedWords);
  const words = query.data ?? [];

  const unblockMutation = useMutation({
    mutationFn: (blockedWord: BlockedWord) => unblockWord(database, blockedWord),
    onSuccess: (_, { word }) => showToast({ message: t('blocked.restored', { word }) }),
    onError: () => showToast({ message: t('common:storage.saveFailed'), isError: true }),
    onSettled: () => query.refetch(),
  });

  function renderPlaceholder(): ReactElement {
    if (query.isPending) return <SkeletonList />;
    if (query.isError)
      return <ErrorState onRetry={() => void query.refetch()} isRetrying={query.isFetching} />;
    return (
      <EmptyState
        icon="eye-off-outline"
        tint="violet"
        title={t('blocked.empty.title')}
        message={t('blocked.empty.message')}
      />
    );
  }

  const introduction = (
    <AppText color="secondaryText" style={styles.introduction}>
      {t('blocked.introduction')}
    </AppText>
  );
  return (
    <Screen header={<StackHeader title={t('blocked.title')} />} isScrollable={false}>
      <FlatList
        data={words}
        keyExtractor={({ language, word }) => `${language} ${word}`}
        contentContainerStyle={styles.list}
        ListHeaderComponent={words.length > 0 ? introduction : null}
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({ item, index }) => (
          <ListCell index={index} itemCount={words.length}>
            <ListRow
              title={item.word}
              subtitle={getLanguageName(item.language)}
              trailing={
                <Button
                  label={t('blocked.restore')}
                  accessibilityLabel={t('blocked.restoreWord', { word: item.word })}
                  variant="soft"
                  isCompact
                  onPress={() => unblockMutation.mutate(item)}
                />
              }
            />
          </ListCell>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.xl },
  introduction: { marginBottom: SPACING.md },
});
