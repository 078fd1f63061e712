import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import { create } from 'fontkit';
import type { Font } from 'fontkit';

export interface Face {
  family: string;
  subsets: string[];
  capitals: boolean;
}

const face = (family: string, capitals: boolean, ...scripts: string[]): Face => ({
  family,
  subsets: ['latin', 'latin-ext', ...scripts],
  capitals,
});

export const FACES = {
  narrow: face('anton', true, 'vietnamese'),
  wide: face('dela-gothic-one', true, 'vietnamese', 'cyrillic', 'greek', 'japanese'),
  slab: face('alfa-slab-one', true, 'vietnamese'),
  swash: face('shrikhand', false, 'gujarati'),
  didone: face('abril-fatface', false),
  plain: face('secular-one', true, 'hebrew'),
};

const STAND_INS = [
  FACES.plain,
  face('lalezar', false, 'arabic'),
  face('chonburi', false, 'thai'),
  face('yatra-one', false, 'devanagari'),
  FACES.wide,
  { family: 'black-han-sans', subsets: ['latin', 'korean'], capitals: true },
];

const packages = createRequire(import.meta.url);
const openFonts = new Map<string, Font>();

function fontOf(family: string, subset: string): Font {
  const file = `@fontsource/${family}/files/${family}-${subset}-400-normal.woff`;
  const font = openFonts.get(file) ?? create(readFileSync(packages.resolve(file)));
  if (!('layout' in font)) throw new Error(`${file} holds more than one font`);
  openFonts.set(file, font);
  return font;
}

export function fontWith({ family, subsets }: Face, character: string): Font | undefined {
  const code = character.codePointAt(0) ?? 0;
  const subset = subsets.find((name) => fontOf(family, name).hasGlyphForCodePoint(code));
  return subset ? fontOf(family, subset) : undefined;
}

// Greek capitals drop their accents; its rules leave every other script as usual.
const spelledIn = ({ capitals }: Face, text: string) =>
  (capitals ? text.toLocaleUpperCase('el') : text).normalize();

/** The wanted face if it has every letter, else one that has; failing that, the text in Latin letters. */
export function faceFor(text: string, wanted: Face): { face: Face; text: string } {
  const face = [wanted, ...STAND_INS].find((candidate) =>
    [...spelledIn(candidate, text)].every((character) => fontWith(candidate, character)),
  );
  if (face) return { face, text: spelledIn(face, text) };
  return { face: wanted, text: spelledIn(wanted, anyAscii(text)) };
}
