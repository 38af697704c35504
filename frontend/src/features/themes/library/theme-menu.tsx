import type { Theme } from '@keyloom/contracts/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import type { IconName } from '@/shared/ui/icon';
import { Sheet, type SheetContent } from '@/shared/ui/sheet';
import { TintedIcon } from '@/shared/ui/tinted-icon';
import { SPACING, type Tint } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';

import { PublishBanner } from '../publishing/publish-status';
import type { PublishStatus } from '../publishing/use-publishing';
import { SheetPreview } from '../theme-preview';

const ACTION_STYLES = {
  edit: { icon: 'pencil-outline', tint: 'blue' },
  duplicate: { icon: 'content-copy', tint: 'violet' },
  share: { icon: 'share-variant', tint: 'teal' },
  publish: { icon: 'storefront-outline', tint: 'green' },
  cancelPublish: { icon: 'cloud-off-outline', tint: 'amber' },
  withdraw: { icon: 'store-remove-outline', tint: 'amber' },
  viewListing: { icon: 'star-outline', tint: 'amber' },
  delete: { icon: 'trash-can-outline', tint: 'pink' },
} satisfies Record<string, { icon: IconName; tint: Tint }>;

type MenuAction = keyof typeof ACTION_STYLES;
export type ThemeAction = MenuAction | 'apply' | 'signIn';

const PUBLISH_ACTIONS: Record<PublishStatus, MenuAction> = {
  local: 'publish',
  rejected: 'publish',
  queued: 'cancelPublish',
  pending: 'withdraw',
  published: 'withdraw',
};

const ACTION_ICON_SIZE = 48;

function getActions({ origin }: Theme, status: PublishStatus): MenuAction[] {
  const commonActions: MenuAction[] = ['edit', 'duplicate', 'share'];
  if (origin === 'builtIn') return commonActions;
  return [...commonActions, origin === 'own' ? PUBLISH_ACTIONS[status] : 'viewListing', 'delete'];
}

type ThemeMenuProps = {
  theme: Theme;
  status: PublishStatus;
  isActive: boolean;
  onAction: (action: ThemeAction) => void;
  onClose: () => void;
  replacement: SheetContent | null;
};

export function ThemeMenu({
  theme,
  status,
  isActive,
  onAction,
  onClose,
  replacement,
}: ThemeMenuProps): ReactElement {
  const { t } = useTranslation('themes');
  const { fontScale } = useContentLayout();
  return (
    <Sheet isVisible title={theme.name} onClose={onClose} replacement={replacement}>
      <SheetPreview theme={theme} />
      {status !== 'local' && <PublishBanner theme={theme} status={status} onAction={onAction} />}
      <View style={styles.actions}>
        {getActions(theme, status).map((action) => (
          <Touchable
            key={action}
            aria-label={t(`actions.${action}`)}
            onPress={() => onAction(action)}
            style={[styles.action, { minWidth: ACTION_ICON_SIZE * fontScale }]}
          >
            <TintedIcon
              name={ACTION_STYLES[action].icon}
              tint={ACTION_STYLES[action].tint}
              size={ACTION_ICON_SIZE}
            />
            <AppText variant="caption" isCentered style={styles.actionLabel}>
              {t(`actions.${action}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Button
        label={t(isActive ? 'actions.inUse' : 'actions.apply')}
        icon="check"
        variant={isActive ? 'soft' : 'primary'}
        onPress={() => onAction('apply')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  action: { alignItems: 'center', flexGrow: 1, gap: 6 },
  actionLabel: { paddingHorizontal: 3 },
});
