import * as z from 'zod';
import { areaQuerySchema } from './feed';
import { idField, queryFlag } from './fields';
import type { Notice } from './notices';
import type { Show } from './shows';

export const HEARTBEAT_MS = 15_000;
export const MAX_WATCHED = 100;

/** With no `lat` and `lng` a stream carries every show. */
export const streamQuerySchema = areaQuerySchema
  .partial({ lat: true, lng: true })
  .extend({
    /** Asks for a first heartbeat as soon as any replay is done, which gives the client an id to resume from. */
    greet: queryFlag.optional(),
    /** Ids of shows, and of accounts that own, host or play them, to follow outside the area too. */
    watch: z
      .string()
      .transform((list) => list.split(',').filter(Boolean))
      .pipe(z.array(idField).max(MAX_WATCHED, `Watch at most ${MAX_WATCHED} ids`))
      .optional(),
  })
  .superRefine(({ lat, lng }, check) => {
    if ((lat === undefined) === (lng === undefined)) return;
    const path = [lat === undefined ? 'lat' : 'lng'];
    check.addIssue({ code: 'custom', path, message: 'Give both lat and lng, or neither' });
  });

/** Each event's name, and what its data holds. A show is sent as it stands now, also in a replay. */
export interface LiveEvents {
  'show.created': Show;
  'show.updated': Show;
  /** Deleted, hidden, or moved out of the area. */
  'show.removed': { id: string };
  notice: Notice;
  /** Too much has changed to send it all: load again. */
  reset: Record<string, never>;
  heartbeat: Record<string, never>;
}
