import { pipeline, Readable } from 'node:stream';
import Papa from 'papaparse';
import type { Coordinates } from '@contract/geo';
import { columnsOf, degreesOf, plainHeading, readEntry } from './entries';
import type { Field, FileRow } from './entries';

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 20;
const NAMING_FIELDS: Field[] = ['street', 'streetName', 'address', 'name'];

function isHeader(cells: string[]) {
  const has = (field: Field) => columnsOf(field, cells.map(plainHeading)).length > 0;
  return ((has('lat') && has('lng')) || has('point')) && NAMING_FIELDS.some(has);
}

function positionOf(valueOf: (field: Field) => string): Coordinates {
  if (valueOf('lat')) return { lat: degreesOf(valueOf('lat')), lng: degreesOf(valueOf('lng')) };
  const point = valueOf('point');
  const pair = point.match(/-?\d+\.\d+/g)?.slice(-2) ?? [];
  const [lat, lng] = /point/i.test(point) ? pair.reverse() : pair;
  return { lat: degreesOf(lat), lng: degreesOf(lng) };
}

function rowReader(header: string[]) {
  const headings = header.map(plainHeading);
  const columns: Partial<Record<Field, number[]>> = {};
  return (cells: string[]): FileRow => {
    if (cells.slice(header.length).some((cell) => cell.trim()))
      return { skipped: 'more cells than the header' };
    const valueOf = (field: Field) =>
      (columns[field] ??= columnsOf(field, headings))
        .map((column) => cells[column])
        .find((cell) => cell?.trim()) ?? '';
    return readEntry(valueOf, positionOf(valueOf));
  };
}

export async function* readCsv(opening: string, text: AsyncIterable<string>): AsyncGenerator<FileRow> {
  const delimiter = SEPARATORS.find((separator) =>
    Papa.parse<string[]>(opening, { delimiter: separator, preview: MOST_TITLE_ROWS }).data.some(isHeader),
  );
  if (!delimiter) {
    throw new Error(
      'The file is neither GeoJSON nor UTF-8 CSV with columns for latitude, longitude and a street, address or name',
    );
  }
  const parser = Papa.parse(Papa.NODE_STREAM_INPUT, { delimiter, skipEmptyLines: 'greedy' });
  // A failure to read reaches the loop below, since it destroys the parser.
  const rows: AsyncIterable<string[]> = pipeline(Readable.from(text), parser, () => undefined);
  let readRow: ReturnType<typeof rowReader> | undefined;
  for await (const cells of rows) {
    if (readRow) yield readRow(cells);
    else if (isHeader(cells)) readRow = rowReader(cells);
  }
}
