import { NOTICES_LISTED } from '@contract/notices';
import type { Notice } from '@contract/notices';
import { DAY_MS, isoOf } from '@contract/time';
import type { Scope, Work } from '../context';
import { batchesOf } from '../db/batches';
import type { Db } from '../db/tables';
import type { Job } from '../jobs';
import { visibleTo } from '../shows/visibility';
import type { Looker } from '../shows/visibility';
import type { NoticeTables } from './tables';

const KEPT_AFTER_SHOW_MS = 30 * DAY_MS;
const NOTICES_PER_PRUNE = 20;

type NoticeRow = NoticeTables['notices'];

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

export async function listNotices({ db }: Scope, viewer: Looker): Promise<Notice[]> {
  const rows = await noticesWithShows(db)
    .innerJoin('noticeRecipients', 'noticeId', 'notices.id')
    .selectAll('notices')
    .select(['title', 'seen'])
    .where('userId', '=', viewer.id)
    .where(visibleTo(viewer))
    .orderBy('noticeId', 'desc')
    .limit(NOTICES_LISTED)
    .execute();
  return rows.map((row) => toNotice(row, row.title, row.seen === 1));
}

/** The notices with ids in this range, each with its recipients; `userId` narrows them to one user's. */
export async function noticesBetween({ db }: Scope, firstId: number, lastId: number, userId?: string) {
  const deliveries = db
    .selectFrom('noticeRecipients')
    .where('noticeId', '>=', firstId)
    .where('noticeId', '<=', lastId)
    .$call((all) => (userId ? all.where('userId', '=', userId) : all));
  const rows = await db
    .selectFrom('notices')
    .selectAll()
    .where('id', 'in', deliveries.select('noticeId'))
    .execute();
  const notices = new Map(rows.map((row) => [row.id, { row, seenBy: new Map<string, boolean>() }]));
  for (const { noticeId, userId, seen } of await deliveries.selectAll().execute()) {
    notices.get(noticeId)?.seenBy.set(userId, seen === 1);
  }
  return notices;
}

export async function markSeen({ db }: Work, userId: string, ids: string[]): Promise<void> {
  await db
    .updateTable('noticeRecipients')
    .set({ seen: 1 })
    .where('userId', '=', userId)
    .where('noticeId', 'in', ids.map(Number))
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
