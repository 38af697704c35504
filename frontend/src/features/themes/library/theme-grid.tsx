import { SYSTEM_THEME_ID, type Theme } from '@keyloom/contracts/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/shared/ui/section-title';
import { SPACING } from '@/shared/ui/tokens';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { BUILT_IN_THEMES } from '../built-in-themes';
import { usePublishing } from '../publishing/use-publishing';
import { selectActiveTheme, THEME_STORE } from '../theme-store';
import { CARD_GAP, splitIntoRows, useCardGrid } from '../card-grid';
import { ThemeTile, type TileHandlers } from './theme-tile';

type ThemeGridProps = TileHandlers & {
  /** Shown between the user's themes and the built-in ones. */
  ownFooter: ReactNode;
};

export function ThemeGrid({ onApply, onOpenMenu, ownFooter }: ThemeGridProps): ReactElement {
  const { t } = useTranslation('themes');
  const state = usePersistedState(THEME_STORE);
  const { getStatus } = usePublishing();
  const { columnCount, cardWidth } = useCardGrid();
  const activeTheme = selectActiveTheme(state);

  function renderTile(theme: Theme | null): ReactElement {
    return (
      <ThemeTile
        key={theme?.id ?? SYSTEM_THEME_ID}
        theme={theme}
        status={theme ? getStatus(theme) : 'local'}
        width={cardWidth}
        isActive={theme === activeTheme}
        onApply={onApply}
        onOpenMenu={onOpenMenu}
      />
    );
  }

  return (
    <SectionList
      sections={[
        { key: 'own', title: t('library.own'), data: splitIntoRows(state.themes, columnCount) },
        {
          key: 'builtIn',
          title: t('library.builtIn'),
          data: splitIntoRows([null, ...BUILT_IN_THEMES], columnCount),
        },
      ]}
      keyExtractor={([first]) => first?.id ?? SYSTEM_THEME_ID}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionTitle title={section.title} />
        </View>
      )}
      renderItem={({ item }) => <View style={styles.row}>{item.map(renderTile)}</View>}
      renderSectionFooter={({ section }) => (
        <View style={styles.sectionFooter}>{section.key === 'own' && ownFooter}</View>
      )}
      stickySectionHeadersEnabled={false}
      showsVerticalScrollIndicator={false}
      initialNumToRender={7}
      maxToRenderPerBatch={2}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
  sectionFooter: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
