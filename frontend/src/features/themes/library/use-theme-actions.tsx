import type { Theme } from '@keyloom/contracts/theme';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequireSignIn } from '@/api/api-hooks';
import { useAppServices } from '@/services/services-context';
import type { SheetContent } from '@/shared/ui/sheet';
import { useShowToast } from '@/shared/ui/toast';
import { useConfirm } from '@/shared/ui/use-confirm';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { usePublishing } from '../publishing/use-publishing';
import { SharePanel } from '../sharing/share-panel';
import { createOwnTheme, createUniqueName } from '../theme-copies';
import { getImageName, removeUnusedImage } from '../theme-images';
import { findTheme, removeTheme, THEME_STORE, upsertTheme } from '../theme-store';
import { ThemeMenu, type ThemeAction } from './theme-menu';

/** These keep the menu open: iOS cannot present one modal while it dismisses another. */
const ACTIONS_WITH_SHEET: readonly ThemeAction[] = ['share', 'publish', 'withdraw', 'delete'];

type ThemeActions = {
  applyTheme(themeId: string, name: string): Promise<void>;
  confirmWithdrawal(remoteId: string, name: string): Promise<void>;
  openMenu(themeId: string): void;
  /** Render this in the screen. */
  sheets: ReactNode;
};

export function useThemeActions(): ThemeActions {
  const { t } = useTranslation(['themes', 'common']);
  const { files, crypto, haptics } = useAppServices();
  const navigation = useNavigation();
  const store = usePersistedStore(THEME_STORE);
  const state = usePersistedState(THEME_STORE);
  const publishing = usePublishing();
  const requireSignIn = useRequireSignIn();
  const showToast = useShowToast();
  const { requestConfirmation, confirmationSheet, confirmationContent } = useConfirm();
  const [menuThemeId, setMenuThemeId] = useState<string>();
  const [isSharing, setIsSharing] = useState(false);
  const menuTheme = findTheme(state, menuThemeId);

  const applyTheme = useCallback(
    async (themeId: string, name: string) => {
      haptics.playSelection();
      if (await store.update((current) => ({ ...current, themeId })))
        showToast({ message: t('applied', { name }) });
    },
    [haptics, store, showToast, t],
  );

  async function duplicateTheme(theme: Theme): Promise<void> {
    const copy = createOwnTheme(
      theme,
      crypto.createUuid(),
      createUniqueName(theme.name, [theme, ...state.themes]),
    );
    if (await store.update((current) => upsertTheme(current, copy)))
      showToast({ message: t('duplicated', { name: copy.name }) });
  }

  async function confirmDeletion(theme: Theme): Promise<void> {
    const isListed = theme.publishState === 'pending' || theme.publishState === 'published';
    const consequences = [
      t('delete.message'),
      ...(theme.id === state.themeId ? [t('delete.active')] : []),
      ...(isListed ? [t('delete.listed')] : []),
    ];
    const request = { title: t('delete.title', { name: theme.name }), message: consequences.join(' ') };
    if (!(await requestConfirmation({ ...request, confirmLabel: t('common:delete'), isDestructive: true })))
      return;
    setMenuThemeId(undefined);
    if (!(await store.update((current) => removeTheme(current, theme.id)))) return;
    await publishing.cancelPublish(theme.id);
    await removeUnusedImage(files, store.getState(), getImageName(theme));
  }

  async function confirmPublication(theme: Theme): Promise<void> {
    const request = publishing.getPhotoConfirmation(theme);
    if (request && !(await requestConfirmation(request))) return;
    setMenuThemeId(undefined);
    await publishing.publishTheme(theme.id);
  }

  async function confirmWithdrawal(remoteId: string, name: string): Promise<void> {
    const request = { title: t('withdraw.title', { name }), message: t('withdraw.message') };
    const isConfirmed = await requestConfirmation({
      ...request,
      confirmLabel: t('actions.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setMenuThemeId(undefined);
    await publishing.withdrawTheme(remoteId);
  }

  function runAction(theme: Theme, action: ThemeAction): void {
    const { id, name, remoteId = '' } = theme;
    const handlers: Record<ThemeAction, () => unknown> = {
      apply: () => applyTheme(id, name),
      edit: () => navigation.navigate('ThemeEditor', { themeId: id }),
      duplicate: () => duplicateTheme(theme),
      share: () => setIsSharing(true),
      publish: () => confirmPublication(theme),
      signIn: requireSignIn,
      cancelPublish: () => publishing.cancelPublish(id),
      withdraw: () => confirmWithdrawal(remoteId, name),
      viewListing: () => navigation.navigate('ThemeDetail', { remoteId }),
      delete: () => confirmDeletion(theme),
    };
    if (!ACTIONS_WITH_SHEET.includes(action)) setMenuThemeId(undefined);
    handlers[action]();
  }

  function getShareContent(theme: Theme): SheetContent {
    return {
      title: t('share.title', { name: theme.name }),
      onClose: () => setIsSharing(false),
      children: <SharePanel theme={theme} />,
    };
  }

  const sheets = menuTheme ? (
    <ThemeMenu
      theme={menuTheme}
      status={publishing.getStatus(menuTheme)}
      isActive={menuTheme.id === state.themeId}
      onAction={(action) => runAction(menuTheme, action)}
      onClose={() => setMenuThemeId(undefined)}
      replacement={isSharing ? getShareContent(menuTheme) : confirmationContent}
    />
  ) : (
    confirmationSheet
  );

  return { applyTheme, confirmWithdrawal, openMenu: setMenuThemeId, sheets };
}
