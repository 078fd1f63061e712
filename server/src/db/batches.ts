import { setImmediate } from 'node:timers/promises';
import type { InsertObject } from 'kysely';
import type { Db, Tables } from './tables';

const BATCH_SIZE = 200;

/** Walks a long list in slices, and lets other requests run between them. */
export async function* batchesOf<Item>(items: readonly Item[], size = BATCH_SIZE): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + size);
  }
}

export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly InsertObject<Tables, Table>[],
): Promise<void> {
  for await (const batch of batchesOf(rows)) await db.insertInto(table).values(batch).execute();
}
