import type { DateOrder } from '@contract/sheets';
import { midnightOf } from '../times';
import type { WrittenDate } from './writtenDates';

export const inOrder = (date: WrittenDate, order: DateOrder | undefined): WrittenDate =>
  date.orderIsOpen && (order ? order === 'monthFirst' : date.month > 12)
    ? { ...date, day: date.month, month: date.day }
    : date;

export const readsBothWays = ({ orderIsOpen, day, month }: WrittenDate): boolean =>
  orderIsOpen && day <= 12 && month <= 12 && day !== month;

function isPossible(
  { year, month, day, weekday }: WrittenDate,
  thisYear: number,
  byWeekday: boolean,
): boolean {
  // 2028 has every date that any year has.
  const years = year === undefined ? (byWeekday ? [thisYear, thisYear + 1] : [2028]) : [year];
  return years.some((candidate) => {
    const midnight = midnightOf(candidate, month, day);
    return midnight !== undefined && (!byWeekday || new Date(midnight).getUTCDay() === weekday);
  });
}

/**
 * Whether a column's all-number dates put the day or the month first: by dates that exist only one way, then by
 * their weekdays, then by a pattern in the header. Where the column contradicts itself, nothing is decided.
 */
export function dateOrderOf(dates: WrittenDate[], header: string, thisYear: number): DateOrder | undefined {
  const open = dates.filter((date) => date.orderIsOpen);
  for (const byWeekday of [false, true]) {
    const fitsOnly = (order: DateOrder, other: DateOrder) =>
      open.some(
        (date) =>
          isPossible(inOrder(date, order), thisYear, byWeekday) &&
          !isPossible(inOrder(date, other), thisYear, byWeekday),
      );
    const [dayFirst, monthFirst] = [fitsOnly('dayFirst', 'monthFirst'), fitsOnly('monthFirst', 'dayFirst')];
    if (dayFirst && monthFirst) return undefined;
    if (dayFirst || monthFirst) return dayFirst ? 'dayFirst' : 'monthFirst';
  }
  if (/\b(?:dd?|tt|jj)[-/.]mm?\b/i.test(header)) return 'dayFirst';
  return /(?<!y[-/.])\bmm?[-/.]dd?\b/i.test(header) ? 'monthFirst' : undefined;
}
