import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

const FOLLOWERS_PER_READ = 200;

/**
 * Pairs each notice for an account's followers with those who followed it at the time. A venue's news of a show
 * leaves out the followers of the show's owner, who have heard of it.
 */
export const noticesWithFollowers = (db: Db) =>
  db
    .selectFrom('notices')
    .innerJoin('follows', 'follows.followeeId', 'notices.presenterId')
    .whereRef('notices.id', '>', 'follows.afterChangeId')
    .where(({ eb, or, and, not, exists, selectFrom }) => {
      const followOfOwner = selectFrom('follows as other')
        .select('other.followerId')
        .whereRef('other.followerId', '=', 'follows.followerId')
        .whereRef('other.followeeId', '=', 'notices.firstPresenterId')
        .whereRef('other.afterChangeId', '<', 'notices.id');
      const seenFromOwner = selectFrom('notices as first')
        .innerJoin('noticeRecipients', 'noticeId', 'first.id')
        .select('first.id')
        .whereRef('first.showId', '=', 'notices.showId')
        .whereRef('first.presenterId', '=', 'notices.firstPresenterId')
        .whereRef('userId', '=', 'follows.followerId');
      return or([
        eb('notices.firstPresenterId', 'is', null),
        and([not(exists(followOfOwner)), not(exists(seenFromOwner))]),
      ]);
    });

/** The ids of the followers that a notice is for, a few at a time so that other requests run in between. */
export async function* followersToTell(
  db: Db,
  noticeId: number,
  presenterId: string,
): AsyncGenerator<string[]> {
  const followers = noticesWithFollowers(db)
    .select('followerId')
    .where('notices.id', '=', noticeId)
    .where('followeeId', '=', presenterId)
    .orderBy('followerId')
    .limit(sql.lit(FOLLOWERS_PER_READ));

  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    if (lastId) await setImmediate();
    const rows: { followerId: string }[] = await followers.where('followerId', '>', lastId).execute();
    if (rows.length > 0) yield rows.map(({ followerId }) => followerId);
    lastId = rows[FOLLOWERS_PER_READ - 1]?.followerId;
  }
}
