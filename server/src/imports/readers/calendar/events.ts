import { DAY_MS, MINUTE_MS } from '@contract/time';
import ICAL from 'ical.js';
import { clocksInTitle } from '../clocks';
import type { WrittenClocks } from '../clocks';
import { listingDetails } from '../details';
import { coordinatesInLink, coordinatesOf, splitLocation } from '../location';
import type { Marker } from '../markers';
import { plainLine } from '../text';
import { listedTimes, spanOnDay, timeToBeAnnounced } from '../times';
import type { ListedPlace, ListingDetails, ListingTimes } from '../types';
import { unknownZoneNote } from '../zoneNames';
import type { Component } from './components';
import { OWN_PROPERTIES } from './ownProperties';
import { onClockOf, stampOf } from './stamps';
import type { CalendarZones, Stamp } from './stamps';

/** What the events of one file share. */
export interface CalendarContext {
  zones: CalendarZones;
  /** A calendar names the same few places again and again. */
  places: Map<string, ListedPlace>;
}

const IMAGE_PROPERTIES = ['IMAGE', 'X-TKF-FEATURED-IMAGE', 'X-LIVEWHALE-IMAGE', 'X-WP-IMAGES-URL'];

function imageOf(lines: Component): string {
  const named = IMAGE_PROPERTIES.find((name) => lines.has(name));
  if (named) return /https?:[^;\s]+/.exec(lines.value(named))?.[0] ?? '';
  const attached = lines
    .all('ATTACH')
    .find(
      ({ parameters, value }) =>
        parameters.fmttype?.startsWith('image/') ?? /\.(?:jpe?g|png|webp|gif)\b/i.test(value),
    );
  return attached?.value ?? '';
}

function placeOf(lines: Component, places: CalendarContext['places']): ListedPlace {
  const location = lines.value('LOCATION');
  const place = places.get(location) ?? splitLocation(location);
  places.set(location, place);
  if (lines.has('GEO')) return { ...place, ...coordinatesOf(...lines.value('GEO').split(';')) };
  const pin = lines.value('X-APPLE-STRUCTURED-LOCATION');
  return pin ? { ...place, ...coordinatesInLink(pin) } : place;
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

  summary(): string {
    return plainLine(this.lines.value('SUMMARY')) || (this.series?.summary() ?? '');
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
    const { lines } = this;
    // In a calendar that this server wrote, the standard properties are dressed for calendar programs.
    const isOwn = lines.has(OWN_PROPERTIES.description);
    const details = listingDetails({
      title: this.summary(),
      description: isOwn
        ? lines.value(OWN_PROPERTIES.description)
        : lines.value('DESCRIPTION') || lines.value('X-ALT-DESC'),
      place: placeOf(lines, this.context.places),
      lineup: lines
        .all(OWN_PROPERTIES.act)
        .map(({ value }) => plainLine(value))
        .filter(Boolean),
      price: lines.value(OWN_PROPERTIES.price),
      ages: lines.value(OWN_PROPERTIES.ageLimit),
      ticketUrl: lines.value(isOwn || lines.has(OWN_PROPERTIES.tickets) ? OWN_PROPERTIES.tickets : 'URL'),
      imageUrl: imageOf(lines),
      markers: this.markers(),
    });
    const days = Math.round(this.length / DAY_MS);
    if (this.titleClocks && days > 1)
      details.notes.push(`It lasts ${days} days, and is listed on the first.`);
    if (this.start?.unknownZone) details.notes.push(unknownZoneNote(this.start.unknownZone));
    this.known = details;
    return details;
  }
}
