import type { PackListing } from '@keyloom/contracts/languages';
import { openPack } from '@keyloom/engine/pack';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isOfflineError, ApiError } from '@/api/api-error';
import type { AppServices } from '@/services';
import type { LanguageSelection } from '@/storage/models/language-selection';
import { STORE_FILE_DIRECTORIES } from '@/storage/orphaned-files';
import { readPackBytes, reinstallBundledPack } from '@/storage/pack-files';
import type { PersistedStore, StoreDefinition } from '@/storage/stores/persisted-store';
import type { StoreRegistry } from '@/storage/stores/store-registry';

import { disableLanguage, enableLanguage } from './language-selection';
import { LANGUAGES_STORE } from './languages-store';
import { fetchPackListings } from './pack-catalogue';
import { downloadPack, PackError, type PackFailure } from './pack-download';

export type PackTransfer =
  { status: 'downloading'; progress: number } | { status: 'failed'; failure: PackFailure };
type PackTransfers = Record<string, PackTransfer | undefined>;

/** The codes of unfinished downloads. After a restart they show as failed, with Retry. */
export const UNFINISHED_DOWNLOADS_STORE: StoreDefinition<string[]> = {
  name: 'unfinished-pack-downloads',
  version: 1,
  schema: z.array(z.string()),
  initialState: [],
};

function getFailure(error: unknown): PackFailure {
  if (error instanceof PackError) return error.failure;
  return error instanceof ApiError && !isOfflineError(error) ? 'unavailable' : 'interrupted';
}

/** Downloads, installs, verifies and removes packs. A download goes on when its screen closes. */
export class PackManager {
  readonly transfers: StoreApi<PackTransfers>;
  private readonly selection: PersistedStore<LanguageSelection>;
  private readonly unfinishedCodes: PersistedStore<string[]>;
  private readonly controllers = new Map<string, AbortController>();

  constructor(
    private readonly services: AppServices,
    stores: StoreRegistry,
  ) {
    this.selection = stores.getStore(LANGUAGES_STORE);
    this.unfinishedCodes = stores.getStore(UNFINISHED_DOWNLOADS_STORE);
    const interrupted: PackTransfer = { status: 'failed', failure: 'interrupted' };
    this.transfers = createStore(() =>
      Object.fromEntries(this.unfinishedCodes.getState().map((code) => [code, interrupted])),
    );
  }

  /** Installs or updates a pack, and enables a new language if there is room. A failure keeps any older pack. */
  async installPack(code: string): Promise<void> {
    if (this.controllers.has(code)) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void =>
      this.setTransfer(code, { status: 'downloading', progress });
    this.controllers.set(code, controller);
    onProgress(0);
    try {
      await this.unfinishedCodes.update((codes) => [...new Set([...codes, code])]);
      const listing = (await fetchPackListings(this.services, signal)).find((pack) => pack.code === code);
      if (!listing) throw new PackError('unavailable', `The server lists no pack "${code}"`);
      const bytes = await downloadPack(this.services, listing, { signal, onProgress });
      if (!signal.aborted) await this.savePack(listing, bytes);
      await this.clearTransfer(code);
    } catch (error) {
      if (signal.aborted) await this.clearTransfer(code);
      else this.setTransfer(code, { status: 'failed', failure: getFailure(error) });
    } finally {
      this.controllers.delete(code);
    }
  }

  /** Stops a running download, or dismisses a failed one. */
  async cancelTransfer(code: string): Promise<void> {
    this.controllers.get(code)?.abort();
    await this.clearTransfer(code);
  }

  async removePack(code: string): Promise<void> {
    const { fileName } = this.selection.getState().installedPacks[code];
    await this.cancelTransfer(code);
    const isSaved = await this.selection.update((selection) => {
      const { [code]: removedPack, ...installedPacks } = selection.installedPacks;
      return disableLanguage({ ...selection, installedPacks }, code, this.services.bundledPack.code);
    });
    if (isSaved) await this.services.files.remove(fileName);
  }

  /** Repairs the bundled pack, and marks a missing or damaged download as failed. */
  async verifyActivePacks(): Promise<void> {
    for (const code of this.selection.getState().activeLanguages) {
      if (this.controllers.has(code) || (await this.isPackIntact(code))) continue;
      if (code === this.services.bundledPack.code) {
        await reinstallBundledPack(this.services);
        this.services.changeNotifier.notify();
      } else {
        this.setTransfer(code, { status: 'failed', failure: 'damaged' });
      }
    }
  }

  private async isPackIntact(code: string): Promise<boolean> {
    try {
      const bytes = await readPackBytes(this.services, code, this.selection.getState().installedPacks);
      return bytes !== null && openPack(bytes).language === code;
    } catch {
      return false;
    }
  }

  /** The new file has its own name, so the store's update is the single step that switches to it. */
  private async savePack({ code, version, sizeBytes }: PackListing, bytes: Uint8Array): Promise<void> {
    const { files, crypto, bundledPack } = this.services;
    const fileName = `${STORE_FILE_DIRECTORIES.packs}/${code}-${crypto.createUuid()}.pack`;
    const previousPack = this.selection.getState().installedPacks[code];
    await files.write(fileName, bytes).catch((error: unknown) => {
      throw new PackError('noSpace', `${fileName} could not be written`, error);
    });
    const isSaved = await this.selection.update((selection) => {
      const installedPacks = { ...selection.installedPacks, [code]: { version, fileName, sizeBytes } };
      const updated = { ...selection, installedPacks };
      return previousPack ? updated : enableLanguage(updated, code, bundledPack.code);
    });
    const unusedFileName = isSaved ? previousPack?.fileName : fileName;
    if (unusedFileName) await files.remove(unusedFileName);
    if (!isSaved) throw new PackError('noSpace', `The record of ${fileName} could not be saved`);
  }

  private setTransfer(code: string, transfer: PackTransfer | undefined): void {
    this.transfers.setState({ [code]: transfer });
  }

  private async clearTransfer(code: string): Promise<void> {
    this.setTransfer(code, undefined);
    await this.unfinishedCodes.update((codes) => codes.filter((unfinishedCode) => unfinishedCode !== code));
  }
}
