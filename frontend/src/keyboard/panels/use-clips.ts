import { useEffect, useState } from 'react';

import { listClips, removeClip, setClipPinned, type SavedClip } from '@/storage/database/clip-repository';
import type { KeyboardDatabase } from '@/storage/database/keyboard-database';

import { useKeyboardRuntime } from '../runtime/runtime-context';

type Clips = {
  /** Null while they load. */
  clips: readonly SavedClip[] | null;
  togglePin(clip: SavedClip): void;
  remove(clip: SavedClip): void;
};

/** The clipboard history, including whatever is on the system clipboard now. */
export function useClips(): Clips {
  const runtime = useKeyboardRuntime();
  const [clips, setClips] = useState<readonly SavedClip[] | null>(null);

  useEffect(() => {
    let loadedClips: readonly SavedClip[] = [];
    // A failure is reported by the task, and ends the loading state with an empty list.
    void runtime.storage
      .runDatabaseTask(async (database) => {
        await runtime.clipboardHistory.recordClip();
        loadedClips = await listClips(database);
      })
      .then(() => setClips(loadedClips));
  }, [runtime]);

  function changeClips(change: (database: KeyboardDatabase) => Promise<void>): void {
    void runtime.storage.runDatabaseTask(async (database) => {
      await change(database);
      setClips(await listClips(database));
    });
  }

  return {
    clips,
    togglePin: ({ text, isPinned }) => changeClips((database) => setClipPinned(database, text, !isPinned)),
    remove: ({ text }) => changeClips((database) => removeClip(database, text)),
  };
}
