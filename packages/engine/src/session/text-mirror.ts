import { applyEdit } from './apply-edit';
import type { EditOperation, FieldSnapshot, FieldText, TextEdit, TextInputPort } from './host-port';

const EMPTY_TEXT: FieldText = { textBefore: '', selectedText: '', textAfter: '' };

/** In UTF-16 code units. Twice the longest shortcut expansion, which backspace must be able to undo. */
const MAX_RETAINED_LENGTH = 1000;

/** Whether `actual` and `expected` can be windows of different sizes on the same text. */
function isSameText(actual: FieldText, expected: FieldText): boolean {
  const beforeLength = Math.min(actual.textBefore.length, expected.textBefore.length);
  const afterLength = Math.min(actual.textAfter.length, expected.textAfter.length);
  // slice(-0) is the whole string, so an empty window matches only an empty one.
  return (
    actual.selectedText === expected.selectedText &&
    actual.textBefore.slice(-beforeLength) === expected.textBefore.slice(-beforeLength) &&
    actual.textAfter.slice(0, afterLength || undefined) ===
      expected.textAfter.slice(0, afterLength || undefined)
  );
}

function mergeContext(actual: FieldText, expected: FieldText): FieldText {
  const isTruncated = actual.textBefore.length < expected.textBefore.length;
  return isTruncated ? { ...actual, textBefore: expected.textBefore.slice(-MAX_RETAINED_LENGTH) } : actual;
}

/** Whether the text around the cursor after `edit` is known only to the host. */
function leavesKnownText(edit: EditOperation): boolean {
  return edit.type === 'performAction' || (edit.type === 'moveCursor' && edit.expectedText === '');
}

/**
 * The keyboard's copy of the text around the cursor, since reading the field is slow and can fail. It is the text
 * that the host last confirmed, with the edits that the host has not echoed yet applied on top.
 */
export class TextMirror {
  text: FieldText;
  /** False when the host cannot read the field: `text` then holds only what was typed since the last change. */
  isReadable: boolean;

  private readonly host: TextInputPort;
  private readonly sessionId: number;
  private confirmedText: FieldText;
  private confirmedEditNumber: number;
  private pendingEdits: TextEdit[] = [];

  constructor(host: TextInputPort, snapshot: FieldSnapshot) {
    this.host = host;
    this.sessionId = snapshot.sessionId;
    this.confirmedEditNumber = snapshot.editNumber;
    this.confirmedText = snapshot.text ?? EMPTY_TEXT;
    this.text = this.confirmedText;
    this.isReadable = snapshot.text !== null;
  }

  sendEdit(operation: EditOperation): void {
    const editNumber = this.confirmedEditNumber + this.pendingEdits.length + 1;
    const edit = { ...operation, sessionId: this.sessionId, editNumber };
    this.pendingEdits.push(edit);
    this.text = this.predictText(this.text, [edit]);
    this.host.applyEdit(edit);
  }

  /** Returns whether something other than the keyboard changed the text or moved the cursor. */
  reconcile({ sessionId, editNumber, text: actualText }: FieldSnapshot): boolean {
    if (sessionId !== this.sessionId || editNumber < this.confirmedEditNumber) return false;
    const echoedEdits = this.pendingEdits.splice(0, editNumber - this.confirmedEditNumber);
    const expectedText = this.predictText(this.confirmedText, echoedEdits);
    const isEcho = echoedEdits.length > 0;
    const isExpected = actualText ? isSameText(actualText, expectedText) : isEcho;

    if (isEcho && isExpected) {
      this.confirmedText = actualText ? mergeContext(actualText, expectedText) : expectedText;
    } else {
      this.confirmedText = actualText ?? EMPTY_TEXT;
      this.isReadable = actualText !== null;
    }
    this.confirmedEditNumber = editNumber;

    const text = this.predictText(this.confirmedText, this.pendingEdits);
    const hasChanged =
      !isExpected || text.textBefore !== this.text.textBefore || text.textAfter !== this.text.textAfter;
    if (hasChanged) this.text = text;
    return !isExpected;
  }

  private predictText(initialText: FieldText, edits: readonly TextEdit[]): FieldText {
    return edits.reduce(
      (text, edit) => (!this.isReadable && leavesKnownText(edit) ? EMPTY_TEXT : applyEdit(text, edit)),
      initialText,
    );
  }
}
