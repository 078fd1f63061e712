import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { ApplyChoices, ImportOutcome } from '@contract/imports';
import { builtFile } from '../../builtFile';
import type { Context } from '../../context';
import { Refusal } from '../../http/failure';
import type { Push } from '../../notices/pushSender';
import type { Settings } from '../../settings';
import { oneAtATime } from '../oneAtATime';
import { isLongReading } from '../readings';
import { requireRecord } from '../records';
import { applyImport } from './apply';
import type { Order } from './apply';

export interface ApplyTask {
  settings: Settings;
  clockOffset: number;
  ownerId: string;
  id: string;
  choices: ApplyChoices;
}

export type ApplyReport =
  | { fraction: number }
  | { push: Push }
  | { outcome: ImportOutcome }
  | { refusal: ConstructorParameters<typeof Refusal> }
  | { fault: object };

const inTurn = oneAtATime();

async function applyInThread(
  context: Context,
  ownerId: string,
  id: string,
  { onProgress, ...choices }: Order,
) {
  const { settings, store, pushSender, log } = context;
  const task: ApplyTask = { settings, clockOffset: context.now() - Date.now(), ownerId, id, choices };
  const thread = new Worker(builtFile('server/applyImport.worker.js'), { execArgv: [] });
  const send = async (push: Push) => pushSender.send(push);

  const run = () =>
    new Promise<ImportOutcome>((resolve, reject) => {
      thread.on('error', reject).on('message', (report: ApplyReport) => {
        if ('fraction' in report) onProgress(report.fraction);
        else if ('push' in report)
          send(report.push).catch((err: unknown) => log.error({ err }, 'A push was not sent'));
        else if ('outcome' in report) resolve(report.outcome);
        else
          reject(
            'refusal' in report ? new Refusal(...report.refusal) : Object.assign(new Error(), report.fault),
          );
      });
      thread.postMessage(task);
    });
  try {
    // Its first report says that it has loaded. Other writes need not wait for that.
    await once(thread, 'message');
    return await store.writeElsewhere(run);
  } finally {
    await thread.terminate();
  }
}

/** Committing thousands of shows is one step that cannot be sliced, so a long import gets a thread and a connection of its own. */
export async function applyWithoutStalling(
  context: Context,
  ownerId: string,
  id: string,
  order: Order,
): Promise<ImportOutcome> {
  const { readingId } = await requireRecord(context, ownerId, id);
  const isLong = readingId !== null && (await isLongReading(context, readingId));
  return isLong
    ? inTurn(() => applyInThread(context, ownerId, id, order))
    : applyImport(context, ownerId, id, order);
}
