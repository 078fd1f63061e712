import type { Notice } from '@contract/notices';
import type { Work } from '../context';
import { batchesOf, insertRows } from '../db/batches';
import { recordChanges } from '../live/changeLog';
import { findShows } from '../shows/queries';
import { canSee } from '../shows/visibility';

type Message = Pick<Notice, 'showId' | 'message'> & Partial<Pick<Notice, 'kind'>>;

/** Stores a notice, puts it on its recipients' streams and hands it to the push sender. */
export async function sendNotice(
  work: Work,
  userIds: string[],
  { showId, message, kind = 'news' }: Message,
): Promise<void> {
  const { db } = work;
  const show = userIds.length > 0 && (await findShows(work, [showId])).get(showId);
  if (!show) return;
  const noticeId = await recordChanges(work, [{ kind: 'notice' }]);
  await db
    .insertInto('notices')
    .values({ id: noticeId, showId, kind, message, createdAt: work.now() })
    .execute();

  for await (const ids of batchesOf([...new Set(userIds)])) {
    const users = await db
      .selectFrom('users')
      .select(['id', 'isModerator', 'pushToken'])
      .where('id', 'in', ids)
      .execute();
    await insertRows(
      db,
      'noticeRecipients',
      users.map(({ id }) => ({ noticeId, userId: id, seen: 0 })),
    );
    const recipients = users.filter((user) => canSee(user, show));
    if (recipients.length > 0) work.afterCommit(() => work.pushSender.send({ showId, message, recipients }));
  }
}
