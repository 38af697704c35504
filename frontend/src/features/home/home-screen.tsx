import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { Button } from '@/shared/ui/button';
import { useHasTwoPanes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { SectionTitle } from '@/shared/ui/section-title';
import { SPACING } from '@/shared/ui/tokens';

import { BrandRow } from './brand-row';
import { HeroCard } from './hero-card';
import { HomeTile } from './home-tile';
import { TestField } from './test-field';
import { useHomeTiles } from './use-home-tiles';

const TILE_GAP = 10;
const MAX_COLUMN_COUNT = 3;
// Widths at a font scale of 1.
const MIN_TILE_WIDTH = 100;
const MIN_HERO_ROW_WIDTH = 280;
const MAX_HERO_ROW_WIDTH = 440;
const MIN_LARGE_HERO_WIDTH = 640;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const tiles = useHomeTiles();
  const { contentWidth, fontScale } = useContentLayout('wide');
  const { width, height } = useWindowDimensions();
  // Two panes would leave half of an upright tablet empty.
  const hasTwoPanes = useHasTwoPanes() && width > height;
  const paneWidth = hasTwoPanes ? (contentWidth - SPACING.xl) / 2 : contentWidth;
  const fittingColumnCount = Math.floor((paneWidth + TILE_GAP) / (MIN_TILE_WIDTH * fontScale + TILE_GAP));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  const tileWidth = Math.floor((paneWidth + TILE_GAP) / columnCount - TILE_GAP);
  const paneStyle = [styles.pane, { width: paneWidth }];

  return (
    <Screen width="wide" header={<BrandRow />} testID="home-screen">
      <View style={[styles.panes, hasTwoPanes && styles.sideBySide]}>
        <View style={paneStyle}>
          <HeroCard
            isLarge={paneWidth > MIN_LARGE_HERO_WIDTH}
            isStacked={
              (hasTwoPanes && paneWidth > MAX_HERO_ROW_WIDTH) || paneWidth < MIN_HERO_ROW_WIDTH * fontScale
            }
          />
          <TestField />
        </View>
        <View style={paneStyle}>
          <SectionTitle title={t('tilesTitle')} />
          <View style={styles.tiles}>
            {tiles.map((tile) => (
              <View key={tile.title} style={[styles.tile, { flexBasis: tileWidth }]}>
                <HomeTile {...tile} isRow={columnCount === 1} />
              </View>
            ))}
          </View>
          <Button
            label={t('licences')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('Licences')}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { gap: SPACING.lg },
  sideBySide: { flexDirection: 'row', gap: SPACING.xl },
  pane: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: { flexGrow: 1 },
});
