import type { SavedTexts } from '@/storage/models/saved-texts';

import {
  type CustomKeyDraft,
  getTriggerKey,
  LIMITS,
  type RuleName,
  type ShortcutDraft,
  type SnippetDraft,
} from './saved-text-rules';

export type SavedTextKind = keyof SavedTexts;

/** Replaces the item with `id` by `changes`, or appends a new item when `id` is undefined. */
function saveItem<Item extends { id: number }>(
  items: Item[],
  id: number | undefined,
  changes: Partial<Item>,
  createItem: (newId: number) => Item,
): Item[] {
  if (id !== undefined) return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
  return [...items, createItem(Math.max(0, ...items.map((item) => item.id)) + 1)];
}

export function saveShortcut(texts: SavedTexts, draft: ShortcutDraft, id?: number): SavedTexts {
  const createdAt = new Date().toISOString();
  return {
    ...texts,
    shortcuts: saveItem(texts.shortcuts, id, draft, (newId) => ({ ...draft, id: newId, createdAt })),
  };
}

export function saveSnippet(texts: SavedTexts, draft: SnippetDraft, id?: number): SavedTexts {
  const createdAt = new Date().toISOString();
  return {
    ...texts,
    snippets: saveItem(texts.snippets, id, draft, (newId) => ({ ...draft, id: newId, createdAt })),
  };
}

export function saveCustomKey(texts: SavedTexts, draft: CustomKeyDraft, id?: number): SavedTexts {
  const customKeys = saveItem(texts.customKeys, id, draft, (newId) => ({
    ...draft,
    id: newId,
    position: newId,
  }));
  return { ...texts, customKeys };
}

export function deleteSavedText(texts: SavedTexts, kind: SavedTextKind, id: number): SavedTexts {
  return { ...texts, [kind]: texts[kind].filter((item) => item.id !== id) };
}

/** The first rule over whole lists that `texts` breaks. */
export function findBrokenRule({ shortcuts, snippets, customKeys }: SavedTexts): RuleName | undefined {
  const fifthRowKeyCount = customKeys.filter(({ slot }) => slot === 'fifthRow').length;
  if (new Set(shortcuts.map(({ trigger }) => getTriggerKey(trigger))).size < shortcuts.length)
    return 'triggerTaken';
  if (shortcuts.length > LIMITS.maxShortcutCount) return 'shortcutCount';
  if (snippets.length > LIMITS.maxSnippetCount) return 'snippetCount';
  if (fifthRowKeyCount > LIMITS.maxFifthRowKeyCount) return 'fifthRowKeyCount';
  if (customKeys.length - fifthRowKeyCount > LIMITS.maxLongPressKeyCount) return 'longPressKeyCount';
  return undefined;
}
