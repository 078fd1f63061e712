import type { JoinRequest, JoinRequests } from '@contract/calendars';
import { groupBy } from '@contract/lists';
import { SHOW_LIMITS } from '@contract/showInput';
import { dayOf, msToWallTime, shiftDay } from '@contract/time';
import type { Day } from '@contract/time';
import type { Viewer } from '../accounts/sessions';
import { findUsers, toProfile } from '../accounts/users';
import type { Scope } from '../context';
import { findShows } from '../shows/queries';
import { toShow } from '../shows/storedShow';
import { calendarEntries } from './entries';

const MOST_LISTED = 50;

interface Waiting extends Pick<JoinRequest, 'kind'> {
  id: string;
  senderId: string;
  startsAt: number;
  nights: Day[];
}

const showsGoingAhead = ({ db, now }: Scope) =>
  db
    .selectFrom('shows')
    .select(['shows.id', 'shows.startsAt', 'night'])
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
  return [...groupBy(dates, ({ id, seriesId }) => seriesId ?? id).values()].flatMap((group) => {
    const [first] = group;
    return first ? { ...first, kind: 'calendar', nights: group.map(({ night }) => night) } : [];
  });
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
  return requests.map((request) => ({ ...request, kind: 'lineup', nights: [request.night] }));
}

async function titlesBookedOn(scope: Scope, viewer: Viewer, { id, nights }: Waiting): Promise<string[]> {
  const [first = '', last = ''] = [nights[0], nights.at(-1)];
  const entries = await calendarEntries(scope, viewer, viewer.id, { first, last });
  const booked = entries.filter(
    (entry) => entry.id !== id && !entry.cancelled && nights.includes(entry.night),
  );
  return [...new Set(booked.map(({ title }) => title))];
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
  for (const request of listed) {
    const { kind, nights, id, senderId } = request;
    const [stored, sender] = [shows.get(id), senders.get(senderId)];
    if (!stored || !sender) continue;
    const alsoThatNight = await titlesBookedOn(scope, viewer, request);
    requests.push({
      kind,
      from: toProfile(sender),
      show: toShow(stored),
      dates: nights.length,
      alsoThatNight,
    });
  }
  return { requests, count: waiting.length };
}
