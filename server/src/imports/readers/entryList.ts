import { DAY_MS, msToWallTime } from '@contract/time';
import type { WallTime } from '@contract/time';
import { instantOf } from '../../zones';
import { FileRefusal, MAX_SHOWS } from './refusal';
import type { ListingDetails, ListingEntry, ListingTimes, Listings, ReadOptions } from './types';

export type Identity = Pick<ListingEntry, 'key' | 'keyIsDerived' | 'seriesKey'>;

const LAST_ZONE = 'Etc/GMT+12';
const FIRST_ZONE = 'Etc/GMT-14';

/** Gathers a file's entries: gives each a key of its own, and lists those inside the window. */
export class EntryList {
  private readonly entries: ListingEntry[] = [];
  private readonly outsideKeys: string[] = [];
  private readonly keyUses = new Map<string, number>();
  private readonly options: ReadOptions;
  /** Further than a day from the window's edges, no zone can change the answer. */
  private readonly edges: Record<'before' | 'first' | 'last' | 'after', WallTime>;

  constructor(options: ReadOptions) {
    this.options = options;
    this.edges = {
      before: msToWallTime(options.from - DAY_MS),
      first: msToWallTime(options.from + DAY_MS),
      last: msToWallTime(options.to - DAY_MS),
      after: msToWallTime(options.to + DAY_MS),
    };
  }

  private isInWindow(start: WallTime, zone = this.options.zone): boolean {
    const { before, first, last, after } = this.edges;
    if (start < before || start > after) return false;
    if (start > first && start < last) return true;
    const { from, to } = this.options;
    return instantOf(start, zone ?? LAST_ZONE) >= from && instantOf(start, zone ?? FIRST_ZONE) < to;
  }

  add(identity: Identity, times: ListingTimes, readDetails: () => ListingDetails, problem?: string): void {
    const use = (this.keyUses.get(identity.key) ?? 0) + 1;
    this.keyUses.set(identity.key, use);
    // No key of the file's own holds a tab.
    const key = use === 1 ? identity.key : `${identity.key}\t${use}`;
    if (times.start && !problem && !this.isInWindow(times.start, times.zone)) {
      this.outsideKeys.push(key);
      return;
    }
    if (this.entries.length === MAX_SHOWS) {
      throw new FileRefusal(
        'too_many_shows',
        `The file holds more than ${MAX_SHOWS.toLocaleString('en')} shows. Split it, or import fewer months at a time.`,
      );
    }
    const details = readDetails();
    // Spelled out because spreading two objects into one costs several times as much.
    this.entries.push({
      key,
      keyIsDerived: identity.keyIsDerived || use > 1,
      seriesKey: identity.seriesKey,
      problem,
      start: times.start,
      end: times.end,
      doors: times.doors,
      zone: times.zone,
      timeAssumed: times.timeAssumed,
      timeTba: times.timeTba,
      title: details.title,
      place: details.place,
      lineup: details.lineup,
      price: details.price,
      minAge: details.minAge,
      genres: details.genres,
      ticketUrl: details.ticketUrl,
      imageUrl: details.imageUrl,
      description: details.description,
      cancelled: details.cancelled,
      soldOut: details.soldOut,
      withheld: details.withheld,
      notes: details.notes,
    });
  }

  gathered(): Pick<Listings, 'entries' | 'outsideKeys' | 'homeZone'> {
    return { entries: this.entries, outsideKeys: this.outsideKeys, homeZone: this.options.zone };
  }
}
