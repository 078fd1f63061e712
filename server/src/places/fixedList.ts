import type { AddressEntry } from './sites/save';
import type { TownSource } from './towns/format';

// What PLACES=fixed serves in place of the gazetteer. The towns keep their GeoNames ids; the venues are made up.

// prettier-ignore
const TOWNS = [
  [4644585, 'Nashville', 'Tennessee', 'US', 36.16589, -86.78444, 'America/Chicago', 690_000],
  [4180386, 'Athens', 'Georgia', 'US', 33.96095, -83.37794, 'America/New_York', 127_000],
  [5128581, 'New York City', 'New York', 'US', 40.71427, -74.00597, 'America/New_York', 8_800_000],
  [6173331, 'Vancouver', 'British Columbia', 'CA', 49.24966, -123.11934, 'America/Vancouver', 660_000],
  [2643743, 'London', 'England', 'GB', 51.50853, -0.12574, 'Europe/London', 8_960_000],
  [2158177, 'Melbourne', 'Victoria', 'AU', -37.814, 144.96332, 'Australia/Melbourne', 4_900_000],
] as const;

export const FIXED_TOWNS: TownSource[] = TOWNS.map(
  ([id, name, region, country, lat, lng, timeZone, population]) => ({
    id,
    name,
    lat,
    lng,
    timeZone,
    population,
    region: { name: region, country, spellings: [region, country, `${region} ${country}`] },
    otherNames: [],
    isDistrict: false,
  }),
);

export const FIXED_ADDRESSES: AddressEntry[] = [
  { name: 'The Tin Lantern', number: '100', street: 'Main Street', city: '', lat: 36.1717, lng: -86.7701 },
  { name: 'Kudzu Hall', number: '250', street: 'Broad Street', city: '', lat: 33.9577, lng: -83.3751 },
  { name: 'The Back Stairs', number: '12', street: 'Mare Street', city: '', lat: 51.5352, lng: -0.0571 },
];
