import { sql } from 'kysely';
import * as z from 'zod';
import { idField } from '@contract/fields';
import type { PageQuery } from '@contract/paging';
import type { AttendeePage } from '@contract/social';
import type { Scope } from '../context';
import { pageOf, readCursor } from '../http/cursor';
import { requireShow } from '../shows/queries';
import type { Looker } from '../shows/visibility';

const attendeeKey = z.tuple([z.int(), idField]);

/** In the order of their RSVPs, so that a new one never shifts a page. */
export async function listAttendees(
  scope: Scope,
  viewer: Looker,
  showId: string,
  { cursor, limit }: PageQuery,
): Promise<AttendeePage> {
  const [since, lastId] = readCursor(cursor, attendeeKey) ?? [0, ''];
  await requireShow(scope, viewer, showId);
  const found = await scope.db
    .selectFrom('rsvps')
    .innerJoin('users', 'users.id', 'rsvps.userId')
    .select(['id', 'displayName', 'accountType', 'avatarUrl', 'rsvps.createdAt'])
    .where('showId', '=', showId)
    .where(sql<boolean>`(rsvps."createdAt", rsvps."userId") > (${since}, ${lastId})`)
    .where((user) => user.or({ hidden: 0, id: viewer.id }))
    .orderBy('rsvps.createdAt')
    .orderBy('rsvps.userId')
    .limit(sql.lit(limit + 1))
    .execute();
  const { rows, nextCursor } = pageOf(found, limit, (row) => [row.createdAt, row.id]);
  return { users: rows.map(({ createdAt, ...person }) => person), nextCursor };
}
