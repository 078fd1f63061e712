import type { Coordinates } from '@contract/geo';
import { MAX_ADDRESS_LENGTH } from '@contract/places';
import { searchWords } from '@contract/text';
import type { AddressEntry } from '../sites/save';

// The headings and properties that hold each field, without case, spaces or punctuation. Earlier ones win.
// prettier-ignore
const HEADINGS = {
  name: ['venuename', 'venue', 'name', 'tradingname', 'businessname', 'placename', 'sitename', 'facilityname', 'premisesname', 'title'],
  number: ['number', 'addrhousenumber', 'housenumber', 'houseno', 'streetnumber', 'streetno', 'addressnumber', 'civicnumber'],
  street: ['street', 'addrstreet', 'fullstreetname', 'road', 'addrplace'],
  streetPrefix: ['streetprefix', 'predirection', 'predir', 'stpredir'],
  streetName: ['streetname', 'roadname', 'stname'],
  streetType: ['streettype', 'streetsuffix', 'roadtype', 'sttype', 'stpostyp'],
  address: ['venueaddress', 'streetaddress', 'address', 'address1', 'addressline1', 'fulladdress', 'addressfull', 'addrfull', 'siteaddress'],
  city: ['city', 'addrcity', 'town', 'locality', 'municipality', 'suburb'],
  lat: ['lat', 'latitude', 'y'],
  lng: ['lon', 'lng', 'long', 'longitude', 'x'],
  point: ['geolocation', 'geopoint', 'geopoint2d', 'coordinates', 'thegeom', 'geometry', 'wkt', 'location'],
};
export type Field = keyof typeof HEADINGS;

export const plainHeading = (heading: string): string => searchWords(heading).join('');

/** Where a field may be among these plain headings, the likeliest first. */
export const columnsOf = (field: Field, headings: string[]): number[] =>
  HEADINGS[field].map((heading) => headings.indexOf(heading)).filter((column) => column >= 0);

/** A row of a file: an entry, or the reason why it is none. */
export type FileRow = AddressEntry | { skipped: string };

export function splitHouseNumber(address: string): { number: string; street: string } {
  const [, number = '', street = address] = /^(\d+[a-z]?(?:[-/]\d+[a-z]?)?),? (.+)$/i.exec(address) ?? [];
  return { number, street };
}

export const degreesOf = (text = ''): number =>
  text.trim() ? Number(text.normalize('NFKC').replace(',', '.').replace('−', '-')) : NaN;

const tidy = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Address registers often shout: "W 5TH ST". */
const inTitleCase = (text: string) =>
  /\p{Ll}/u.test(text)
    ? text
    : text.replace(/(?<=[\p{L}\d'])(?<!\b[NS](?=[EW]\b))\p{Lu}/gu, (letter) => letter.toLowerCase());

function streetOf(valueOf: (field: Field) => string) {
  if (valueOf('street') || !valueOf('streetName')) return valueOf('street');
  return `${valueOf('streetPrefix')} ${valueOf('streetName')} ${valueOf('streetType')}`;
}

export function readEntry(valueOf: (field: Field) => string, { lat, lng }: Coordinates): FileRow {
  const name = tidy(valueOf('name'));
  const given = { number: tidy(valueOf('number')).replace(/\.0+$/, ''), street: tidy(streetOf(valueOf)) };
  const address = given.number && given.street ? '' : tidy(valueOf('address'));
  // A venue's address stays whole, since it may begin with a floor or go on to a district.
  const { number, street } = !address
    ? given
    : name
      ? { number: '', street: address }
      : splitHouseNumber(address);
  const city = tidy(valueOf('city'));
  const text = name + number + street + city;

  if (!/[\p{L}\d]/u.test(name + street)) return { skipped: 'no street or name' };
  if (Number.isNaN(lat + lng) || (lat === 0 && lng === 0)) return { skipped: 'no coordinates' };
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180)
    return { skipped: 'coordinates that are not latitude and longitude' };
  if (text.includes('\ufffd')) return { skipped: 'text that is not UTF-8' };
  if (text.length > MAX_ADDRESS_LENGTH) return { skipped: `more than ${MAX_ADDRESS_LENGTH} characters` };
  return {
    name,
    number: /[\p{L}1-9]/u.test(number) ? number : '',
    street: inTitleCase(street),
    city: inTitleCase(city),
    lat,
    lng,
  };
}
