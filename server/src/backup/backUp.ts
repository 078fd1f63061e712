import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { sqliteFileIn } from '../db/sqlite';
import { requireStore, withStore } from '../db/store';
import type { Store } from '../db/store';
import type { Settings } from '../settings';
import { copyMedia, mediaFolderIn } from './copyMedia';
import { copyRows, tablesOf } from './copyRows';

/** Writes the database as it stands at one instant, as a SQLite file, without holding up any writer. */
async function snapshot(store: Store, dataDir: string) {
  if (store.engine === 'sqlite')
    return void (await sql`vacuum into ${sqliteFileIn(dataDir)}`.execute(store.db));

  await withStore({ dataDir }, async (copy) => {
    const tables = await tablesOf(copy);
    const oneInstant = store.db.transaction().setIsolationLevel('repeatable read');
    await oneInstant.execute((from) => copy.write((to) => copyRows(tables, from, to)));
  });
}

export async function backUp(settings: Settings, backupDir: string): Promise<void> {
  requireStore(settings);
  if (!existsSync(settings.mediaDir))
    throw new Error(`There is no media folder at ${settings.mediaDir}; check MEDIA_DIR`);
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  if ((await readdir(backupDir)).length > 0) throw new Error(`${backupDir} is not empty; name a new folder`);

  // The database is taken first, so that all its files exist, and moved in last, so that it marks a whole backup.
  const unfinished = join(backupDir, 'unfinished');
  await mkdir(unfinished);
  try {
    await withStore(settings, (store) => snapshot(store, unfinished));
    await copyMedia(settings.mediaDir, mediaFolderIn(unfinished));
    for (const pathIn of [mediaFolderIn, sqliteFileIn]) await rename(pathIn(unfinished), pathIn(backupDir));
  } finally {
    await rm(unfinished, { recursive: true });
  }
}
