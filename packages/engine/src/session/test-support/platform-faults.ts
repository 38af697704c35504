import type { HostFaults } from '../../test-support';
import { splitGraphemes } from '../../text';
import type { FieldText } from '..';

/** iOS gives the text from about the last sentence or line break. */
function readCurrentSentence(text: FieldText): FieldText {
  return { ...text, textBefore: /[^.!?\n]*[.!?\n]*\s*$/.exec(text.textBefore)?.[0] ?? '' };
}

function readNearestCharacters({ textBefore, selectedText, textAfter }: FieldText): FieldText {
  return {
    textBefore: splitGraphemes(textBefore).slice(-8).join(''),
    selectedText,
    textAfter: splitGraphemes(textAfter).slice(0, 8).join(''),
  };
}

export const READABLE_HOSTS: readonly (readonly [name: string, faults: HostFaults])[] = [
  ['immediate echoes', {}],
  ['late echoes (Android)', { echoDelay: 3 }],
  ['no echoes until the end', { echoDelay: Infinity }],
  ['context cut at the sentence (iOS)', { readText: readCurrentSentence }],
  ['late echoes of 8 characters', { echoDelay: 2, readText: readNearestCharacters }],
];

export const UNREADABLE_HOSTS: readonly (readonly [name: string, faults: HostFaults])[] = [
  ['null context', { readText: () => null }],
  ['late echoes of null context', { echoDelay: 3, readText: () => null }],
];
