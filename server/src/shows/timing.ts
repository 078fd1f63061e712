import { overAt, phaseOf } from '@contract/nights';
import { timeOrderErrors } from '@contract/showInput';
import type { ShowEdit, ShowFields } from '@contract/showInput';
import { isoOf, shiftWallTime, wallTimeToMs } from '@contract/time';
import type { WallTime } from '@contract/time';
import { invalid } from '../http/failure';
import { instantOf, wallTimeAt } from '../zones';

export interface ShowTimes {
  startsAt: number;
  startsAtLocal: WallTime;
  endsAt: number | null;
  endsAtLocal: WallTime | null;
  doorsAtLocal: WallTime | null;
}

type GivenTimes = Pick<ShowFields, 'startsAt' | 'endsAt' | 'doorsAt'>;

/** Reads instants or wall times as the times of a show in this zone. */
export function timesIn(timeZone: string, given: GivenTimes): ShowTimes {
  const startsAt = instantOf(given.startsAt, timeZone);
  const endsAt = given.endsAt ? instantOf(given.endsAt, timeZone) : null;
  return {
    startsAt,
    startsAtLocal: wallTimeAt(startsAt, timeZone),
    endsAt,
    endsAtLocal: endsAt === null ? null : wallTimeAt(endsAt, timeZone),
    doorsAtLocal: given.doorsAt ? wallTimeAt(instantOf(given.doorsAt, timeZone), timeZone) : null,
  };
}

/** An end or a doors time that the edit leaves out moves with the start. In a new zone the wall times stay. */
export function editedTimes(
  show: ShowTimes & { timeZone: string },
  edit: ShowEdit,
  timeZone: string,
): ShowTimes {
  const sameZone = timeZone === show.timeZone;
  const startsAt = edit.startsAt ?? (sameZone ? isoOf(show.startsAt) : show.startsAtLocal);
  const shift =
    wallTimeToMs(timesIn(timeZone, { startsAt }).startsAtLocal) - wallTimeToMs(show.startsAtLocal);
  const moved = (wall: WallTime | null) => wall && shiftWallTime(wall, shift);
  const keptEnd =
    show.endsAt !== null && sameZone && shift === 0 ? isoOf(show.endsAt) : moved(show.endsAtLocal);
  const { endsAt = keptEnd, doorsAt = moved(show.doorsAtLocal) } = edit;
  return timesIn(timeZone, { startsAt, endsAt, doorsAt });
}

/** A start that has passed can be corrected, but a slip in the date must not make a show that is on vanish. */
function mayHaveStarted(before: ShowTimes, after: ShowTimes, now: number): boolean {
  const phase = phaseOf(before, now);
  return phase === 'past' || (phase === 'onNow' && overAt(after) > before.startsAt);
}

export function checkTimes(show: ShowTimes & { timeZone: string }, now: number, before?: ShowTimes): void {
  const doorsAt = show.doorsAtLocal === null ? null : instantOf(show.doorsAtLocal, show.timeZone);
  const errors = timeOrderErrors(show.startsAt, show.endsAt, doorsAt);
  if (show.startsAt <= now && !(before && mayHaveStarted(before, show, now)))
    errors.startsAt = 'Start must be in the future';
  if (Object.keys(errors).length > 0) throw invalid(errors);
}
