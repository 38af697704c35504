import type { LexiconEntry } from '../model';

/** One interpretation of the input: a word, or two words around a missed space. */
export type Reading = {
  readonly entries: readonly LexiconEntry[];
  /** The negative logarithm of the score. */
  readonly languageCost: number;
  /** `languageCost` plus the cost of the typing errors. Readings are ranked by it. */
  readonly cost: number;
  /** Whether a word separator may apply this reading. */
  readonly isCorrectionTarget: boolean;
};

export function compareReadings(first: Reading, second: Reading): number {
  return first.cost - second.cost;
}

export function addCost(reading: Reading, cost: number): Reading {
  const { entries, languageCost, isCorrectionTarget } = reading;
  return { entries, languageCost, cost: reading.cost + cost, isCorrectionTarget };
}

export function getErrorCost({ cost, languageCost }: Reading): number {
  return cost - languageCost;
}

export function getReadingKey({ entries }: Reading): string {
  return entries.length === 1 ? entries[0].key : entries.map(({ key }) => key).join(' ');
}
