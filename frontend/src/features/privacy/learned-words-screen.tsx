import { keepPreviousData, useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useDebouncedValue } from '@/shared/hooks/use-debounced-value';
import { EmptyState } from '@/shared/ui/empty-state';
import { ErrorState } from '@/shared/ui/error-state';
import { IconButton } from '@/shared/ui/icon-button';
import { ListCell } from '@/shared/ui/list-cell';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { SearchField } from '@/shared/ui/search-field';
import { SkeletonList } from '@/shared/ui/skeleton';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';
import { useConfirm } from '@/shared/ui/use-confirm';
import { useKeyboardDatabase } from '@/storage/database/database-context';
import { deleteWord, type ListedWord, listWords } from '@/storage/database/word-list-repository';

import { VOCABULARY_QUERY_KEY } from './learning-sources-store';

const PAGE_SIZE = 100;
const SEARCH_DELAY_MS = 120;

export function LearnedWordsScreen(): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const database = useKeyboardDatabase();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { requestConfirmation, confirmationSheet } = useConfirm();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  const query = useInfiniteQuery({
    queryKey: [VOCABULARY_QUERY_KEY, 'list', search],
    queryFn: ({ pageParam }) => listWords(database, { search, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE),
    placeholderData: keepPreviousData,
    // A deleted word must not linger in the cache of an earlier search.
    gcTime: 0,
  });
  const words = query.data?.pages.flat() ?? [];

  const deleteMutation = useMutation({
    mutationFn: (lowerWord: string) => deleteWord(database, lowerWord),
    onError: () => showToast({ message: t('clear.failed'), isError: true }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [VOCABULARY_QUERY_KEY] }),
  });

  async function confirmDeletion({ word, lowerWord }: ListedWord): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('words.deleteTitle', { word }),
      message: t('words.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(lowerWord);
  }

  function renderPlaceholder(): ReactElement {
    if (query.isPending) return <SkeletonList />;
    if (query.isError)
      return <ErrorState onRetry={() => void query.refetch()} isRetrying={query.isFetching} />;
    const kind = search === '' ? 'empty' : 'noResults';
    return (
      <EmptyState
        icon="book-open-variant-outline"
        tint="green"
        title={t(`words.${kind}.title`)}
        message={t(`words.${kind}.message`)}
      />
    );
  }

  const header = (
    <>
      <StackHeader title={t('words.title')} />
      <SearchField label={t('words.search')} value={searchText} onChangeText={setSearchText} />
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={words}
        keyExtractor={({ lowerWord }) => lowerWord}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={renderPlaceholder()}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        renderItem={({ item, index }) => (
          <ListCell index={index} itemCount={words.length}>
            <ListRow
              title={item.word}
              subtitle={[
                ...item.sources.map((source) => t(`words.sources.${source}`)),
                t('words.useCount', { count: Math.max(1, item.count) }),
              ].join(' · ')}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  variant="plain"
                  label={t('words.delete', { word: item.word })}
                  onPress={() => confirmDeletion(item)}
                />
              }
            />
          </ListCell>
        )}
      />
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.xl },
});
