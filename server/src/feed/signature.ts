/**
 * A few numbers that rule a show out of a search without reading its text. Each is a set of 32 bits: three for
 * how the show's terms start, at three lengths, and one for its accounts.
 */
export const SIGNATURE_LENGTH = 4;
const STEM_LENGTHS = [1, 2, 4];

function bitOf(text: string, length: number) {
  let hash = 0;
  for (let index = 0; index < length; index++) hash = Math.imul(hash + text.charCodeAt(index), 0x9e3779b1);
  return 1 << (hash >>> 27);
}

const stemBits = (terms: string[], length: number) =>
  terms.reduce((bits, term) => (term.length < length ? bits : bits | bitOf(term, length)), 0);

const accountBits = (ids: string[]) => ids.reduce((bits, id) => bits | bitOf(id, id.length), 0);

export function signatureOf(terms: string, accountIds: string[]): number[] {
  const each = terms.trim().split(' ');
  return [...STEM_LENGTHS.map((length) => stemBits(each, length)), accountBits(accountIds)];
}

/** A match's signature has at least one of these bits in this part. */
export interface SignatureTest {
  part: number;
  bits: number;
}

export function signatureTests(wanted: string[][], followedIds?: Set<string>): SignatureTest[] {
  const tests = wanted.flatMap((choice) => {
    const terms = choice.map((text) => text.trim());
    return STEM_LENGTHS.flatMap((length, part) =>
      terms.every((term) => term.length >= length) ? { part, bits: stemBits(terms, length) } : [],
    );
  });
  if (followedIds) tests.push({ part: STEM_LENGTHS.length, bits: accountBits([...followedIds]) });
  // The later parts rule out more.
  return tests.sort((a, b) => b.part - a.part);
}
