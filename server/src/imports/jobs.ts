import { DAY_MS, HOUR_MS, MINUTE_MS } from '@contract/time';
import type { Context, Work } from '../context';
import type { Job } from '../jobs';
import { fetchNextImage } from './images';
import { checkNextLink } from './linked/checks';
import { dropUnusedReadings } from './readings';

const FETCHES_AT_ONCE = 3;
const PREVIEW_KEPT_MS = 2 * DAY_MS;
const UNDO_KEPT_MS = 30 * DAY_MS;

/** Takes steps side by side until none is left, so that one slow site does not hold up the rest. */
const untilDone =
  (step: (context: Context, stopping: AbortSignal) => Promise<boolean>): Job['run'] =>
  async (context, stopping) => {
    async function lane() {
      while (!stopping.aborted && (await step(context, stopping)));
    }
    const lanes = Array.from({ length: FETCHES_AT_ONCE }, lane);
    await Promise.allSettled(lanes);
    await Promise.all(lanes);
  };

async function pruneImports(work: Work) {
  const { db, now } = work;
  await db.deleteFrom('importTracks').where('keepUntil', '<', now()).execute();
  const expired = await db
    .deleteFrom('imports')
    .where('createdAt', '<', now() - PREVIEW_KEPT_MS)
    .where((record) =>
      record.or([record('status', '=', 'preview'), record('createdAt', '<', now() - UNDO_KEPT_MS)]),
    )
    .returning('ownerId')
    .execute();
  for (const ownerId of new Set(expired.map((record) => record.ownerId)))
    await dropUnusedReadings(work, ownerId);
}

export const importJobs: Job[] = [
  { name: 'fetch the images of imported shows', everyMs: MINUTE_MS / 6, run: untilDone(fetchNextImage) },
  { name: 'check linked calendars', everyMs: MINUTE_MS, run: untilDone(checkNextLink) },
  { name: 'prune old imports', everyMs: HOUR_MS, run: (context) => context.write(pruneImports) },
];
