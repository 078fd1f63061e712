import type { JoinRequest, JoinRequests } from '@contract/calendars';
import { SHOW_LIMITS } from '@contract/showInput';
import { dayOf, msToWallTime, shiftDay } from '@contract/time';
import type { Viewer } from '../accounts/sessions';
import { findUsers, toProfile } from '../accounts/users';
import type { Scope } from '../context';
import { findShows } from '../shows/queries';
import { toShow } from '../shows/storedShow';
import { calendarEntries } from './entries';

const MOST_LISTED = 50;

interface Waiting extends Pick<JoinRequest, 'kind' | 'dates'> {
  id: string;
  senderId: string;
  startsAt: number;
}

const showsGoingAhead = ({ db, now }: Scope) =>
  db
    .selectFrom('shows')
    .select(['shows.id', 'shows.startsAt'])
    .where('cancelled', '=', 0)
    .where('shows.hidden', '=', 0)
    .where('overAt', '>=', now());

/** The dates of a series are one request. */
async function waitingForCalendar(scope: Scope, venueId: string): Promise<Waiting[]> {
  const dates = await showsGoingAhead(scope)
    .select(['ownerId as senderId', 'seriesId'])
    .where('venueId', '=', venueId)
    .where('venueAccepted', '=', 0)
    .where('night', '>=', shiftDay(dayOf(msToWallTime(scope.now())), -SHOW_LIMITS.days))
    .orderBy('startsAt')
    .execute();
  const requests = new Map<string, Waiting>();
  for (const { seriesId, ...date } of dates) {
    const request = requests.get(seriesId ?? date.id) ?? { ...date, kind: 'calendar', dates: 0 };
    requests.set(seriesId ?? date.id, { ...request, dates: request.dates + 1 });
  }
  return [...requests.values()];
}

async function waitingForLineups(scope: Scope, ownerId: string): Promise<Waiting[]> {
  const requests = await showsGoingAhead(scope)
    .innerJoin('lineupRequests', 'lineupRequests.showId', 'shows.id')
    .innerJoin('users', 'users.id', 'bandId')
    .leftJoin('showBands', (tag) =>
      tag.onRef('showBands.showId', '=', 'shows.id').onRef('userId', '=', 'bandId'),
    )
    .select('bandId as senderId')
    .where('lineupRequests.ownerId', '=', ownerId)
    .where('users.hidden', '=', 0)
    .where('showBands.userId', 'is', null)
    .execute();
  return requests.map((request) => ({ ...request, kind: 'lineup', dates: 1 }));
}

export async function listRequests(scope: Scope, viewer: Viewer): Promise<JoinRequests> {
  const waiting = [
    ...(await waitingForCalendar(scope, viewer.id)),
    ...(await waitingForLineups(scope, viewer.id)),
  ];
  const listed = waiting.sort((a, b) => a.startsAt - b.startsAt).slice(0, MOST_LISTED);
  const shows = await findShows(
    scope,
    listed.map(({ id }) => id),
  );
  const senders = await findUsers(
    scope,
    listed.map(({ senderId }) => senderId),
  );

  const requests: JoinRequest[] = [];
  for (const { kind, dates, id, senderId } of listed) {
    const [stored, sender] = [shows.get(id), senders.get(senderId)];
    if (!stored || !sender) continue;
    const show = toShow(stored);
    const booked = await calendarEntries(scope, viewer, viewer.id, { first: show.night, last: show.night });
    const alsoThatNight = booked
      .filter((entry) => entry.id !== id && !entry.cancelled)
      .map(({ title }) => title);
    requests.push({ kind, from: toProfile(sender), show, dates, alsoThatNight });
  }
  return { requests, count: waiting.length };
}
