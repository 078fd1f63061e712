import { setImmediate } from 'node:timers/promises';
import { groupBy } from '@contract/lists';
import type { ListingEntry } from '../readers/types';
import { areAlike } from './likeness';
import type { Marks, EntryTrack } from './tracks';

// Among more candidates than this no pair is certain, and comparing them all would take quadratic time.
const MOST_CANDIDATES = 12;
const NEARBY_NIGHTS = [1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6];

export interface Suitor extends Pick<EntryTrack, 'key' | 'marks'> {
  entry: ListingEntry;
}

/** One way to recognise an entry: among the tracks that have its signature, the only one that fits. */
export interface Clue {
  signature(side: Suitor | EntryTrack): string;
  /** Where a track's signature is not made as an entry's is. */
  trackSignature?(track: EntryTrack): string;
  fits?(suitor: Suitor, track: EntryTrack): boolean;
}

/** Tries each clue in turn on what the earlier ones left. Two suitors for one track get neither. */
export async function pairUp(
  suitors: Iterable<Suitor>,
  tracks: Iterable<EntryTrack>,
  clues: Clue[],
): Promise<Map<Suitor, EntryTrack>> {
  const pairs = new Map<Suitor, EntryTrack>();
  const [freeSuitors, freeTracks] = [new Set(suitors), new Set(tracks)];
  for (const { signature, trackSignature = signature, fits = () => true } of clues) {
    if (freeSuitors.size === 0 || freeTracks.size === 0) break;
    await setImmediate();
    const candidates = groupBy(freeTracks, trackSignature);
    const claims = groupBy(freeSuitors, (suitor) => {
      const alike = candidates.get(signature(suitor)) ?? [];
      const fitting = alike.length > MOST_CANDIDATES ? [] : alike.filter((track) => fits(suitor, track));
      return fitting.length === 1 ? fitting[0] : undefined;
    });
    for (const [track, [suitor, rival]] of claims) {
      if (!track || !suitor || rival) continue;
      pairs.set(suitor, track);
      freeSuitors.delete(suitor);
      freeTracks.delete(track);
    }
  }
  return pairs;
}

const by =
  (...names: (keyof Marks)[]) =>
  ({ marks }: { marks: Marks }) =>
    names.map((name) => marks[name]).join('|');
const byKey = ({ key }: { key: string }) => key;
export const likeTitles = (suitor: Suitor, track: EntryTrack) =>
  areAlike(suitor.marks.title, track.marks.title);

/** An id such as "7" may be in any file. One with a host or a long random part is in one only. */
const isUniqueAnywhere = (key: string) => key.includes('@') || key.length >= 20;

/** Clues that hold whichever file a track came from. */
export const SURE_CLUES: Clue[] = [
  { signature: byKey, fits: ({ entry, key }) => !entry.keyIsDerived && isUniqueAnywhere(key) },
  // Before the derived keys, which pass from an early set to the late one when the early one is dropped.
  { signature: by('title', 'night', 'clock', 'venue') },
  { signature: byKey, fits: likeTitles },
];

/**
 * Clues to a retitled or moved entry, which hold only between versions of one file. `isOver` says that a track's
 * show was cancelled or deleted, so that a booking in its slot is another show.
 */
export function likelyClues(everyone: Suitor[], isOver: (track: EntryTrack) => boolean): Clue[] {
  const billing = by('title', 'venue');
  const namesakes = groupBy(everyone, billing);
  const onNight = (shift: number) => (side: Suitor | EntryTrack) =>
    `${billing(side)}|${(side.marks.night ?? NaN) + shift}`;
  return [
    { signature: byKey },
    { signature: by('title', 'night') },
    { signature: by('night', 'clock', 'venue'), fits: likeTitles },
    { signature: by('night', 'venue'), fits: likeTitles },
    // A regular night that loses one date and gains another months later has not moved.
    {
      signature: billing,
      fits: (suitor, track) => !isOver(track) && namesakes.get(billing(suitor))?.length === 1,
    },
    ...NEARBY_NIGHTS.map((shift): Clue => ({
      signature: onNight(0),
      trackSignature: onNight(shift),
      fits: (_, track) => !isOver(track),
    })),
    // Where entries have ids, a new id with a new title is a new show, even in the same slot.
    {
      signature: by('night', 'clock', 'venue'),
      fits: ({ entry }, track) => entry.keyIsDerived && !isOver(track),
    },
  ];
}
