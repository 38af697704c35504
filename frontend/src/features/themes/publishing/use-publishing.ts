import type { Theme } from '@keyloom/contracts/theme';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi, useOfflineQueue, useQueuedPayloads } from '@/api/api-hooks';
import { useErrorMessage } from '@/api/use-error-message';
import { useAppServices } from '@/services/services-context';
import type { ConfirmRequest } from '@/shared/ui/confirm-prompt';
import { useShowToast } from '@/shared/ui/toast';
import { usePersistedStore } from '@/storage/stores/store-hooks';

import { ignoreNotFound } from '../not-found';
import { patchTheme, THEME_STORE } from '../theme-store';
import { PUBLISH_HANDLER, SUBMISSIONS_PATH, UNPUBLISHED_FIELDS } from './publish-handler';

export type PublishStatus = Theme['publishState'] | 'queued';

export type Publishing = {
  getStatus(theme: Theme): PublishStatus;
  /** What the user must accept before the theme's photo becomes public. Null for a theme without a photo. */
  getPhotoConfirmation(theme: Theme): ConfirmRequest | null;
  /** Opens Sign-in if needed, then queues the stored theme. */
  publishTheme(themeId: string): Promise<void>;
  cancelPublish(themeId: string): Promise<boolean>;
  /** Deletes the market's copy and keeps the one on this phone. */
  withdrawTheme(remoteId: string): Promise<void>;
};

export function usePublishing(): Publishing {
  const { t } = useTranslation('themes');
  const { network } = useAppServices();
  const api = useApi();
  const queue = useOfflineQueue();
  const queuedPayloads = useQueuedPayloads(PUBLISH_HANDLER);
  const queryClient = useQueryClient();
  const store = usePersistedStore(THEME_STORE);
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();

  return {
    getStatus: (theme) =>
      queuedPayloads.some(({ themeId }) => themeId === theme.id) ? 'queued' : theme.publishState,

    getPhotoConfirmation({ background }) {
      if (background.type !== 'image') return null;
      return {
        title: t('publish.photoTitle'),
        message: t('publish.photoMessage'),
        confirmLabel: t('publish.photoConfirm'),
      };
    },
    async publishTheme(themeId) {
      if (!(await queue.enqueue(PUBLISH_HANDLER, { themeId }))) return;
      showToast({ message: t(network.isOnline() ? 'publish.sending' : 'publish.queued') });
    },

    cancelPublish: (themeId) => queue.cancel(PUBLISH_HANDLER, themeId),

    async withdrawTheme(remoteId) {
      showToast({ message: t('withdraw.sending'), isPending: true });
      try {
        await api.sendRequest({ method: 'DELETE', path: `/themes/${remoteId}` }).catch(ignoreNotFound);
      } catch (error) {
        return showToast({ message: getErrorMessage(error), isError: true });
      }
      await queryClient.invalidateQueries({ queryKey: [SUBMISSIONS_PATH] });
      const theme = store
        .getState()
        .themes.find((other) => other.origin === 'own' && other.remoteId === remoteId);
      if (theme) await store.update((state) => patchTheme(state, theme.id, UNPUBLISHED_FIELDS));
      void queryClient.invalidateQueries({ queryKey: ['/themes'] });
      showToast({ message: t('withdraw.done') });
    },
  };
}
