import { isDeepStrictEqual } from 'node:util';
import { taggedBandIds } from '@contract/shows';
import type { Work } from '../context';
import { batchesOf, insertRows } from '../db/batches';
import { listInFeed } from '../feed/entries';
import { describeChange, recordChanges } from '../live/changeLog';
import { setMediaUses } from '../media/attachments';
import { letteredFlyer } from '../media/letteredFlyers';
import { reorderMarks } from '../social/markOrder';
import { announce } from './announce';
import { toRow } from './storedShow';
import type { StoredShow } from './storedShow';

// Small enough that the feed answers between batches while an import is being written.
const SHOWS_PER_WRITE = 25;

/** A post has only `after`, a deletion only `before`, and an edit both. */
export type ShowWrite =
  | { before?: undefined; after: StoredShow }
  | { before: StoredShow; after: StoredShow }
  | { before: StoredShow; after?: undefined };

const subjectOf = ({ before, after }: ShowWrite) => after ?? before;

const mediaUrlsOf = (show?: StoredShow) => (show ? [show.flyer, ...show.media].map(({ url }) => url) : []);

async function writeRows(work: Work, writes: ShowWrite[]) {
  const { db } = work;
  for (const { before, after } of writes) {
    if (before && after) {
      const { id, ...columns } = toRow(after);
      await db.updateTable('shows').set(columns).where('id', '=', id).execute();
      await db.deleteFrom('showBands').where('showId', '=', id).execute();
      await db.deleteFrom('feedEntries').where('showId', '=', id).execute();
      await reorderMarks(work, before, after);
    } else if (before) {
      await db.deleteFrom('shows').where('id', '=', before.id).execute();
    }
  }
  await insertRows(
    db,
    'shows',
    writes.flatMap(({ before, after }) => (before ? [] : toRow(after))),
  );

  const shows = writes.flatMap(({ after }) => after ?? []);
  const tags = shows.flatMap((show) =>
    taggedBandIds(show).map((userId) => ({ showId: show.id, userId, startsAt: show.startsAt })),
  );
  await insertRows(db, 'showBands', tags);
  await listInFeed(work, shows);

  const newUses = writes
    .filter(({ before, after }) => !isDeepStrictEqual(mediaUrlsOf(before), mediaUrlsOf(after)))
    .map((write) => ({ holderId: subjectOf(write).id, urls: mediaUrlsOf(write.after) }));
  await setMediaUses(work, newUses);

  await recordChanges(
    work,
    writes.map((write) =>
      describeChange(write.before ? 'updated' : 'created', subjectOf(write), write.before),
    ),
  );
}

/** Gives an edit its new version, and a flyer made from the title its new title. */
async function finishEdit(work: Work, write: ShowWrite): Promise<ShowWrite> {
  const { before, after } = write;
  if (!before || !after) return write;
  if (isDeepStrictEqual(before, after)) return { before, after: before };

  const needsLettering =
    after.flyer.lettered && after.flyer.url === before.flyer.url && after.title !== before.title;
  const flyer = needsLettering ? await letteredFlyer(work, after.title) : after.flyer;
  return { before, after: { ...after, flyer, version: before.version + 1, updatedAt: work.now() } };
}

interface SaveOptions {
  tellFollowers?: boolean;
  onProgress?: (saved: number) => void;
}

/**
 * The one path by which shows are made, changed and deleted. It keeps their indexes, logs each change for the
 * live stream and tells the people concerned, in the caller's transaction. `before` must have been read in that
 * transaction. An edit that changes nothing is dropped. Returns each write's show as it now stands.
 */
export async function saveShows(
  work: Work,
  writes: ShowWrite[],
  { tellFollowers = true, onProgress }: SaveOptions = {},
): Promise<StoredShow[]> {
  const saved: StoredShow[] = [];
  const made: ShowWrite[] = [];
  for await (const batch of batchesOf(writes, SHOWS_PER_WRITE)) {
    const finished: ShowWrite[] = [];
    for (const write of batch) finished.push(await finishEdit(work, write));
    const effective = finished.filter(({ before, after }) => before !== after);
    await writeRows(work, effective);
    saved.push(...finished.map(subjectOf));
    made.push(...effective);
    onProgress?.(saved.length);
  }
  await announce(work, made, tellFollowers);
  return saved;
}

export async function saveShow(work: Work, write: ShowWrite): Promise<StoredShow> {
  const [saved = subjectOf(write)] = await saveShows(work, [write]);
  return saved;
}

/** An RSVP leaves the version alone, so that it never makes an open edit stale. */
export async function countRsvp(work: Work, show: StoredShow, step: 1 | -1): Promise<StoredShow> {
  const rsvpCount = show.rsvpCount + step;
  await work.db.updateTable('shows').set({ rsvpCount }).where('id', '=', show.id).execute();
  await work.db.updateTable('feedEntries').set({ rsvpCount }).where('showId', '=', show.id).execute();
  await recordChanges(work, [describeChange('rsvp', show)]);
  return { ...show, rsvpCount };
}
