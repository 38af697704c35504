import type { MarketTheme } from '@keyloom/contracts/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Icon, type IconName } from '@/shared/ui/icon';
import { SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

import { useNumberFormats } from '../use-number-formats';

type StatisticProps = { icon: IconName; iconColor: string; value: string; label: string; testID: string };

function Statistic({ icon, iconColor, value, label, testID }: StatisticProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.statistic}>
      <View style={styles.value}>
        <Icon name={icon} color={iconColor} size={20} />
        <AppText variant="section">{value}</AppText>
      </View>
      <AppText variant="caption" color="secondaryText" isCentered>
        {label}
      </AppText>
    </View>
  );
}

export function ThemeStatistics({ theme }: { theme: MarketTheme }): ReactElement {
  const { t } = useTranslation('market');
  const colors = useColors();
  const { formatRating, formatCount } = useNumberFormats();
  const isRated = theme.ratingCount > 0;
  return (
    <View style={styles.row}>
      <Statistic
        testID="rating-statistic"
        icon={isRated ? 'star' : 'star-outline'}
        iconColor={colors.star}
        value={isRated ? formatRating(theme.ratingAvg) : '–'}
        label={isRated ? t('detail.ratings', { count: theme.ratingCount }) : t('unrated')}
      />
      <Statistic
        testID="download-statistic"
        icon="tray-arrow-down"
        iconColor={colors.primary}
        value={formatCount(theme.downloads)}
        label={t('detail.downloads', { count: theme.downloads })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  statistic: { alignItems: 'center' },
  value: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xxs },
});
