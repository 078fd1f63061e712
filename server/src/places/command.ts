import type { Command } from 'commander';
import { withContext } from '../cli/withContext';
import type { ImportTally } from './importFile';

const PROGRESS_EVERY_MS = 2000;

const figure = (count: number) => count.toLocaleString('en');

function progressPrinter() {
  let printedAt = Date.now();
  return (share: number, rows: number) => {
    if (Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.error(`${Math.floor(share * 100)}% read, ${figure(rows)} rows`);
  };
}

function printTally({ rows, added, skipped }: ImportTally) {
  const skippedRows = [...skipped.values()].reduce((sum, { count }) => sum + count, 0);
  console.log(`Rows read: ${figure(rows)}`);
  for (const [kind, count] of Object.entries(added)) console.log(`New ${kind}: ${figure(count)}`);
  console.log(`Rows skipped: ${figure(skippedRows)}`);
  for (const [reason, { count, firstRow }] of skipped) {
    console.log(`  ${figure(count)} with ${reason} (the first is row ${figure(firstRow)})`);
  }
  if (skippedRows === rows) throw new Error('The file holds no place that can be used');
}

export function addPlacesCommand(program: Command): void {
  program
    .command('places')
    .description('manage the addresses that are suggested')
    .command('import')
    .description("add a region's streets and venues; those already there are left as they are")
    .argument('<file>', 'CSV, GeoJSON or line-delimited GeoJSON')
    .action(async (file: string) => {
      const { importAddressFile } = await import('./importFile');
      await withContext(async (context) =>
        printTally(await importAddressFile(context, file, progressPrinter())),
      );
    });
}
