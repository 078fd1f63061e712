import { hash } from 'node:crypto';
import type { Offer } from '@contract/imports';
import { nightOf } from '@contract/nights';
import { foldText } from '@contract/text';
import { DAY_MS, clockOf } from '@contract/time';
import type { Clock } from '@contract/time';
import type { Scope, Work } from '../../context';
import { batchesOf, insertRows } from '../../db/batches';
import type { ListingEntry, Listings, WithheldKind } from '../readers/types';
import type { Terms } from './terms';

const TRACKS_PER_STEP = 50;

/** What an entry is recognised by when its key has changed. */
export interface Marks {
  title: string;
  venue: string;
  /** Counted from 1970. */
  night: number | null;
  clock: Clock | null;
}

/** A file, in all the versions of it that were imported. */
export interface Source {
  id: string;
  name: string | null;
  format: Listings['format'];
}

/** What is remembered of one entry from one import to the next. */
export interface EntryTrack {
  id: string;
  showId: string | null;
  /** The import that made the show. */
  madeBy: string | null;
  keepUntil: number;
  source: Source;
  key: string;
  marks: Marks;
  /** When the file has it start, wherever the show was moved to in the app. */
  listedAt: number | null;
  /** `whole` says that every date was taken, or none, so that new dates follow suit. */
  series: { key: string; whole: 'in' | 'out' | null } | null;
  /** The entry as it was last applied. Where the show differs from its terms, it was edited in the app. */
  applied: {
    fingerprint: string;
    readAt: number;
    terms: Terms;
    /** The start that the owner gave it in place of Time TBA. */
    filledClock: Clock | null;
    withheld: WithheldKind | null;
    imageUrl: string | null;
  } | null;
  /** What the owner chose not to apply. */
  declined: Offer | null;
  /** The owner has seen that the show was dropped, or that the row lacks a date or a place, and let it be. */
  isKept: boolean;
}

export const fingerprintOf = (entry: ListingEntry): string => hash('sha1', JSON.stringify(entry), 'base64');

export const marksOf = ({ title, lineup, place, start, timeTba }: ListingEntry): Marks => ({
  title: foldText(title ?? lineup.join(' ')) || (title ?? ''),
  venue: foldText(place.venue ?? place.text ?? place.town ?? ''),
  night: start ? Date.parse(nightOf(start)) / DAY_MS : null,
  clock: start && !timeTba ? clockOf(start) : null,
});

export async function loadTracks({ db }: Scope, ownerId: string): Promise<EntryTrack[]> {
  const all = await db
    .selectFrom('importTracks')
    .select('id')
    .where('ownerId', '=', ownerId)
    .orderBy('id')
    .execute();
  const tracks: EntryTrack[] = [];
  for await (const ids of batchesOf(
    all.map(({ id }) => id),
    TRACKS_PER_STEP,
  )) {
    const rows = await db
      .selectFrom('importTracks')
      .select('memory')
      .where('id', 'in', ids)
      .orderBy('id')
      .execute();
    for (const { memory } of rows) tracks.push(JSON.parse(memory));
  }
  return tracks;
}

export async function saveTracks({ db }: Work, ownerId: string, tracks: EntryTrack[]): Promise<void> {
  for await (const batch of batchesOf(tracks, TRACKS_PER_STEP)) {
    const rows = batch.map((track) => {
      const { id, showId, madeBy, keepUntil } = track;
      return { id, ownerId, showId, madeBy, keepUntil, memory: JSON.stringify(track) };
    });
    await db
      .deleteFrom('importTracks')
      .where(
        'id',
        'in',
        rows.map(({ id }) => id),
      )
      .execute();
    await insertRows(db, 'importTracks', rows);
  }
}
