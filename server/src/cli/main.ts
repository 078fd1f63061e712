#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../../package.json';
import { addAccountCommands } from '../accounts/commands';
import { addBackupCommands } from '../backup/commands';
import { addPlacesCommand } from '../places/command';
import { addServeCommand } from './serve';

const program = new Command('local-gigs').description(description).version(version);
addServeCommand(program);
addAccountCommands(program);
addPlacesCommand(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`local-gigs: ${error instanceof Error ? error.message : String(error)}`);
}
