import { expect, test } from 'vitest';
import { writeFact } from '../../src/db/facts';
import { NASHVILLE, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

const VANCOUVER = { lat: 49.28, lng: -123.12 };
const BERLIN = { lat: 52.52, lng: 13.4 };

async function bandInJanuary() {
  const server = await startTestServer({ startAt: '2027-01-02T12:00:00Z' });
  return { server, band: await signUp(server, 'band') };
}

test('wall times become instants by the bundled zone rules', async () => {
  const { band } = await bandInJanuary();
  const cases = [
    [
      'Vancouver keeps summer time',
      VANCOUVER,
      '2027-01-15T20:00',
      '2027-01-16T03:00:00.000Z',
      '2027-01-15T20:00',
      '2027-01-15',
    ],
    [
      'a skipped time moves forward',
      NASHVILLE,
      '2027-03-14T02:30',
      '2027-03-14T08:30:00.000Z',
      '2027-03-14T03:30',
      '2027-03-13',
    ],
    [
      'a repeated time is the first',
      NASHVILLE,
      '2027-11-07T01:30',
      '2027-11-07T06:30:00.000Z',
      '2027-11-07T01:30',
      '2027-11-06',
    ],
    [
      'east of Greenwich too',
      BERLIN,
      '2027-10-31T02:30',
      '2027-10-31T00:30:00.000Z',
      '2027-10-31T02:30',
      '2027-10-30',
    ],
    [
      'an instant keeps its seconds',
      BERLIN,
      '2027-03-12T18:30:15-05:00',
      '2027-03-12T23:30:15.000Z',
      '2027-03-13T00:30',
      '2027-03-12',
    ],
  ];
  for (const [name, at, sent, startsAt, startsAtLocal, night] of cases) {
    expect(await band.postShow({ at, startsAt: sent }), name).toMatchObject({
      startsAt,
      startsAtLocal,
      night,
    });
  }
});

test('a new start takes the doors and the end with it, and a new zone keeps the wall times', async () => {
  const { band } = await bandInJanuary();
  const { id } = await band.postShow({
    doorsAt: '2027-03-12T19:00',
    startsAt: '2027-03-12T20:00',
    endsAt: '2027-03-12T23:00',
  });

  await band.patch(`/shows/${id}`, { startsAt: '2027-03-19T21:30' });
  const moved = await band.patch(`/shows/${id}`, { placeId: (await band.pinPlace(BERLIN)).placeId });

  expect(moved.body).toMatchObject({
    doorsAtLocal: '2027-03-19T20:30',
    startsAt: '2027-03-19T20:30:00.000Z',
    endsAtLocal: '2027-03-20T00:30',
  });
});

test('a show that is on now can be edited, and neither it nor a future one can be moved into the past', async () => {
  const { server, band } = await bandInJanuary();
  const { id } = await band.postShow({ startsAt: '2027-01-05T20:00' });
  expect(
    (await band.patch(`/shows/${id}`, { startsAt: '2027-01-01T20:00' })).body.error.fields,
  ).toHaveProperty('startsAt');

  server.setClock('2027-01-05T21:00:00-06:00');
  const edit = await band.patch(`/shows/${id}`, { startsAt: '2027-01-05T20:00', endsAt: '2027-01-06T02:00' });
  expect(edit.body.endsAtLocal).toBe('2027-01-06T02:00');
  const startAt = async (startsAt) => (await band.patch(`/shows/${id}`, { startsAt })).status;
  expect([await startAt('2027-01-05T19:00'), await startAt('2027-01-04T19:00')]).toEqual([200, 422]);
});

test('after new zone rules a future show keeps its wall time', async () => {
  const { server, band } = await bandInJanuary();
  await band.postShow({ at: VANCOUVER, startsAt: '2027-01-15T20:00' });
  await server.context.write(async ({ db }) => {
    await db
      .updateTable('shows')
      .set({ startsAt: Date.parse('2027-01-16T04:00:00Z') })
      .execute();
    await writeFact(db, 'zone rules', '2025c');
  });

  await server.restart();

  expect((await band.get('/shows', VANCOUVER)).body.shows).toMatchObject([
    { startsAt: '2027-01-16T03:00:00.000Z', version: 2 },
  ]);
});

test('Time TBA stays when its start is sent back as it was read, and ends when a time is given', async () => {
  const { server, band } = await bandInJanuary();
  const { id, startsAt, startsAtLocal } = await band.postShow({ startsAt: '2027-01-15T20:00' });
  await server.context.write(({ db }) => db.updateTable('shows').set({ timeTba: 1 }).execute());

  expect((await band.patch(`/shows/${id}`, { title: 'Retitled', startsAt })).body.timeTba).toBe(true);
  expect((await band.patch(`/shows/${id}`, { startsAt: startsAtLocal })).body.timeTba).toBe(false);
});
