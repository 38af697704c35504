import type { Point } from '@keyloom/engine/geometry';
import { getDistanceToRectangle, type Rectangle } from '@keyloom/engine/layout';

import { clamp } from '@/shared/clamp';

const MAX_COLUMN_COUNT = 5;
const EDGE_MARGIN = 3;
const KEY_GAP = 6;
const PADDING = 4;
const CELL_WIDTH = 42;
/** Wide enough for an entry such as `.com`. */
const WIDE_CELL_WIDTH = 54;
const CELL_HEIGHT = 44;
const PREVIEW_OVERHANG = 7;
const PREVIEW_MAX_WIDTH = 68;
const PREVIEW_HEIGHT = 54;

export type PopupLayout = {
  readonly frame: Rectangle;
  /** One cell per option, in the key area's coordinates. The first is nearest to the key. */
  readonly cells: readonly Rectangle[];
};

function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves `frame` inside `bounds`: iOS clips whatever a keyboard draws outside its own view. */
function confineFrame(frame: Rectangle, bounds: Rectangle): Rectangle {
  return {
    ...frame,
    x: clamp(frame.x, bounds.x + EDGE_MARGIN, bounds.x + bounds.width - frame.width - EDGE_MARGIN),
    y: clamp(frame.y, bounds.y + EDGE_MARGIN, bounds.y + bounds.height - frame.height - EDGE_MARGIN),
  };
}

/** The bubble that shows a pressed character above the finger. */
export function computePreviewFrame(key: Rectangle, bounds: Rectangle, scale: number): Rectangle {
  const width = Math.min(key.width + 2 * PREVIEW_OVERHANG, PREVIEW_MAX_WIDTH * scale);
  const height = Math.min(PREVIEW_HEIGHT * scale, key.y - bounds.y);
  return confineFrame(
    { x: getCenter(key).x - width / 2, y: key.y - KEY_GAP - height, width, height },
    bounds,
  );
}

export function computePopupLayout(
  key: Rectangle,
  labels: readonly string[],
  bounds: Rectangle,
  scale: number,
): PopupLayout {
  const rowCount = Math.ceil(labels.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(labels.length / rowCount);
  const inset = 2 * (PADDING + EDGE_MARGIN);
  const preferredWidth = labels.some((label) => label.length > 2) ? WIDE_CELL_WIDTH : CELL_WIDTH;
  const cellWidth = Math.min(preferredWidth * scale, (bounds.width - inset) / columnCount);
  const cellHeight = Math.min(CELL_HEIGHT * scale, (bounds.height - inset) / rowCount);
  const height = rowCount * cellHeight + 2 * PADDING;
  const keyCenterX = getCenter(key).x;
  const frame = confineFrame(
    {
      // The middle column is centred over the key.
      x: keyCenterX - (Math.floor((columnCount - 1) / 2) + 0.5) * cellWidth - PADDING,
      y: key.y - KEY_GAP - height,
      width: columnCount * cellWidth + 2 * PADDING,
      height,
    },
    bounds,
  );

  const cells = Array.from({ length: rowCount * columnCount }, (_, index) => ({
    x: frame.x + PADDING + (index % columnCount) * cellWidth,
    y: frame.y + PADDING + Math.floor(index / columnCount) * cellHeight,
    width: cellWidth,
    height: cellHeight,
  }));
  // Options fill the row above the key first, outwards from the key.
  const firstRowY = key.y - KEY_GAP - cellHeight / 2;
  const getRowDistance = (cell: Rectangle) => Math.abs(getCenter(cell).y - firstRowY);
  const getColumnDistance = (cell: Rectangle) => Math.abs(getCenter(cell).x - keyCenterX - 1);
  cells.sort((a, b) => getRowDistance(a) - getRowDistance(b) || getColumnDistance(a) - getColumnDistance(b));
  // The other rows read from left to right, which keeps a pair of brackets in order.
  const otherCells = cells
    .slice(columnCount, labels.length)
    .sort((a, b) => getRowDistance(a) - getRowDistance(b) || a.x - b.x);
  return { frame, cells: [...cells.slice(0, columnCount), ...otherCells] };
}

export function findNearestCellIndex({ cells }: PopupLayout, point: Point): number {
  const distances = cells.map((cell) => getDistanceToRectangle(cell, point));
  return distances.indexOf(Math.min(...distances));
}
