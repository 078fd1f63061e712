import { buildApp } from './app';
import { openContext } from './context';
import type { Api } from './http/api';
import { createJobRunner } from './jobs';
import type { Settings } from './settings';
import { followZoneRules } from './shows/zoneRules';
import { ALL_JOBS } from './subjects';

export const greetingFor = (url: string): string => `Local Gigs is running at ${url} (Ctrl+C stops it)`;

function listen(api: Api, { host, port }: Settings) {
  return api.listen({ host, port, listenTextResolver: greetingFor }).catch((cause: NodeJS.ErrnoException) => {
    const message =
      cause.code === 'EADDRINUSE'
        ? `Port ${port} is already in use; set PORT to another`
        : `Cannot listen at that HOST and PORT: ${cause.message}`;
    throw new Error(message, { cause });
  });
}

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
    return { url: await listen(api, settings), demoSignIns, api, context, jobs, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
