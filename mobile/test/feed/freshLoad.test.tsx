import { setTimeout as sleep } from 'node:timers/promises';
import { act } from '@testing-library/react-native';
import fc from 'fast-check';
import { changeListing, loadNextPage } from '@/api/feedCache';
import { reaches, withWaitingMerged } from '@/feed/listing';
import { useLiveFeed } from '@/hooks/useLiveFeed';
import { useNow } from '@/hooks/useNow';
import { reconnectNow, reportShow } from '@/live';
import { reportOf, signUpModerator } from '../../../server/test/moderation/steps';
import { postGigs } from '../../../server/test/support/feedScenes';
import {
  hoursFromNow,
  kmNorthOf,
  NASHVILLE,
  setAppState,
  setOnline,
  signUp,
  startServer,
} from '../support/app';
import { dropConnections } from '../support/network';
import { openStreams, runLive, until, untilStatus } from './liveApp';

const realFetch = fetch;
afterEach(() => Object.assign(globalThis, { fetch: realFetch }));

const ignoreFailure = (work) => void work.catch(() => undefined);

/** Each takes the scene, one of its shows, and a number from 0 to 39. Starts fall on few hours, so that they tie. */
const WRITES = {
  post: async (scene, _, n) =>
    scene.shows.push(await scene.band.postShow({ at: scene.spot(n), startsAt: scene.start(n) })),
  async postMine(scene, _, n) {
    const show = await scene.me.postShow({ at: scene.spot(n), startsAt: scene.start(n) });
    scene.shows.push(show);
    reportShow(show);
  },
  retitle: (scene, show, n) => scene.edit(show, { title: `Take ${n}` }),
  reschedule: (scene, show, n) => scene.edit(show, { startsAt: scene.start(n) }),
  relocate: async (scene, show, n) =>
    scene.edit(show, { placeId: (await scene.ownerOf(show).pinPlace(scene.spot(n))).placeId }),
  rsvp: ({ fans }, show, n) => fans[n % 3].call(n < 30 ? 'PUT' : 'DELETE', `/shows/${show.id}/rsvp`),
  cancel: (scene, show) => scene.ownerOf(show).post(`/shows/${show.id}/cancel`),
  remove: (scene, show) => scene.ownerOf(show).delete(`/shows/${show.id}`),
  hide: ({ fans }, show) => Promise.all(fans.map((fan) => fan.post('/reports', reportOf(show)))),
  async restore({ moderator }) {
    const { reports } = (await moderator.get('/reports', { status: 'open' })).body;
    for (const { id } of reports) await moderator.post(`/reports/${id}/dismiss`);
  },
};

const MISHAPS = {
  drop: () => dropConnections(),
  goOffline: () => setOnline(false),
  fallAsleep: () => setAppState('background'),
  comeBack,
  repeatEvents() {
    for (const stream of openStreams().filter(({ responseText }) => responseText.endsWith('\n\n'))) {
      stream.responseText += stream.responseText;
      stream.advance(XMLHttpRequest.LOADING);
    }
  },
  /** The server answers an id that it does not have with a reset. */
  async fallTooFarBehind(scene, show) {
    await setOnline(false);
    await WRITES.cancel(scene, show);
    const { receive } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.receive = function () {
      XMLHttpRequest.prototype.receive = receive;
      this.headers['last-event-id'] = '999999999';
      return this.receive();
    };
    await comeBack();
  },
  async restart({ server }) {
    await server.kill();
    await server.start();
  },
  /** A show on the next page changes after the server has read that page. */
  async scroll(scene, _, n) {
    const { listing } = scene.feed.current;
    const next = (await loadFresh(scene)).find((show) => listing && !reaches(listing, show));
    ignoreFailure(loadNextPage(scene.filters, 3));
    await sleep(40);
    if (next) await scene.edit(next, { price: `$${n}` });
  },
  /** A later mishap could mend what an earlier one broke, so the loaded part is compared along the way too. */
  compare: (scene) => expectFresh(scene),
  tapBanner: ({ filters }) => changeListing(filters, withWaitingMerged),
  pause: () => sleep(120),
};

