import type { Me, MeChanges } from '@contract/accounts';
import type { Work } from '../context';
import { flag } from '../db/tables';
import { invalid } from '../http/failure';
import { findOwnMedia, setMediaUses } from '../media/attachments';
import { createPin } from '../places/pins';
import { requirePlace } from '../shows/placing';
import { carryNewName } from '../shows/renaming';
import type { UserRow } from './tables';
import { requireUser, toMe, updateUser } from './users';

async function useAsAvatar(work: Work, userId: string, url: string | null) {
  if (url && (await findOwnMedia(work, userId, url))?.kind !== 'image') {
    throw invalid({ avatarUrl: 'The avatar must be an image that you uploaded' });
  }
  await setMediaUses(work, [{ holderId: userId, urls: url ? [url] : [] }]);
}

/** A venue's suggestion lasts only while its address is public, so no account keeps one as its own place. */
async function placeColumns(work: Work, userId: string, placeId: string | null): Promise<Partial<UserRow>> {
  if (!placeId) return { placeId: null, place: null };
  const picked = await requirePlace(work, placeId, userId);
  if (picked.venueId === userId) return {};

  const { address: label, lat, lng, approximate } = picked;
  const place = picked.venueId ? await createPin(work, userId, { label, lat, lng, approximate }) : picked;
  return { placeId: place.placeId, place: JSON.stringify(place) };
}

export async function editMe(
  work: Work,
  userId: string,
  { addressIsPublic, placeId, ...fields }: MeChanges,
): Promise<Me> {
  const user = await requireUser(work, userId);
  const changes: Partial<UserRow> = fields;
  if (fields.avatarUrl !== undefined) await useAsAvatar(work, userId, fields.avatarUrl);
  if (addressIsPublic !== undefined) changes.addressIsPublic = flag(addressIsPublic);
  if (placeId !== undefined && placeId !== user.placeId) {
    Object.assign(changes, await placeColumns(work, userId, placeId));
  }
  // Saying that one address is public says nothing of the next, which may be a home.
  if (user.place && changes.place !== undefined) changes.addressIsPublic ??= 0;

  const edited = await updateUser(work, user, changes);
  // A hidden account must not write on other people's shows by renaming itself.
  if (edited.displayName !== user.displayName && !user.hidden) {
    await carryNewName(work, userId, user.displayName, edited.displayName);
  }
  return toMe(edited);
}
