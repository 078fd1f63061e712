import type { Me } from '@contract/accounts';
import { saveListings } from '../calendars/venueLink';
import type { Work } from '../context';
import { batchesOf } from '../db/batches';
import { setMediaUses } from '../media/attachments';
import { endSeries } from '../series/openSeries';
import { findShows, selectShows } from '../shows/queries';
import { countRsvp, saveShows } from '../shows/save';
import type { StoredShow } from '../shows/storedShow';
import { recheckStreams } from './sessions';
import { requireUser, toMe } from './users';

const SHOWS_PER_STEP = 100;

async function* showsIn(work: Work, rows: { showId: string }[]): AsyncGenerator<StoredShow[]> {
  for await (const batch of batchesOf(rows, SHOWS_PER_STEP)) {
    const ids = batch.map(({ showId }) => showId);
    yield [...(await findShows(work, ids)).values()];
  }
}

/** The names on a show stay as plain text; only the links to the account go. */
const withoutAccount = (show: StoredShow, userId: string): StoredShow => ({
  ...show,
  lineup: show.lineup.map((act) => (act.userId === userId ? { ...act, userId: null } : act)),
  ...(show.venueId === userId && { venueId: null, venueAccepted: false }),
});

async function cancelFutureShows(work: Work, ownerId: string) {
  await endSeries(work, 'ownerId', ownerId);
  const shows = await selectShows(work, (all) =>
    all.where('ownerId', '=', ownerId).where('startsAt', '>', work.now()),
  );
  const cancellations = shows.map((before) => ({ before, after: { ...before, cancelled: true } }));
  await saveListings(work, cancellations);
}

export async function deleteAccount(work: Work, userId: string): Promise<Me> {
  const { db } = work;
  const user = await requireUser(work, userId);
  const attended = await db.deleteFrom('rsvps').where('userId', '=', userId).returning('showId').execute();
  const linked = await db
    .selectFrom('showBands')
    .select('showId')
    .where('userId', '=', userId)
    .union(db.selectFrom('shows').select('id as showId').where('ownerId', '=', userId))
    .union(db.selectFrom('shows').select('id as showId').where('venueId', '=', userId))
    .execute();

  await cancelFutureShows(work, userId);
  // Sessions, saves, follows and all else that belongs to the account go with its row.
  await db.deleteFrom('users').where('id', '=', userId).execute();
  await setMediaUses(work, [{ holderId: userId, urls: [] }]);
  await recheckStreams(work, userId);

  for await (const shows of showsIn(work, attended)) {
    for (const show of shows) await countRsvp(work, show, -1);
  }
  for await (const shows of showsIn(work, linked)) {
    const edits = shows.map((before) => ({ before, after: withoutAccount(before, userId) }));
    await saveShows(work, edits);
  }
  return toMe(user);
}
