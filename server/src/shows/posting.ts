import { isPoster } from '@contract/accounts';
import type { NewShow } from '@contract/showInput';
import type { Viewer } from '../accounts/sessions';
import { requireUser } from '../accounts/users';
import { saveListings, withVenue } from '../calendars/venueLink';
import type { Work } from '../context';
import { forbidden } from '../http/failure';
import { beginSeries } from '../series/publishing';
import { draftShow } from './drafting';
import { requireShow } from './queries';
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
  // The account may have been hidden or deleted while this request waited for its turn.
  requirePostingRights(await requireUser(work, poster.id));
  const earlier = key && (await findEarlierPost(work, poster.id, key));
  if (earlier) return requireShow(work, poster, earlier.showId);

  const { repeat, skipNights, ...fields } = post;
  if (poster.accountType === 'band') fields.lineup ??= [{ userId: poster.id }];
  const draft = await withVenue(work, poster, { after: await draftShow(work, poster.id, fields) }, fields);
  const dates = repeat ? await beginSeries(work, draft, repeat, post) : [draft];
  const [show = draft] = await saveListings(
    work,
    dates.map((after) => ({ after })),
  );
  if (key) await work.db.insertInto('postKeys').values({ userId: poster.id, key, showId: show.id }).execute();
  return show;
}
