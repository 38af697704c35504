import type { PackListing } from '@keyloom/contracts/languages';
import manifest from '@keyloom/language-packs/packs/manifest.generated.json';
import { useStore } from 'zustand';

import { useAppServices } from '@/services/services-context';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { isPackReady } from './language-selection';
import { LANGUAGES_STORE } from './languages-store';
import type { PackTransfer } from './pack-manager';
import { usePackManager } from './pack-manager-context';

export type LanguagePack = {
  status: 'notDownloaded' | 'downloading' | 'ready' | 'failed';
  transfer: PackTransfer | undefined;
  sizeBytes: number;
  wordCount: number;
  /** A pack is on the phone, even if its update is running or has failed. */
  isInstalled: boolean;
  isBundled: boolean;
  isActive: boolean;
  hasUpdate: boolean;
};

/** Until the server's `listings` arrive, sizes are those of the packs that were built with this release. */
export function useLanguagePack(code: string, listings: readonly PackListing[] | undefined): LanguagePack {
  const { bundledPack } = useAppServices();
  const selection = usePersistedState(LANGUAGES_STORE);
  const transfer = useStore(usePackManager().transfers, (transfers) => transfers[code]);
  const listing = [...(listings ?? []), ...manifest.packs].find((pack) => pack.code === code);
  const installedPack = selection.installedPacks[code];
  const isInstalled = isPackReady(selection, code, bundledPack.code);
  return {
    status: transfer?.status ?? (isInstalled ? 'ready' : 'notDownloaded'),
    transfer,
    sizeBytes: listing?.sizeBytes ?? 0,
    wordCount: listing?.wordCount ?? 0,
    isInstalled,
    isBundled: code === bundledPack.code,
    isActive: selection.activeLanguages.includes(code),
    hasUpdate: installedPack !== undefined && installedPack.version < (listing?.version ?? 0),
  };
}
