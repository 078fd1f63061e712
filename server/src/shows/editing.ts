import { HOST_EDITS, roleIn } from '@contract/calendars';
import { nightOf, wallTimeOnNight } from '@contract/nights';
import type { ShowEdit } from '@contract/showInput';
import { clockOf } from '@contract/time';
import type { Day } from '@contract/time';
import type { Viewer } from '../accounts/sessions';
import { saveListings, withConsent, withVenue } from '../calendars/venueLink';
import { saveCorrections } from '../calendars/venueRequests';
import type { Scope, Work } from '../context';
import { conflict, forbidden, invalid } from '../http/failure';
import { carryEdit } from '../series/carrying';
import { endSeries, replaceTemplate } from '../series/openSeries';
import { keepAsOwn, partsChanged } from '../series/parts';
import { asSaved, reachOf } from '../series/reach';
import type { Target } from '../series/reach';
import { draftEdit } from './drafting';
import { requireShow } from './queries';
import type { ShowWrite } from './save';
import type { StoredShow } from './storedShow';

const NOT_YOURS = 'Only the account that posted a show can change it';

async function requireOwnShow(work: Work, viewer: Viewer, id: string) {
  const show = await requireShow(work, viewer, id);
  if (show.ownerId !== viewer.id) throw forbidden(NOT_YOURS);
  return show;
}

function checkEditable(show: StoredShow, viewer: Viewer, edit: ShowEdit) {
  const role = roleIn(show, viewer.id);
  if (role !== 'owner' && (role !== 'host' || viewer.hidden)) throw forbidden(NOT_YOURS);
  if (role === 'host' && !Object.keys(edit).every((field) => HOST_EDITS.includes(field))) {
    throw forbidden('A venue can only correct the times of another account’s show, or mark it sold out');
  }
  if (edit.version !== undefined && edit.version !== show.version) {
    throw conflict('stale_edit', 'This show was changed after you opened it');
  }
  if (show.cancelled) throw conflict('cancelled', 'A cancelled show cannot be edited');
}

export async function editShow(
  work: Work,
  viewer: Viewer,
  { id, scope }: Target,
  edit: ShowEdit,
): Promise<StoredShow> {
  const before = await requireShow(work, viewer, id);
  checkEditable(before, viewer, edit);
  const isOwner = before.ownerId === viewer.id;
  const after = await withVenue(work, viewer, { before, after: await draftEdit(work, before, edit) }, edit);
  if (!isOwner && nightOf(after.startsAtLocal) !== nightOf(before.startsAtLocal)) {
    throw invalid({ startsAt: 'Only the account that posted a show can move it to another night' });
  }
  const save = async (writes: ShowWrite[]) =>
    asSaved(
      before,
      await (isOwner ? saveListings(work, writes) : saveCorrections(work, viewer, after, writes)),
    );

  if (!before.seriesId || scope === 'one') {
    await keepAsOwn(work, before, partsChanged(before, after, edit));
    return save([{ before, after }]);
  }
  const reach = await reachOf(work, viewer.id, 'edit', before, scope);
  const { writes, template } = await carryEdit(work, before.seriesId, reach, { before, after }, edit);
  const { series } = reach;
  if (series && template)
    await replaceTemplate(work, series, isOwner ? withConsent(series.template, template) : template);
  return save(writes);
}

/** Puts one date on another night at the same times. A show whose time is unknown stays so. */
export async function moveShow(work: Work, viewer: Viewer, id: string, night: Day): Promise<StoredShow> {
  const before = await requireOwnShow(work, viewer, id);
  const edit = { startsAt: wallTimeOnNight(night, clockOf(before.startsAtLocal)) };
  checkEditable(before, viewer, edit);
  const after = { ...(await draftEdit(work, before, edit)), timeTba: before.timeTba };
  await keepAsOwn(work, before, partsChanged(before, after, edit));
  return asSaved(before, await saveListings(work, [{ before, after }]));
}

const cancellationOf = (before: StoredShow) => ({ before, after: { ...before, cancelled: true } });

export async function cancelShow(work: Work, viewer: Viewer, { id, scope }: Target): Promise<StoredShow> {
  const show = await requireOwnShow(work, viewer, id);
  const { dates, series } = await reachOf(work, viewer.id, 'cancel', show, scope);
  if (series) await endSeries(work, 'id', series.id);
  return asSaved(show, await saveListings(work, dates.map(cancellationOf)));
}

/** A show that anyone but its owner plans to attend is cancelled, never deleted. */
export async function hasGuests({ db }: Scope, show: StoredShow): Promise<boolean> {
  if (show.rsvpCount !== 1) return show.rsvpCount > 1;
  const only = await db.selectFrom('rsvps').select('userId').where('showId', '=', show.id).executeTakeFirst();
  return only?.userId !== show.ownerId;
}

export async function deleteShow(work: Work, viewer: Viewer, { id, scope }: Target): Promise<void> {
  const show = await requireOwnShow(work, viewer, id);
  if ((!show.seriesId || scope === 'one') && (await hasGuests(work, show))) {
    throw conflict('has_rsvps', 'People have RSVP’d to this show. Cancel it instead');
  }
  const { dates, series } = await reachOf(work, viewer.id, 'delete', show, scope);
  if (series) await endSeries(work, 'id', series.id);
  const writes: ShowWrite[] = [];
  for (const before of dates)
    writes.push((await hasGuests(work, before)) ? cancellationOf(before) : { before });
  await saveListings(work, writes);
}
