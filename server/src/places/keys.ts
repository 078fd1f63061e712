import { searchWords } from '@contract/text';

// A key is a name's folded words in their short forms, each followed by a space: "Saint Mary's Road" is "st marys rd ".

// prettier-ignore
const STREET_TYPES = {
  street: 'st', road: 'rd', avenue: 'av', ave: 'av', boulevard: 'blvd', drive: 'dr', lane: 'ln', place: 'pl',
  court: 'ct', square: 'sq', terrace: 'ter', crescent: 'cres', circle: 'cir', highway: 'hwy', parkway: 'pkwy',
  turnpike: 'tpke', trail: 'trl', way: 'way',
};
// prettier-ignore
const SHORT_FORMS = new Map(Object.entries({
  ...STREET_TYPES, saint: 'st', sankt: 'st', sainte: 'ste', fort: 'ft', mount: 'mt',
  north: 'n', south: 's', east: 'e', west: 'w', northeast: 'ne', northwest: 'nw', southeast: 'se', southwest: 'sw',
  first: '1', second: '2', third: '3', fourth: '4', fifth: '5', sixth: '6', seventh: '7', eighth: '8', ninth: '9',
  tenth: '10', theatre: 'theater', centre: 'center', the: '', and: '',
}));
const SHORT_STREET_TYPES = new Set(Object.values(STREET_TYPES));

/** Empty for a word that counts for nothing. */
export const shortForm = (word: string): string =>
  SHORT_FORMS.get(word) ??
  word.replace(/^(\d+)(?:st?|nd?|rd?|th?)$/, '$1').replace(/stra(?:s|ss|sse)?$/, 'str');

export const isStreetType = (word: string): boolean => SHORT_STREET_TYPES.has(shortForm(word));

export const hasDigit = (word: string): boolean => /\d/.test(word);

export const keyOfWords = (words: string[]): string =>
  words.reduce((key, word) => {
    const short = shortForm(word);
    return short ? `${key}${short} ` : key;
  }, '');

/** A full stop parts "St.Louis" and "Oranienstr.25", but not "N.Y.". */
export const placeWords = (text: string): string[] => searchWords(text.replace(/(?<=\p{L}{2})\./gu, ' '));

export const keyOf = (text: string): string => keyOfWords(placeWords(text));

/** How a key can go on where this word was typed last, perhaps in part: "stre" may become "street", which is "st ". */
export function beginningsOf(partWord: string): string[] {
  const typed = SHORT_FORMS.has(partWord) ? partWord : shortForm(partWord);
  const beginnings = new Set([typed]);
  for (const [long, short] of partWord.length > 1 ? SHORT_FORMS : []) {
    if (long.startsWith(partWord) && !short.startsWith(typed)) beginnings.add(short && `${short} `);
  }
  return [...beginnings];
}

/** The prefixes of every key that these words begin, when the last of them may be unfinished. */
export function keyPrefixes(words: string[]): string[] {
  const finished = keyOfWords(words.slice(0, -1));
  return beginningsOf(words.at(-1) ?? '')
    .map((beginning) => finished + beginning)
    .filter(Boolean);
}
