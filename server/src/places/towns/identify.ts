import type { Coordinates } from '@contract/geo';
import { keyOf, placeWords } from '../keys';
import { bestFirst } from '../ranking';
import { LARGE_TOWN, METROPOLIS } from './format';
import { liesIn } from './locate';
import type { Town, Towns } from './queries';
import { searchTowns } from './search';
import type { TownMatch } from './search';

export interface TownHints {
  /** Where the poster is based. */
  home: (Coordinates & { country: string }) | undefined;
  timeZone: string | undefined;
}

const HINT_POINTS = { country: 0.75, timeZone: 2 };
// The best namesake must be about ten times as likely as the next.
const CLEAR_LEAD = 0.95;
// To a London band, "Amsterdam" is the city, but "Surrey" is not the one in Canada.
const KNOWN_ABROAD = 600_000;

/** The town that is plainly meant, if one is. A lone village abroad may only be the namesake of one that is missing. */
export function clearChoice(matches: TownMatch[], { home, timeZone }: TownHints): Town | undefined {
  const hinted = (town: Town) =>
    (town.country === home?.country ? HINT_POINTS.country : 0) +
    (town.timeZone === timeZone ? HINT_POINTS.timeZone : 0);
  const [best, ...others] = matches
    .map((town) => ({ ...town, score: town.score + hinted(town) }))
    .sort(bestFirst);
  if (!best || others.some((rival) => best.score - rival.score <= CLEAR_LEAD && !liesIn(best, rival)))
    return undefined;
  const isWellKnown = best.population >= (home ? KNOWN_ABROAD : LARGE_TOWN);
  return best.hasArea || isWellKnown || hinted(best) > 0 ? best : undefined;
}

export function identifyTown(
  towns: Towns,
  [name, region, country]: [string, string, string],
  hints: TownHints,
): Town | undefined {
  const named = (...parts: string[]) =>
    searchTowns(towns, placeWords(parts.join(' ')), { near: hints.home, isFinished: true });
  const inFull = named(name, region, country);
  if (inFull.length > 0 || !region) return clearChoice(inFull, hints);

  // The region may be a city ("Hackney, London") or one that the gazetteer lacks ("Margate, Kent").
  const [city] = named(region, country);
  const namesakes = named(name, country);
  const inCity = namesakes.find((town) => city && liesIn(city, town));
  if (inCity || towns.hasArea([keyOf(region), keyOf(region)])) return inCity;
  const inCountry = namesakes.filter((town) => town.hasArea || town.country === hints.home?.country);
  // The gazetteer lacks many districts, such as "Soho, London".
  if (inCountry.length === 0 && city && city.population >= METROPOLIS) return city;
  return clearChoice(inCountry, hints);
}
