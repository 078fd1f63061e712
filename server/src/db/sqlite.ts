import { accessSync, constants } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Engine } from './engine';

const LOCK_WAIT_MS = 15_000;
const COMMAND_LINE_POLL_MS = 1000;

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'local-gigs.sqlite');

/** Kysely prepares a statement for each run, which costs more than most of these queries do. */
export function reusingStatements(connection: Database.Database) {
  const statements = new LRUCache<string, Database.Statement>({
    max: 500,
    maxSize: 300_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => connection.prepare(sql),
  });
  return new SqliteDialect({
    database: { prepare: (sql) => statements.memo(sql), close: () => connection.close() },
  });
}

/** Each open connection holds a shared lock on the file, so the sole lock can be had only when there is none. */
export function isSqliteInUse(dataDir: string): boolean {
  const probe = new Database(sqliteFileIn(dataDir), { timeout: 0 });
  try {
    probe.exec('pragma locking_mode = exclusive; begin exclusive; rollback');
    return false;
  } catch (error) {
    return error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY';
  } finally {
    probe.close();
  }
}

export function sqliteEngine(dataDir: string): Engine {
  const writer = new Database(sqliteFileIn(dataDir), { timeout: LOCK_WAIT_MS });
  // SQLite opens a file that it may not write without complaint.
  accessSync(writer.name, constants.W_OK);
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  // A connection of its own lets reads go on while a long write is open.
  const reader = new Database(sqliteFileIn(dataDir), { readonly: true, timeout: LOCK_WAIT_MS });

  return {
    name: 'sqlite',
    reader: reusingStatements(reader),
    writer: reusingStatements(writer),
    begin: 'begin immediate',
    commit: 'commit',
    watchOthers(onWrite) {
      const timer = setInterval(onWrite, COMMAND_LINE_POLL_MS);
      return () => clearInterval(timer);
    },
  };
}
