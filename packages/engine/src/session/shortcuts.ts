import { getStyledSuffix } from '../fonts';
import { foldCase } from '../text';
import { normalizeText } from './cursor-context';
import type { Editor, Replacement } from './editor';
import { getLastToken } from './punctuation';
import type { TextShortcut } from './session-types';

const shortcutIndexes = new WeakMap<readonly TextShortcut[], ReadonlyMap<string, TextShortcut>>();

function getShortcutIndex(shortcuts: readonly TextShortcut[]): ReadonlyMap<string, TextShortcut> {
  const index =
    shortcutIndexes.get(shortcuts) ??
    new Map(shortcuts.map((shortcut) => [foldCase(normalizeText(shortcut.trigger)), shortcut]));
  shortcutIndexes.set(shortcuts, index);
  return index;
}

export function findShortcut(shortcuts: readonly TextShortcut[], text: string): TextShortcut | undefined {
  return getShortcutIndex(shortcuts).get(foldCase(text));
}

export function isTriggerPrefix(shortcuts: readonly TextShortcut[], text: string): boolean {
  const prefix = foldCase(text);
  return [...getShortcutIndex(shortcuts).keys()].some((trigger) => trigger.startsWith(prefix));
}

/** What a space would expand. A trigger is a whole token, such as ";addr", or a word after punctuation. */
export function getShortcutExpansion(editor: Editor): Replacement | null {
  const { textBefore, word, styledWordAfter, isAttached } = editor.getCursor();
  const isAtTokenEnd = styledWordAfter === '' && editor.mirror.text.selectedText === '';
  const wasUndone = editor.lastAction.type === 'shortcutUndo';
  if (!editor.policy.allowsShortcuts || editor.touchPoints === null || !isAtTokenEnd || wasUndone)
    return null;

  for (const trigger of [getLastToken(textBefore), isAttached ? '' : word].filter(Boolean)) {
    const shortcut = findShortcut(editor.options.shortcuts, trigger);
    if (!shortcut) continue;
    const original = getStyledSuffix(editor.mirror.text.textBefore, trigger.length);
    return { original, result: shortcut.expansion, correctedWord: null };
  }
  return null;
}
