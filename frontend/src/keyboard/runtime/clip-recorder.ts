import type { Clipboard } from '@/services/clipboard';
import { addClip } from '@/storage/database/clip-repository';
import type { KeyboardDatabase } from '@/storage/database/keyboard-database';

/** Longer clips are documents, which would cost the keyboard's process too much memory. */
export const MAX_CLIP_LENGTH = 20_000;

/** Copies the system clipboard into the history. */
export class ClipRecorder {
  /** Each clip is considered once, so one that was deleted, has expired or was seen in a private field stays out. */
  private lastClipText: string | null = null;

  constructor(private readonly clipboard: Clipboard) {}

  async recordClip(database: KeyboardDatabase, allowsHistory: boolean): Promise<void> {
    const clip = await this.clipboard.readClip();
    if (!clip || clip.isSensitive || clip.text.length > MAX_CLIP_LENGTH) return;
    if (clip.text === this.lastClipText) return;
    this.lastClipText = clip.text;
    if (allowsHistory && clip.text.trim() !== '') await addClip(database, clip.text);
  }
}
