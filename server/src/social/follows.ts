import { isPoster } from '@contract/accounts';
import { MAX_FOLLOWED } from '@contract/social';
import type { Scope, Work } from '../context';
import { conflict, invalid } from '../http/failure';
import { latestChangeId } from '../live/changeLog';
import type { Looker } from '../shows/visibility';
import { requireVisibleUser } from './people';

const followsOf = ({ db }: Scope, followerId: string) =>
  db.selectFrom('follows').where('followerId', '=', followerId);

export async function listFollowedIds(scope: Scope, followerId: string): Promise<string[]> {
  const rows = await followsOf(scope, followerId).select('followeeId').orderBy('followeeId').execute();
  return rows.map(({ followeeId }) => followeeId);
}

export async function isFollowing(scope: Scope, followerId: string, followeeId: string): Promise<boolean> {
  const follow = followsOf(scope, followerId).select('followeeId').where('followeeId', '=', followeeId);
  return (await follow.executeTakeFirst()) !== undefined;
}

export async function hasFollowers({ db }: Scope, followeeId: string): Promise<boolean> {
  const follows = db.selectFrom('follows').select('followerId').where('followeeId', '=', followeeId);
  return (await follows.limit(1).executeTakeFirst()) !== undefined;
}

export async function follow(work: Work, viewer: Looker, followeeId: string): Promise<void> {
  const followee = await requireVisibleUser(work, viewer, followeeId);
  if (followeeId === viewer.id) throw invalid({ id: 'You cannot follow yourself' });
  if (!isPoster(followee)) throw invalid({ id: 'Only bands and venues can be followed' });
  if (await isFollowing(work, viewer.id, followeeId)) return;

  const { count } = await followsOf(work, viewer.id)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count >= MAX_FOLLOWED) {
    const most = MAX_FOLLOWED.toLocaleString('en');
    throw conflict('too_many_follows', `You can follow up to ${most} accounts. Unfollow one first`);
  }
  await work.db
    .insertInto('follows')
    .values({
      followerId: viewer.id,
      followeeId,
      afterChangeId: await latestChangeId(work.db),
      createdAt: work.now(),
    })
    .execute();
}

/** Also works on an account that has since become a fan, or been hidden. */
export async function unfollow({ db }: Work, followerId: string, followeeId: string): Promise<void> {
  await db
    .deleteFrom('follows')
    .where((row) => row.and({ followerId, followeeId }))
    .execute();
}
