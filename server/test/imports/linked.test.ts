import tls from 'node:tls';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '@contract/time';
import { bodyOf, signUp } from '../support/apiClient';
import { startServerProcess } from '../support/serverProcess';
import { ALLOW_LOOPBACK, startSite } from './loopbackSite';
import { startVenue } from './scene';
import { calendar, event, signUpVenue } from './steps';

const LINK = '/me/linked-calendar';
const OTTERS = event('a', 'Otters', '2027-03-12T20:00');
const HERONS = event('b', 'Herons', '2027-03-13T21:00');

async function startTrustedSite() {
  const site = await startSite({ isSecure: true });
  const { connect } = tls;
  const trusting = vi
    .spyOn(tls, 'connect')
    .mockImplementation((options) => connect({ ...options, ca: site.cert }));
  onTestFinished(() => trusting.mockRestore());
  onTestFinished(site.close);
  return site;
}

async function startLinked(file = calendar(OTTERS), { applies = true, choices = {} } = {}) {
  const [{ server, venue }, site] = [await startVenue(ALLOW_LOOPBACK), await startTrustedSite()];
  site.serve(file);
  const preview = bodyOf(await venue.put(LINK, { url: `${site.url.replace('https', 'webcal')}/hush.ics` }));
  if (applies) await venue.apply(preview, choices);
  async function later(ms = HOUR_MS) {
    server.advanceClock(ms);
    await server.runJobs();
    return bodyOf(await venue.get(LINK)).link;
  }
  return { server, venue, site, later };
}

test('nothing is fetched again or published before the first preview is applied', async () => {
  const { venue, site, later } = await startLinked(calendar(OTTERS), { applies: false });
  await venue.patch(LINK, { publishesNew: true });

  expect(await later()).toMatchObject({ isActive: false });
  expect([site.requests.length, await venue.shows()]).toEqual([1, []]);
});

test('changes are followed across a restart, while new entries wait for one tap', async () => {
  const { server, venue, site, later } = await startLinked();
  site.serve(calendar(event('a', 'Otters', '2027-03-12T21:30'), HERONS));
  await server.restart();

  expect(await later()).toMatchObject({ failure: null, waiting: { fresh: 1, missing: 0 } });
  expect(await venue.listing()).toEqual(['2027-03-12T21:30 Otters']);
  expect((await venue.post(`${LINK}/publish`)).body.link.waiting.fresh).toBe(0);
  expect(await venue.shows()).toHaveLength(2);
});

test('new entries can be published unasked, and stay away once undone', async () => {
  const { venue, site, later } = await startLinked(calendar(OTTERS), { choices: { startTime: '19:30' } });
  await venue.patch(LINK, { publishesNew: true });
  site.serve(
    calendar(
      OTTERS,
      event('b', 'Herons', '2027-03-13'),
      event('c', 'Mink', '2027-03-15T20:00', 'STATUS:TENTATIVE'),
    ),
  );
  await later();
  expect(await venue.listing()).toEqual(['2027-03-12T20:00 Otters', '2027-03-13T19:30 Herons']);

  await venue.post(`/imports/${(await venue.get('/imports')).body.imports[0].id}/undo`);
  await later();
  expect(await venue.shows()).toHaveLength(1);
});

test('a missing show and a row with no place wait for the owner, who is asked once', async () => {
  const { venue, site, later } = await startLinked(calendar(OTTERS, HERONS));
  site.serve(calendar(OTTERS, event('c', 'Mink', '2027-03-19T20:00', 'LOCATION:Barn\\, Nowhereton')));

  expect((await venue.post(`${LINK}/check`)).body.link.waiting).toEqual({ fresh: 0, missing: 1, unfit: 1 });
  await venue.apply(bodyOf(await venue.post(`${LINK}/preview`)));
  expect((await later()).waiting).toEqual({ fresh: 0, missing: 0, unfit: 0 });
  expect((await venue.shows()).map(({ status }) => status)).toEqual(['active', 'active']);
});

test('requests are conditional, but an endless series still rolls on', async () => {
  const { venue, site, later } = await startLinked(
    calendar(event('w', 'Jam', '2027-03-03T19:00', 'RRULE:FREQ=WEEKLY')),
  );
  await later(60_000);
  expect(await later()).toMatchObject({ failure: null, waiting: { fresh: 0 } });
  expect(site.requests.map(({ headers }) => headers['if-none-match'])).toEqual([undefined, '"1"']);

  expect((await later(7 * DAY_MS)).waiting).toEqual({ fresh: 1, missing: 0, unfit: 0 });
  expect((await venue.get('/imports')).body.imports).toHaveLength(1);
});

test('a failed check changes nothing and says why, until one succeeds', async () => {
  const { venue, site, later } = await startLinked(calendar(OTTERS, HERONS));
  site.answer = (_request, response) => response.writeHead(503).end();
  expect((await later()).failure).toBe('The site answered with an error (503)');

  site.serve('<html>Sign in</html>');
  expect((await later()).failure).toBe('That address does not give a calendar in iCal format');
  site.serve(calendar(OTTERS, HERONS).slice(0, -60));
  expect(await later()).toMatchObject({ failure: expect.stringMatching(/cut off/), waiting: { missing: 0 } });
  expect(await venue.shows()).toMatchObject([{ version: 1 }, { version: 1 }]);
  site.serve(calendar(OTTERS, HERONS));
  expect((await later()).failure).toBeNull();
});

test('a bad new address leaves the old link, and unlinking keeps the shows', async () => {
  const { venue, site, later } = await startLinked();
  site.serve('<html>Sign in</html>');
  for (const url of [site.url, site.url.replace('https', 'http'), 'my calendar']) {
    expect((await venue.put(LINK, { url })).body.error.fields).toHaveProperty('url');
  }
  expect((await venue.get(LINK)).body.link.isActive).toBe(true);

  await venue.delete(LINK);
  expect(await later()).toBeNull();
  expect([site.requests.length, (await venue.shows()).length]).toEqual([2, 1]);
});

test('the address reaches no answer and no log', async () => {
  const site = await startTrustedSite();
  const server = await startServerProcess({ env: { ...ALLOW_LOOPBACK, NODE_EXTRA_CA_CERTS: site.certFile } });
  onTestFinished(server.close);
  const [venue, fan] = [await signUpVenue(server), await signUp(server)];
  const url = `${site.url}/hush.ics`;
  site.serve(calendar(event('a', 'Jam', '2020-01-01T20:00', 'RRULE:FREQ=MONTHLY')));
  const linked = await venue.put(LINK, { url });
  expect((await venue.apply(linked.body)).created).toBeGreaterThan(0);
  site.answer = (request) => request.socket.destroy();

  const answers = [
    linked,
    await venue.post(`${LINK}/check`),
    await venue.put(LINK, { url }),
    await venue.get('/imports'),
    await fan.get(LINK),
    await fan.get(`/users/${venue.id}/shows`, { tab: 'posted' }),
  ];
  await server.kill('SIGTERM');
  expect(answers[1].body.link.failure).toBe('The site could not be reached');
  expect(server.output()).toContain(LINK);
  expect(answers.map(({ text }) => text) + server.output()).not.toContain('hush');
});
