import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';
import { signOut } from '@/api/accountQueries';
import { reportShow, useLiveStore } from '@/live';
import { chooseFilters, useFilterStore, USUAL_CHOICES } from '@/store/filterStore';
import { laterTonight, postGigs } from '../../../server/test/support/feedScenes';
import {
  device,
  fill,
  hoursFromNow,
  kmNorthOf,
  launchApp,
  NASHVILLE,
  press,
  setOnline,
  signUp,
  startServer,
} from '../support/app';

let band, fan;
beforeEach(async () => {
  const server = await startServer();
  band = await signUp(server, 'band', { displayName: 'Café Society' });
  fan = await signUp(server);
});

const cards = () => screen.queryAllByTestId('show-card');
const cardOf = (title) => cards().find((card) => within(card).queryByText(title));
const expectCards = (...titles) =>
  waitFor(() => {
    expect(cards().length).toBe(titles.length);
    expect(titles.filter(cardOf)).toEqual(titles);
  });
const untilLive = () => waitFor(() => expect(useLiveStore.getState().status).toBe('live'));
const keptOnPhone = async () => (await AsyncStorage.getItem('offline-cache')) ?? '';

async function slideTo(km) {
  await press(/^Filters/);
  fireEvent(await screen.findByLabelText('Distance'), 'valueChange', km);
}

test('Check 3: Distance filter', async () => {
  const near = await band.postShow({ title: 'Round the Corner', at: kmNorthOf(NASHVILLE, 5) });
  await band.postShow({ title: 'Out of Town', at: kmNorthOf(NASHVILLE, 40) });
  await launchApp({ as: fan });
  await slideTo(50);
  await press('Apply · 2 shows');
  await expectCards('Round the Corner', 'Out of Town');

  await slideTo(25);
  await press('Apply · 1 show');
  await screen.findByText('That is every match within 16 mi');
  await expectCards('Round the Corner');
  expect(cardOf('Round the Corner')).toHaveTextContent(/3\.1 mi/);

  await press('Map');
  const pins = await screen.findAllByLabelText(/^\d+ shows?,/);
  expect(pins.map(({ props }) => props.coordinate.latitude)).toEqual([expect.closeTo(near.lat, 4)]);
});

test('Check 4: Tonight filter', async () => {
  await band.postShow({ title: 'This Very Night', startsAt: await laterTonight(band) });
  await band.postShow({ title: 'Three Days On', startsAt: hoursFromNow(72) });
  await launchApp({ as: fan });
  await expectCards('This Very Night', 'Three Days On');
  await press('Tonight', 'radio');
  await screen.findByText(/That is every match/);
  await expectCards('This Very Night');

  await launchApp();
  await screen.findByRole('radio', { name: 'Tonight', checked: true });
  await expectCards('This Very Night');
});

test('Check 10: Offline mode', async () => {
  const [show] = await postGigs(band, 2);
  await launchApp({ as: fan });
  await expectCards('Gig 01', 'Gig 02');
  await waitFor(async () => expect(await keptOnPhone()).toContain('Gig 02'));
  await setOnline(false);
  await screen.findByText('Offline');
  await expectCards('Gig 01', 'Gig 02');

  await launchApp();
  await screen.findByText('Offline');
  await expectCards('Gig 01', 'Gig 02');
  expect(within(cardOf('Gig 01')).UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: expect.stringContaining(show.flyer.cardUrl) },
    cachePolicy: 'memory-disk',
  });
  fireEvent.press(cardOf('Gig 01'));
  await press('RSVP');
  await screen.findAllByText('Needs connection');

  await setOnline(true);
  await untilLive();
  expect((await fan.get(`/shows/${show.id}`)).body.going).toBe(false);

  await act(signOut);
  expect(await keptOnPhone()).not.toContain('Gig 02');
});

test('offline, a show that was opened before is as new as its card', async () => {
  const show = await band.postShow();
  await launchApp({ as: fan, at: `/show/${show.id}` });
  await waitFor(async () => expect(await keptOnPhone()).toContain('"going":false'));
  await setOnline(false);
  await band.post(`/shows/${show.id}/cancel`);

  device.isOnline = true;
  await launchApp();
  await screen.findByText('Cancelled');
  await setOnline(false);
  fireEvent.press(cardOf(show.title));
  await screen.findByText('This show is not going ahead');
});

test('a session that cannot be read back leaves nothing for the next account', async () => {
  await postGigs(band, 1);
  await launchApp({ as: fan });
  await waitFor(async () => expect(await keptOnPhone()).toContain('Gig 01'));
  device.keychain.clear();
  await launchApp();
  await screen.findByText(/You were signed out/);
  expect(await keptOnPhone()).not.toContain('Gig 01');
});

test('the banner counts each matching new show once, and a pull takes them in too', async () => {
  await band.postShow({ title: 'Listed', price: 'Free' });
  await launchApp({ as: fan });
  await press('Filters');
  await press('Free', 'checkbox');
  await press('Apply · 1 show');
  await screen.findByText(/That is every match/);
  await untilLive();

  await band.postShow({ title: 'Dear', price: '$40' });
  const first = await band.postShow({ title: 'Misspelt', price: 'Free' });
  await band.patch(`/shows/${first.id}`, { title: 'First' });
  await band.postShow({ title: 'Second', price: 'Free' });
  await screen.findByText('2 new shows');
  await expectCards('Listed');
  await press('2 new shows');
  await expectCards('Listed', 'First', 'Second');
  expect(screen.getAllByText('New').length).toBe(2);

  await band.postShow({ title: 'Third', price: 'Free' });
  await screen.findByText('1 new show');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await expectCards('Listed', 'First', 'Second', 'Third');
  expect(screen.queryByText(/new show/)).toBeNull();
});

test('my own post joins the list with no banner', async () => {
  await launchApp({ as: band });
  await screen.findByRole('button', { name: 'Post a show' });
  const show = await band.postShow({ title: 'Mine' });
  act(() => reportShow(show));
  await expectCards('Mine');
  expect(screen.queryByText(/new show/)).toBeNull();
});

test('a band found by search and followed fills the feed of accounts I follow', async () => {
  await band.postShow({ title: 'Society Ball' });
  await launchApp({ as: fan });
  await press('Filters');
  await press('Accounts I follow', 'checkbox');
  await press('Apply · 0 shows');
  await screen.findByRole('button', { name: 'Clear filters' });

  await press('Search');
  await fill('Show, band or venue', 'cafe');
  await press(/Café Society/);
  await press('Follow');
  await press('Back');
  await press('Close search');
  await expectCards('Society Ball');
  await screen.findByText(/That is every match/);
  await band.postShow();
  await screen.findByText('1 new show');
});

test('a custom range that has passed is dropped', async () => {
  await band.postShow({ title: 'Ahead' });
  chooseFilters({ ...USUAL_CHOICES, dates: { from: '2020-01-01', to: '2020-01-07' }, km: 30 });
  await launchApp({ as: fan });
  await expectCards('Ahead');
  expect(useFilterStore.getState().choices).toMatchObject({ dates: 'any', km: 30 });
});
