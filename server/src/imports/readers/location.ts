import { plainLine } from './text';
import type { ListedPlace } from './types';

const NUMBER_FIRST = /^\d+[a-z]?(?:[-–/]\d+)? +\S/i;
const NUMBER_LAST = /\p{L}\.? \d{1,4}[a-z]?$/iu;
const STREET_WORD = /\S (?:st|street|rd|road|ave|avenue|blvd|boulevard|lane|drive|hwy|highway)\.?$/i;
const STREET_BEFORE_NUMBER =
  /^(?:via|viale|calle|carrer|rua|avenida)\b|(?:stra(?:ß|ss)e|str\.?|straat|weg|platz|gasse|allee|laan|gracht|gatan?|vägen|vej) \d/i;
const POSTCODE_AND_TOWN = /^\d{4,5} \S+$/;
const UNIT = /^(?:(?:suite|ste|unit|apt|apartment|flat|floor)\.?(?: ?#?\d| [a-z]\d*$)|#)/i;
const POSTCODE =
  /\b(?:\d{4} ?[A-Z]{2}(?= )|\d{4,6}(?:-\d{3,4})?|[A-Z]\d[A-Z] ?\d[A-Z]\d|[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2})\b/g;
const REGION_CODE = /^[A-Z]{2,3}$/;
const NOWHERE = /^(?:n\/?a|tb[acd]|none|unknown|https?:\S+|[^\p{L}\p{N}]*)$/iu;

/** A cell's text, unless it only says that there is nothing to say. */
export const stated = (text: string): string | undefined => (NOWHERE.test(text) ? undefined : text);

const withoutPostcode = (part: string) => part.replace(POSTCODE, '').trim();

const isPlainlyStreet = (part: string) =>
  (NUMBER_FIRST.test(part) && STREET_WORD.test(part)) ||
  (NUMBER_LAST.test(part) && STREET_BEFORE_NUMBER.test(part));

/** A street or "Austin, TX" is a part of its own however it is set off, and the number of "Calle Mayor, 5" is not. */
const partsOf = (text: string) =>
  text
    .replace(/^([^,]+, [A-Z]{2,3}) [-–—|@] (.+)/, '$2, $1')
    .replace(/ [-–—|@] (?=[^,]+, [A-Z]{2,3}$)(?!.* [-–—|@] )/, ', ')
    .replace(/ \([^)]*, [^)]*\)+$/, (address) => address.replaceAll(' (', ', ').replaceAll(')', ''))
    .replace(/ \(([^()]+)\)/, (whole, inner: string) => (isPlainlyStreet(inner) ? `, ${inner}` : whole))
    .replace(/(?<=\p{L}), (?=\d{1,3}[a-z]?, \d{4})/iu, ' ')
    .split(/ ?, ?|(?:^| )[-–—|@] (?=\d)/)
    .filter(Boolean);

function streetIndex(parts: string[], venueIsKnown: boolean): number {
  const isStreet = (part: string, index: number) =>
    STREET_WORD.test(part) ||
    (NUMBER_FIRST.test(part) && !POSTCODE_AND_TOWN.test(part)) ||
    (NUMBER_LAST.test(part) &&
      (index > 0 ? index < parts.length - 1 : venueIsKnown || /^\d{4,5} /.test(parts[1] ?? '')) &&
      !UNIT.test(part) &&
      !/^[A-Z]{2,3} /.test(part));
  // A name can look like a street ("40 Watt Club"), so the first part is the last resort.
  const later = parts.findIndex((part, index) => (index > 0 || venueIsKnown) && isStreet(part, index));
  if (later >= 0) return later;
  const [first = ''] = parts;
  if (isPlainlyStreet(first)) return 0;
  // "1234 Broadway" is no postcode and town if a town and its region's code follow.
  const beforeTown = parts.findIndex(
    (part, index) =>
      POSTCODE_AND_TOWN.test(part) && REGION_CODE.test(withoutPostcode(parts[index + 2] ?? '')),
  );
  return beforeTown < 0 && parts.length > 1 && isStreet(first, 0) ? 0 : beforeTown;
}

function readArea(parts: string[]): ListedPlace {
  const [first, ...wider] = parts
    .filter((part) => !UNIT.test(part))
    .map(withoutPostcode)
    .filter(Boolean);
  const [town, region, country] = [...(first?.split(/ (?=[A-Z]{2,3}$)(?<=\p{Ll} )/u) ?? []), ...wider];
  return { town, region, country };
}

/** Parts "The Cave, 452 W Franklin St, Chapel Hill, NC 27516" and its shorter forms. */
export function splitLocation(source: string, venueIsKnown = false): ListedPlace {
  const text = stated(plainLine(source.replace(/\n/g, ', ')));
  if (!text) return {};
  const parts = partsOf(text);
  const street = streetIndex(parts, venueIsKnown);
  if (street >= 0) {
    // Public pages give a venue's name, so a street, which may be someone's home, never becomes one.
    const venue =
      parts
        .slice(0, street)
        .filter((part) => !isPlainlyStreet(part))
        .join(', ') || undefined;
    return { text, venue, address: parts[street], ...readArea(parts.slice(street + 1)) };
  }
  const [venue = text, ...area] = parts;
  if (venueIsKnown || REGION_CODE.test(withoutPostcode(area[0] ?? ''))) return { text, ...readArea(parts) };
  const afterDash = /.* [-–] (?!the )(.+)/i.exec(venue)?.slice(1) ?? [];
  return { text, venue, ...readArea(area.length > 0 ? area : afterDash) };
}

/** Exporters write 0, 0 for a place that they could not find. */
export function coordinatesOf(latText = '', lngText = ''): ListedPlace {
  const [lat = NaN, lng = NaN] = [latText, lngText].map((text) => parseFloat(text.replace(',', '.')));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : {};
}

/** From a `geo:` or map link. Google's has the pin after `!3d`, and the middle of the view after `@`. */
export function coordinatesInLink(link: string): ListedPlace {
  const found =
    /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/.exec(link) ?? /(?:geo:|[@=])(-?\d+\.\d+),(-?\d+\.\d+)/.exec(link);
  return found ? coordinatesOf(found[1], found[2]) : {};
}
