import { firstDayOf, lastDayOf, type Month } from '@contract/calendars';
import { groupBy } from '@contract/lists';
import type { Show } from '@contract/shows';
import { type Day, shiftDay, weekdayOf } from '@contract/time';
import { READER_LOCALE } from '@/utils/readerWords';

/** Whole weeks that cover the month, so the first and the last may hold days of its neighbours. */
export function weeksOf(month: Month, firstWeekday: number): Day[][] {
  const weeks = [];
  const daysBefore = (weekdayOf(firstDayOf(month)) - firstWeekday + 7) % 7;
  for (
    let start = shiftDay(firstDayOf(month), -daysBefore);
    start <= lastDayOf(month);
    start = shiftDay(start, 7)
  ) {
    weeks.push(Array.from({ length: 7 }, (_, offset) => shiftDay(start, offset)));
  }
  return weeks;
}

export const showsByNight = (shows: Show[]): Map<Day, Show[]> => groupBy(shows, ({ night }) => night);

const monthNames = new Intl.DateTimeFormat(READER_LOCALE, {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
  calendar: 'gregory',
});
const weekdayNames = new Intl.DateTimeFormat(READER_LOCALE, { weekday: 'short', timeZone: 'UTC' });

export const sayMonth = (month: Month): string => monthNames.format(Date.parse(firstDayOf(month)));
export const sayWeekday = (day: Day): string => weekdayNames.format(Date.parse(day));
