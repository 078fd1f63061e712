import { CompiledQuery, Kysely } from 'kysely';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { sqliteEngine } from './sqlite';
import type { Db, Tables } from './tables';

export interface Store {
  engine: Engine['name'];
  /** For reading only. */
  db: Db;
  write<Result>(job: (transaction: Db) => Promise<Result>): Promise<Result>;
  /** Calls back after any process has written. Returns the way to stop. */
  watchWrites(onWrite: () => void): () => void;
  close(): Promise<void>;
}

export async function openStore(settings: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Store> {
  const engine = settings.databaseUrl
    ? (await import('./postgres')).postgresEngine(settings.databaseUrl)
    : sqliteEngine(settings.dataDir);
  const reader = new Kysely<Tables>({ dialect: engine.reader });
  const writer = new Kysely<Tables>({ dialect: engine.writer });
  const watchers = new Set<() => void>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  const transact = <Result>(job: (transaction: Db) => Promise<Result>) =>
    writer.connection().execute(async (connection) => {
      const run = (sql: string) => connection.executeQuery(CompiledQuery.raw(sql));
      try {
        await run(engine.begin);
        const result = await job(connection);
        await run(engine.commit);
        for (const watcher of watchers) watcher();
        return result;
      } catch (error) {
        // A full disk or a lost connection has ended the transaction already.
        await run('rollback').catch(() => undefined);
        throw error;
      }
    });

  return {
    engine: engine.name,
    db: reader,
    write(job) {
      const result = lastWrite.then(() => transact(job));
      lastWrite = result.catch(() => undefined);
      return result;
    },
    watchWrites(onWrite) {
      watchers.add(onWrite);
      const stopWatchingOthers = engine.watchOthers(onWrite);
      return () => {
        watchers.delete(onWrite);
        stopWatchingOthers();
      };
    },
    async close() {
      await lastWrite;
      await reader.destroy();
      await writer.destroy();
    },
  };
}
