import { HOUR_MS, MINUTE_MS, msToWallTime, wallTimeToMs } from '@contract/time';
import { instantOf, wallTimeAt } from '../../../zones';
import { midnightOf } from '../times';
import type { ReadOptions } from '../types';
import { offsetMinutes, zoneLookup } from '../zoneNames';
import type { Offsets } from '../zoneNames';
import type { Component } from './components';
import type { CalendarFile } from './splitCalendar';

/** A date or a date and time from a calendar. */
export interface Stamp {
  /** Milliseconds of wall time, to the minute. */
  wall: number;
  /** None for a date or a floating time. */
  zone: string | undefined;
  isDate: boolean;
  unknownZone?: string | undefined;
}

export interface CalendarZones {
  named: (name: string) => string | undefined;
  /** The best guess at where floating times and dates happen. */
  home: string | undefined;
}

function definedOffsets(definition: Component | undefined): Offsets | undefined {
  const latest = definition?.all('TZOFFSETTO').slice(-2) ?? [];
  const offsets = latest.map(({ value }) => offsetMinutes(value[0], value.slice(1, 3), value.slice(3, 5)));
  return offsets.length > 0 ? [Math.min(...offsets), Math.max(...offsets)] : undefined;
}

export function calendarZones(file: CalendarFile, { zone: ownZone, now }: ReadOptions): CalendarZones {
  const definitions = new Map(file.zones.map((definition) => [definition.value('TZID'), definition]));
  const named = zoneLookup((name) => ({ ownZone, now, offsets: definedOffsets(definitions.get(name)) }));
  const zoneOf = (event?: Component) => event?.parameter('DTSTART', 'tzid');
  const [firstNamed = zoneOf(file.events.find(zoneOf)) ?? ''] = definitions.keys();
  return { named, home: ownZone ?? named(file.calendar.value('X-WR-TIMEZONE') || firstNamed) };
}

const STAMP =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-4]):?([0-5]\d)(?::?\d\d(?:\.\d+)?)?)?(Z+|([+-])(\d\d):?(\d\d))?$/i;

export function readStamp(
  value: string,
  zoneName: string | undefined,
  zones: CalendarZones,
): Stamp | undefined {
  const found = STAMP.exec(value);
  if (!found) {
    // An Outlook label with no quotes round it ends at the colon of its "(UTC-05:00)".
    const colon = value.lastIndexOf(':');
    if (!zoneName || zoneName.includes(':') || colon < 0) return undefined;
    return readStamp(value.slice(colon + 1), `${zoneName}:${value.slice(0, colon)}`, zones);
  }
  const midnight = midnightOf(Number(found[1]), Number(found[2]), Number(found[3]));
  if (midnight === undefined) return undefined;
  if (found[4] === undefined) return { wall: midnight, zone: undefined, isDate: true };
  const wall = midnight + Number(found[4]) * HOUR_MS + Number(found[5]) * MINUTE_MS;
  if (found[6])
    return {
      wall: wall - offsetMinutes(found[7], found[8], found[9]) * MINUTE_MS,
      zone: 'UTC',
      isDate: false,
    };
  const zone = zoneName ? zones.named(zoneName) : undefined;
  return { wall, zone, isDate: false, unknownZone: zone ? undefined : zoneName };
}

export function stampOf(event: Component, name: string, zones: CalendarZones): Stamp | undefined {
  const value = event.value(name);
  return value ? readStamp(value, event.parameter(name, 'tzid'), zones) : undefined;
}

/** Every date of a list such as EXDATE. A period counts by its start. */
export const stampsOf = (event: Component, name: string, zones: CalendarZones): Stamp[] =>
  event
    .all(name)
    .flatMap(({ value, parameters }) =>
      value
        .split(',')
        .flatMap((item) => readStamp(item.replace(/\/.*/, '').trim(), parameters.tzid, zones) ?? []),
    );

/** What the clock that `start` is written in reads at a stamp. */
export function onClockOf(start: Stamp, { wall, zone }: Stamp, zones: CalendarZones): number {
  const target = start.zone ?? (zone === 'UTC' ? zones.home : zone);
  if (!zone || !target || zone === target) return wall;
  return wallTimeToMs(wallTimeAt(instantOf(msToWallTime(wall), zone), target));
}
