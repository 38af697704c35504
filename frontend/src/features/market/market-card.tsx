import type { MarketTheme } from '@keyloom/contracts/market';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CARD_GAP, CARD_INSET, useCardGrid } from '@/features/themes/card-grid';
import { THEME_STORE } from '@/features/themes/theme-store';
import { AppText } from '@/shared/ui/app-text';
import { Icon } from '@/shared/ui/icon';
import { Skeleton, SkeletonBlock } from '@/shared/ui/skeleton';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';
import { usePersistedStore } from '@/storage/stores/store-hooks';

import { PREVIEW_ASPECT_RATIO, RemoteImage } from './remote-image';
import { useNumberFormats } from './use-number-formats';

type MarketCardProps = { theme: MarketTheme; width: number };

export const MarketCard = memo(function MarketCard({ theme, width }: MarketCardProps): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const colors = useColors();
  const { formatRating, formatCount } = useNumberFormats();
  const isInstalled = useStore(usePersistedStore(THEME_STORE), ({ themes }) =>
    themes.some(({ remoteId }) => remoteId === theme.remoteId),
  );
  const isRated = theme.ratingCount > 0;
  const rating = isRated ? formatRating(theme.ratingAvg) : t('unrated');
  const description = [
    theme.name,
    isRated ? t('card.rating', { rating }) : rating,
    t('card.downloads', { count: theme.downloads }),
    ...(isInstalled ? [t('card.installed')] : []),
  ];
  return (
    <Touchable
      testID="market-card"
      aria-label={description.join(', ')}
      onPress={() => navigation.dispatch(StackActions.push('ThemeDetail', { remoteId: theme.remoteId }))}
      style={[styles.card, { width, backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <RemoteImage path={theme.previewUrl} />
      <View style={styles.caption}>
        <View style={styles.line}>
          <AppText variant="label" numberOfLines={2} style={styles.fill}>
            {theme.name}
          </AppText>
          {isInstalled && <Icon name="check-circle" color={colors.success} size={16} />}
        </View>
        <View style={styles.line}>
          {isRated && <Icon name="star" color={colors.star} size={15} />}
          <AppText variant="small" color="secondaryText" numberOfLines={1} style={styles.fill}>
            {rating}
          </AppText>
          <Icon name="tray-arrow-down" color={colors.secondaryText} size={15} />
          <AppText variant="small" color="secondaryText">
            {formatCount(theme.downloads)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});

export function MarketSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const colors = useColors();
  const { columnCount, cardWidth } = useCardGrid();
  const frame = { width: Math.floor(cardWidth), backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Skeleton style={styles.skeletonGrid}>
      {Array.from({ length: rowCount * columnCount }, (_, index) => (
        <View key={index} style={[styles.card, frame]}>
          <SkeletonBlock height={(cardWidth - 2 * CARD_INSET) / PREVIEW_ASPECT_RATIO} />
          <View style={[styles.caption, styles.skeletonLines]}>
            <SkeletonBlock width="65%" height={16} />
            <SkeletonBlock width="40%" height={14} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.medium, borderWidth: 1, padding: CARD_INSET - 1 },
  caption: {
    flexGrow: 1,
    gap: 2,
    justifyContent: 'space-between',
    padding: SPACING.xxs,
    paddingTop: SPACING.xs,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  fill: { flex: 1 },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  skeletonLines: { gap: SPACING.sm },
});
