import { foldText } from '@contract/text';
import { dayOf } from '@contract/time';
import { EntryList } from '../entryList';
import type { Identity } from '../entryList';
import { stated } from '../location';
import { splitMarkers } from '../markers';
import { FileRefusal } from '../refusal';
import { quoted } from '../text';
import { NO_TIMES } from '../times';
import type { ListingTimes, Listings, ReadOptions } from '../types';
import { unknownZoneNote, zoneLookup } from '../zoneNames';
import { columnsOf } from './columns';
import { daysOf } from './days';
import { MOST_ROWS } from './grid';
import type { Grid } from './grid';
import { rowDetails, titleOf } from './rowDetails';
import { markedVenueOf, markerReader } from './rowMarkers';
import { RowClocks } from './rowTimes';
import { layoutOf, lineOf, showRowsOf } from './rows';
import type { Layout, ShowRow } from './rows';
import { tableOf } from './table';

const MOST_TABS = 100;

const usedNames = ({ columns }: Layout) =>
  columns.flatMap(({ name, field }) => (field === 'ignore' ? [] : name.toLowerCase()));

/** The tab that looks most like a list of shows, and those laid out like it: a tab for each month, say. */
function listingTabs(grids: Grid[], options: ReadOptions): { main: Layout; rows: ShowRow[] } {
  const tables = grids.slice(0, MOST_TABS).map(tableOf);
  if (tables.reduce((count, { rows, captions }) => count + rows.length + captions.length, 0) >= MOST_ROWS) {
    throw new FileRefusal(
      'too_many_shows',
      `The sheet has over ${MOST_ROWS.toLocaleString('en')} rows. Split it and try again.`,
    );
  }
  if (tables.every(({ names }) => names.length === 0))
    throw new FileRefusal('empty_file', 'The file is empty.');
  if (tables.every(({ rows }) => rows.length === 0)) {
    throw new FileRefusal('empty_file', 'The sheet is empty: it has a header and no rows.');
  }
  const tabsBy = (mapping: ReadOptions['mapping']) =>
    tables
      .map((table) => layoutOf(table, columnsOf(table, mapping)))
      .map((layout) => ({ layout, rows: showRowsOf(layout) }))
      .filter(({ rows }) => rows.some((row) => row.date));
  // A remembered mapping that leaves no dates would otherwise lock its owner out of the preview that mends it.
  const mapped = tabsBy(options.mapping);
  const tabs = mapped.length === 0 && options.mapping ? tabsBy(undefined) : mapped;
  const main = tabs.toSorted((a, b) => usedNames(b.layout).length - usedNames(a.layout).length)[0]?.layout;
  if (!main) {
    const firstRow = tables.find(({ rows }) => rows.length > 0)?.rows[0] ?? [];
    throw new FileRefusal(
      'unreadable_file',
      `No dates were found in rows such as ${quoted(firstRow.join(', '))}. Give each show a date such as 2027-03-12 or 12 March.`,
    );
  }
  const names = usedNames(main);
  const alike = tabs.filter(
    ({ layout }) => usedNames(layout).filter((name) => names.includes(name)).length > names.length * 0.7,
  );
  return { main, rows: alike.flatMap(({ rows }) => rows) };
}

/** Short numbers under "ID" only count the rows, and shift when one is added. */
function hasLastingIds(rows: ShowRow[]): boolean {
  const ids = rows.map((row) => lineOf(row, 'id')).filter(Boolean);
  return new Set(ids).size === ids.length && ids.every((id) => !/^\d{1,3}$/.test(id));
}

function identityOf(row: ShowRow, title: string, { start }: ListingTimes, useIds: boolean): Identity {
  const id = useIds ? lineOf(row, 'id') : '';
  if (id) return { key: `id:${id}`, keyIsDerived: false, seriesKey: undefined };
  const name = foldText(`${splitMarkers(title).title} ${markedVenueOf(row).title}`);
  return { key: `${start ? dayOf(start) : row.dateText}|${name}`, keyIsDerived: true, seriesKey: undefined };
}

export function readSheets(grids: Grid[], options: ReadOptions): Listings {
  const { main, rows } = listingTabs(grids, options);
  const dateHeader = main.columns.find(({ field }) => field === 'date')?.name ?? '';
  const { days, dateQuestion } = daysOf(rows, dateHeader, options);
  const clocks = new RowClocks(rows);
  const zoneNamed = zoneLookup(() => ({ ownZone: options.zone, now: options.now }));
  const layouts = new Set(rows.map(({ layout }) => layout));
  const markerReaders = new Map([...layouts].map((layout) => [layout, markerReader(layout, options.now)]));
  const useIds = hasLastingIds(rows);
  const list = new EntryList(options);

  rows.forEach((row, index) => {
    const { midnight, problem, note } = days[index] ?? {};
    const [title, zoneName] = [titleOf(row), stated(lineOf(row, 'zone'))];
    const zone = zoneName && zoneNamed(zoneName);
    const times = midnight === undefined ? NO_TIMES : clocks.timesOf(row, midnight, title, zone);
    const readDetails = () => {
      const details = rowDetails(row, title, markerReaders.get(row.layout)?.(row) ?? []);
      const unreadTime = times.timeAssumed && stated(lineOf(row, 'time'));
      if (note) details.notes.push(note);
      if (unreadTime) details.notes.push(`${quoted(unreadTime)} was not taken as a start time.`);
      if (row.date?.isRange) details.notes.push(`It is listed on the first day of ${quoted(row.dateText)}.`);
      if (zoneName && !zone) details.notes.push(unknownZoneNote(zoneName));
      return details;
    };
    list.add(identityOf(row, title, times, useIds), times, readDetails, problem);
  });
  return { format: 'sheet', ...list.gathered(), columns: main.columns, dateQuestion };
}