async function comeBack() {
  await setOnline(true);
  await setAppState('active');
  reconnectNow();
  await untilStatus('live');
}

async function loadFresh({ me, filters }) {
  const { shows } = (await me.get('/shows', { ...filters, limit: 100 })).body;
  return withoutDistance(shows);
}

const withoutDistance = (shows) => shows.map(({ distanceKm, ...show }) => show);

async function expectFresh(scene, { toTheEnd = false } = {}) {
  await comeBack();
  const fresh = await loadFresh(scene);
  await until(async () => {
    if (toTheEnd) await loadNextPage(scene.filters);
    const listing = withWaitingMerged(scene.feed.current.listing);
    expect(withoutDistance(listing.shows)).toEqual(
      fresh.filter((show) => toTheEnd || reaches(listing, show)),
    );
  });
}

const STEPS = { ...WRITES, ...MISHAPS };
const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS), ...Object.keys(WRITES)), fc.nat(15), fc.nat(39));

async function setScene(cast, origin) {
  const { band, me } = cast;
  const opening = Date.now();
  const ownerOf = (show) => (show.ownerId === me.id ? me : band);
  return {
    ...cast,
    filters: { ...origin, km: 25, to: hoursFromNow(130) },
    // Steps pick among a third of the shows, on each side of the first page's end, so that they often meet.
    shows: (await postGigs(band, 32, origin)).filter((_, index) => index % 3 === 1),
    start: (n) => hoursFromNow(6 + 12 * (n % 13), opening),
    spot: (n) => kmNorthOf(origin, [0, 5, 24, 26][n % 4]),
    ownerOf,
    async edit(show, fields) {
      const { status, body } = await ownerOf(show).patch(`/shows/${show.id}`, fields);
      if (status === 200 && ownerOf(show) === me) reportShow(body);
    },
  };
}

test('after any mix of writes and mishaps, the feed equals a fresh load', async () => {
  const server = await startServer();
  const [band, me, ...fans] = await Promise.all(
    ['band', 'band', 'fan', 'fan', 'fan'].map((type) => signUp(server, type)),
  );
  const cast = { server, band, me, fans, moderator: await signUpModerator(server) };
  // Answers travel slowly, so that events overtake them.
  globalThis.fetch = async (...call) => sleep(250, await realFetch(...call));

  let towns = 0;
  const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 35 }), async (steps) => {
    const origin = { lat: NASHVILLE.lat, lng: NASHVILLE.lng - towns++ };
    const scene = await setScene(cast, origin);
    const { result, unmount } = await runLive(me, () => useLiveFeed(scene.filters, () => undefined), origin);
    scene.feed = result;
    for (const [name, pick, n] of steps) await STEPS[name](scene, scene.shows[pick % scene.shows.length], n);
    await expectFresh(scene, { toTheEnd: true });
    unmount();
  });
  await fc.assert(property, {
    seed: 312,
    numRuns: 6,
    endOnFailure: true,
    unbiased: true,
  });
});

test('the feed asks the server again when the night turns', async () => {
  const fan = await signUp(await startServer());
  const filters = { ...NASHVILLE, km: 25, when: 'tonight' };
  const { result } = await runLive(fan, () => useLiveFeed(filters, () => undefined));
  await until(() => expect(result.current.isUpToDate).toBe(true));
  await untilStatus('live');

  globalThis.fetch = jest.fn(realFetch);
  const nightEnds = Date.parse(result.current.listing.window.tonightEndsAt);
  await act(async () => useNow.setState(nightEnds - 1, true));
  expect(fetch).not.toHaveBeenCalled();
  await act(async () => useNow.setState(nightEnds, true));
  await until(() => expect(fetch.mock.calls).toMatchObject([[expect.stringContaining('when=tonight'), {}]]));
});
