import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bodyOf } from '../support/apiClient';
import { HERONS, MINK, NOTHING, OTTERS, startVenue } from './scene';
import { actionsOf, calendar, event, sheet, signUpVenue } from './steps';

test('a new UID in an old slot is a new show, unless its title says otherwise', async () => {
  const { venue } = await startVenue();
  const fileOf = (...gigs) => calendar(...gigs.map((gig) => event(...gig)));
  await venue.bring(fileOf(OTTERS, HERONS, MINK));

  const preview = await venue.preview(
    fileOf(['x', 'Beavers', OTTERS[2]], ['y', 'Herons and Wrens', HERONS[2]], MINK),
  );
  expect(actionsOf(preview)).toEqual(['create Beavers', 'update Herons and Wrens', 'unchanged Mink']);
  expect(preview.missing).toMatchObject([{ title: 'Otters' }]);
});

test('a regular night that loses one date and gains a later one has not moved', async () => {
  const { venue } = await startVenue();
  const nights = (...days) => sheet(...days.map((day) => `2027-03-${day},7pm,Open mic`));
  await venue.bring(nights('09', 16, 23));

  const preview = await venue.preview(nights(16, 23, 30));
  expect(preview).toMatchObject({
    rows: [{}, {}, { action: 'create' }],
    missing: [{ startsAtLocal: '2027-03-09T19:00' }],
  });
});

const weekly = (uid, title, start, count) => event(uid, title, start, `RRULE:FREQ=WEEKLY;COUNT=${count}`);

test('a series moved to another weekday keeps its shows', async () => {
  const { venue } = await startVenue();
  await venue.bring(calendar(weekly('w', 'Blues jam', '2027-03-09T19:00', 4)));

  expect(
    await venue.bring(calendar(weekly('w', 'Blues jam', '2027-03-10T20:00', 4)), { name: 'gigs (1)' }),
  ).toEqual({ ...NOTHING, updated: 4 });
});

test('new dates of a series follow what was chosen for the series', async () => {
  const { venue } = await startVenue();
  const fileOf = (count) =>
    calendar(
      weekly('q', 'Pub quiz', '2027-03-09T19:00', count),
      weekly('f', 'Folk session', '2027-03-10', count),
    );
  const preview = await venue.preview(fileOf(3));
  const idsOf = (title) => preview.rows.filter((row) => row.title === title).map(({ id }) => id);
  await venue.apply(preview, { leaveOut: idsOf('Pub quiz'), include: idsOf('Folk session') });
  await venue.bring(fileOf(5));
  await venue.bring(fileOf(6));

  expect((await venue.shows()).map(({ title }) => title)).toEqual(Array(6).fill('Folk session'));
});

test('new dates of a series carry on an edit, or an ending, made from one date onward', async () => {
  const { venue } = await startVenue();
  const fileOf = (count) => calendar(weekly('w', 'Blues jam', '2027-03-16T19:00', count));
  await venue.bring(fileOf(4));
  const flyerUrl = await venue.uploadFlyer();
  const edit = { title: 'Soul jam', startsAt: '2027-03-30T21:00', flyerUrl };
  bodyOf(await venue.patch(`/shows/${(await venue.shows())[2].id}?scope=following`, edit));
  await venue.bring(fileOf(5));
  const shows = await venue.shows();
  expect(shows[4]).toMatchObject({ title: 'Soul jam', startsAtLocal: '2027-04-13T21:00', flyerUrl });

  bodyOf(await venue.post(`/shows/${shows[3].id}/cancel?scope=following`));
  expect([await venue.bring(fileOf(6)), await venue.bring(fileOf(9))]).toEqual([NOTHING, NOTHING]);
});

test('an entry that turns private gives nothing away, and its show is offered for cancelling', async () => {
  const { venue } = await startVenue();
  await venue.bring(calendar(event(...OTTERS)));
  const preview = await venue.preview(calendar(event('a', 'Secret wedding', OTTERS[2], 'CLASS:PRIVATE')));

  expect(preview.missing).toMatchObject([{ title: 'Otters', reason: 'Now marked private' }]);
  expect(await venue.apply(preview, { include: [preview.rows[0].id] })).toEqual(NOTHING);
});

test('a few pasted columns neither wipe the others nor miss the other rows', async () => {
  const { venue } = await startVenue();
  await venue.bring('Date,Time,Title,Price\n2027-03-12,8pm,Otters,$5\n2027-03-13,8pm,Herons,$6');
  const pasted = bodyOf(await venue.post('/imports/pasted', { text: sheet('2027-03-12,9pm,Otters') }));
  await venue.apply(pasted);

  expect(pasted.missing).toEqual([]);
  expect((await venue.shows())[0]).toMatchObject({ startsAtLocal: '2027-03-12T21:00', price: '$5' });
});

test('the owner can say that a matched row is a show of its own', async () => {
  const { venue } = await startVenue();
  await venue.bring(sheet('2027-03-12,7pm,Otters'));
  const preview = await venue.preview(sheet('2027-03-12,10pm,Otters'));
  await venue.apply(preview, { corrections: [{ rowId: preview.rows[0].id, isSeparate: true }] });

  expect(await venue.listing()).toEqual(['2027-03-12T19:00 Otters', '2027-03-12T22:00 Otters']);
});

test('a venue’s own published calendar changes nothing, even when it is out of date', async () => {
  const { venue } = await startVenue();
  await venue.bring(calendar(event(...OTTERS)));
  const posted = await venue.postShow({ title: 'Herons', startsAt: '2027-03-13T21:00' });
  const published = (await venue.get(`/v/${venue.id}/calendar.ics`)).text;
  await venue.patch(`/shows/${posted.id}`, { title: 'Wrens', startsAt: '2027-03-20T21:00' });

  const preview = await venue.preview(published);
  expect([actionsOf(preview), preview.missing]).toEqual([['unchanged Otters', 'unchanged Herons'], []]);
  expect(await venue.apply(preview)).toEqual(NOTHING);
});

test('however a sheet is rewritten, accepting all of it gives its shows, and a second import changes nothing', async () => {
  const { server } = await startVenue();
  const gig = fc
    .tuple(
      fc.constantFrom(12, 13, 19),
      fc.constantFrom('19:00', '22:00'),
      fc.constantFrom('Otters', 'Otters and Mink', 'Herons', 'Open mic'),
    )
    .map(([day, clock, title]) => `2027-03-${day}T${clock} ${title}`);
  const versions = fc.array(fc.uniqueArray(gig, { minLength: 1, maxLength: 7 }), {
    minLength: 3,
    maxLength: 4,
  });

  const holds = async (files) => {
    const venue = await signUpVenue(server);
    for (const gigs of files) {
      const file = sheet(
        ...[...gigs, '2027-04-01T20:00 Wrens'].map((line) => line.replace('T', ',').replace(' ', ',')),
      );
      const { id, rows, missing } = await venue.preview(file);
      await venue.apply(
        { id },
        { include: rows.map((row) => row.id), cancelMissing: missing.map(({ showId }) => showId) },
      );

      const standing = (await venue.listing()).filter((line) => !line.endsWith('(cancelled)'));
      expect(standing.slice(0, -1).sort()).toEqual(gigs.toSorted());
      expect(await venue.preview(file)).toMatchObject({
        missing: [],
        rows: rows.map(() => ({ action: 'unchanged' })),
      });
    }
  };
  await fc.assert(fc.asyncProperty(versions, holds), { seed: 11, numRuns: 15, unbiased: true });
});
