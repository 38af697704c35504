import { getThemeFacets, marketPageSchema, type ThemeDetail } from '@keyloom/contracts/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery } from '@/api/use-paged-query';
import { CARD_GAP, useCardGrid } from '@/features/themes/card-grid';
import { SectionTitle } from '@/shared/ui/section-title';

import { MarketCard } from '../market-card';
import { MARKET_PATH } from '../market-paths';

const ROW_COUNT = 2;

/** The top-rated themes of the same colour and style. Optional, so it shows nothing while loading or failed. */
export function SimilarThemes({ theme }: { theme: ThemeDetail }): ReactElement | null {
  const { t } = useTranslation('market');
  const { columnCount, cardWidth } = useCardGrid();
  const { color, styles: themeStyles } = getThemeFacets(theme.appearance);
  const cardCount = ROW_COUNT * columnCount;
  const { data = [] } = usePagedQuery({
    path: MARKET_PATH,
    query: { color, style: themeStyles[0], limit: cardCount + 1 },
    schema: marketPageSchema,
  });
  const similarThemes = data.filter(({ remoteId }) => remoteId !== theme.remoteId).slice(0, cardCount);
  if (similarThemes.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('detail.similar')} />
      <View style={styles.grid}>
        {similarThemes.map((similar) => (
          <MarketCard key={similar.remoteId} theme={similar} width={Math.floor(cardWidth)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
