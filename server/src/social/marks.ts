import { phaseOf } from '@contract/nights';
import type { RsvpState, SaveState } from '@contract/social';
import type { Work } from '../context';
import { conflict } from '../http/failure';
import { requireShow } from '../shows/queries';
import { countRsvp } from '../shows/save';
import type { StoredShow } from '../shows/storedShow';
import type { Looker } from '../shows/visibility';

interface Mark {
  table: 'rsvps' | 'saves';
  userId: string;
  show: StoredShow;
}

/** Says whether anything changed. */
async function setMark({ db, now }: Work, { table, userId, show }: Mark, isOn: boolean): Promise<boolean> {
  const change = isOn
    ? db
        .insertInto(table)
        .values({ showId: show.id, userId, startsAt: show.startsAt, createdAt: now() })
        .onConflict((existing) => existing.doNothing())
        .returning('showId')
    : db.deleteFrom(table).where('userId', '=', userId).where('showId', '=', show.id).returning('showId');
  return (await change.execute()).length > 0;
}

function requireOpenToRsvps(show: StoredShow, now: number) {
  if (show.cancelled) throw conflict('cancelled', 'This show was cancelled');
  if (show.hidden) throw conflict('hidden', 'This show is hidden');
  if (phaseOf(show, now) === 'past') throw conflict('past', 'This show is over');
}

export async function setRsvp(
  work: Work,
  viewer: Looker,
  showId: string,
  going: boolean,
): Promise<RsvpState> {
  const show = await requireShow(work, viewer, showId);
  if (going) requireOpenToRsvps(show, work.now());
  const hasChanged = await setMark(work, { table: 'rsvps', userId: viewer.id, show }, going);
  const { rsvpCount } = hasChanged ? await countRsvp(work, show, going ? 1 : -1) : show;
  return { going, rsvpCount };
}

export async function setSave(
  work: Work,
  viewer: Looker,
  showId: string,
  saved: boolean,
): Promise<SaveState> {
  const show = await requireShow(work, viewer, showId);
  await setMark(work, { table: 'saves', userId: viewer.id, show }, saved);
  return { saved };
}
