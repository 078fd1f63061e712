// Unicode gives these letters no decomposition, so stripping accents leaves them as they are.
const PLAIN_SPELLING: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};
const UNUSUAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLING).join('')}]`, 'g');
const WORD_BREAKS = /[^\p{L}\p{N}\p{M}]+/u;
const JOINERS = /['‘’ʻʼ`.]/g;

const foldLetters = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNUSUAL_LETTERS, (letter) => PLAIN_SPELLING[letter] ?? letter);

const splitWords = (text: string) => text.split(WORD_BREAKS).filter(Boolean);

/** The words of a text without case, accents or punctuation: "St. Mary's Café" is st, marys, cafe. */
export const searchWords = (text: string): string[] => splitWords(foldLetters(text).replace(JOINERS, ''));

export const foldText = (text: string): string => searchWords(text).join(' ');

/** Every word by which a name is found: "AC/DC" by ac, dc and acdc; "L'Olympia" by olympia too. */
export function findableWords(name: string): string[] {
  const words = new Set<string>();
  for (const token of foldLetters(name).split(/\s+/)) {
    const parts = splitWords(token);
    for (const word of [...parts, parts.join(''), ...splitWords(token.replace(JOINERS, ''))]) words.add(word);
  }
  words.delete('');
  return [...words];
}
