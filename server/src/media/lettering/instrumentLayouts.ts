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
  outlined,
  polygon,
  rect,
  times,
  turned,
} from './shapes';
import type { Point } from './shapes';

const EBONY = '#121014';
const IVORY = '#FFFBF0';

const record: Layout = (billing, inks, chance) => {
  const spindle: Point = [pickFrom(chance, [380, 700]), 330];
  const gleam = (turn: number) =>
    polygon([
      spindle,
      around(spindle, 405, turn),
      around(spindle, 405, turn + 0.04),
      around(spindle, 405, turn + 0.08),
    ]);
  return [
    ...times(3, (index) =>
      filled(
        inTurn([inks.cool, inks.warm, inks.loud], index),
        rect(between(index * 170, index * 170 + 171, 0)),
      ),
    ),
    outlined(inks.ink, 8, filled(EBONY, circle(spindle, 420))),
    faded(0.2, outlined(IVORY, 3, ...times(11, (index) => circle(spindle, 190 + index * 20)))),
    faded(0.14, filled(IVORY, gleam(0.1), gleam(0.6))),
    filled(inks.warm, circle(spindle, 150)),
    outlined(EBONY, 5, circle(spindle, 118)),
    filled(EBONY, circle(spindle, 16)),
    caption(billing, inks, between(800, 1270), { face: FACES.wide, align: 'left', anchor: 1, leading: 0.16 }),
  ];
};

const keyboard: Layout = (billing, inks, chance) => {
  const keys = times(12, (index) => {
    const colour = chance() < 0.4 ? pickFrom(chance, [inks.loud, inks.warm, inks.cool]) : IVORY;
    return filled(
      colour,
      rect({ x: index * 130 - 240, y: -200, width: 130, height: 690 + chance() * 60 }, 18),
    );
  });
  const sharps = [1, 2, 4, 5, 6, 8, 9, 11].map((index) =>
    rect({ x: index * 130 - 278, y: -200, width: 76, height: 510 }, 10),
  );
  return [
    turned(pickFrom(chance, [-9, 9]), [MIDDLE, 300], outlined(EBONY, 8, ...keys), filled(EBONY, ...sharps)),
    caption(billing, inks, between(700, 1270), {
      face: FACES.didone,
      align: 'left',
      anchor: 1,
      leading: 0.06,
    }),
  ];
};

const speakers: Layout = (billing, inks) => {
  const cone = (centre: Point, radius: number) =>
    filled(EBONY, circle(centre, radius)) +
    outlined(IVORY, radius / 22, circle(centre, radius * 0.82), circle(centre, radius * 0.6)) +
    filled(IVORY, circle(centre, radius * 0.26));
  const cabinet = (x: number, width: number, height: number, colour: string) =>
    filled(colour, rect({ x, y: FLYER.height - height, width, height: height + 30 }, 24)) +
    cone([x + width / 2, FLYER.height - width * 0.48], width * 0.4) +
    [0.3, 0.7]
      .map((across) => cone([x + width * across, FLYER.height - height + width * 0.24], width * 0.14))
      .join('');
  return [
    cabinet(60, 280, 385, inks.cool),
    cabinet(355, 370, 510, inks.loud),
    cabinet(740, 280, 385, inks.warm),
    caption(billing, inks, between(80, 770), {
      face: FACES.narrow,
      align: 'fill',
      anchor: 0.5,
      largest: 560,
    }),
  ];
};

const GUITAR_BODY =
  '<path d="M-40 800C120 700 260 790 340 835S470 830 560 835C740 850 740 1250 560 1265C470 1270 420 1220 340 1265S120 1400 -40 1300C-200 1200 -200 900 -40 800Z"/>';

const guitar: Layout = (billing, inks) => {
  const hole: Point = [420, 1050];
  return [
    turned(
      -13,
      hole,
      outlined(inks.cool, 130, GUITAR_BODY),
      outlined(inks.loud, 64, GUITAR_BODY),
      filled(inks.warm, GUITAR_BODY),
      outlined(EBONY, 7, circle(hole, 122)),
      filled(
        EBONY,
        circle(hole, 100),
        rect({ x: 500, y: 992, width: 700, height: 116 }),
        rect({ x: 110, y: 940, width: 52, height: 220 }, 14),
      ),
      filled(
        inks.warm,
        ...times(9, (fret) => rect({ x: 560 + fret * (48 + fret * 2.5), y: 992, width: 6, height: 116 })),
      ),
      filled(IVORY, ...times(6, (string) => rect({ x: 132, y: 1003 + string * 18, width: 1100, height: 4 }))),
    ),
    caption(billing, inks, between(80, 650), { face: FACES.slab, align: 'left', anchor: 0, leading: 0.14 }),
  ];
};

const microphone: Layout = (billing, inks) => {
  const head: Point = [MIDDLE, 1090];
  const slots = times(6, (row) =>
    [410, 570].map((x) => rect({ x, y: 950 + row * 42, width: 100, height: 18 }, 9)),
  );
  return [
    ...[inks.cool, inks.loud, inks.warm].map((colour, index) =>
      filled(colour, circle([MIDDLE, 1350], 620 - index * 110)),
    ),
    turned(
      -10,
      head,
      filled(EBONY, rect({ x: 515, y: 1200, width: 50, height: 220 })),
      outlined(EBONY, 22, '<path d="M365 1080V1120A175 175 0 0 0 715 1120V1080"/>'),
      outlined(EBONY, 16, filled(IVORY, rect({ x: 410, y: 840, width: 260, height: 410 }, 110))),
      filled(EBONY, ...slots.flat()),
    ),
    caption(billing, inks, between(80, 680), {
      face: FACES.narrow,
      align: 'fill',
      anchor: 0.5,
      largest: 560,
    }),
  ];
};

export const INSTRUMENT_LAYOUTS = [record, keyboard, speakers, guitar, microphone] as const;
