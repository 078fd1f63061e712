import { expect, test } from 'vitest';
import { kmNorthOf, NASHVILLE, signUp } from '../support/apiClient';
import { ATHENS, startWithBand, suggestTo } from './steps';

const HOME = kmNorthOf(ATHENS, 1);
const statusOfPostAt = async (account, placeId) =>
  (await account.post('/shows', await account.showFields({ placeId }))).status;

test('an unknown address is the last suggestion, in the town that it names', async () => {
  const { band, suggest } = await startWithBand();
  for (const text of [
    '12 Oak Street Athens GA',
    '12 Oak Street, Athens, Georgia 30601',
    '12 Oak Street, athens geo',
  ]) {
    expect((await suggest(text, NASHVILLE)).at(-1), text).toMatchObject({
      kind: 'typed',
      label: '12 Oak Street, Athens, Georgia, US',
      ...ATHENS,
    });
  }
  const { placeId } = (await suggest('12 Oak Street, Athens GA')).at(-1);
  expect(await band.postShow({ placeId })).toMatchObject({
    address: '12 Oak Street, Athens, Georgia, US',
    town: 'Athens, Georgia, US',
    approximate: true,
    timeZone: 'America/New_York',
  });
});

test('with no town named, it is in the searcher’s own, not in Street or Berlin', async () => {
  const { suggest } = await startWithBand();
  const labels = async (text) => (await suggest(text, NASHVILLE)).map(({ label }) => label);
  expect(await labels('12 Oak Street')).toEqual(['12 Oak Street, Nashville, Tennessee, US']);
  expect((await labels('Cafe Berlin'))[0]).toBe('Cafe Berlin, Nashville, Tennessee, US');
});

test('a pin is offered again to its maker alone', async () => {
  const { server, band, suggest } = await startWithBand();
  const pin = await band.pinPlace(HOME, '12 Secret Street');
  expect(pin).toMatchObject({
    ...HOME,
    address: '12 Secret Street',
    town: 'Athens, Georgia, US',
    timeZone: 'America/New_York',
    approximate: false,
  });
  for (const text of ['secr', '12 secret st', '12 Secret Street, Athens GA'])
    expect((await suggest(text))[0], text).toEqual(pin);

  const stranger = await signUp(server, 'band');
  expect(await suggestTo(stranger)('12 secret st')).toEqual([]);
  expect(await statusOfPostAt(stranger, pin.placeId)).toBe(422);
});

test('pinning an address again offers the newer pin', async () => {
  const { server, band, suggest } = await startWithBand();
  await band.post('/places', { label: '12 Secret Street', ...ATHENS, approximate: true });
  server.advanceClock(1000);
  const better = await band.pinPlace(HOME, '12 Secret Street');
  expect(await suggest('12 secret st')).toEqual([better]);
});

test('a venue account’s address is anyone’s only while it is public', async () => {
  const { server, band, suggest } = await startWithBand();
  const venue = await signUp(server, 'venue', { displayName: 'The Kudzu Room' });
  const { placeId } = await venue.pinPlace(HOME, '77 Vine Row');
  await venue.patch('/me', { placeId });
  expect(await suggest('kudzu')).toEqual([]);

  await venue.patch('/me', { addressIsPublic: true });
  const [offered] = await suggest('kudzu');
  expect(offered).toMatchObject({
    ...HOME,
    name: 'The Kudzu Room',
    address: '77 Vine Row',
    venueId: venue.id,
  });
  expect((await suggest('77 vine r'))[0]).toEqual(offered);
  for (const id of [offered.placeId, placeId])
    expect((await band.postShow({ placeId: id })).address).toBe('77 Vine Row');
  expect(await statusOfPostAt(band, (await venue.pinPlace(ATHENS, 'The owner’s flat')).placeId)).toBe(422);

  await venue.patch('/me', { addressIsPublic: false });
  expect(await suggest('kudzu')).toEqual([]);
  for (const id of [offered.placeId, placeId]) expect(await statusOfPostAt(band, id)).toBe(422);
});

test('a bad pin is refused by field', async () => {
  const { band } = await startWithBand();
  const { status, body } = await band.post('/places', { label: ' ', lat: 95, lng: 'east' });
  expect([status, Object.keys(body.error.fields)]).toEqual([422, ['label', 'lat', 'lng']]);
});
