import { plainLine } from '../text';
import { filledCount, inPlainFigures } from './grid';
import type { Grid } from './grid';
import { headerScore } from './headers';
import { looksLikeDate } from './writtenDates';

/** A grid with its header found. */
export interface Table {
  tab: string;
  /** One for each column, all different. */
  names: string[];
  hasHeader: boolean;
  /** The text above the header. */
  captions: string[];
  rows: string[][];
}

const ROWS_SEARCHED = 30;

export function headerIndex(rows: string[][]): number {
  const top = rows.slice(0, ROWS_SEARCHED);
  const isDated = top.map((row) => row.some((cell) => looksLikeDate(inPlainFigures(cell))));
  // One date above the header is "Last updated"; two in a row are shows.
  const firstShow = isDated.findIndex((dated, index) => dated && isDated[index + 1] !== false);
  const above = firstShow < 0 ? top : top.slice(0, firstShow);
  const scores = above.map((row, index) => (isDated[index] ? 0 : headerScore(row)));
  const best = Math.max(0, ...scores);
  if (best >= 2) return scores.indexOf(best);
  const firstDated = isDated.indexOf(true);
  const width = filledCount(top[firstDated] ?? []);
  return top.slice(0, Math.max(0, firstDated)).findLastIndex((row) => filledCount(row) > width / 2);
}

function columnNames(header: string[], width: number): string[] {
  const names: string[] = [];
  for (let index = 0; index < width; index++) {
    // The width keeps a remembered choice for one nameless layout off another.
    const name = plainLine(header[index] ?? '').slice(0, 150) || `Column ${index + 1} of ${width}`;
    names.push(names.includes(name) ? `${name} (${index + 1})` : name);
  }
  return names;
}

export function tableOf(grid: Grid): Table {
  const filled = grid.rows.filter((row) => row.some(Boolean));
  const index = headerIndex(filled);
  const header = filled[index];
  const rows = filled
    .slice(index + 1)
    .filter((row) => !header?.every((cell, column) => cell === (row[column] ?? '')));
  const width = [header ?? [], ...rows].reduce(
    (most, row) => Math.max(most, row.findLastIndex(Boolean) + 1),
    0,
  );
  return {
    tab: grid.name,
    names: columnNames(header ?? [], width),
    hasHeader: header !== undefined,
    captions: filled.slice(0, Math.max(0, index)).map((row) => plainLine(row.join(' '))),
    rows,
  };
}
