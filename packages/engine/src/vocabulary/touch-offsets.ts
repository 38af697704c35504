import type { Point } from '../geometry';
import type { TouchOffsetRow } from './vocabulary-rows';

/** The overall offset reaches half of the observed mean after this many touches. */
const OVERALL_PRIOR_COUNT = 30;
/** A key's offset is halfway between the overall offset and its own mean after this many touches. */
const LETTER_PRIOR_COUNT = 20;
/** In key sizes. A larger offset would move a touch at a key's centre close to the next key. */
const MAX_OFFSET = 0.3;

export function addTouchOffsetRows(row: TouchOffsetRow, other: TouchOffsetRow | undefined): TouchOffsetRow {
  if (!other) return row;
  return {
    letter: row.letter,
    sampleCount: row.sampleCount + other.sampleCount,
    sumX: row.sumX + other.sumX,
    sumY: row.sumY + other.sumY,
  };
}

function estimateOffset(sum: number, sampleCount: number, prior: number, priorCount: number): number {
  const mean = (sum + prior * priorCount) / (Math.max(0, sampleCount) + priorCount);
  return Math.max(-MAX_OFFSET, Math.min(MAX_OFFSET, mean));
}

function estimatePoint(row: TouchOffsetRow | undefined, prior: Point, priorCount: number): Point {
  if (!row) return prior;
  return {
    x: estimateOffset(row.sumX, row.sampleCount, prior.x, priorCount),
    y: estimateOffset(row.sumY, row.sampleCount, prior.y, priorCount),
  };
}

/** Where this person's touches land relative to the key centres. */
export class TouchOffsets {
  private readonly rowByLetter = new Map<string, TouchOffsetRow>();
  private overallRow: TouchOffsetRow | undefined;

  addSamples(row: TouchOffsetRow): void {
    this.rowByLetter.set(row.letter, addTouchOffsetRows(row, this.rowByLetter.get(row.letter)));
    this.overallRow = addTouchOffsetRows(row, this.overallRow);
  }

  /** In key widths and key heights. */
  getOffset(letter: string): Point {
    const overallOffset = estimatePoint(this.overallRow, { x: 0, y: 0 }, OVERALL_PRIOR_COUNT);
    return estimatePoint(this.rowByLetter.get(letter), overallOffset, LETTER_PRIOR_COUNT);
  }
}
