import { SYSTEM_THEME_ID, type Theme } from '@keyloom/contracts/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { SectionTitle } from '@/shared/ui/section-title';
import { SPACING } from '@/shared/ui/tokens';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { BUILT_IN_THEMES } from '../built-in-themes';
import { PublishBadge } from '../publishing/publish-status';
import { usePublishing } from '../publishing/use-publishing';
import { ThemePreview } from '../theme-preview';
import { selectActiveTheme, THEME_STORE } from '../theme-store';
import { CARD_GAP, CARD_INSET, splitIntoRows, useCardGrid } from '../card-grid';
import { AutomaticPreview } from './automatic-preview';
import { ThemeTile } from './theme-tile';

/** Null is the default theme, which follows the system. */
type GridItem = Theme | null;

type ThemeGridProps = {
  onApply: (themeId: string, name: string) => void;
  onOpenMenu: (themeId: string) => void;
  /** Shown between the user's themes and the built-in ones. */
  ownFooter: ReactNode;
};

export function ThemeGrid({ onApply, onOpenMenu, ownFooter }: ThemeGridProps): ReactElement {
  const { t } = useTranslation('themes');
  const state = usePersistedState(THEME_STORE);
  const { getStatus } = usePublishing();
  const { columnCount, cardWidth } = useCardGrid();
  const previewWidth = cardWidth - 2 * CARD_INSET;
  const activeTheme = selectActiveTheme(state);

  function renderStatus(theme: Theme): ReactNode {
    const status = getStatus(theme);
    if (status === 'local') return null;
    return (
      <>
        <PublishBadge status={status} />
        {status === 'rejected' && theme.rejectionReason !== undefined && (
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {theme.rejectionReason}
          </AppText>
        )}
      </>
    );
  }

  function renderTile(theme: GridItem): ReactElement {
    const { id, name } = theme ?? { id: SYSTEM_THEME_ID, name: t('library.automatic') };
    return (
      <ThemeTile
        key={id}
        name={name}
        width={cardWidth}
        preview={
          theme ? (
            <ThemePreview theme={theme} width={previewWidth} isThumbnail />
          ) : (
            <AutomaticPreview width={previewWidth} />
          )
        }
        isActive={theme === activeTheme}
        status={theme && renderStatus(theme)}
        onApply={() => onApply(id, name)}
        onOpenMenu={theme ? () => onOpenMenu(id) : undefined}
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
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
  sectionFooter: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
