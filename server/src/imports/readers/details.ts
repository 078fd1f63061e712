import { MAX_URL_LENGTH, ageLimitField, isHttpsUrl } from '@contract/fields';
import { SHOW_LIMITS } from '@contract/showInput';
import { FREE_PRICE, GENRES, isFree } from '@contract/shows';
import type { Genre } from '@contract/shows';
import { foldText } from '@contract/text';
import { stated } from './location';
import { descriptionMarkers, splitMarkers, withheldFor } from './markers';
import type { Marker } from './markers';
import { plainLine, plainText, shorten, typedText } from './text';
import type { ListedPlace, ListingDetails } from './types';

/** An entry's fields as the file has them. What it lacks is empty. */
interface WrittenDetails {
  /** The text was a show's already, so nothing in it is markup or a marker. */
  isExact?: boolean;
  title: string;
  description: string;
  place: ListedPlace;
  lineup: string[];
  price: string;
  ages: string;
  genres: string;
  ticketUrl: string;
  imageUrl: string;
  markers: Marker[];
}

const PRICE_LINE = /^(?:cover|price|cost|admission|entry|tickets): ?((?:[$£€]|free\b).{0,50})$/im;

function fitted(text: string, limit: number, label: string, notes: string[]): string {
  if (text.length > limit) notes.push(`The ${label} was shortened to ${limit} characters.`);
  return shorten(text, limit);
}

function ticketLink(written: string, notes: string[]): string | undefined {
  const bare = /^[a-z][\w-]*(?:\.[\w-]+)*\.[a-z]{2,}(?:\/\S*)?$/i.test(written);
  const link = bare ? `https://${written}` : /\b[a-z]{3,10}:\S+/i.exec(written)?.[0];
  if (!link || (link.length <= MAX_URL_LENGTH && isHttpsUrl(link) && !/\p{Cc}/u.test(link))) return link;
  notes.push('The ticket link was left out: it is not https.');
  return undefined;
}

function priceOf(written: string): string | undefined {
  const price = stated(plainLine(written));
  return price && isFree(price) && !/\p{L} \p{L}/u.test(price) ? FREE_PRICE : price;
}

function minAgeOf(ages: string): number | undefined {
  if (!ages) return undefined;
  if (/^(?:all\b|a\/?a$|any)/i.test(ages)) return 0;
  return ageLimitField.safeParse(Number(/\d+/.exec(ages)?.[0])).data ?? undefined;
}

function genresIn(list: string): Genre[] {
  if (!list) return [];
  const named = plainLine(list)
    .split(/[,;/&|]/)
    .map(foldText);
  const genres = named.flatMap((name) =>
    GENRES.filter((genre) => ` ${name} `.includes(` ${genre.replace('-', ' ')} `)),
  );
  return [...new Set(genres)].slice(0, SHOW_LIMITS.genres);
}

function readText(written: WrittenDetails) {
  if (written.isExact) {
    const { title, description, price, markers } = written;
    return {
      title: typedText(title),
      description: typedText(description),
      price: typedText(price) || undefined,
      markers,
    };
  }
  const { title, markers } = splitMarkers(plainLine(written.title));
  const description = plainText(written.description);
  markers.push(...written.markers, ...descriptionMarkers(description));
  const price = priceOf(written.price || (PRICE_LINE.exec(description)?.[1] ?? ''));
  return { title, description, price, markers };
}

export function listingDetails(written: WrittenDetails): ListingDetails {
  const notes: string[] = [];
  const { title, description, price, markers } = readText(written);
  const { place, lineup, imageUrl } = written;
  if (lineup.length > SHOW_LIMITS.acts) notes.push(`Only the first ${SHOW_LIMITS.acts} acts are listed.`);
  const venue = place.venue && fitted(place.venue, SHOW_LIMITS.venueName, 'venue name', notes);
  return {
    title: fitted(title, SHOW_LIMITS.title, 'title', notes) || undefined,
    place: venue === place.venue ? place : { ...place, venue },
    lineup: lineup.slice(0, SHOW_LIMITS.acts).map((act) => shorten(act, SHOW_LIMITS.actName)),
    price: price && fitted(price, SHOW_LIMITS.price, 'price', notes),
    minAge: minAgeOf(written.ages),
    genres: genresIn(written.genres),
    ticketUrl: ticketLink(written.ticketUrl.slice(0, MAX_URL_LENGTH + 1), notes),
    imageUrl:
      imageUrl.length <= MAX_URL_LENGTH && /^https?:\/\/\P{Cc}+$/iu.test(imageUrl) ? imageUrl : undefined,
    description: fitted(description, SHOW_LIMITS.description, 'description', notes),
    cancelled: markers.includes('cancelled'),
    soldOut: markers.includes('soldOut'),
    withheld: withheldFor(markers),
    notes,
  };
}
