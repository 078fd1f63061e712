import type { Coordinates } from '@contract/geo';
import type { Vector } from './globe';

interface FeedEntryRow extends Vector, Coordinates {
  id: number;
  showId: string;
  cell: number;
  startsAt: number;
  overAt: number;
  /** Null unless the show is hidden. */
  hiddenOwnerId: string | null;
  version: number;
  rsvpCount: number;
}

/** Both tables hold only shows that are not over, so that the past costs the feed nothing. */
export interface FeedTables {
  feedEntries: FeedEntryRow;
  feedTerms: { entryId: number; cell: number; term: string; startsAt: number };
}
