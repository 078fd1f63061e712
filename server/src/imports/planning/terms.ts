import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_START, nightOf, wallTimeOnNight } from '@contract/nights';
import { SHOW_LIMITS, timeOrderErrors } from '@contract/showInput';
import { foldText } from '@contract/text';
import { clockOf } from '@contract/time';
import type { Clock, Day, WallTime } from '@contract/time';
import type { UserRow } from '../../accounts/tables';
import { showPlaceOf } from '../../shows/placing';
import type { ShowPlace } from '../../shows/placing';
import type { StoredShow } from '../../shows/storedShow';
import type { ShowTimes } from '../../shows/timing';
import { instantOf, wallTimeAt } from '../../zones';
import type { ListingEntry } from '../readers/types';
import type { Spot } from './spots';

/** What a file can say of a show, in parts that the file and the app can each change without the others. */
export interface Terms extends Pick<
  StoredShow,
  'title' | 'venueName' | 'description' | 'price' | 'ageLimit' | 'ticketUrl' | 'soldOut' | 'genres'
> {
  night: Day | null;
  /** Null is Time TBA. */
  clock: Clock | null;
  lengthMs: number | null;
  doorsLeadMs: number | null;
  place: ShowPlace | null;
  lineup: string[];
}

export const TERM_LABELS: Record<keyof Terms, string> = {
  title: 'title',
  night: 'date',
  clock: 'time',
  lengthMs: 'end time',
  doorsLeadMs: 'doors',
  venueName: 'venue',
  place: 'address',
  lineup: 'line-up',
  genres: 'genres',
  price: 'price',
  ageLimit: 'age limit',
  ticketUrl: 'ticket link',
  soldOut: 'sold out',
  description: 'description',
};
const TERM_NAMES = Object.keys(TERM_LABELS) as (keyof Terms)[];

export const differingTerms = (a: Terms, b: Terms): (keyof Terms)[] =>
  TERM_NAMES.filter((name) => a[name] !== b[name] && !isDeepStrictEqual(a[name], b[name]));

export const withTermsOf = (terms: Terms, other: Terms, names: (keyof Terms)[]): Terms => ({
  ...terms,
  ...Object.fromEntries(names.map((name) => [name, other[name]])),
});

function titleOf({ title, lineup }: ListingEntry, { venueName }: Spot, owner: UserRow) {
  const who = owner.accountType === 'band' ? owner.displayName : 'Live music';
  const acts = owner.accountType === 'band' ? '' : lineup.join(', ');
  const name =
    title ??
    (acts || (venueName ? `${who} at ${venueName}` : who)).slice(0, SHOW_LIMITS.title).toWellFormed().trim();
  return name.length < SHOW_LIMITS.shortestTitle ? `${name} live` : name;
}

/** A band plays each of its own dates, whether or not its sheet says so. */
function lineupOf({ lineup }: ListingEntry, { accountType, displayName }: UserRow) {
  if (accountType !== 'band') return lineup;
  const own = lineup.findIndex((name) => foldText(name) === foldText(displayName));
  return own < 0 ? [displayName, ...lineup].slice(0, SHOW_LIMITS.acts) : lineup.with(own, displayName);
}

/** `zone` is that of the place where the show will be. */
export function termsOfEntry(entry: ListingEntry, spot: Spot, owner: UserRow, zone: string): Terms {
  const instantAt = (wall?: WallTime) => (wall ? instantOf(wall, entry.zone ?? zone) : null);
  const [start, end, doors] = [instantAt(entry.start), instantAt(entry.end), instantAt(entry.doors)];
  const local = start === null ? null : wallTimeAt(start, zone);
  // A change of the clocks can undo an order that held on the wall.
  const errors = start === null ? {} : timeOrderErrors(start, end, doors);
  return {
    title: titleOf(entry, spot, owner),
    night: local && nightOf(local),
    clock: local && !entry.timeTba ? clockOf(local) : null,
    lengthMs: start === null || end === null || errors.endsAt ? null : end - start,
    doorsLeadMs: start === null || doors === null || errors.doorsAt ? null : start - doors,
    venueName: spot.venueName,
    place: spot.place,
    lineup: lineupOf(entry, owner),
    genres: entry.genres,
    price: entry.price ?? null,
    ageLimit: entry.minAge ?? (spot.isOwn ? owner.ageLimit : null),
    ticketUrl: entry.ticketUrl ?? null,
    soldOut: entry.soldOut,
    description: entry.description,
  };
}

export function termsOfShow(show: StoredShow): Terms {
  const { title, venueName, genres, price, ageLimit, ticketUrl, soldOut, description } = show;
  const { startsAt, endsAt, doorsAtLocal } = show;
  return {
    title,
    venueName,
    genres,
    price,
    ageLimit,
    ticketUrl,
    soldOut,
    description,
    night: nightOf(show.startsAtLocal),
    clock: show.timeTba ? null : clockOf(show.startsAtLocal),
    lengthMs: endsAt === null ? null : endsAt - startsAt,
    doorsLeadMs: doorsAtLocal === null ? null : startsAt - instantOf(doorsAtLocal, show.timeZone),
    place: showPlaceOf(show),
    lineup: show.lineup.map(({ name }) => name),
  };
}

export const wallStartOf = (night: Day, clock: Clock | null, owner: UserRow): WallTime =>
  wallTimeOnNight(night, clock ?? owner.usualStartTime ?? DEFAULT_START);

export function timesOfTerms({ lengthMs, doorsLeadMs }: Terms, startsAt: number, zone: string): ShowTimes {
  const endsAt = lengthMs === null ? null : startsAt + lengthMs;
  return {
    startsAt,
    startsAtLocal: wallTimeAt(startsAt, zone),
    endsAt,
    endsAtLocal: endsAt === null ? null : wallTimeAt(endsAt, zone),
    doorsAtLocal: doorsLeadMs === null ? null : wallTimeAt(startsAt - doorsLeadMs, zone),
  };
}
