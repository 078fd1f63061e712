/** A date on the calendar: `2027-03-12`. */
export type Day = string;
/** A time of day: `20:00`. */
export type Clock = string;
/** What the clock on a wall reads, in no particular zone: `2027-03-12T20:00`. */
export type WallTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Wall times are counted as though they were UTC, so the zone of this machine never enters.
export const wallTimeToMs = (wall: WallTime): number => Date.parse(`${wall}Z`);

const twoDigits = (value: number) => (value < 10 ? `0${value}` : value);

// Twice as fast as cutting up toISOString, which shows in an import of thousands.
export function msToWallTime(ms: number): WallTime {
  const time = new Date(ms);
  const day = `${String(time.getUTCFullYear()).padStart(4, '0')}-${twoDigits(time.getUTCMonth() + 1)}-${twoDigits(time.getUTCDate())}`;
  return `${day}T${twoDigits(time.getUTCHours())}:${twoDigits(time.getUTCMinutes())}`;
}

export const dayOf = (wall: WallTime): Day => wall.slice(0, 10);
export const clockOf = (wall: WallTime): Clock => wall.slice(11, 16);
export const wallTimeOf = (day: Day, clock: Clock): WallTime => `${day}T${clock}`;

export const shiftWallTime = (wall: WallTime, ms: number): WallTime => msToWallTime(wallTimeToMs(wall) + ms);

export const shiftDay = (day: Day, days: number): Day => dayOf(msToWallTime(Date.parse(day) + days * DAY_MS));

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

/** An end that is earlier on the clock than the start falls on the next morning. */
export function endAfterStart(start: WallTime, end: Clock): WallTime {
  return wallTimeOf(shiftDay(dayOf(start), end < clockOf(start) ? 1 : 0), end);
}

/** A time with `Z` or an offset names an instant; one without is a wall time. */
export const namesInstant = (time: string): boolean => /T.*(Z|[+-]\d\d:\d\d)$/.test(time);

export const isoOf = (ms: number): string => new Date(ms).toISOString();
