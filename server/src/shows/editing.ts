import type { ShowEdit } from '@contract/showInput';
import type { Viewer } from '../accounts/sessions';
import type { Scope, Work } from '../context';
import { conflict, forbidden } from '../http/failure';
import { draftEdit } from './drafting';
import { requireShow } from './queries';
import { saveShow } from './save';
import type { StoredShow } from './storedShow';

async function requireOwnShow(work: Work, viewer: Viewer, id: string) {
  const show = await requireShow(work, viewer, id);
  if (show.ownerId !== viewer.id) throw forbidden('Only the account that posted a show can change it');
  return show;
}

export async function editShow(work: Work, viewer: Viewer, id: string, edit: ShowEdit): Promise<StoredShow> {
  const before = await requireOwnShow(work, viewer, id);
  if (edit.version !== undefined && edit.version !== before.version) {
    throw conflict('stale_edit', 'This show was changed after you opened it');
  }
  if (before.cancelled) throw conflict('cancelled', 'A cancelled show cannot be edited');
  return saveShow(work, { before, after: await draftEdit(work, before, edit) });
}

export async function cancelShow(work: Work, viewer: Viewer, id: string): Promise<StoredShow> {
  const before = await requireOwnShow(work, viewer, id);
  return saveShow(work, { before, after: { ...before, cancelled: true } });
}

/** A show that anyone but its owner plans to attend is cancelled, never deleted. */
export async function hasGuests({ db }: Scope, show: StoredShow): Promise<boolean> {
  if (show.rsvpCount !== 1) return show.rsvpCount > 1;
  const only = await db.selectFrom('rsvps').select('userId').where('showId', '=', show.id).executeTakeFirst();
  return only?.userId !== show.ownerId;
}

export async function deleteShow(work: Work, viewer: Viewer, id: string): Promise<void> {
  const before = await requireOwnShow(work, viewer, id);
  if (await hasGuests(work, before))
    throw conflict('has_rsvps', 'People have RSVP’d to this show. Cancel it instead');
  await saveShow(work, { before });
}
