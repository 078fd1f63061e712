import type { ClashQuery, Clashes } from '@contract/calendars';
import { nightOf, overAt } from '@contract/nights';
import { planSeries } from '@contract/series';
import { SHOW_LIMITS, timeOrderErrors } from '@contract/showInput';
import { shiftDay } from '@contract/time';
import type { Day } from '@contract/time';
import type { Viewer } from '../accounts/sessions';
import type { Scope } from '../context';
import { showIdsAt } from '../feed/samePlace';
import { invalid } from '../http/failure';
import { hoursOf, timesOfDate, wallTimesOn } from '../series/hours';
import { requirePlace } from '../shows/placing';
import type { ShowPlace } from '../shows/placing';
import { findShows, requireShow } from '../shows/queries';
import { toShow } from '../shows/storedShow';
import { timesIn } from '../shows/timing';
import type { ShowTimes } from '../shows/timing';
import { wallTimeAt } from '../zones';
import { calendarEntries, instantsAround } from './entries';

const MOST_LISTED = 20;

type Spot = ShowPlace & { venueId: string | null };

async function spotOf(
  scope: Scope,
  viewer: Viewer,
  { placeId, venueId, exceptId }: ClashQuery,
): Promise<Spot> {
  // A venue may correct a band's show at the band's own pin, which it could not look up.
  const edited = exceptId === undefined ? undefined : await requireShow(scope, viewer, exceptId);
  const place = edited?.placeId === placeId ? edited : await requirePlace(scope, placeId, viewer.id);
  return { ...place, venueId: venueId ?? place.venueId };
}

function timesOfAllDates(
  { now }: Scope,
  timeZone: string,
  first: ShowTimes,
  repeat?: string | null,
): ShowTimes[] {
  const plan = repeat && planSeries(repeat, first.startsAtLocal, nightOf(wallTimeAt(now(), timeZone)));
  if (!plan || plan.problem !== undefined) return [first];
  return plan.nights.map((night) => timesOfDate(timeZone, wallTimesOn(night, hoursOf(first))));
}

async function overlapping(scope: Scope, viewer: Viewer, { venueId, timeZone }: Spot, dates: ShowTimes[]) {
  const spans = dates.map((date) => ({ from: date.startsAt, to: overAt(date) }));
  const nightAt = (instant: number) => nightOf(wallTimeAt(instant, timeZone));
  const nights = {
    first: shiftDay(nightAt(Math.min(...spans.map(({ from }) => from))), -SHOW_LIMITS.days),
    last: shiftDay(nightAt(Math.max(...spans.map(({ to }) => to))), 1),
  };
  const calendars = [...new Set([viewer.id, venueId ?? viewer.id])].map((id) =>
    calendarEntries(scope, viewer, id, nights),
  );
  return (await Promise.all(calendars))
    .flat()
    .filter(
      (entry) => !entry.cancelled && spans.some(({ from, to }) => entry.startsAt < to && from < entry.overAt),
    )
    .sort((a, b) => a.startsAt - b.startsAt);
}

async function atSamePlace({ db, now }: Scope, spot: Spot, night: Day) {
  const { from, before } = instantsAround({ first: night, last: night });
  const nearby = spot.approximate ? [] : await showIdsAt(db, spot, from, before);
  const atVenue = await db
    .selectFrom('shows')
    .select('id')
    .where('venueId', '=', spot.venueId)
    .where('venueAccepted', 'in', [0, 1])
    .where('night', '=', night)
    .execute();
  const ids = [...nearby, ...atVenue.map(({ id }) => id)];
  if (ids.length === 0) return [];
  const shows = await db
    .selectFrom('shows')
    .select(['id', 'approximate', 'venueId'])
    .where('id', 'in', ids)
    .where((is) => is.and({ night, cancelled: 0, hidden: 0 }))
    .where('overAt', '>=', now())
    .orderBy('startsAt')
    .execute();
  return shows.filter(
    (show) =>
      (spot.venueId !== null && show.venueId === spot.venueId) ||
      (!show.approximate && nearby.includes(show.id)),
  );
}

/** What a poster should know before saving. Neither kind of clash ever stops a post. */
export async function findClashes(scope: Scope, viewer: Viewer, query: ClashQuery): Promise<Clashes> {
  const spot = await spotOf(scope, viewer, query);
  const times = timesIn(spot.timeZone, query);
  const errors = timeOrderErrors(times.startsAt, times.endsAt, null);
  if (errors.endsAt) throw invalid(errors);

  const load = async (found: { id: string }[]) => {
    const ids = [...new Set(found.map(({ id }) => id))]
      .filter((id) => id !== query.exceptId)
      .slice(0, MOST_LISTED);
    return [...(await findShows(scope, ids)).values()].sort((a, b) => a.startsAt - b.startsAt).map(toShow);
  };
  const dates = timesOfAllDates(scope, spot.timeZone, times, query.repeat);
  return {
    overlaps: await load(await overlapping(scope, viewer, spot, dates)),
    sameGigs: await load(await atSamePlace(scope, spot, nightOf(times.startsAtLocal))),
  };
}
