import { sql } from 'kysely';
import { DISTANCE_KM, MAX_COUNTED } from '@contract/feed';
import type { FeedFilters, MatchCount, Pin, Widening } from '@contract/feed';
import { isoOf } from '@contract/time';
import type { Db } from '../db/tables';
import { kmOfGap } from './globe';
import { searchQuery } from './matching';
import type { Search } from './matching';

const rowCount = sql<number>`count(*)`.as('count');

const selectCount = searchQuery<Search, MatchCount>(({ db, matches }) =>
  db
    .selectFrom(
      matches
        .select('id')
        .limit(MAX_COUNTED + 1)
        .as('counted'),
    )
    .select(rowCount),
);

export async function countMatches(db: Db, search: Search): Promise<number> {
  return (await selectCount(db, search))[0]?.count ?? 0;
}

const selectPins = searchQuery(({ matches }) =>
  matches
    .select(['lat', 'lng', rowCount, sql<number>`min("startsAt")`.as('firstStartsAt')])
    .groupBy(['lat', 'lng']),
);

export async function pinsOfMatches(db: Db, search: Search): Promise<Pin[]> {
  return (await selectPins(db, search)).map((pin) => ({ ...pin, firstStartsAt: isoOf(pin.firstStartsAt) }));
}

const selectNearest = searchQuery(({ matches, gap }) =>
  matches.select(sql<number | null>`min(${gap})`.as('gap')),
);

/** Doubles the distance until a show turns up, so that a city far beyond the nearest show is never read. */
async function smallestKmWithShows(db: Db, searchWithin: (km: number) => Search, startKm: number) {
  for (let km = startKm; ; km = Math.min(km * 2, DISTANCE_KM.max)) {
    const gap = (await selectNearest(db, searchWithin(km)))[0]?.gap ?? null;
    if (gap !== null) return Math.max(startKm, Math.min(Math.ceil(kmOfGap(gap)), DISTANCE_KM.max));
    if (km === DISTANCE_KM.max) return undefined;
  }
}

/** The smallest change that finds shows: the same dates farther away, else more dates, else both. */
export async function findWidening(
  db: Db,
  filters: FeedFilters,
  searchOf: (filters: FeedFilters) => Search,
): Promise<Widening | null> {
  const { when, from, to, ...anyDate } = filters;
  const ranges: [Widening['dates'], FeedFilters][] = [['same', filters]];
  if (when && when !== 'week') ranges.push(['week', { ...anyDate, when: 'week' }]);
  if (when ?? from ?? to) ranges.push(['any', anyDate]);

  let farther: Widening | null = null;
  for (const [dates, range] of ranges) {
    const searchWithin = (km: number) => searchOf({ ...range, km });
    const hereCount = dates === 'same' ? 0 : await countMatches(db, searchWithin(filters.km));
    if (hereCount > 0) return { dates, km: filters.km, count: hereCount };

    const km: number | undefined = farther
      ? undefined
      : await smallestKmWithShows(db, searchWithin, filters.km);
    if (km !== undefined) farther = { dates, km, count: await countMatches(db, searchWithin(km)) };
    if (farther?.dates === 'same') break;
  }
  return farther;
}
