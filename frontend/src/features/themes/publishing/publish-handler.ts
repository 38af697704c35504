import { submissionSchema, type Submission } from '@keyloom/contracts/market';
import type { Theme } from '@keyloom/contracts/theme';
import { z } from 'zod';

import type { QueueHandler } from '@/api/queue-handler';

import { ignoreNotFound } from '../not-found';
import { createThemeUpload, IMAGE_TRANSFER_TIMEOUT_MS } from '../theme-images';
import { findTheme, patchTheme, THEME_STORE } from '../theme-store';

export const SUBMISSIONS_PATH = '/submissions';

type PublishFields = Pick<Theme, 'publishState' | 'remoteId' | 'rejectionReason' | 'refusalCode'>;

export const UNPUBLISHED_FIELDS: PublishFields = {
  publishState: 'local',
  remoteId: undefined,
  rejectionReason: undefined,
  refusalCode: undefined,
};

export function getPublishFields({ remoteId, status, rejectionReason }: Submission): PublishFields {
  return {
    ...UNPUBLISHED_FIELDS,
    remoteId,
    publishState: status === 'unlisted' ? 'local' : status,
    rejectionReason: rejectionReason ?? undefined,
  };
}

/** Uploads the theme as it is stored when its turn comes, so the queue holds no image. */
export const PUBLISH_HANDLER: QueueHandler<{ themeId: string }> = {
  type: 'publishTheme',
  payloadSchema: z.object({ themeId: z.string() }),
  getSubject: ({ themeId }) => themeId,

  async send({ themeId }, api, { services, stores, queryClient }) {
    const store = stores.getStore(THEME_STORE);
    const theme = findTheme(store.getState(), themeId);
    if (!theme) return;
    // A new submission replaces a rejected one, whose photo should not stay on the server.
    if (theme.publishState === 'rejected' && theme.remoteId) {
      await api.sendRequest({ method: 'DELETE', path: `/themes/${theme.remoteId}` }).catch(ignoreNotFound);
    }
    const submission = await api.requestJson({
      method: 'POST',
      path: '/themes',
      body: await createThemeUpload(services.files, theme),
      schema: submissionSchema,
      timeoutMs: IMAGE_TRANSFER_TIMEOUT_MS,
    });
    // A list that was read before this submission would mark the theme unpublished.
    await queryClient.cancelQueries({ queryKey: [SUBMISSIONS_PATH] });
    const isSaved = await store.update((state) => patchTheme(state, themeId, getPublishFields(submission)));
    if (!isSaved) throw new Error(`The publish state of theme ${themeId} could not be saved`);
    void queryClient.invalidateQueries({ queryKey: [SUBMISSIONS_PATH] });
  },

  async handleDrop({ themeId }, error, { stores }) {
    const changes: PublishFields = error
      ? { ...UNPUBLISHED_FIELDS, publishState: 'rejected', refusalCode: error.code }
      : UNPUBLISHED_FIELDS;
    await stores.getStore(THEME_STORE).update((state) => patchTheme(state, themeId, changes));
  },
};
