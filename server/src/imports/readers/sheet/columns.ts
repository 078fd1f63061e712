import type { ColumnMapping, SheetColumn, SheetField } from '@contract/sheets';
import { clocksInCell } from '../clocks';
import { stated } from '../location';
import { plainLine, shorten } from '../text';
import { weekdayNamed } from './dateWords';
import { filledCount } from './grid';
import { fieldOfHeader, isOfTheShow } from './headers';
import type { Table } from './table';
import { looksLikeDate } from './writtenDates';

interface Column {
  name: string;
  /** Some of its cells, none of them blank. */
  cells: string[];
  field: SheetField | undefined;
  isChosen: boolean;
}

const ROWS_SAMPLED = 200;
const CELLS_SAMPLED = 25;
const REPEATABLE: SheetField[] = ['lineup', 'support', 'price', 'ticketUrl', 'status', 'announce', 'ignore'];

const mostly = ({ cells }: Pick<Column, 'cells'>, test: (cell: string) => boolean) =>
  cells.filter(test).length > cells.length / 2;

const isLink = (cell: string) => /^(?:https?:|www\.)|^\S+\.[a-z]{2,}(?:\/|$)/i.test(cell);
const isMoney = (cell: string) => /[$£€]|^free\b/i.test(cell);
const isAmount = (cell: string) => isMoney(cell) || /^\d{1,3}(?:[.,]\d\d?)?(?: \w{2,3})?$/.test(cell);
const hasFigure = (cell: string) => /\d/.test(cell);
const isWeekday = (cell: string) => weekdayNamed(cell) !== undefined;
const isClock = (cell: string) =>
  /^(?:doors\W*)?\d\d?(?:[:h]\d\d|h\b|(?:\.\d\d)?(?: ?[-–] ?[\d:]+)? ?[ap]\.?m\b)(?! (?!doors)\p{L}{4})/iu.test(
    cell,
  );
const isClockOrHour = (cell: string) => isClock(cell) || /^(?!\d{3})[\d.:\s–-]+[ap]?$/.test(cell);

/** Some headers mean one thing or another by what is under them: "Show", "Start", "Day", "Door", "Tickets". */
function refined(
  field: SheetField | undefined,
  column: Pick<Column, 'name' | 'cells'>,
): SheetField | undefined {
  switch (field) {
    case 'title':
      return mostly(column, isClockOrHour) ? 'time' : field;
    case 'lineup':
      return mostly(column, isClock) ? 'time' : field;
    case 'support':
      return mostly(column, isClock) ? 'ignore' : field;
    case 'time':
    case 'day':
      if (mostly(column, isWeekday)) return 'weekday';
      if (/^from$/i.test(column.name) && !mostly(column, hasFigure)) return undefined;
      return mostly(column, (cell) => looksLikeDate(cell) && !/^\d\d?\/\d\d?$/.test(cell)) ? 'date' : field;
    case 'date':
      return mostly(column, isClock) ? 'time' : field;
    case 'endTime':
      return mostly(column, looksLikeDate) ? 'endDate' : field;
    case 'doors':
      return mostly(column, isMoney) || /[$£€]/.test(column.name) ? 'price' : field;
    case 'ticketUrl':
      return mostly(column, isMoney) ? 'price' : field;
    case 'price':
      // To a booker, advancing a show is settling its details.
      if (/^adv\w*\W*$/i.test(column.name) && !mostly(column, isAmount)) return undefined;
      return mostly(column, (cell) => isLink(cell) || /^(?:yes|no)$/i.test(cell)) ? undefined : field;
    case 'imageUrl':
      return column.cells.length === 0 || column.cells.some(isLink) ? field : undefined;
    default:
      return field;
  }
}

function fillByContent(columns: Column[], hasHeader: boolean): void {
  const lacks = (field: SheetField) => !columns.some((column) => column.field === field);
  const take = (
    field: SheetField,
    test: (cell: string) => boolean,
    among = columns.filter((column) => !column.field),
  ) => {
    const column = lacks(field) ? among.find((candidate) => mostly(candidate, test)) : undefined;
    if (column) column.field = field;
    return column;
  };
  take('date', looksLikeDate);
  if (lacks('month'))
    take(
      'date',
      looksLikeDate,
      columns.filter(({ field, isChosen }) => !isChosen && field !== 'ignore'),
    );
  take('weekday', isWeekday);
  const first = take('time', isClock);
  const second = first && take('endTime', isClock);
  if (first && second && lacks('doors')) {
    // Doors open an hour or so before the music, which then lasts longer than that.
    const [opens = 0, follows = 0] = [first, second].map(
      ({ cells }) => clocksInCell(cells[0] ?? '').start?.minutes,
    );
    if (follows >= opens && follows - opens <= 90) [first.field, second.field] = ['doors', 'time'];
  }
  if (hasHeader) return;
  take('ticketUrl', isLink);
  take('price', isMoney);
  if (lacks('lineup')) take('title', (cell) => /\p{L}/u.test(cell) && !isMoney(cell));
}

/** Of two columns for one field, the stronger claim has it, and then the one further left. */
const claim = ({ name, field, cells, isChosen }: Column) =>
  Number(isChosen) * 4 +
  Number(cells.length > 0) * 2 +
  Number((field === 'date' || field === 'time') && isOfTheShow(name));

/** What each column holds: by the user's choice, then by its header, then by its content. */
export function columnsOf(table: Table, mapping: ColumnMapping = {}): SheetColumn[] {
  const choices = new Map(Object.entries(mapping).map(([name, field]) => [name.toLowerCase(), field]));
  const sampled = table.rows.slice(0, ROWS_SAMPLED);
  const wide = sampled.filter((row) => filledCount(row) > 1);
  const columns = table.names.map((name, index): Column => {
    const written = (wide.length > 0 ? wide : sampled).flatMap(
      (row) => stated(row[index] ?? '') ?? (isLink(row[index] ?? '') ? row[index] : undefined) ?? [],
    );
    const cells = written.slice(0, CELLS_SAMPLED).map(plainLine);
    const chosen = choices.get(name.toLowerCase());
    return {
      name,
      cells,
      field: chosen ?? refined(fieldOfHeader(name), { name, cells }),
      isChosen: chosen !== undefined,
    };
  });
  const taken = new Set<SheetField>();
  for (const column of columns.toSorted((a, b) => claim(b) - claim(a))) {
    if (!column.field || REPEATABLE.includes(column.field)) continue;
    if (taken.has(column.field)) column.field = undefined;
    else taken.add(column.field);
  }
  fillByContent(columns, table.hasHeader);
  return columns.map(({ name, field = 'ignore', cells }) => ({
    name,
    field,
    samples: [...new Set(cells)].slice(0, 3).map((cell) => shorten(cell, 60)),
  }));
}
