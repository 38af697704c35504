import type { KeyboardIconName } from '@/keyboard/ui/keyboard-icon';

import type { Expression } from '../expression';

export type CellKind = 'emoji' | 'symbol' | 'face' | 'picture' | 'gif' | 'sticker';

export type GridSection = {
  id: string;
  title: string;
  hidesTitleWhenAlone?: boolean;
  /** Stands for the title in the category bar. */
  icon?: KeyboardIconName;
  expressions: readonly Expression[];
  /** Rows of each cell kind beyond this number are cut. */
  maximumRowCount?: number;
  /** Shown beside the title when rows were cut. */
  showAll?: { label: string; onPress: () => void };
  /** Adds a row of loading placeholders after the expressions. */
  placeholderKind?: CellKind;
  /** Adds a row with a message and a button after the expressions. */
  notice?: { message: string; actionLabel: string; onPress: () => void };
};

export type GridRow = { key: string; sectionId: string; top: number; height: number } & (
  | { type: 'header'; title: string; action: GridSection['showAll'] }
  | { type: 'cells'; cellWidth: number; expressions: readonly Expression[] }
  | { type: 'placeholders'; cellWidth: number; count: number }
  | { type: 'notice'; notice: NonNullable<GridSection['notice']> }
);

export type GridSize = { width: number; height: number };

type CellSize = { columnCount: number; width: number; height: number };

const MINIMUM_TOUCH_SIZE = 44;
const HEADER_HEIGHT = 26;
/** In a shorter grid, sections with `showAll` shrink so that several are in view. */
const SHORT_GRID_HEIGHT = 320;
const SHORT_ACTION_HEADER_HEIGHT = 32;
const SHORT_SQUARE_SIZE = 68;

/** `height` is fixed where given. Other cells are square, and shrink so that a whole row fits in the grid. */
const CELL_METRICS: Record<CellKind, { minimumWidth: number; height?: number }> = {
  emoji: { minimumWidth: MINIMUM_TOUCH_SIZE, height: MINIMUM_TOUCH_SIZE },
  symbol: { minimumWidth: MINIMUM_TOUCH_SIZE, height: MINIMUM_TOUCH_SIZE },
  face: { minimumWidth: 120, height: 48 },
  picture: { minimumWidth: 100 },
  gif: { minimumWidth: 100 },
  sticker: { minimumWidth: 76 },
};

export function getCellKind(expression: Expression): CellKind {
  if (expression.type === 'art') return expression.kind;
  return expression.type === 'avatar' ? 'gif' : expression.type;
}

function measureCells(kind: CellKind, gridWidth: number, maximumSquareSize: number): CellSize {
  const { minimumWidth, height } = CELL_METRICS[kind];
  const columnCount = Math.max(
    1,
    Math.floor(gridWidth / minimumWidth),
    height ? 0 : Math.ceil(gridWidth / maximumSquareSize),
  );
  const width = gridWidth / columnCount;
  return { columnCount, width, height: height ?? Math.round(width) };
}

function groupByCellKind(expressions: readonly Expression[]): Map<CellKind, Expression[]> {
  const groups = new Map<CellKind, Expression[]>();
  for (const expression of expressions) {
    const kind = getCellKind(expression);
    const group = groups.get(kind) ?? [];
    group.push(expression);
    groups.set(kind, group);
  }
  return groups;
}

/** Returns the section's rows with `top` unset. */
function createSectionRows(section: GridSection, size: GridSize, hasHeader: boolean): GridRow[] {
  const { id: sectionId, placeholderKind, notice } = section;
  const isCondensed = section.showAll !== undefined && size.height < SHORT_GRID_HEIGHT;
  const maximumRowCount = isCondensed ? 1 : (section.maximumRowCount ?? Infinity);
  const fittingSquareSize = Math.max(MINIMUM_TOUCH_SIZE, size.height - HEADER_HEIGHT);
  const squareSize = isCondensed ? Math.min(SHORT_SQUARE_SIZE, fittingSquareSize) : fittingSquareSize;
  const rows: GridRow[] = [];
  const createFrame = (name: string | number, height: number) => ({
    key: `${sectionId}-${name}`,
    sectionId,
    top: 0,
    height,
  });
  let isCut = false;
  for (const [kind, expressions] of groupByCellKind(section.expressions)) {
    const { columnCount, width, height } = measureCells(kind, size.width, squareSize);
    const shownCount = Math.min(expressions.length, maximumRowCount * columnCount);
    isCut ||= shownCount < expressions.length;
    for (let index = 0; index < shownCount; index += columnCount) {
      const rowExpressions = expressions.slice(index, index + columnCount);
      rows.push({
        ...createFrame(rows.length, height),
        type: 'cells',
        cellWidth: width,
        expressions: rowExpressions,
      });
    }
  }
  if (placeholderKind) {
    const { columnCount, width, height } = measureCells(placeholderKind, size.width, squareSize);
    const rowCount = rows.length > 0 ? 1 : Math.min(maximumRowCount, Math.ceil(size.height / height));
    for (let index = 0; index < rowCount; index += 1) {
      rows.push({
        ...createFrame(rows.length, height),
        type: 'placeholders',
        cellWidth: width,
        count: columnCount,
      });
    }
  }
  if (notice) rows.push({ ...createFrame('notice', MINIMUM_TOUCH_SIZE + 8), type: 'notice', notice });
  if (!hasHeader) return rows;

  const action = isCut ? section.showAll : undefined;
  // The height does not depend on `action`, so rows stay in position when placeholders become results.
  const actionHeaderHeight = isCondensed ? SHORT_ACTION_HEADER_HEIGHT : MINIMUM_TOUCH_SIZE;
  const headerFrame = createFrame('header', section.showAll ? actionHeaderHeight : HEADER_HEIGHT);
  return [{ ...headerFrame, type: 'header', title: section.title, action }, ...rows];
}

/** Flows the sections into rows of as many columns as `size.width` holds. */
export function layOutGrid(sections: readonly GridSection[], size: GridSize): GridRow[] {
  const rows = sections.flatMap((section) =>
    createSectionRows(section, size, sections.length > 1 || !section.hidesTitleWhenAlone),
  );
  for (let index = 1; index < rows.length; index += 1) {
    rows[index].top = rows[index - 1].top + rows[index - 1].height;
  }
  return rows;
}

/** Returns the index of the row at `offset`, or of the nearest row. */
export function findRowIndex(rows: readonly GridRow[], offset: number): number {
  const index = rows.findIndex((row) => row.top + row.height > offset);
  return index === -1 ? rows.length - 1 : index;
}
