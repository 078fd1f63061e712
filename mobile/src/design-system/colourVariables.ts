// Tailwind's configuration loads this file too, and knows no import aliases.
import { type Palette, PALETTES } from '../../../contract/palette';

const classNameOf = (token: string) => token.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

/** Colour classes read variables, so the same `bg-page` or `text-accent-ink` serves both themes. */
export const COLOUR_CLASSES = Object.fromEntries(
  Object.keys(PALETTES.dark)
    .map(classNameOf)
    .map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

export const colourVariables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(
    Object.entries(palette).map(([token, hex]) => [`--${classNameOf(token)}`, channelsOf(hex)]),
  );
