import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { billingOf } from '../../src/media/lettering/billing';
import { FACES, faceFor } from '../../src/media/lettering/faces';
import { drawPoster } from '../../src/media/lettering/poster';
import { typeset } from '../../src/media/lettering/typeset';
import { bodyOf, clientOf, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

test('a flyer is made from a title, drawn when first seen, and follows a new title', async () => {
  const server = await startTestServer();
  const band = await signUp(server, 'band');
  const flyer = bodyOf(await band.post('/media/lettered', { title: 'Open Mic' }));
  expect(flyer).toMatchObject({ lettered: true, width: 1080, height: 1350 });
  expect(bodyOf(await band.post('/media/lettered', { title: ' Open Mic ' }))).toEqual(flyer);
  expect(bodyOf(await band.post('/media/lettered', { title: 'Open Mic', look: 1 })).url).not.toBe(flyer.url);
  expect((await band.post('/media/lettered', { title: 'A' })).body.error.fields.title).toMatch(/at least 3/);

  const widthOf = async (url) => (await sharp((await clientOf(server).get(url)).bytes).metadata()).width;
  expect(await Promise.all([flyer.url, flyer.cardUrl, flyer.url].map(widthOf))).toEqual([1080, 360, 1080]);

  const show = await band.postShow({ title: 'Open Mic', flyerUrl: flyer.url });
  const retitled = bodyOf(await band.patch(`/shows/${show.id}`, { title: 'Closed Mic' }));
  expect(retitled.flyer).toEqual(bodyOf(await band.post('/media/lettered', { title: 'Closed Mic' })));
});

test.each([
  ['Gull w/ Night Bus', 'Gull', 'w/ Night Bus'],
  ['Soul Kitchen: All Vinyl', 'Soul Kitchen', 'All Vinyl'],
  ['Low Tide (Album Release)', 'Low Tide', 'Album Release'],
  ['Dancing with wolves 🐺', 'Dancing with wolves', ''],
  ['The Cellar Presents: Gull + Moth', 'Gull', '+ Moth, presented by The Cellar'],
  ['Past and Present Blues', 'Past and Present Blues', ''],
  ['Old-Time Jam 7:30', 'Old-Time Jam 7:30', ''],
])('"%s" is billed as "%s" over "%s"', (title, headline, support) => {
  expect(billingOf(title)).toEqual({ headline, support });
});

test('a title keeps its own script where a bundled face has it, and is spelled in Latin letters elsewhere', () => {
  for (const title of [
    'ŁÓDŹ',
    'ĐÊM NHẠC',
    'КИНО',
    'ΒΡΑΔΙΑ',
    '東京ジャズ',
    '서울',
    'ليلة',
    'ערב',
    'ดนตรี',
    'संगीत',
  ]) {
    expect(faceFor(title, FACES.narrow).text).toBe(title);
  }
  expect(faceFor('Երևան', FACES.narrow).text).toBe('EREVAN');
});

const titles = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 3, maxLength: 80, size: 'max' }),
  fc.string({ minLength: 3, maxLength: 80, size: 'max' }),
  fc.lorem({ maxCount: 10 }),
  fc.constant('</g><image href="file:///a"/>'),
);

test('any title gives a drawing of shapes alone', () => {
  const ids = fc.nat(0xffffffff).map((number) => number.toString(16).padStart(8, '0'));
  fc.assert(
    fc.property(ids, titles, (id, title) => {
      expect(drawPoster(id, title)).not.toMatch(/NaN|Infinity|<(?!\/|(svg|g|path|rect|circle|polygon) )/);
    }),
    { seed: 5, numRuns: 150 },
  );
});

test('lettering stays inside its box', () => {
  const box = { x: 80, y: 100, width: 920, height: 500 };
  const styles = fc.record({
    face: fc.constantFrom(...Object.values(FACES)),
    align: fc.constantFrom('left', 'centre', 'fill'),
    anchor: fc.constantFrom(0, 1),
  });
  fc.assert(
    fc.property(titles, styles, (title, style) => {
      for (const { x, y, width, height } of typeset(title, box, style).lines) {
        expect(Math.min(x - 80, 1000 - x - width, y - 100, 600 - y - height)).toBeGreaterThan(-0.01);
      }
    }),
    { seed: 5, numRuns: 100 },
  );
});
