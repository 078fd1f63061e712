import type { Context } from './context';
import { readFact, writeFact } from './db/facts';
import type { Db } from './db/tables';

const CHECK_EVERY_MS = 15_000;

/** Background work. It stops early, between steps, once `stopping` is aborted. */
export interface Job {
  name: string;
  everyMs: number;
  run(context: Context, stopping: AbortSignal): Promise<unknown>;
}

/** The turn is recorded in the store, so that only one of several processes takes it. */
async function claimTurn(context: Context, job: Job) {
  const fact = `last run of ${job.name}`;
  const isDue = async (db: Db) =>
    Math.abs(context.now() - Number((await readFact(db, fact)) ?? 0)) >= job.everyMs;
  if (!(await isDue(context.db))) return false;

  return context.write(async ({ db }) => {
    if (!(await isDue(db))) return false;
    await writeFact(db, fact, String(context.now()));
    return true;
  });
}

export function createJobRunner(context: Context, jobs: Job[]) {
  const stopping = new AbortController();
  const running = new Map<Job, Promise<void>>();
  let timer: NodeJS.Timeout | undefined;

  async function runIfDue(job: Job) {
    try {
      if (await claimTurn(context, job)) await job.run(context, stopping.signal);
    } catch (err) {
      context.log.error({ err, job: job.name }, 'Background work failed');
    } finally {
      running.delete(job);
    }
  }

  async function runDue() {
    for (const job of jobs) if (!running.has(job)) running.set(job, runIfDue(job));
    await Promise.all(running.values());
  }

  return {
    runDue,
    start() {
      void runDue();
      timer = setInterval(runDue, CHECK_EVERY_MS);
    },
    async stop() {
      clearInterval(timer);
      stopping.abort();
      await Promise.all(running.values());
    },
  };
}
