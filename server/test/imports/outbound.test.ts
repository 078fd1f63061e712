import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '@contract/time';
import { fetchOutside } from '../../src/imports/outbound';
import { solidPng } from '../support/png';
import { ALLOW_LOOPBACK, startSite } from './loopbackSite';
import { NOTHING, startVenue } from './scene';
import { calendar, event } from './steps';

async function siteFor(options = {}) {
  const site = await startSite(options);
  onTestFinished(site.close);
  return site;
}

describe('the outbound client', () => {
  const fetching = (url, errand = {}, fetchAllow = ['127.0.0.1']) =>
    fetchOutside({ fetchAllow }, { url, mostBytes: 1024 * 1024, allowsHttp: true, ...errand });
  const redirectTo = (location) => (_request, response) => response.writeHead(302, { location }).end();

  test('refuses a private address by default, by number or by name', async () => {
    const [site, secure] = [await siteFor(), await siteFor({ isSecure: true })];
    for (const url of [site.url, secure.url, site.url.replace('127.0.0.1', 'localhost')]) {
      await expect(fetching(url, {}, [])).rejects.toThrow('not on the public internet');
    }
    expect([...site.requests, ...secure.requests]).toEqual([]);
  });

  test('follows a redirect, and holds it to the same rule', async () => {
    const [first, second] = [await siteFor(), await siteFor()];
    second.serve('arrived');
    first.answer = redirectTo(second.url);
    expect(String((await fetching(first.url)).bytes)).toBe('arrived');

    const allowed = ['127.0.0.1'];
    first.answer = (...exchange) => allowed.pop() && redirectTo(second.url)(...exchange);
    await expect(fetching(first.url, {}, allowed)).rejects.toThrow('not on the public internet');
    expect(second.requests).toHaveLength(1);
  });

  test('gives up on a loop, a trickle and an answer that unpacks too large', async () => {
    const site = await siteFor();
    site.answer = redirectTo('/again');
    await expect(fetching(site.url)).rejects.toThrow('redirects too many times');
    site.answer = (_request, response) => response.write('B');
    await expect(fetching(site.url, { timeLimitMs: 200 })).rejects.toThrow('took too long');
    site.answer = (_request, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(20_000_000)));
    await expect(fetching(site.url)).rejects.toThrow('larger than 1 MB');
  });

  test('wants https where it is told to, with a certificate that it trusts', async () => {
    await expect(fetching((await siteFor()).url, { allowsHttp: false })).rejects.toThrow('https://');
    await expect(fetching((await siteFor({ isSecure: true })).url)).rejects.toThrow('certificate');
  });
});

describe('images that a file links to', () => {
  async function startPictured(env = ALLOW_LOOPBACK) {
    const [{ server, venue }, site] = [await startVenue(env), await siteFor()];
    const fileWith = (name) =>
      calendar(
        event(
          'w',
          'Jam',
          '2027-03-17T19:00',
          'RRULE:FREQ=WEEKLY;COUNT=2',
          `ATTACH;FMTTYPE=image/png:${site.url}/${name}`,
        ),
      );
    site.serve(solidPng({ width: 160 }));
    await venue.bring(fileWith('jam.png'));
    async function flyersAfter(ms) {
      server.advanceClock(ms);
      await server.runJobs();
      return (await venue.shows()).map(({ flyer }) => (flyer.lettered ? 'lettered' : flyer.width));
    }
    return { server, venue, site, fileWith, flyersAfter };
  }

  test('are fetched once for a series, also after a restart', async () => {
    const { server, venue, site, fileWith, flyersAfter } = await startPictured();
    await server.restart();

    expect(await flyersAfter(0)).toEqual([160, 160]);
    expect(await venue.bring(fileWith('jam.png'))).toEqual(NOTHING);
    await flyersAfter(HOUR_MS);
    expect(site.requests).toHaveLength(1);
  });

  test('follow the file, but never replace the owner’s own flyer', async () => {
    const { venue, site, fileWith, flyersAfter } = await startPictured();
    await flyersAfter(0);
    await venue.patch(`/shows/${(await venue.shows())[0].id}`, {
      flyerUrl: await venue.uploadFlyer(solidPng({ width: 100 })),
    });
    site.serve(solidPng({ width: 180 }));
    await venue.bring(fileWith('new.png'));

    expect(await flyersAfter(HOUR_MS)).toEqual([100, 180]);
  });

  test('are tried again after an outage, but not when they are no image', async () => {
    const { site, flyersAfter } = await startPictured();
    site.answer = (_request, response) => response.writeHead(503).end();
    await flyersAfter(0);
    site.serve('<html>Not here</html>');
    await flyersAfter(HOUR_MS);

    expect(await flyersAfter(DAY_MS)).toEqual(['lettered', 'lettered']);
    expect(site.requests).toHaveLength(2);
  });

  test('are not fetched from a private address under default settings', async () => {
    const { site, flyersAfter } = await startPictured({});

    expect(await flyersAfter(0)).toEqual(['lettered', 'lettered']);
    expect(site.requests).toEqual([]);
  });
});
