import DataLoader from 'dataloader';
import type { Scope } from '../context';
import { prepared } from '../db/prepared';
import type { Viewer } from './sessions';

const SESSIONS_PER_QUERY = 32;

const selectViewersBy = Array.from({ length: SESSIONS_PER_QUERY + 1 }, (_, length) =>
  prepared<readonly string[], Viewer>((db, bind) => {
    const tokenHashes = Array.from({ length }, (_, index) => bind((hashes) => hashes[index] ?? ''));
    return db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['id', 'accountType', 'isModerator', 'hidden', 'tokenHash'])
      .where('tokenHash', 'in', tokenHashes);
  }),
);

/** Finds the user behind a token's hash. Requests that arrive together share one query; nothing is remembered. */
export function viewerLoader({ db }: Scope) {
  return new DataLoader<string, Viewer | undefined>(
    async (tokenHashes) => {
      const viewers = await selectViewersBy[tokenHashes.length]?.(db, tokenHashes);
      return tokenHashes.map((tokenHash) => viewers?.find((viewer) => viewer.tokenHash === tokenHash));
    },
    { cache: false, maxBatchSize: SESSIONS_PER_QUERY, batchScheduleFn: setImmediate },
  );
}
