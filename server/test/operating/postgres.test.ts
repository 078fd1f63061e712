import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createJobRunner } from '../../src/jobs';
import { draftShow } from '../../src/shows/drafting';
import { saveShow } from '../../src/shows/save';
import { NASHVILLE, accountOf, signUp } from '../support/apiClient';
import { createScratchStore } from '../support/scratchStore';
import { startServerProcess } from '../support/serverProcess';
import { openStream } from '../support/streamReader';
import { startTestServer } from '../support/testServer';

async function twoProcesses() {
  const store = await createScratchStore();
  onTestFinished(store.remove);
  // Both start on the empty database at once, so both try to migrate it.
  const servers = await Promise.all([1, 2].map(() => startServerProcess({ env: store.env })));
  for (const server of servers) onTestFinished(server.close);
  return servers;
}

/** Stands between a server and its database, and can be unplugged. */
async function cableTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let isPlugged = true;
  const cable = createServer((near) => {
    if (!isPlugged) return near.destroy();
    const far = connect(Number(port || 5432), hostname);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => socket.destroy()));
    near.pipe(far).pipe(near);
  });
  await once(cable.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    url: Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port: cable.address().port }).href,
    plug: () => (isPlugged = true),
    unplug() {
      isPlugged = false;
      for (const socket of sockets) socket.destroy();
    },
  };
}

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  test('a post on one process reaches a stream on another, and replays on either', async () => {
    const [first, second] = await twoProcesses();
    const band = await signUp(first, 'band');
    const fan = await signUp(second);
    const { lastEventId } = (await fan.get('/shows', NASHVILLE)).body;
    const stream = await openStream(second, fan, { query: NASHVILLE });

    const show = await band.postShow();

    expect((await stream.next('show.created')).data).toEqual(show);
    expect((await fan.get(show.flyerUrl)).status).toBe(200);
    for (const server of [first, second]) {
      expect((await (await openStream(server, fan, { lastEventId })).next('show.created')).data).toEqual(
        show,
      );
    }
    expect((await fan.get('/shows', NASHVILLE)).body.shows[0].title).toBe(show.title);
    await band.patch(`/shows/${show.id}`, { title: 'Edited elsewhere' });
    expect((await fan.get('/shows', NASHVILLE)).body.shows[0].title).toBe('Edited elsewhere');

    await accountOf(first, fan).delete('/me/session');
    await stream.ended;
  });

  test('a transaction that commits late is not skipped', async () => {
    const [first, second] = await twoProcesses();
    const { context } = await startTestServer({ env: first.env });
    const band = await signUp(first, 'band');
    const fields = await band.showFields({ title: 'Slow' });
    const stream = await openStream(second, band);

    let quickPost;
    await context.write(async (work) => {
      await saveShow(work, { after: await draftShow(work, band.id, fields) });
      quickPost = band.post('/shows', { ...fields, title: 'Quick' });
      await sleep(500);
    });
    await quickPost;

    await vi.waitUntil(() => stream.events.length === 2, 10_000);
    expect(stream.events.map(({ data }) => data.title)).toEqual(['Slow', 'Quick']);
  });

  test('background work runs once, not once a process', async () => {
    const first = await startTestServer();
    const second = await startTestServer({ env: first.env });
    const job = { name: 'counted', everyMs: 60_000, run: vi.fn() };

    await Promise.all([first, second].map(({ context }) => createJobRunner(context, [job]).runDue()));

    expect(job.run).toHaveBeenCalledOnce();
  });

  test('an unreachable database gives a 503, and the server recovers by itself', async () => {
    const direct = await startTestServer();
    const cable = await cableTo(direct.env.DATABASE_URL);
    const server = await startServerProcess({ env: { ...direct.env, DATABASE_URL: cable.url } });
    onTestFinished(server.close);
    const band = await signUp(server, 'band');
    const fields = await band.showFields();

    cable.unplug();
    for (const answer of [
      await band.post('/shows', fields),
      await band.get('/health'),
      await band.get('/shows', NASHVILLE),
    ]) {
      expect([answer.status, answer.body.error.message]).toEqual([
        503,
        expect.stringContaining('cannot reach its database'),
      ]);
    }

    cable.plug();
    const stream = await openStream(server, band);
    await accountOf(direct, band).post('/shows', fields);
    await stream.next('show.created');
    expect((await band.post('/shows', fields)).status).toBe(201);
    expect((await band.get('/shows', NASHVILLE)).body.shows).toHaveLength(2);
  });
});
