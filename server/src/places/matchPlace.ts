import { setImmediate } from 'node:timers/promises';
import { haversineKm } from '@contract/geo';
import type { Coordinates } from '@contract/geo';
import { builtUpRadiusKm, townName } from '@contract/places';
import type { Place } from '@contract/places';
import type { Scope } from '../context';
import type { ListedPlace } from '../imports/readers/types';
import { searchAddresses } from './addressSearch';
import { hasDigit, keyOf } from './keys';
import { LARGE_TOWN, METROPOLIS } from './towns/format';
import { clearChoice, identifyTown } from './towns/identify';
import type { TownHints } from './towns/identify';
import { liesIn, townAt } from './towns/locate';
import type { Town, Towns } from './towns/queries';
import { readTownEnding } from './typedText';
import { addressAtPoint, typedAddress } from './unstoredPlaces';

type PlaceToMatch = ListedPlace & { timeZone?: string | undefined };

const SAME_BUILDING_KM = 0.15;

function townOfRow(
  towns: Towns,
  { town, region = '', country = '', ...row }: PlaceToMatch,
  hints: TownHints,
) {
  const stated = town && identifyTown(towns, [town, region, country], hints);
  if (stated) return { town: stated, address: row.address ?? '' };
  // A town that is stated but unknown is not looked for in the street's name.
  const text = row.text ?? (town ? undefined : row.address);
  // "Leicester - The Charlotte" ends with a pub.
  if (!text || /[-–] the [^,]+$/i.test(text)) return undefined;

  const alone = /^the /i.test(text) ? undefined : identifyTown(towns, [text, '', ''], hints);
  if (alone && (alone.population >= LARGE_TOWN || keyOf(alone.name) !== keyOf(text)))
    return { town: alone, address: '' };
  const ending = readTownEnding(towns, text, { near: hints.home, isFinished: true });
  // What follows an unknown town may be its county, with a namesake anywhere.
  const isNoCounty = (named: Town) => !town || named.population >= METROPOLIS;
  const last =
    ending &&
    clearChoice(
      ending.towns.filter((named) => named.hasArea || (ending.isSetOff && isNoCounty(named))),
      hints,
    );
  if (!last) return undefined;
  const isWithinStreet = row.address && ending.street.includes(row.address);
  return {
    town: last,
    address: isWithinStreet ? (row.address ?? '') : hasDigit(ending.street) ? ending.street : '',
  };
}

/** The one exact place in the town that has this very name or street address. */
async function knownPlace(scope: Scope, userId: string, town: Town, text: string) {
  const key = keyOf(text);
  const found = key ? await searchAddresses(scope, { userId, text, near: town }) : [];
  const [best, ...others] = found
    .map(({ place }) => place)
    .filter(
      (place) =>
        (!place.approximate || place.venueId) &&
        isOfTown(place, town) &&
        place.label.split(',').some((part) => keyOf(part) === key),
    );
  return best && others.every((other) => haversineKm(best, other) <= SAME_BUILDING_KM) ? best : undefined;
}

// The next town has a Main Street too, so only a city claims the places of its neighbours.
const isOfTown = (place: Place, town: Town) =>
  townName(place.town) === town.name
    ? liesIn(town, place)
    : haversineKm(town, place) <= builtUpRadiusKm(town.population) && town.population >= METROPOLIS;

async function matchRow(scope: Scope, userId: string, row: PlaceToMatch, home: Town | undefined) {
  const { towns } = scope.gazetteer;
  const { venue = '', lat, lng, timeZone } = row;
  const named = townOfRow(towns, row, { home, timeZone });
  if (lat !== undefined && lng !== undefined) {
    return addressAtPoint(named?.address ?? row.address ?? '', townAt(towns, { lat, lng }), { lat, lng });
  }
  const saysWhere = row.town || row.region || row.country;
  const town = named?.town ?? (saysWhere ? undefined : home);
  if (!town) return undefined;

  const address = named?.address ?? row.address ?? '';
  const byName = await knownPlace(scope, userId, town, venue);
  // A chain's branch at another address is another place.
  if (byName && ` ${keyOf(byName.address)}`.includes(` ${keyOf(address)}`)) return byName;
  const byAddress = hasDigit(address) ? await knownPlace(scope, userId, town, address) : undefined;
  return byAddress ?? (named && typedAddress(address, town));
}

/**
 * Matches the rows of one sheet or calendar: to their coordinates, to a known venue or address, or to the centre of
 * their town, marked approximate. A row whose town is unknown, or could be any of several, gets no place.
 */
export function placeMatcher(
  scope: Scope,
  userId: string,
  near?: Coordinates,
): (row: PlaceToMatch) => Promise<Place | undefined> {
  const home = near && townAt(scope.gazetteer.towns, near);
  const matches = new Map<string, Place | undefined>();
  return async (row) => {
    const identity = JSON.stringify(row);
    if (!matches.has(identity)) {
      await setImmediate();
      matches.set(identity, await matchRow(scope, userId, row, home));
    }
    return matches.get(identity);
  };
}
