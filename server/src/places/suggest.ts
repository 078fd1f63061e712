import type { Coordinates } from '@contract/geo';
import type { Place, PlaceQuery } from '@contract/places';
import type { Scope } from '../context';
import { searchAddresses } from './addressSearch';
import { hasDigit, isStreetType, keyOf, placeWords } from './keys';
import { bestFirst } from './ranking';
import { liesIn, townAt } from './towns/locate';
import type { Town, Towns } from './towns/queries';
import { searchTowns } from './towns/search';
import { readTownEnding } from './typedText';
import type { TownEnding } from './typedText';
import { townCentre, typedAddress } from './unstoredPlaces';

const MOST_SUGGESTIONS = 8;

/** Where the typed address may be. "Cafe Berlin" may be in Berlin, or just round the corner. */
function typedReadings(
  towns: Towns,
  text: string,
  ending?: TownEnding,
  near?: Coordinates,
): { street: string; town: Town }[] {
  const inNamedTown = ending ? [{ street: ending.street, town: ending.towns[0] }] : [];
  if (!near || ending?.isSetOff || ending?.towns[0].hasArea) return inNamedTown;
  const home = townAt(towns, near);
  return home.id === ending?.towns[0].id
    ? inNamedTown
    : [{ street: text.replace(/[\s,]+$/, ''), town: home }, ...inNamedTown];
}

export async function suggestPlaces(
  scope: Scope,
  userId: string,
  { q: text, lat, lng, townsOnly }: PlaceQuery,
): Promise<Place[]> {
  const { towns } = scope.gazetteer;
  const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const words = placeWords(text);
  const namedTowns = searchTowns(towns, words, { near }).slice(0, MOST_SUGGESTIONS);
  if (townsOnly || words.length === 0) return namedTowns.map(townCentre);

  const ending = readTownEnding(towns, text, { near });
  const addresses = await searchAddresses(scope, { userId, text, near, ending });
  const known = [...namedTowns.map((town) => ({ place: townCentre(town), score: town.score })), ...addresses]
    .sort(bestFirst)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ place }) => place);
  const looksLikeStreet = hasDigit(text) || isStreetType(words.at(-1) ?? '');
  if (namedTowns.length > 0 && !looksLikeStreet) return known;

  const isKnown = (street: string, town: Town) =>
    known.some(
      (place) =>
        !place.approximate &&
        liesIn(town, place) &&
        [place.label, place.address].some((said) => keyOf(said).startsWith(keyOf(street))),
    );
  const typed = typedReadings(towns, text, ending, near)
    .filter(({ street, town }) => !isKnown(street, town))
    .map(({ street, town }) => typedAddress(street, town));
  return [...known.slice(0, MOST_SUGGESTIONS - typed.length), ...typed];
}
