import type { DateQuestion } from '@contract/sheets';
import { dayOf, msToWallTime } from '@contract/time';
import { quoted } from '../text';
import { midnightOf } from '../times';
import type { ReadOptions } from '../types';
import { dateOrderOf, inOrder, readsBothWays } from './dateOrder';
import type { ShowRow } from './rows';
import type { WrittenDate } from './writtenDates';
import { inferYears } from './years';

/** The day on which a row falls, or why that is not known. */
interface RowDay {
  midnight?: number | undefined;
  problem?: string;
  note?: string;
}

const IN_FULL = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeZone: 'UTC' });

function dayOfRow(row: ShowRow, date: WrittenDate | undefined, year: number | undefined): RowDay {
  const { dateText } = row;
  if (row.date && !date) return { problem: `${quoted(dateText)} could have the day or the month first` };
  const midnight = date && year ? midnightOf(year, date.month, date.day) : undefined;
  if (!date || midnight === undefined)
    return { problem: dateText ? `${quoted(dateText)} is not a date` : 'It has no date' };
  if (date.weekday === undefined || date.weekday === new Date(midnight).getUTCDay()) return { midnight };
  const mismatch = `The weekday does not fit ${quoted(dateText)}, which is ${IN_FULL.format(midnight)}`;
  return date.year === undefined ? { midnight, problem: mismatch } : { midnight, note: `${mismatch}.` };
}

function questionAbout({ dateText, headingYear }: ShowRow, written: WrittenDate, now: number): DateQuestion {
  const read = (date: WrittenDate) => {
    const [year = 0] = date.year ? [date.year] : inferYears([{ date, headingYear }], now);
    return dayOf(msToWallTime(Date.UTC(year, date.month - 1, date.day)));
  };
  return {
    example: dateText,
    dayFirst: read(inOrder(written, 'dayFirst')),
    monthFirst: read(inOrder(written, 'monthFirst')),
  };
}

/** Settles what only the whole column can: the order of day and month, and the years that are left unsaid. */
export function daysOf(
  rows: ShowRow[],
  header: string,
  { now, dateOrder: answer }: ReadOptions,
): { days: RowDay[]; dateQuestion: DateQuestion | undefined } {
  const order = dateOrderOf(
    rows.flatMap((row) => row.date ?? []),
    header,
    new Date(now).getUTCFullYear(),
  );
  let dateQuestion: DateQuestion | undefined;
  const dates = rows.map((row) => {
    if (!row.date) return undefined;
    if (order ?? !readsBothWays(row.date)) return inOrder(row.date, order);
    if (answer) return inOrder(row.date, answer);
    dateQuestion ??= questionAbout(row, row.date, now);
    return undefined;
  });
  const undated = dates.flatMap((date, index) =>
    date && date.year === undefined ? { date, headingYear: rows[index]?.headingYear } : [],
  );
  const years = inferYears(undated, now).values();
  const days = rows.map((row, index) => {
    const date = dates[index];
    return dayOfRow(row, date, date && (date.year ?? years.next().value));
  });
  return { days, dateQuestion };
}
