import type { Notice } from '@contract/notices';
import type { Work } from '../context';
import { batchesOf, insertRows } from '../db/batches';
import { preparedForKeys } from '../db/prepared';
import { recordChanges } from '../live/changeLog';
import type { StoredShow } from '../shows/storedShow';
import { canSee } from '../shows/visibility';
import { followersToTell } from './followers';
import type { NoticeRow } from './tables';

interface Message {
  show: StoredShow;
  message: string;
  kind?: Notice['kind'];
}

type Presenters = Pick<NoticeRow, 'presenterId' | 'firstPresenterId'>;

async function storeNotice(work: Work, { show, message, kind = 'news' }: Message, presenters?: Presenters) {
  const id = await recordChanges(work, [{ kind: 'notice' }]);
  await work.db
    .insertInto('notices')
    .values({ id, showId: show.id, kind, message, createdAt: work.now(), ...presenters })
    .execute();
  return id;
}

const selectRecipients = preparedForKeys((db, ids) =>
  db.selectFrom('users').select(['id', 'isModerator', 'pushToken']).where('id', 'in', ids),
);

function push(work: Work, { show, message }: Message, users: Awaited<ReturnType<typeof selectRecipients>>) {
  const recipients = users.filter((user) => canSee(user, show));
  if (recipients.length > 0)
    work.afterCommit(() => work.pushSender.send({ showId: show.id, message, recipients }));
}

/** Stores a notice, puts it on its recipients' streams and hands it to the push sender. */
export async function sendNotice(work: Work, userIds: string[], message: Message): Promise<void> {
  const noticeId = await storeNotice(work, message);
  for await (const ids of batchesOf(userIds)) {
    const users = await selectRecipients(work.db, ids);
    await insertRows(
      work.db,
      'noticeRecipients',
      users.map(({ id }) => ({ noticeId, userId: id, seen: 0 })),
    );
    push(work, message, users);
  }
}

/** The same for an account's followers. It writes no row for each, since thousands would hold the commit up. */
export async function sendToFollowers(work: Work, presenterId: string, message: Message): Promise<void> {
  const { ownerId } = message.show;
  const firstPresenterId = ownerId === presenterId ? null : ownerId;
  const noticeId = await storeNotice(work, message, { presenterId, firstPresenterId });
  for await (const ids of followersToTell(work.db, noticeId, presenterId))
    push(work, message, await selectRecipients(work.db, ids));
}
