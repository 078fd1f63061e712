import { readCalendar } from './calendar/readCalendar';
import { FileRefusal, MAX_FILE_BYTES, MEGABYTE } from './refusal';
import { delimitedGrid } from './sheet/delimited';
import { readSheets } from './sheet/readSheets';
import { workbookGrids } from './sheet/workbook';
import { decodeUtf8 } from './text';
import type { Listings, ReadOptions, ReadResult } from './types';

const OTHER_FORMATS: [RegExp, string][] = [
  [/^\xd0\xcf.\xe0/, 'an old .xls workbook, or one with a password'],
  [/^%PDF/, 'a PDF'],
  [/^(?:\x89PNG|\xff\xd8\xff|GIF8|RIFF)/, 'a picture'],
  [/^\W*<(?:!doctype|html|\?xml|head|body)/i, 'a web page'],
];

async function readByContent(bytes: Buffer, options: ReadOptions): Promise<Listings> {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new FileRefusal('file_too_large', `The file is larger than ${MAX_FILE_BYTES / MEGABYTE} MB.`);
  }
  const opening = bytes.toString('latin1', 0, 4096);
  if (opening.startsWith('PK\x03\x04')) return readSheets(await workbookGrids(bytes), options);
  if (/^\W*BEGIN:V(?:CALENDAR|EVENT)/im.test(opening)) return readCalendar(bytes, options);
  const other = OTHER_FORMATS.find(([signature]) => signature.test(opening));
  if (other)
    throw new FileRefusal('unreadable_file', `This is ${other[1]}. Use an .ics, CSV, TSV or .xlsx file.`);
  return readSheets([delimitedGrid(decodeUtf8(bytes))], options);
}

/** Reads a calendar or a gig sheet, told apart by content. A bad file is answered with a refusal, not thrown. */
export async function readListings(bytes: Uint8Array, options: ReadOptions): Promise<ReadResult> {
  try {
    return {
      listings: await readByContent(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options),
    };
  } catch (error) {
    if (error instanceof FileRefusal) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
