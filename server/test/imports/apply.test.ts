import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DAY_MS } from '@contract/time';
import { NASHVILLE, bodyOf, kmNorthOf, signUp } from '../support/apiClient';
import { NOTHING, startVenue } from './scene';
import { actionsOf, calendar, event, sheet } from './steps';

const THREE = sheet('2027-03-12,8pm,Otters', '2027-03-13,9pm,Herons', '2027-03-19,8pm,Mink');

test('Apply fills the calendar, letters the flyers and sends a follower one message', async () => {
  const { server, venue } = await startVenue();
  await venue.patch('/me', { ageLimit: 21 });
  const fan = await signUp(server);
  await fan.put(`/follows/${venue.id}`);

  expect(await venue.bring(THREE)).toEqual({ created: 3, updated: 0, cancelled: 0 });
  const { shows } = bodyOf(await fan.get(`/users/${venue.id}/calendar`, { month: '2027-03' }));
  expect(shows).toMatchObject([
    { title: 'Otters', venueName: 'The Cellar', ageLimit: 21, flyer: { lettered: true } },
    {},
    {},
  ]);
  expect((await fan.get('/me/notices')).body.notices).toMatchObject([
    { message: 'The Cellar posted 3 new shows' },
  ]);
});

test('Apply works after a restart, and repeating it makes nothing twice', async () => {
  const { server, venue } = await startVenue();
  const [preview, twin] = [await venue.preview(THREE), await venue.preview(THREE)];
  await server.restart();

  const outcomes = [
    ...(await Promise.all([venue.apply(preview), venue.apply(preview)])),
    await venue.apply(preview),
  ];
  expect(outcomes.map(({ created }) => created)).toEqual([3, 3, 3]);
  expect(await venue.apply(twin)).toEqual(NOTHING);
  expect(await venue.shows()).toHaveLength(3);
});

test('an Apply that fails at its last step leaves nothing, and can be tried again', async () => {
  const { server, venue } = await startVenue({ LOG_LEVEL: 'silent' });
  const preview = await venue.preview(THREE);
  const rename = (from, to) =>
    server.context.write(({ db }) => sql`alter table ${sql.id(from)} rename to ${sql.id(to)}`.execute(db));

  await rename('calendarLinks', 'mislaid');
  expect((await venue.post(`/imports/${preview.id}/apply`)).status).toBe(500);
  expect(await venue.shows()).toEqual([]);
  await rename('mislaid', 'calendarLinks');
  expect(await venue.apply(preview)).toMatchObject({ created: 3 });
});

test('a long Apply reports its progress, its refusals and its one push', async () => {
  const { server, venue } = await startVenue();
  await (await signUp(server)).put(`/follows/${venue.id}`);
  const preview = await venue.preview(
    sheet(...Array.from({ length: 1000 }, (_, n) => `2027-03-12,8pm,Act ${n}`)),
  );
  const refused = await venue.post(`/imports/${preview.id}/apply`, { leaveOut: ['nope'] });
  expect(refused).toMatchObject({
    status: 422,
    body: { error: { fields: { leaveOut: expect.any(String) } } },
  });

  const applying = Promise.all([venue.apply(preview), venue.apply(preview)]);
  const seen = [];
  while (seen.at(-1) !== 1) seen.push((await venue.get(`/imports/${preview.id}/progress`)).body.fraction);

  expect(await applying).toMatchObject([{ created: 1000 }, { created: 1000 }]);
  expect(seen.some((fraction) => fraction > 0 && fraction < 1)).toBe(true);
  expect(server.pushes).toMatchObject([{ message: expect.stringMatching(/1,?000 new shows/) }]);
  expect((await venue.shows())[0].createdAt).toMatch(/^2027-03-01/);
});

test('corrections are applied, and outlast the next import of the same file', async () => {
  const { venue } = await startVenue();
  const file = sheet('2027-03-12,8pm,Oters', 'soon,9pm,Herons', '2027-03-19,8pm,Mink');
  const preview = await venue.preview(file);
  const [first, second, third] = preview.rows.map(({ id }) => id);
  const { placeId } = await venue.pinPlace(kmNorthOf(NASHVILLE, 3), '1 Park Road');
  bodyOf(
    await venue.patch(`/imports/${preview.id}`, {
      corrections: [
        { rowId: first, title: 'Otters' },
        { rowId: third, placeId },
      ],
    }),
  );
  await venue.apply(preview, {
    corrections: [
      { rowId: first, clock: '00:30' },
      { rowId: second, night: '2027-03-15', clock: '21:00' },
    ],
  });

  expect(await venue.listing()).toEqual([
    '2027-03-13T00:30 Otters',
    '2027-03-15T21:00 Herons',
    '2027-03-19T20:00 Mink',
  ]);
  expect((await venue.shows())[2].placeId).toBe(placeId);
  expect(actionsOf(await venue.preview(file))).toEqual([
    'unchanged Otters',
    'unchanged Herons',
    'unchanged Mink',
  ]);
});

