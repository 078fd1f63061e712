import { onTestFinished } from 'vitest';
import type { Push } from '../../src/notices/pushSender';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { createScratchStore } from './scratchStore';

/**
 * The real server and database inside the test's process, until the test ends. Its clock runs from `startAt` and
 * can be moved. Background work runs only on `runJobs`.
 */
export async function startTestServer({ startAt = new Date().toISOString(), env = {} } = {}) {
  const store = await createScratchStore();
  let clockOffset = Date.parse(startAt) - Date.now();
  const now = () => Date.now() + clockOffset;
  const pushes: Push[] = [];

  const start = () =>
    startServer(readSettings({ PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...store.env, ...env }), {
      now,
      pushSender: { send: (push) => void pushes.push(push) },
    });
  let running = await start();
  onTestFinished(async () => {
    await running.stop();
    await store.remove();
  });

  return {
    env: store.env,
    now,
    pushes,
    get url() {
      return running.url;
    },
    get context() {
      return running.context;
    },
    get api() {
      return running.api;
    },
    setClock: (time: string) => void (clockOffset = Date.parse(time) - Date.now()),
    advanceClock: (ms: number) => void (clockOffset += ms),
    runJobs: () => running.jobs.runDue(),
    async restart() {
      await running.stop();
      running = await start();
    },
  };
}
