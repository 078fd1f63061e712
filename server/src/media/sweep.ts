import { DAY_MS, HOUR_MS } from '@contract/time';
import type { Context } from '../context';
import type { Job } from '../jobs';
import { cardUrlOf } from './addresses';
import { removeFile, removeScratchFiles } from './files';

const KEPT_UNUSED_MS = 30 * DAY_MS;
const FILES_PER_STEP = 200;

/** Rows go first: a crash between the two may leave a stray file, but never a flyer that cannot open. */
async function sweepSome(context: Context): Promise<number> {
  const swept = await context.write(({ db, now }) => {
    const expired = db
      .selectFrom('media')
      .select('url')
      .where('unusedSince', '<', now() - KEPT_UNUSED_MS)
      .limit(FILES_PER_STEP);
    return db.deleteFrom('media').where('url', 'in', expired).returning('url').execute();
  });
  for (const url of swept.flatMap(({ url }) => [url, cardUrlOf(url)]))
    await removeFile(context.settings.mediaDir, url);
  return swept.length;
}

export const mediaSweepJob: Job = {
  name: 'media sweep',
  everyMs: 6 * HOUR_MS,
  async run(context, stopping) {
    // File times come from the machine's clock, not the context's.
    await removeScratchFiles(context.settings.mediaDir, Date.now() - HOUR_MS);
    let count = FILES_PER_STEP;
    while (count === FILES_PER_STEP && !stopping.aborted) count = await sweepSome(context);
  },
};