test('choices that name no row, or are misspelt, publish nothing', async () => {
  const { venue } = await startVenue();
  const { id, rows } = await venue.preview(THREE);
  const rowId = rows[0].id;
  const mistakes = [
    { leaveOut: ['nope'] },
    { leftOut: [rowId] },
    { corrections: [{ rowId, title: 'x' }] },
    { corrections: [{ rowId, placeId: 'nope' }] },
  ];

  for (const body of mistakes) expect((await venue.post(`/imports/${id}/apply`, body)).status).toBe(422);
  expect(await venue.shows()).toEqual([]);
});

test('a hold is published only when ticked, and a private event never', async () => {
  const { venue } = await startVenue();
  const file = calendar(
    event('a', 'Otters', '2027-03-12T20:00', 'STATUS:TENTATIVE'),
    event('b', 'Herons', '2027-03-13T20:00', 'STATUS:TENTATIVE'),
    event('c', 'A wedding', '2027-03-15T20:00', 'CLASS:PRIVATE'),
  );
  const preview = await venue.preview(file);
  await venue.apply(preview, { include: [preview.rows[0].id, preview.rows[2].id] });

  expect(await venue.listing()).toEqual(['2027-03-12T20:00 Otters']);
  expect(actionsOf(await venue.preview(file))).toEqual(['unchanged Otters', 'skip Herons', 'skip A wedding']);
  expect(await venue.bring(file.replaceAll('TENTATIVE', 'CONFIRMED'))).toEqual({ ...NOTHING, created: 1 });
});

test('Time TBA takes the usual start, until the file gives a time of its own', async () => {
  const { venue } = await startVenue();
  await venue.apply(await venue.preview(calendar(event('a', 'Otters', '2027-03-12'))), {
    startTime: '21:30',
  });
  expect(await venue.shows()).toMatchObject([{ startsAtLocal: '2027-03-12T21:30', timeTba: false }]);

  expect(await venue.bring(calendar(event('a', 'Otters', '2027-03-12')))).toEqual(NOTHING);
  await venue.bring(calendar(event('a', 'Otters', '2027-03-19')));
  expect(await venue.listing()).toEqual(['2027-03-19T21:30 Otters']);
  await venue.bring(calendar(event('a', 'Otters', '2027-03-19T19:00')));
  expect(await venue.listing()).toEqual(['2027-03-19T19:00 Otters']);
});

test('Undo deletes what the import made, except shows with RSVPs', async () => {
  const { server, venue } = await startVenue();
  await venue.bring(sheet('2027-04-01,8pm,Earlier'), { name: 'april.csv' });
  const preview = await venue.preview(THREE);
  expect((await venue.post(`/imports/${preview.id}/undo`)).status).toBe(409);
  await venue.apply(preview);
  await (await signUp(server)).put(`/shows/${(await venue.shows())[1].id}/rsvp`);

  expect((await venue.post(`/imports/${preview.id}/undo`)).body).toEqual({ deleted: 2, kept: 1 });
  expect(await venue.listing()).toEqual(['2027-03-13T21:00 Herons', '2027-04-01T20:00 Earlier']);
  expect((await venue.post(`/imports/${preview.id}/apply`)).status).toBe(409);
  expect((await venue.get('/imports')).body.imports).toMatchObject([
    { status: 'undone' },
    { status: 'applied' },
  ]);
  expect(await venue.bring(THREE)).toEqual({ ...NOTHING, created: 2 });
});

test('a file is not kept once it is applied, or when its preview has aged', async () => {
  const { server, venue } = await startVenue();
  const storedParts = () => server.context.db.selectFrom('importParts').select('kind').execute();
  await venue.bring(THREE);
  expect(await storedParts()).toEqual([]);

  const { id } = await venue.preview(THREE);
  expect(await storedParts()).toHaveLength(2);
  server.advanceClock(3 * DAY_MS);
  await server.runJobs();
  expect(await storedParts()).toEqual([]);
  expect((await venue.get(`/imports/${id}`)).status).toBe(404);
});
