import { access, constants, mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { openStore } from './db/store';
import type { Store } from './db/store';
import type { Db } from './db/tables';
import { openLog } from './log';
import { loggingPushSender } from './notices/pushSender';
import type { PushSender } from './notices/pushSender';
import { openGazetteer } from './places/gazetteer';
import type { Gazetteer } from './places/gazetteer';
import type { Settings } from './settings';

/** What a rule needs in order to read. A Context is one, and so is a Work. */
export interface Scope {
  db: Db;
  now: () => number;
  settings: Settings;
  gazetteer: Gazetteer;
  pushSender: PushSender;
  log: Logger;
}

/** A Scope inside a write: its `db` is the transaction. */
export interface Work extends Scope {
  afterCommit(action: () => unknown): void;
}

export interface Context extends Scope {
  store: Store;
  /** Writes run one at a time, across processes too, so a job must not wait on files or the network. */
  write<Result>(job: (work: Work) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function ensureWritable(folder: string) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (cause) {
    throw new Error(`Cannot write to the folder ${folder}; check DATA_DIR and MEDIA_DIR`, { cause });
  }
}

export async function openContext(
  settings: Settings,
  given: Partial<Pick<Scope, 'now' | 'pushSender'>> = {},
): Promise<Context> {
  await ensureWritable(settings.dataDir);
  await ensureWritable(settings.mediaDir);
  const log = openLog(settings.logLevel);
  const { now = Date.now, pushSender = loggingPushSender(log) } = given;
  const store = await openStore(settings);
  const scope: Scope = { db: store.db, now, settings, gazetteer: openGazetteer(settings), pushSender, log };

  return {
    ...scope,
    store,
    async write(job) {
      const actions: (() => unknown)[] = [];
      const result = await store.write((db) =>
        job({ ...scope, db, afterCommit: (action) => actions.push(action) }),
      );
      for (const action of actions) {
        Promise.resolve()
          .then(action)
          .catch((err: unknown) => log.error({ err }, 'A step after a write failed'));
      }
      return result;
    },
    async close() {
      await store.close();
      scope.gazetteer.close();
    },
  };
}
