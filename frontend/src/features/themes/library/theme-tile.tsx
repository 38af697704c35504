import { SYSTEM_THEME_ID, type Theme } from '@keyloom/contracts/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Icon } from '@/shared/ui/icon';
import { IconButton } from '@/shared/ui/icon-button';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';

import { CARD_INSET } from '../card-grid';
import { PublishBadge } from '../publishing/publish-status';
import type { PublishStatus } from '../publishing/use-publishing';
import { ThemePreview } from '../theme-preview';
import { AutomaticPreview } from './automatic-preview';

/** Keep the identity of these stable, so that applying a theme renders only two tiles. */
export type TileHandlers = {
  onApply: (themeId: string, name: string) => void;
  onOpenMenu: (themeId: string) => void;
};

type ThemeTileProps = TileHandlers & {
  /** Null is the default theme, which follows the system. */
  theme: Theme | null;
  status: PublishStatus;
  width: number;
  isActive: boolean;
};

export const ThemeTile = memo(function ThemeTile({
  theme,
  status,
  width,
  isActive,
  onApply,
  onOpenMenu,
}: ThemeTileProps): ReactElement {
  const { t } = useTranslation('themes');
  const colors = useColors();
  const { id, name } = theme ?? { id: SYSTEM_THEME_ID, name: t('library.automatic') };
  const previewWidth = width - 2 * CARD_INSET;
  const borderWidth = isActive ? 2 : 1;
  const frame = {
    width,
    backgroundColor: colors.surface,
    borderColor: isActive ? colors.primary : colors.border,
    borderWidth,
    padding: CARD_INSET - borderWidth,
  };
  return (
    <View style={[styles.tile, frame]} testID={`theme-tile-${name}`}>
      <Touchable role="radio" aria-checked={isActive} aria-label={name} onPress={() => onApply(id, name)}>
        {theme ? (
          <ThemePreview theme={theme} width={previewWidth} isThumbnail />
        ) : (
          <AutomaticPreview width={previewWidth} />
        )}
      </Touchable>
      <View style={styles.caption}>
        {/* The name acts as the preview does, which screen readers already announce. */}
        <Touchable aria-hidden tabIndex={-1} onPress={() => onApply(id, name)} style={styles.title}>
          {isActive && <Icon name="check-circle" color={colors.primary} size={18} />}
          <AppText variant="label" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
        </Touchable>
        {theme && (
          <View style={styles.menuButton}>
            <IconButton
              icon="dots-vertical"
              variant="plain"
              label={t('library.menu', { name })}
              onPress={() => onOpenMenu(id)}
            />
          </View>
        )}
      </View>
      {status !== 'local' && (
        <View style={styles.status}>
          <PublishBadge status={status} />
          {status === 'rejected' && theme?.rejectionReason !== undefined && (
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {theme.rejectionReason}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.medium },
  caption: { alignItems: 'center', flexDirection: 'row', marginBottom: -SPACING.xxs },
  title: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xxs,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: SPACING.xxs,
    paddingVertical: SPACING.xxs,
  },
  name: { flex: 1 },
  menuButton: { marginEnd: -CARD_INSET, marginStart: -SPACING.xs },
  status: { gap: SPACING.xxs, padding: SPACING.xxs },
});
