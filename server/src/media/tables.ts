import type { Media } from '@contract/media';

export interface MediaRow {
  url: string;
  /** Null for a lettered flyer, which anyone may use. */
  ownerId: string | null;
  kind: Media['kind'];
  placeholder: string | null;
  width: number;
  height: number;
  /** What a lettered flyer says. */
  title: string | null;
  /** Null while something uses the file. */
  unusedSince: number | null;
}

export interface MediaTables {
  media: MediaRow;
  mediaUses: { holderId: string; url: string };
}
