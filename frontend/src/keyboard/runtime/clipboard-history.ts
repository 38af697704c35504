import type { KeyboardServices } from '@/services';
import { addClip, markClipSeen, removeExpiredClips } from '@/storage/database/clip-repository';

import type { KeyboardStore } from './keyboard-state';
import type { StorageSync } from './storage-sync';

/** Longer clips are documents, which would cost the keyboard's process too much memory. */
const MAX_CLIP_LENGTH = 20_000;

/** Copies the system clipboard into the history, while the user has turned that on. */
export class ClipboardHistory {
  constructor(
    private readonly services: KeyboardServices,
    private readonly store: KeyboardStore,
    private readonly storage: StorageSync,
    private readonly allowsHistory: () => boolean,
  ) {}

  /** Expires old clips, and offers a new one in the strip. */
  async handleFieldStart(): Promise<void> {
    if (!this.isEnabled()) return;
    await this.storage.runDatabaseTask(removeExpiredClips);
    // iOS asks the user on every read of the pasteboard, so there only the clipboard panel reads it.
    if (this.services.device.platform === 'android')
      this.store.setState({ offeredClip: await this.recordClip() });
  }

  /** Resolves to the text on the clipboard if it was added to the history, and otherwise to null. */
  async recordClip(): Promise<string | null> {
    // A clipboard that the system refuses to read counts as empty.
    const clip = this.isEnabled() ? await this.services.clipboard.readClip().catch(() => null) : null;
    if (!clip || clip.isSensitive || clip.text.length > MAX_CLIP_LENGTH) return null;
    const isAllowed = this.allowsHistory() && clip.text.trim() !== '';
    let addedText: string | null = null;
    await this.storage.runDatabaseTask(async (database) => {
      // Each clip is considered once, so one that was deleted, has expired or was seen in a private field stays out.
      if (!(await markClipSeen(database, clip.text)) || !isAllowed) return;
      await addClip(database, clip.text);
      addedText = clip.text;
    });
    return addedText;
  }

  private isEnabled(): boolean {
    const { preferences, environment } = this.store.getState();
    return preferences.clipboardHistory && environment.hasFullAccess;
  }
}
