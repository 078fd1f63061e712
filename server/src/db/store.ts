import { existsSync } from 'node:fs';
import { CompiledQuery, Kysely } from 'kysely';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { isSqliteInUse, sqliteEngine, sqliteFileIn } from './sqlite';
import type { Db, Tables } from './tables';

export interface Store {
  engine: Engine['name'];
  /** For reading only. */
  db: Db;
  write<Result>(job: (transaction: Db) => Promise<Result>): Promise<Result>;
  /** Gives a turn to a worker thread that writes on a connection of its own, so that this thread never waits on its lock. */
  writeElsewhere<Result>(job: () => Promise<Result>): Promise<Result>;
  /** Calls back after any process has written. Returns the way to stop. */
  watchWrites(onWrite: () => void): () => void;
  close(): Promise<void>;
}

type StoreAddress = Pick<Settings, 'dataDir'> & Partial<Pick<Settings, 'databaseUrl'>>;

function storeOn(engine: Engine): Store {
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
        return result;
      } catch (error) {
        // A full disk or a lost connection has ended the transaction already.
        await run('rollback').catch(() => undefined);
        throw error;
      }
    });

  async function inTurn<Result>(write: () => Promise<Result>) {
    const turn = lastWrite.then(write);
    lastWrite = turn.catch(() => undefined);
    const result = await turn;
    for (const watcher of watchers) watcher();
    return result;
  }

  return {
    engine: engine.name,
    db: reader,
    write: (job) => inTurn(() => transact(job)),
    writeElsewhere: inTurn,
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

// Loaded on demand, so that a SQLite server does not carry the driver.
const postgres = () => import('./postgres');

function cannotOpen({ databaseUrl, dataDir }: StoreAddress, cause: unknown): never {
  const { message, code } = Object(cause);
  const where = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
  throw new Error(`Cannot open the database ${where}: ${message || code}`, { cause });
}

/** Opens the database, making it if need be, and brings it to this release's format. */
export async function openStore(address: StoreAddress): Promise<Store> {
  const { databaseUrl, dataDir } = address;
  let store: Store | undefined;
  try {
    store = storeOn(databaseUrl ? (await postgres()).postgresEngine(databaseUrl) : sqliteEngine(dataDir));
    await migrate(store);
    return store;
  } catch (cause) {
    await store?.close();
    cannotOpen(address, cause);
  }
}

export async function withStore(address: StoreAddress, use: (store: Store) => Promise<void>): Promise<void> {
  const store = await openStore(address);
  await use(store).finally(() => store.close());
}

/** Keeps a command that was run without the server's settings from making a new, empty store. */
export function requireStore({ databaseUrl, dataDir }: StoreAddress): void {
  if (databaseUrl || existsSync(sqliteFileIn(dataDir))) return;
  throw new Error(`There is no store in ${dataDir}; give the server’s DATA_DIR or DATABASE_URL`);
}

/** Ask before opening the store, since this process would count too. */
export async function isStoreInUse(address: StoreAddress): Promise<boolean> {
  const { databaseUrl, dataDir } = address;
  try {
    return databaseUrl ? await (await postgres()).isPostgresInUse(databaseUrl) : isSqliteInUse(dataDir);
  } catch (cause) {
    cannotOpen(address, cause);
  }
}
