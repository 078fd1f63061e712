import type { ColumnMapping, DateOrder, DateQuestion, SheetColumn } from '@contract/sheets';
import type { Genre } from '@contract/shows';

export interface ReadOptions {
  /** Milliseconds since 1970, like `from` and `to`. Dates with no year are placed around it. */
  now: number;
  from: number;
  /** The first instant that is not listed. */
  to: number;
  /** The owner's zone, in which times that name none are held against the window. */
  zone?: string | undefined;
  mapping?: ColumnMapping | undefined;
  /** Used only where the sheet itself cannot settle the order. */
  dateOrder?: DateOrder | undefined;
}

/** As the file gives it: any part may be missing. */
export interface ListedPlace {
  /** The whole location, where the parts below had to be guessed from one text. */
  text?: string | undefined;
  venue?: string | undefined;
  /** The street and number. */
  address?: string | undefined;
  town?: string | undefined;
  region?: string | undefined;
  country?: string | undefined;
  lat?: number | undefined;
  lng?: number | undefined;
}

/** `private` is never published. The rest are left out unless the owner ticks them. */
export type WithheldKind =
  'private' | 'tentative' | 'unbooked' | 'unannounced' | 'postponed' | 'closure' | 'allDayRepeat';

export interface Withheld {
  kind: WithheldKind;
  reason: string;
}

/** What every date of a repeating entry shares. Text is plain and within a show's limits; links are https. */
export interface ListingDetails {
  title: string | undefined;
  place: ListedPlace;
  lineup: string[];
  /** As written, such as `$10 adv / $12 door`, or exactly `Free`. */
  price: string | undefined;
  /** The youngest age let in: 0 is all ages. */
  minAge: number | undefined;
  genres: Genre[];
  ticketUrl: string | undefined;
  /** http or https. */
  imageUrl: string | undefined;
  description: string;
  cancelled: boolean;
  soldOut: boolean;
  withheld: Withheld | undefined;
  /** Sentences for the owner on what was shortened or left out. */
  notes: string[];
}

/** Wall times such as `2027-03-12T20:00`. */
export interface ListingTimes {
  /** Missing only when the entry has a `problem`. */
  start: string | undefined;
  end: string | undefined;
  doors: string | undefined;
  /** The IANA zone (or `UTC`) that the file wrote the times in. Without one they are the clock at the place. */
  zone: string | undefined;
  /** The file's own start had no time of day. */
  timeAssumed: boolean;
  /** Nor had the title: only the date of `start` means anything. */
  timeTba: boolean;
}

export interface ListingEntry extends ListingDetails, ListingTimes {
  /** Unique in the file, and the same when the file is read again. */
  key: string;
  /** The file gave no lasting id, so a retitled or moved entry may come back under another key. */
  keyIsDerived: boolean;
  seriesKey: string | undefined;
  /** Why the entry cannot become a show as it stands. */
  problem: string | undefined;
}

export interface Listings {
  format: 'calendar' | 'sheet';
  /**
   * A calendar's in order of start, a sheet's in order of row. Where no zone is known at all, this takes in
   * entries that are inside the window in some zone, since only their place can settle that.
   */
  entries: ListingEntry[];
  /**
   * Single entries before or after the window, which tell a show that was moved there from one that is gone from
   * the file. A rule's dates out there are never worked out.
   */
  outsideKeys: string[];
  /** The owner's zone, or else the one that the calendar says it is kept in. */
  homeZone: string | undefined;
  /** Empty for a calendar. */
  columns: SheetColumn[];
  /** While this is open, the rows that read both ways have a `problem` and no start. */
  dateQuestion: DateQuestion | undefined;
}

export type RefusalCode =
  'empty_file' | 'cut_off_file' | 'unreadable_file' | 'file_too_large' | 'too_many_shows' | 'endless_rule';

export type ReadResult = { listings: Listings } | { refusal: { code: RefusalCode; message: string } };
