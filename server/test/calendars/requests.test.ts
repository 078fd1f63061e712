import { expect, test } from 'vitest';
import {
  datesOf,
  each,
  editOne,
  editOnward,
  messagesOf,
  monthOf,
  openVenue,
  postSeries,
  runJobsAt,
} from '../series/steps';
import { NASHVILLE, bodyOf, kmNorthOf, signUp } from '../support/apiClient';

async function bandAndVenue() {
  const { server, venue } = await openVenue();
  const band = await signUp(server, 'band', { displayName: 'Wet Paint' });
  const places = bodyOf(await band.get('/places', { q: 'the cellar', ...NASHVILLE }));
  const { placeId } = places.find((place) => place.venueId === venue.id);
  const ask = () => band.postShow({ title: 'First Coat', placeId, startsAt: '2027-02-12T20:00' });
  return { server, venue, band, placeId, ask };
}

const requestsOf = async (account) => bodyOf(await account.get('/me/requests')).requests;
const accept = async (venue, { id }, scope = 'one') =>
  bodyOf(await venue.put(`/me/calendar/${id}?scope=${scope}`));

test('a band’s show is in the feed at once, and on the calendar only while the venue agrees', async () => {
  const { venue, band, ask } = await bandAndVenue();
  const own = await venue.postShow({ title: 'Quiz', startsAt: '2027-02-12T18:00' });
  const show = await ask();
  const inFeed = async () => each(bodyOf(await venue.get('/shows', NASHVILLE)).shows, 'id');
  expect(await inFeed()).toContain(show.id);
  expect(each(await monthOf(band, venue), 'id')).toEqual([own.id]);
  expect(await requestsOf(venue)).toEqual([
    {
      kind: 'calendar',
      show,
      dates: 1,
      alsoThatNight: ['Quiz'],
      from: { id: band.id, displayName: 'Wet Paint', accountType: 'band', avatarUrl: null },
    },
  ]);

  await accept(venue, show);
  await accept(venue, show);
  expect(each(await monthOf(band, venue), 'id')).toEqual([own.id, show.id]);
  expect(await requestsOf(venue)).toEqual([]);

  expect(bodyOf(await venue.delete(`/me/calendar/${show.id}`)).venueId).toBeNull();
  expect((await editOne(band, show, { title: 'Second Coat', placeId: show.placeId })).venueId).toBeNull();
  expect(each(await monthOf(band, venue), 'id')).toEqual([own.id]);
  expect(await inFeed()).toContain(show.id);
  expect(await messagesOf(venue)).toEqual(['Wet Paint asks to put First Coat on your calendar']);
  expect(await messagesOf(band)).toEqual([
    'The Cellar accepted First Coat for its calendar',
    'The Cellar declined First Coat for its calendar',
  ]);
});

test('a request for a series names what is booked on any of its nights', async () => {
  const { venue, band, placeId } = await bandAndVenue();
  await postSeries(venue, 'FREQ=WEEKLY;COUNT=2', { title: 'Quiz', startsAt: '2027-02-12T18:00' });
  await venue.postShow({ title: 'In Between', startsAt: '2027-02-13T20:00' });
  await postSeries(band, 'FREQ=WEEKLY;COUNT=3', { placeId });
  expect(await requestsOf(venue)).toMatchObject([{ dates: 3, alsoThatNight: ['Quiz'] }]);
});

test('only the venue that was asked can answer, and only a venue can be asked', async () => {
  const { server, venue, band, ask } = await bandAndVenue();
  const show = await ask();
  for (const other of [band, await signUp(server, 'venue')]) {
    expect((await other.put(`/me/calendar/${show.id}`)).status).toBe(403);
    expect((await other.delete(`/me/calendar/${show.id}`)).status).toBe(403);
  }
  for (const venueId of [band.id, 'nobody']) {
    expect((await band.patch(`/shows/${show.id}`, { venueId })).body.error.fields).toHaveProperty('venueId');
  }
  await band.postShow({ venueId: venue.id, venueAccepted: true });
  expect(await monthOf(band, venue)).toEqual([]);
});

test('accepting lets the venue correct the times and mark it sold out, and no more', async () => {
  const { venue, band, ask } = await bandAndVenue();
  const show = await ask();
  const path = `/shows/${show.id}`;
  expect((await venue.patch(path, { soldOut: true })).status).toBe(403);
  await accept(venue, show);

  await editOne(venue, show, { startsAt: '2027-02-12T21:00', doorsAt: '2027-02-12T20:00' });
  expect(await editOne(venue, show, { soldOut: true })).toMatchObject({
    soldOut: true,
    startsAtLocal: '2027-02-12T21:00',
    venueAccepted: true,
  });
  const refused = [
    await venue.patch(path, { title: 'Ours' }),
    await venue.post(`${path}/cancel`),
    await venue.delete(path),
    await venue.patch(path, { startsAt: '2027-02-13T19:00' }),
    await venue.patch(path, { startsAt: '2027-02-12T00:30' }),
  ];
  expect(each(refused, 'status')).toEqual([403, 403, 403, 422, 422]);
  expect((await messagesOf(band)).slice(1)).toEqual([
    'The Cellar corrected the times of First Coat',
    'The Cellar marked First Coat sold out',
  ]);
});

