import { keyOf } from '../../places/keys';

const FILLERS = new Set([
  '',
  'a',
  'at',
  'of',
  'in',
  'w',
  'with',
  'live',
  'night',
  'band',
  'trio',
  'quartet',
  'show',
]);

const tellingWords = (name: string) =>
  new Set(
    keyOf(name)
      .split(' ')
      .filter((word) => !FILLERS.has(word)),
  );

/** Most words of the shorter name are in the longer: "Otters" and "The Otters with Mink", but not "Mink Trio" and "Otter Trio". */
export function areAlike(first: string, second: string): boolean {
  if (first === second) return true;
  const [a, b] = [tellingWords(first), tellingWords(second)];
  return [...a].filter((word) => b.has(word)).length > Math.min(a.size, b.size) / 2;
}
