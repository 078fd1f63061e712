import type { Coordinates } from '@contract/geo';
import { hasDigit, isStreetType, keyOf, keyOfWords, placeWords } from './keys';
import { bestFirst } from './ranking';
import type { Towns } from './towns/queries';
import { searchTowns } from './towns/search';
import type { TownMatch } from './towns/search';

export interface TypedWord {
  word: string;
  /** Where in the text it begins. */
  at: number;
  /** It is first, or follows a comma or a dash. */
  opensPart: boolean;
}

const SEPARATOR = /^[,;|@–—-]$/;

export function typedWords(text: string): TypedWord[] {
  const words: TypedWord[] = [];
  let opensPart = true;
  for (const { 0: token, index: at } of text.matchAll(/[^\s,;]+|[,;]/g)) {
    opensPart ||= SEPARATOR.test(token);
    for (const word of placeWords(token)) {
      words.push({ word, at, opensPart });
      opensPart = false;
    }
  }
  return words;
}

/** The end of an address, read as a town. */
export interface TownEnding {
  /** What was typed before the town. */
  street: string;
  firstWord: number;
  /** The towns that it may mean, best first. */
  towns: [TownMatch, ...TownMatch[]];
  /** A comma, a number or a word such as "Road" comes before it, so it is not just the end of a name. */
  isSetOff: boolean;
}

const MOST_TOWN_WORDS = 9;
const POINTS_A_WORD = 2;
const SET_OFF_POINTS = 3;

export function readTownEnding(
  towns: Towns,
  text: string,
  { near, isFinished = false }: { near: Coordinates | undefined; isFinished?: boolean },
): TownEnding | undefined {
  const typed = typedWords(text);
  const endings = typed.flatMap(({ word, at, opensPart }, firstWord) => {
    const before = typed[firstWord - 1];
    const words = typed.slice(firstWord).map((next) => next.word);
    if (!before || before.at === at || hasDigit(word) || words.length > MOST_TOWN_WORDS) return [];
    if (words.every(isStreetType) || typed.slice(0, firstWord).every((last) => /^\d+$/.test(last.word)))
      return [];

    const isSetOff = opensPart || isStreetType(before.word) || hasDigit(before.word);
    const key = keyOfWords(words.filter((next) => !hasDigit(next)));
    // "…, CA" is no Cairo and "…, Georgia" no village in Vermont, but "…, New York" may well be the city.
    const namesArea = towns.hasArea([key, key]);
    const [best, ...others] = searchTowns(towns, words, {
      near,
      isFinished: isFinished || namesArea || !isSetOff || key.trim().length < 3,
    }).filter(
      (town) =>
        !namesArea || keyOf(town.region).includes(keyOf(word)) || (!isFinished && town.population > 200_000),
    );
    if (!best) return [];

    const street = text.slice(0, at).replace(/[\s,;|@–—-]+$/, '');
    const ending: TownEnding = { street, firstWord, towns: [best, ...others], isSetOff };
    return [{ ending, score: best.score + words.length * POINTS_A_WORD + (isSetOff ? SET_OFF_POINTS : 0) }];
  });
  return endings.sort(bestFirst)[0]?.ending;
}
