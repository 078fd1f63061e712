import { phaseOf } from '@contract/nights';
import { SHOW_LIMITS } from '@contract/showInput';
import { taggedBandIds } from '@contract/shows';
import type { Act } from '@contract/shows';
import { foldText } from '@contract/text';
import type { Viewer } from '../accounts/sessions';
import type { UserRow } from '../accounts/tables';
import { requireUser } from '../accounts/users';
import type { Work } from '../context';
import { conflict, forbidden, notFound } from '../http/failure';
import { keepAsOwn } from '../series/parts';
import { asSaved, changeDates, reachOf } from '../series/reach';
import type { Target } from '../series/reach';
import { requirePostingRights } from '../shows/posting';
import { requireShow } from '../shows/queries';
import { saveShow } from '../shows/save';
import type { StoredShow } from '../shows/storedShow';
import { sendLetter } from './letters';

/** Asking again while the first request waits does nothing more. */
export async function askToJoinLineup(work: Work, band: Viewer, id: string): Promise<void> {
  if (band.accountType !== 'band') throw forbidden('Only band accounts can join a line-up');
  requirePostingRights(band);
  const show = await requireShow(work, band, id);
  if (show.ownerId === band.id || taggedBandIds(show).includes(band.id)) {
    throw conflict('on_lineup', 'You are already part of this show');
  }
  if (show.cancelled || phaseOf(show, work.now()) === 'past') {
    throw conflict('not_going_ahead', 'This show is cancelled or over');
  }

  const added = await work.db
    .insertInto('lineupRequests')
    .values({ showId: id, bandId: band.id, ownerId: show.ownerId })
    .onConflict((known) => known.doNothing())
    .returning('showId')
    .executeTakeFirst();
  if (!added) return;
  const deed = (title: string) => `asks to join the line-up of ${title}`;
  await sendLetter(work, { from: band.id, to: show.ownerId, shows: [show], kind: 'request', deed });
}

/** A band that is on the bill as a plain name keeps its place there. */
function lineupWith(lineup: Act[], band: UserRow): Act[] {
  if (lineup.some(({ userId }) => userId === band.id)) return lineup;
  const act = { name: band.displayName, userId: band.id };
  const place = lineup.findIndex(({ name, userId }) => !userId && foldText(name) === foldText(act.name));
  if (place >= 0) return lineup.with(place, act);
  if (lineup.length >= SHOW_LIMITS.acts) {
    throw conflict('lineup_full', `A line-up holds at most ${SHOW_LIMITS.acts} acts. Take one off first`);
  }
  return [...lineup, act];
}

export async function answerLineupRequest(
  work: Work,
  owner: Viewer,
  { id, bandId }: { id: string; bandId: string },
  isAccepted: boolean,
): Promise<StoredShow> {
  const before = await requireShow(work, owner, id);
  if (before.ownerId !== owner.id) throw forbidden('Only the account that posted a show decides its line-up');
  const { numDeletedRows } = await work.db
    .deleteFrom('lineupRequests')
    .where('showId', '=', id)
    .where('bandId', '=', bandId)
    .executeTakeFirst();
  if (!numDeletedRows) throw notFound('request');

  const deed = (title: string) =>
    isAccepted ? `added you to the line-up of ${title}` : `declined your request to join ${title}`;
  await sendLetter(work, { from: owner.id, to: bandId, shows: [before], deed });
  if (!isAccepted) return before;
  await keepAsOwn(work, before, ['lineup']);
  return saveShow(work, {
    before,
    after: { ...before, lineup: lineupWith(before.lineup, await requireUser(work, bandId)) },
  });
}

/** The name stays on the bill, which is the owner's to edit, but no longer leads to the band's account. */
export async function removeTag(work: Work, band: Viewer, { id, scope }: Target): Promise<StoredShow> {
  const show = await requireShow(work, band, id);
  if (!taggedBandIds(show).includes(band.id)) throw forbidden('Only a tagged band can remove its tag');
  if (scope === 'one') await keepAsOwn(work, show, ['lineup']);
  const saved = await changeDates(work, await reachOf(work, band.id, 'untag', show, scope), (date) => ({
    ...date,
    lineup: date.lineup.map((act) => (act.userId === band.id ? { ...act, userId: null } : act)),
  }));
  return asSaved(show, saved);
}
