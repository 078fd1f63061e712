import type { Coordinates } from '@contract/geo';
import type { Bounds, MapTown, NewPin, Place, PlaceQuery } from '@contract/places';
import { callApi } from './client';

export const fetchSuggestions = (query: PlaceQuery, signal: AbortSignal) =>
  callApi<Place[]>('GET', '/places', { query, signal });
export const createPin = (body: NewPin) => callApi<Place>('POST', '/places', { body });
export const fetchTownAt = ({ lat, lng }: Coordinates) =>
  callApi<Place>('GET', '/places/town', { query: { lat, lng } });
export const fetchMapTowns = (query: Bounds, signal: AbortSignal) =>
  callApi<MapTown[]>('GET', '/places/towns', { query, signal });
