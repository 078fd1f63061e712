import { findUsers, updateUser } from '../accounts/users';
import type { Work } from '../context';
import { selectShows } from '../shows/queries';
import { saveShows } from '../shows/save';
import type { StoredShow } from '../shows/storedShow';

export async function setHidden(work: Work, shows: StoredShow[], hidden: boolean): Promise<void> {
  await saveShows(
    work,
    shows.map((before) => ({ before, after: { ...before, hidden } })),
  );
}

/** The shows of a deleted account are still listed, so they are hidden too. */
export async function hideAccount(work: Work, userId: string): Promise<void> {
  const user = (await findUsers(work, [userId])).get(userId);
  if (user) await updateUser(work, user, { hidden: 1 });
  await setHidden(work, await selectShows(work, (shows) => shows.where('ownerId', '=', userId)), true);
}
