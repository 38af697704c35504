import {
  CLDR_ANNOTATIONS,
  CLDR_CHARACTERS,
  CLDR_DERIVED_ANNOTATIONS,
  EMOJIBASE,
} from '../recipes/source-packages';
import type { InputDirectory } from './input-directory';

export type EmojiAnnotation = {
  readonly emoji: string;
  readonly name: string;
  readonly keywords: readonly string[];
};

type AnnotationTable = { annotations: Record<string, { default?: string[]; tts?: string[] }> };
type EmojibaseEntry = { emoji: string; type: number; version: number; group?: number; order?: number };

/** Newer emoji are missing from the fonts of many phones. */
const MAXIMUM_EMOJI_VERSION = 15;
const COMPONENT_GROUP = 2;
const EMOJI_PRESENTATION_TYPE = 1;

/** Parses a CLDR exemplar set such as "[a b {ch} \u200C x-z]" to its characters. */
export function parseExemplarSet(exemplarSet: string): Set<string> {
  const characters = exemplarSet
    .replace(/\\u([0-9a-f]{4})/gi, (_, code: string) => String.fromCharCode(Number.parseInt(code, 16)))
    .replace(/(\p{L})-(\p{L})/gu, (_, first: string, last: string) => {
      const length = last.charCodeAt(0) - first.charCodeAt(0) + 1;
      return String.fromCharCode(...Array.from({ length }, (_, index) => first.charCodeAt(0) + index));
    });
  return new Set(characters.match(/[\p{L}\p{M}]/gu));
}

export function readAlphabet(inputs: InputDirectory, locale: string): Set<string> {
  type Characters = { main: Record<string, { characters: { exemplarCharacters: string } }> };
  const { main } = inputs.readJson<Characters>(CLDR_CHARACTERS, `main/${locale}/characters.json`);
  return parseExemplarSet(main[locale].characters.exemplarCharacters);
}

/** Fully qualified emoji without skin tones, in Unicode's display order. */
function readEmojiList(inputs: InputDirectory): string[] {
  return inputs
    .readJson<EmojibaseEntry[]>(EMOJIBASE, 'en/data.json')
    .filter(({ version, group }) => version <= MAXIMUM_EMOJI_VERSION && group !== undefined)
    .filter(({ group }) => group !== COMPONENT_GROUP)
    .sort((first, second) => Number(first.order) - Number(second.order))
    .map(({ emoji, type }) =>
      type === EMOJI_PRESENTATION_TYPE ? emoji.replace(/^(.)\ufe0f$/u, '$1') : emoji,
    );
}

export function readEmojiAnnotations(inputs: InputDirectory, locale: string): EmojiAnnotation[] {
  const base = inputs.readJson<{ annotations: AnnotationTable }>(
    CLDR_ANNOTATIONS,
    `annotations/${locale}/annotations.json`,
  );
  const derived = inputs.readJson<{ annotationsDerived: AnnotationTable }>(
    CLDR_DERIVED_ANNOTATIONS,
    `annotationsDerived/${locale}/annotations.json`,
  );
  const table = { ...derived.annotationsDerived.annotations, ...base.annotations.annotations };
  return readEmojiList(inputs).map((emoji) => {
    const annotation = table[emoji.replaceAll('\ufe0f', '')];
    return { emoji, name: annotation?.tts?.[0] ?? '', keywords: annotation?.default ?? [] };
  });
}
