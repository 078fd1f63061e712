import type { Place } from '@contract/places';
import type { Scope } from '../context';
import { invalid } from '../http/failure';
import { findPlace } from '../places/findPlace';

export type ShowPlace = Pick<
  Place,
  'placeId' | 'address' | 'town' | 'lat' | 'lng' | 'approximate' | 'timeZone'
>;

/** A show keeps its own copy of its place, so that it outlives any change to the gazetteer. */
export function showPlaceOf({
  placeId,
  address,
  town,
  lat,
  lng,
  approximate,
  timeZone,
}: ShowPlace): ShowPlace {
  return { placeId, address, town, lat, lng, approximate, timeZone };
}

export async function requirePlace(scope: Scope, placeId: string, userId: string): Promise<Place> {
  const place = await findPlace(scope, placeId, userId);
  if (!place) throw invalid({ placeId: 'Pick the address from the suggestions' });
  return place;
}
