import { pickFrom } from '../../chance';
import { billingOf } from './billing';
import { FLYER, designOf } from './design';
import { INSTRUMENT_LAYOUTS } from './instrumentLayouts';
import { PICTURE_LAYOUTS } from './pictureLayouts';
import { between, filled, rect } from './shapes';
import { TYPE_LAYOUTS } from './typeLayouts';

/** A poster for the title, as SVG that needs no font. */
export function drawPoster(id: string, title: string): string {
  const { inks, chance } = designOf(id);
  const layout = pickFrom(chance, [...TYPE_LAYOUTS, ...PICTURE_LAYOUTS, ...INSTRUMENT_LAYOUTS]);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${FLYER.width}" height="${FLYER.height}" fill="none">`,
    filled(inks.ground, rect(between(0, FLYER.height, 0))),
    ...layout(billingOf(title), inks, chance),
    '</svg>',
  ].join('');
}
