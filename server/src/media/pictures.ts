import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { MEDIA_LIMITS } from '@contract/media';
import { invalid } from '../http/failure';
import { unsupported } from './refusals';

// Files from outside are always read from disk, so only the server's own drawings reach the SVG reader.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif', 'Uhdr', 'SvgBuffer'].map(
    (name) => `VipsForeignLoad${name}`,
  ),
});
sharp.cache(false);

/** A page of twenty cards and its data must fit in the 300 KB that the feed's first screen may weigh. */
const CARD_BYTES = 13_000;
const CARD_STEPS = [
  { width: 360, quality: 68 },
  { width: 340, quality: 45 },
  { width: 300, quality: 35 },
  { width: 220, quality: 30 },
  { width: 140, quality: 30 },
] as const;

export interface Picture {
  full: Buffer;
  card: Buffer;
  placeholder: string;
  width: number;
  height: number;
}

const shrunk = (image: Sharp, size: { width: number; height: number }) =>
  image.resize({ ...size, fit: 'inside', withoutEnlargement: true });

const cardBox = (width: number) => ({ width, height: width * 1.5 });

async function cardCopyOf(small: Sharp) {
  let card: Buffer = Buffer.alloc(0);
  for (const { width, quality } of CARD_STEPS) {
    card = await shrunk(small.clone(), cardBox(width)).webp({ quality, effort: 2 }).toBuffer();
    if (card.length <= CARD_BYTES) break;
  }
  return card;
}

const pixelsOf = (image: Sharp) => image.raw().toBuffer({ resolveWithObject: true });

async function placeholderOf(small: Sharp) {
  const { data, info } = await pixelsOf(shrunk(small.clone(), { width: 32, height: 32 }).ensureAlpha());
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Encoding anew leaves all metadata behind, the position with it. */
async function copiesOf(image: Sharp): Promise<Picture> {
  const { data: full, info } = await shrunk(image.autoOrient(), MEDIA_LIMITS.storedSize)
    .flatten({ background: 'white' })
    // Full colour resolution keeps small coloured lettering sharp.
    .jpeg({ quality: 82, chromaSubsampling: '4:4:4' })
    .toBuffer({ resolveWithObject: true });
  const pixels = await pixelsOf(shrunk(sharp(full), cardBox(CARD_STEPS[0].width)));
  const small = sharp(pixels.data, { raw: pixels.info });
  const [card, placeholder] = await Promise.all([cardCopyOf(small), placeholderOf(small)]);
  return { full, card, placeholder, width: info.width, height: info.height };
}

export const pictureOfDrawing = (svg: string): Promise<Picture> => copiesOf(sharp(Buffer.from(svg)));

/** Reads only the header. Gives the step that decodes the picture, or nothing if the file is not one. */
export async function openPicture(path: string): Promise<(() => Promise<Picture>) | undefined> {
  const image = sharp(path, { failOn: 'truncated', limitInputPixels: false });
  const header = await image.metadata().catch(() => undefined);
  if (!header) return undefined;
  if (header.compression === 'hevc')
    throw unsupported('HEIC images cannot be read here. Save it as a JPEG first');

  const megapixels = Math.ceil((header.width * header.height) / 1e6);
  if (megapixels > MEDIA_LIMITS.megapixels) {
    throw invalid({
      file: `This image has ${megapixels} megapixels, and the limit is ${MEDIA_LIMITS.megapixels}`,
    });
  }
  return () =>
    copiesOf(image).catch(() => {
      throw invalid({ file: 'This image is damaged or cut off' });
    });
}
