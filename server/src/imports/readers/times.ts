import { DEFAULT_START } from '@contract/nights';
import { timeOrderErrors } from '@contract/showInput';
import { MINUTE_MS, dayOf, msToWallTime, wallTimeOf } from '@contract/time';
import { FULL_DAY, HALF_DAY } from './clocks';
import type { WrittenClock, WrittenClocks } from './clocks';
import type { ListingTimes } from './types';

/** Milliseconds of wall time. */
export interface Span {
  start: number;
  end?: number | undefined;
  doors?: number | undefined;
}

export const NO_TIMES: ListingTimes = {
  start: undefined,
  end: undefined,
  doors: undefined,
  zone: undefined,
  timeAssumed: false,
  timeTba: false,
};

const DAYTIME = /\b(?:brunch|breakfast|morning|matin[eé]e|lunch|market|kids)/i;

const cycleOf = ({ loose }: WrittenClock) => (loose ? HALF_DAY : FULL_DAY);
const wrap = (minutes: number, cycle: number) => ((minutes % cycle) + cycle) % cycle;
const nextAfter = (from: number, clock: WrittenClock) => from + wrap(clock.minutes - from, cycleOf(clock));
const lastBefore = (from: number, clock: WrittenClock) => from - wrap(from - clock.minutes, cycleOf(clock));

function startMinutes(start: WrittenClock, { doors, end }: WrittenClocks, title: string): number {
  if (doors && doors !== start && (!doors.loose || start.loose)) {
    // Doors at 23:00 put a start at 00:30 on the next date.
    const opening = startMinutes(doors, {}, title);
    if (nextAfter(opening, start) - opening < HALF_DAY / 2) return nextAfter(opening, start);
  }
  if (!start.loose) return start.minutes;
  if (end && !end.loose) return wrap(lastBefore(end.minutes - 1, start), FULL_DAY);
  const byDay = start.minutes >= HALF_DAY || (start.minutes >= 9 * 60 && DAYTIME.test(title));
  return byDay ? start.minutes : start.minutes + HALF_DAY;
}

/** Written times on the day that begins at `midnight`. A start that could be either half of it is the evening. */
export function spanOnDay(midnight: number, clocks: WrittenClocks, title = ''): Span | undefined {
  const first = clocks.start ?? clocks.doors;
  if (!first) return undefined;
  const start = startMinutes(first, clocks, title);
  const at = (minutes: number) => midnight + minutes * MINUTE_MS;
  return {
    start: at(start),
    end: clocks.end && at(nextAfter(start, clocks.end)),
    doors: clocks.doors && at(lastBefore(start, clocks.doors)),
  };
}

/** An end or a doors time that a show would refuse is dropped. */
export function listedTimes(
  { start, end, doors }: Span,
  zone: string | undefined,
  timeAssumed: boolean,
): ListingTimes {
  const errors = timeOrderErrors(start, end ?? null, doors ?? null);
  return {
    start: msToWallTime(start),
    end: end === undefined || errors.endsAt ? undefined : msToWallTime(end),
    doors: doors === undefined || errors.doorsAt ? undefined : msToWallTime(doors),
    zone,
    timeAssumed,
    timeTba: false,
  };
}

export const timeToBeAnnounced = (midnight: number): ListingTimes => ({
  ...NO_TIMES,
  start: wallTimeOf(dayOf(msToWallTime(midnight)), DEFAULT_START),
  timeAssumed: true,
  timeTba: true,
});

/** Midnight on a date in milliseconds of wall time, unless there is no such date. Months count from 1. */
export function midnightOf(year: number, month: number, day: number): number | undefined {
  const midnight = Date.UTC(year, month - 1, day);
  const exists = month >= 1 && month <= 12 && day >= 1 && midnight < Date.UTC(year, month, 1);
  return exists && year >= 1600 && year < 9000 ? midnight : undefined;
}
