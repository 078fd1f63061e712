import { expect, test } from 'vitest';
import { NASHVILLE, bodyOf, kmNorthOf, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

/** It is Wednesday 10 March 2027, noon, in Nashville. The clocks go forward on Saturday night. */
async function sceneWith(shows) {
  const server = await startTestServer({ startAt: '2027-03-10T12:00:00-06:00' });
  const [band, fan] = [await signUp(server, 'band'), await signUp(server)];
  for (const [title, fields] of Object.entries(shows)) {
    await band.postShow({ title, ...(typeof fields === 'string' ? { startsAt: fields } : fields) });
  }
  const ask = async (path, query) => bodyOf(await fan.get(path, { ...NASHVILLE, ...query }));
  const titles = async (query) => (await ask('/shows', query)).shows.map(({ title }) => title);
  return { server, band, fan, ask, titles };
}

test('date ranges are whole nights in the origin’s zone', async () => {
  const { titles } = await sceneWith({
    'Wed 20:00': '2027-03-10T20:00',
    'Thu 00:30': '2027-03-11T00:30',
    'Thu 05:00': '2027-03-11T05:00',
    'Fri 04:59': '2027-03-12T04:59',
    'Fri 05:00': '2027-03-12T05:00',
    'Mon 04:59': '2027-03-15T04:59',
    'Mon 05:00': '2027-03-15T05:00',
    'Next Wed 04:59': '2027-03-17T04:59',
    'Next Wed 05:00': '2027-03-17T05:00',
  });

  expect(await titles({ when: 'tonight' })).toEqual(['Wed 20:00', 'Thu 00:30']);
  expect(await titles({ when: 'weekend' })).toEqual(['Fri 05:00', 'Mon 04:59']);
  expect((await titles({ when: 'week' })).at(-1)).toBe('Next Wed 04:59');
  expect(await titles({ from: '2027-03-11', to: '2027-03-11' })).toEqual(['Thu 05:00', 'Fri 04:59']);
  expect(await titles({ from: '2027-03-11T06:30:00Z', to: '2027-03-11T05:00' })).toEqual([
    'Thu 00:30',
    'Thu 05:00',
  ]);
  expect(await titles()).toHaveLength(9);
});

test('a show stays while it is on, in every range that has begun, and then drops out', async () => {
  const { server, titles } = await sceneWith({
    Festival: { startsAt: '2027-03-10T14:00', endsAt: '2027-03-14T23:00' },
    'No end': '2027-03-12T20:00',
  });

  server.setClock('2027-03-12T23:59:00-06:00');
  await server.runJobs();
  for (const when of [undefined, 'tonight', 'weekend', 'week'])
    expect(await titles({ when })).toEqual(['Festival', 'No end']);
  expect(await titles({ from: '2027-03-13' })).toEqual([]);

  server.setClock('2027-03-13T00:01:00-06:00');
  expect(await titles()).toEqual(['Festival']);
});

test('search and the other filters narrow the feed, its count and its pins alike', async () => {
  const { server, fan, ask, titles } = await sceneWith({
    'Motörhead tribute': { price: 'Free', genres: ['metal'], venueName: "O'Malley's" },
    'Motown night': { ageLimit: 0, genres: ['soul'], lineup: [{ name: 'AC/DC' }, { name: '!!!' }] },
    'Far away': { at: kmNorthOf(NASHVILLE, 40) },
  });
  const followed = await signUp(server, 'venue');
  await followed.postShow({ title: 'Followed', at: kmNorthOf(NASHVILLE, 5) });
  await fan.put(`/follows/${followed.id}`);

  const cases = [
    [{}, ['Motörhead tribute', 'Motown night', 'Followed']],
    [{ q: 'MOTO' }, ['Motörhead tribute', 'Motown night']],
    [{ q: 'moto omal' }, ['Motörhead tribute']],
    [{ q: 'acdc' }, ['Motown night']],
    [{ q: "100%_' or 1=1" }, []],
    [{ q: '!!!' }, ['Motown night']],
    [{ q: '#' }, []],
    [{ q: 'band' }, ['Motörhead tribute']],
    [{ free: true }, ['Motörhead tribute']],
    [{ allAges: true }, ['Motown night']],
    [{ genres: 'soul,jazz' }, ['Motown night']],
    [{ free: true, allAges: true }, []],
    [{ following: true }, ['Followed']],
  ];
  for (const [query, expected] of cases) {
    expect(await titles(query), JSON.stringify(query)).toEqual(expected);
    expect(await ask('/shows/count', query)).toEqual({ count: expected.length });
    const { pins } = await ask('/shows/pins', query);
    const underPins = await Promise.all(pins.map(({ lat, lng }) => titles({ ...query, at: [lat, lng] })));
    expect(underPins.map(({ length }) => length)).toEqual(pins.map(({ count }) => count));
    expect(underPins.flat().sort()).toEqual(expected.toSorted());
  }
});

test('an empty search is offered the smallest wider one that has shows', async () => {
  const { ask } = await sceneWith({
    'Jazz far tonight': { startsAt: '2027-03-10T20:00', at: kmNorthOf(NASHVILLE, 61.2) },
    'Folk here on Friday': '2027-03-12T20:00',
    'Punk far in May': { startsAt: '2027-05-01T20:00', at: kmNorthOf(NASHVILLE, 149.5) },
  });
  const wideningFor = async (q) => (await ask('/shows/widening', { when: 'tonight', q })).widening;

  expect(await wideningFor('jazz')).toEqual({ dates: 'same', km: 62, count: 1 });
  expect(await wideningFor('folk')).toEqual({ dates: 'week', km: 25, count: 1 });
  expect(await wideningFor('punk')).toEqual({ dates: 'any', km: 150, count: 1 });
  expect(await wideningFor('polka')).toBeNull();
});

test('a bad coordinate, distance, range or cursor gets a 422 that names the field', async () => {
  const { fan } = await sceneWith({});
  const mistakes = [
    { lat: 91 },
    { lat: '' },
    { lat: undefined },
    { lng: 'west' },
    { lng: Infinity },
    { km: 0 },
    { km: 201 },
    { when: 'soon' },
    { from: 'yesterday' },
    { from: '2027-02-30' },
    { to: '2027-03-11', from: '2027-03-12' },
    { cursor: 'nonsense' },
    { cursor: Buffer.from('[1.5,0,"x"]').toString('base64url') },
    { limit: 101 },
    { genres: 'polka' },
  ];
  for (const mistake of mistakes) {
    const { status, body } = await fan.get('/shows', { ...NASHVILLE, ...mistake });
    expect([status, Object.keys(body.error?.fields ?? {})], JSON.stringify(mistake)).toEqual([
      422,
      Object.keys(mistake).slice(0, 1),
    ]);
  }
});
