import { roleIn } from '@contract/calendars';
import type { Viewer } from '../accounts/sessions';
import type { Work } from '../context';
import { forbidden } from '../http/failure';
import { asSaved, changeDates, reachOf } from '../series/reach';
import type { Target } from '../series/reach';
import { requirePostingRights } from '../shows/posting';
import { requireShow } from '../shows/queries';
import { saveShows } from '../shows/save';
import type { ShowWrite } from '../shows/save';
import type { StoredShow } from '../shows/storedShow';
import { sendLetter } from './letters';

/** A venue accepts another account's show, or declines it, which it may do after accepting too. */
export async function answerVenueRequest(
  work: Work,
  venue: Viewer,
  { id, scope }: Target,
  isAccepted: boolean,
): Promise<StoredShow> {
  const show = await requireShow(work, venue, id);
  const role = roleIn(show, venue.id);
  if (role !== 'asked' && role !== 'host')
    throw forbidden('Only the venue that a show has asked can accept or decline it');
  if (isAccepted) requirePostingRights(venue);

  const reach = await reachOf(work, venue.id, isAccepted ? 'accept' : 'decline', show, scope);
  const link = { venueId: isAccepted ? venue.id : null, venueAccepted: isAccepted };
  const shows = await changeDates(work, reach, (date) => ({ ...date, ...link }));
  await sendLetter(work, {
    from: venue.id,
    to: show.ownerId,
    shows,
    deed: (named) =>
      isAccepted ? `accepted ${named} for its calendar` : `declined ${named} for its calendar`,
  });
  return asSaved(show, shows);
}

/** Saves a host's edit of another account's show, `corrected`, and of any dates that it was carried to. */
export async function saveCorrections(
  work: Work,
  host: Viewer,
  corrected: StoredShow,
  writes: ShowWrite[],
): Promise<StoredShow[]> {
  const saved = await saveShows(work, writes);
  const isAboutTickets = writes.some(({ before, after }) => before?.soldOut !== after?.soldOut);
  const tickets = corrected.soldOut ? 'sold out' : 'as on sale again';
  await sendLetter(work, {
    from: host.id,
    to: corrected.ownerId,
    shows: saved.filter((show, at) => show.version !== writes[at]?.before?.version),
    deed: (named) => (isAboutTickets ? `marked ${named} ${tickets}` : `corrected the times of ${named}`),
  });
  return saved;
}
