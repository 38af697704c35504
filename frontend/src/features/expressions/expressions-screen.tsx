import { useLinkTo } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExpressionBrowser } from '@/expressions/browser/expression-browser';
import { EXPRESSION_TABS, useTabSelection, type ExpressionTab } from '@/expressions/browser/tabs';
import { useBrowserContent } from '@/expressions/browser/use-browser-content';
import type { Expression } from '@/expressions/expression';
import { useExpressionLibrary } from '@/expressions/library/use-expression-library';
import { AVATAR_GIFS_STORE } from '@/features/avatar/avatar-gifs-store';
import { SETTINGS_STORE } from '@/features/typing/settings-store';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { IconButton } from '@/shared/ui/icon-button';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { SearchField } from '@/shared/ui/search-field';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/ui/tokens';
import { useKeyboardDatabase } from '@/storage/database/database-context';
import { usePersistedState, useStoreRegistry } from '@/storage/stores/store-hooks';

import { AppAppearanceProvider } from './app-appearance';
import { ExpressionSheet } from './expression-sheet';
import { OptionsSheet } from './options-sheet';
import { useSearchLanguage } from './use-search-language';

type ScreenTab = ExpressionTab | 'favorites';

const LONG_PLACEHOLDER_MINIMUM_WIDTH = 340;
/** In a shorter or a wide window, the animated message is a header button instead of a card. */
const TALL_WINDOW_MINIMUM_HEIGHT = 640;

export function ExpressionsScreen(): ReactElement {
  const { t } = useTranslation('expressions');
  const linkTo = useLinkTo();
  const stores = useStoreRegistry();
  const window = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [openExpression, setOpenExpression] = useState<Expression | null>(null);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { tab, view, selectTab } = useTabSelection<ScreenTab>('emoji', query);
  const library = useExpressionLibrary({
    database: useKeyboardDatabase(),
    avatarGifs: usePersistedState(AVATAR_GIFS_STORE),
    defaultTone: usePersistedState(SETTINGS_STORE).skinTone,
    onStorageError: useCallback(() => stores.reportProblem('saveFailed'), [stores]),
  });
  const content = useBrowserContent({
    library,
    view,
    firstTab: tab === 'favorites' ? 'emoji' : tab,
    query,
    language: useSearchLanguage(query !== ''),
    onSelectTab: selectTab,
    onOpenAvatarStudio: () => linkTo('/avatar'),
  });

  function toggleFavorites(): void {
    setQuery('');
    selectTab(view === 'favorites' ? 'emoji' : 'favorites');
  }

  const isTall = window.height / window.fontScale >= TALL_WINDOW_MINIMUM_HEIGHT;
  const { isWide: isSingleRow, contentWidth } = useContentLayout('wide');
  const hasMessageCard = isTall && !isSingleRow;
  const searchLabel = t(
    contentWidth / window.fontScale < LONG_PLACEHOLDER_MINIMUM_WIDTH ? 'search.short' : 'search.placeholder',
  );
  const openAnimatedMessage = () => linkTo('/animated-message');
  const headerActions = (
    <>
      {!hasMessageCard && (
        <IconButton icon="creation" label={t('animatedMessage.title')} onPress={openAnimatedMessage} />
      )}
      <IconButton icon="tune-variant" label={t('options.title')} onPress={() => setAreOptionsOpen(true)} />
    </>
  );

  return (
    <AppAppearanceProvider>
      <Screen
        isScrollable={false}
        width="wide"
        header={<StackHeader title={t('title')} actions={headerActions} />}
      >
        <View style={styles.fill}>
          <View style={[styles.filters, isSingleRow && styles.filterRow]}>
            <View style={[styles.filterRow, isSingleRow && styles.fill]}>
              <View style={styles.fill}>
                <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
              </View>
              <IconButton
                icon={view === 'favorites' ? 'star' : 'star-outline'}
                color={view === 'favorites' ? 'primary' : 'text'}
                label={t('tabs.favorites')}
                onPress={toggleFavorites}
              />
            </View>
            {hasMessageCard && query === '' && (
              <ListGroup>
                <ListRow
                  icon="creation"
                  tint="violet"
                  title={t('animatedMessage.title')}
                  subtitle={t('animatedMessage.subtitle')}
                  onPress={openAnimatedMessage}
                />
              </ListGroup>
            )}
            <View style={isSingleRow && styles.fill}>
              <SegmentedControl
                options={EXPRESSION_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
                value={view}
                onChange={(value) => value !== 'results' && selectTab(value)}
              />
            </View>
          </View>
          {library.isLoaded && (
            <ExpressionBrowser
              content={content}
              barHeight={MIN_TOUCH_SIZE}
              onPress={setOpenExpression}
              onLongPress={setOpenExpression}
            />
          )}
        </View>
      </Screen>
      {openExpression && (
        <ExpressionSheet
          initialExpression={openExpression}
          library={library}
          onClose={() => setOpenExpression(null)}
        />
      )}
      {areOptionsOpen && (
        <OptionsSheet onRecentsCleared={library.reload} onClose={() => setAreOptionsOpen(false)} />
      )}
    </AppAppearanceProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  filters: { gap: SPACING.sm, paddingBottom: SPACING.xxs },
  filterRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});
