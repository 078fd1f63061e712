import type { SheetField } from '@contract/sheets';
import { foldText } from '@contract/text';
import { stated } from '../location';
import { splitMarkers, statusMarkers } from '../markers';
import type { Marker } from '../markers';
import { plainLine } from '../text';
import { midnightOf } from '../times';
import { inOrder } from './dateOrder';
import { inPlainFigures } from './grid';
import { cellsOf, lineOf } from './rows';
import type { Layout, ShowRow } from './rows';
import { readWrittenDate } from './writtenDates';
import { inferYears } from './years';

const BILLING: SheetField[] = ['title', 'lineup', 'support'];
const SIGNS_OF_A_BOOKING: SheetField[] = [
  ...BILLING,
  'venue',
  'location',
  'address',
  'town',
  'description',
  'ticketUrl',
];
const YES = /^(?:y|yes|true|1|x|✓|✔️?|✅|done|ja|oui|s[ií])$/iu;
const FREE_TEXT = /note|comment|remark/i;
const NO = /^(?:n|no|false|0|not yet|nein|non)$/i;

/** People type these over a time, a price or a ticket link, or under "Type". */
export const onlySaysState = (cell: string): boolean =>
  /^(?:private(?: (?:event|party|hire|function|booking))?|sold[ -]?out|cancell?ed|postponed)!*$/i.test(cell);

/** Where a date reads both ways the later reading counts, since announcing early cannot be undone. */
function liesAhead(text: string, now: number): boolean {
  const written = readWrittenDate(inPlainFigures(text));
  return (written ? [inOrder(written, 'dayFirst'), inOrder(written, 'monthFirst')] : []).some((date) => {
    const year = date.year ?? inferYears([{ date, headingYear: undefined }], now)[0] ?? 0;
    return (midnightOf(year, date.month, date.day) ?? 0) > now;
  });
}

/** A tour sheet has no titles, so its markers stand beside the venue. A bare "TBC" there is only about the venue. */
export const markedVenueOf = (row: ShowRow): ReturnType<typeof splitMarkers> =>
  splitMarkers(stated(lineOf(row, 'venue') || lineOf(row, 'location')) ?? '');

/** Reads what one table's rows say of their state. */
export function markerReader({ table, columns, indexes }: Layout, now: number): (row: ShowRow) => Marker[] {
  // In a column of ticks and blanks, a blank means no.
  const isTicked = columns.map(({ field }, index) => {
    const cells =
      field === 'status' || field === 'announce'
        ? table.rows.map((row) => row[index] ?? '').filter(Boolean)
        : [];
    return cells.length > 0 && cells.every((cell) => YES.test(cell));
  });
  const saysNo = (text: string, index: number) => (text ? NO.test(text) : isTicked[index]);
  const ofTab = statusMarkers(table.tab.replace(/s$/i, ''));
  const namesActs = columns.some(({ field, samples }) => BILLING.includes(field) && samples.length > 0);
  const signs = SIGNS_OF_A_BOOKING.flatMap((field) => indexes[field] ?? []);

  return (row) => {
    const markers = [...ofTab];
    // A booker fills in the dates and the usual times first, and the acts as they are booked.
    if (namesActs && !signs.some((index) => row.cells[index])) markers.push('unbooked');
    for (const { header, text, index } of cellsOf(row, 'status')) {
      // Under "Confirmed?", yes is "confirmed" and no is "not confirmed".
      const asked = () => foldText(header).replace(/^is ?/, '');
      if (saysNo(text, index)) markers.push(...statusMarkers(`not ${asked()}`));
      else if (YES.test(text)) markers.push(...statusMarkers(asked()));
      else if (FREE_TEXT.test(header)) markers.push(...splitMarkers(plainLine(text)).markers);
      else if (text) markers.push(...statusMarkers(plainLine(text)));
    }
    for (const { header, text, index } of cellsOf(row, 'announce')) {
      const waits = /embargo/i.test(header) ? YES.test(text) : saysNo(text, index);
      if (waits === true || /^tb[acd]$/i.test(text) || liesAhead(text, now)) markers.push('unannounced');
      else markers.push(...statusMarkers(plainLine(text)));
    }
    const isSet = (text: string) => text !== '' && !NO.test(text) && !/^(?:public|-|n\/a)$/i.test(text);
    if (isSet(lineOf(row, 'doNotAnnounce'))) markers.push('unannounced');
    if (isSet(lineOf(row, 'private'))) markers.push('private');
    markers.push(...markedVenueOf(row).markers);
    return [...markers, ...row.cells.filter(onlySaysState).flatMap(statusMarkers)];
  };
}
