import type { Coordinates } from '@contract/geo';

export interface FeedEntryRow extends Coordinates {
  showId: string;
  cell: number;
  startsAt: number;
  overAt: number;
  /** Null unless the show is hidden. */
  hiddenOwnerId: string | null;
  version: number;
  rsvpCount: number;
  terms: string;
  /** Joined by spaces. */
  billedIds: string;
}

export interface FeedTables {
  /** What the feed filters and sorts by, for the shows that are not over. */
  feedEntries: FeedEntryRow;
}
