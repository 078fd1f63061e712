import { groupBy } from '@contract/lists';
import { batchesOf } from '../../db/batches';
import type { ListingEntry } from '../readers/types';
import type { Reading } from '../readings';
import { SURE_CLUES, likeTitles, likelyClues, pairUp } from './pairing';
import type { Suitor } from './pairing';
import { marksOf } from './tracks';
import type { Source, EntryTrack } from './tracks';

interface Recognition {
  trackOf: Map<ListingEntry, EntryTrack>;
  /** Coming entries that earlier versions of this file had, and this one lacks. */
  dropped: EntryTrack[];
  /** The source that new entries join. */
  source: Source;
}

interface Sighting {
  reading: Reading;
  /** The file as a source of its own. A linked calendar is the same one each time. */
  source: Source;
  isLinked: boolean;
  tracks: EntryTrack[];
  isOver(track: EntryTrack): boolean;
  now: number;
}

interface Evidence {
  hasSameName: boolean;
  /** How many of the earlier file's entries are surely in this one. */
  shared: number;
  /** How many of its coming entries are not. */
  unpaired: number;
  likely: Map<Suitor, EntryTrack>;
}

/** Another room's calendar or next month's sheet says nothing about what it leaves out. */
function isLaterVersion({ hasSameName, shared, unpaired, likely }: Evidence): boolean {
  const alike = [...likely].filter((pair) => likeTitles(...pair)).length;
  if (shared > 0) return hasSameName || shared + alike >= unpaired - alike;
  const keepsANight = [...likely].some(([suitor, track]) => suitor.marks.night === track.marks.night);
  return likely.size === unpaired && (keepsANight || likely.size === 1);
}

/** Finds which entries were imported before, and which earlier files this one is a later version of. */
export async function recognise({
  reading,
  source,
  isLinked,
  tracks,
  isOver,
  now,
}: Sighting): Promise<Recognition> {
  const found: Recognition = { trackOf: new Map(), dropped: [], source };
  // A sheet says less than a calendar, so it would wipe out what the calendar gave.
  const comparable = tracks.filter((track) => track.source.format === source.format);
  if (comparable.length === 0) return found;

  const suitors: Suitor[] = [];
  for await (const batch of batchesOf(reading.entries)) {
    for (const entry of batch) suitors.push({ entry, key: entry.key, marks: marksOf(entry) });
  }
  const [free, paired] = [new Set(suitors), new Set<EntryTrack>()];
  const accept = (pairs: Map<Suitor, EntryTrack>) =>
    pairs.forEach((track, suitor) => {
      found.trackOf.set(suitor.entry, track);
      free.delete(suitor);
      paired.add(track);
    });
  accept(await pairUp(suitors, comparable, SURE_CLUES));

  const { from, to } = reading.options;
  const outside = new Set(reading.outsideKeys);
  const isComing = ({ listedAt }: EntryTrack) =>
    listedAt === null || (listedAt >= Math.max(from, now) && listedAt < to);
  const seriesKeys = new Set(
    reading.entries.map((entry) => (entry.keyIsDerived ? undefined : entry.seriesKey)),
  );
  const isShared = (track: EntryTrack) =>
    paired.has(track) || outside.has(track.key) || (track.series && seriesKeys.has(track.series.key));
  const clues = likelyClues(suitors, isOver);
  for (const [id, family] of groupBy(comparable, (track) => track.source.id)) {
    const hasSameName = source.name !== null && family.some((track) => track.source.name === source.name);
    const shared = family.filter(isShared).length;
    if (id !== source.id && shared === 0 && !hasSameName) continue;

    const unpaired = family.filter((track) => !paired.has(track) && isComing(track));
    const likely = await pairUp(
      free,
      unpaired.filter(({ key }) => !outside.has(key)),
      clues,
    );
    if (id !== source.id && !isLaterVersion({ hasSameName, shared, unpaired: unpaired.length, likely }))
      continue;
    accept(likely);
    const dropped = unpaired.filter((track) => !paired.has(track));
    // Pasted rows are a piece of their sheet, unless nearly all of it is there.
    if (source.name === null && !isLinked && dropped.length * 2 > shared + likely.size) continue;
    found.dropped.push(...dropped);
    if (!isLinked) found.source = { ...source, id };
  }
  return found;
}
