import { isPoster } from '@contract/accounts';
import type { NewShow } from '@contract/showInput';
import type { Viewer } from '../accounts/sessions';
import type { Work } from '../context';
import { forbidden } from '../http/failure';
import { draftShow } from './drafting';
import { requireShow } from './queries';
import { saveShow } from './save';
import type { StoredShow } from './storedShow';

export function requirePostingRights(user: Pick<Viewer, 'accountType' | 'hidden'>): void {
  if (!isPoster(user)) throw forbidden('Only band and venue accounts can post shows');
  if (user.hidden) throw forbidden('A moderator has stopped this account from posting');
}

function findEarlierPost({ db }: Work, userId: string, key: string) {
  return db
    .selectFrom('postKeys')
    .select('showId')
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
}

export async function postShow(work: Work, poster: Viewer, post: NewShow, key?: string): Promise<StoredShow> {
  requirePostingRights(poster);
  const earlier = key && (await findEarlierPost(work, poster.id, key));
  if (earlier) return requireShow(work, poster, earlier.showId);

  const { repeat, skipNights, ...fields } = post;
  const draft = await draftShow(work, poster.id, fields);
  const ownCalendar = poster.accountType === 'venue' && { venueId: poster.id, venueAccepted: true };
  const show = await saveShow(work, { after: { ...draft, ...ownCalendar } });
  if (key) await work.db.insertInto('postKeys').values({ userId: poster.id, key, showId: show.id }).execute();
  return show;
}
