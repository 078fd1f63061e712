import { readdir } from 'node:fs/promises';
import { Mp4OutputFormat } from 'mediabunny';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { beforeEach, expect, test } from 'vitest';
import { storeImage } from '../../src/media/uploads';
import { bodyOf, clientOf, signUp } from '../support/apiClient';
import { solidPng } from '../support/png';
import { startTestServer } from '../support/testServer';
import { POSITION, clip, noise, sidewaysPhoto } from './files';

const MB = 1024 * 1024;
const paddedTo = (bytes, size) => Buffer.concat([bytes], size);
const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

let server, band;
beforeEach(async () => {
  server = await startTestServer();
  band = await signUp(server, 'band');
});

// Every file claims to be a JPEG: only its bytes may count.
const upload = (bytes) => band.upload('/media', bytes, { name: 'flyer.jpg', type: 'image/jpeg' });
const download = async (url) => (await clientOf(server).get(url)).bytes;

test('a photograph is stored upright, smaller and without its position', async () => {
  const photo = await sidewaysPhoto();
  expect(photo.includes(POSITION)).toBe(true);
  const media = bodyOf(await upload(photo));
  expect(media).toMatchObject({ kind: 'image', width: 1600, height: 2133, lettered: false });

  for (const url of [media.url, media.cardUrl]) {
    const stored = await download(url);
    expect(stored.includes(POSITION)).toBe(false);
    const { exif, width } = await sharp(stored).metadata();
    expect(exif).toBeUndefined();
    const [red, , blue] = await sharp(stored)
      .extract({ left: width - 1, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect([red > 240, blue < 15]).toEqual([true, true]);
  }
  const average = thumbHashToAverageRGBA(Buffer.from(media.placeholder, 'base64'));
  expect(average).toMatchObject({ r: expect.closeTo(0.5, 1), g: expect.closeTo(0, 1) });
});

test('images of each kind are taken, and a card stays small however busy the picture', async () => {
  for (const format of ['png', 'webp', 'gif', 'avif'] as const) {
    expect(bodyOf(await upload(await noise(40, 50).toFormat(format).toBuffer()))).toMatchObject({
      width: 40,
      height: 50,
    });
  }
  for (const colours of ['cmyk', 'b-w']) {
    expect((await upload(await noise(40, 50).toColourspace(colours).jpeg().toBuffer())).status).toBe(201);
  }
  const { cardUrl } = bodyOf(await upload(await noise(480, 720).png().toBuffer()));
  expect((await download(cardUrl)).length).toBeLessThanOrEqual(13_000);
  expect((await upload(paddedTo(solidPng(), 10 * MB))).status).toBe(201);
});

test('a video keeps its rotation, loses its position and is served in ranges', async () => {
  const video = await clip(60.2);
  expect(video.includes(POSITION)).toBe(true);
  const media = bodyOf(await upload(video));
  expect(media).toMatchObject({ kind: 'video', width: 360, height: 640, cardUrl: null });

  const stored = await download(media.url);
  expect(stored.includes(POSITION)).toBe(false);
  expect(stored.indexOf('moov')).toBeLessThan(stored.indexOf('mdat'));
  const part = await clientOf(server).call('GET', media.url, { headers: { range: 'bytes=10-109' } });
  expect(part).toMatchObject({ status: 206, headers: { 'content-type': 'video/mp4' } });
  expect(part.bytes).toEqual(stored.subarray(10, 110));
});

test('a file is cached for a year and never runs as a page, but a missing one is not cached', async () => {
  const { url } = bodyOf(await upload(Buffer.concat([solidPng(), Buffer.from('<script>alert(1)</script>')])));
  const served = await clientOf(server).get(url);
  expect(served.text).not.toContain('<script>');
  expect(served.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=31536000, immutable',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; sandbox",
  });
  for (const name of [`${'0'.repeat(32)}.jpg`, `${'0'.repeat(32)}-lettered.webp`, '..%2Fstore.sqlite']) {
    const missing = await clientOf(server).call('GET', `/media/${name}`, {
      headers: { accept: 'text/html' },
    });
    expect(missing).toMatchObject({ status: 404, headers: { 'cache-control': 'no-store' } });
  }
});

test('a bad file is refused with its cause, and leaves nothing behind', async () => {
  const vast = sharp({ create: { width: 9000, height: 9000, channels: 3, background: 'black' } });
  const cases = [
    [Buffer.alloc(0), 422, 'This file is empty'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415, 'not a JPEG, PNG'],
    ['%PDF-1.7', 415, 'not a JPEG, PNG'],
    [firstHalf(await noise(300, 300).jpeg().toBuffer()), 422, 'This image is damaged or cut off'],
    [paddedTo(solidPng(), 10 * MB + 1), 413, 'This image is 10.1 MB, and the limit is 10 MB'],
    [await vast.jpeg({ optimiseCoding: false }).toBuffer(), 422, 'This image has 81 megapixels'],
    [await clip(61), 422, 'This video is 61 seconds long, and the limit is 60 seconds'],
    [
      firstHalf(await clip(20, new Mp4OutputFormat({ fastStart: 'in-memory' }))),
      422,
      'This video is damaged',
    ],
    [firstHalf(await clip(20, new Mp4OutputFormat({ fastStart: false }))), 422, 'This video is damaged'],
    [paddedTo(await clip(1), 50 * MB + 1), 413, '50 MB for a video'],
    [Buffer.alloc(60 * MB), 413, '50 MB for a video'],
  ];
  for (const [bytes, status, cause] of cases) {
    const answer = await upload(bytes);
    expect([answer.status, answer.body.error?.fields.file]).toEqual([
      status,
      expect.stringContaining(String(cause)),
    ]);
  }
  expect(await readdir(server.context.settings.mediaDir, { recursive: true })).toEqual(['incoming']);
});

test('a request that holds no whole file says so', async () => {
  expect((await band.post('/media', {})).body.error.fields.file).toMatch(/as the field "file"/);
  const body = Buffer.from(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf a fi',
  );
  const cutOff = await band.call('POST', '/media', {
    body,
    headers: { 'content-type': 'multipart/form-data; boundary=b' },
  });
  expect([cutOff.status, cutOff.body.error.fields.file]).toEqual([422, expect.stringContaining('cut off')]);
});

test('bytes from elsewhere are stored only if they are an image', async () => {
  const { url } = await storeImage(server.context, band.id, solidPng());
  expect((await band.postShow({ flyerUrl: url })).flyer.width).toBe(160);
  await expect(storeImage(server.context, band.id, await clip(1))).rejects.toMatchObject({ status: 415 });
});

test('nobody attaches the upload of another', async () => {
  const theirs = await (await signUp(server, 'band')).uploadFlyer();
  for (const fields of [{ flyerUrl: theirs }, { mediaUrls: [theirs] }]) {
    const answer = await band.post('/shows', await band.showFields(fields));
    expect(Object.keys(answer.body.error.fields)).toEqual(Object.keys(fields));
  }
});
