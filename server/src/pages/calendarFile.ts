import ICAL from 'ical.js';
import { ageWords, priceWords } from '@contract/showWords';
import { clockOf, isoOf, shiftDay } from '@contract/time';
import { OWN_PREFIXES, OWN_PROPERTIES } from '../imports/readers/calendar/ownProperties';
import { instantOf } from '../zones';
import type { PublicShow, PublicVenue } from './publicShows';

// The library does not count the space that begins a folded line.
ICAL.foldLength = 74;

type Line = [name: string, type: string, ...values: unknown[]];

function lineText([name, type, ...values]: Line): string {
  const line = ICAL.stringify.property(
    [name.toLowerCase(), {}, type, ...values],
    ICAL.design.icalendar,
    true,
  );
  // Text is the default for an X- property, and some programs miss one that has a parameter.
  return `${ICAL.helpers.foldline(line.replace(/^([\w-]+);VALUE=TEXT/, '$1'))}\r\n`;
}

const linesText = (lines: (Line | false | null | undefined | '')[]) =>
  lines.map((line) => (line ? lineText(line) : '')).join('');

/** The library escapes line feeds, and would let any other control character through. */
const text = (name: string, value: string): Line => [
  name,
  'text',
  value.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/[^\P{Cc}\n\t]/gu, ''),
];
const link = (name: string, url: string): Line => [name, 'uri', url.replace(/\p{Cc}/gu, encodeURIComponent)];
const instant = (name: string, iso: string): Line => [name, 'date-time', iso.replace(/\.\d+/, '')];

function timeLines(show: PublicShow) {
  if (show.timeTba)
    return [
      ['DTSTART', 'date', show.night],
      ['DTEND', 'date', shiftDay(show.night, 1)],
    ] satisfies Line[];
  return [
    instant('DTSTART', show.startsAt),
    show.endsAt && instant('DTEND', show.endsAt),
    show.doorsAtLocal && instant(OWN_PROPERTIES.doors, isoOf(instantOf(show.doorsAtLocal, show.timeZone))),
  ];
}

/** The show's own text, then one paragraph of what a calendar has no field for, which ends with the link. */
function descriptionOf(show: PublicShow, pageUrl: string): string {
  const facts = [
    show.timeTba && 'Time TBA',
    show.doorsAtLocal && `Doors ${clockOf(show.doorsAtLocal)}`,
    show.price && priceWords(show.price),
    show.ageLimit !== null && ageWords(show.ageLimit),
  ];
  const closing = [
    show.lineup.map(({ name }) => name).join(', '),
    facts.filter(Boolean).join(' · '),
    show.ticketUrl && show.status === 'active' ? `Tickets: ${show.ticketUrl}` : '',
    pageUrl,
  ];
  const paragraph = closing
    .filter(Boolean)
    .map((line) => line.replace(/\s+/g, ' '))
    .join('\n');
  return show.description ? `${show.description}\n\n${paragraph}` : paragraph;
}

export function eventText(show: PublicShow, origin: string): string {
  const { street, flyer } = show;
  const pageUrl = `${origin}/s/${show.id}`;
  const isCancelled = show.status === 'cancelled';
  // Some calendar programs ignore STATUS, so the title says it too.
  const prefix = isCancelled ? OWN_PREFIXES.cancelled : show.soldOut ? OWN_PREFIXES.soldOut : '';
  const lines = linesText([
    text('UID', `${show.id}@local-gigs`),
    ['SEQUENCE', 'integer', show.version - 1],
    instant('DTSTAMP', show.updatedAt),
    instant('LAST-MODIFIED', show.updatedAt),
    ...timeLines(show),
    text('SUMMARY', prefix + show.title),
    text('STATUS', isCancelled ? 'CANCELLED' : 'CONFIRMED'),
    text('LOCATION', `${show.venueName}, ${street?.address ?? show.town}`),
    street &&
      !street.approximate && [
        'GEO',
        'float',
        [street.lat, street.lng].map((degrees) => Number(degrees.toFixed(6))),
      ],
    text('DESCRIPTION', descriptionOf(show, pageUrl)),
    link('URL', pageUrl),
    !flyer.lettered && link('IMAGE', origin + flyer.url),
    show.genres.length > 0 && ['CATEGORIES', 'text', ...show.genres],
    text(OWN_PROPERTIES.venue, show.venueName),
    ...show.lineup.map(({ name }) => text(OWN_PROPERTIES.act, name)),
    show.price && text(OWN_PROPERTIES.price, show.price),
    show.ticketUrl && text(OWN_PROPERTIES.tickets, show.ticketUrl),
    show.ageLimit !== null && [OWN_PROPERTIES.ageLimit, 'integer', show.ageLimit],
    show.soldOut && [OWN_PROPERTIES.soldOut, 'boolean', true],
  ]);
  return `BEGIN:VEVENT\r\n${lines}END:VEVENT\r\n`;
}

/** Only a venue's feed is named: a name would make a calendar program file a single show in a new calendar. */
export function calendarText(events: string[], venue?: PublicVenue): string {
  const head = linesText([
    text('VERSION', '2.0'),
    text('PRODID', '-//Local Gigs//Calendar//EN'),
    text('METHOD', 'PUBLISH'),
    venue && text('NAME', venue.displayName),
    venue && text('X-WR-CALNAME', venue.displayName),
    venue?.timeZone && text('X-WR-TIMEZONE', venue.timeZone),
    venue && ['REFRESH-INTERVAL', 'duration', 'PT1H'],
    venue && text('X-PUBLISHED-TTL', 'PT1H'),
  ]);
  return `BEGIN:VCALENDAR\r\n${head}${events.join('')}END:VCALENDAR\r\n`;
}
