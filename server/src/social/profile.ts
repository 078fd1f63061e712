import type { ProfileDetail } from '@contract/social';
import { toProfile } from '../accounts/users';
import type { Scope } from '../context';
import type { Looker } from '../shows/visibility';
import { isFollowing } from './follows';
import { requireVisibleUser } from './people';
import { countTab } from './tabs';

export async function readProfile(scope: Scope, viewer: Looker, id: string): Promise<ProfileDetail> {
  const user = await requireVisibleUser(scope, viewer, id);
  const [posted, liked, attending, following] = await Promise.all([
    countTab(scope, viewer, id, 'posted'),
    countTab(scope, viewer, id, 'liked'),
    countTab(scope, viewer, id, 'attending'),
    isFollowing(scope, viewer.id, id),
  ]);
  return { ...toProfile(user), counts: { posted, liked, attending }, following, hidden: user.hidden === 1 };
}
