import { setImmediate } from 'node:timers/promises';
import type { Scope } from '../context';
import { changesBetween } from './changeLog';
import { framesOwed } from './deliveries';
import { MAX_UNSENT_BYTES, frame, sendFrames } from './stream';
import type { Stream } from './stream';

export const CHANGES_PER_READ = 200;
const MAX_CHANGES_BEHIND = 50_000;
const MAX_EVENTS_REPLAYED = 500;

/** Undefined when the log no longer has it all, or when loading afresh is less work. */
async function framesMissed(scope: Scope, stream: Stream, lastId: number): Promise<Buffer[] | undefined> {
  if (lastId - stream.position > MAX_CHANGES_BEHIND) return undefined;
  const audience = { streamsOn: () => [stream], onlyUserId: stream.viewer.id };
  const frames: Buffer[] = [];
  for (let firstId = stream.position + 1; firstId <= lastId; firstId += CHANGES_PER_READ) {
    const changes = await changesBetween(scope.db, firstId, Math.min(lastId, firstId + CHANGES_PER_READ - 1));
    if (changes[0]?.id !== firstId) return undefined;
    frames.push(...((await framesOwed(scope, audience, changes)).get(stream) ?? []));
    const bytes = frames.reduce((sum, { length }) => sum + length, 0);
    if (frames.length > MAX_EVENTS_REPLAYED || bytes > MAX_UNSENT_BYTES) return undefined;
    await setImmediate();
  }
  return frames;
}

export function resetStream(stream: Stream, lastId: number): void {
  sendFrames(stream, [frame(lastId, 'reset', {})]);
  stream.position = lastId;
}

/** Brings a stream up to `lastId`, or tells it to load again. */
export async function replay(scope: Scope, stream: Stream, lastId: number): Promise<void> {
  const frames = await framesMissed(scope, stream, lastId);
  if (!frames) return resetStream(stream, lastId);
  sendFrames(stream, frames);
  stream.position = lastId;
}
