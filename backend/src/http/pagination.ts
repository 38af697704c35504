import type { Page } from '@keyloom/contracts/api';
import type { z } from 'zod';

import { HttpError } from './http-error';

/** Encodes the sort key of a page's last row as an opaque cursor. */
export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key in `cursor`, or undefined for the first page. Throws a 400 for a malformed cursor. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new HttpError(400, 'invalid_cursor', 'cursor must be a nextCursor value from the same list.');
  }
}

/** Builds a page from a query for `limit + 1` rows. The extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(getSortKey(items[limit - 1])) : null };
}
