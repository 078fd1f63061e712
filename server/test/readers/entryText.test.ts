import { describe, expect, test } from 'vitest';
import { calendar, entriesOf, event } from './support';

const entry = async (...lines) =>
  (await entriesOf(calendar(event(...lines, 'DTSTART;VALUE=DATE:20270312'))))[0];
const titled = (title, ...lines) => entry(`SUMMARY:${title}`, ...lines);

describe('a time in the title', () => {
  test.each([
    ['Patio Music 5-8PM', '17:00', '2027-03-12T20:00'],
    ['Quiz (6:30p-8:00p)', '18:30', '2027-03-12T20:00'],
    ['Brunch Set 11 - 2pm', '11:00', '2027-03-12T14:00'],
    ['Late Jam (11:30pm to 2am)', '23:30', '2027-03-13T02:00'],
    ['Disco 9-1am', '21:00', '2027-03-13T01:00'],
    ['Market 12-4pm', '12:00', '2027-03-12T16:00'],
    ['Picnic noon-4pm', '12:00', '2027-03-12T16:00'],
    ['Summer Series (2:30-8:30)', '14:30', '2027-03-12T20:30'],
    ['Two sets @ 7 & 9:30 p.m.', '19:00', undefined],
    ['Low Tide, doors 7pm show 8pm', '20:00', undefined],
    ['Konzert 20:30 Uhr', '20:30', undefined],
    ['Bal 21h', '21:00', undefined],
    ['Sector 5, 8pm', '20:00', undefined],
    ['Mixtape Vol. 2 - 8pm', '20:00', undefined],
    ['Low Tide $5 - 8pm', '20:00', undefined],
  ])('%s starts at %s', async (title, clock, end) => {
    expect(await titled(title)).toMatchObject({
      title,
      start: `2027-03-12T${clock}`,
      end,
      timeAssumed: true,
      timeTba: false,
    });
  });

  test.each([
    'Low Tide',
    'Low Tide 21+ $10/12',
    '9:30 Club Night',
    '2AM Choir',
    'Psalm 3:16',
    'Midnight Choir',
    'Ages 6-10',
    'Free entry until 9pm',
    '4 Amigos',
  ])('%s has none', async (title) => {
    expect(await titled(title)).toMatchObject({
      start: '2027-03-12T20:00',
      timeAssumed: true,
      timeTba: true,
    });
  });

  test('midnight to 23:59 is a whole day, and a real time beats the title’s', async () => {
    expect(await titled('Fair', 'DTSTART:20270312T000000', 'DTEND:20270312T235959')).toMatchObject({
      timeTba: true,
    });
    expect(await titled('Jam 9pm', 'DTSTART:20270312T190000')).toMatchObject({
      start: '2027-03-12T19:00',
      timeAssumed: false,
    });
  });
});

describe('markers', () => {
  test.each([
    'CANCELLED: Low Tide',
    'Low Tide (Canceled)',
    '**Cancelled** Low Tide',
    '[cancelled due to snow] Low Tide',
    'Low Tide - CANCELLED',
    'Low Tide--cancelled!',
    'CANCELLED Low Tide',
    'Low Tide CANCELLED',
    '*CANCELLED Low Tide',
    '❌ Cancelled ❌ Low Tide',
    'SOLD OUT! Low Tide (cancelled)',
  ])('%s is cancelled', async (title) => {
    expect(await titled(title)).toMatchObject({ title: 'Low Tide', cancelled: true });
  });

  test.each([
    ['SOLD OUT! Low Tide', 'Low Tide'],
    ['LOW TIDE ~ SOLD OUT!', 'LOW TIDE'],
    ['Low Tide (NZ) - Sold Out', 'Low Tide (NZ)'],
    ['Hooray! (sold-out)', 'Hooray!'],
    ['Hooray!-SOLD OUT', 'Hooray!'],
    ['Low Tide, SOLD OUT', 'Low Tide'],
    ['SOLD OUT-DJ Moth', 'DJ Moth'],
    ['Low Tide - SOLD OUT - late set', 'Low Tide - late set'],
    ['Low Tide [SOLD OUT] + guests', 'Low Tide + guests'],
  ])('%s is sold out', async (written, title) => {
    expect(await titled(written)).toMatchObject({ title, soldOut: true, cancelled: false });
  });

  test.each([
    'Cancelled Plans',
    'CANCELLED PLANS with Low Tide',
    'The Sold Out Kids',
    'Sold-Out Souls',
    'Low Tide (almost sold out)',
    'The Year Summer Was Cancelled',
    'Hold the Line',
    'The Hold Music Trio',
    'Closed Circuit',
    'Behind Closed Doors',
    'Festival Closing Party',
    'Private Eyes',
    'Tentative Steps',
    'Low Tide + support TBC',
  ])('%s is only a title', async (title) => {
    expect(await titled(title)).toMatchObject({
      title,
      cancelled: false,
      soldOut: false,
      withheld: undefined,
    });
  });
});

