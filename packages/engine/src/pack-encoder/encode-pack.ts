import { toWordKey, type PackContent } from '../pack';
import { EMOJI_SEPARATOR } from '../pack/language-pack';
import type { PackMetadata } from '../pack/pack-format';
import { encodeNgrams } from './encode-ngrams';
import { encodeStringTable, encodeText } from './encode-strings';
import { encodeWords } from './encode-words';
import { trainLetterModel } from './train-letter-model';
import { writeSections } from './write-sections';

function joinEmoji({ emojiByKeyword, language }: PackContent): Map<string, string> {
  return new Map(
    [...emojiByKeyword]
      .filter(([, emoji]) => emoji.length > 0)
      .map(([keyword, emoji]) => [toWordKey(keyword, language), emoji.join(EMOJI_SEPARATOR)]),
  );
}

/**
 * Produces the uncompressed bytes that `openPack` reads. Equal content gives equal bytes.
 * @throws RangeError if a word is repeated or malformed, or an n-gram names a word that is not listed
 */
export function encodePack(content: PackContent): Uint8Array {
  const { language } = content;
  const { trie, wordFlags, irregularCasings, words } = encodeWords(content.words, language);
  const metadata: PackMetadata = {
    language: content.language,
    version: content.version,
    attribution: content.attribution,
    spelling: content.spelling,
    wordCount: words.length,
    alphabet: trie.alphabet,
  };
  const keys = words.map(({ key }) => key);
  const casings = encodeStringTable(irregularCasings);
  const emoji = encodeStringTable(joinEmoji(content));
  return writeSections({
    metadata: encodeText(JSON.stringify(metadata)),
    nodes: trie.nodes,
    wordCosts: trie.wordCosts,
    bestCosts: trie.bestCosts,
    wordFlags,
    letterCosts: trainLetterModel(keys, trie.symbolByLetter),
    ...encodeNgrams(content.ngrams, words),
    casingOffsets: casings.offsets,
    casingText: casings.text,
    emojiOffsets: emoji.offsets,
    emojiText: emoji.text,
  });
}
