import { Socket } from 'node:net';
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Engine } from './engine';

const WRITE_LOCK = 0x67696773;
const CHANNEL = 'local_gigs_write';
const LISTEN = `listen ${CHANNEL}`;
const CONNECT_TIMEOUT_MS = 5000;
const RELISTEN_MS = 1000;
const READERS = 10;
const READ_SILENCE_MS = 12_000;
const WRITE_SILENCE_MS = 120_000;

// A lost connection also fails the query that was using it, and that is where it is reported.
const reportedElsewhere = () => undefined;

/** Unlike a query time-out, this ends the connection, so that no half-done transaction is left on it. */
const socketEndedAfter = (silenceMs: number) => () => {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy());
};

/** Each running server keeps one connection whose last statement was LISTEN. */
export async function isPostgresInUse(connectionString: string): Promise<boolean> {
  const probe = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  const listeners = 'select from pg_stat_activity where datname = current_database() and query = $1';
  return (await probe.query(listeners, [LISTEN]).finally(() => probe.end())).rows.length > 0;
}

export function postgresEngine(connectionString: string): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = { connectionString, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };

  function pooled(options: pg.PoolConfig) {
    const pool = new pg.Pool({ ...config, ...options });
    pool.on('error', reportedElsewhere).on('connect', (client) => client.on('error', reportedElsewhere));
    return new PostgresDialect({ pool, cursor: Cursor });
  }

  function watchOthers(onWrite: () => void) {
    let listener: pg.Client | undefined;
    function listen() {
      if (listener) return;
      const client = (listener = new pg.Client(config));
      const drop = () => {
        if (listener === client) listener = undefined;
        void client.end();
      };
      client.on('notification', onWrite).on('error', drop);
      // Writes made while nobody listened are caught up at once.
      client
        .connect()
        .then(() => client.query(LISTEN))
        .then(onWrite, drop);
    }
    listen();
    const timer = setInterval(listen, RELISTEN_MS);
    return () => {
      clearInterval(timer);
      void listener?.end();
    };
  }

  return {
    name: 'postgres',
    reader: pooled({ max: READERS, stream: socketEndedAfter(READ_SILENCE_MS) }),
    writer: pooled({
      max: 1,
      stream: socketEndedAfter(WRITE_SILENCE_MS),
      // Frees the write lock if this process freezes while it holds it.
      idle_in_transaction_session_timeout: WRITE_SILENCE_MS,
    }),
    begin: `begin; select pg_advisory_xact_lock(${WRITE_LOCK})`,
    commit: `notify ${CHANNEL}; commit`,
    watchOthers,
  };
}