test('an accepted show asks again on another night, and leaves the calendar for another address', async () => {
  const { venue, band, ask } = await bandAndVenue();
  const show = await accept(venue, await ask());
  expect((await editOne(band, show, { startsAt: '2027-02-13T00:30' })).venueAccepted).toBe(true);
  expect((await editOne(band, show, { startsAt: '2027-02-13T20:00' })).venueAccepted).toBe(false);
  await accept(venue, show);
  expect(bodyOf(await band.post(`/shows/${show.id}/move`, { night: '2027-02-14' })).venueAccepted).toBe(
    false,
  );
  await accept(venue, show);
  const { placeId } = await band.pinPlace(kmNorthOf(NASHVILLE, 3));
  expect((await editOne(band, show, { placeId })).venueId).toBeNull();

  const asks = 'Wet Paint asks to put First Coat on your calendar';
  expect(await messagesOf(venue)).toEqual([
    asks,
    'Wet Paint changed the time of First Coat',
    asks,
    asks,
    'Wet Paint took First Coat off your calendar',
  ]);
});

test('a residency is one request, and its answer holds for dates made later', async () => {
  const { server, venue, band, placeId } = await bandAndVenue();
  const dates = await postSeries(band, 'FREQ=WEEKLY', { placeId });
  expect(await requestsOf(venue)).toMatchObject([{ dates: 26, show: { id: dates[0].id } }]);
  expect(await messagesOf(venue)).toEqual(['Wet Paint asks to put 26 dates of Open Mic on your calendar']);

  bodyOf(await venue.delete(`/me/calendar/${dates[1].id}`));
  await accept(venue, dates[0], 'following');
  await editOnward(venue, dates[0], { startsAt: '2027-02-05T21:00' });
  await runJobsAt(server, '2027-02-04');
  const after = await datesOf(band);
  expect(after[1]).toMatchObject({ venueId: null, startsAtLocal: '2027-02-12T20:00' });
  expect(after.at(-1)).toMatchObject({ venueAccepted: true, startsAtLocal: '2027-08-06T21:00' });

  await editOnward(band, dates[2], { startsAt: '2027-02-20T21:00' });
  await runJobsAt(server, '2027-02-12');
  expect((await datesOf(band)).at(-1)).toMatchObject({
    venueId: venue.id,
    venueAccepted: false,
    night: '2027-08-14',
  });
  bodyOf(await venue.delete('/me'));
  await runJobsAt(server, '2027-02-19');
  expect((await datesOf(band)).at(-1)).toMatchObject({ venueId: null, night: '2027-08-21' });
});

test('a band joins a line-up when its owner agrees, and can remove its tag', async () => {
  const { server, venue, band } = await bandAndVenue();
  const show = await venue.postShow({
    title: 'Three Bands',
    lineup: [{ name: 'WET PAINT' }, { name: 'Dry Rot' }],
  });
  const path = `/shows/${show.id}/lineup-requests`;
  expect((await (await signUp(server)).post(path)).status).toBe(403);
  expect((await venue.put(`${path}/${band.id}`)).status).toBe(404);
  bodyOf(await band.post(path));
  bodyOf(await band.post(path));
  expect((await band.put(`${path}/${band.id}`)).status).toBe(403);
  expect(await requestsOf(venue)).toMatchObject([{ kind: 'lineup', from: { id: band.id } }]);
  expect(await messagesOf(venue)).toEqual(['Wet Paint asks to join the line-up of Three Bands']);

  expect(bodyOf(await venue.delete(`${path}/${band.id}`)).lineup).toEqual(show.lineup);
  bodyOf(await band.post(path));
  expect(each(bodyOf(await venue.put(`${path}/${band.id}`)).lineup, 'userId')).toEqual([band.id, null]);
  expect(await requestsOf(venue)).toEqual([]);
  expect(each(await monthOf(band, band), 'id')).toEqual([show.id]);
  expect(await messagesOf(band)).toEqual([
    'The Cellar declined your request to join Three Bands',
    'The Cellar added you to the line-up of Three Bands',
  ]);

  expect((await venue.delete(`/shows/${show.id}/tag`)).status).toBe(403);
  expect(bodyOf(await band.delete(`/shows/${show.id}/tag`)).lineup[0]).toEqual({
    name: 'Wet Paint',
    userId: null,
  });
  expect(await datesOf(band)).toEqual([]);
});

test('a removed tag comes back neither with a series edit nor with new dates', async () => {
  const { server, venue, band } = await bandAndVenue();
  const dates = await postSeries(venue, 'FREQ=WEEKLY', { lineup: [{ userId: band.id }] });
  bodyOf(await band.delete(`/shows/${dates[1].id}/tag`));
  await editOnward(venue, dates[0], { lineup: [{ userId: band.id }, { name: 'Dry Rot' }] });
  bodyOf(await band.delete(`/shows/${dates[3].id}/tag?scope=following`));
  await runJobsAt(server, '2027-03-01');
  expect(each(await datesOf(band), 'night')).toEqual(['2027-02-05', '2027-02-19']);
});
