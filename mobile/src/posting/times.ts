import { nightOf, wallTimeOnNight } from '@contract/nights';
import { patternsFrom, ruleOfChoices } from '@contract/repeatChoices';
import { planSeries } from '@contract/series';
import {
  type Clock,
  clockOf,
  type Day,
  dayOf,
  endAfterStart,
  HOUR_MS,
  shiftDay,
  shiftWallTime,
  type WallTime,
  wallTimeOf,
  weekdayOf,
} from '@contract/time';
import { readerWallTime } from '@/utils/readerWords';
import type { Entries } from './entries';

interface Times {
  startsAt: WallTime;
  endsAt: WallTime | null;
  doorsAt: WallTime | null;
}

function startOf({ day, start, assumedStart }: Entries): WallTime | null {
  if (day && start) return wallTimeOf(day, start);
  return assumedStart && dayOf(assumedStart) === day ? assumedStart : null;
}

export function firstNightOf(entries: Entries): Day | null {
  const start = startOf(entries);
  return start && nightOf(start);
}

/** Doors at 23:30 for a start at 00:30 open on the date before. */
const doorsFor = (start: WallTime, doors: Clock) =>
  doors <= clockOf(start) ? wallTimeOf(dayOf(start), doors) : wallTimeOnNight(nightOf(start), doors);

const LIKELY_HOURS_FROM_START = { doors: -1, end: 3 };

/** Where the picker of an empty field opens. */
export const likelyClock = (field: 'doors' | 'end', start: WallTime): Clock =>
  clockOf(shiftWallTime(start, LIKELY_HOURS_FROM_START[field] * HOUR_MS));

export function timesOf(entries: Entries): Times | undefined {
  const { end, doors, daysToEnd } = entries;
  const startsAt = startOf(entries);
  if (!startsAt) return undefined;
  return {
    startsAt,
    endsAt:
      end &&
      (daysToEnd ? wallTimeOf(shiftDay(dayOf(startsAt), daysToEnd), end) : endAfterStart(startsAt, end)),
    doorsAt: doors && doorsFor(startsAt, doors),
  };
}

interface Schedule {
  repeat?: string;
  /** Every coming date, those left out too. */
  nights: Day[];
  skipNights?: Day[];
  isOpenEnded?: boolean;
  problem?: string;
}

/** The dates of a repeating show. One that does not repeat has none. */
export function scheduleOf(entries: Entries): Schedule {
  const { repeat: choices } = entries;
  const start = startOf(entries);
  if (!choices || !start) return { nights: [] };
  const first = nightOf(start);
  if (!patternsFrom(first).some(({ value }) => value === choices.pattern)) {
    return { nights: [], problem: 'Choose how it repeats from this date' };
  }
  if (choices.ending.kind === 'afterCount' && choices.ending.count < 2) {
    return { nights: [], problem: 'A repeating show has at least 2 dates' };
  }

  const repeat = ruleOfChoices({ ...choices, weekdays: [weekdayOf(first), ...choices.weekdays] }, first);
  const plan = planSeries(repeat, start, nightOf(readerWallTime(Date.now())));
  if (plan.problem !== undefined) return { nights: [], problem: plan.problem };
  const { nights, isOpenEnded } = plan;
  const skipNights = nights.filter((night) => entries.skipNights.includes(night));
  const problem = skipNights.length === nights.length ? 'Keep at least one date' : undefined;
  return { repeat, nights, skipNights, isOpenEnded, problem };
}
