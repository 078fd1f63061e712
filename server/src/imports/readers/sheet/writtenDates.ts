import { monthNamed, weekdayNamed } from './dateWords';

/** A date as a cell spells it. */
export interface WrittenDate {
  year: number | undefined;
  /** In an all-number date whose order is open, these are the first and the second number. */
  day: number;
  month: number;
  orderIsOpen: boolean;
  weekday: number | undefined;
  /** "12–14 March" */
  isRange: boolean;
  /** What follows the date in its cell. */
  rest: string;
}

const NOT_A_TIME = String.raw`(?!\d|[:.h]\d\d(?![./\d])| ?[ap]\.?m\b)`;
const ORDINAL = '(?:st|nd|rd|th|er|º)?';
const DAY = String.raw`(?<day>\d\d?)${ORDINAL}`;
const TO_DAY = String.raw`(?<range> ?(?:[-–&]|to) ?\d\d?${ORDINAL}${NOT_A_TIME})?`;
const MONTH_WORD = String.raw`(?<word>\p{L}{3,12})\.?`;
const LONG_YEAR = String.raw`(?:19|20|21)\d\d`;
const YEAR = String.raw`(?<year>${LONG_YEAR}(?!\d)|\d\d${NOT_A_TIME})`;
const THEN_YEAR = String.raw`(?:(?:[-/.]|,? ?['’]|,? (?:de )?(?=\d{4}|[2-9]\d$)|,)${YEAR})?`;

const FORMS = [
  String.raw`(?<year>${LONG_YEAR})[-/. 年] ?(?:(?<month>\d\d?)|${MONTH_WORD})[-/. 月] ?${DAY}(?!\d)[日.]?`,
  String.raw`(?<year>${LONG_YEAR})(?<month>\d\d)(?<day>\d\d)(?!\d)`,
  String.raw`${DAY}(?<mark> ?[-/.] ?| (?=\d\d? \d{4}))(?<second>\d\d?)\k<mark>${YEAR}`,
  String.raw`${DAY}\.?${TO_DAY}\.?[-/ ]{0,3}(?:of |de |d['’])?${MONTH_WORD}${THEN_YEAR}`,
  String.raw`${MONTH_WORD}(?<mark>[-/])${DAY}\k<mark>${YEAR}`,
  String.raw`${MONTH_WORD}[-/ ]{0,3}(?:the )?${DAY}${NOT_A_TIME}${TO_DAY}${THEN_YEAR}`,
  String.raw`${DAY}[-/.](?<second>\d\d?)\.?(?![-/.]?\d|:| ?[ap]\.?m\b|\p{L})`,
].map((form) => new RegExp(`^${form}`, 'iu'));

const LEADING_WORD = /^(\p{L}{2,12})[.,:\s–-]*(?:the |le |den )?/iu;
// "9-11" and "7.30" after a date are times.
const UP_TO_DATE = /^ ?(?:[-–—&+/]|to|and|thru|through) ?(?!\d\d?[-.]\d\d?(?![-.\d]))(.+)/i;
const TRAILING_WORD = /^[\s,(–-]+(\p{L}{3,12})\.?\)?(?=$|[\s,–-]+\d(?!\d?(?:\/|(?:st|nd|rd|th)? \p{L}{3})))/u;

function readBareDate(text: string, weekday: number | undefined): WrittenDate | undefined {
  for (const form of FORMS) {
    const found = form.exec(text);
    if (!found?.groups) continue;
    const { year, month, word, day, second, range } = found.groups;
    const monthNumber = word ? monthNamed(word) : Number(month ?? second);
    if (!monthNumber || Number(day) > 31 || monthNumber > 31) continue;
    const rest = text.slice(found[0].length);
    const trailing = TRAILING_WORD.exec(rest);
    const weekdayAfter = weekdayNamedIn(trailing);
    return {
      year: year === undefined ? undefined : fullYear(Number(year)),
      month: monthNumber,
      day: Number(day),
      orderIsOpen: second !== undefined,
      weekday: weekday ?? weekdayAfter,
      isRange: range !== undefined,
      rest: trailing && weekdayAfter !== undefined ? rest.slice(trailing[0].length) : rest,
    };
  }
  return undefined;
}

const weekdayNamedIn = (found: RegExpExecArray | null) =>
  found?.[1] ? weekdayNamed(found[1].replace(/^weds$/i, 'wed')) : undefined;

function fullYear(year: number): number {
  if (year >= 100) return year;
  return year + (year < 70 ? 2000 : 1900);
}

function readOneDate(cell: string): WrittenDate | undefined {
  if (!/^.{0,30}\d/.test(cell)) return undefined;
  const leading = LEADING_WORD.exec(cell);
  const weekday = weekdayNamedIn(leading);
  // Two letters are a weekday in German and Dutch, but not the same one in every language.
  const opensWithWeekday = leading && (weekday !== undefined || leading[1]?.length === 2);
  // "mar" is March, and also Tuesday.
  const isAlsoMonth =
    leading &&
    /^mar$/i.test(leading[1] ?? '') &&
    !/^\d\d? (?:de )?\p{L}{3}/u.test(cell.slice(leading[0].length));
  const afterWeekday =
    opensWithWeekday && !isAlsoMonth ? readBareDate(cell.slice(leading[0].length), weekday) : undefined;
  return afterWeekday ?? readBareDate(cell, undefined);
}

/** The date with which a cell begins, if it begins with one. Of "3/12/27 - 3/14/27" it is the first. */
export function readWrittenDate(cell: string): WrittenDate | undefined {
  const first = readOneDate(cell);
  const onward = first?.rest && UP_TO_DATE.exec(first.rest)?.[1];
  const last = onward ? readOneDate(onward) : undefined;
  // In "12 March - 7/8pm" the two are not spelled alike.
  if (!first || first.orderIsOpen !== last?.orderIsOpen) return first;
  // "30 December – 2 January 2028" gives its year once.
  const turnsYear = !first.orderIsOpen && last.month < first.month;
  return {
    ...first,
    year: first.year ?? (last.year && last.year - Number(turnsYear)),
    isRange: true,
    rest: last.rest,
  };
}

/** "9-1" and "7.30" could as well be times, and "10/12" a price: they are dates only in a column of dates. */
export function looksLikeDate(cell: string): boolean {
  return !/^\d\d?(?:-\d\d?|\.\d\d)$/.test(cell) && readWrittenDate(cell) !== undefined;
}
