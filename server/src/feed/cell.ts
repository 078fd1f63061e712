import { hasTerms } from '@contract/feedRules';
import type { Coordinates } from '@contract/geo';
import type { ShowRef } from '../shows/showJson';
import { canSee } from '../shows/visibility';
import { vectorOf } from './globe';
import type { Search } from './search';
import { SIGNATURE_LENGTH, signatureOf } from './signature';
import type { FeedEntryRow } from './tables';

export interface Listing
  extends ShowRef, Pick<FeedEntryRow, 'startsAt' | 'overAt' | 'hiddenOwnerId' | 'terms'> {
  /** Listings at the same coordinates share one object. */
  spot: Coordinates;
  billedIds: string[];
}

/** Return false to stop the scan. */
export type Visitor = (listing: Listing, gap: number) => boolean;

const VECTOR_LENGTH = 3;
const SIEVE_STEP = VECTOR_LENGTH + SIGNATURE_LENGTH;

function isMatch(listing: Listing, { now, viewer, pin, followedIds, wanted }: Search) {
  return (
    listing.overAt >= now &&
    (listing.hiddenOwnerId === null || canSee(viewer, { hidden: true, ownerId: listing.hiddenOwnerId })) &&
    (!pin || (listing.spot.lat === pin.lat && listing.spot.lng === pin.lng)) &&
    (!followedIds || listing.billedIds.some((id) => followedIds.has(id))) &&
    hasTerms(listing.terms, wanted)
  );
}

function shared<Value>(known: Map<string, Value>, key: string, value: Value): Value {
  if (!known.has(key)) known.set(key, value);
  return known.get(key) ?? value;
}

/** The coming shows in one cell of the globe, by start. */
export class Cell {
  private readonly listings: Listing[] = [];
  /** Each listing's vector and signature, side by side, so that a scan passes over most shows without touching them. */
  private readonly sieve: number[] = [];
  private readonly byId = new Map<string, Listing>();
  private readonly spots = new Map<string, Coordinates>();
  private readonly bills = new Map<string, string[]>();

  put({
    showId: id,
    lat,
    lng,
    startsAt,
    overAt,
    hiddenOwnerId,
    version,
    rsvpCount,
    terms,
    ...row
  }: FeedEntryRow): void {
    const spot = shared(this.spots, `${lat} ${lng}`, { lat, lng });
    const billedIds = shared(this.bills, row.billedIds, row.billedIds.split(' '));
    const listing = { id, startsAt, overAt, hiddenOwnerId, version, rsvpCount, terms, spot, billedIds };
    const { x, y, z } = vectorOf(spot);

    const old = this.byId.get(id);
    const keepsItsTurn = old?.startsAt === startsAt;
    if (!keepsItsTurn) this.remove(id);
    const [index, replaced] = keepsItsTurn ? [this.indexOf(old), 1] : [this.firstFrom(startsAt + 1), 0];
    this.listings.splice(index, replaced, listing);
    this.sieve.splice(index * SIEVE_STEP, replaced * SIEVE_STEP, x, y, z, ...signatureOf(terms, billedIds));
    this.byId.set(id, listing);
  }

  remove(id: string): void {
    const listing = this.byId.get(id);
    if (!listing) return;
    const index = this.indexOf(listing);
    this.listings.splice(index, 1);
    this.sieve.splice(index * SIEVE_STEP, SIEVE_STEP);
    this.byId.delete(id);
  }

  /** Visits the matches from the soonest on, with their gaps from the origin. */
  scan(search: Search, visit: Visitor): void {
    const { sieve, listings } = this;
    const { origin, maxGap, tests } = search;
    const end = this.firstFrom(search.before);
    candidates: for (let index = this.firstFrom(search.from); index < end; index++) {
      const at = index * SIEVE_STEP;
      for (const { part, bits } of tests)
        if (((sieve[at + VECTOR_LENGTH + part] ?? 0) & bits) === 0) continue candidates;
      const gap =
        ((sieve[at] ?? 0) - origin.x) ** 2 +
        ((sieve[at + 1] ?? 0) - origin.y) ** 2 +
        ((sieve[at + 2] ?? 0) - origin.z) ** 2;
      const listing = gap <= maxGap && listings[index];
      if (listing && isMatch(listing, search) && !visit(listing, gap)) return;
    }
  }

  removePast(now: number): void {
    const started = this.listings.slice(0, this.firstFrom(now));
    for (const { id, overAt } of started) if (overAt < now) this.remove(id);
  }

  private indexOf(listing: Listing) {
    return this.listings.indexOf(listing, this.firstFrom(listing.startsAt));
  }

  private firstFrom(instant: number) {
    if (!Number.isFinite(instant)) return instant < 0 ? 0 : this.listings.length;
    let [low, high] = [0, this.listings.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.listings[middle]?.startsAt ?? instant) < instant) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
