import { resolve } from 'node:path';
import type { Command } from 'commander';
import { readSettings } from '../settings';
import { backUp } from './backUp';
import { restore } from './restore';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the database and media to a new folder; the server can keep running')
    .argument('<dir>')
    .action(async (dir: string) => {
      await backUp(readSettings(process.env), resolve(dir));
      console.log(`Backed up to ${dir}`);
    });

  program
    .command('restore')
    .description('bring a backup back, into SQLite or PostgreSQL; stop the server first')
    .argument('<dir>')
    .option('--force', 'replace a store that holds accounts')
    .action(async (dir: string, options: { force?: boolean }) => {
      await restore(readSettings(process.env), resolve(dir), options);
      console.log(`Restored from ${dir}`);
    });
}
