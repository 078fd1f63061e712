import { describe, expect, test } from 'vitest';
import { bodyOf, signUp } from '../support/apiClient';
import { HERONS, MINK, NOTHING, OTTERS, startVenue } from './scene';
import { actionsOf, calendar, event, sheet } from './steps';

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
    const renamed = await venue.shows();
    expect(renamed).toMatchObject(Array(3).fill({ venueName: 'The New Cellar', ageLimit: null, version: 2 }));

    expect(await venue.bring(fileOf(MINK, OTTERS, HERONS), { name: 'gigs (1)' })).toEqual(NOTHING);
    expect(await venue.shows()).toEqual(renamed);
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
    expect(preview.missing).toMatchObject([
      { title: 'Otters', rsvpCount: 1, timeTba: false },
      { title: 'Herons' },
    ]);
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
