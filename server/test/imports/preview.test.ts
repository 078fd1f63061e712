import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bodyOf, signUp } from '../support/apiClient';
import { startVenue } from './scene';
import { actionsOf, calendar, event, importing, sheet, signUpVenue } from './steps';

const OTTERS = event('a', 'Otters', '2027-03-12T20:00');

test('a preview lists each row in local time and publishes nothing', async () => {
  const { venue } = await startVenue();
  const inUtc = event('b', 'Herons', '2027-03-20T20:00').replace(/DTSTART.*/, 'DTSTART:20270321T023000Z');
  const { rows } = await venue.preview(
    calendar(OTTERS, inUtc, event('c', 'Brass 5-8PM', '2027-03-22'), event('d', 'Mink', '2027-03-23')),
  );

  expect(rows).toMatchObject([
    {
      title: 'Otters',
      startsAt: '2027-03-13T02:00:00.000Z',
      startsAtLocal: '2027-03-12T20:00',
      timeAssumed: false,
      cancelled: false,
      action: 'create',
      problem: null,
    },
    { startsAt: '2027-03-21T02:30:00.000Z', startsAtLocal: '2027-03-20T21:30' },
    { startsAtLocal: '2027-03-22T17:00', timeAssumed: true, timeTba: false },
    { startsAtLocal: '2027-03-23T20:00', timeAssumed: true, timeTba: true },
  ]);
  expect(await venue.shows()).toEqual([]);
});

test('a row in UTC that has no place yet is listed on the calendar’s own clock', async () => {
  const band = importing(await signUp((await startVenue()).server, 'band'));
  const inUtc = event('b', 'Herons', '2027-03-20T20:00').replace(/DTSTART.*/, 'DTSTART:20270321T023000Z');
  for (const hint of ['X-WR-TIMEZONE:America/Chicago', OTTERS]) {
    const { rows } = await band.preview(calendar(hint, inUtc));
    expect(rows.at(-1)).toMatchObject({ startsAt: null, startsAtLocal: '2027-03-20T21:30' });
  }
});

test('past rows in the window are listed as skipped, and the rest are counted', async () => {
  const { venue } = await startVenue();
  const file = calendar(
    event('p', 'Gone', '2027-02-05T21:00', 'STATUS:CANCELLED'),
    OTTERS,
    event('f', 'Far', '2029-01-01T20:00'),
  );

  expect(await venue.preview(file)).toMatchObject({ rows: [{ title: 'Otters' }], outsideWindow: 2 });
  const wide = await venue.preview(file, { query: { from: '2027-01-01T00:00:00Z', to: '2027-04-01' } });
  expect(wide.rows[0]).toMatchObject({
    action: 'skip',
    cancelled: true,
    startsAt: '2027-02-06T03:00:00.000Z',
  });
  expect(await venue.apply(wide)).toMatchObject({ created: 1 });
  const backwards = await venue.upload('/imports', file, { query: { from: '2027-04-01', to: '2027-03-01' } });
  expect(backwards.body.error.fields).toHaveProperty('to');
});

test('rows wait for a place until a new venue sets its address', async () => {
  const { server } = await startVenue();
  const venue = importing(await signUp(server, 'venue'));
  const preview = await venue.preview(calendar(OTTERS));
  expect(preview.rows).toMatchObject([
    { startsAt: null, startsAtLocal: '2027-03-12T20:00', action: 'skip', needs: 'place' },
  ]);

  await venue.patch('/me', { placeId: (await venue.pinPlace()).placeId });
  expect(actionsOf((await venue.get(`/imports/${preview.id}`)).body)).toEqual(['create Otters']);
});

test('a venue knows its own address and rooms from places elsewhere', async () => {
  const { venue } = await startVenue();
  const locations = [
    '12 Cellar Ln\\, Nashville\\, TN',
    'Back Room',
    'The Cellar\\, Nowhereton',
    'Hi Tone\\, 282 N Cleveland St\\, Memphis\\, TN',
    'Barn\\, Nowhereton',
  ];
  const { rows } = await venue.preview(
    calendar(
      ...locations.map((text, n) => event(`e${n}`, `Act ${n}`, `2027-03-1${n}T20:00`, `LOCATION:${text}`)),
    ),
  );

  expect(rows.map((row) => [row.venueName, row.address ?? row.needs ?? 'home'])).toEqual([
    ['The Cellar', 'home'],
    ['The Cellar, Back Room', 'home'],
    ['The Cellar', 'home'],
    ['Hi Tone', '282 N Cleveland St, Memphis, Tennessee, US'],
    ['Barn', 'place'],
  ]);
});

test('a street given as the whole location never becomes the venue’s name', async () => {
  const { venue } = await startVenue();
  const at = (text) => event(text, 'Otters', '2027-03-12T20:00', `LOCATION:${text}`);
  const { rows } = await venue.preview(calendar(at('12 Cellar Lane'), at('7 Elm Street Memphis TN')));

  expect(rows.map(({ venueName }) => venueName)).toEqual(['The Cellar', 'Memphis']);
  await venue.patch('/me', { addressIsPublic: false });
  expect((await venue.preview(calendar(at('Cellar Lane')))).rows[0].venueName).toBe('The Cellar');
});

test('a tour is matched down to the town, each date in its own zone', async () => {
  const { server, venue } = await startVenue();
  const band = importing(await signUp(server, 'band', { displayName: 'Otters' }));
  await band.bring(
    'Date,Time,Venue,City,State\n2027-04-02,9pm,40 Watt,Athens,GA\n2027-04-03,9pm,The Cellar,Nashville,TN',
  );

  expect(await band.shows()).toMatchObject([
    {
      title: 'Otters at 40 Watt',
      town: 'Athens, Georgia, US',
      approximate: true,
      startsAt: '2027-04-03T01:00:00.000Z',
      lineup: [{ userId: band.id }],
    },
    { approximate: false, startsAt: '2027-04-04T02:00:00.000Z', venueId: venue.id, venueAccepted: false },
  ]);
});

