import { haversineKm } from '@contract/geo';
import type { Coordinates } from '@contract/geo';
import type { Place } from '@contract/places';
import type { Scope } from '../context';
import { beginningsOf, hasDigit, keyOf, keyOfWords, keyPrefixes, shortForm } from './keys';
import { searchPins } from './pins';
import { bestFirst, nearnessPoints, WHOLE_NAME_POINTS } from './ranking';
import { searchSites } from './sites/search';
import { liesIn } from './towns/locate';
import { typedWords } from './typedText';
import type { TownEnding, TypedWord } from './typedText';
import { searchVenueAccounts } from './venueAccounts';

interface RankedPlace {
  place: Place;
  score: number;
}

interface AddressSearch {
  userId: string;
  text: string;
  near: Coordinates | undefined;
  ending?: TownEnding | undefined;
}

/** One way to read the typed words: from `start` on they are a house number, if any, and a street or a name. */
interface Reading {
  start: number;
  number: string;
  words: string[];
}

const POINTS = {
  address: 7,
  pin: 4.5,
  account: 4.5,
  venue: 3.5,
  street: 2.5,
  nameStart: 0.5,
  number: 4,
  town: 1,
};
const UNIT_WORDS = new Set(['suite', 'ste', 'unit', 'apt', 'flat', 'floor']);
const SAME_PLACE_KM = { street: 15, other: 0.3 };

function readingsFrom(typed: TypedWord[], start: number): Reading[] {
  const words = typed.slice(start).map(({ word }) => word);
  const [first = '', second = ''] = words;
  if (!hasDigit(first)) {
    const partEnd = typed.findIndex(({ opensPart }, index) => opensPart && index > start);
    return [
      {
        start,
        words,
        number:
          words
            .slice(0, partEnd < 0 ? undefined : partEnd - start)
            .find((word) => /^\d{1,4}[a-z]?$/.test(word)) ?? '',
      },
    ];
  }
  // "100 Club" has no house number, "12 5th Avenue" one of one word, and "207-01 Hillside Avenue" one of two.
  return (hasDigit(second) ? [0, 1, 2] : [0, 1])
    .filter((length) => length < words.length)
    .map((length) => ({ start, number: words.slice(0, length).join(' '), words: words.slice(length) }));
}

function readingsOf(typed: TypedWord[]): Reading[] {
  const afterName = typed.findIndex(
    ({ word, opensPart }, index) =>
      index > 0 && opensPart && hasDigit(word) && typed[index + 1]?.opensPart === false,
  );
  return [...readingsFrom(typed, 0), ...(afterName > 0 ? readingsFrom(typed, afterName) : [])];
}

/** Scores a place, or gives nothing if a typed word says that it is not the one. */
function scorerOf(typed: TypedWord[], { start, number, words }: Reading, { near, ending }: AddressSearch) {
  const streetAt = typed.findIndex(({ word }, index) => index >= start && !hasDigit(word));
  const wanted = typed.map(({ word }, index) => ({
    forms: (index === typed.length - 1 ? beginningsOf(word) : [shortForm(word)]).map((form) => ` ${form}`),
    // A postcode or a flat number, which no label holds.
    isAside: streetAt >= 0 && index > streetAt && (hasDigit(word) || UNIT_WORDS.has(word)),
  }));
  const [numberKey, wordsKey, prefixes] = [` ${keyOf(number)}`, keyOfWords(words), keyPrefixes(words)];

  return (place: Place) => {
    const key = ` ${keyOf(place.label.endsWith(place.town) ? place.label : `${place.label} ${place.town}`)}`;
    if (!key.includes(numberKey)) return undefined;
    const isInTown = ending?.towns.some((town) => liesIn(town, place));
    const missing = wanted
      .slice(start, isInTown ? ending?.firstWord : undefined)
      .filter(({ forms }) => !forms.some((form) => key.includes(form)));
    if (!missing.every(({ isAside }) => isAside)) return undefined;

    const kind = place.kind === 'town' || place.kind === 'typed' ? 'street' : place.kind;
    return (
      POINTS[place.venueId ? 'account' : kind] +
      (number && kind !== 'address' ? POINTS.number : 0) +
      (place.name && wordsKey.startsWith(keyOf(place.name)) ? WHOLE_NAME_POINTS : 0) +
      (prefixes.some((prefix) => key.startsWith(prefix, 1)) ? POINTS.nameStart : 0) +
      (isInTown ? POINTS.town : 0) +
      nearnessPoints(place, near) -
      missing.length -
      key.length / 1000
    );
  };
}

const isSamePlace = (a: Place, b: Place) =>
  a.label === b.label &&
  haversineKm(a, b) < SAME_PLACE_KM[a.kind === 'street' || a.kind === 'pin' ? 'street' : 'other'];

/** Searches the user's pins, venue accounts, and the imported and bundled addresses. Best first. */
export async function searchAddresses(scope: Scope, search: AddressSearch): Promise<RankedPlace[]> {
  const typed = typedWords(search.text);
  const points = [search.ending?.towns[0], search.near].filter((point) => point !== undefined);
  const bundled = await scope.gazetteer.addresses;
  const ranked: RankedPlace[] = [];

  for (const reading of readingsOf(typed)) {
    const { words, number } = reading;
    const found = await Promise.all([
      searchPins(scope, search.userId, words),
      searchVenueAccounts(scope, words, points),
      searchSites(scope.db, words, number, points),
      searchSites(bundled, words, number, points),
    ]);
    const scoreOf = scorerOf(typed, reading, search);
    for (const place of found.flat()) {
      const score = scoreOf(place);
      if (score !== undefined) ranked.push({ place, score });
    }
  }
  return ranked
    .sort(bestFirst)
    .filter(({ place }, index) => ranked.findIndex((other) => isSamePlace(other.place, place)) === index);
}
