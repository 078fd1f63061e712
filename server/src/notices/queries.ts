import { NOTICES_LISTED } from '@contract/notices';
import type { Notice } from '@contract/notices';
import { DAY_MS, isoOf } from '@contract/time';
import type { Scope, Work } from '../context';
import { batchesOf } from '../db/batches';
import type { Db } from '../db/tables';
import type { Job } from '../jobs';
import { visibleTo } from '../shows/visibility';
import type { Looker } from '../shows/visibility';
import { followersToTell, noticesWithFollowers } from './followers';
import type { NoticeRow } from './tables';

const KEPT_AFTER_SHOW_MS = 30 * DAY_MS;
const NOTICES_PER_PRUNE = 20;

export const toNotice = (row: NoticeRow, showTitle: string, seen: boolean): Notice => ({
  id: String(row.id),
  showId: row.showId,
  showTitle,
  kind: row.kind,
  message: row.message,
  createdAt: isoOf(row.createdAt),
  seen,
});

const noticesWithShows = (db: Db) =>
  db.selectFrom('notices').innerJoin('shows', 'shows.id', 'notices.showId');

const followedNoticeIds = (db: Db, userId: string) =>
  noticesWithFollowers(db).select('notices.id').where('followerId', '=', userId);

/** A list's worth of the user's notices before this id, newest first. */
async function noticeIdsBefore(db: Db, userId: string, beforeId: number): Promise<number[]> {
  const received = db
    .selectFrom('noticeRecipients')
    .select('noticeId as id')
    .where('userId', '=', userId)
    .where('noticeId', '<', beforeId);
  const followed = followedNoticeIds(db, userId).where('notices.id', '<', beforeId);
  const latest = await Promise.all([
    received.orderBy('noticeId', 'desc').limit(NOTICES_LISTED).execute(),
    followed.orderBy('notices.id', 'desc').limit(NOTICES_LISTED).execute(),
  ]);
  const ids = new Set(latest.flat().map(({ id }) => id));
  return [...ids].sort((a, b) => b - a).slice(0, NOTICES_LISTED);
}

async function visibleNotices(db: Db, viewer: Looker, ids: number[]): Promise<Notice[]> {
  if (ids.length === 0) return [];
  const rows = await noticesWithShows(db)
    .leftJoin('noticeRecipients', (join) =>
      join.onRef('noticeId', '=', 'notices.id').on('userId', '=', viewer.id),
    )
    .selectAll('notices')
    .select(['title', 'seen'])
    .where('notices.id', 'in', ids)
    .where(visibleTo(viewer))
    .orderBy('notices.id', 'desc')
    .execute();
  return rows.map((row) => toNotice(row, row.title, row.seen === 1));
}

/** Reads further back for as long as hidden shows leave the list short. */
export async function listNotices({ db }: Scope, viewer: Looker): Promise<Notice[]> {
  const notices: Notice[] = [];
  let beforeId: number | undefined = Number.MAX_SAFE_INTEGER;
  while (beforeId !== undefined && notices.length < NOTICES_LISTED) {
    const ids = await noticeIdsBefore(db, viewer.id, beforeId);
    notices.push(...(await visibleNotices(db, viewer, ids)));
    beforeId = ids[NOTICES_LISTED - 1];
  }
  return notices.slice(0, NOTICES_LISTED);
}

/** The notices with ids in this range, each with its recipients; `userId` narrows them to one user's. */
export async function noticesBetween({ db }: Scope, firstId: number, lastId: number, userId?: string) {
  const deliveries = db
    .selectFrom('noticeRecipients')
    .where((is) => is.between('noticeId', firstId, lastId))
    .$call((all) => (userId ? all.where('userId', '=', userId) : all));
  const idsFor = (id: string) =>
    followedNoticeIds(db, id)
      .where((is) => is.between('notices.id', firstId, lastId))
      .unionAll(deliveries.select('noticeId as id'));
  const rows = await db
    .selectFrom('notices')
    .selectAll()
    .where((is) => (userId ? is('id', 'in', idsFor(userId)) : is.between('id', firstId, lastId)))
    .execute();

  const notices = new Map(rows.map((row) => [row.id, { row, seenBy: new Map<string, boolean>() }]));
  for (const { row, seenBy } of notices.values()) {
    if (!row.presenterId) continue;
    const followers = userId ? [[userId]] : followersToTell(db, row.id, row.presenterId);
    for await (const ids of followers) for (const id of ids) seenBy.set(id, false);
  }
  for (const { noticeId, userId, seen } of await deliveries.selectAll().execute()) {
    notices.get(noticeId)?.seenBy.set(userId, seen === 1);
  }
  return notices;
}

export async function markSeen({ db }: Work, userId: string, ids: string[]): Promise<void> {
  const noticeIds = ids.map(Number);
  const followed = followedNoticeIds(db, userId).where('notices.id', 'in', noticeIds);
  await db
    .insertInto('noticeRecipients')
    .columns(['noticeId', 'userId', 'seen'])
    .expression(followed.select(({ lit }) => ['followerId', lit(1).as('seen')]))
    .onConflict((known) => known.doNothing())
    .execute();
  await db
    .updateTable('noticeRecipients')
    .set({ seen: 1 })
    .where('userId', '=', userId)
    .where('noticeId', 'in', noticeIds)
    .execute();
}

export const pruneNoticesJob: Job = {
  name: 'prune notices',
  everyMs: DAY_MS,
  async run(context, stopping) {
    const stale = await noticesWithShows(context.db)
      .select('notices.id')
      .where('overAt', '<', context.now() - KEPT_AFTER_SHOW_MS)
      .execute();
    const staleIds = stale.map(({ id }) => id);
    for await (const ids of batchesOf(staleIds, NOTICES_PER_PRUNE)) {
      if (stopping.aborted) return;
      await context.write(({ db }) => db.deleteFrom('notices').where('id', 'in', ids).execute());
    }
  },
};
