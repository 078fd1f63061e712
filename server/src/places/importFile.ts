import type { Context } from '../context';
import { readAddressFile } from './files/readAddressFile';
import { saveSites, siteBatcher } from './sites/save';
import type { AddressEntry, SiteCounts } from './sites/save';

export interface ImportTally {
  rows: number;
  added: SiteCounts;
  /** By reason. Rows are counted from the first that holds data. */
  skipped: Map<string, { count: number; firstRow: number }>;
}

// Each batch is a write of its own, short enough that a running server's posts do not notice it.
const ENTRIES_A_WRITE = 1000;

export async function importAddressFile(
  context: Context,
  path: string,
  onProgress: (share: number, rows: number) => void = () => undefined,
): Promise<ImportTally> {
  const tally: ImportTally = { rows: 0, added: { venues: 0, streets: 0, addresses: 0 }, skipped: new Map() };
  const rowsOf = siteBatcher(context.gazetteer.towns);
  const waiting: AddressEntry[] = [];

  async function saveWaiting() {
    const batch = rowsOf(waiting.splice(0));
    const added = await context.write(({ db }) => saveSites(db, batch));
    for (const kind of ['venues', 'streets', 'addresses'] as const) tally.added[kind] += added[kind];
  }

  for await (const row of readAddressFile(path, (share) => onProgress(share, tally.rows))) {
    tally.rows++;
    if ('skipped' in row) {
      const { count, firstRow } = tally.skipped.get(row.skipped) ?? { count: 0, firstRow: tally.rows };
      tally.skipped.set(row.skipped, { count: count + 1, firstRow });
    } else if (waiting.push(row) === ENTRIES_A_WRITE) await saveWaiting();
  }
  if (waiting.length > 0) await saveWaiting();
  return tally;
}
