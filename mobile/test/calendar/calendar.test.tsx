import { shiftMonth } from '@contract/calendars';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MarkIcon } from '@/components/calendar/DayTile';
import { pickClock } from '../post/pickers';
import { fill, launchApp, press, setOnline, signUp, startServer } from '../support/app';

const MONTH = shiftMonth(new Date().toISOString().slice(0, 7), 1);
const MONTH_NAME = new Date(`${MONTH}-15`).toLocaleDateString('en-US', { month: 'long' });
const LONDON = { mode: 'city', label: 'London', lat: 51.5, lng: -0.12, timeZone: 'Europe/London' };

const day = (date, holds = '') => new RegExp(`${MONTH_NAME} ${date}: ${holds}`);
const sees = (date, holds) => screen.findByLabelText(day(date, holds));
/** The last is the one in the open sheet, if it has a grid. */
const pressDay = async (date) => fireEvent.press((await screen.findAllByLabelText(day(date))).at(-1));

const setTextSize = (fontScale) => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
beforeEach(() => setTextSize(1));

test('a booker does a month', async () => {
  const server = await startServer();
  const venue = await signUp(server, 'venue', { displayName: 'The Cellar' });
  await venue.pinPlace();
  await launchApp({ as: venue, at: `/calendar?month=${MONTH}` });

  await press('Set up');
  await press('A public venue', 'radio');
  await press('Address');
  await fill('Search for an address or venue', '12 Cellar');
  await press(/^12 Cellar Lane/);
  await pickClock('Usual start time', '19:30');
  await fill('Website (optional)', 'http://cellar.example');
  await press('Save');
  await screen.findByText('Website must be a link that starts with https://');
  await fill('Website (optional)', 'https://cellar.example');
  await press('Save');
  await screen.findByText('Venue details saved');
  expect((await venue.get('/me')).body).toMatchObject({
    addressIsPublic: true,
    website: 'https://cellar.example',
  });

  for (const [date, title] of [
    [3, 'Open Mic'],
    [5, 'Dry Rot'],
  ]) {
    await pressDay(date);
    await fill('Title', title);
    await press('Make from title');
    if (title === 'Open Mic') fireEvent(screen.getByLabelText('Repeats'), 'valueChange', true);
    await press('Publish');
    await sees(date, `${title}, 7:30`);
  }

  await pressDay(5);
  await press('Move');
  await pressDay(26);
  await press(/^Move to/);
  await sees(5, 'post a show');
  await sees(26, 'Dry Rot');

  await pressDay(10);
  await press('Cancel show');
  await screen.findByText(/dates, and the series ends$/);
  await press('Cancel 1 date');
  await sees(10, 'Open Mic, .*Cancelled');

  await pressDay(17);
  await press('Times');
  await pickClock('Start time', '00:30');
  await press(/^This and later dates: \d+ dates/, 'radio');
  await press('Save this and later dates');
  await sees(24, 'Open Mic, 12:30');
  await sees(3, 'Open Mic, 7:30');

  const band = await signUp(server, 'band', { displayName: 'Wet Paint' });
  await band.postShow({
    title: 'First Coat',
    venueId: venue.id,
    startsAt: `${MONTH}-20T20:00`,
    repeat: 'FREQ=WEEKLY;COUNT=2',
  });
  await press('Requests, 1 waiting');
  await press('Accept Wet Paint, First Coat');
  await press('Accept 2 dates');
  await press('Done');
  expect(await sees(27, 'First Coat')).toBeOnTheScreen();
}, 300_000);

test('with large text a far-away fan gets a list, which follows the venue live and opens offline after a restart', async () => {
  setTextSize(2);
  const server = await startServer();
  const venue = await signUp(server, 'venue');
  const show = await venue.postShow({ title: 'Low Tide', startsAt: `${MONTH}-08T20:00` });
  const turnToMonth = async () => {
    await screen.findByLabelText('Show as a grid');
    while (!screen.queryByText(new RegExp(`^${MONTH_NAME} \\d{4}$`))) await press('Next month');
  };

  await launchApp({ as: await signUp(server), at: `/people/${venue.id}`, origin: LONDON });
  await turnToMonth();
  await screen.findByText('Low Tide');
  expect(screen.queryByLabelText('Manage Low Tide')).toBeNull();
  await venue.patch(`/shows/${show.id}`, { soldOut: true });
  await screen.findByText('Sold out');
  await waitFor(async () => expect(await AsyncStorage.getItem('offline-cache')).toContain('"soldOut":true'));

  await setOnline(false);
  await launchApp({ at: `/people/${venue.id}` });
  await turnToMonth();
  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});

test('a day’s tile bears the marks of the flyer that it shows, and a travelling host’s rows name their towns', async () => {
  const host = await signUp(await startServer(), 'venue');
  const dropped = await host.postShow({ title: 'Dropped Out', startsAt: `${MONTH}-08T19:00` });
  await host.post(`/shows/${dropped.id}/cancel`);
  await host.postShow({ title: 'Stand-In', startsAt: `${MONTH}-08T20:00`, soldOut: true, at: LONDON });
  await launchApp({ as: host, at: `/calendar?month=${MONTH}` });

  const tile = await sees(8, '.*Dropped Out, .*Cancelled');
  expect(tile.findAllByType(MarkIcon).map(({ props }) => props.mark)).toEqual(['Sold out']);
  expect(screen.getByText('The Cellar, Nashville')).toBeOnTheScreen();
});

test('a band answers a request for its line-up, and takes its tag off another’s show', async () => {
  const server = await startServer();
  const band = await signUp(server, 'band', { displayName: 'Wet Paint' });
  const other = await signUp(server, 'band', { displayName: 'Tin Ear' });
  const own = await band.postShow({ title: 'First Coat', startsAt: `${MONTH}-08T20:00` });
  await other.postShow({ title: 'Not Ours', startsAt: `${MONTH}-09T20:00`, lineup: [{ userId: band.id }] });
  await launchApp({ as: band, at: `/calendar?month=${MONTH}` });

  await sees(9, 'Not Ours');
  await pressDay(9);
  await press('Remove my tag');
  await press('Remove tag');
  await sees(9, 'post a show');

  await other.post(`/shows/${own.id}/lineup-requests`);
  await press('Requests, 1 waiting');
  await press('Accept Tin Ear, First Coat');
  await screen.findByText('No requests');
  expect((await band.get(`/shows/${own.id}`)).body.lineup).toEqual([
    { name: 'Wet Paint', userId: band.id },
    { name: 'Tin Ear', userId: other.id },
  ]);
});
