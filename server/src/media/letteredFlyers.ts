import { createHash } from 'node:crypto';
import { rgbaToThumbHash } from 'thumbhash';
import type { Media } from '@contract/media';
import type { Scope, Work } from '../context';
import { batchesOf } from '../db/batches';
import { fullUrlOf, letteredIdOf, letteredUrl, mediaOf } from './addresses';
import { keepPicture } from './files';
import { FLYER, INK_SETS, designOf } from './lettering/design';
import type { MediaRow } from './tables';

function plainPlaceholder(colour: string) {
  const pixels = Buffer.from(`${colour.slice(1)}FF`.repeat(16 * 20), 'hex');
  return Buffer.from(rgbaToThumbHash(16, 20, pixels)).toString('base64');
}

const PLACEHOLDERS = new Map(INK_SETS.map((inks) => [inks, plainPlaceholder(inks.ground)]));

function rowFor(title: string, look: number, now: number): MediaRow & { title: string } {
  const id = createHash('sha256').update(`${look} ${title}`).digest('hex').slice(0, 32);
  const placeholder = PLACEHOLDERS.get(designOf(id).inks) ?? null;
  return {
    url: letteredUrl(id),
    ownerId: null,
    kind: 'image',
    placeholder,
    ...FLYER,
    title,
    unusedSince: now,
  };
}

/** Only rows are written here; a picture is drawn when it is first asked for. */
async function record({ db, now }: Work, rows: MediaRow[]) {
  for await (const batch of batchesOf(rows)) {
    await db
      .insertInto('media')
      .values(batch)
      .onConflict((known) =>
        known.column('url').doUpdateSet({ unusedSince: now() }).where('media.unusedSince', 'is not', null),
      )
      .execute();
  }
}

export async function letteredFlyer(work: Work, title: string, look = 0): Promise<Media> {
  const row = rowFor(title, look, work.now());
  await record(work, [row]);
  return mediaOf(row);
}

export async function letteredFlyers(work: Work, titles: string[]): Promise<Map<string, Media>> {
  const rows = [...new Set(titles)].map((title) => rowFor(title, 0, work.now()));
  await record(work, rows);
  return new Map(rows.map((row) => [row.title, mediaOf(row)]));
}

async function draw({ db, settings }: Scope, url: string) {
  const row = await db.selectFrom('media').select('title').where('url', '=', url).executeTakeFirst();
  if (!row?.title) return false;
  const [{ drawPoster }, { pictureOfDrawing }] = await Promise.all([
    import('./lettering/poster'),
    import('./pictures'),
  ]);
  await keepPicture(settings.mediaDir, url, await pictureOfDrawing(drawPoster(letteredIdOf(url), row.title)));
  return true;
}

/** Gives a function that draws the lettered flyer at an address, if there is one. Requests share a drawing. */
export function createFlyerPress(scope: Scope): (url: string) => Promise<boolean> {
  const underWay = new Map<string, Promise<boolean>>();
  return (wanted) => {
    const url = fullUrlOf(wanted);
    const drawing = underWay.get(url) ?? draw(scope, url).finally(() => underWay.delete(url));
    underWay.set(url, drawing);
    return drawing;
  };
}
