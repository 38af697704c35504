import type { Point } from '../geometry';
import { sumKeyWidths } from './create-key';
import type { Key, KeyRow, Layout } from './key';

export type Rectangle = Point & { readonly width: number; readonly height: number };

/** The rectangle is the key's visible face, without the gaps around it. */
export type KeyFrame = Rectangle & { readonly key: Key; readonly rowKind: KeyRow['kind'] };

export type LayoutSize = {
  readonly width: number;
  /** The height of all rows, the fifth row included. */
  readonly height: number;
  readonly horizontalGap?: number;
  readonly verticalGap?: number;
  /** The width of the empty area between the halves of a split layout. */
  readonly splitGap?: number;
};

/** The fifth row's height, as a fraction of another row's. */
export const FIFTH_ROW_HEIGHT_RATIO = 0.8;

/** Keeps a key that is centred on the midline in the left half despite rounding errors. */
const MIDLINE = 0.5 + 1e-6;

type Span = { readonly key: Key; readonly start: number; readonly end: number };

function getRowWeight(row: KeyRow): number {
  return row.kind === 'fifth' ? FIFTH_ROW_HEIGHT_RATIO : 1;
}

/** Each key's horizontal extent, in fractions of the keyboard's width. A split layout has two space keys. */
function getSpans(row: KeyRow, isSplit: boolean): Span[] {
  let end = (1 - sumKeyWidths(row.keys)) / 2;
  return row.keys.flatMap((key) => {
    const start = end;
    end += key.width;
    if (!isSplit || key.role !== 'space' || start > MIDLINE || end < MIDLINE) return [{ key, start, end }];
    return [
      { key, start, end: 0.5 },
      { key: { ...key, id: `${key.id}-right` }, start: 0.5, end },
    ];
  });
}

export function computeKeyFrames(layout: Layout, size: LayoutSize): KeyFrame[] {
  const { horizontalGap = 0, verticalGap = 0, splitGap = 0 } = size;
  const keysWidth = size.width - splitGap;
  const unitHeight = size.height / layout.rows.reduce((sum, row) => sum + getRowWeight(row), 0);
  let rowBottom = 0;
  return layout.rows.flatMap((row) => {
    const rowTop = rowBottom;
    rowBottom += unitHeight * getRowWeight(row);
    return getSpans(row, splitGap > 0).map(({ key, start, end }) => ({
      key,
      rowKind: row.kind,
      x: start * keysWidth + ((start + end) / 2 > MIDLINE ? splitGap : 0) + horizontalGap / 2,
      y: rowTop + verticalGap / 2,
      width: (end - start) * keysWidth - horizontalGap,
      height: rowBottom - rowTop - verticalGap,
    }));
  });
}

/** Zero inside the rectangle. */
export function getDistanceToRectangle({ x, y, width, height }: Rectangle, point: Point): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

/** A touch in a gap or outside the keyboard hits the nearest key. `frames` must not be empty. */
export function findNearestFrame(frames: readonly KeyFrame[], point: Point): KeyFrame {
  return frames.reduce((nearest, frame) =>
    getDistanceToRectangle(frame, point) < getDistanceToRectangle(nearest, point) ? frame : nearest,
  );
}
