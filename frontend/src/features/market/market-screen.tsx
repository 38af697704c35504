import { marketPageSchema, SEARCH_QUERY_MAX_LENGTH, type MarketTheme } from '@keyloom/contracts/market';
import { normalizeThemeName } from '@keyloom/contracts/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/api/paged-list';
import { usePagedQuery } from '@/api/use-paged-query';
import { CARD_GAP, splitIntoRows, useCardGrid } from '@/features/themes/card-grid';
import { useDebouncedValue } from '@/shared/hooks/use-debounced-value';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { TabHeader } from '@/shared/ui/screen-header';
import { SearchField } from '@/shared/ui/search-field';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { SPACING } from '@/shared/ui/tokens';

import { MarketCard, MarketSkeleton } from './market-card';
import { MarketFilters, type Filters } from './market-filters';
import { MARKET_PATH } from './market-paths';

const TABS = ['top', 'new', 'search'] as const;
const SEARCH_DEBOUNCE_MS = 250;

export function MarketScreen(): ReactElement {
  const { t } = useTranslation('market');
  const { columnCount, cardWidth } = useCardGrid();
  const [tab, setTab] = useState<(typeof TABS)[number]>('top');
  const [filters, setFilters] = useState<Filters>({});
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(
    normalizeThemeName(searchText.slice(0, SEARCH_QUERY_MAX_LENGTH)),
    SEARCH_DEBOUNCE_MS,
  );
  const q = (tab === 'search' && searchQuery) || undefined;
  const isFiltered = Boolean(q ?? filters.color ?? filters.style);
  const query = usePagedQuery({
    path: MARKET_PATH,
    query: { sort: tab === 'new' ? 'new' : 'top', q, ...filters },
    schema: marketPageSchema,
  });
  // A theme whose rank changes between two page requests can appear on both.
  const themes = [...new Map(query.data?.map((theme) => [theme.remoteId, theme])).values()];

  function clearSearch(): void {
    setFilters({});
    setSearchText('');
  }

  function renderRow(row: MarketTheme[]): ReactElement {
    return (
      <View style={styles.row}>
        {row.map((theme) => (
          <MarketCard key={theme.remoteId} theme={theme} width={cardWidth} />
        ))}
      </View>
    );
  }

  const controls = (
    <View style={styles.controls}>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'search' && (
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} autoFocus />
      )}
      <MarketFilters filters={filters} onChange={setFilters} />
    </View>
  );

  return (
    <Screen
      width="wide"
      isScrollable={false}
      header={<TabHeader title={t('title')} subtitle={t('subtitle')} />}
    >
      <PagedList
        query={query}
        items={splitIntoRows(themes, columnCount)}
        getKey={([first]) => first.remoteId}
        renderItem={renderRow}
        renderSkeleton={(rowCount) => <MarketSkeleton rowCount={rowCount} />}
        header={controls}
        emptyState={
          <EmptyState
            icon="magnify"
            tint="pink"
            title={q ? t('empty.searchTitle', { query: q }) : t('empty.title')}
            message={t('empty.message')}
            action={isFiltered ? { label: t('empty.action'), onPress: clearSearch } : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: CARD_GAP },
});
