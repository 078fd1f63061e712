import { DAY_MS, MINUTE_MS } from '@contract/time';
import ICAL from 'ical.js';
import { clocksInTitle } from '../clocks';
import type { WrittenClocks } from '../clocks';
import type { Marker } from '../markers';
import { plainLine } from '../text';
import { listedTimes, spanOnDay, timeToBeAnnounced } from '../times';
import type { ListedPlace, ListingDetails, ListingTimes } from '../types';
import { unknownZoneNote } from '../zoneNames';
import type { Component } from './components';
import { eventDetails } from './eventDetails';
import { OWN_PROPERTIES } from './ownProperties';
import { onClockOf, stampOf } from './stamps';
import type { CalendarZones, Stamp } from './stamps';

/** What the events of one file share. */
interface CalendarContext {
  zones: CalendarZones;
  /** A calendar names the same few places again and again. */
  places: Map<string, ListedPlace>;
}

const isPrivate = (lines: Component) => /^(?:private|confidential)/i.test(lines.value('CLASS'));

function durationOf(lines: Component): number {
  try {
    return lines.has('DURATION') ? ICAL.Duration.fromString(lines.value('DURATION')).toSeconds() * 1000 : 0;
  } catch {
    return 0;
  }
}

/** One VEVENT. Its text is read once, and only if one of its dates is listed. */
export class CalendarEvent {
  readonly lines: Component;
  readonly start: Stamp | undefined;
  /** The event of which this changes one date. */
  series: CalendarEvent | undefined;
  private readonly context: CalendarContext;
  private readonly length: number = 0;
  private readonly doorsLead: number | undefined;
  /** Set only for an event that has no time of day. */
  private readonly titleClocks: WrittenClocks | undefined;
  private known: ListingDetails | undefined;

  constructor(lines: Component, context: CalendarContext) {
    const { zones } = context;
    const start =
      stampOf(lines, 'DTSTART', zones) ??
      (lines.has('DTSTART') ? undefined : stampOf(lines, 'RECURRENCE-ID', zones));
    this.lines = lines;
    this.context = context;
    this.start = start;
    if (!start) return;
    const [end, doors] = [stampOf(lines, 'DTEND', zones), stampOf(lines, OWN_PROPERTIES.doors, zones)];
    this.length = end ? onClockOf(start, end, zones) - start.wall : durationOf(lines);
    this.doorsLead = doors && start.wall - onClockOf(start, doors, zones);
    if (start.isDate || this.fillsWholeDays(start)) this.titleClocks = clocksInTitle(this.summary());
  }

  /** Some exporters write an all-day entry as midnight to midnight, or to 23:59. */
  private fillsWholeDays(start: Stamp): boolean {
    const wholeDays = this.length >= DAY_MS - MINUTE_MS && (this.length + MINUTE_MS) % DAY_MS <= MINUTE_MS;
    return wholeDays && start.wall % DAY_MS === 0 && start.zone !== 'UTC';
  }

  sequence(): number {
    return Number(this.lines.value('SEQUENCE')) || 0;
  }

  private writtenTitle(): string {
    return this.lines.value('SUMMARY') || (this.series?.writtenTitle() ?? '');
  }

  summary(): string {
    return plainLine(this.writtenTitle());
  }

  /** The event's times on the date that starts at `wall`. */
  timesAt(wall: number): ListingTimes {
    if (this.titleClocks) {
      const span = spanOnDay(wall, this.titleClocks);
      return span ? listedTimes(span, undefined, true) : timeToBeAnnounced(wall);
    }
    const doors = this.doorsLead === undefined ? undefined : wall - this.doorsLead;
    return listedTimes({ start: wall, end: wall + this.length, doors }, this.start?.zone, false);
  }

  private markers(): Marker[] {
    const { lines, series, titleClocks } = this;
    const status = lines.value('STATUS').toUpperCase();
    const markers: Marker[] = [];
    if (status.startsWith('CANCEL')) markers.push('cancelled');
    if (status === 'TENTATIVE' || lines.value('X-MICROSOFT-CDO-BUSYSTATUS') === 'TENTATIVE')
      markers.push('tentative');
    if (isPrivate(lines) || (series && isPrivate(series.lines))) markers.push('private');
    if (lines.has(OWN_PROPERTIES.soldOut)) markers.push('soldOut');
    const untimed = titleClocks && !titleClocks.start && !titleClocks.doors;
    if (untimed && (series ?? this).lines.has('RRULE')) markers.push('allDayRepeat');
    return markers;
  }

  details(): ListingDetails {
    if (this.known) return this.known;
    const details = eventDetails(this.lines, this.context.places, this.writtenTitle(), this.markers());
    const days = Math.round(this.length / DAY_MS);
    if (this.titleClocks && days > 1)
      details.notes.push(`It lasts ${days} days, and is listed on the first.`);
    if (this.start?.unknownZone) details.notes.push(unknownZoneNote(this.start.unknownZone));
    this.known = details;
    return details;
  }
}
