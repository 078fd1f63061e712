import { listingDetails } from '../details';
import { coordinatesInLink, coordinatesOf, splitLocation, stated } from '../location';
import { splitMarkers } from '../markers';
import type { Marker } from '../markers';
import { plainLine, plainText } from '../text';
import type { ListedPlace, ListingDetails } from '../types';
import { onlySaysState } from './rowMarkers';
import { cellOf, cellsOf, lineOf } from './rows';
import type { ShowRow } from './rows';

/** The title cell, else the top of the bill, else what follows the date in a list typed as plain lines. */
export function titleOf(row: ShowRow): string {
  const billed = () =>
    plainLine(
      cellsOf(row, 'lineup')
        .find(({ text }) => text)
        ?.text.replace(/\n/g, ', ') ?? '',
    );
  const typed = () =>
    row.layout.columns.length === 1 ? (row.date?.rest.replace(/^[\s:,–—-]+/, '') ?? '') : '';
  return lineOf(row, 'title') || billed() || typed();
}

function lineupOf(row: ShowRow): string[] {
  const acts = [...cellsOf(row, 'lineup'), ...cellsOf(row, 'support')].flatMap(({ header, text }) => {
    // Under "Headliner", "Earth, Wind & Fire" is one act.
    const namesOne =
      /\b(?:artist|band|act|headliner|performer)\b/i.test(header) && !/\(s\)|support|open/i.test(header);
    return plainText(text).split(namesOne ? /[;|\n]| w?\/ / : /[;|\n,]| (?:w?\/|\+) /);
  });
  return acts.length === 0
    ? acts
    : [...new Set(acts.flatMap((act) => stated(splitMarkers(plainLine(act)).title) ?? []))];
}

function placeOf(row: ShowRow): ListedPlace {
  const [venueCell, location] = [
    lineOf(row, 'venue'),
    plainLine(cellOf(row, 'location').replace(/\n/g, ', ')),
  ].map((cell) => stated(splitMarkers(cell).title));
  const [address, town] = [stated(lineOf(row, 'address')), stated(lineOf(row, 'town'))];
  // Where no other cell says where it is, the venue's may: "The Cave, Chapel Hill, NC".
  const saysAll = !(location ?? address ?? town) && /, | [-–] /.test(venueCell ?? '');
  const venue = saysAll ? undefined : venueCell;
  const located = saysAll
    ? splitLocation(venueCell ?? '')
    : splitLocation(location ?? '', row.layout.indexes.venue !== undefined);
  // An address or a town cell can run on to the region and the country.
  const area = town && /,| [A-Z]{2}$/.test(town) ? splitLocation(town, true) : { town };
  const whole = address && !town ? splitLocation(cellOf(row, 'address'), true) : {};
  const runsOn = whole.address === undefined && !address?.includes(',') ? {} : whole;
  return {
    text: town ? undefined : (located.text ?? whole.text),
    venue: venue ?? located.venue,
    address: runsOn.address ?? address ?? located.address,
    town: area.town ?? runsOn.town ?? located.town,
    region: stated(lineOf(row, 'region')) ?? area.region ?? runsOn.region ?? located.region,
    country: stated(lineOf(row, 'country')) ?? area.country ?? runsOn.country ?? located.country,
    ...(cellOf(row, 'lat')
      ? coordinatesOf(cellOf(row, 'lat'), cellOf(row, 'lng'))
      : coordinatesInLink(lineOf(row, 'mapLink'))),
  };
}

/** "Advance" and "Door" columns become "$10 advance / $12 door". */
function priceOf(row: ShowRow): string {
  const prices = cellsOf(row, 'price').filter(({ text }) => stated(text) && !onlySaysState(text));
  if (new Set(prices.map(({ text }) => text)).size < 2) return prices[0]?.text ?? '';
  return prices
    .map(
      ({ header, text }) =>
        `${text} ${header
          .toLowerCase()
          .replace(/price|tickets?|[^\p{L} ]/gu, '')
          .trim()}`,
    )
    .join(' / ');
}

function ticketLinkOf(row: ShowRow): string {
  const links = cellsOf(row, 'ticketUrl').filter(({ text }) => text.includes('.'));
  return (links.find(({ header }) => /ticket|tix/i.test(header)) ?? links[0])?.text ?? '';
}

export const rowDetails = (row: ShowRow, title: string, markers: Marker[]): ListingDetails =>
  listingDetails({
    title,
    description: cellOf(row, 'description'),
    place: placeOf(row),
    lineup: lineupOf(row),
    price: priceOf(row),
    ages: lineOf(row, 'ages'),
    genres: cellOf(row, 'genres'),
    ticketUrl: ticketLinkOf(row),
    imageUrl: cellOf(row, 'imageUrl'),
    markers,
  });
