import type { Coordinates } from '@contract/geo';
import type { Place } from '@contract/places';
import { townText } from './towns/locate';
import type { Town } from './towns/queries';

// These places say all there is to know in their ids, so that suggesting one writes nothing.
const LONGEST_STREET = 150;
const fitted = (street: string) => street.slice(0, LONGEST_STREET).toWellFormed();

export const joinAddress = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(', ');

export function townCentre(town: Town): Place {
  const label = townText(town);
  const { lat, lng, timeZone } = town;
  return {
    placeId: `town:${town.id}`,
    label,
    lat,
    lng,
    timeZone,
    kind: 'town',
    town: label,
    address: label,
    name: null,
    approximate: true,
    venueId: null,
  };
}

/** An address that the gazetteer lacks, at the centre of its town. */
export function typedAddress(street: string, town: Town): Place {
  const centre = townCentre(town);
  if (!street) return centre;
  const address = joinAddress(fitted(street), centre.town);
  return {
    ...centre,
    placeId: `${centre.placeId}:${fitted(street)}`,
    kind: 'typed',
    label: address,
    address,
  };
}

export function addressAtPoint(street: string, town: Town, point: Coordinates): Place {
  const [lat, lng] = [Number(point.lat.toFixed(6)), Number(point.lng.toFixed(6))];
  const placeId = `at:${lat},${lng}:${fitted(street)}`;
  return { ...typedAddress(street, town), placeId, kind: 'address', lat, lng, approximate: false };
}
