import { decode } from '@msgpack/msgpack';
import { gunzipSync } from 'node:zlib';
import type { Recipe } from '../recipes/recipes';
import { SUBTITLE_RANKS, WORDFREQ, WORLD_ALPHABETS } from '../recipes/source-packages';
import type { Distribution } from '../vocabulary/distribution';
import type { InputDirectory } from './input-directory';

const WORDFREQ_DIRECTORY = 'site-packages/wordfreq/data';
/** No pack reaches further into a list, even after its typos are dropped. */
const MAXIMUM_WORD_COUNT = 220_000;

/** The file is a header followed by lists of words; the list at index i has a frequency of -i centibels. */
export function parseWordfreqList(file: Uint8Array): Distribution {
  const [, ...buckets] = decode(gunzipSync(file)) as [header: unknown, ...buckets: string[][]];
  const frequencies: Distribution = new Map();
  for (const [index, words] of buckets.entries()) {
    if (frequencies.size >= MAXIMUM_WORD_COUNT) break;
    for (const word of words) frequencies.set(word, 10 ** (-index / 100));
  }
  return frequencies;
}

export function readWordfreqList(inputs: InputDirectory, listName: string | undefined): Distribution {
  if (listName === undefined) return new Map();
  const hasLargeList = inputs
    .listFiles(WORDFREQ, WORDFREQ_DIRECTORY)
    .includes(`large_${listName}.msgpack.gz`);
  const fileName = `${hasLargeList ? 'large' : 'small'}_${listName}.msgpack.gz`;
  return parseWordfreqList(inputs.readFile(WORDFREQ, `${WORDFREQ_DIRECTORY}/${fileName}`));
}

/** Lists of words without counts, most frequent first. Most come from film subtitles. */
export function readRankedLists(inputs: InputDirectory, recipe: Recipe): string[][] {
  const lists: string[][] = [];
  if (recipe.subtitleRanks) {
    lists.push(inputs.readText(SUBTITLE_RANKS, `build/resources/${recipe.subtitleRanks}.txt`).split(/\r?\n/));
  }
  if (recipe.worldAlphabets) {
    lists.push(
      inputs.readText(WORLD_ALPHABETS, `data/freq/top1000/${recipe.worldAlphabets}.txt`).split(/\r?\n/),
    );
  }
  if (recipe.zxcvbn) lists.push(inputs.readJson<string[]>(recipe.zxcvbn, 'src/commonWords.json'));
  return lists;
}
