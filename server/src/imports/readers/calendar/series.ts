import { DAY_MS, dayOf, msToWallTime } from '@contract/time';
import type { CalendarEvent } from './events';
import { expandRule } from './rules';
import type { Reach } from './rules';
import { onClockOf, stampOf, stampsOf } from './stamps';
import type { CalendarZones, Stamp } from './stamps';

/** One date of a repeating entry. */
export interface Occurrence {
  /** The date that the rule gave it, which stays when it is moved. */
  slot: string;
  event: CalendarEvent;
  wall: number | undefined;
}

const midnightBefore = (wall: number) => Math.floor(wall / DAY_MS) * DAY_MS;

/** The start of the occurrence to which an EXDATE, an RDATE or a RECURRENCE-ID points. */
function pointedAt(stamp: Stamp, start: Stamp, zones: CalendarZones): number {
  if (stamp.isDate) return stamp.wall + start.wall - midnightBefore(start.wall);
  if (!start.isDate) return onClockOf(start, stamp, zones);
  if (stamp.zone !== 'UTC') return midnightBefore(stamp.wall);
  // It is some zone's midnight, written in UTC.
  const atHome = onClockOf(start, stamp, zones);
  return atHome % DAY_MS === 0 ? atHome : midnightBefore(stamp.wall + DAY_MS / 2 - 1);
}

/** A changed date whose series is not in the file. */
export function strayOccurrence(event: CalendarEvent, zones: CalendarZones): Occurrence {
  const original = stampOf(event.lines, 'RECURRENCE-ID', zones) ?? event.start;
  return { slot: dayOf(msToWallTime(original?.wall ?? 0)), event, wall: event.start?.wall };
}

/** A series' dates with its changed ones in their place, or nothing if one of its rules cannot be read. */
export function occurrencesOf(
  series: CalendarEvent,
  start: Stamp,
  changed: CalendarEvent[],
  window: Reach,
  zones: CalendarZones,
): Occurrence[] | undefined {
  const changes = new Map<number, CalendarEvent>();
  for (const event of changed) {
    const original = stampOf(event.lines, 'RECURRENCE-ID', zones) ?? event.start;
    event.series = series;
    if (original) changes.set(pointedAt(original, start, zones), event);
  }
  const onward = [...changes]
    .filter(([, { lines }]) => lines.parameter('RECURRENCE-ID', 'range') === 'THISANDFUTURE')
    .map(([since, event]) => ({ since, event, shift: (event.start?.wall ?? since) - since }))
    .sort((a, b) => b.since - a.since);
  const slack = onward.reduce((most, { shift }) => Math.max(most, Math.abs(shift)), 0);
  const reach = { ...window, from: window.from - slack, to: window.to + slack };

  const datesOf = (list: string, rule: string) => {
    const listed = stampsOf(series.lines, list, zones).map((stamp) => pointedAt(stamp, start, zones));
    const ruled = series.lines
      .all(rule)
      .map(({ value }) => (value ? expandRule(value, series, start, reach, zones) : []));
    return ruled.every((dates) => dates !== undefined) ? listed.concat(ruled.flat()) : undefined;
  };
  const [included, excluded] = [datesOf('RDATE', 'RRULE'), datesOf('EXDATE', 'EXRULE')];
  if (!included || !excluded) return undefined;
  const walls = new Set([start.wall, ...included]);

  // Keyed by day where that is enough, so that a series keeps its shows when its time of day changes.
  const oncePerDay = new Set([...walls].map(midnightBefore)).size === walls.size;
  const slotOf = (wall: number) => (oncePerDay ? dayOf(msToWallTime(wall)) : msToWallTime(wall));
  for (const wall of [...excluded, ...changes.keys()]) walls.delete(wall);
  // Some exporters exclude each date that they change; an exclusion made after the change deletes the date.
  for (const wall of excluded)
    if ((changes.get(wall)?.sequence() ?? Infinity) < series.sequence()) changes.delete(wall);
  let inForce = { event: series, shift: 0 };
  const regular = [...walls]
    .sort((a, b) => a - b)
    .map((wall) => {
      while ((onward.at(-1)?.since ?? Infinity) < wall) inForce = onward.pop() ?? inForce;
      return { slot: slotOf(wall), event: inForce.event, wall: wall + inForce.shift };
    });
  return [
    ...regular,
    ...[...changes].map(([wall, event]) => ({ slot: slotOf(wall), event, wall: event.start?.wall })),
  ];
}
