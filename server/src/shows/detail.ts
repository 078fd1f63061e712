import { hostOf, taggedBandIds } from '@contract/shows';
import type { ShowDetail } from '@contract/shows';
import type { Viewer } from '../accounts/sessions';
import { findUsers, toProfile } from '../accounts/users';
import type { Scope } from '../context';
import { toShow } from './storedShow';
import type { StoredShow } from './storedShow';

export async function detailOf(scope: Scope, viewer: Viewer, show: StoredShow): Promise<ShowDetail> {
  const isMarkedIn = async (table: 'rsvps' | 'saves') => {
    const marks = scope.db.selectFrom(table).select('showId').where('userId', '=', viewer.id);
    return (await marks.where('showId', '=', show.id).executeTakeFirst()) !== undefined;
  };
  const [users, going, saved] = await Promise.all([
    findUsers(scope, [show.ownerId, hostOf(show) ?? show.ownerId, ...taggedBandIds(show)]),
    isMarkedIn('rsvps'),
    isMarkedIn('saves'),
  ]);
  const profileOf = (id: string | null) => {
    const user = id && users.get(id);
    return user && !user.hidden ? toProfile(user) : null;
  };
  return {
    ...toShow(show),
    owner: profileOf(show.ownerId),
    venue: profileOf(hostOf(show)),
    bands: taggedBandIds(show).flatMap((id) => profileOf(id) ?? []),
    going,
    saved,
  };
}
