import { themeFileSchema, type ThemeDetail, type ThemeFile } from '@keyloom/contracts/market';
import { themeAppearanceSchema, type Theme, type ThemeAppearance } from '@keyloom/contracts/theme';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/api-hooks';
import {
  getImageName,
  IMAGE_TRANSFER_TIMEOUT_MS,
  removeUnusedImage,
  writeThemeImage,
} from '@/features/themes/theme-images';
import { THEME_STORE, upsertTheme } from '@/features/themes/theme-store';
import { useAppServices } from '@/services/services-context';
import { useShowToast } from '@/shared/ui/toast';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { getThemePath } from '../market-paths';

type Installation = {
  status: 'available' | 'installed' | 'active';
  /** Downloads the theme unless it is already on this phone, then applies it. */
  mutation: UseMutationResult<void, Error, void>;
};

export function useInstallation({ remoteId, status }: ThemeDetail): Installation {
  const { t } = useTranslation('themes');
  const services = useAppServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const store = usePersistedStore(THEME_STORE);
  const { themes, themeId } = usePersistedState(THEME_STORE);
  const installedTheme = themes.find((theme) => theme.remoteId === remoteId);
  const path = getThemePath(remoteId);

  /** The image gets a name of this phone's choosing, never the one in the downloaded file. */
  async function downloadBackground({ background }: ThemeFile): Promise<ThemeAppearance['background']> {
    if (background.type === 'color') return background;
    const bytes = await api.requestBytes({ path: `${path}/image`, timeoutMs: IMAGE_TRANSFER_TIMEOUT_MS });
    return { ...background, value: await writeThemeImage(services, bytes, 'jpeg') };
  }

  async function downloadTheme(): Promise<Theme> {
    const file = await api.requestJson({ path: `${path}/download`, schema: themeFileSchema });
    const background = await downloadBackground(file);
    void queryClient.invalidateQueries({ queryKey: [path] });
    return {
      ...themeAppearanceSchema.parse(file),
      background,
      id: services.crypto.createUuid(),
      name: file.name,
      origin: status === 'unlisted' ? 'shared' : 'market',
      remoteId,
      publishState: 'local',
    };
  }

  const mutation = useMutation({
    mutationFn: async () => {
      const theme = installedTheme ?? (await downloadTheme());
      const isSaved = await store.update((state) => ({ ...upsertTheme(state, theme), themeId: theme.id }));
      if (isSaved) showToast({ message: t('applied', { name: theme.name }) });
      else await removeUnusedImage(services.files, store.getState(), getImageName(theme));
    },
  });

  if (!installedTheme) return { status: 'available', mutation };
  return { status: installedTheme.id === themeId ? 'active' : 'installed', mutation };
}
