import type { Me, MeChanges } from '@contract/accounts';
import type { Work } from '../context';
import { flag } from '../db/tables';
import { invalid } from '../http/failure';
import { findOwnMedia, setMediaUses } from '../media/attachments';
import { requirePlace } from '../shows/placing';
import type { UserRow } from './tables';
import { requireUser, toMe, updateUser } from './users';

async function useAsAvatar(work: Work, userId: string, url: string | null) {
  if (url && (await findOwnMedia(work, userId, url))?.kind !== 'image') {
    throw invalid({ avatarUrl: 'The avatar must be an image that you uploaded' });
  }
  await setMediaUses(work, [{ holderId: userId, urls: url ? [url] : [] }]);
}

export async function editMe(
  work: Work,
  userId: string,
  { addressIsPublic, ...fields }: MeChanges,
): Promise<Me> {
  const user = await requireUser(work, userId);
  const changes: Partial<UserRow> = fields;
  if (fields.avatarUrl !== undefined) await useAsAvatar(work, userId, fields.avatarUrl);
  if (addressIsPublic !== undefined) changes.addressIsPublic = flag(addressIsPublic);
  if (fields.placeId !== undefined && fields.placeId !== user.placeId) {
    changes.place = fields.placeId && JSON.stringify(await requirePlace(work, fields.placeId, userId));
  }
  return toMe(await updateUser(work, user, changes));
}
