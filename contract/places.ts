import * as z from 'zod';
import { fromQuery, latField, lngField, queryFlag, textField } from './fields';

export const MAX_ADDRESS_LENGTH = 200;

/** A point further than this from a town's centre is no longer said to be in that town. */
export const TOWN_REACH_KM = 35;

export const placeSchema = z.object({
  placeId: z.string(),
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  /** `typed` is an address that the gazetteer lacks, at its town's centre; a `pin` was placed by this user. */
  kind: z.enum(['town', 'street', 'address', 'venue', 'typed', 'pin']),
  /** Such as "Athens, Georgia, US". It never holds a street, so it is safe to show in public. */
  town: z.string(),
  /** The text that a show carries. */
  address: z.string(),
  /** A venue's name. */
  name: z.string().nullable(),
  approximate: z.boolean(),
  /** The venue account whose public address this is. */
  venueId: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;
export const placeListSchema = z.array(placeSchema);

export const pointQuerySchema = z.object({ lat: fromQuery(latField), lng: fromQuery(lngField) });

export const placeQuerySchema = pointQuerySchema.partial().extend({
  q: textField('Search', 0, MAX_ADDRESS_LENGTH),
  townsOnly: queryFlag.optional(),
});
export type PlaceQuery = z.infer<typeof placeQuerySchema>;

export const newPinSchema = z.object({
  label: textField('Address', 1, MAX_ADDRESS_LENGTH),
  lat: latField,
  lng: lngField,
  approximate: z.boolean('Use true or false').default(false),
});
export type NewPin = z.infer<typeof newPinSchema>;

export const boundsSchema = z.object({
  south: fromQuery(latField),
  west: fromQuery(lngField),
  north: fromQuery(latField),
  east: fromQuery(lngField),
});
export type Bounds = z.infer<typeof boundsSchema>;

const mapTownSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  population: z.number(),
});
export type MapTown = z.infer<typeof mapTownSchema>;
export const mapTownsSchema = z.array(mapTownSchema);

/** Roughly how far a town's houses stretch from its centre: 1.5 km for 10,000 people, 24 km for London. */
export const builtUpRadiusKm = (population: number): number => Math.max(population, 500) ** 0.4 / 25;

/** "Athens" of "Athens, Georgia, US". */
export const townName = (town: string): string => town.replace(/,.*/, '');
