import { readFact, writeFact } from './facts';
import { columnTypesOn, key, required } from './migration';
import type { Migration } from './migration';
import { createFirstFormat } from './migrations/first';
import type { Store } from './store';

/** Format N is what the first N migrations build. A released one is never edited: add the next. */
const MIGRATIONS: Migration[] = [createFirstFormat];

export function migrate(store: Store): Promise<void> {
  const types = columnTypesOn(store.engine);
  return store.write(async (db) => {
    await db.schema
      .createTable('storeFacts')
      .ifNotExists()
      .addColumn('name', types.text, key)
      .addColumn('value', types.text, required)
      .execute();

    const format = Number((await readFact(db, 'format')) ?? 0);
    if (format === MIGRATIONS.length) return;
    if (format > MIGRATIONS.length) {
      throw new Error(
        `it was written by a newer release (format ${format}; this one reads up to ${MIGRATIONS.length}). Upgrade local-gigs`,
      );
    }
    for (const migration of MIGRATIONS.slice(format)) await migration(db.schema, types);
    await writeFact(db, 'format', String(MIGRATIONS.length));
  });
}
