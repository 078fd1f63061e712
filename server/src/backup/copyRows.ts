import { sql } from 'kysely';
import { insertRows } from '../db/batches';
import type { Store } from '../db/store';
import type { Db, Tables } from '../db/tables';

const ROWS_PER_READ = 2000;

/** In the order that they were made, so that each comes after those it refers to. */
export async function tablesOf(sqliteStore: Store): Promise<(keyof Tables)[]> {
  const query = sql<{
    name: keyof Tables;
  }>`select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*' order by rowid`;
  return (await query.execute(sqliteStore.db)).rows.map(({ name }) => name);
}

/** Replaces every row in `to` with those in `from`. Either may be SQLite or PostgreSQL. */
export async function copyRows(tables: (keyof Tables)[], from: Db, to: Db): Promise<void> {
  for (const table of tables.toReversed()) await to.deleteFrom(table).execute();
  for (const table of tables) {
    const rows = [];
    for await (const row of from.selectFrom(table).selectAll().stream(ROWS_PER_READ)) {
      if (rows.push(row) === ROWS_PER_READ) await insertRows(to, table, rows.splice(0));
    }
    await insertRows(to, table, rows);
  }
}
