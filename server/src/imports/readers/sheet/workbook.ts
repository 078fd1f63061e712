import { Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { FileRefusal, MEGABYTE } from '../refusal';
import { MOST_COLUMNS, textOfMoment } from './grid';
import type { Grid } from './grid';

const MAX_UNPACKED_BYTES = 50 * MEGABYTE;
const MOST_CELLS = 5_000_000;
// One slice unpacks to a thousand times its size at the very most.
const SLICE_BYTES = 8192;

const tooLarge = (how: string) =>
  new FileRefusal(
    'file_too_large',
    `The workbook is too large: ${how}. Save the sheet of shows alone, or as CSV.`,
  );

/** Counts the bytes that really come out, since the sizes that a zip declares can lie. */
function unpackXml(bytes: Buffer): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let unpacked = 0;
  const unzip = new Unzip((file) => {
    if (!/\.xml(?:\.rels)?$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > MAX_UNPACKED_BYTES)
        throw tooLarge(`it unpacks to over ${MAX_UNPACKED_BYTES / MEGABYTE} MB`);
      chunks.push(chunk);
      if (isLast) parts.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    unzip.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
  }
  return parts;
}

/** The reader fills in every cell up to the furthest one with a value, however few the file holds. */
function cellsSpanned(xml: Buffer): number {
  let [rows, filledRows, columns] = [0, 0, 0];
  for (const [, address = '', closing] of xml
    .toString('latin1')
    .matchAll(/\sr\s*=\s*["']([^"'<>]*)["'][^<>]{0,500}?(\/?)>/g)) {
    const [, letters = '', digits = Infinity] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    rows = Math.max(rows, Number(digits));
    if (!letters || closing) continue;
    filledRows = rows;
    columns = Math.max(
      columns,
      Array.from(letters).reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows + filledRows * columns;
}

function textOfCell(cell: unknown): string {
  if (cell instanceof Date) return textOfMoment(cell.getTime());
  return typeof cell === 'string' || typeof cell === 'number' || typeof cell === 'boolean'
    ? String(cell)
    : '';
}

function checkWhole(bytes: Buffer): void {
  try {
    unzipSync(bytes, { filter: () => false });
  } catch {
    throw new FileRefusal(
      'cut_off_file',
      'The workbook is cut off before its end. Save or download it again.',
    );
  }
}

export async function workbookGrids(bytes: Buffer): Promise<Grid[]> {
  checkWhole(bytes);
  try {
    const parts = unpackXml(bytes);
    const sheets = [...parts.values()].filter((xml) => xml.includes('sheetData'));
    if (sheets.reduce((cells, xml) => cells + cellsSpanned(xml), 0) > MOST_CELLS) {
      throw tooLarge(`it spans over ${MOST_CELLS.toLocaleString('en')} cells`);
    }
    const checked = zipSync(Object.fromEntries(parts), { level: 0 });
    return (await readWorkbook(checked.buffer)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.slice(0, MOST_COLUMNS).map(textOfCell)),
    }));
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    throw new FileRefusal(
      'unreadable_file',
      'The file is damaged, or is not an .xlsx workbook. Save it again as .xlsx or CSV.',
    );
  }
}
