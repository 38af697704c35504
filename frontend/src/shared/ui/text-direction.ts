const RIGHT_TO_LEFT_LETTER_PATTERN = /[\u0590-\u08ff]/;

/** Wraps `text` in a Unicode isolate, so that its own first letter sets its direction inside another text. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Keeps a left-to-right text, such as an English message or a trigger, in its order in a mirrored layout. */
export function isolateLeftToRightText(text: string): string {
  return RIGHT_TO_LEFT_LETTER_PATTERN.test(text) ? text : text.split('\n').map(isolateDirection).join('\n');
}
