import { HEARTBEAT_MS } from '@contract/live';
import { renderHook } from '@testing-library/react-native';
import { reconnectNow, reportShow, useLiveEvents, useLiveWatch } from '@/live';
import { chooseFilters } from '@/store/filterStore';
import { useSessionStore } from '@/store/sessionStore';
import { device, kmNorthOf, NASHVILLE, setAppState, setOnline, signUp, startServer } from '../support/app';
import { openStreams, runLive, streams, until, untilStatus } from './liveApp';

const listener = { onShows: jest.fn(), onNotice: jest.fn(), onMissed: jest.fn() };
const showsHeard = () => listener.onShows.mock.calls.flatMap(([changes]) => changes.map(({ show }) => show));
const untilHeard = (...titles) => until(() => expect(showsHeard().map(({ title }) => title)).toEqual(titles));

let server, band, fan;
beforeEach(async () => {
  server = await startServer();
  [band, fan] = [await signUp(server, 'band'), await signUp(server)];
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await runLive(fan, () => useLiveEvents(listener));
  await untilStatus('live');
});
afterEach(() => jest.useRealTimers());

test('it closes in the background, and catches up on shows and notices on return', async () => {
  await fan.put(`/follows/${band.id}`);
  await setAppState('background');
  expect(openStreams().length).toBe(0);
  await band.postShow({ title: 'While Asleep' });
  jest.advanceTimersByTime(10 * HEARTBEAT_MS);
  expect(streams().length).toBe(1);

  await setAppState('active');
  await untilHeard('While Asleep');
  expect(listener.onNotice.mock.calls).toMatchObject([[{ showTitle: 'While Asleep' }]]);
  expect(listener.onMissed.mock.calls).toEqual([['start']]);
});

test('it opens on waking, though the connection came back unannounced', async () => {
  await setOnline(false);
  await setAppState('background');
  device.isOnline = true;
  await setAppState('active');
  await untilStatus('live');
});

test('one stream follows the distance and whatever a screen watches', async () => {
  const far = await band.postShow({ at: kmNorthOf(NASHVILLE, 500) });
  await band.postShow({ title: 'Near' });
  await untilHeard('Near');
  const watcher = renderHook(() => useLiveWatch(far.id));
  chooseFilters({ km: 50 });
  await band.patch(`/shows/${far.id}`, { title: 'Watched' });
  await band.postShow({ title: 'Wider', at: kmNorthOf(NASHVILLE, 40) });
  await untilHeard('Near', 'Watched', 'Wider');

  watcher.unmount();
  chooseFilters({ dates: 'tonight' });
  jest.advanceTimersByTime(100);
  expect([streams().length, openStreams().length]).toEqual([2, 1]);
});

test('it waits twice as long after each failure, with jitter, up to 20 seconds', async () => {
  await server.kill('SIGTERM');
  await untilStatus('reconnecting');
  const shares = [];
  for (const longest of [1000, 2000, 4000, 8000, 16_000, 20_000, 20_000, 20_000]) {
    const [start, attempts] = [Date.now(), streams().length];
    while (streams().length === attempts) jest.advanceTimersByTime(10);
    shares.push((Date.now() - start) / longest);
    await until(() => expect(openStreams().length).toBe(0));
  }
  expect(shares.filter((share) => share < 0.48 || share > 1.02)).toEqual([]);
  expect(Math.max(...shares) - Math.min(...shares)).toBeGreaterThan(0.03);

  await server.start();
  reconnectNow();
  await untilStatus('live');
});

test('it replaces a connection that has gone silent, and loses nothing', async () => {
  openStreams()[0].onreadystatechange = null;
  await band.postShow({ title: 'In the Tunnel' });
  jest.advanceTimersByTime(2 * HEARTBEAT_MS);
  expect(streams().length).toBe(1);

  jest.advanceTimersByTime(HEARTBEAT_MS);
  await untilHeard('In the Tunnel');
  expect([streams().length, openStreams().length]).toEqual([2, 1]);
});

test('it renews the connection before the response grows large, and hears each show once', async () => {
  const { placeId } = await band.pinPlace();
  const titles = Array.from({ length: 160 }, (_, index) => `Gig ${index}`);
  for (const title of titles) {
    await band.postShow({ title, placeId, description: 'la '.repeat(330) });
    jest.advanceTimersByTime(1);
  }
  await untilHeard(...titles);
  expect([streams().length, openStreams().length]).toEqual([2, 1]);
  expect(streams()[0].responseText.length).toBeLessThan(300_000);
});

test('a series reaches the screens as one change', async () => {
  await band.postShow({ repeat: 'FREQ=WEEKLY;COUNT=25' });
  await until(() => expect(showsHeard().length).toBe(25));
  expect(listener.onShows).toHaveBeenCalledTimes(1);
});

test('an answer that arrives after later news does not have the last word', async () => {
  const slowAnswer = await band.postShow();
  await fan.put(`/shows/${slowAnswer.id}/rsvp`);
  await until(() => expect(showsHeard().at(-1).rsvpCount).toBe(1));
  reportShow(slowAnswer);
  expect(showsHeard().at(-1).rsvpCount).toBe(0);
  jest.advanceTimersByTime(6000);
  expect(showsHeard().at(-1).rsvpCount).toBe(1);
});

test('a session that the server has ended signs the phone out', async () => {
  await fan.delete('/me');
  await untilStatus('reconnecting');
  jest.advanceTimersByTime(1001);
  await until(() => expect(useSessionStore.getState()).toMatchObject({ token: null, lastEnding: 'expired' }));
});
