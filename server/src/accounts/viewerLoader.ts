import DataLoader from 'dataloader';
import type { Scope } from '../context';
import { preparedForKeys } from '../db/prepared';
import { latestChange } from '../live/changeLog';
import type { Viewer } from './sessions';

const SESSIONS_PER_QUERY = 32;

export interface CheckedViewer extends Viewer {
  /** Where the change log stood during the check. It spares the feed a trip of its own to the database. */
  latestChangeId: number | null;
}

const selectViewers = preparedForKeys<CheckedViewer>((db, tokenHashes) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'accountType', 'isModerator', 'hidden', 'tokenHash'])
    .select(latestChange(db).as('latestChangeId'))
    .where('tokenHash', 'in', tokenHashes),
);

/** Finds the user behind a token's hash. Requests that arrive together share one query; nothing is remembered. */
export function viewerLoader({ db }: Scope) {
  return new DataLoader<string, CheckedViewer | undefined>(
    async (tokenHashes) => {
      const viewers = await selectViewers(db, tokenHashes);
      return tokenHashes.map((tokenHash) => viewers.find((viewer) => viewer.tokenHash === tokenHash));
    },
    { cache: false, maxBatchSize: SESSIONS_PER_QUERY, batchScheduleFn: setImmediate },
  );
}
