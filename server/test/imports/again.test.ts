import { describe, expect, test } from 'vitest';
import { bodyOf, signUp } from '../support/apiClient';
import { NOTHING, startVenue } from './scene';
import { actionsOf, calendar, event, sheet } from './steps';

const OTTERS = ['a', 'Otters', '2027-03-12T20:00'];
const HERONS = ['b', 'Herons', '2027-03-13T21:00'];
const MINK = ['c', 'Mink', '2027-03-19T20:00'];

const FORMATS = {
  'a calendar': (...gigs) => calendar(...gigs.map((gig) => event(...gig))),
  'a calendar without UIDs': (...gigs) => calendar(...gigs.map(([, ...gig]) => event('', ...gig))),
  'a sheet': (...gigs) => sheet(...gigs.map(([, title, start]) => `${start.replace('T', ',')},${title}`)),
};

describe.each(Object.entries(FORMATS))('importing %s again', (_name, fileOf) => {
  async function startImported() {
    const { server, venue } = await startVenue();
    await venue.bring(fileOf(OTTERS, HERONS, MINK));
    const [fan, shows] = [await signUp(server), await venue.shows()];
    await fan.put(`/follows/${venue.id}`);
    for (const { id } of shows.slice(0, 2)) await fan.put(`/shows/${id}/rsvp`);
    const messages = async () => (await fan.get('/me/notices')).body.notices.map(({ message }) => message);
    return { venue, shows, messages };
  }

  test('unchanged, it changes nothing and tells nobody, whatever the venue has changed of itself', async () => {
    const { venue, messages } = await startImported();
    await venue.patch('/me', { displayName: 'The New Cellar', ageLimit: 18 });

    expect(await venue.bring(fileOf(MINK, OTTERS, HERONS), { name: 'gigs (1)' })).toEqual(NOTHING);
    expect((await venue.shows()).map(({ version }) => version)).toEqual([1, 1, 1]);
    expect(await messages()).toEqual([]);
  });

  test('a retitled and a moved entry update their shows and keep the RSVPs', async () => {
    const { venue, shows, messages } = await startImported();

    const outcome = await venue.bring(
      fileOf(OTTERS.with(1, 'Beavers'), HERONS.with(2, '2027-05-01T22:00'), MINK),
      { name: 'gigs v2' },
    );
    expect(outcome).toEqual({ ...NOTHING, updated: 2 });
    expect(await venue.shows()).toMatchObject([
      { id: shows[0].id, title: 'Beavers', rsvpCount: 1 },
      { id: shows[2].id },
      { id: shows[1].id, startsAtLocal: '2027-05-01T22:00', rsvpCount: 1 },
    ]);
    expect(await messages()).toEqual(['Show updated: time changed']);
  });

  test('fields edited in the app stay, even when edited after the preview', async () => {
    const { venue, shows } = await startImported();
    const preview = await venue.preview(fileOf(OTTERS.with(2, '2027-03-11T19:00'), HERONS, MINK));
    bodyOf(
      await venue.patch(`/shows/${shows[0].id}`, {
        title: 'Otters (album launch)',
        startsAt: '2027-03-12T21:15',
        price: '$9',
      }),
    );
    await venue.apply(preview);

    expect((await venue.shows())[0]).toMatchObject({
      title: 'Otters (album launch)',
      startsAtLocal: '2027-03-11T21:15',
      price: '$9',
    });
  });

  test('a missing show is cancelled only when the owner confirms', async () => {
    const { venue, shows, messages } = await startImported();
    expect(await venue.bring(fileOf(MINK))).toEqual(NOTHING);

    const preview = await venue.preview(fileOf(MINK));
    expect(preview.missing).toMatchObject([{ title: 'Otters', rsvpCount: 1 }, { title: 'Herons' }]);
    expect(await venue.apply(preview, { cancelMissing: [shows[0].id, shows[2].id] })).toEqual({
      ...NOTHING,
      cancelled: 1,
    });
    expect((await venue.shows()).map(({ status }) => status)).toEqual(['cancelled', 'active', 'active']);
    expect(await messages()).toEqual(['Show cancelled']);
  });

  test('markers in the title cancel a show and sell one out', async () => {
    const { venue } = await startImported();
    const file = fileOf(OTTERS.with(1, 'CANCELLED: Otters'), HERONS.with(1, 'SOLD OUT! Herons'), MINK);

    expect(await venue.bring(file)).toEqual({ created: 0, updated: 1, cancelled: 1 });
    expect(await venue.shows()).toMatchObject([
      { title: 'Otters', status: 'cancelled' },
      { title: 'Herons', soldOut: true },
      {},
    ]);
    expect(actionsOf(await venue.preview(file))).toEqual([
      'unchanged Otters',
      'unchanged Herons',
      'unchanged Mink',
    ]);
  });

  test('a show deleted or cancelled in the app returns only when ticked', async () => {
    const { venue, shows } = await startImported();
    await venue.post(`/shows/${shows[0].id}/cancel`);
    await venue.delete(`/shows/${shows[2].id}`);
    expect(await venue.bring(fileOf(OTTERS, HERONS, MINK))).toEqual(NOTHING);

    const preview = await venue.preview(fileOf(OTTERS, HERONS, MINK));
    expect(preview.rows.map(({ problem }) => problem)).toEqual([
      'Its show was cancelled',
      null,
      'You deleted this show',
    ]);
    expect(await venue.apply(preview, { include: [preview.rows[2].id] })).toEqual({ ...NOTHING, created: 1 });
  });

  test('a booking in the slot of a cancelled show is a new show', async () => {
    const { venue, shows } = await startImported();
    await venue.post(`/shows/${shows[0].id}/cancel`);

    expect(await venue.bring(fileOf(['d', 'Beavers', OTTERS[2]], HERONS, MINK))).toEqual({
      ...NOTHING,
      created: 1,
    });
  });

  test('a row left out stays out, also when it moves', async () => {
    const { venue } = await startVenue();
    const preview = await venue.preview(fileOf(OTTERS, HERONS));
    await venue.apply(preview, { leaveOut: [preview.rows[1].id] });

    expect(await venue.bring(fileOf(OTTERS, HERONS))).toEqual(NOTHING);
    expect(await venue.bring(fileOf(OTTERS, HERONS.with(2, '2027-03-20T21:00')))).toEqual(NOTHING);
  });

  test('another room’s file neither takes over nor misses the first one’s shows', async () => {
    const { venue } = await startImported();
    const upstairs = fileOf(['x', 'Wrens', OTTERS[2]], ['y', 'Stoats', HERONS[2]], MINK);

    const preview = await venue.preview(upstairs, { name: 'upstairs' });
    expect(actionsOf(preview)).toEqual(['create Wrens', 'create Stoats', 'unchanged Mink']);
    expect(preview.missing).toEqual([]);
    const sameName = await venue.preview(
      fileOf(['x', 'Wrens', OTTERS[2]], ['z', 'Mink', '2027-04-16T20:00']),
    );
    expect([actionsOf(sameName), sameName.missing]).toEqual([['create Wrens', 'create Mink'], []]);
  });

  test('dropping an early set leaves the late one alone', async () => {
    const { venue } = await startVenue();
    const late = ['late', 'Otters', '2027-03-12T23:00'];
    await venue.bring(fileOf(OTTERS, late));

    expect(await venue.preview(fileOf(late))).toMatchObject({
      rows: [{ action: 'unchanged' }],
      missing: [{ startsAtLocal: '2027-03-12T20:00' }],
    });
  });

  test('an old preview does not undo a later import', async () => {
    const { venue } = await startImported();
    const old = await venue.preview(fileOf(OTTERS, HERONS, MINK));
    await venue.bring(fileOf(OTTERS.with(2, '2027-03-12T22:00'), HERONS, MINK));

    expect(await venue.apply(old)).toEqual(NOTHING);
  });
});

test('a new UID in an old slot is a new show, unless its title says otherwise', async () => {
  const { venue } = await startVenue();
  const fileOf = FORMATS['a calendar'];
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