describe('entries that are held back', () => {
  test.each([
    ['private', 'Low Tide', 'CLASS:PRIVATE'],
    ['private', 'Low Tide', 'CLASS:CONFIDENTIAL'],
    ['private', 'Closed for a private party'],
    ['private', 'PRIVATE: wedding'],
    ['tentative', 'Low Tide', 'STATUS:TENTATIVE'],
    ['tentative', 'HOLD - Low Tide'],
    ['tentative', 'Hold for Low Tide'],
    ['tentative', 'Low Tide (2nd hold)'],
    ['tentative', 'Low Tide (TBC)'],
    ['unannounced', 'Low Tide *do not announce*'],
    ['unannounced', 'Low Tide', 'DESCRIPTION:Do not announce before March.'],
    ['postponed', '[POSTPONED TO 4/29] Low Tide'],
    ['postponed', 'Low Tide (rescheduled to May 17)'],
    ['private', 'Buyout: office party'],
    ['tentative', 'Low Tide - not confirmed'],
    ['unbooked', 'TBA'],
    ['closure', 'Closed'],
    ['closure', 'Taproom closed for Easter'],
    ['closure', 'Closing at 5pm'],
    ['allDayRepeat', '$4 pints', 'RRULE:FREQ=WEEKLY'],
    [undefined, 'Open mic 7-9pm', 'RRULE:FREQ=WEEKLY'],
  ])('%s: %s', async (kind, title, ...lines) => {
    expect((await titled(title, ...lines)).withheld?.kind).toBe(kind);
  });

  test('a changed date of a private series stays private', async () => {
    const file = calendar(
      event('UID:a', 'CLASS:PRIVATE', 'DTSTART:20270312T200000', 'RRULE:FREQ=DAILY;COUNT=1'),
      event('UID:a', 'RECURRENCE-ID:20270312T200000', 'DTSTART:20270313T200000'),
    );
    expect(await entriesOf(file)).toMatchObject([{ withheld: { kind: 'private' } }]);
  });
});

describe('text', () => {
  test('HTML becomes text, and what only looks like it stays', async () => {
    const html =
      '<p>Folk&nbsp\\;&amp\\; blues</p><script>x()</script><ul><li>One</li><li>Two</li></ul><a href="https://band.test/">Listen</a>';
    expect(await titled('Salt &amp\\; Vinegar <3 <live>', `DESCRIPTION:${html}`)).toMatchObject({
      title: 'Salt & Vinegar <3 <live>',
      description: 'Folk & blues\n\n• One\n• Two\nListen (https://band.test/)',
    });
  });

  test('long text is shortened and an http link left out, each with a note', async () => {
    const long = await titled(
      'word '.repeat(30),
      `DESCRIPTION:${'🎸'.repeat(600)}`,
      'URL:http://tickets.test/1',
    );
    expect(long).toMatchObject({
      title: `${'word '.repeat(15)}word…`,
      description: `${'🎸'.repeat(499)}…`,
      ticketUrl: undefined,
    });
    expect(long.notes.join(' ')).toMatch(/title was shortened.*not https.*description was shortened/);
  });

  test('the link, the image, the price, the genres and the pin are taken', async () => {
    const lines = [
      'URL:https://tickets.test/1',
      'ATTACH;FMTTYPE=application/pdf:https://127.0.0.1/rider.pdf',
      'ATTACH:https://127.0.0.1/a.jpg',
      'DESCRIPTION:Trio\\nCOVER: $15',
      'GEO:35.9;-79.1',
      'CATEGORIES:Live,Hip Hop,Indie Rock',
    ];
    expect(await entry(...lines)).toMatchObject({
      ticketUrl: 'https://tickets.test/1',
      imageUrl: 'https://127.0.0.1/a.jpg',
      price: '$15',
      genres: ['hip-hop', 'rock', 'indie'],
      place: { lat: 35.9, lng: -79.1 },
    });
  });

  test.each([
    [
      'The Shed\\, 12 Oak St\\, Durham\\, NC 27707\\, USA',
      { venue: 'The Shed', address: '12 Oak St', town: 'Durham', region: 'NC', country: 'USA' },
    ],
    [
      '60 Amp Club, 285 W Elm St, Athens GA 30601',
      { venue: '60 Amp Club', address: '285 W Elm St', town: 'Athens', region: 'GA' },
    ],
    ['12 Oak St, Leeds LS1 4AB', { address: '12 Oak St', town: 'Leeds' }],
    ['Keller, Lindenstraße 4, 10115 Berlin', { venue: 'Keller', address: 'Lindenstraße 4', town: 'Berlin' }],
    ['Knoxville, TN', { town: 'Knoxville', region: 'TN' }],
    ['The Shed, Leeds', { venue: 'The Shed', town: 'Leeds' }],
    ['Back room', { venue: 'Back room' }],
    ['TBA', {}],
  ])('the location %s is parted', async (location, parts) => {
    expect({ ...(await entry(`LOCATION:${location}`)).place, text: undefined }).toEqual(parts);
  });

  test('a fold inside a character, a bare line break and an alarm do no harm', async () => {
    const lines = [
      'BEGIN:VALARM',
      'DESCRIPTION:Ring',
      'END:VALARM',
      'SUMMARY:Caf\xc3\r\n \xa9 Trio',
      'DESCRIPTION:One\r\nand two',
      'DTSTART:20270312',
    ];
    const file = Buffer.from(calendar(event(...lines)), 'latin1');
    expect(await entriesOf(file)).toMatchObject([
      { title: 'Café Trio', description: 'One\nand two', timeTba: true },
    ]);
  });
});
