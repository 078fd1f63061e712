import { phaseOf } from './nights';
import { townName } from './places';
import { FREE_PRICE, isFree } from './shows';
import type { Genre, Show } from './shows';
import { clockOf, wallTimeOf, wallTimeToMs } from './time';
import type { Clock, Day } from './time';

// A formatter costs far more to make than to use.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** A wall time is written as though it were UTC, so that no zone data enters. */
function write(ms: number, locale: string, parts: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify([locale, parts]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...parts, timeZone: 'UTC' });
  formatters.set(key, formatter);
  return formatter.format(ms);
}

export function dayWords(day: Day, locale: string, { hasYear = false, isLong = false } = {}): string {
  const length = isLong ? 'long' : 'short';
  const year = hasYear ? 'numeric' : undefined;
  const words = write(Date.parse(day), locale, { weekday: length, day: 'numeric', month: length, year });
  // One locale writes both "Thu 7 Jan" and "Thu, 7 Jan 2027", and its neighbour the reverse.
  return words.replace(/^(\w+),(?= \d+ )/, '$1');
}

/** Its spaces do not break, so "PM" never starts a line. */
export const clockWords = (clock: Clock, locale: string): string =>
  write(wallTimeToMs(wallTimeOf('2000-01-01', clock)), locale, { timeStyle: 'short' }).replace(
    /\s/g,
    '\u00a0',
  );

export type ShowClocks = Pick<Show, 'startsAtLocal' | 'timeTba'> & Partial<Pick<Show, 'endsAtLocal'>>;

export function timeWords(show: ShowClocks, locale: string, { hasEnd = false } = {}): string {
  if (show.timeTba) return 'Time TBA';
  const times = hasEnd && show.endsAtLocal ? [show.startsAtLocal, show.endsAtLocal] : [show.startsAtLocal];
  return times.map((time) => clockWords(clockOf(time), locale)).join(' – ');
}

export type ShowZone = Pick<Show, 'timeZone'> & Partial<Pick<Show, 'town'>>;

/** "Nashville time". An abbreviation such as CST would come from zone data, which may be stale. */
export function zoneWords({ town = '', timeZone }: ShowZone): string {
  const zoneCity = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  return `${townName(town) || zoneCity} time`;
}

export const ageWords = (ageLimit: number): string => (ageLimit === 0 ? 'All ages' : `${ageLimit}+`);

export const priceWords = (price: string): string => (isFree(price) ? FREE_PRICE : price);

/** What it takes to get in: "Free · All ages". Empty if the show does not say. */
export const entryWords = ({ price, ageLimit }: Pick<Show, 'price' | 'ageLimit'>): string =>
  [price && priceWords(price), ageLimit !== null && ageWords(ageLimit)].filter(Boolean).join(' · ');

export const genreWords = (genre: Genre): string => genre.charAt(0).toUpperCase() + genre.slice(1);

export const countWords = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export type ShowMark = 'Hidden' | 'Cancelled' | 'Sold out' | 'On now';
export type ShowState = Pick<Show, 'status' | 'soldOut' | 'startsAt' | 'endsAt'>;

export function marksOf(show: ShowState, now: number): ShowMark[] {
  if (show.status === 'hidden') return ['Hidden'];
  if (show.status === 'cancelled') return ['Cancelled'];
  const marks: ShowMark[] = phaseOf(show, now) === 'onNow' ? ['On now'] : [];
  return show.soldOut ? [...marks, 'Sold out'] : marks;
}
