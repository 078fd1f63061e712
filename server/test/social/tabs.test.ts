import { expect, test } from 'vitest';
import { HOUR_MS } from '@contract/time';
import { hoursFromNow, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

async function titlesOn(reader, account, tab, { limit, betweenPages = () => {} }) {
  const titles = [];
  let cursor;
  do {
    const { body } = await reader.get(`/users/${account.id}/shows`, { tab, limit, cursor });
    titles.push(...body.shows.map(({ title }) => title));
    cursor = body.nextCursor;
    betweenPages();
  } while (cursor);
  return titles;
}

/** A band's own shows and those it is tagged in, all saved and RSVP'd to by a fan, seen at hour 50. */
async function aSeason() {
  const server = await startTestServer();
  const [band, venue, fan] = await Promise.all(['band', 'venue', 'fan'].map((type) => signUp(server, type)));
  const start = server.now();
  const hour = (hours) => hoursFromNow(hours, start);
  const lineup = [{ name: 'A band', userId: band.id }];
  const ids = {};
  for (const [poster, title, fields] of [
    [band, 'Last', { startsAt: hour(90) }],
    [venue, 'Oldest', { startsAt: hour(1), lineup }],
    [band, 'Weekender', { startsAt: hour(10), endsAt: hour(55) }],
    [band, 'Yesterday', { startsAt: hour(30) }],
    [venue, 'Room one', { startsAt: hour(60), lineup }],
    [band, 'Room two', { startsAt: hour(60), lineup }],
    [venue, 'On now', { startsAt: hour(49), lineup }],
  ]) {
    ids[title] = (await poster.postShow({ title, ...fields })).id;
    for (const mark of ['rsvp', 'save']) await fan.put(`/shows/${ids[title]}/${mark}`);
  }
  await venue.postShow({ title: 'Without the band' });
  server.setClock(hour(50));
  return { server, band, fan, ids, hour };
}

const IN_ORDER = ['Weekender', 'On now', 'Room one', 'Room two', 'Last', 'Yesterday', 'Oldest'];

test('each tab lists upcoming shows soonest first, then past ones latest first, at any page size', async () => {
  const { band, fan } = await aSeason();
  for (const limit of [1, 2, 5, 7, 20]) {
    expect(await titlesOn(fan, band, 'posted', { limit })).toEqual(IN_ORDER);
    expect(await titlesOn(band, fan, 'liked', { limit })).toEqual(IN_ORDER);
    expect(await titlesOn(band, fan, 'attending', { limit })).toEqual(IN_ORDER);
  }
  expect((await fan.get(`/users/${band.id}`)).body.counts).toEqual({ posted: 7, liked: 0, attending: 0 });
  expect((await fan.get(`/users/${fan.id}`)).body.counts).toEqual({ posted: 0, liked: 7, attending: 7 });
});

test('shows that end while a tab is being paged are listed once', async () => {
  const { server, band, fan } = await aSeason();
  const betweenPages = () => server.advanceClock(20 * HOUR_MS);
  expect(await titlesOn(fan, band, 'posted', { limit: 2, betweenPages })).toEqual(IN_ORDER);
});

test('a moved show moves on the tabs of those who saved it or are going', async () => {
  const { band, fan, ids, hour } = await aSeason();
  await band.patch(`/shows/${ids.Last}`, { startsAt: hour(52) });
  for (const tab of ['liked', 'attending']) {
    expect((await titlesOn(fan, fan, tab, { limit: 2 })).slice(1, 4)).toEqual(['On now', 'Last', 'Room one']);
  }
});

test('a bad tab or cursor is refused by name', async () => {
  const fan = await signUp(await startTestServer());
  for (const field of ['tab', 'cursor']) {
    const { status, body } = await fan.get(`/users/${fan.id}/shows`, { [field]: 'going' });
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  }
});
