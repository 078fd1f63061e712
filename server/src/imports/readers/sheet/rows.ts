import type { SheetColumn, SheetField } from '@contract/sheets';
import { plainLine } from '../text';
import { monthNamed, weekdayNamed } from './dateWords';
import { filledCount, inPlainFigures } from './grid';
import type { Table } from './table';
import { readWrittenDate } from './writtenDates';
import type { WrittenDate } from './writtenDates';

/** A table whose columns are known. */
export interface Layout {
  table: Table;
  columns: SheetColumn[];
  indexes: Partial<Record<SheetField, number[]>>;
}

export function layoutOf(table: Table, columns: SheetColumn[]): Layout {
  const indexes: Layout['indexes'] = {};
  columns.forEach(({ field }, index) => (indexes[field] ??= []).push(index));
  return { table, columns, indexes };
}

export interface ShowRow {
  layout: Layout;
  cells: string[];
  dateText: string;
  date: WrittenDate | undefined;
  /** From the tab's name, the caption or the nearest heading above. */
  headingYear: number | undefined;
}

type Cells = Pick<ShowRow, 'layout' | 'cells'>;

export function cellOf({ layout, cells }: Cells, field: SheetField): string {
  const index = layout.indexes[field]?.[0];
  return index === undefined ? '' : (cells[index] ?? '');
}

export const lineOf = (row: Cells, field: SheetField): string => plainLine(cellOf(row, field));

/** For a field that several columns can hold. */
export const cellsOf = (
  { layout, cells }: Cells,
  field: SheetField,
): { header: string; text: string; index: number }[] =>
  layout.indexes[field]?.map((index) => ({
    header: layout.columns[index]?.name ?? '',
    text: cells[index] ?? '',
    index,
  })) ?? [];

interface Heading {
  month?: number | undefined;
  year?: number | undefined;
}

function headingAfter(earlier: Heading, text: string): Heading {
  if (/\b(?:updated|revised|exported|generated|printed|as of|est|since)\b|©/i.test(text)) return earlier;
  const months = text.match(/\p{L}{3,}/gu)?.flatMap((word) => monthNamed(word) ?? []) ?? [];
  const year = /(?<![\d/–-])20\d\d(?![\d/–-])/.exec(text)?.[0];
  return { month: months.length === 1 ? months[0] : earlier.month, year: year ? Number(year) : earlier.year };
}

/** "Fri 12" or "12th", with its month in a column of its own or in a heading. */
function dayOfMonth(text: string, month: number | undefined): WrittenDate | undefined {
  const date =
    month && /^(?:\p{L}+\W{1,2})?\d\d?(?:st|nd|rd|th|\.)?$/iu.test(text)
      ? readWrittenDate(`${text} Jan`)
      : undefined;
  return month && date ? { ...date, month } : undefined;
}

function dateOf(row: Cells, text: string, heading: Heading): WrittenDate | undefined {
  const month = lineOf(row, 'month');
  const date =
    readWrittenDate(text) ?? dayOfMonth(text, month ? Number(month) || monthNamed(month) : heading.month);
  if (!date) return undefined;
  const [year, weekday] = [lineOf(row, 'year'), lineOf(row, 'weekday')];
  if (/^\d{4}$/.test(year)) date.year ??= Number(year);
  if (weekday) date.weekday ??= weekdayNamed(weekday);
  return date;
}

const DATE_PARTS: SheetField[] = ['date', 'weekday', 'day', 'month', 'year'];

/** A table's rows without its headings, footnotes, totals and unbooked dates. */
export function showRowsOf(layout: Layout): ShowRow[] {
  const { table, columns } = layout;
  const beyondDate = columns.flatMap(({ field }, index) => (DATE_PARTS.includes(field) ? [] : index));
  let heading = [table.tab, ...table.captions].reduce(headingAfter, {});
  const rows: ShowRow[] = [];
  for (const cells of table.rows) {
    const row = { layout, cells };
    const dateText = inPlainFigures(lineOf(row, 'date') || lineOf(row, 'day'));
    const date = dateOf(row, dateText, heading);
    if (!date && filledCount(cells) === 1) {
      const text = plainLine(cells.join(''));
      const isAct = !cells[0] && (cellOf(row, 'title') || cellOf(row, 'lineup')) !== '';
      if (!isAct || monthNamed(text.replace(/ \d{4}$/, ''))) {
        heading = headingAfter(heading, text);
        continue;
      }
    }
    const isUnbooked = beyondDate.length > 0 && !date?.rest && beyondDate.every((index) => !cells[index]);
    const isTotal = !date && /^(?:grand |sub-?)?totals?\b/i.test(cells.find(Boolean) ?? '');
    if (!isUnbooked && !isTotal) rows.push({ layout, cells, dateText, date, headingYear: heading.year });
  }
  // Midnight on every row is how an export writes dates that have no time. But 00:00Z is 8 pm in New York.
  const dates = rows.flatMap(({ date }) => date ?? []);
  if (dates.every(({ rest }) => !rest || /^[T ](?:0?0:00|12:00:00 AM)[^Z]*$/.test(rest)))
    for (const date of dates) date.rest = '';
  return rows;
}
