import { expect, test } from 'vitest';
import { PALETTES } from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(PALETTES))('text in the %s theme keeps a contrast of 4.5', (_name, palette) => {
  const texts = ['ink', 'secondary', 'muted', 'accentInk', 'info', 'warning', 'danger', 'violet'];
  const pairs = texts.flatMap((text) => ['page', 'raised', 'chip'].map((surface) => [text, surface]));
  const faint = [...pairs, ['onAccent', 'accent']].filter(
    ([text, surface]) => contrast(palette[text], palette[surface]) < 4.5,
  );
  expect(faint).toEqual([]);
});
