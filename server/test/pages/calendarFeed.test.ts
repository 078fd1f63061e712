import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GENRES } from '@contract/shows';
import { DAY_MS, MINUTE_MS, shiftWallTime } from '@contract/time';
import { bodyOf, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { STREET, eventsIn, openVenue, visit } from './support';

const startAt = '2027-02-20T12:00:00Z';

async function setUp(options = {}) {
  const server = await startTestServer({ startAt });
  const venue = await openVenue(server, options);
  const feed = (headers = {}) => visit(server, `/v/${venue.id}/calendar.ics`, headers);
  return { server, venue, feed, events: async () => eventsIn((await feed()).text) };
}

test('a show keeps one UID through edits and its cancellation, and each raises SEQUENCE', async () => {
  const { server, venue, events } = await setUp();
  const show = await venue.book({ startsAt: '2027-03-12T20:00' });
  const [posted] = await events();
  expect(posted).toMatchObject({
    summary: 'Basement Tapes',
    start: new Date('2027-03-13T02:00Z'),
    status: 'CONFIRMED',
  });
  expect(posted.location).toContain(`The Cellar, ${STREET}`);

  bodyOf(await venue.patch(`/shows/${show.id}`, { title: 'Attic Tapes', startsAt: '2027-03-19T20:00' }));
  const [moved] = await events();
  expect(moved).toMatchObject({
    uid: posted.uid,
    summary: 'Attic Tapes',
    start: new Date('2027-03-20T01:00Z'),
  });

  bodyOf(await venue.post(`/shows/${show.id}/cancel`));
  const [cancelled] = await events();
  expect(cancelled).toMatchObject({
    uid: posted.uid,
    summary: 'Cancelled: Attic Tapes',
    status: 'CANCELLED',
  });
  expect([posted, moved, cancelled].map(({ sequence }) => Number(sequence))).toEqual([0, 1, 2]);

  const single = await visit(server, `/s/${show.id}/event.ics`);
  expect(single.headers['content-type']).toBe('text/calendar; charset=utf-8');
  expect(eventsIn(single.text)).toEqual([cancelled]);
});

test('the ETag outlasts an RSVP, a day and a restart, but not an edit', async () => {
  const server = await startTestServer({ startAt, env: { PUBLIC_URL: 'https://gigs.test' } });
  const venue = await openVenue(server);
  const show = await venue.book();
  const path = `/v/${venue.id}/calendar.ics`;
  const known = { 'if-none-match': (await visit(server, path)).headers.etag };

  bodyOf(await (await signUp(server)).put(`/shows/${show.id}/rsvp`));
  server.advanceClock(2 * DAY_MS);
  await server.restart();
  expect(await visit(server, path, known)).toMatchObject({ status: 304, text: '' });

  server.advanceClock(-2 * DAY_MS);
  bodyOf(await venue.patch(`/shows/${show.id}`, { soldOut: true }));
  const changed = await visit(server, path, known);
  expect(eventsIn(changed.text)).toMatchObject([
    { summary: 'Sold out: Basement Tapes', url: `https://gigs.test/s/${show.id}` },
  ]);
});

test('Time TBA is an all-day event, and stays Time TBA when it is imported elsewhere', async () => {
  const { server, venue, feed } = await setUp();
  await venue.bring('Date,Band\n2027-03-12,Low Tide\n');
  const { text } = await feed();
  expect(text).toContain('DTSTART;VALUE=DATE:20270312\r\nDTEND;VALUE=DATE:20270313\r\n');
  expect(eventsIn(text)[0].description).toContain('Time TBA');
  const preview = bodyOf(await (await openVenue(server)).upload('/imports', text));
  expect(preview.rows).toMatchObject([{ title: 'Low Tide', timeTba: true }]);
});

test('no name or title can add a line to a calendar', async () => {
  const { venue, feed, events } = await setUp({ displayName: 'A\r\nBEGIN:VEVENT' });
  await venue.book({ title: 'B\rATTENDEE:x\nEND:VEVENT', description: '🎸'.repeat(200) });
  const lines = (await feed()).text.split(/\r\n|\r|\n/);
  expect(lines.filter((line) => /^(BEGIN:VEVENT|END:VEVENT|ATTENDEE)/.test(line))).toEqual([
    'BEGIN:VEVENT',
    'END:VEVENT',
  ]);
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect((await events())[0].description).toContain('🎸'.repeat(200));
});

test('an exported calendar reads the same in a second parser, and imports into another venue as the same shows', async () => {
  const server = await startTestServer({ startAt });
  // prettier-ignore
  const word = fc.constantFrom('Low', 'Tide,', 'Café;', '夜の', '🎸🥁', 'a\\b', '"Moth"', '<b>', '&amp;', '(Cancelled)', 'Private party', '7-9pm', 'x:y');
  const words = (most, joint = ' ') =>
    fc
      .array(word, { minLength: 1, maxLength: most })
      .map((all) => all.join(joint))
      .filter((text) => text.length > 2);
  const show = fc.record({
    title: words(5),
    venueName: words(3),
    description: fc.oneof(fc.constant(''), words(40), words(9, '\n\n')),
    // Quarter hours through a month in which the clocks change.
    quarter: fc.noBias(fc.nat(29 * 96)),
    length: fc.option(fc.integer({ min: 90, max: 600 })),
    doorsLead: fc.option(fc.constantFrom(0, 90)),
    ticketUrl: fc.option(fc.constant('https://tickets.test/a,b;c?d=1&e=2')),
    price: fc.option(fc.constantFrom('Free', '$10 adv / $12 door', '£0')),
    ageLimit: fc.option(fc.constantFrom(0, 18, 21)),
    lineup: fc.uniqueArray(words(2), { maxLength: 3 }).map((names) => names.map((name) => ({ name }))),
    genres: fc.shuffledSubarray([...GENRES], { maxLength: 3 }),
    soldOut: fc.boolean(),
    isCancelled: fc.nat(4).map((draw) => draw === 0),
  });
  // prettier-ignore
  const carried = ['title', 'venueName', 'description', 'startsAt', 'startsAtLocal', 'endsAt', 'doorsAtLocal', 'timeZone', 'lat', 'lng', 'ticketUrl', 'price', 'ageLimit', 'lineup', 'genres', 'soldOut'];
  const marchAt = async (venue) =>
    bodyOf(await venue.get(`/users/${venue.id}/calendar`, { month: '2027-03' })).shows;
  const goingAhead = (shows) =>
    shows
      .filter(({ status }) => status === 'active')
      .map((one) => Object.fromEntries(carried.map((field) => [field, one[field]])));

  const bookings = fc.uniqueArray(show, {
    minLength: 1,
    maxLength: 8,
    selector: ({ quarter }) => quarter >> 3,
  });
  const property = fc.asyncProperty(bookings, async (drawn) => {
    const [first, second] = [await openVenue(server), await openVenue(server, { displayName: 'Upstairs' })];
    for (const { quarter, length, doorsLead, isCancelled, ...fields } of drawn) {
      const at = (minutes) => shiftWallTime('2027-03-01T12:00', (quarter * 15 + minutes) * MINUTE_MS);
      const times = {
        startsAt: at(0),
        endsAt: length && at(length),
        doorsAt: doorsLead === null ? null : at(-doorsLead),
      };
      const { id } = await first.book({ ...fields, ...times });
      if (isCancelled) bodyOf(await first.post(`/shows/${id}/cancel`));
    }
    const shows = await marchAt(first);
    const { text } = await visit(server, `/v/${first.id}/calendar.ics`);

    expect(eventsIn(text)).toMatchObject(
      shows.map(({ title, description, startsAt, endsAt, status }) => ({
        summary: expect.stringContaining(title),
        description: expect.stringContaining(description),
        start: new Date(startsAt),
        end: new Date(endsAt ?? startsAt),
        status: status === 'active' ? 'CONFIRMED' : 'CANCELLED',
      })),
    );
    await second.bring(text);
    expect(goingAhead(await marchAt(second))).toEqual(goingAhead(shows));
  });
  await fc.assert(property, { seed: 5, numRuns: 12, endOnFailure: true });
});
