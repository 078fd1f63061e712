import { expect, test } from 'vitest';
import { hoursFromNow, signUp } from '../support/apiClient';
import { openStream } from '../support/streamReader';
import { startTestServer } from '../support/testServer';

const DAY_MS = 86_400_000;

test('a profile edit changes only the fields that it names', async () => {
  const band = await signUp(await startTestServer(), 'band');
  await band.patch('/me', { bio: ' Loud. ', instagramHandle: 'https://www.instagram.com/TinWhistle/?hl=en' });
  await band.patch('/me', { theme: 'dark', reminderLeadMinutes: 60 });
  expect((await band.get('/me')).body).toEqual({
    ...band.user,
    bio: 'Loud.',
    instagramHandle: 'tinwhistle',
    theme: 'dark',
    reminderLeadMinutes: 60,
  });
});

test('a faulty edit names its fields and changes nothing', async () => {
  const band = await signUp(await startTestServer(), 'band');
  const faults = { bio: 'x'.repeat(301), spotifyUrl: 'http://example.com/artist', reminderLeadMinutes: 5 };
  const { body } = await band.patch('/me', { ...faults, homeCity: 'Leeds' });
  expect(Object.keys(body.error.fields)).toEqual(Object.keys(faults));
  expect((await band.get('/me')).body).toEqual(band.user);
});

test('a name is counted in characters, and must be text that can be seen', async () => {
  const fan = await signUp(await startTestServer());
  const faultOf = async (displayName) => (await fan.patch('/me', { displayName })).body.error?.message;

  expect(await faultOf('🎸'.repeat(40))).toBeUndefined();
  expect(await faultOf('🎸')).toBe('Display name must be at least 2 characters');
  expect(await faultOf('\u200b \u200b')).toBe('Display name is required');
  for (const broken of ['Tin\0Whistle', 'Tin 🎸'.slice(0, -1)])
    expect(await faultOf(broken)).toBe('Display name holds a character that is not text');
});

test('an avatar must be one’s own upload', async () => {
  const server = await startTestServer();
  const [fan, other] = [await signUp(server), await signUp(server)];
  const avatarUrl = await fan.uploadFlyer();
  expect((await other.patch('/me', { avatarUrl })).body.error.fields).toHaveProperty('avatarUrl');
  expect((await fan.patch('/me', { avatarUrl })).body.avatarUrl).toBe(avatarUrl);
});

test('an address picked by a venue’s name still takes posts once that venue is private', async () => {
  const server = await startTestServer();
  const [hall, backRoom] = [await signUp(server, 'venue'), await signUp(server, 'venue')];
  await hall.patch('/me', { placeId: (await hall.pinPlace()).placeId, addressIsPublic: true });
  for (const venue of [backRoom, hall]) await venue.patch('/me', { placeId: `venue:${hall.id}` });
  await hall.patch('/me', { addressIsPublic: false });

  for (const venue of [backRoom, hall]) {
    const { placeId } = (await venue.get('/me')).body;
    expect((await venue.postShow({ placeId })).address).toBe('12 Cellar Lane');
  }
});

test('a venue’s new address is private until its owner says otherwise', async () => {
  const server = await startTestServer();
  const [venue, fan] = [await signUp(server, 'venue'), await signUp(server)];
  async function moveTo(label, flags) {
    await venue.patch('/me', { placeId: (await venue.pinPlace(undefined, label)).placeId, ...flags });
    return (await fan.get(`/users/${venue.id}`)).body.place?.address;
  }
  expect(await moveTo('1 Market Square', { addressIsPublic: true })).toBe('1 Market Square');
  expect(await moveTo('2 Market Square', { addressIsPublic: true })).toBe('2 Market Square');
  expect(await moveTo('9 Quiet Close')).toBeUndefined();
});

test('deleting an account cancels its future shows, tells their attendees and withdraws its RSVPs', async () => {
  const server = await startTestServer();
  const [band, other, fan] = [
    await signUp(server, 'band'),
    await signUp(server, 'band'),
    await signUp(server),
  ];
  const played = await band.postShow({ startsAt: hoursFromNow(1) });
  const coming = await band.postShow({ startsAt: hoursFromNow(72) });
  const supporting = await other.postShow({
    startsAt: hoursFromNow(96),
    lineup: [{ name: 'A band', userId: band.id }],
  });
  for (const show of [coming, supporting])
    for (const guest of [band, fan]) await guest.put(`/shows/${show.id}/rsvp`);
  server.advanceClock(DAY_MS);
  const stream = await openStream(server, band);

  expect((await band.delete('/me')).body).toEqual(band.user);
  await stream.ended;
  const read = async ({ id }) => (await fan.get(`/shows/${id}`)).body;
  expect(await read(played)).toMatchObject({ status: 'active', owner: null });
  expect(await read(coming)).toMatchObject({ status: 'cancelled', rsvpCount: 1 });
  expect(await read(supporting)).toMatchObject({
    status: 'active',
    rsvpCount: 1,
    lineup: [{ name: 'A band', userId: null }],
  });
  expect((await fan.get('/me/notices')).body.notices).toMatchObject([
    { showId: coming.id, message: 'Show cancelled' },
  ]);
  expect([(await band.get('/me')).status, (await fan.get(`/users/${band.id}`)).status]).toEqual([401, 404]);
  expect((await signUp(server, 'fan', { email: band.email })).id).not.toBe(band.id);
});

test('a venue hears that a deleted band’s show is cancelled', async () => {
  const server = await startTestServer();
  const [venue, band] = [await signUp(server, 'venue'), await signUp(server, 'band')];
  const show = await band.postShow({ venueId: venue.id });
  await venue.put(`/me/calendar/${show.id}`);
  await band.delete('/me');
  expect((await venue.get('/me/notices')).text).toContain('A band cancelled');
});

test('a deleted venue leaves nothing but its shows, and its weekly night makes no more of them', async () => {
  const server = await startTestServer();
  const [venue, band] = [await signUp(server, 'venue'), await signUp(server, 'band')];
  const { placeId } = await venue.pinPlace();
  await venue.patch('/me', { placeId, addressIsPublic: true, avatarUrl: await venue.uploadFlyer() });
  await venue.postShow({ placeId, repeat: 'FREQ=WEEKLY' });
  const { place } = (await band.get(`/users/${venue.id}`)).body;
  const guestShow = await band.postShow({ placeId: place.placeId, venueId: venue.id });
  for (const path of [`/shows/${guestShow.id}/save`, `/shows/${guestShow.id}/rsvp`, `/follows/${band.id}`]) {
    expect((await venue.put(path)).status).toBeLessThan(300);
  }
  await band.put(`/follows/${venue.id}`);

  await venue.delete('/me');
  expect((await band.get(`/shows/${guestShow.id}`)).body).toMatchObject({ status: 'active', venueId: null });
  expect(
    (await band.patch(`/shows/${guestShow.id}`, { title: 'Still On', placeId: guestShow.placeId })).status,
  ).toBe(200);

  const { db } = server.context;
  const mentions = [];
  for (const { name } of await db.introspection.getTables()) {
    if (JSON.stringify(await db.selectFrom(name).selectAll().execute()).includes(venue.id))
      mentions.push(name);
  }
  expect(mentions.sort()).toEqual(['changes', 'feedEntries', 'media', 'shows']);

  server.advanceClock(30 * DAY_MS);
  await server.runJobs();
  expect(await db.selectFrom('shows').select('id').where('cancelled', '=', 0).execute()).toEqual([
    { id: guestShow.id },
  ]);
});
