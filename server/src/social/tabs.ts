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
import { visibleTo } from '../shows/visibility';
import type { Looker } from '../shows/visibility';

// No show that began before this can still be on.
const LONGEST_RUN_MS = SHOW_LIMITS.days * DAY_MS;

/** A cursor keeps the time of the first page, so that a show which ends meanwhile is listed once. */
const tabCursor = z.object({ now: z.int(), isPast: z.boolean(), startsAt: z.int(), id: idField });
type Position = z.infer<typeof tabCursor>;

/** A tab as lists that an index each holds in order of start. A band's own show is usually in both of its lists. */
function listsOf(db: Db, viewer: Looker, userId: string, tab: ShowTab) {
  const shows = db
    .selectFrom('shows')
    .select(['shows.version', 'shows.rsvpCount', 'shows.overAt'])
    .where(visibleTo(viewer));
  const linkedBy = (table: 'rsvps' | 'saves' | 'showBands') => {
    const links = db.selectFrom(table).select(['showId', 'startsAt']).where('userId', '=', userId);
    return shows
      .innerJoin(links.as('link'), 'link.showId', 'shows.id')
      .select(['link.showId as id', 'link.startsAt']);
  };
  const owned = shows.where('ownerId', '=', userId).select(['id', 'startsAt']);
  const lists =
    tab === 'posted' ? [owned, linkedBy('showBands')] : [linkedBy(tab === 'liked' ? 'saves' : 'rsvps')];
  return lists.map((list) => db.selectFrom(list.as('listed')));
}
type TabList = ReturnType<typeof listsOf>[number];

/** Upcoming shows run forwards in time from the position, and past ones backwards. */
async function readFrom(lists: TabList[], { now, isPast, startsAt, id }: Position, wanted: number) {
  const [order, beyond] = isPast ? (['desc', '<'] as const) : (['asc', '>'] as const);
  const read = (list: TabList) =>
    list
      .selectAll()
      .where('overAt', isPast ? '<' : '>=', now)
      .where(sql<boolean>`("startsAt", id) ${sql.raw(beyond)} (${startsAt}, ${id})`)
      .orderBy('startsAt', order)
      .orderBy('id', order)
      .limit(sql.lit(wanted))
      .execute();

  const found = (await Promise.all(lists.map(read))).flat();
  const rows = [...new Map(found.map((row) => [row.id, row])).values()];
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
  const ids = new Set<string>();
  for (const list of listsOf(db, viewer, userId, tab)) {
    const counted = list.select('id').limit(sql.lit(MAX_COUNTED + 1));
    for (const { id } of await counted.execute()) ids.add(id);
    if (ids.size > MAX_COUNTED) return MAX_COUNTED + 1;
  }
  return ids.size;
}
