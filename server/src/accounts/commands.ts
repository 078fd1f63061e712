import type { Command } from 'commander';

export const addAccountCommands: (program: Command) => void = () => {};
