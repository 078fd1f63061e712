import { sql } from 'kysely';
import * as z from 'zod';
import type { PageQuery } from '@contract/paging';
import { DAY_MS } from '@contract/time';
import type { Db } from '../db/tables';
import { pageOf, readCursor } from '../http/cursor';
import type { ShowRef } from '../shows/showJson';
import { kmOfGap } from './globe';
import { searchQuery, usesTerms } from './matching';
import type { Search } from './matching';

// A busy area fills its page from the first stretch of time; only a quiet one reads further.
const STRETCH_ENDS_MS = [2 * DAY_MS, 24 * DAY_MS, Infinity];

const keySchema = z.tuple([z.int().min(0), z.number(), z.uuid()]);
type Key = z.infer<typeof keySchema>;
const BEFORE_ALL: Key = [0, 0, ''];

interface PageSearch extends Search {
  after: Key;
  wanted: number;
}

interface Row extends ShowRef {
  startsAt: number;
  gap: number;
}

const selectRows = searchQuery<PageSearch, Row>(({ matches, untilAnyDate, before, gap, bind, shape }) => {
  const [afterStart, afterGap, afterId] = [0, 1, 2].map((part) => bind(({ after }) => after[part]));
  // Finding the last start on the page first leaves only the shows up to it to be sorted by distance.
  const pastLastStart = matches
    .select(sql`"startsAt" + 1`.as('before'))
    .where(sql<boolean>`"startsAt" <> ${afterStart}`)
    .orderBy('startsAt')
    .limit(1)
    .offset(bind(({ wanted }) => wanted - 1));

  return untilAnyDate
    .select(['showId as id', 'version', 'rsvpCount', 'startsAt', gap.as('gap')])
    .where('startsAt', '<', usesTerms(shape) ? before : sql<number>`coalesce(${pastLastStart}, ${before})`)
    .where(sql<boolean>`("startsAt" <> ${afterStart} or (${gap}, "showId") > (${afterGap}, ${afterId}))`)
    .orderBy('startsAt')
    .orderBy('gap')
    .orderBy('showId')
    .limit(bind(({ wanted }) => wanted));
});

export async function readFeedPage(db: Db, search: Search, { cursor, limit }: PageQuery) {
  const after = readCursor(cursor, keySchema) ?? BEFORE_ALL;
  const found: Row[] = [];
  let from = Math.max(search.from, after[0]);
  const anchor = Math.max(from, search.now);
  for (const stretch of STRETCH_ENDS_MS) {
    if (found.length > limit || from >= search.before) break;
    const before = Math.min(search.before, anchor + stretch);
    found.push(
      ...(await selectRows(db, { ...search, from, before, after, wanted: limit + 1 - found.length })),
    );
    from = before;
  }

  for (const row of found) row.distanceKm = Math.round(kmOfGap(row.gap) * 1000) / 1000;
  return pageOf(found, limit, (row): Key => [row.startsAt, row.gap, row.id]);
}
