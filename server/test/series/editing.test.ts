import { expect, test } from 'vitest';
import { bodyOf, signUp } from '../support/apiClient';
import { datesOf, each, editOne, editOnward, messagesOf, openVenue, postSeries, runJobsAt } from './steps';

const clocksOf = (dates) =>
  dates.map((date) => `${date.startsAtLocal.slice(5)}-${date.endsAtLocal?.slice(11)}`);

test('an edit reaches one date unless it says following, which keeps ids, RSVPs and what was changed on one date', async () => {
  const { server, venue } = await openVenue();
  const fan = await signUp(server);
  const dates = await postSeries(venue, 'FREQ=WEEKLY;COUNT=7', { endsAt: '2027-02-05T23:00' });
  bodyOf(await fan.put(`/shows/${dates[2].id}/rsvp`));
  await editOne(venue, dates[2], { title: 'Open Mic Final' });
  await editOne(venue, dates[3], { endsAt: '2027-02-27T02:00' });
  bodyOf(await venue.post(`/shows/${dates[4].id}/move`, { night: '2027-03-06' }));
  bodyOf(await venue.post(`/shows/${dates[5].id}/cancel`));
  expect(bodyOf(await venue.get(`/shows/${dates[1].id}/series`))).toEqual({
    dates: 5,
    datesWithGuests: 1,
    isOpenEnded: false,
  });

  await editOnward(venue, dates[1], { title: 'Songs', startsAt: '2027-02-12T21:00', version: 1 });
  const after = await datesOf(venue);
  expect(each(after, 'id')).toEqual(each(dates, 'id'));
  expect(each(after, 'title')).toEqual([
    'Open Mic',
    'Songs',
    'Open Mic Final',
    'Songs',
    'Songs',
    'Open Mic',
    'Songs',
  ]);
  expect(clocksOf(after)).toEqual([
    '02-05T20:00-23:00',
    '02-12T21:00-00:00',
    '02-19T21:00-00:00',
    '02-26T21:00-02:00',
    '03-06T20:00-23:00',
    '03-12T20:00-23:00',
    '03-19T21:00-00:00',
  ]);
  expect(after[2].rsvpCount).toBe(1);
  expect(await messagesOf(fan)).toEqual(['Show updated: time changed']);
});

test('what is special about the edited date spreads only when it is asked for alone', async () => {
  const { venue } = await openVenue();
  const [first] = await postSeries(venue, 'FREQ=WEEKLY;COUNT=2');
  await editOne(venue, first, { soldOut: true, price: '$20' });
  await editOnward(venue, first, { soldOut: true, price: '$20', description: 'Bring a song' });
  expect((await datesOf(venue))[1]).toMatchObject({
    soldOut: false,
    price: null,
    description: 'Bring a song',
  });
  await editOnward(venue, first, { price: '$20' });
  expect((await datesOf(venue))[1]).toMatchObject({ soldOut: false, price: '$20' });
});

test('a date’s own end moves along when the new start would pass it', async () => {
  const { venue } = await openVenue();
  const dates = await postSeries(venue, 'FREQ=WEEKLY;COUNT=3', { endsAt: '2027-02-05T23:30' });
  await editOne(venue, dates[1], { endsAt: '2027-02-12T21:00' });
  await editOnward(venue, dates[0], { startsAt: '2027-02-05T22:00', endsAt: '2027-02-05T23:30' });
  expect(clocksOf(await datesOf(venue))).toEqual([
    '02-05T22:00-23:30',
    '02-12T22:00-23:00',
    '02-19T22:00-23:30',
  ]);
});

test('past dates are left alone, also when the edit starts from one', async () => {
  const { server, venue } = await openVenue();
  const dates = await postSeries(venue, 'FREQ=WEEKLY;COUNT=4');
  server.setClock('2027-02-15T18:00:00Z');
  await editOnward(venue, dates[0], { title: 'Songs' });
  bodyOf(await venue.post(`/shows/${dates[0].id}/cancel?scope=following`));
  expect((await datesOf(venue)).map(({ title, status }) => `${title} ${status}`)).toEqual([
    'Open Mic active',
    'Open Mic active',
    'Songs cancelled',
    'Songs cancelled',
  ]);
});

test('dates made later carry a new title, its lettered flyer, a new night and a new zone', async () => {
  const { server, venue } = await openVenue();
  const flyerUrl = bodyOf(await venue.post('/media/lettered', { title: 'Open Mic' })).url;
  const dates = await postSeries(venue, 'FREQ=WEEKLY', { flyerUrl });
  const { placeId } = await venue.pinPlace({ lat: 51.5, lng: -0.12 });
  const edited = await editOnward(venue, dates[2], { title: 'Songs', startsAt: '2027-02-17T19:30', placeId });
  await editOne(venue, dates.at(-1), { price: 'This night only' });
  await runJobsAt(server, '2027-02-15');

  const added = (await datesOf(venue)).slice(dates.length);
  expect(each(added, 'startsAt')).toEqual(['04', '11', '18'].map((day) => `2027-08-${day}T18:30:00.000Z`));
  expect(added[0]).toMatchObject({
    title: 'Songs',
    flyerUrl: edited.flyerUrl,
    price: null,
    seriesId: edited.seriesId,
  });
  expect(edited.flyerUrl).not.toBe(flyerUrl);
});

test('a shift that would put two dates on one night is refused whole', async () => {
  const { venue } = await openVenue();
  const dates = await postSeries(venue, 'FREQ=WEEKLY;COUNT=4');
  bodyOf(await venue.post(`/shows/${dates[2].id}/cancel`));
  const refused = await venue.patch(`/shows/${dates[0].id}?scope=following`, {
    startsAt: '2027-02-12T20:00',
  });
  expect(refused.body.error.fields.startsAt).toContain('two dates on 2027-02-19');
  expect(each(await datesOf(venue), 'night')).toEqual(each(dates, 'night'));
});

test('an edit that gives a new rule is refused whole', async () => {
  const { venue } = await openVenue();
  const dates = await postSeries(venue, 'FREQ=WEEKLY;COUNT=2');
  const edit = { title: 'Daily Mic', repeat: 'FREQ=DAILY' };
  const refused = await venue.patch(`/shows/${dates[0].id}?scope=following`, edit);
  expect(refused.body.error.fields.repeat).toContain('cannot change how a show repeats');
  expect(await datesOf(venue)).toEqual(dates);
});

test('deleting later dates cancels those that people plan to attend', async () => {
  const { server, venue } = await openVenue();
  const fan = await signUp(server);
  const dates = await postSeries(venue, 'FREQ=WEEKLY;COUNT=4');
  bodyOf(await fan.put(`/shows/${dates[2].id}/rsvp`));
  expect((await venue.delete(`/shows/${dates[2].id}`)).status).toBe(409);
  expect((await fan.delete(`/shows/${dates[1].id}?scope=following`)).status).toBe(403);

  bodyOf(await venue.delete(`/shows/${dates[1].id}?scope=following`));
  expect(await datesOf(venue)).toMatchObject([
    { id: dates[0].id, status: 'active' },
    { id: dates[2].id, status: 'cancelled', rsvpCount: 1 },
  ]);
  expect(await messagesOf(fan)).toEqual(['Show cancelled']);
});
