import { nightOf } from '@contract/nights';
import type { ShowFields } from '@contract/showInput';
import { DAY_MS, msToWallTime, namesInstant, shiftWallTime, wallTimeToMs } from '@contract/time';
import type { Day, WallTime } from '@contract/time';
import { timesIn } from '../shows/timing';
import type { ShowTimes } from '../shows/timing';

type WallTimes = Pick<ShowTimes, 'startsAtLocal' | 'endsAtLocal' | 'doorsAtLocal'>;

/** A show's times apart from its date: milliseconds on the wall since the midnight before its evening. */
export interface Hours {
  startsAt: number;
  endsAt: number | null;
  doorsAt: number | null;
}

const midnightBefore = (start: WallTime) => Date.parse(nightOf(start));

export const nightsBetween = (from: WallTime, to: WallTime): number =>
  (midnightBefore(to) - midnightBefore(from)) / DAY_MS;

export function hoursOf({ startsAtLocal, endsAtLocal, doorsAtLocal }: WallTimes): Hours {
  const since = (wall: WallTime) => wallTimeToMs(wall) - midnightBefore(startsAtLocal);
  return {
    startsAt: since(startsAtLocal),
    endsAt: endsAtLocal === null ? null : since(endsAtLocal),
    doorsAt: doorsAtLocal === null ? null : since(doorsAtLocal),
  };
}

export function wallTimesOn(night: Day, { startsAt, endsAt, doorsAt }: Hours): WallTimes {
  const at = (ms: number) => msToWallTime(Date.parse(night) + ms);
  return {
    startsAtLocal: at(startsAt),
    endsAtLocal: endsAt === null ? null : at(endsAt),
    doorsAtLocal: doorsAt === null ? null : at(doorsAt),
  };
}

/** The times as they were typed. On the night when the clocks skip 02:30, the drafted show says 03:30. */
export function typedWallTimes(drafted: WallTimes, typed: Partial<ShowFields>): WallTimes {
  const asTyped = (time?: string | null) => (time && !namesInstant(time) ? time.slice(0, 16) : undefined);
  return {
    startsAtLocal: asTyped(typed.startsAt) ?? drafted.startsAtLocal,
    endsAtLocal: asTyped(typed.endsAt) ?? drafted.endsAtLocal,
    doorsAtLocal: asTyped(typed.doorsAt) ?? drafted.doorsAtLocal,
  };
}

/** The times of one date. They stay in order also where a clock change pushes one past another. */
export function timesOfDate(timeZone: string, walls: WallTimes): ShowTimes {
  const given = { startsAt: walls.startsAtLocal, endsAt: walls.endsAtLocal, doorsAt: walls.doorsAtLocal };
  let times = timesIn(timeZone, given);
  if (given.endsAt && times.endsAt !== null && times.endsAt <= times.startsAt) {
    const gap = wallTimeToMs(times.startsAtLocal) - wallTimeToMs(given.startsAt);
    times = timesIn(timeZone, { ...given, endsAt: shiftWallTime(given.endsAt, gap) });
  }
  const opensLate = times.doorsAtLocal !== null && times.doorsAtLocal > times.startsAtLocal;
  return opensLate ? { ...times, doorsAtLocal: times.startsAtLocal } : times;
}
