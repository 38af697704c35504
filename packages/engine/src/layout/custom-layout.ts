import type { Language } from '../languages';
import { splitKeys } from './create-key';
import { getLetterLayout } from './letter-layouts';
import { ARRANGEMENT_ROWS, ARRANGEMENTS, type Arrangement } from './letter-layouts/arrangements';

export type KeySwap = readonly [firstKeyId: string, secondKeyId: string];

/** A user's changes to one language's letters. It stores swaps, not rows, so no value can lose a letter. */
export type CustomLayout = {
  /** Null selects the language's standard arrangement. */
  readonly arrangement: Arrangement | null;
  readonly swaps: readonly KeySwap[];
};

export const STANDARD_LAYOUT: CustomLayout = { arrangement: null, swaps: [] };

export function getArrangements(language: Language): readonly Arrangement[] {
  return language.script === 'Latin' ? ARRANGEMENTS : [];
}

/** Letters that the language adds to a to z stay at the end of their row. */
function arrangeRows(standardRows: string[][], arrangement: Arrangement): string[][] {
  return ARRANGEMENT_ROWS[arrangement].map((row, rowIndex) => [
    ...splitKeys(row),
    ...standardRows[rowIndex].filter((letter) => !/[a-z']/.test(letter)),
  ]);
}

function applySwap(rows: string[][], [first, second]: KeySwap): string[][] {
  const keyIds = rows.flat();
  if (!keyIds.includes(first) || !keyIds.includes(second)) return rows;
  return rows.map((row) => row.map((keyId) => (keyId === first ? second : keyId === second ? first : keyId)));
}

/** The ids of the letter keys, row by row. A swap that names an absent key is ignored. */
export function getLetterRows(
  language: Language,
  { arrangement, swaps }: CustomLayout = STANDARD_LAYOUT,
): string[][] {
  const standardRows = getLetterLayout(language).rows.map((row) => splitKeys(row));
  const isArranged = arrangement !== null && getArrangements(language).includes(arrangement);
  return swaps.reduce(applySwap, isArranged ? arrangeRows(standardRows, arrangement) : standardRows);
}

/** Swaps two keys. The result holds the shortest list of swaps, so it never outgrows the key count. */
export function swapKeys(language: Language, customLayout: CustomLayout, swap: KeySwap): CustomLayout {
  const targetKeyIds = applySwap(getLetterRows(language, customLayout), swap).flat();
  let keyIds = getLetterRows(language, { ...customLayout, swaps: [] }).flat();
  const swaps: KeySwap[] = [];
  targetKeyIds.forEach((targetKeyId, index) => {
    if (keyIds[index] === targetKeyId) return;
    const nextSwap: KeySwap = [keyIds[index], targetKeyId];
    swaps.push(nextSwap);
    [keyIds] = applySwap([keyIds], nextSwap);
  });
  return { ...customLayout, swaps };
}
