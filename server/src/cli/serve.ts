import type { Command } from 'commander';
import { readSettings } from '../settings';

async function serve({ demo = false }) {
  const settings = readSettings(process.env, { demo });
  const { greetingFor, startServer } = await import('../server');
  const server = await startServer(settings);
  server.jobs.start();
  if (server.demoSignIns) console.log(server.demoSignIns);
  // A log collector gets only JSON, where the address is logged too.
  if (process.stdout.isTTY || settings.logLevel !== 'info') console.log(greetingFor(server.url));

  // The listeners stay, since a signal comes twice when it is sent to the process group and npm passes it on too.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API and the web app')
    .option('--demo', 'use a separate data folder filled with invented listings')
    .action(serve);
}
