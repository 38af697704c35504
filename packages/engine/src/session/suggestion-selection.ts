import { moveCursorOver } from './cursor-movement';
import type { Editor } from './editor';
import { acceptWord, announceWord, learnWord } from './learning';
import { isTrailingPunctuation } from './punctuation';
import { takeReplacedText } from './replaced-text';
import { expandShortcut, finishWord } from './separator-input';
import type { Suggestion } from './session-types';
import { getShortcutExpansion } from './shortcuts';
import { getWordEmoji } from './suggestion-strip';
import { replaceSwipedWord } from './swipe-input';
import { getLeadingSpace } from './word-insertion';

function addAutomaticSpace(editor: Editor): void {
  const nextCharacter = editor.mirror.text.textAfter.charAt(0);
  if (!editor.policy.isProse || isTrailingPunctuation(nextCharacter)) return;
  if (nextCharacter === ' ') {
    moveCursorOver(editor, ' ');
  } else {
    editor.insertText(' ');
    editor.lastAction = { type: 'automaticSpace' };
  }
}

function selectWord(editor: Editor, { text, kind }: Suggestion, timeMs: number): void {
  const { word, styledWordAfter, isAttached } = editor.getCursor();
  const { styledText, textBefore } = takeReplacedText(editor, text);
  const leadingSpace = word ? '' : getLeadingSpace(editor);

  moveCursorOver(editor, styledWordAfter);
  if (kind !== 'typed')
    editor.replaceText(styledText + styledWordAfter, leadingSpace + editor.applyStyle(text));
  editor.resetInput();
  addAutomaticSpace(editor);

  if (kind === 'typed') acceptWord(editor, text, timeMs);
  if (!isAttached) learnWord(editor, { word: text, textBefore: textBefore + leadingSpace, timeMs });
  announceWord(editor, text);
}

/** The emoji follows a complete word, and replaces an unfinished one such as "piz". */
function selectEmoji(editor: Editor, emoji: string, timeMs: number): void {
  moveCursorOver(editor, editor.getCursor().styledWordAfter);
  const { word, styledWord } = editor.getCursor();
  if (word && !getWordEmoji(editor, word).includes(emoji)) editor.replaceText(styledWord, emoji, emoji);
  else finishWord(editor, getLeadingSpace(editor) + emoji, null, timeMs);
  editor.resetInput();
}

export function selectSuggestion(editor: Editor, suggestion: Suggestion, timeMs: number): void {
  if (!editor.policy.allowsSuggestions) return;
  const { lastAction } = editor;
  if (suggestion.kind === 'emoji') {
    selectEmoji(editor, suggestion.text, timeMs);
  } else if (suggestion.kind === 'shortcut') {
    const expansion = getShortcutExpansion(editor);
    if (expansion) expandShortcut(editor, expansion, timeMs);
  } else if (lastAction.type === 'swipe') {
    replaceSwipedWord(editor, lastAction, suggestion.text, timeMs);
  } else {
    selectWord(editor, suggestion, timeMs);
  }
}
