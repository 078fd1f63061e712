import { DAY_MS, MINUTE_MS, clockOf, dayOf, msToWallTime } from '@contract/time';

/** A sheet's cells as text. */
export interface Grid {
  /** The name on a workbook's tab. */
  name: string;
  rows: string[][];
}

/** Far more than any booker's sheet has; columns to the right of these are not read. */
export const MOST_COLUMNS = 200;
export const MOST_ROWS = 200_000;

const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

/**
 * A date or time cell as its owner would have typed it. Excel stores a typed "7:30" as the morning, so the hour
 * goes without its leading zero and is judged like any other.
 */
export function textOfMoment(ms: number): string {
  if (!(ms >= EXCEL_EPOCH && ms < Date.UTC(9000, 0))) return '';
  const wall = msToWallTime(Math.round(ms / MINUTE_MS) * MINUTE_MS);
  const clock = clockOf(wall).replace(/^0(?!0)/, '');
  if (wall < '1905') return clock;
  return clock === '00:00' ? dayOf(wall) : `${dayOf(wall)} ${clock}`;
}

/** A date or time cell in plain figures: not full-width ones, nor the count of days that Excel shows unformatted. */
export const inPlainFigures = (cell: string): string =>
  /^(?:[3-6]\d{4}(?:\.\d+)?|0\.(?:\d{3,}|5|75))$/.test(cell)
    ? textOfMoment(EXCEL_EPOCH + Number(cell) * DAY_MS)
    : cell.normalize('NFKC');

export const filledCount = (cells: string[]): number =>
  cells.reduce((count, cell) => count + (cell ? 1 : 0), 0);
