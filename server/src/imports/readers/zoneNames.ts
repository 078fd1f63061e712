import moment from 'moment-timezone';
import { WINDOWS_TO_IANA_MAP, findIana } from 'windows-iana';
import { quoted } from './text';

// As people mean them: the zone database's own EST never has summer time.
const AMERICAN_ZONES: Record<string, string> = { e: 'Eastern', c: 'Central', m: 'Mountain', p: 'Pacific' };
const OFFSET = /(?:UTC|GMT) ?([+-])(\d\d?)(?:[:.]?(\d\d))?/i;

const ianaZone = (name: string) => (/^[a-z][\w+/-]+$/i.test(name) ? moment.tz.zone(name)?.name : undefined);

/** The chief zone of each Windows zone: one for each way of keeping time that is in use. */
const CHIEF_ZONES = WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001');

function windowsZone(name: string, ownZone: string | undefined): string | undefined {
  const stem = name.replace(/\(.*?\)|\b(?:standard|daylight|time)\b/gi, '').trim();
  const spelled = AMERICAN_ZONES[/^([ecmp])[sd]?t$/.exec(stem.toLowerCase())?.[1] ?? ''] ?? stem;
  const named = (wanted: string) =>
    CHIEF_ZONES.find(({ windowsName }) => windowsName.toLowerCase() === wanted.toLowerCase());
  const chief = named(name) ?? named(`${spelled} Standard Time`);
  if (!chief) return undefined;
  // "Pacific" covers Vancouver and Los Angeles, whose clocks do not always agree.
  return findIana(chief.windowsName).find((zone) => zone === ownZone) ?? chief.iana[0];
}

/** Minutes east of UTC in winter and in summer. */
export type Offsets = [standard: number, summer: number];

function offsetsOf(zone: string, year: number): Offsets {
  const halves = [0, 6].map((month) => moment.tz(Date.UTC(year, month), zone).utcOffset());
  return [Math.min(...halves), Math.max(...halves)];
}

interface ZoneHints {
  ownZone: string | undefined;
  now: number;
  /** From the file's own definition of the zone. */
  offsets?: Offsets | undefined;
}

/** The owner's zone if it fits, and otherwise the fitting one in which most people live. */
function zoneWithOffsets(standard: number, summer: number | undefined, { ownZone, now }: ZoneHints) {
  const population = (zone: string) => moment.tz.zone(zone)?.population ?? 0;
  const others = CHIEF_ZONES.map(({ iana }) => iana[0]).sort((a, b) => population(b) - population(a));
  return [...(ownZone ? [ownZone] : []), ...others].find((zone) => {
    const offsets = offsetsOf(zone, new Date(now).getUTCFullYear());
    return offsets[0] === standard && offsets[1] === (summer ?? offsets[1]);
  });
}

export const offsetMinutes = (sign = '+', hours = '0', minutes = '0'): number =>
  (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));

/** The IANA zone that a calendar or a sheet means by a name, an Outlook label or an offset. */
function zoneNamed(written: string, hints: ZoneHints): string | undefined {
  const name = written.slice(0, 200).trim();
  const path = name.replace(/ /g, '_').split('/');
  const known =
    (name === 'UTC' ? name : windowsZone(name, hints.ownZone)) ??
    ianaZone(path.slice(-3).join('/')) ??
    ianaZone(path.slice(-2).join('/'));
  if (known) return known;
  const stated = OFFSET.exec(name);
  const standard = stated ? offsetMinutes(stated[1], stated[2], stated[3]) : hints.offsets?.[0];
  const cities = name
    .replace(/\(.*?\)/g, '')
    .split(/[,/]/)
    .map((city) => `/${city.trim().replace(/ /g, '_')}`);
  const byCity = CHIEF_ZONES.find(({ iana }) => cities.some((city) => iana[0].endsWith(city)));
  if (byCity) return windowsZone(byCity.windowsName, hints.ownZone);
  if (standard === undefined) return undefined;
  return zoneWithOffsets(
    standard,
    hints.offsets?.[1] ?? (stated?.[0] === name ? standard : undefined),
    hints,
  );
}

const MOST_ZONES = 200;

/** `zoneNamed` for one file: each name is worked out once, and only so many of them. */
export function zoneLookup(hintsFor: (name: string) => ZoneHints): (name: string) => string | undefined {
  const zones = new Map<string, string | undefined>();
  return (name) => {
    if (!zones.has(name) && zones.size < MOST_ZONES) zones.set(name, zoneNamed(name, hintsFor(name)));
    return zones.get(name);
  };
}

export const unknownZoneNote = (name: string): string =>
  `The time zone ${quoted(name)} is not known, so the time is taken as the venue’s own.`;
