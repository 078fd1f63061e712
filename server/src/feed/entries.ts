import { setImmediate } from 'node:timers/promises';
import { termsOfShow } from '@contract/feedRules';
import { overAt, phaseOf } from '@contract/nights';
import { MINUTE_MS } from '@contract/time';
import type { Work } from '../context';
import { insertRows } from '../db/batches';
import type { Job } from '../jobs';
import type { StoredShow } from '../shows/storedShow';
import { cellOf, vectorOf } from './globe';

const ENTRIES_PER_DELETE = 200;

export async function listInFeed({ db, now }: Work, shows: StoredShow[]): Promise<void> {
  const current = shows.filter((show) => phaseOf(show, now()) !== 'past');
  if (current.length === 0) return;
  const last = await db
    .selectFrom('feedEntries')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();

  let id = last?.id ?? 0;
  const entries = [];
  const terms = [];
  for (const show of current) {
    const { lat, lng, startsAt, version, rsvpCount } = show;
    const cell = cellOf(show);
    const hiddenOwnerId = show.hidden ? show.ownerId : null;
    id += 1;
    entries.push({
      id,
      showId: show.id,
      cell,
      startsAt,
      overAt: overAt(show),
      ...vectorOf(show),
      lat,
      lng,
      hiddenOwnerId,
      version,
      rsvpCount,
    });
    for (const term of termsOfShow(show)) terms.push({ entryId: id, cell, term, startsAt });
  }
  await insertRows(db, 'feedEntries', entries);
  await insertRows(db, 'feedTerms', terms);
}

async function dropSomePastEntries({ db, now }: Work): Promise<boolean> {
  const past = db
    .selectFrom('feedEntries')
    .select('id')
    .where('overAt', '<', now())
    .limit(ENTRIES_PER_DELETE);
  const { numDeletedRows } = await db.deleteFrom('feedEntries').where('id', 'in', past).executeTakeFirst();
  return numDeletedRows > 0;
}

export const dropPastEntriesJob: Job = {
  name: 'drop past shows from the feed index',
  everyMs: 5 * MINUTE_MS,
  async run(context, stopping) {
    while (!stopping.aborted && (await context.write(dropSomePastEntries))) await setImmediate();
  },
};
