import { expect, test } from 'vitest';
import { isFree } from './shows';
import { findableWords, searchWords } from './text';

const finds = (query, name) =>
  searchWords(query).every((typed) => findableWords(name).some((word) => word.startsWith(typed)));

test.each([
  ['motorhead', 'Motörhead'],
  ['LODZ', 'Łódź'],
  ['acdc', 'AC/DC'],
  ['ac/dc', 'AC/DC'],
  ['rem', 'R.E.M.'],
  ['r.e.m', 'REM'],
  ["o'malley", 'O’Malley’s'],
  ['olympia', "L'Olympia"],
  ['strasse', 'Große Straße'],
  ['КИНО', 'кино'],
])('"%s" finds "%s"', (query, name) => expect(finds(query, name)).toBe(true));

test('the middle of a word finds nothing', () => expect(finds('head', 'Motörhead')).toBe(false));

test.each([
  ['Free', true],
  ['free entry', true],
  ['$0', true],
  ['No cover', true],
  ['Free before 9, $5 after', false],
  ['$0.50', false],
  ['Freewill offering', false],
  [null, false],
])('the price %s is free: %s', (price, free) => expect(isFree(price)).toBe(free));
