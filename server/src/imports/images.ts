import { MEDIA_LIMITS } from '@contract/media';
import type { Media } from '@contract/media';
import { MINUTE_MS } from '@contract/time';
import type { Context, Scope, Work } from '../context';
import { batchesOf } from '../db/batches';
import { Refusal } from '../http/failure';
import { storeImage } from '../media/uploads';
import { findShows } from '../shows/queries';
import { saveShows } from '../shows/save';
import { FetchFailure, fetchOutside } from './outbound';

/** After each try. The first wait also covers a process that died in the middle of its fetch. */
const WAITS_MS = [5, 60, 720].map((minutes) => minutes * MINUTE_MS);

interface Wanted {
  ownerId: string;
  url: string;
}

export async function queueImages(
  { db, now }: Work,
  ownerId: string,
  images: { showId: string; url: string }[],
): Promise<void> {
  const fresh = { attempts: 0, dueAt: now() };
  for await (const batch of batchesOf(images.map((image, turn) => ({ ...image, ...fresh, ownerId, turn })))) {
    await db
      .insertInto('importImages')
      .values(batch)
      .onConflict((known) =>
        known.column('showId').doUpdateSet((row) => ({ ...fresh, url: row.ref('excluded.url') })),
      )
      .execute();
  }
}

/** The dates of a series share one image, which is fetched once for them all. */
const allWanting = ({ db }: Work, { ownerId, url }: Wanted) =>
  db
    .updateTable('importImages')
    .where('ownerId', '=', ownerId)
    .where('dueAt', 'is not', null)
    .where('url', '=', url);

const findDue = ({ db, now }: Scope) =>
  db
    .selectFrom('importImages')
    .selectAll()
    .where('dueAt', '<=', now())
    .orderBy('turn')
    .limit(1)
    .executeTakeFirst();

async function claimNext(work: Work) {
  const due = await findDue(work);
  if (!due) return undefined;
  const wait = WAITS_MS[due.attempts];
  const claimed = await allWanting(work, due)
    .set({ attempts: due.attempts + 1, dueAt: wait ? work.now() + wait : null })
    .returning('showId')
    .execute();
  return { ...due, showIds: claimed.map(({ showId }) => showId) };
}

/** A flyer that the owner has put up since the import stays. */
async function hangFlyer(work: Work, url: string, showIds: string[], flyer: Media) {
  const wanting = await work.db
    .selectFrom('importImages')
    .selectAll()
    .where('showId', 'in', showIds)
    .where('url', '=', url)
    .execute();
  const shows = await findShows(work, showIds);
  const writes = wanting.flatMap(({ showId, flyerUrl }) => {
    const before = shows.get(showId);
    return before && (before.flyer.lettered || before.flyer.url === flyerUrl)
      ? { before, after: { ...before, flyer } }
      : [];
  });
  await saveShows(work, writes);
  await work.db
    .updateTable('importImages')
    .set({ flyerUrl: flyer.url, dueAt: null })
    .where('showId', 'in', showIds)
    .where('url', '=', url)
    .execute();
}

/** False when no image is due. A show whose image cannot be had keeps its lettered flyer. */
export async function fetchNextImage(context: Context, stopping: AbortSignal): Promise<boolean> {
  const wanted = (await findDue(context)) && (await context.write(claimNext));
  if (!wanted) return false;
  const { ownerId, url, showIds } = wanted;
  try {
    const { bytes } = await fetchOutside(context.settings, {
      url,
      mostBytes: MEDIA_LIMITS.bytes.image,
      allowsHttp: true,
      stopping,
    });
    const flyer = await storeImage(context, ownerId, bytes);
    for await (const some of batchesOf(showIds))
      await context.write((work) => hangFlyer(work, url, some, flyer));
  } catch (error) {
    if (!(error instanceof FetchFailure || error instanceof Refusal)) throw error;
    if (error instanceof Refusal || !error.mayPass)
      await context.write((work) => allWanting(work, wanted).set({ dueAt: null }).execute());
  }
  return true;
}
