import type { Point } from '../geometry';
import type { Editor } from './editor';
import { splitElision } from './elision';
import { getLastToken } from './punctuation';
import { isTriggerPrefix } from './shortcuts';
import { getTypedCharacters } from './word-prediction';

function canResolveTouch(editor: Editor, text: string): boolean {
  const { settings, language, shortcuts } = editor.options;
  const { word, textBefore, styledWordAfter, isAttached } = editor.getCursor();
  return (
    settings.autocorrect &&
    editor.policy.allowsAutocorrect &&
    // The letter after a backspace is taken as touched, so that any letter can be retyped.
    !editor.isAfterBackspace &&
    !isAttached &&
    styledWordAfter === '' &&
    // Composition keys do not continue a word's spelling.
    language.rules.syllables === null &&
    ![word, getLastToken(textBefore)].some((prefix) => isTriggerPrefix(shortcuts, prefix + text))
  );
}

/** The letter for a touch on the key of `text`. A touch at the key's edge may go to a more likely neighbour. */
export function resolveTouch(editor: Editor, text: string, point: Point | undefined): string {
  if (!point || !canResolveTouch(editor, text)) return text;
  const { predictor, language, geometry } = editor.options;
  const { word } = editor.getCursor();
  const [prefix] = splitElision(word, language);
  const characters = [...getTypedCharacters(editor, word).slice(prefix.length), { character: text, point }];
  return predictor.resolveTouch({ characters, geometry });
}
