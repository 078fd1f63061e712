import { haversineKm } from '@contract/geo';
import { TOWN_REACH_KM, townName } from '@contract/places';
import type { Place } from '@contract/places';
import { SHOW_LIMITS } from '@contract/showInput';
import type { UserRow } from '../../accounts/tables';
import { placeOfUser } from '../../accounts/users';
import type { Scope } from '../../context';
import { batchesOf } from '../../db/batches';
import { hasDigit, isStreetType, keyOf, placeWords } from '../../places/keys';
import { placeMatcher } from '../../places/matchPlace';
import { joinAddress } from '../../places/unstoredPlaces';
import { showPlaceOf } from '../../shows/placing';
import type { ShowPlace } from '../../shows/placing';
import { splitLocation } from '../readers/location';
import type { ListedPlace, ListingEntry } from '../readers/types';
import type { Reading } from '../readings';
import { areAlike } from './likeness';

const SAME_DOOR_KM = 0.05;
const FEWEST_USUAL = 3;

/** Where an entry takes place, as far as the file and the gazetteer can tell. */
export interface Spot {
  place: ShowPlace | null;
  venueName: string;
  /** The venue account whose public address it is. */
  venueId: string | null;
  isOwn: boolean;
  /** The file's own words. */
  listed: string;
  note?: string;
}

export interface PlacedEntry {
  entry: ListingEntry;
  spot: Spot;
}

/** A venue's calendar words its own address in many ways, and often names only a room. */
function meansHome(
  { venue, address, town }: ListedPlace,
  match: Place | undefined,
  home: Place,
  name: string,
) {
  const km = match ? haversineKm(match, home) : 0;
  if (km > TOWN_REACH_KM) return false;
  const streetOf = (text: string) => keyOf(text).split(' ', 3).join(' ');
  if (address && ` ${keyOf(home.address)}`.includes(` ${streetOf(address)}`)) return true;
  if (match && !match.approximate) return km <= SAME_DOOR_KM;
  if (address && hasDigit(home.address)) return false;
  const isInTown = match ? match.town === home.town : !town;
  if (venue && areAlike(venue, name)) return isInTown || !address;
  return isInTown && !address && !(venue && match);
}

function spotAtHome(place: ListedPlace, listed: string, home: Place, owner: UserRow): Spot {
  const name = owner.displayName;
  // However a file words someone's home, it could give the street away.
  const venue = owner.addressIsPublic ? place.venue : undefined;
  const spot = { place: showPlaceOf(home), venueName: venue ?? name, venueId: null, isOwn: true, listed };
  if (!venue || listed !== venue || areAlike(venue, name)) return spot;
  const venueName = `${name}, ${venue}`.slice(0, SHOW_LIMITS.venueName).toWellFormed();
  return { ...spot, venueName, note: `“${venue}” is taken to be a room at your address.` };
}

/** A bare street can pass for a name. Public pages give a venue's name, so it must not become one. */
function withStreetAsAddress(place: ListedPlace): ListedPlace {
  const { venue = '', address } = place;
  const isStreet = !address && /^\d+\w? /.test(venue) && placeWords(venue).some(isStreetType);
  return isStreet ? { ...place, venue: undefined, address: venue } : place;
}

function wordingOf({ text, venue, address, town, region, country }: ListedPlace) {
  return text?.includes(venue ?? '')
    ? text
    : joinAddress(venue, text ?? joinAddress(address, town, region, country));
}

export async function placeEntries(
  scope: Scope,
  owner: UserRow,
  { entries, matches }: Reading,
): Promise<PlacedEntry[]> {
  const { id, displayName, homeCity } = owner;
  const home = owner.accountType === 'venue' ? placeOfUser(owner) : null;
  const near = home ?? (await placeMatcher(scope, id)(splitLocation(homeCity, true)));
  const matchPlace = placeMatcher(scope, id, near);

  async function matchOf({ place, zone }: ListingEntry) {
    const question = JSON.stringify([place, zone, near?.placeId]);
    if (question in matches) return matches[question] ?? undefined;
    const match = await matchPlace({ ...place, timeZone: zone });
    // A venue account can move, or make its address private, before Apply.
    if (!match?.venueId) matches[question] = match ?? null;
    return match;
  }

  async function spotOf(entry: ListingEntry, uses: number): Promise<Spot> {
    const place = withStreetAsAddress(entry.place);
    const listed = wordingOf(entry.place);
    const match = await matchOf(entry);
    // A venue in a hamlet that the gazetteer lacks is known by its name, or by being where most entries are.
    const isUsual =
      (uses >= FEWEST_USUAL && uses > entries.length / 2) || areAlike(place.venue ?? '', displayName);
    if (home && !match && isUsual && place.town) {
      return {
        ...spotAtHome(place, listed, home, owner),
        note: `“${listed}” is taken to be your address.`,
      };
    }
    if (home && meansHome(place, match, home, displayName)) return spotAtHome(place, listed, home, owner);
    const venueName = place.venue ?? match?.name ?? (match ? townName(match.town) : '');
    return {
      place: match ? showPlaceOf(match) : null,
      venueName,
      venueId: match?.venueId ?? null,
      isOwn: false,
      listed,
    };
  }

  const tallies = new Map<string, { uses: number; spot?: Spot }>();
  const tallied = [];
  for await (const batch of batchesOf(entries)) {
    for (const entry of batch) {
      const identity = JSON.stringify([entry.place, entry.zone]);
      const tally = tallies.get(identity) ?? { uses: 0 };
      tally.uses += 1;
      tallies.set(identity, tally);
      tallied.push({ entry, tally });
    }
  }
  const placed: PlacedEntry[] = [];
  for (const { entry, tally } of tallied)
    placed.push({ entry, spot: (tally.spot ??= await spotOf(entry, tally.uses)) });
  return placed;
}
