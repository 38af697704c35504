import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Icon } from '@/shared/ui/icon';
import { IconButton } from '@/shared/ui/icon-button';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';

import { CARD_INSET } from '../card-grid';

type ThemeTileProps = {
  name: string;
  width: number;
  preview: ReactNode;
  isActive: boolean;
  onApply: () => void;
  onOpenMenu?: () => void;
  /** Shown below the name. */
  status?: ReactNode;
};

export function ThemeTile({
  name,
  width,
  preview,
  isActive,
  onApply,
  onOpenMenu,
  status,
}: ThemeTileProps): ReactElement {
  const { t } = useTranslation('themes');
  const colors = useColors();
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
      <Touchable role="radio" aria-checked={isActive} aria-label={name} onPress={onApply}>
        {preview}
      </Touchable>
      <View style={styles.caption}>
        {isActive && <Icon name="check-circle" color={colors.primary} size={18} />}
        <AppText variant="label" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        {onOpenMenu && (
          <View style={styles.menuButton}>
            <IconButton
              icon="dots-vertical"
              variant="plain"
              label={t('library.menu', { name })}
              onPress={onOpenMenu}
            />
          </View>
        )}
      </View>
      {status ? <View style={styles.status}>{status}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.medium },
  caption: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xxs,
    marginBottom: -SPACING.xxs,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: SPACING.xxs,
  },
  name: { flex: 1 },
  menuButton: { marginEnd: -CARD_INSET, marginStart: -SPACING.sm },
  status: { gap: SPACING.xxs, padding: SPACING.xxs },
});
