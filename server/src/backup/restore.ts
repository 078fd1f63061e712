import { existsSync, statSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { sqliteFileIn } from '../db/sqlite';
import { isStoreInUse, withStore } from '../db/store';
import type { Store } from '../db/store';
import { restartLog } from '../live/changeLog';
import type { Settings } from '../settings';
import { copyMedia, mediaFolderIn } from './copyMedia';
import { copyRows, tablesOf } from './copyRows';

const holdsAccounts = async ({ db }: Store) =>
  (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;

/** Opens a copy, since a backup from an older release is migrated and the backup itself must not change. */
async function withBackup(settings: Settings, backupDir: string, use: (backup: Store) => Promise<void>) {
  const dataDir = await mkdtemp(join(settings.dataDir, 'restoring-'));
  try {
    await copyFile(sqliteFileIn(backupDir), sqliteFileIn(dataDir));
    await chmod(sqliteFileIn(dataDir), 0o600);
    await withStore({ dataDir }, async (backup) => {
      const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(backup.db);
      if (rows[0]?.quick_check !== 'ok') throw new Error(`The database in ${backupDir} is damaged`);
      await use(backup);
    });
  } finally {
    await rm(dataDir, { recursive: true });
  }
}

export async function restore(settings: Settings, backupDir: string, { force = false }): Promise<void> {
  const database = statSync(sqliteFileIn(backupDir), { throwIfNoEntry: false });
  if (!database?.size || !existsSync(mediaFolderIn(backupDir)))
    throw new Error(`${backupDir} does not hold a whole backup`);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });

  const isInUse = await isStoreInUse(settings);
  await withStore(settings, async (store) => {
    if (!force && (await holdsAccounts(store))) {
      throw new Error('This store already holds accounts. Add --force to replace everything in it');
    }
    if (isInUse) throw new Error('A server is using this store. Stop it first');
    await withBackup(settings, backupDir, async (backup) => {
      const tables = await tablesOf(backup);
      await copyMedia(mediaFolderIn(backupDir), settings.mediaDir);
      await store.write(async (to) => {
        await copyRows(tables, backup.db, to);
        await restartLog(to, Date.now());
      });
    });
  });
}
