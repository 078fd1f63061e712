import { HOUR_MS, clockOf, dayOf, shiftDay, wallTimeOf, weekdayOf } from './time';
import type { Clock, Day, WallTime } from './time';

const NIGHT_TURNS_AT: Clock = '05:00';
const ASSUMED_LENGTH_MS = 4 * HOUR_MS;

/** Where a show with no stated time sorts, unless its venue has a usual start. */
export const DEFAULT_START: Clock = '20:00';

export const DATE_PRESETS = ['tonight', 'weekend', 'week'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** A night is named by the day on which its evening falls. */
export const nightOf = (wall: WallTime): Day =>
  clockOf(wall) < NIGHT_TURNS_AT ? shiftDay(dayOf(wall), -1) : dayOf(wall);

export const startOfNight = (night: Day): WallTime => wallTimeOf(night, NIGHT_TURNS_AT);
export const endOfNight = (night: Day): WallTime => startOfNight(shiftDay(night, 1));

/** 00:30 on Friday night is on Saturday's date. */
export const wallTimeOnNight = (night: Day, clock: Clock): WallTime =>
  wallTimeOf(clock < NIGHT_TURNS_AT ? shiftDay(night, 1) : night, clock);

export function nightsOfPreset(preset: DatePreset, tonight: Day): { first: Day; last: Day } {
  if (preset === 'tonight') return { first: tonight, last: tonight };
  if (preset === 'week') return { first: tonight, last: shiftDay(tonight, 6) };
  const nightsUntilSunday = (7 - weekdayOf(tonight)) % 7;
  return {
    first: shiftDay(tonight, Math.max(0, nightsUntilSunday - 2)),
    last: shiftDay(tonight, nightsUntilSunday),
  };
}

/** Instants, as milliseconds on the server and as ISO text in the app. */
interface Timed {
  startsAt: number | string;
  endsAt: number | string | null;
}

const msOf = (instant: number | string) => new Date(instant).getTime();

export const overAt = ({ startsAt, endsAt }: Timed): number =>
  endsAt === null ? msOf(startsAt) + ASSUMED_LENGTH_MS : msOf(endsAt);

export type ShowPhase = 'upcoming' | 'onNow' | 'past';

export function phaseOf(show: Timed, now: number): ShowPhase {
  if (now < msOf(show.startsAt)) return 'upcoming';
  return overAt(show) < now ? 'past' : 'onNow';
}
