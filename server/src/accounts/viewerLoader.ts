import DataLoader from 'dataloader';
import type { Scope } from '../context';
import { preparedForKeys } from '../db/prepared';
import type { Viewer } from './sessions';

const SESSIONS_PER_QUERY = 32;

const selectViewers = preparedForKeys<Viewer>((db, tokenHashes) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'accountType', 'isModerator', 'hidden', 'tokenHash'])
    .where('tokenHash', 'in', tokenHashes),
);

/** Finds the user behind a token's hash. Requests that arrive together share one query; nothing is remembered. */
export function viewerLoader({ db }: Scope) {
  return new DataLoader<string, Viewer | undefined>(
    async (tokenHashes) => {
      const viewers = await selectViewers(db, tokenHashes);
      return tokenHashes.map((tokenHash) => viewers.find((viewer) => viewer.tokenHash === tokenHash));
    },
    { cache: false, maxBatchSize: SESSIONS_PER_QUERY, batchScheduleFn: setImmediate },
  );
}
