import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Coordinates } from '@contract/geo';
import { taggedBandIds } from '@contract/shows';
import { DAY_MS, HOUR_MS } from '@contract/time';
import type { Work } from '../context';
import { insertRows } from '../db/batches';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Job } from '../jobs';
import type { StoredShow } from '../shows/storedShow';

const KEPT_MS = 3 * DAY_MS;
const CHANGES_PER_PRUNE = 5000;

/** Says whom a change concerns, as the show was and as it became. The show itself is read when it is sent. */
export interface ShowChange {
  kind: 'created' | 'updated' | 'rsvp';
  showId: string;
  spots: Coordinates[];
  accountIds: string[];
}

/** An `account` change makes that user's streams check their session and rights again. */
export type Change = ShowChange | { kind: 'notice' } | { kind: 'account'; userId: string };
export type LoggedChange = Change & { id: number };

export function describeChange(kind: ShowChange['kind'], show: StoredShow, before = show): ShowChange {
  const hasMoved = before.lat !== show.lat || before.lng !== show.lng;
  const accountsOf = (state: StoredShow) => [
    state.ownerId,
    state.venueId ?? state.ownerId,
    ...taggedBandIds(state),
  ];
  return {
    kind,
    showId: show.id,
    spots: (hasMoved ? [show, before] : [show]).map(({ lat, lng }) => ({ lat, lng })),
    accountIds: [...new Set([show, before].flatMap(accountsOf))],
  };
}

export const latestChange = (db: Db) =>
  db.selectFrom('changes').select('id').orderBy('id', 'desc').limit(sql.lit(1));
const selectLatest = prepared(latestChange);

export async function latestChangeId(db: Db): Promise<number> {
  return (await selectLatest(db, undefined))[0]?.id ?? 0;
}

/** Returns the id of the last one. */
export async function recordChanges({ db, now }: Work, changes: Change[]): Promise<number> {
  let id = await latestChangeId(db);
  await insertRows(
    db,
    'changes',
    changes.map((change) => ({ id: ++id, change: JSON.stringify(change), createdAt: now() })),
  );
  return id;
}

/** Starts the log again past any id that was ever given out, so that every client loads afresh. */
export async function restartLog(db: Db, now: number): Promise<void> {
  // Ids rise by less than one a millisecond, so the clock is ahead of those that a backup lacks.
  const id = Math.max(now, (await latestChangeId(db)) + 1);
  const placeholder: Change = { kind: 'notice' };
  await db.deleteFrom('changes').execute();
  await insertRows(db, 'changes', [{ id, change: JSON.stringify(placeholder), createdAt: now }]);
}

export async function changesBetween(db: Db, firstId: number, lastId: number): Promise<LoggedChange[]> {
  const rows = await db
    .selectFrom('changes')
    .select(['id', 'change'])
    .where('id', '>=', firstId)
    .where('id', '<=', lastId)
    .orderBy('id')
    .execute();
  return rows.map(({ id, change }) => ({ ...JSON.parse(change), id }));
}

/** The latest change always stays, since the next id follows from it. */
async function pruneOldest({ db, now }: Work): Promise<boolean> {
  const oldest = db
    .selectFrom('changes')
    .select('id')
    .where('id', '<', await latestChangeId(db))
    .orderBy('id')
    .limit(CHANGES_PER_PRUNE);
  const { numDeletedRows } = await db
    .deleteFrom('changes')
    .where('id', 'in', oldest)
    .where('createdAt', '<', now() - KEPT_MS)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export const pruneChangesJob: Job = {
  name: 'prune the change log',
  everyMs: HOUR_MS,
  async run(context, stopping) {
    while (!stopping.aborted && (await context.write(pruneOldest))) await setImmediate();
  },
};
