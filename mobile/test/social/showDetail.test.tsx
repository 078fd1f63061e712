import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { reportFromStrangers, signUpModerator } from '../../../server/test/moderation/steps';
import { device, fill, launchApp, NASHVILLE, press, setOnline, signUp, startServer } from '../support/app';

async function aScene() {
  const server = await startServer();
  const [band, fan] = await Promise.all([signUp(server, 'band'), signUp(server, 'fan')]);
  return { server, band, fan };
}

test('Check 8: Auto-hide after reports', async () => {
  const { server, band, fan } = await aScene();
  const show = await band.postShow();
  await band.postShow({ title: 'Honest Listing' });
  await reportFromStrangers(server, show, 2);

  await launchApp({ as: fan, at: `/show/${show.id}` });
  await press('Report');
  await press('Send report');
  await screen.findByText('Choose a reason');
  await press('Fake event', 'radio');
  await fill('Note (optional)', 'The room is shut that night');
  await press('Send report');
  await screen.findByText('This show is not available');

  await launchApp({ as: await signUp(server) });
  await screen.findByText('Honest Listing');
  expect(screen.queryByText('Basement Tapes')).toBeNull();

  await launchApp({ as: await signUpModerator(server), at: '/report-queue' });
  for (const text of ['Basement Tapes', '3 reports', 'The room is shut that night'])
    await screen.findByText(text);
  await press('Dismiss');
  await screen.findByText('No open reports');
  expect((await fan.get(`/shows/${show.id}`)).body.status).toBe('active');
});

test('Show Detail hands tickets, links, directions and sharing to the phone', async () => {
  const { server, band, fan } = await aScene();
  await band.patch('/me', { instagramHandle: '@the.band', spotifyUrl: 'https://music.example/artist/1' });
  const place = (
    await band.post('/places', { label: '5 Back & Beyond Road', ...NASHVILLE, approximate: true })
  ).body;
  const show = await band.postShow({
    placeId: place.placeId,
    ticketUrl: 'https://tickets.example/1',
    lineup: [
      { name: 'A band', userId: band.id },
      { name: 'Openers', userId: null },
    ],
  });
  await launchApp({ as: fan, at: `/show/${show.id}` });

  for (const name of ['A band on Instagram', 'Listen to A band', /^Directions/, 'Add to calendar', 'Share'])
    await press(name);
  const maps =
    Platform.OS === 'ios' ? 'maps.apple.com/?daddr=' : 'www.google.com/maps/dir/?api=1&destination=';
  expect(device.openedUrls).toEqual([
    'https://www.instagram.com/the.band/',
    'https://music.example/artist/1',
    expect.stringContaining(`https://${maps}5%20Back%20%26%20Beyond%20Road`),
    `${server.url}/s/${show.id}/event.ics`,
  ]);
  expect(Share.share.mock.lastCall[0][Platform.OS === 'ios' ? 'url' : 'message']).toContain(
    `${server.url}/s/${show.id}`,
  );

  await press('View the flyer');
  await press('Share picture');
  await waitFor(() =>
    expect(device.sharedFiles).toEqual([`file:///cache/${show.flyerUrl.split('/').at(-1)}`]),
  );
  await press('Back');

  await press('Tickets');
  const page = await screen.findByTestId('web-view');
  expect(page.props.source).toEqual({ uri: 'https://tickets.example/1' });
  fireEvent(page, 'navigationStateChange', { url: 'https://pay.example/card', canGoBack: true });
  await screen.findByText('pay.example');
});

test('Save and Follow reach the server, and offline each write says that it needs a connection', async () => {
  const { band, fan } = await aScene();
  const show = await band.postShow();
  await launchApp({ as: fan, at: `/show/${show.id}` });
  await press('Save');
  await press(/A band/);
  await press('Follow');
  await waitFor(async () => expect((await fan.get('/me/follows')).body.ids).toEqual([band.id]));
  expect((await fan.get(`/shows/${show.id}`)).body.saved).toBe(true);

  await press('Back');
  await setOnline(false);
  await press('Report');
  await screen.findByText('Needs connection');
  expect(screen.queryByText('Send report')).toBeNull();
  await press('Saved');
  await screen.findByRole('button', { name: 'Saved' });
});
