import { useCallback, useEffect, useMemo, useState } from 'react';

import { useCommonServices } from '@/services/services-context';
import {
  addExpression,
  listExpressions,
  loadEmojiTones,
  removeExpression,
  saveEmojiTone,
  type ExpressionKey,
} from '@/storage/database/expression-repository';
import type { KeyboardDatabase } from '@/storage/database/keyboard-database';
import type { AvatarGif } from '@/storage/models/avatar-gif';
import type { SkinTone } from '@/storage/models/settings';

import { DeviceContent } from '../device-content';
import type { TonePreferences } from '../emoji/skin-tones';
import { getSystemEmojiVersion } from '../emoji/system-emoji-version';
import type { EmojiExpression, Expression } from '../expression';
import { decodeExpression, encodeExpression } from './stored-expression';

type StoredState = {
  recents: ExpressionKey[];
  favorites: ExpressionKey[];
  variantsByBase: Record<string, string>;
};

type LibraryOptions = {
  database: KeyboardDatabase;
  avatarGifs: readonly AvatarGif[];
  defaultTone: SkinTone;
  /** Called when the database cannot be read or written. It must be a stable function. */
  onStorageError: () => void;
};

/** Everything on the device that the user can pick from, and their choices. Lists are newest first. */
export type ExpressionLibrary = {
  isLoaded: boolean;
  content: DeviceContent;
  avatarGifs: readonly AvatarGif[];
  recents: readonly Expression[];
  favorites: readonly Expression[];
  tonePreferences: TonePreferences;
  isFavorite(expression: Expression): boolean;
  addRecent(expression: Expression): Promise<void>;
  toggleFavorite(expression: Expression): Promise<void>;
  rememberTone(emoji: EmojiExpression): Promise<void>;
  reload(): Promise<void>;
};

const EMPTY_STATE: StoredState = { recents: [], favorites: [], variantsByBase: {} };

function isSameKey(first: ExpressionKey, second: ExpressionKey): boolean {
  return first.type === second.type && first.value === second.value;
}

async function readStoredState(database: KeyboardDatabase): Promise<StoredState> {
  return {
    recents: await listExpressions(database, 'recent'),
    favorites: await listExpressions(database, 'favorite'),
    variantsByBase: await loadEmojiTones(database),
  };
}

export function useExpressionLibrary(options: LibraryOptions): ExpressionLibrary {
  const { database, avatarGifs, defaultTone, onStorageError } = options;
  const { device, changeNotifier } = useCommonServices();
  const [content] = useState(() => new DeviceContent(getSystemEmojiVersion(device)));
  const [state, setState] = useState<StoredState | null>(null);
  const { recents: recentKeys, favorites: favoriteKeys, variantsByBase } = state ?? EMPTY_STATE;

  const reload = useCallback(
    () =>
      readStoredState(database).then(setState, () => {
        setState((current) => current ?? EMPTY_STATE);
        onStorageError();
      }),
    [database, onStorageError],
  );

  useEffect(() => {
    void reload();
    return changeNotifier.subscribe(reload);
  }, [changeNotifier, reload]);

  const decodeKeys = useCallback(
    (keys: ExpressionKey[]) => keys.flatMap((key) => decodeExpression(key, content, avatarGifs) ?? []),
    [content, avatarGifs],
  );
  const recents = useMemo(() => decodeKeys(recentKeys), [decodeKeys, recentKeys]);
  const favorites = useMemo(() => decodeKeys(favoriteKeys), [decodeKeys, favoriteKeys]);
  const tonePreferences = useMemo(() => ({ defaultTone, variantsByBase }), [defaultTone, variantsByBase]);

  /** Shows a change once it is stored. */
  const applyWrite = useCallback(
    (write: Promise<void>, getChanges: (current: StoredState) => Partial<StoredState>) =>
      write.then(
        () => setState((current) => current && { ...current, ...getChanges(current) }),
        onStorageError,
      ),
    [onStorageError],
  );

  function isFavorite(expression: Expression): boolean {
    return favoriteKeys.some((key) => isSameKey(key, encodeExpression(expression)));
  }

  const addRecent = useCallback(
    (expression: Expression) => {
      const newKey = encodeExpression(expression);
      // A listed item keeps its position until the next load, so that repeated taps hit the same item.
      return applyWrite(addExpression(database, 'recent', newKey), (current) =>
        current.recents.some((key) => isSameKey(key, newKey))
          ? {}
          : { recents: [newKey, ...current.recents] },
      );
    },
    [applyWrite, database],
  );

  function toggleFavorite(expression: Expression): Promise<void> {
    const toggledKey = encodeExpression(expression);
    const isAdding = !isFavorite(expression);
    return applyWrite(
      (isAdding ? addExpression : removeExpression)(database, 'favorite', toggledKey),
      (current) => {
        const otherKeys = current.favorites.filter((key) => !isSameKey(key, toggledKey));
        return { favorites: isAdding ? [toggledKey, ...otherKeys] : otherKeys };
      },
    );
  }

  function rememberTone({ baseText, text }: EmojiExpression): Promise<void> {
    return applyWrite(saveEmojiTone(database, baseText, text), (current) => ({
      variantsByBase: { ...current.variantsByBase, [baseText]: text },
    }));
  }

  return {
    isLoaded: state !== null,
    content,
    avatarGifs,
    recents,
    favorites,
    tonePreferences,
    isFavorite,
    addRecent,
    toggleFavorite,
    rememberTone,
    reload,
  };
}
