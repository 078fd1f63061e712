import {
  clockWords,
  dayWords,
  type ShowClocks,
  type ShowZone,
  timeWords,
  zoneWords,
} from '@contract/showWords';
import { type Clock, type Day, DAY_MS, dayOf, MINUTE_MS, msToWallTime, shiftDay } from '@contract/time';
import { getCalendars, getLocales } from 'expo-localization';

const KM_PER_MILE = 1.609344;
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];
const YEAR_IS_OBVIOUS_MS = 180 * DAY_MS;

const [{ languageTag, regionCode, measurementSystem }] = getLocales();
export const READER_LOCALE = languageTag;
// A browser does not tell its measurement system.
export const READS_MILES = measurementSystem !== 'metric' && MILE_REGIONS.includes(regionCode ?? '');

export function sayDay(day: Day, { isLong = false } = {}): string {
  const hasYear = Math.abs(Date.parse(day) - Date.now()) > YEAR_IS_OBVIOUS_MS;
  return dayWords(day, READER_LOCALE, { isLong, hasYear });
}

export function sayNight(night: Day, tonight: Day): string {
  if (night === tonight) return 'Tonight';
  return night === shiftDay(tonight, 1) ? 'Tomorrow' : sayDay(night);
}

export const sayClock = (clock: Clock): string => clockWords(clock, READER_LOCALE);

/** What the phone's own clock reads at an instant. */
export const readerWallTime = (ms: number) => msToWallTime(ms - new Date(ms).getTimezoneOffset() * MINUTE_MS);

export type ShowTiming = ShowClocks & ShowZone & { startsAt: string };

/** In the show's own zone, a phone with stale rules reads another hour, and still needs no zone named. */
const keepsReaderTime = (show: ShowTiming) =>
  readerWallTime(Date.parse(show.startsAt)) === show.startsAtLocal ||
  show.timeZone === getCalendars()[0].timeZone;

/** The time on the venue's wall, with the zone named when it is not the reader's. */
export function sayTime(show: ShowTiming, options?: { hasEnd?: boolean }): string {
  const time = timeWords(show, READER_LOCALE, options);
  return show.timeTba || keepsReaderTime(show) ? time : `${time} ${zoneWords(show)}`;
}

export const sayWhen = (show: ShowTiming, options?: { hasEnd?: boolean }): string =>
  `${sayDay(dayOf(show.startsAtLocal))} · ${sayTime(show, options)}`;

const numbers = new Intl.NumberFormat(READER_LOCALE, { maximumFractionDigits: 1 });
export const sayNumber = (number: number): string => numbers.format(number);

export function sayDistance(km: number): string {
  const distance = READS_MILES ? km / KM_PER_MILE : km;
  const figure = sayNumber(distance < 10 ? Math.max(distance, 0.1) : Math.round(distance));
  return `${distance < 0.05 ? '<' : ''}${figure} ${READS_MILES ? 'mi' : 'km'}`;
}
