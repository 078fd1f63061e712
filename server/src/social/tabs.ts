import { sql } from 'kysely';
import * as z from 'zod';
import { MAX_COUNTED } from '@contract/feed';
import { idField } from '@contract/fields';
import { SHOW_LIMITS } from '@contract/showInput';
import type { ShowTab, TabQuery } from '@contract/social';
import { DAY_MS } from '@contract/time';
import type { Scope } from '../context';
import type { Db } from '../db/tables';
import { pageOf, readCursor } from '../http/cursor';
import { SHOW_REF } from '../shows/showJson';
import { visibleTo } from '../shows/visibility';
import type { Looker } from '../shows/visibility';

// No show that began before this can still be on.
const LONGEST_RUN_MS = SHOW_LIMITS.days * DAY_MS;

/** A cursor keeps the time of the first page, so that a show which ends meanwhile is listed once. */
const tabCursor = z.object({ now: z.int(), isPast: z.boolean(), startsAt: z.int(), id: idField });
type Position = z.infer<typeof tabCursor>;

/** A tab as lists that share no show, each of which an index holds in order of start. */
function listsOf(db: Db, viewer: Looker, userId: string, tab: ShowTab) {
  const linkedBy = (table: 'rsvps' | 'saves' | 'showBands') =>
    db.selectFrom(table).select(['showId', 'startsAt']).where('userId', '=', userId).as('listed');
  const showsOf = (listed: ReturnType<typeof linkedBy>) =>
    db.selectFrom(listed).innerJoin('shows', 'shows.id', 'listed.showId').where(visibleTo(viewer));

  if (tab !== 'posted') return [showsOf(linkedBy(tab === 'liked' ? 'saves' : 'rsvps'))];
  const owned = db.selectFrom('shows').select(['id as showId', 'startsAt']).where('ownerId', '=', userId);
  return [showsOf(owned.as('listed')), showsOf(linkedBy('showBands')).where('shows.ownerId', '!=', userId)];
}
type TabList = ReturnType<typeof listsOf>[number];

/** Upcoming shows run forwards in time from the position, and past ones backwards. */
async function readFrom(lists: TabList[], { now, isPast, startsAt, id }: Position, wanted: number) {
  const [order, beyond] = isPast ? (['desc', '<'] as const) : (['asc', '>'] as const);
  const isInHalf = isPast ? sql<boolean>`shows."overAt" < ${now}` : sql<boolean>`shows."overAt" >= ${now}`;
  const read = (list: TabList) =>
    list
      .select([...SHOW_REF, 'listed.startsAt'])
      .where(isInHalf)
      .where(sql<boolean>`(listed."startsAt", listed."showId") ${sql.raw(beyond)} (${startsAt}, ${id})`)
      .orderBy('listed.startsAt', order)
      .orderBy('listed.showId', order)
      .limit(sql.lit(wanted))
      .execute();

  const rows = (await Promise.all(lists.map(read))).flat();
  rows.sort((a, b) => a.startsAt - b.startsAt || (a.id < b.id ? -1 : 1));
  return (isPast ? rows.reverse() : rows).slice(0, wanted).map((row) => ({ ...row, isPast }));
}

/** Upcoming shows, soonest first, and then past ones, latest first. */
export async function pageOfTab(
  scope: Scope,
  viewer: Looker,
  userId: string,
  { tab, cursor, limit }: TabQuery,
) {
  const lists = listsOf(scope.db, viewer, userId, tab);
  const resumed = readCursor(cursor, tabCursor);
  const now = resumed?.now ?? scope.now();
  const position = resumed ?? { now, isPast: false, startsAt: now - LONGEST_RUN_MS, id: '' };

  const rows = await readFrom(lists, position, limit + 1);
  if (!position.isPast && rows.length <= limit) {
    rows.push(
      ...(await readFrom(lists, { now, isPast: true, startsAt: now, id: '' }, limit + 1 - rows.length)),
    );
  }
  return pageOf(rows, limit, ({ isPast, startsAt, id }): Position => ({ now, isPast, startsAt, id }));
}

export async function countTab({ db }: Scope, viewer: Looker, userId: string, tab: ShowTab): Promise<number> {
  let total = 0;
  for (const list of listsOf(db, viewer, userId, tab)) {
    const counted = list.select('listed.showId').limit(sql.lit(MAX_COUNTED + 1));
    const { count } = await db
      .selectFrom(counted.as('counted'))
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    total += count;
  }
  return Math.min(total, MAX_COUNTED + 1);
}
