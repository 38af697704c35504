import { shareLinkSchema, type ShareLink } from '@keyloom/contracts/market';
import { themeAppearanceSchema, type Theme } from '@keyloom/contracts/theme';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useBackendConnection } from '@/api/api-hooks';
import { useAppServices } from '@/services/services-context';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { ignoreNotFound } from '../not-found';
import { createThemeUpload, IMAGE_TRANSFER_TIMEOUT_MS } from '../theme-images';
import { THEME_LINKS_STORE, type OwnLink } from '../theme-store';

type ThemeLinks = {
  links: OwnLink[];
  /** Returns the link that was made for exactly this name and appearance. */
  findLink(theme: Theme): OwnLink | undefined;
  creation: UseMutationResult<void, Error, Theme>;
  revocation: UseMutationResult<void, Error, OwnLink>;
};

function getFingerprint(theme: Theme): string {
  return JSON.stringify([theme.name, themeAppearanceSchema.parse(theme)]);
}

/** Links are anonymous: these requests never carry the session's token. */
export function useThemeLinks(): ThemeLinks {
  const { files, crypto } = useAppServices();
  const { anonymousApi } = useBackendConnection();
  const store = usePersistedStore(THEME_LINKS_STORE);
  const links = usePersistedState(THEME_LINKS_STORE);
  // A failed request may have reached the server, so the key changes only after a success.
  const [idempotencyKey, setIdempotencyKey] = useState(() => crypto.createUuid());

  async function deleteLink({ remoteId, revokeToken }: ShareLink): Promise<void> {
    await anonymousApi
      .sendRequest({ method: 'DELETE', path: `/shares/${remoteId}`, token: revokeToken })
      .catch(ignoreNotFound);
  }

  const creation = useMutation({
    mutationFn: async (theme: Theme) => {
      const link = await anonymousApi.requestJson({
        method: 'POST',
        path: '/shares',
        body: await createThemeUpload(files, theme),
        idempotencyKey,
        schema: shareLinkSchema,
        timeoutMs: IMAGE_TRANSFER_TIMEOUT_MS,
      });
      setIdempotencyKey(crypto.createUuid());
      const isSaved = await store.update((others) => [
        { ...link, name: theme.name, fingerprint: getFingerprint(theme) },
        ...others,
      ]);
      if (isSaved) return;
      // Without its stored token, the link could never be turned off.
      await deleteLink(link);
      throw new Error(`The link ${link.remoteId} could not be saved`);
    },
  });

  const revocation = useMutation({
    mutationFn: async (link: OwnLink) => {
      await deleteLink(link);
      await store.update((all) => all.filter(({ remoteId }) => remoteId !== link.remoteId));
    },
  });

  return {
    links,
    findLink: (theme) => links.find(({ fingerprint }) => fingerprint === getFingerprint(theme)),
    creation,
    revocation,
  };
}
