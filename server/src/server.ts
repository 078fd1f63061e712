import { buildApp } from './app';
import { openContext } from './context';
import { createJobRunner } from './jobs';
import type { Settings } from './settings';
import { followZoneRules } from './shows/zoneRules';
import { ALL_JOBS } from './subjects';

export const greetingFor = (url: string): string => `Local Gigs is running at ${url} (Ctrl+C stops it)`;

export async function startServer(settings: Settings, given?: Parameters<typeof openContext>[1]) {
  const context = await openContext(settings, given);
  const jobs = createJobRunner(context, ALL_JOBS);
  const api = await buildApp(context);

  async function stop() {
    await Promise.all([api.close(), jobs.stop()]);
    await context.close();
  }

  try {
    await followZoneRules(context);
    const demoSignIns = settings.demo ? await (await import('./demo/fillDemo')).fillDemo(context) : undefined;
    const url = await api.listen({
      host: settings.host,
      port: settings.port,
      listenTextResolver: greetingFor,
    });
    return { url, demoSignIns, api, context, jobs, stop };
  } catch (error) {
    await stop();
    if (Object(error).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.port} is already in use; set PORT to another`, { cause: error });
  }
}