test('day or month first is asked, and the answer can be changed', async () => {
  const { venue } = await startVenue();
  const asked = bodyOf(await venue.post('/imports/pasted', { text: 'Date\tTitle\n04/05/2027\tOtters' }));
  expect(asked).toMatchObject({
    dateQuestion: { dayFirst: '2027-05-04' },
    rows: [{ action: 'skip', needs: 'date' }],
  });

  for (const [dateOrder, day] of [
    ['dayFirst', '2027-05-04'],
    ['monthFirst', '2027-04-05'],
  ]) {
    expect(bodyOf(await venue.patch(`/imports/${asked.id}`, { dateOrder }))).toMatchObject({
      dateQuestion: asked.dateQuestion,
      rows: [{ action: 'create', startsAtLocal: `${day}T20:00` }],
    });
  }
});

test('a column mapping is remembered for its owner alone', async () => {
  const { server, venue } = await startVenue();
  const file = 'Date,Title,Damage\n2027-03-12,Otters,ten bucks';
  await venue.patch(`/imports/${(await venue.preview(file)).id}`, { mapping: { Damage: 'price' } });
  const other = await signUpVenue(server, 'The Attic');
  await venue.bring(file);
  await other.bring(file);

  expect(await venue.shows()).toMatchObject([{ price: 'ten bucks' }]);
  expect(await other.shows()).toMatchObject([{ price: null }]);
});

test('a row like a listed show says so, and only the owner’s own keeps it out', async () => {
  const { server, venue } = await startVenue();
  await venue.postShow({ title: 'The Otters with Mink', startsAt: '2027-03-12T19:30' });
  await (await signUp(server, 'band')).postShow({ title: 'Herons', startsAt: '2027-03-13T20:00' });
  const { rows } = await venue.preview(
    sheet(
      '2027-03-12,8pm,Otters',
      '2027-03-12,11pm,Otters',
      '2027-03-13,8pm,Herons',
      '2027-03-13,8pm,Herons',
    ),
  );

  expect(rows.map(({ action, looksLike }) => [action, looksLike])).toEqual([
    ['skip', 'The Otters with Mink'],
    ['create', undefined],
    ['create', 'Herons'],
    ['skip', 'Herons'],
  ]);
  expect(rows[3].problem).toBe('The file lists it twice');
});

test('a bad or oversized file gets a 422 that names the cause', async () => {
  const { venue } = await startVenue();
  const files = {
    empty_file: '',
    cut_off_file: calendar(OTTERS).slice(0, -25),
    unreadable_file: '%PDF-1.7',
    file_too_large: Buffer.alloc(11 * 1024 * 1024, 'a'),
    too_many_shows: sheet(...Array.from({ length: 5001 }, (_, n) => `2027-03-12,8pm,Act ${n}`)),
    endless_rule: calendar(event('a', 'Tick', '2027-03-12T20:00', 'RRULE:FREQ=SECONDLY')),
  };
  for (const [code, file] of Object.entries(files)) {
    expect(await venue.upload('/imports', file)).toMatchObject({
      status: 422,
      body: { error: { code, fields: { file: expect.any(String) } } },
    });
  }
  expect((await venue.post('/imports', {})).status).toBe(422);
  expect((await venue.get('/imports')).body.imports).toEqual([]);
});

test('a mangled file is refused or can be applied, and never gives a 500', async () => {
  const { venue } = await startVenue();
  const files = [
    calendar(
      OTTERS,
      event(
        'w',
        'Jam',
        '2027-03-03T19:00',
        'RRULE:FREQ=WEEKLY;COUNT=3',
        'DURATION:PT2H',
        'LOCATION:Hi Tone\\, Memphis\\, TN',
        'GEO:35.1;-90.0',
      ),
    ),
    'Date,Time,Title,Venue,City,Price\n12 March 2027,7:30,Otters,Hi Tone,"Memphis, TN",$5\n2027-03-13,,U2,,,Free',
  ];
  const splice = fc.tuple(
    fc.nat(400),
    fc.nat(4),
    fc.oneof(fc.uint8Array({ maxLength: 3 }), fc.constantFrom('\0', '\n', '"', ',', '9')),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      fc.array(splice, { minLength: 1, maxLength: 3 }),
      async (file, splices) => {
        let bytes = Buffer.from(file);
        for (const [position, cut, put] of splices) {
          const at = position % bytes.length;
          bytes = Buffer.concat([bytes.subarray(0, at), Buffer.from(put), bytes.subarray(at + cut)]);
        }
        const answer = await venue.upload('/imports', bytes);
        expect([201, 422]).toContain(answer.status);
        if (answer.status === 201) await venue.apply(answer.body);
      },
    ),
    { seed: 5, numRuns: 120, unbiased: true },
  );
});

test('fans cannot import, and nobody reaches another’s import', async () => {
  const { server, venue } = await startVenue();
  const path = `/imports/${(await venue.preview(calendar(OTTERS))).id}`;
  const other = await signUp(server, 'band');

  expect((await (await signUp(server, 'fan')).upload('/imports', calendar(OTTERS))).status).toBe(403);
  const answers = [
    other.get(path),
    other.patch(path, {}),
    other.post(`${path}/apply`),
    other.post(`${path}/undo`),
    other.get(`${path}/progress`),
  ];
  for (const answer of answers) expect((await answer).status).toBe(404);
});
