import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Scope } from '../context';
import { findShows } from './queries';
import { toShow } from './storedShow';
import type { StoredShow } from './storedShow';

const CACHE_BYTES = 24 * 1024 * 1024;

/** All that a list's query selects. The rest of each show is kept here, ready to send, until its version moves. */
export interface ShowRef extends Pick<StoredShow, 'id' | 'version' | 'rsvpCount'> {
  distanceKm?: number;
}
export const SHOW_REF = ['shows.id', 'shows.version', 'shows.rsvpCount'] as const;

interface Encoded {
  version: number;
  /** The show's JSON, left open for the fields that differ from one answer to the next. */
  opening: Buffer;
}

const cache = new LRUCache<string, Encoded>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ opening }) => opening.length,
});

function encode(show: StoredShow): Encoded {
  const json = JSON.stringify({ ...toShow(show), rsvpCount: undefined });
  const encoded = { version: show.version, opening: Buffer.from(json.slice(0, -1)) };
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
  const parts: Buffer[] = [];
  let between = '{"shows":[';
  refs.forEach(({ rsvpCount, distanceKm }, index) => {
    const opening = encoded[index]?.opening;
    if (!opening) return;
    parts.push(Buffer.from(parts.length > 0 ? `${between},` : between), opening);
    between = `,"rsvpCount":${rsvpCount}${distanceKm === undefined ? '' : `,"distanceKm":${distanceKm}`}}`;
  });
  const others = JSON.stringify(rest).slice(1, -1);
  parts.push(Buffer.from(`${between}]${others && ','}${others}}`));
  return reply.type('application/json; charset=utf-8').send(Buffer.concat(parts));
}
