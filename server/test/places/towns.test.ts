import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NASHVILLE } from '../support/apiClient';
import { ATHENS, startWithBand } from './steps';

test('the town that was meant comes first', async () => {
  const { suggest } = await startWithBand();
  const meant = {
    'sao paulo': 'São Paulo, BR',
    LODZ: 'Łódź, Łódź Voivodeship, PL',
    'st louis': 'St. Louis, Missouri, US',
    'Saint Lou': 'St. Louis, Missouri, US',
    'St.Louis': 'St. Louis, Missouri, US',
    london: 'London, England, GB',
    'london, ontario': 'London, Ontario, CA',
    'london on': 'London, Ontario, CA',
    'athens ga': 'Athens, Georgia, US',
    'Athens, GA 30601, USA': 'Athens, Georgia, US',
    nashv: 'Nashville, Tennessee, US',
    'san fr': 'San Francisco, California, US',
    'jackson mi': 'Jackson, Michigan, US',
    'münchen deutschland': 'Munich, Bavaria, DE',
    'newcastle uk': 'Newcastle upon Tyne, England, GB',
    hull: 'Kingston upon Hull, England, GB',
    'ho chi minh': 'Ho Chi Minh City, VN',
    москва: 'Moscow, RU',
    'new york': 'New York City, New York, US',
    'the hague': 'The Hague, South Holland, NL',
  };
  for (const [typed, label] of Object.entries(meant))
    expect((await suggest(typed))[0]?.label, typed).toBe(label);
});

test('a near town beats a larger namesake, and has its zone', async () => {
  const { suggest } = await startWithBand();
  expect((await suggest('athens'))[0].timeZone).toBe('Europe/Athens');
  expect((await suggest('athens', { lat: 33.75, lng: -84.39 }))[0]).toMatchObject({
    ...ATHENS,
    placeId: 'town:4180386',
    timeZone: 'America/New_York',
    approximate: true,
  });
});

test('the city picker gets towns alone', async () => {
  const { suggest } = await startWithBand();
  expect((await suggest('1745 T St SE'))[0]).toMatchObject({
    label: '1745 T Street Southeast, Washington, District of Columbia, US',
    approximate: false,
  });
  expect(await suggest('1745 T St SE', { townsOnly: true, ...NASHVILLE })).toEqual([]);
});

test('a point has a town and a zone, on either side of a border and at sea', async () => {
  const { band } = await startWithBand();
  const townAt = async (lat, lng) => (await band.get('/places/town', { lat, lng })).body;
  expect(await townAt(36.178, -86.75)).toMatchObject({
    town: 'Nashville, Tennessee, US',
    timeZone: 'America/Chicago',
  });
  expect((await townAt(40.748, -74.03)).town).toBe('Hoboken, New Jersey, US');
  expect((await townAt(31.76, -106.487)).timeZone).toBe('America/Denver');
  expect((await townAt(31.72, -106.46)).timeZone).toBe('America/Ciudad_Juarez');
  expect((await townAt(-48, -123)).timeZone).toBe('Etc/GMT+8');
  expect((await townAt(-90, 180)).kind).toBe('town');
  expect((await townAt(91, 0)).error.fields).toHaveProperty('lat');
});

test('a map gets the largest towns in its bounds', async () => {
  const { band } = await startWithBand();
  const { body: around } = await band.get('/places/towns', {
    south: 35.9,
    west: -87,
    north: 36.4,
    east: -86.5,
  });
  expect(around[0]).toEqual({ name: 'Nashville', ...NASHVILLE, population: expect.any(Number) });
  const { body: world } = await band.get('/places/towns', { south: -90, west: -180, north: 90, east: 180 });
  expect([world.length, world[0].name]).toEqual([250, 'Shanghai']);
});

test('PLACES=fixed serves its short list in place of the gazetteer', async () => {
  const { band, suggest } = await startWithBand({ env: { PLACES: 'fixed' } });
  expect(await suggest('paris')).toEqual([]);
  const [venue] = await suggest('100 main');
  expect((await band.postShow({ placeId: venue.placeId })).address).toBe(
    '100 Main Street, Nashville, Tennessee, US',
  );
});

test('whatever is typed, each suggestion is a place to post at', async () => {
  const { band, suggest } = await startWithBand();
  const piece = fc.oneof(
    fc.constantFrom(
      '12',
      'st',
      'the',
      'and',
      ',',
      '%',
      '_',
      '"',
      ':',
      '-',
      'oak',
      'ga',
      'athens',
      '🎸'.repeat(20),
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const typing = fc
    .array(piece, { maxLength: 6 })
    .map((pieces) => pieces.join(' '))
    .filter((text) => text.length <= 200);
  await fc.assert(
    fc.asyncProperty(typing, async (text) => {
      const last = (await suggest(text, ATHENS)).at(-1);
      if (last) expect((await band.postShow({ placeId: last.placeId })).address).toBe(last.address);
    }),
    { seed: 7, numRuns: 120 },
  );
});
