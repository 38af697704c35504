import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTabSelection, type ExpressionTab } from '@/expressions/browser/tabs';
import { useBrowserContent } from '@/expressions/browser/use-browser-content';
import type { EmojiExpression } from '@/expressions/expression';
import { useExpressionLibrary, type ExpressionLibrary } from '@/expressions/library/use-expression-library';

import { MessageComposer } from '../animated-message/message-composer';
import type { PanelProps } from '../panels/panel-props';
import { selectCurrentModel, selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardMetrics, useKeyboardRuntime, useKeyboardState } from '../runtime/runtime-context';
import { QueryKeyboard } from '../search/query-keyboard';
import { BrowseView } from './browse-view';
import { ExpressionPopup } from './expression-popup';
import { PanelAppearanceProvider } from './panel-appearance';
import { ResultRow } from './result-row';
import { useExpressionPopup } from './use-expression-popup';
import { useExpressionSender } from './use-expression-sender';

function PanelContent({ size, library }: { size: PanelProps; library: ExpressionLibrary }): ReactElement {
  const { t } = useTranslation('expressions');
  const runtime = useKeyboardRuntime();
  const { stripHeight } = useKeyboardMetrics();
  const languageCode = useKeyboardState(selectLanguage).code;
  const pack = useKeyboardState(selectCurrentModel)?.pack ?? null;
  const [query, setQuery] = useState('');
  const [isEditingQuery, setIsEditingQuery] = useState(false);
  const [isComposing, setIsComposing] = useState(false);
  const { tab, view, selectTab } = useTabSelection<ExpressionTab>('emoji', query);
  const content = useBrowserContent({
    library,
    view: isEditingQuery && query.trim() !== '' ? 'results' : view,
    firstTab: tab,
    query,
    language: { code: languageCode, keywordTable: pack },
    onSelectTab: selectTab,
    onOpenAvatarStudio: () => void runtime.openApp('avatar'),
  });
  const { sendExpression, busyId } = useExpressionSender(library);
  const { popup, openPopup, closePopup, touchHandlers } = useExpressionPopup(size, sendTonedEmoji);

  function sendTonedEmoji(emoji: EmojiExpression): void {
    void sendExpression(emoji);
    void library.rememberTone(emoji);
  }

  if (isComposing) return <MessageComposer {...size} onClose={() => setIsComposing(false)} />;
  return (
    <View testID="expression-panel" style={styles.panel} {...touchHandlers}>
      {isEditingQuery ? (
        <QueryKeyboard
          {...size}
          initialQuery={query}
          placeholder={t('search.placeholder')}
          onChangeQuery={setQuery}
          onSubmit={() => setIsEditingQuery(false)}
          onBack={() => {
            setQuery('');
            setIsEditingQuery(false);
          }}
          renderResults={(rowHeight) => (
            <ResultRow
              query={query}
              results={content.results}
              firstTab={tab}
              height={rowHeight}
              busyId={busyId}
              onPress={sendExpression}
              onLongPress={(expression, frame, touchX) =>
                openPopup(expression, { ...frame, left: size.width / 4, top: stripHeight }, touchX)
              }
              onShowAll={() => setIsEditingQuery(false)}
            />
          )}
        />
      ) : (
        <BrowseView
          size={size}
          content={content}
          view={view}
          query={query}
          busyId={busyId}
          isScrollEnabled={popup === null}
          onPress={sendExpression}
          onLongPress={openPopup}
          onSelectTab={selectTab}
          onEditQuery={() => setIsEditingQuery(true)}
          onClearQuery={() => setQuery('')}
          onOpenComposer={() => setIsComposing(true)}
        />
      )}
      {popup && (
        <ExpressionPopup
          popup={popup}
          isFavorite={library.isFavorite(popup.expression)}
          onToggleFavorite={() => void library.toggleFavorite(popup.expression)}
          onSelectTone={sendTonedEmoji}
          onClose={closePopup}
        />
      )}
    </View>
  );
}

/** Emoji, GIFs, stickers, avatar GIFs and emoji art, with one search. */
export function ExpressionPanel(size: PanelProps): ReactElement {
  const runtime = useKeyboardRuntime();
  const { avatarGifs, settings } = useKeyboardState((state) => state.configuration);
  const library = useExpressionLibrary({
    database: useKeyboardState((state) => state.database),
    avatarGifs,
    defaultTone: settings.skinTone,
    onStorageError: useCallback(() => runtime.showToast({ notice: 'databaseFailed' }), [runtime]),
  });
  // The cache is released with the panel, so it needs no expiry timers and keeps no search texts.
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <PanelAppearanceProvider>
        {library.isLoaded && <PanelContent size={size} library={library} />}
      </PanelAppearanceProvider>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
