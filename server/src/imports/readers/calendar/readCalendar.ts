import { foldText } from '@contract/text';
import { DAY_MS, dayOf, msToWallTime } from '@contract/time';
import { instantOf } from '../../../zones';
import { EntryList } from '../entryList';
import type { Identity } from '../entryList';
import { splitMarkers } from '../markers';
import { plainLine, quoted } from '../text';
import { NO_TIMES } from '../times';
import type { ListingEntry, Listings, ReadOptions } from '../types';
import { CalendarEvent } from './events';
import type { Reach } from './rules';
import { occurrencesOf, strayOccurrence } from './series';
import type { Occurrence } from './series';
import { splitCalendar } from './splitCalendar';
import { calendarZones } from './stamps';
import type { CalendarZones } from './stamps';

const RULES_TIME_LIMIT_MS = 4000;

const isChangedDate = (event: CalendarEvent) => event.lines.has('RECURRENCE-ID');
const repeats = ({ lines }: CalendarEvent) => lines.has('RDATE') || lines.value('RRULE') !== '';

/**
 * The part of a UID that outlives an edit. Google adds a date when a series changes from one date onward, and
 * WordPress's The Events Calendar writes the start and the end into it.
 */
const lastingPart = (uid: string) =>
  plainLine(uid).replace(/(?:_R\d{8}(?:T\d{6})?|-\d{9,10}-\d{9,10})(?=@)/, '');

function identityOf(event: CalendarEvent, id: string, isShared: boolean): Identity {
  if (id && !isShared) return { key: id, keyIsDerived: false, seriesKey: undefined };
  const day = event.start && !repeats(event) ? dayOf(msToWallTime(event.start.wall)) : '';
  const key = `${id}|${day}|${foldText(splitMarkers(event.summary()).title)}`;
  return { key, keyIsDerived: true, seriesKey: undefined };
}

class CalendarReader {
  readonly list: EntryList;
  private readonly zones: CalendarZones;
  private readonly reach: Reach;

  constructor(options: ReadOptions, zones: CalendarZones) {
    this.list = new EntryList({ ...options, zone: zones.home });
    this.zones = zones;
    this.reach = {
      from: options.from - DAY_MS,
      to: options.to + DAY_MS,
      deadline: performance.now() + RULES_TIME_LIMIT_MS,
    };
  }

  private addDate(
    identity: Identity,
    event: CalendarEvent,
    wall: number | undefined,
    problem?: string,
  ): void {
    const details = () => event.details();
    if (wall !== undefined) {
      this.list.add(identity, event.timesAt(wall), details, problem);
      return;
    }
    const written = event.lines.value('DTSTART');
    this.list.add(
      identity,
      NO_TIMES,
      details,
      written ? `${quoted(written)} is not a date` : 'It has no date',
    );
  }

  private addSeries({ key, keyIsDerived }: Identity, occurrences: Occurrence[]): void {
    for (const { slot, event, wall } of occurrences) {
      this.addDate({ key: `${key}#${slot}`, keyIsDerived, seriesKey: key }, event, wall);
    }
  }

  /** Events with one UID: revisions of an entry, its changed dates, or an exporter's one UID for everything. */
  addFamily(family: CalendarEvent[], id: string, idIsShared: boolean): void {
    if (family.length > 1) family.sort((a, b) => a.sequence() - b.sequence());
    const entries = latestRevisions(family.filter((event) => !isChangedDate(event)));
    let changed = family.filter(isChangedDate);
    for (const event of entries) {
      const { start } = event;
      if (!start || !(repeats(event) || changed.length > 0)) {
        this.addDate(identityOf(event, id, idIsShared || entries.length > 1), event, start?.wall);
        continue;
      }
      const identity = identityOf(event, id, entries.length > 1);
      const occurrences = occurrencesOf(event, start, changed, this.reach, this.zones);
      if (occurrences) this.addSeries(identity, occurrences);
      else
        this.addDate(
          identity,
          event,
          start.wall,
          `Its repeat rule ${quoted(event.lines.value('RRULE'))} cannot be read`,
        );
      changed = [];
    }
    for (const event of changed)
      this.addSeries(identityOf(event, id, false), [strayOccurrence(event, this.zones)]);
  }
}

/** Events in rising order of SEQUENCE, without earlier revisions and plain copies. */
function latestRevisions(events: CalendarEvent[]): CalendarEvent[] {
  const newest = events.at(-1);
  if (!newest || events.length === 1) return events;
  const isEarlierRevision = (event: CalendarEvent) =>
    event.sequence() < newest.sequence() &&
    (events.length === 2 || event.start?.wall === newest.start?.wall || event.summary() === newest.summary());
  const latest = events.filter((event) => !isEarlierRevision(event));
  return [
    ...new Map(latest.map((event) => [`${event.start?.wall ?? ''} ${event.summary()}`, event])).values(),
  ];
}

function sortByStart(entries: ListingEntry[], home = 'UTC'): ListingEntry[] {
  const oneClock = entries.every(({ zone = home }) => zone === (entries[0]?.zone ?? home));
  const timed = entries.map((entry) => {
    const { start = '', zone = home } = entry;
    return { entry, time: oneClock || !start ? start : msToWallTime(instantOf(start, zone)) };
  });
  return timed.sort((a, b) => (a.time < b.time ? -1 : Number(a.time > b.time))).map(({ entry }) => entry);
}

export function readCalendar(bytes: Buffer, options: ReadOptions): Listings {
  const file = splitCalendar(bytes);
  const zones = calendarZones(file, options);
  const context = { zones, places: new Map() };
  const families = new Map<string | number, { id: string; events: CalendarEvent[] }>();
  const idUses = new Map<string, number>();
  file.events.forEach((lines, position) => {
    const uid = lines.value('UID');
    const family = families.get(uid) ?? { id: lastingPart(uid), events: [] };
    if (family.events.push(new CalendarEvent(lines, context)) > 1) return;
    families.set(uid || position, family);
    idUses.set(family.id, (idUses.get(family.id) ?? 0) + 1);
  });
  const reader = new CalendarReader(options, zones);
  for (const { id, events } of families.values()) reader.addFamily(events, id, idUses.get(id) !== 1);
  const gathered = reader.list.gathered();
  return {
    format: 'calendar',
    ...gathered,
    entries: sortByStart(gathered.entries, zones.home),
    columns: [],
    dateQuestion: undefined,
  };
}
