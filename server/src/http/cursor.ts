import type { ZodType } from 'zod';
import { invalid } from './failure';

/** The sort key of the last row that the client has, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, keySchema: ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'The cursor must be the nextCursor of an earlier page' });
  }
}

/** Cuts a page from `limit + 1` rows; the extra one only shows that there is more. */
export function pageOf<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
