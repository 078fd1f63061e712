import { setImmediate } from 'node:timers/promises';
import { billedAccountIds, termsOfShow } from '@contract/feedRules';
import { overAt, phaseOf } from '@contract/nights';
import { MINUTE_MS } from '@contract/time';
import type { Work } from '../context';
import { insertRows } from '../db/batches';
import type { Job } from '../jobs';
import type { StoredShow } from '../shows/storedShow';
import { cellOf } from './globe';
import type { FeedEntryRow } from './tables';

const ENTRIES_PER_DELETE = 200;

const entryOf = (show: StoredShow): FeedEntryRow => ({
  showId: show.id,
  cell: cellOf(show),
  startsAt: show.startsAt,
  overAt: overAt(show),
  lat: show.lat,
  lng: show.lng,
  hiddenOwnerId: show.hidden ? show.ownerId : null,
  version: show.version,
  rsvpCount: show.rsvpCount,
  terms: termsOfShow(show),
  billedIds: billedAccountIds(show).join(' '),
});

export function listInFeed({ db, now }: Work, shows: StoredShow[]): Promise<void> {
  return insertRows(db, 'feedEntries', shows.filter((show) => phaseOf(show, now()) !== 'past').map(entryOf));
}

async function dropSomePastEntries({ db, now }: Work): Promise<boolean> {
  const past = db
    .selectFrom('feedEntries')
    .select('showId')
    .where('overAt', '<', now())
    .limit(ENTRIES_PER_DELETE);
  const { numDeletedRows } = await db
    .deleteFrom('feedEntries')
    .where('showId', 'in', past)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export const dropPastEntriesJob: Job = {
  name: 'drop past shows from the feed index',
  everyMs: 5 * MINUTE_MS,
  async run(context, stopping) {
    while (!stopping.aborted && (await context.write(dropSomePastEntries))) await setImmediate();
  },
};
