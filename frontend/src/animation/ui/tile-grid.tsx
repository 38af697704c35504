import type { ReactElement, ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { AppText } from '@/shared/ui/app-text';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';

const TILE_GAP = SPACING.xxs;
const PANE_GAP = SPACING.md;
const TABLET_TILE_SCALE = 1.5;
const RING_WIDTH = 2.5;
const RING_GAP = 2;
/** The space on each side of a tile's picture, which holds the selection ring. */
const TILE_INSET = RING_WIDTH + RING_GAP;

type TileProps = {
  label: string;
  showsLabel?: boolean;
  /** The size of the picture. */
  size: number;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  isRound?: boolean;
  onPress: () => void;
  children: ReactNode;
};

export function Tile({
  label,
  showsLabel,
  size,
  isSelected,
  isRound,
  onPress,
  children,
}: TileProps): ReactElement {
  const colors = useColors();
  const borderRadius = isRound ? RADIUS.pill : RADIUS.medium;
  const ring = {
    borderColor: isSelected ? colors.primary : 'transparent',
    borderRadius: borderRadius + TILE_INSET,
  };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ width: size + 2 * TILE_INSET }}
    >
      <View style={[styles.ring, ring]}>
        <View
          style={[
            styles.picture,
            { width: size, height: size, borderRadius, backgroundColor: colors.surfaceMuted },
          ]}
        >
          {children}
        </View>
      </View>
      {showsLabel && (
        <AppText variant="smallLabel" color={isSelected ? 'primary' : 'text'} isCentered numberOfLines={2}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

type TileGridProps<Item> = {
  items: readonly Item[];
  width: number;
  minTileWidth: number;
  getKey: (item: Item) => string;
  renderTile: (item: Item, pictureSize: number) => ReactElement;
  /** Scrolls with the grid, above `header`. On a phone in landscape it lies beside the grid instead. */
  controls?: ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
};

/** A virtualised grid: a drawing consists of about a hundred native views. */
export function TileGrid<Item>(props: TileGridProps<Item>): ReactElement {
  const { items, getKey, renderTile, controls, header, emptyState } = props;
  const { isShort, isWide } = useContentLayout();
  const hasSidePane = controls !== undefined && isShort && isWide;
  const width = hasSidePane ? (props.width - PANE_GAP) / 2 : props.width;
  const minTileWidth = props.minTileWidth * (isWide && !isShort ? TABLET_TILE_SCALE : 1);
  const columnCount = Math.max(2, Math.floor((width + TILE_GAP) / (minTileWidth + TILE_GAP)));
  const pictureSize = Math.floor((width + TILE_GAP) / columnCount - TILE_GAP - 2 * TILE_INSET);
  const grid = (
    <FlatList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      keyExtractor={getKey}
      renderItem={({ item }) => renderTile(item, pictureSize)}
      ListHeaderComponent={
        <View style={styles.header}>
          {!hasSidePane && controls}
          {header}
        </View>
      }
      ListEmptyComponent={emptyState}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
    />
  );
  if (!hasSidePane) return grid;
  return (
    <View style={styles.panes}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.pane}>
        {controls}
      </ScrollView>
      <View style={styles.pane}>{grid}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', borderWidth: RING_WIDTH, padding: RING_GAP },
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  panes: { flex: 1, flexDirection: 'row', gap: PANE_GAP },
  pane: { flex: 1 },
  header: { gap: SPACING.sm },
  row: { gap: TILE_GAP },
  content: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
