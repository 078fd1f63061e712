import type { Dialect } from 'kysely';

/** All that differs between the two databases. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  reader: Dialect;
  writer: Dialect;
  /** Starts a transaction that holds the store's one write lock. */
  begin: string;
  commit: string;
  /** Calls back when another process may have written. Returns the way to stop. */
  watchOthers(onWrite: () => void): () => void;
}
