import { shiftDay } from '@contract/time';
import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { fill, launchApp, NASHVILLE, press, signUp, startServer } from '../support/app';
import { pickClock, pickDay } from './pickers';

const NIGHT = shiftDay(new Date().toISOString().slice(0, 10), 10);

let server, venue, placeId;
beforeEach(async () => {
  server = await startServer();
  venue = await signUp(server, 'venue', { displayName: 'The Cellar' });
  ({ placeId } = await venue.pinPlace());
  await venue.patch('/me', { placeId, addressIsPublic: true });
});

const listed = async () => (await venue.get('/shows', { ...NASHVILLE, km: 25 })).body.shows;

async function startPost(title) {
  const app = await launchApp({ as: venue, at: '/post' });
  await fill('Title', title);
  await press('Make from title');
  await pickDay('Date', NIGHT);
  return app;
}

test('an overlap is named for as long as the times cross, and does not stop the post', async () => {
  await venue.postShow({ title: 'Main Room', placeId, startsAt: `${NIGHT}T19:00`, endsAt: `${NIGHT}T21:00` });
  await startPost('Back Room');
  await screen.findByText('Overlaps another show');
  expect(screen.getByText(/7:00\sPM – 9:00\sPM.*: Main Room$/)).toBeOnTheScreen();

  await pickClock('Start time', '21:00');
  await waitFor(() => expect(queryClient.isFetching({ queryKey: ['clashes'] })).toBe(0));
  expect(screen.queryByText('Overlaps another show')).toBeNull();

  await pickClock('Start time', '20:30');
  await screen.findByText('Overlaps another show');
  await press('Publish');
  await press('No, publish mine');
  await screen.findByText('Published');
  expect(await listed()).toMatchObject([
    { title: 'Main Room' },
    { title: 'Back Room', startsAtLocal: `${NIGHT}T20:30` },
  ]);
});

test('a venue that finds its gig already posted by the band takes that listing onto its calendar', async () => {
  const band = await signUp(server, 'band');
  const show = await band.postShow({ title: 'First Coat', venueId: venue.id, startsAt: `${NIGHT}T20:00` });
  const app = await startPost('Wet Paint live');
  await press('Publish');
  await screen.findByText('Is this the same gig?');
  await press('Yes, add it to my calendar');

  await waitFor(() => expect(app.getPathname()).toBe(`/show/${show.id}`));
  expect(await listed()).toMatchObject([{ id: show.id, venueId: venue.id, venueAccepted: true }]);
  expect((await venue.get('/me/requests')).body.count).toBe(0);

  await launchApp({ at: '/post' });
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});
