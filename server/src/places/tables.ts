import type { Coordinates } from '@contract/geo';

/** A venue, or a stretch of one street. A million addresses make only some tens of thousands of these. */
export interface SiteRow extends Coordinates {
  id: string;
  /** Null for a street. */
  name: string | null;
  /** For a venue, its whole address short of the town. */
  street: string;
  town: string;
  timeZone: string;
}

export interface HouseRow extends Coordinates {
  siteId: string;
  numberKey: string;
  number: string;
}

/** One of the phrases by which a site or a venue account is found. */
export interface KeyRow extends Coordinates {
  key: string;
  id: string;
  cell: number;
}

export interface PlaceTables {
  sites: SiteRow;
  siteKeys: KeyRow;
  houses: HouseRow;
  venueKeys: KeyRow;
  /** `place` is JSON, and `words` the key of its label. */
  pins: { id: string; ownerId: string; place: string; words: string; createdAt: number };
}
