import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openStore } from '../../src/db/store';
import { bodyOf, hoursFromNow, signUp } from '../support/apiClient';
import { solidPng } from '../support/png';
import { startServerProcess } from '../support/serverProcess';
import { openStream } from '../support/streamReader';

// The long form: KILLS=100 npx vitest run crashes
const KILLS = Number(process.env.KILLS ?? 4);
const ROWS_PER_IMPORT = 30;

const sheetFor = (name) =>
  [
    'Date,Time,Title',
    ...Array.from(
      { length: ROWS_PER_IMPORT },
      (_, row) => `${hoursFromNow(24 * (row + 2)).slice(0, 10)},20:00,${name}`,
    ),
  ].join('\n');

/** Each kind of write, as a step to repeat. What the server acknowledges is noted in `done`. */
async function prepareWrites(server) {
  const band = await signUp(server, 'band');
  const fans = await Promise.all([1, 2, 3].map(() => signUp(server)));
  const fields = await band.showFields();
  const done = { shows: [(await band.postShow()).id], rsvps: [], uploads: [], imports: [] };
  let turn = 0;

  async function importIntoNewVenue() {
    const venue = await signUp(server, 'venue');
    bodyOf(await venue.patch('/me', { placeId: (await venue.pinPlace()).placeId }));
    const preview = bodyOf(await venue.upload('/imports', sheetFor('Imported')));
    return async () => {
      bodyOf(await venue.post(`/imports/${preview.id}/apply`));
      done.imports.push(venue.id);
    };
  }
  async function rsvp() {
    const [fan, showId] = [fans[turn++ % fans.length], done.shows.at(-1)];
    bodyOf(await fan.put(`/shows/${showId}/rsvp`));
    done.rsvps.push(`${showId} ${fan.id}`);
  }
  const post = async () =>
    done.shows.push(
      (await band.postShow({ ...fields, flyerUrl: done.uploads.at(-1) ?? fields.flyerUrl })).id,
    );
  const upload = async () =>
    done.uploads.push(await band.uploadFlyer(solidPng({ colour: [++turn % 256, (turn >> 8) % 256, 0] })));
  return { band, done, steps: [post, rsvp, upload], importIntoNewVenue };
}

function allowCutOff(error) {
  if (!/^E(CONNRESET|CONNREFUSED|PIPE)$/.test(error.code)) throw error;
}

async function repeat(step) {
  for (;;) await step();
}

test(
  `nothing acknowledged is lost in ${KILLS} SIGKILLs under load`,
  { timeout: 60_000 + KILLS * 30_000 },
  async () => {
    const server = await startServerProcess();
    onTestFinished(server.close);
    const { band, done, steps, importIntoNewVenue } = await prepareWrites(server);
    const streams = [];
    const heard = () => streams.flatMap(({ events }) => events);
    async function resumeStream() {
      const stream = await openStream(server, band, {
        query: { greet: true },
        lastEventId: heard().at(-1)?.id ?? '0',
      });
      streams.push(stream);
      await stream.next('heartbeat');
    }

    const applyFirstImport = await importIntoNewVenue();
    await applyFirstImport();
    for (let kill = 0; kill < KILLS; kill++) {
      await resumeStream();
      const applyImport = await importIntoNewVenue();
      const uploadsBefore = done.uploads.length;
      const running = steps.map((step) => repeat(step).catch(allowCutOff));
      await vi.waitUntil(() => done.uploads.length > uploadsBefore + 1, 30_000);
      running.push(applyImport().catch(allowCutOff));
      // The delays spread the kills over the length of an Apply.
      await sleep((kill * 37) % 120);
      await server.kill();
      await Promise.all([...running, streams.at(-1).ended]);
      await server.start();
    }
    await resumeStream();

    const store = await openStore({ dataDir: server.env.DATA_DIR, databaseUrl: server.env.DATABASE_URL });
    const shows = await store.db.selectFrom('shows').selectAll().execute();
    const rsvps = await store.db.selectFrom('rsvps').selectAll().execute();
    await store.close();

    const showIds = shows.map(({ id }) => id);
    const rsvpKeys = rsvps.map(({ showId, userId }) => `${showId} ${userId}`);
    const rsvpsTo = (show) => rsvps.filter(({ showId }) => showId === show.id);
    expect(done.shows.filter((id) => !showIds.includes(id))).toEqual([]);
    expect(done.rsvps.filter((key) => !rsvpKeys.includes(key))).toEqual([]);
    expect(shows.filter((show) => show.rsvpCount !== rsvpsTo(show).length)).toEqual([]);

    const importers = shows.filter(({ title }) => title === 'Imported').map(({ ownerId }) => ownerId);
    for (const venueId of new Set([...done.imports, ...importers])) {
      expect(importers.filter((id) => id === venueId)).toHaveLength(ROWS_PER_IMPORT);
    }

    const announced = heard().filter(({ event }) => event === 'show.created');
    expect(announced.map(({ data }) => data.id).sort()).toEqual(showIds.sort());

    for (const url of new Set([...done.uploads, ...announced.map(({ data }) => data.flyer.cardUrl)])) {
      const { bytes } = await band.get(url);
      expect((await sharp(bytes).raw().toBuffer()).length).toBeGreaterThan(0);
    }
  },
);
