import type { Coordinates } from '@contract/geo';
import { endOfPrefix } from '../../db/prefix';
import { hasDigit, keyOfWords, keyPrefixes } from '../keys';
import { bestFirst, firstOfEach } from '../ranking';
import type { KeyRange, RankedTown, Towns } from './queries';

export interface TownMatch extends RankedTown {
  /** The words went on to name its region or country. */
  hasArea: boolean;
}

interface TownSearch {
  near?: Coordinates | undefined;
  /** Take no word as the beginning of a longer one. */
  isFinished?: boolean;
}

const MOST_WORDS = 12;
// So that "san fr" is San Francisco before any San in France, and "jackson mi" is in Michigan, not Mississippi.
const PART_NAME_HANDICAP = 1;
const PART_AREA_HANDICAP = 2;

const wholeRange = (words: string[]): KeyRange => [keyOfWords(words), keyOfWords(words)];
const prefixRanges = (words: string[]) =>
  keyPrefixes(words).map((prefix): KeyRange => [prefix, endOfPrefix(prefix)]);

/** Reads the words as a town's name, then perhaps its region, country and postcode. Best first. */
export function searchTowns(
  towns: Towns,
  words: string[],
  { near, isFinished }: TownSearch = {},
): TownMatch[] {
  const matches: TownMatch[] = [];
  for (let length = words.length; length > 0 && words.length <= MOST_WORDS; length--) {
    const nameWords = words.slice(0, length);
    const areaWords = words.slice(length).filter((word) => !hasDigit(word));
    const hasArea = areaWords.length > 0;
    const names = isFinished ? [wholeRange(nameWords)] : prefixRanges(nameWords);
    const areas = hasArea
      ? [wholeRange(areaWords), ...(isFinished ? [] : prefixRanges(areaWords))]
      : [undefined];

    for (const [index, area] of areas.entries()) {
      if (area && !towns.hasArea(area)) continue;
      for (const town of names.flatMap((name) =>
        towns.named({ name, wholeName: keyOfWords(nameWords), area, near }),
      )) {
        const isCutShort = length < words.length && !town.isWholeName;
        const handicap = (isCutShort ? PART_NAME_HANDICAP : 0) + (index > 0 ? PART_AREA_HANDICAP : 0);
        if (hasArea || !isCutShort) matches.push({ ...town, hasArea, score: town.score - handicap });
      }
    }
  }
  return firstOfEach(matches.sort(bestFirst), (town) => town.id);
}
