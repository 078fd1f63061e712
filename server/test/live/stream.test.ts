import { PassThrough } from 'node:stream';
import { expect, test, vi } from 'vitest';
import { hashToken } from '../../src/accounts/sessions';
import { viewerLoader } from '../../src/accounts/viewerLoader';
import { describeChange, latestChangeId, recordChanges } from '../../src/live/changeLog';
import { Hub } from '../../src/live/hub';
import { findShows } from '../../src/shows/queries';
import { saveShow } from '../../src/shows/save';
import { NASHVILLE, hoursFromNow, kmNorthOf, signUp } from '../support/apiClient';
import { openStream } from '../support/streamReader';
import { startTestServer } from '../support/testServer';

const FAR = kmNorthOf(NASHVILLE, 30);
const query = { ...NASHVILLE, km: 25 };
const outline = ({ events }) =>
  events.map(({ event, data }) => `${event} ${data.title ?? data.message ?? ''}`.trim());

async function scene() {
  const server = await startTestServer();
  const [band, fan] = [await signUp(server, 'band'), await signUp(server)];
  const lastEventId = async () => (await fan.get('/shows', query)).body.lastEventId;
  const withStored = (id, write) =>
    server.context.write(async (work) => write(work, (await findShows(work, [id])).get(id)));
  const logEdits = (id, count) =>
    withStored(id, (work, show) => recordChanges(work, Array(count).fill(describeChange('updated', show))));
  return { server, band, fan, lastEventId, withStored, logEdits };
}

test('a stream carries its own area, what it watches and its own user’s notices', async () => {
  const { server, band, fan } = await scene();
  const watcher = await signUp(server);
  await watcher.put(`/follows/${band.id}`);
  const local = await openStream(server, fan, { query });
  const watching = await openStream(server, watcher, { query: { lat: 0, lng: 0, watch: band.id } });

  await band.postShow({ title: 'Too far', at: FAR });
  const { id } = await band.postShow({ title: 'Near' });
  await local.next('show.created');
  await band.patch(`/shows/${id}`, { placeId: (await band.pinPlace(FAR)).placeId });

  expect((await local.next('show.removed')).data).toEqual({ id });
  expect(outline(local)).toEqual(['show.created Near', 'show.removed']);
  await watching.next('show.updated');
  expect(outline(watching)).toEqual([
    'show.created Too far',
    'notice A band posted a new show: Too far',
    'show.created Near',
    'notice A band posted a new show: Near',
    'show.updated Near',
  ]);
});

test('a replay after a restart has what was missed, by today’s rules of visibility', async () => {
  const { server, band, fan, lastEventId, withStored } = await scene();
  await band.postShow({ title: 'Seen already' });
  await fan.put(`/follows/${band.id}`);
  const since = await lastEventId();
  const spam = await band.postShow({ title: 'Hidden since' });
  await withStored(spam.id, (work, before) => saveShow(work, { before, after: { ...before, hidden: true } }));
  await band.postShow({ title: 'Missed' });

  await server.restart();
  const stream = await openStream(server, fan, { query, lastEventId: since });

  await stream.next('notice');
  expect(outline(stream)).toEqual([
    'show.removed',
    'show.removed',
    'show.created Missed',
    'notice A band posted a new show: Missed',
  ]);
});

test('streams that open while posts arrive get each one once, in order', async () => {
  const { server, band, fan, lastEventId } = await scene();
  const since = await lastEventId();
  const fields = await band.showFields();
  const titles = Array.from({ length: 30 }, (_, index) => `Show ${index}`);
  const opening = [];
  for (const title of titles) {
    opening.push(openStream(server, fan, { query, lastEventId: since }));
    await band.post('/shows', { ...fields, title });
  }

  for (const stream of await Promise.all(opening)) {
    await stream.next('show.created', ({ title }) => title === 'Show 29');
    expect(stream.events.map(({ data }) => data.title)).toEqual(titles);
  }
});

test('a client that is too far behind, or ahead, is told to reset and then carries on', async () => {
  const { server, band, fan, lastEventId, logEdits } = await scene();
  async function expectReset(id) {
    const stream = await openStream(server, fan, { query, lastEventId: id });
    await stream.next('reset');
    await band.postShow({ title: 'After the reset' });
    await stream.next('show.created');
    expect(outline(stream)).toEqual(['reset', 'show.created After the reset']);
  }

  const beforePruning = await lastEventId();
  await band.postShow();
  const { id } = await band.postShow({ startsAt: hoursFromNow(24 * 9) });
  const wordy = await band.postShow({ description: '音'.repeat(1000) });
  server.setClock(hoursFromNow(24 * 4));
  await server.runJobs();
  await expectReset(beforePruning);

  const beforeFlood = await lastEventId();
  await logEdits(id, 600);
  await expectReset(beforeFlood);

  const beforeMegabytes = await lastEventId();
  await logEdits(wordy.id, 400);
  await expectReset(beforeMegabytes);
  await expectReset('99999999');
  await expectReset('nonsense');
});

test('a stream ends whose session ended while it was being opened', async ({ onTestFinished }) => {
  const { server, fan } = await scene();
  const viewer = await viewerLoader(server.context).load(hashToken(fan.token));
  await fan.delete('/me/session');
  const position = await latestChangeId(server.context.db);
  const hub = new Hub(server.context, position);
  onTestFinished(() => hub.close());
  const response = new PassThrough();

  await hub.add({ viewer, watched: [], position, response }, position);

  expect(response.writableEnded).toBe(true);
});

test('a burst of RSVPs arrives as a few counts, the last of them right', async () => {
  const { server, band, fan } = await scene();
  const { id } = await band.postShow();
  const crowd = await Promise.all(Array.from({ length: 20 }, () => signUp(server)));
  const stream = await openStream(server, fan, { query });

  await Promise.all(crowd.map((person) => person.put(`/shows/${id}/rsvp`)));

  await stream.next('show.updated', ({ rsvpCount }) => rsvpCount === 20);
  expect(stream.events.length).toBeLessThan(20);
});

test('a reader that stops reading is dropped, and others carry on', async () => {
  const { server, band, fan, logEdits } = await scene();
  const { id } = await band.postShow({ description: '音'.repeat(1000) });
  const [stalled, healthy] = [
    await openStream(server, fan, { query }),
    await openStream(server, fan, { query }),
  ];
  stalled.response.pause();

  for (let sent = 200; sent <= 5000; sent += 200) {
    await logEdits(id, 200);
    await vi.waitUntil(() => healthy.events.length === sent, { timeout: 20_000, interval: 5 });
  }

  stalled.response.resume();
  await stalled.ended;
  expect(stalled.events.length).toBeLessThan(5000);
});

test('a heartbeat moves a quiet stream’s position past changes elsewhere', async ({ onTestFinished }) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const { server, band, fan, lastEventId } = await scene();
  const stream = await openStream(server, fan, { query });
  await band.postShow({ at: FAR });

  vi.advanceTimersByTime(15_000);

  expect((await stream.next('heartbeat')).id).toBe(await lastEventId());
});
