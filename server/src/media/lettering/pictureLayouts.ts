import { pickFrom } from '../../chance';
import { caption } from './billing';
import type { Layout } from './billing';
import { FLYER } from './design';
import { FACES } from './faces';
import {
  MIDDLE,
  around,
  between,
  circle,
  faded,
  filled,
  inTurn,
  moved,
  outlined,
  polygon,
  rect,
  star,
  times,
  turned,
} from './shapes';
import type { Point } from './shapes';

/** Everything below a curve that runs across the flyer. */
const landBelow = (heightAt: (x: number) => number) =>
  polygon([
    ...times(187, (step): Point => [step * 6 - 18, heightAt(step * 6 - 18)]),
    [1100, 1400],
    [-20, 1400],
  ]);

const sundown: Layout = (billing, inks, chance) => {
  const sun: Point = [MIDDLE, 1130];
  const drift = chance() * 6;
  const beams = times(13, (index) => {
    const turn = (index - 6) / 28;
    return polygon([
      around(sun, 325, turn - 0.011),
      around(sun, index % 2 ? 400 : 460, turn),
      around(sun, 325, turn + 0.011),
    ]);
  });
  return [
    filled(inks.warm, ...beams, circle(sun, 300)),
    filled(inks.loud, circle(sun, 220)),
    ...times(5, (index) =>
      filled(
        inTurn([inks.ground, inks.cool, inks.ink, inks.cool], index),
        landBelow((x) => 1085 + index * 54 + 16 * Math.sin(x / 42 + drift + index)),
      ),
    ),
    caption(billing, inks, between(80, 620), {
      face: FACES.swash,
      align: 'centre',
      anchor: 0.5,
      leading: 0.03,
    }),
  ];
};

const TILE = 270;
const TILE_SHAPES = [
  '<path d="M0 0H270A270 270 0 0 1 0 270Z"/>',
  '<path d="M0 0A135 135 0 0 0 270 0ZM0 135A135 135 0 0 0 270 135Z"/>',
  '<path d="M0 0A270 270 0 0 1 270 270A270 270 0 0 1 0 0Z"/>',
  '<path d="M0 0H270L0 270Z"/>',
  circle([135, 135], 108),
  times(3, (index) => rect({ x: 0, y: index * 90, width: TILE, height: 45 })).join(''),
] as const;

const tiles: Layout = (billing, inks, chance) => {
  const colours: [string, ...string[]] = [inks.loud, inks.warm, inks.cool, inks.ink];
  const tilesOnTop = chance() < 0.5;
  return [
    ...times(8, (index) => {
      const row = Math.floor(index / 4);
      const shade = index + row * 2;
      const shape = turned(90 * Math.floor(chance() * 4), [135, 135], pickFrom(chance, TILE_SHAPES));
      return moved(
        [(index % 4) * TILE, (row + (tilesOnTop ? 0 : 3)) * TILE],
        filled(inTurn(colours, shade), rect({ x: 0, y: 0, width: TILE, height: TILE })) +
          filled(chance() < 0.5 ? inks.ground : inTurn(colours, shade + 2), shape),
      );
    }),
    caption(billing, inks, tilesOnTop ? between(620, 1270) : between(80, 730), {
      face: pickFrom(chance, [FACES.narrow, FACES.wide]),
      align: 'left',
      anchor: tilesOnTop ? 1 : 0,
      largest: 520,
    }),
  ];
};

const soundWaves: Layout = (billing, inks, chance) => {
  const phase = chance() * 6;
  const bars = times(15, (index) => {
    const reach = 50 + 190 * Math.abs(Math.sin(index * 0.45 + phase)) * (0.55 + 0.45 * chance());
    return filled(
      inTurn([inks.loud, inks.warm, inks.cool], index),
      rect({ x: 80 + index * 62.5, y: 1030 - reach, width: 45, height: 2 * reach }, 22),
    );
  });
  return [
    ...bars,
    caption(billing, inks, between(80, 740), { face: FACES.wide, align: 'fill', anchor: 0.5, leading: 0.18 }),
  ];
};

const moonrise: Layout = (billing, inks, chance) => {
  const moon: Point = [300 + chance() * 480, 880];
  const sparks = times(9, (index) =>
    star([60 + index * 120, 700 + chance() * 210], 12 + chance() * 18, 4, 0.3),
  );
  const hills = times(3, (index) => {
    const phase = chance() * 6;
    const ridge = (x: number) =>
      1020 + index * 110 + 46 * Math.sin(x / 170 + phase) + 16 * Math.sin(x / 63 + phase * 3);
    return filled(inTurn([inks.loud, inks.cool, inks.ink], index), landBelow(ridge));
  });
  return [
    filled(inks.ink, ...sparks),
    faded(0.3, filled(inks.warm, circle(moon, 215))),
    filled(inks.warm, circle(moon, 175)),
    ...hills,
    outlined(inks.ground, 80, rect(between(0, FLYER.height, 0))),
    outlined(inks.ink, 6, rect(between(40, FLYER.height - 40, 40))),
    caption(billing, inks, between(110, 630, 110), {
      face: FACES.didone,
      align: 'centre',
      anchor: 0.5,
      leading: 0.06,
    }),
  ];
};

/** Posters with a scene or a pattern above or below the lettering. */
export const PICTURE_LAYOUTS = [sundown, tiles, soundWaves, moonrise] as const;
