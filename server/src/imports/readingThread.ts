import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { builtFile } from '../builtFile';
import { Refusal } from '../http/failure';
import { oneAtATime } from './oneAtATime';
import type { Listings, ReadOptions, ReadResult, RefusalCode } from './readers/types';

const TIME_LIMIT_MS = 20_000;
const MEMORY_LIMIT_MB = 400;
const IDLE_MS = 60_000;

export interface ThreadTask {
  bytes: Uint8Array;
  options: ReadOptions;
}

/** The entries come as pieces of JSON, which the main thread can store and parse a little at a time. */
interface ThreadReading {
  findings: Omit<Listings, 'entries'>;
  parts: string[];
}
export type ThreadAnswer = ThreadReading | Extract<ReadResult, { refusal: unknown }>;

const badFile = (code: RefusalCode, message: string) => new Refusal(422, code, message, { file: message });

let thread: Worker | undefined;
let idleTimer: NodeJS.Timeout | undefined;
const inTurn = oneAtATime();

function stopThread() {
  void thread?.terminate();
  thread = undefined;
}

async function ask(task: ThreadTask): Promise<ThreadAnswer> {
  clearTimeout(idleTimer);
  thread ??= new Worker(builtFile('server/readFile.worker.js'), {
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB },
    execArgv: [],
  });
  const deadline = AbortSignal.timeout(TIME_LIMIT_MS);
  try {
    thread.ref();
    thread.postMessage(task);
    const [answer] = await once(thread, 'message', { signal: deadline });
    thread.unref();
    idleTimer = setTimeout(stopThread, IDLE_MS).unref();
    return answer;
  } catch (error) {
    stopThread();
    const ranOut = error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
    if (!ranOut && !deadline.aborted) throw error;
    throw badFile('file_too_large', 'The file is too much to read at once. Split it and try again.');
  }
}

/** Reads one file at a time, away from the thread that answers the feed. The thread ends when it has been idle. */
export async function readInThread(task: ThreadTask): Promise<ThreadReading> {
  const answer = await inTurn(() => ask(task));
  if ('refusal' in answer) throw badFile(answer.refusal.code, answer.refusal.message);
  return answer;
}
