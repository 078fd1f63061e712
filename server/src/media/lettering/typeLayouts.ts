import { setBilling, setSupport } from './billing';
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
  padded,
  polygon,
  rect,
  star,
  times,
  turned,
} from './shapes';
import type { Point } from './shapes';
import { typeset } from './typeset';

const CENTRE: Point = [MIDDLE, FLYER.height / 2];

const letterpress: Layout = (billing, { ink, loud, warm, cool }) => {
  const { headline, support } = setBilling(billing, between(190, 1160), {
    face: FACES.narrow,
    align: 'fill',
    anchor: 0.5,
    largest: 620,
    leading: 0.12,
  });
  const starredRule = (y: number) =>
    [
      filled(
        ink,
        rect({ x: 80, y: y - 6, width: 290, height: 12 }),
        rect({ x: 710, y: y - 6, width: 290, height: 12 }),
      ),
      filled(loud, ...times(3, (index) => star([MIDDLE + (index - 1) * 100, y + 3], 38))),
    ].join('');
  // Bands take up whatever room a short title leaves.
  const bands = (from: number, direction: number) =>
    times(8, (index) => {
      const y = from + direction * index * 76;
      return filled(inTurn([warm, loud, cool], index), rect(between(y - 28, y + 28, 0)));
    });
  const bottom = billing.support ? support.bottom : headline.bottom;
  return [
    ...bands(headline.top - 185, -1),
    ...bands(bottom + 185, 1),
    starredRule(headline.top - 80),
    ...headline.lines.map((line, index) => filled(inTurn([ink, loud], index), line.svg)),
    filled(ink, support.svg),
    starredRule(bottom + 80),
  ];
};

const bigTop: Layout = (billing, { ground, ink, loud, warm }) => {
  const { headline, support } = setBilling(billing, between(270, 1080, 120), {
    face: FACES.slab,
    align: 'fill',
    anchor: 0.5,
    largest: 300,
    leading: 0.24,
  });
  const rays = times(18, (index) =>
    polygon([CENTRE, around(CENTRE, 1000, index / 18), around(CENTRE, 1000, (index + 0.5) / 18)]),
  );
  const bulbs = [
    ...times(12, (index) => [36, 1314].map((y) => circle([36 + index * 91.6, y], 15))),
    ...times(15, (index) => [36, 1044].map((x) => circle([x, 36 + index * 91.3], 15))),
  ].flat();
  const stars = (y: number) =>
    times(3, (index) => star([MIDDLE + (index - 1) * 130, y], index === 1 ? 58 : 36));
  return [
    faded(0.24, filled(warm, ...rays)),
    outlined(loud, 144, rect(between(0, FLYER.height, 0))),
    filled(ground, ...bulbs),
    turned(
      -5,
      CENTRE,
      filled(
        loud,
        ...stars(headline.top - 95),
        ...stars((billing.support ? support : headline).bottom + 105),
      ),
      ...headline.lines.flatMap((line) =>
        times(4, (step) =>
          filled(warm, moved([(line.height * (step + 1)) / 70, (line.height * (step + 1)) / 70], line.svg)),
        ),
      ),
      filled(ink, headline.svg, support.svg),
    ),
  ];
};

const BOLT: Point[] = [
  [640, -40],
  [120, 740],
  [470, 740],
  [330, 1400],
  [990, 500],
  [620, 500],
  [960, -40],
];

const pasteUp: Layout = (billing, { ground, ink, loud, warm, cool }, chance) => {
  const headline = typeset(billing.headline, between(150, billing.support ? 1020 : 1200, 130), {
    face: FACES.narrow,
    align: 'centre',
    anchor: 0.5,
    largest: 380,
    leading: 0.3,
  });
  const support = setSupport(
    billing.support,
    between(headline.bottom + 100, headline.bottom + 240, 130),
    'centre',
    0,
  );
  const dots = times(31, (row) =>
    times(25, (column) => circle([column * 46 + (row % 2) * 23, row * 46], 2 + row * 0.62)),
  );
  const strips = headline.lines.map((line, index) =>
    turned(
      (index % 2 ? 1 : -1) * (1 + chance() * 2),
      [MIDDLE, line.y],
      filled(inTurn([ink, loud], index), rect(padded(line, line.height * 0.16))),
      filled(ground, line.svg),
    ),
  );
  return [
    filled(cool, ...dots.flat()),
    filled(warm, polygon(BOLT)),
    ...strips,
    filled(ground, ...support.lines.map((line) => rect(padded(line, 22)))),
    filled(ink, support.svg),
  ];
};

const ripples: Layout = (billing, { ground, ink, loud, warm, cool }, chance) => {
  const lobes = 7 + Math.floor(chance() * 5);
  const ring = (radius: number, twist: number) =>
    polygon(
      times(360, (degree) =>
        around(CENTRE, radius + 22 * Math.sin((degree * lobes * Math.PI) / 180 + twist), degree / 360),
      ),
    );
  const { headline, support } = setBilling(billing, between(385, 965, 140), {
    face: FACES.swash,
    align: 'centre',
    anchor: 0.5,
    largest: 320,
    leading: 0.03,
  });
  return [
    ...times(8, (index) =>
      filled(inTurn([ink, cool, loud, warm], index), ring(930 - index * 50, index * 0.5)),
    ),
    filled(ground, ring(530, 4)),
    turned(-6, CENTRE, filled(ink, headline.svg), filled(loud, support.svg)),
  ];
};

/** Posters on which the lettering is the picture. */
export const TYPE_LAYOUTS = [letterpress, bigTop, pasteUp, ripples] as const;
