import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { shiftDay } from '@contract/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ScrollView, View } from 'react-native';
import { solidPng } from '../../../server/test/support/png';
import {
  device,
  fill,
  launchApp,
  NASHVILLE,
  offerFile,
  press,
  setOnline,
  signUp,
  startServer,
} from '../support/app';
import { pickClock, pickDay } from './pickers';

const TOMORROW = shiftDay(new Date().toLocaleDateString('en-CA', { timeZone: 'America/Chicago' }), 1);

let server, band;
beforeEach(async () => {
  server = await startServer({ env: { PLACES: 'fixed' } });
  band = await signUp(server, 'band', { displayName: 'Gull' });
});

const listed = async () => (await band.get('/shows', { ...NASHVILLE, km: 25 })).body.shows;

async function fillEssentials() {
  await fill('Title', 'Basement Tapes');
  offerFile('IMG_1.HEIC', solidPng(), { type: 'image' });
  await press('Add flyer');
  await press('Address');
  await fill('Search for an address or venue', 'tin lan');
  await press(/^The Tin Lantern/);
  await pickDay('Date', TOMORROW);
}

test('Check 1: Post a show', async () => {
  const support = await signUp(server, 'band', { displayName: 'Night Bus' });
  const app = await launchApp({ as: band });
  await press('Post');
  await fillEssentials();
  const editor = ImageManipulator.manipulate.mock.results.at(-1).value;
  expect(editor.resize).toHaveBeenCalledWith({ width: 1600 });
  expect(editor.image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));

  await pickClock('Start time', '21:00');
  await pickClock('End time (optional)', '01:00');
  await fill('Add an act', 'nig');
  await press('Tag Night Bus');
  await press('Move Night Bus up');
  await fill('Add an act', 'DJ Typed');
  await press('Publish');
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/show\//));
  expect(await listed()).toMatchObject([
    {
      venueName: 'The Tin Lantern',
      startsAtLocal: `${TOMORROW}T21:00`,
      endsAtLocal: `${shiftDay(TOMORROW, 1)}T01:00`,
      lineup: [{ userId: support.id }, { userId: band.id }, { name: 'DJ Typed' }],
    },
  ]);

  await press('Back');
  expect(await screen.findByTestId('show-card')).toHaveTextContent(/Basement Tapes/);
  await press('Map');
  await screen.findByLabelText(/^1 show, /);
  await press('Profile');
  await screen.findByRole('tab', { name: 'Posted, 1' });
  await screen.findByRole('button', { name: /Basement Tapes/ });
});

test('Check 12: Invalid ticket link', async () => {
  await launchApp({ as: band, at: '/post' });
  await fillEssentials();
  await fill('Ticket link', 'http://tickets.example/1');
  await press('Publish');
  await screen.findByText('Ticket link must be a link that starts with https://');
  expect(await listed()).toEqual([]);
});

test('a video that is too long is refused before it is sent, and nothing is published offline', async () => {
  await launchApp({ as: band, at: '/post' });
  offerFile('set.mov', 'not sent', { type: 'video', duration: 75_000 });
  await press('Add a video');
  await screen.findByText('This video is 75 seconds long, and the limit is 60 seconds');
  await setOnline(false);
  await screen.findByRole('button', { name: 'Needs connection', disabled: true });
});

test('Publish waits for a file that the phone is still converting', async () => {
  await launchApp({ as: band, at: '/post' });
  await fillEssentials();
  offerFile('IMG_2.HEIC', solidPng(), { type: 'image' });
  const picked = await launchImageLibraryAsync();
  let finish;
  launchImageLibraryAsync.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));

  await press('Add images');
  await screen.findByRole('button', { name: 'Preparing your file…', disabled: true });
  expect(screen.getByRole('button', { name: 'Add a video' })).toBeDisabled();
  await act(async () => finish(picked));
  await press('Publish');
  await screen.findByText('Published');
  expect(await listed()).toMatchObject([{ media: [{ kind: 'image' }] }]);
});

test('a draft’s flyer that the system has since cleared away is asked for again', async () => {
  await launchApp({ as: band, at: '/post' });
  await setOnline(false);
  offerFile('IMG_1.HEIC', solidPng(), { type: 'image' });
  const [{ uri }] = device.picked;
  await press('Add flyer');
  await screen.findByText('Could not upload the flyer');

  rmSync(fileURLToPath(uri));
  await setOnline(true);
  await launchApp({ at: '/post' });
  await screen.findByText('That file is no longer on this phone. Choose it again.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('suggested accounts are scrolled clear of the keyboard', async () => {
  await signUp(server, 'band', { displayName: 'Night Bus' });
  await launchApp({ as: band, at: '/post' });
  await fill('Add an act', 'nig');
  const suggestion = await screen.findByLabelText('Tag Night Bus');
  View.prototype.measureLayout.mockImplementationOnce((_form, report) => report(0, 900));

  fireEvent(suggestion, 'layout');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 900 });
});

test('an unfinished post survives a restart, and posting an earlier show again', async () => {
  const earlier = await band.postShow({
    title: 'Old Favourite',
    startsAt: `${TOMORROW}T19:30`,
    price: '$5',
    soldOut: true,
  });
  await launchApp({ as: band, at: '/post' });
  await fill('Title', 'Half written');

  await launchApp({ at: `/post?from=${earlier.id}` });
  await press('Publish');
  await screen.findByText('Choose a date');
  await pickDay('Date', shiftDay(TOMORROW, 7));
  await press('Publish');
  await screen.findByText('Published');
  expect((await listed())[1]).toMatchObject({
    title: 'Old Favourite',
    flyerUrl: earlier.flyerUrl,
    startsAtLocal: `${shiftDay(TOMORROW, 7)}T19:30`,
    price: '$5',
    soldOut: false,
  });

  await launchApp({ at: '/post' });
  await screen.findByDisplayValue('Half written');
});

test('a weekly night is published, then moved past midnight from its second date on', async () => {
  await launchApp({ as: band, at: '/post' });
  await fillEssentials();
  fireEvent(screen.getByLabelText('Repeats'), 'valueChange', true);
  await press('After a count', 'radio');
  await fill('Number of shows', '3');
  await press('Publish');
  await screen.findByText('Published');

  await launchApp({ at: `/show/${(await listed())[1].id}/edit` });
  await pickClock('Start time', '00:30');
  await press('Save');
  await press(/^This and later dates/, 'radio');
  await press(/ 2 dates$/);
  await screen.findByText('Saved');
  expect((await listed()).map(({ startsAtLocal }) => startsAtLocal)).toEqual([
    `${TOMORROW}T20:00`,
    `${shiftDay(TOMORROW, 8)}T00:30`,
    `${shiftDay(TOMORROW, 15)}T00:30`,
  ]);
});
