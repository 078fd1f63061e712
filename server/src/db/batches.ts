import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { prepared } from './prepared';
import type { Db, Tables } from './tables';

const BATCH_SIZE = 200;
const VALUES_KEPT_COMPILED = 30_000;

/** Walks a long list in slices, and lets other requests run between them. */
export async function* batchesOf<Item>(items: readonly Item[], size = BATCH_SIZE): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + size);
  }
}

const insertOf = (table: string, columns: string[], rowCount: number) =>
  prepared<object[], unknown>((db, bind) => {
    const valuesAt = (index: number) => columns.map((column) => bind((rows) => Object(rows[index])[column]));
    const rows = Array.from({ length: rowCount }, (_, index) => sql`(${sql.join(valuesAt(index))})`);
    const insert = sql`insert into ${sql.table(table)} (${sql.join(columns.map(sql.ref))}) values ${sql.join(rows)}`;
    return { compile: () => insert.compile(db) };
  });

const inserts = new LRUCache<string, ReturnType<typeof insertOf>>({ maxSize: VALUES_KEPT_COMPILED });

export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for await (const batch of batchesOf(rows)) {
    const shape = `${table} ${batch.length}`;
    const insert = inserts.get(shape) ?? insertOf(table, columns, batch.length);
    inserts.set(shape, insert, { size: batch.length * columns.length });
    await insert(db, batch);
  }
}
