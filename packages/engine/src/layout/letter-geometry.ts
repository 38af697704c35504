import type { LetterGeometry, Point } from '../geometry';
import type { Key, KeyOption, Layout } from './key';
import { computeKeyFrames, FIFTH_ROW_HEIGHT_RATIO, type KeyFrame, type LayoutSize } from './key-frames';

const LETTER_PATTERN = /^[\p{L}\p{M}]$/u;

function getLetters({ action }: KeyOption): string[] {
  return action.type === 'character' && LETTER_PATTERN.test(action.text) ? [action.text] : [];
}

export function isLetterKey(key: Key): boolean {
  return getLetters(key).length > 0;
}

/** The frames of a letter layout's letter keys, in the coordinates of `LetterGeometry`. */
export function computeLetterFrames(layout: Layout): KeyFrame[] {
  const rows = layout.rows.filter((row) => row.kind === 'letters');
  if (rows.length === 0) throw new RangeError(`layout.layer must be "letters", received "${layout.layer}"`);
  return computeKeyFrames({ ...layout, rows }, { width: 1, height: 1 }).filter(({ key }) => isLetterKey(key));
}

export function getLetterGeometry(layout: Layout): LetterGeometry {
  const frames = computeLetterFrames(layout);
  const keys = frames.map(({ key, x, y, width, height }) => ({
    letter: key.id,
    alternates: key.alternates.flatMap(getLetters),
    x: x + width / 2,
    y: y + height / 2,
  }));
  return { keyWidth: frames[0].width, keyHeight: frames[0].height, keys };
}

/** Converts a point in the coordinates of `computeKeyFrames` to those of `LetterGeometry`. */
export function toLetterPoint(layout: Layout, size: LayoutSize, point: Point): Point {
  const { width, height, splitGap = 0 } = size;
  const letterRowCount = layout.rows.filter((row) => row.kind === 'letters').length;
  const rowsAbove = layout.rows[0].kind === 'fifth' ? FIFTH_ROW_HEIGHT_RATIO : 0;
  const rowHeight = height / (rowsAbove + letterRowCount + 1);
  return {
    x: (point.x > width / 2 ? point.x - splitGap : point.x) / (width - splitGap),
    y: (point.y / rowHeight - rowsAbove) / letterRowCount,
  };
}
