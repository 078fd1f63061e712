import { expect, test } from 'vitest';
import { findShows } from '../../src/shows/queries';
import { saveShow } from '../../src/shows/save';
import { reportFromStrangers } from '../moderation/steps';
import { each, messagesOf, monthOf, openVenue } from '../series/steps';
import { NASHVILLE, bodyOf, kmNorthOf, signUp } from '../support/apiClient';

test('a show sits on its night, so 00:30 on the 1st is in the month before, and past months stay', async () => {
  const { server, venue } = await openVenue();
  const fan = await signUp(server);
  for (const startsAt of ['2027-03-01T05:00', '2027-03-01T00:30', '2027-02-28T20:00'])
    await venue.postShow({ startsAt });
  expect(bodyOf(await fan.get(`/users/${venue.id}/calendar`))).toMatchObject({
    month: '2027-02',
    timeZone: 'America/Chicago',
    utcOffsetMinutes: -360,
  });

  server.setClock('2027-06-01T12:00:00Z');
  await server.runJobs();
  expect(each(await monthOf(fan, venue), 'startsAtLocal')).toEqual(['2027-02-28T20:00', '2027-03-01T00:30']);
  expect(each(await monthOf(fan, venue, '2027-03'), 'startsAtLocal')).toEqual(['2027-03-01T05:00']);
});

test('a host with no address has each show in its own zone, at both ends of the month', async () => {
  const { server } = await openVenue();
  const host = await signUp(server, 'venue');
  expect(bodyOf(await host.get(`/users/${host.id}/calendar`))).toMatchObject({
    utcOffsetMinutes: null,
    shows: [],
  });
  await host.postShow({ startsAt: '2027-03-01T05:00', at: { lat: -36.85, lng: 174.76 } });
  await host.postShow({ startsAt: '2027-04-01T04:59', at: { lat: 21.31, lng: -157.86 } });
  expect(each(await monthOf(host, host, '2027-03'), 'timeZone')).toEqual([
    'Pacific/Auckland',
    'Pacific/Honolulu',
  ]);
});

test('a cancelled show stays on the calendar, and a hidden one only for its owner', async () => {
  const { server, venue } = await openVenue();
  bodyOf(await venue.post(`/shows/${(await venue.postShow()).id}/cancel`));
  await reportFromStrangers(server, await venue.postShow());
  expect(each(await monthOf(await signUp(server), venue), 'status')).toEqual(['cancelled']);
  expect(each(await monthOf(venue, venue), 'status')).toEqual(['cancelled', 'hidden']);
});

test('a bad month is named, and an unknown account is not found', async () => {
  const { venue } = await openVenue();
  for (const month of ['2027-13', '2027-2', '2027-02-01', 'March', '', '0001-01']) {
    const { status, body } = await venue.get(`/users/${venue.id}/calendar`, { month });
    expect([status, body.error.fields]).toEqual([422, { month: 'Use a month such as 2027-03' }]);
  }
  expect((await venue.get('/users/nobody/calendar')).status).toBe(404);
});

test('moving keeps the times and the RSVPs, and tells the attendees', async () => {
  const { server, venue } = await openVenue();
  const fan = await signUp(server);
  const { id } = await venue.postShow({ startsAt: '2027-02-06T00:30', endsAt: '2027-02-06T03:00' });
  bodyOf(await fan.put(`/shows/${id}/rsvp`));
  expect((await fan.post(`/shows/${id}/move`, { night: '2027-03-31' })).status).toBe(403);
  expect((await venue.post(`/shows/${id}/move`, { night: '2027-01-20' })).status).toBe(422);
  expect(bodyOf(await venue.post(`/shows/${id}/move`, { night: '2027-03-31' }))).toMatchObject({
    id,
    startsAtLocal: '2027-04-01T00:30',
    endsAtLocal: '2027-04-01T03:00',
    rsvpCount: 1,
  });
  expect(await messagesOf(fan)).toEqual(['Show updated: time changed']);
});

test('moving gives no time to a show that had none', async () => {
  const { server, venue } = await openVenue();
  const { id } = await venue.postShow();
  await server.context.write(async (work) => {
    const before = (await findShows(work, [id])).get(id);
    await saveShow(work, { before, after: { ...before, timeTba: true } });
  });
  expect(bodyOf(await venue.post(`/shows/${id}/move`, { night: '2027-02-20' }))).toMatchObject({
    night: '2027-02-20',
    timeTba: true,
  });
});

test('an overlap is reported on any date of a series, and never refused', async () => {
  const { venue } = await openVenue();
  const booked = await venue.postShow({ startsAt: '2027-02-12T18:00', endsAt: '2027-02-12T21:00' });
  const overlaps = async (query) =>
    each(bodyOf(await venue.get('/shows/clashes', { placeId: booked.placeId, ...query })).overlaps, 'id');

  expect(await overlaps({ startsAt: '2027-02-12T20:00' })).toEqual([booked.id]);
  expect(await overlaps({ startsAt: '2027-02-05T20:00', repeat: 'FREQ=WEEKLY' })).toEqual([booked.id]);
  expect(await overlaps({ startsAt: '2027-02-12T21:00' })).toEqual([]);
  expect(await overlaps({ startsAt: '2027-02-12T16:00', endsAt: '2027-02-12T18:00' })).toEqual([]);
  expect(await overlaps({ startsAt: '2027-02-12T20:00', exceptId: booked.id })).toEqual([]);
  const backRoom = await venue.postShow({ startsAt: '2027-02-12T20:00' });
  bodyOf(await venue.post(`/shows/${booked.id}/cancel`));
  expect(await overlaps({ startsAt: '2027-02-12T20:00' })).toEqual([backRoom.id]);
});

test('the same gig is one on the same night at the same venue account, or at an exact pin within 150 m', async () => {
  const { server, venue } = await openVenue();
  const band = await signUp(server, 'band');
  const early = await venue.postShow({ startsAt: '2027-02-12T18:00' });
  const offered = async (km, { approximate = false, ...query } = {}) => {
    const { placeId } = bodyOf(
      await band.post('/places', { label: 'Next door', ...kmNorthOf(NASHVILLE, km), approximate }),
    );
    return each(
      bodyOf(await band.get('/shows/clashes', { placeId, startsAt: '2027-02-13T00:30', ...query })).sameGigs,
      'id',
    );
  };
  expect(await offered(0.149)).toEqual([early.id]);
  expect(await offered(5, { venueId: venue.id })).toEqual([early.id]);
  expect(await offered(0.151)).toEqual([]);
  expect(await offered(0, { approximate: true })).toEqual([]);
  expect(await offered(0, { startsAt: '2027-02-13T18:00' })).toEqual([]);
  await reportFromStrangers(server, early);
  expect(await offered(0.1)).toEqual([]);
});
