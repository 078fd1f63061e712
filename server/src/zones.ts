import moment from 'moment-timezone';
import { MINUTE_MS, msToWallTime, namesInstant, wallTimeToMs } from '@contract/time';
import type { WallTime } from '@contract/time';

// Node's own zone rules are as old as its release, so every conversion uses these bundled ones.
export const ZONE_RULES_VERSION = moment.tz.dataVersion;

function rulesOf(timeZone: string) {
  const rules = moment.tz.zone(timeZone);
  if (!rules) throw new Error(`Unknown time zone ${timeZone}`);
  return rules;
}

export const wallTimeAt = (instant: number, timeZone: string): WallTime =>
  msToWallTime(instant - rulesOf(timeZone).utcOffset(instant) * MINUTE_MS);

/**
 * The instant of a wall time; a time with `Z` or an offset is one already. A wall time that occurs twice means
 * the first, and one that the clocks skip moves forward by the gap.
 */
export function instantOf(time: string, timeZone: string): number {
  if (namesInstant(time)) return Date.parse(time);
  const wall = wallTimeToMs(time);
  return wall + rulesOf(timeZone).parse(wall) * MINUTE_MS;
}
