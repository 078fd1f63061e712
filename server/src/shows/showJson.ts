import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Scope } from '../context';
import { findShows } from './queries';
import { toShow } from './storedShow';
import type { StoredShow } from './storedShow';

const CACHE_BYTES = 48 * 1024 * 1024;
const ROOM_FOR_NUMBERS = 80;
const COMMA = ','.charCodeAt(0);

/** All that a list's query selects. The rest of each show is kept here, ready to send, until its version moves. */
export interface ShowRef extends Pick<StoredShow, 'id' | 'version' | 'rsvpCount'> {
  distanceKm?: number;
}
export const SHOW_REF = ['shows.id', 'shows.version', 'shows.rsvpCount'] as const;

interface Encoded {
  version: number;
  /** The show's JSON, left open for the fields that differ from one answer to the next. */
  opening: Uint8Array;
}

const cache = new LRUCache<string, Encoded>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ opening }) => opening.length,
});

function encode(show: StoredShow): Encoded {
  const json = JSON.stringify({ ...toShow(show), rsvpCount: undefined });
  const encoded = { version: show.version, opening: new TextEncoder().encode(json.slice(0, -1)) };
  cache.set(show.id, encoded);
  return encoded;
}

function cached({ id, version }: ShowRef) {
  const encoded = cache.get(id);
  return encoded?.version === version ? encoded : undefined;
}

async function encodeAll(scope: Scope, refs: ShowRef[]) {
  const ready = refs.map(cached);
  if (!ready.includes(undefined)) return ready;

  const shows = await findShows(
    scope,
    refs.filter((_ref, index) => !ready[index]).map(({ id }) => id),
  );
  return refs.map((ref, index) => {
    const show = shows.get(ref.id);
    const hiddenSinceListed = show?.hidden && show.version !== ref.version;
    return show && !hiddenSinceListed ? encode(show) : ready[index];
  });
}

/** Answers `{shows, ...rest}`. */
export async function sendShows(scope: Scope, reply: FastifyReply, refs: ShowRef[], rest: object = {}) {
  const encoded = await encodeAll(scope, refs);
  const others = JSON.stringify(rest).slice(1, -1);
  const closing = `]${others && ','}${others}}`;
  const room = encoded.reduce(
    (bytes, show) => bytes + (show?.opening.length ?? 0) + ROOM_FOR_NUMBERS,
    ROOM_FOR_NUMBERS,
  );
  const body = Buffer.allocUnsafe(room + Buffer.byteLength(closing));

  const start = body.write('{"shows":[');
  let end = start;
  refs.forEach(({ rsvpCount, distanceKm }, index) => {
    const opening = encoded[index]?.opening;
    if (!opening) return;
    if (end > start) body[end++] = COMMA;
    body.set(opening, end);
    end += opening.length;
    const distance = distanceKm === undefined ? '' : `,"distanceKm":${distanceKm}`;
    end += body.write(`,"rsvpCount":${rsvpCount}${distance}}`, end, 'latin1');
  });
  end += body.write(closing, end);
  return reply.type('application/json; charset=utf-8').send(body.subarray(0, end));
}
