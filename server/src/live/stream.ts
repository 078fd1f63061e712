import type { ServerResponse } from 'node:http';
import type { Area } from '@contract/geo';
import type { LiveEvents } from '@contract/live';
import type { Viewer } from '../accounts/sessions';

export const MAX_UNSENT_BYTES = 1024 * 1024;

/** One open `GET /shows/stream`. */
export interface Stream {
  viewer: Viewer;
  /** Undefined carries every show. */
  area: Area | undefined;
  watched: string[];
  wantsGreeting: boolean;
  /** Changes up to this id were replayed, or are known to the client already. */
  position: number;
  response: ServerResponse;
}

export const isOpen = ({ response }: Stream): boolean => !response.writableEnded && !response.destroyed;

export function frame<Name extends keyof LiveEvents>(
  id: number,
  event: Name,
  data: LiveEvents[Name],
): Buffer {
  return Buffer.from(`id: ${id}\nevent: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
}

/** A reader that has stopped reading is dropped; it can come back for a replay. */
export function sendFrames({ response }: Stream, frames: Buffer[]): void {
  if (frames.length === 0 || response.writableEnded) return;
  if (response.writableLength > MAX_UNSENT_BYTES) response.destroy();
  else response.write(frames.length === 1 ? frames[0] : Buffer.concat(frames));
}
