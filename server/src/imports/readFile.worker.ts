import { parentPort } from 'node:worker_threads';
import { readListings } from './readers/readListings';
import type { ThreadAnswer, ThreadTask } from './readingThread';

const ENTRIES_PER_PART = 100;

async function answer({ bytes, options }: ThreadTask): Promise<ThreadAnswer> {
  const result = await readListings(bytes, options);
  if ('refusal' in result) return result;
  const { entries, ...findings } = result.listings;
  const parts = [];
  for (let first = 0; first < entries.length; first += ENTRIES_PER_PART) {
    parts.push(JSON.stringify(entries.slice(first, first + ENTRIES_PER_PART)));
  }
  return { findings, parts };
}

parentPort?.on('message', async (task: ThreadTask) => parentPort?.postMessage(await answer(task)));
