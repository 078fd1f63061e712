import Papa from 'papaparse';
import { FileRefusal } from '../refusal';
import { MOST_COLUMNS, MOST_ROWS } from './grid';
import type { Grid } from './grid';
import { headerScore } from './headers';
import { headerIndex } from './table';
import { readWrittenDate } from './writtenDates';
import type { WrittenDate } from './writtenDates';

/** Where two fit equally well, the one that is rarer inside a cell wins. */
const SEPARATORS = ['\t', ';', '|', ' – ', ' - ', ','];

/** Papa's own guess counts fields alone, which a title line or a comma in each date throws off. */
function separatorOf(text: string): string {
  const opening = text.slice(0, 50_000);
  const endsCleanly = (date: WrittenDate | undefined) => date && !/[\t;|]|,\S|\p{L}{4}/u.test(date.rest);
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(opening, { delimiter, preview: 40, skipEmptyLines: 'greedy' });
    const rows = data.filter((row) => row.length > 1).map((row) => row.slice(0, MOST_COLUMNS));
    const dated = rows.filter((row) => row.some((cell) => endsCleanly(readWrittenDate(cell.trim()))));
    return dated.length + Math.max(1, ...rows.filter((row) => !dated.includes(row)).map(headerScore));
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Typed cells break CSV's quoting in two ways: a space before the quote, and `"Weird Al" Yankovic`. */
function mendQuotes(text: string, separator: string): string {
  const mark = separator.replace('|', '\\|');
  const cell = new RegExp(
    String.raw`(?<=^|${mark}) *(?:("[^"]*(?:""[^"]*){0,5000}") *(?=${mark}|$)|("[^"\n]*".*?)(?=${mark}|$))`,
    'gm',
  );
  return text.replace(
    cell,
    (_, proper?: string, typed?: string) => proper ?? `"${typed?.replaceAll('"', '""') ?? ''}"`,
  );
}

/** Joins the pieces of a "Fri, March 12, 2027" that was typed without quotes, in a row that is that much too long. */
function rejoinDate(row: string[], width: number): string[] {
  const pieces = row.length - width + 1;
  if (pieces < 2 || pieces > 3) return row;
  const joinedAt = (index: number) => row.slice(index, index + pieces).join(', ');
  const at = row.slice(0, width).findIndex((_, index) => readWrittenDate(joinedAt(index))?.rest === '');
  return at < 0 ? row : row.toSpliced(at, pieces, joinedAt(at));
}

const cutOff = (how: string) => new FileRefusal('cut_off_file', `The file looks cut off: ${how}`);

export function delimitedGrid(source: string): Grid {
  const text = source.replace(/\r\n?/g, '\n').replace(/^[,;\s]*\n/, '');
  const delimiter = separatorOf(text);
  const parsed: string[][] = [];
  Papa.parse<string[]>(text.includes('"') ? mendQuotes(text, delimiter) : text, {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
    step({ data, errors }, parser) {
      if (errors.length > 0) throw cutOff(`a quotation mark in row ${parsed.length + 1} is never closed.`);
      if (parsed.push(data.slice(0, MOST_COLUMNS).map((cell) => cell.trim())) > MOST_ROWS) parser.abort();
    },
  });
  const header = parsed[headerIndex(parsed)];
  const rows = header && delimiter === ',' ? parsed.map((row) => rejoinDate(row, header.length)) : parsed;
  // Pasting loses the tabs after the last filled cell, so only the other separators can show a cut.
  const [width = 0, lastWidth = 0] = rows.slice(-2).map((row) => row.length);
  const othersAreWhole = rows.length > 3 && rows.slice(1, -1).every((row) => row.length === width);
  if (
    /[,;]/.test(delimiter) &&
    othersAreWhole &&
    lastWidth < width &&
    !text.endsWith('\n') &&
    rows.at(-1)?.some((cell) => /^\d/.test(cell) || readWrittenDate(cell))
  ) {
    throw cutOff(
      `its last row stops after ${lastWidth} of ${width} columns. If it is whole, end it with a line break.`,
    );
  }
  return { name: '', rows };
}
