import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, screen, waitFor, within } from '@testing-library/react-native';
import { getLastNotificationResponse } from 'expo-notifications';
import { endSession } from '@/store/sessionStore';
import { reportFromStrangers } from '../../../server/test/moderation/steps';
import {
  device,
  hoursFromNow,
  kmNorthOf,
  launchApp,
  NASHVILLE,
  press,
  setAppState,
  setOnline,
  signUp,
  startServer,
  tapNotification,
} from '../support/app';

const hoursBefore = (show, hours) => hoursFromNow(-hours, Date.parse(show.startsAt));
const reminders = () => [...device.notifications.scheduled.values()];
const expectRemindersAt = (...times) =>
  waitFor(() => expect(reminders().map(({ trigger }) => trigger.date.toISOString())).toEqual(times));
const banners = () => device.notifications.shown.map(({ content }) => content.body);
const expectBanners = (...bodies) => waitFor(() => expect(banners()).toEqual(bodies));

async function aShowInFiveHours(fields = {}) {
  const server = await startServer();
  const [band, fan] = await Promise.all([signUp(server, 'band'), signUp(server, 'fan')]);
  return { server, band, fan, show: await band.postShow({ startsAt: hoursFromNow(5), ...fields }) };
}

/** The show is far outside the feed's area, so that only the RSVP brings its news. */
async function aFanWhoIsGoing(at = '/') {
  const scene = await aShowInFiveHours({ at: kmNorthOf(NASHVILLE, 300) });
  await scene.fan.put(`/shows/${scene.show.id}/rsvp`);
  device.notifications.status = 'granted';
  const app = await launchApp({ as: scene.fan, at });
  await expectRemindersAt(hoursBefore(scene.show, 3));
  return { ...scene, app };
}

test('Check 5: RSVP and reminder', async () => {
  const now = Math.floor(Date.now() / 1000) * 1000;
  const { fan, show } = await aShowInFiveHours({ startsAt: hoursFromNow(5, now) });
  const app = await launchApp({ as: fan });
  await press(/Basement Tapes/);
  await screen.findByText('0 going');
  expect(device.notifications.timesAsked).toBe(0);

  await press('RSVP');
  await expectRemindersAt(hoursFromNow(2, now));
  await press(/1 going/);
  await screen.findByText('A fan');
  await press('Back');
  await press('Back');
  await press('Profile');
  await press('Attending, 1', 'tab');
  await screen.findByText('Basement Tapes');

  await tapNotification(reminders()[0]);
  expect(app).toHavePathname(`/show/${show.id}`);
  await press('Going');
  await expectRemindersAt();
});

test('Check 6: Editing reschedules', async () => {
  const { app, band, show } = await aFanWhoIsGoing();
  await band.patch(`/shows/${show.id}`, { startsAt: hoursBefore(show, -1) });

  await expectBanners('Show updated: time changed');
  await expectRemindersAt(hoursBefore(show, 2));
  await tapNotification(device.notifications.shown[0]);
  expect(app).toHavePathname(`/show/${show.id}`);
});

test('Check 7: Cancelling a show', async () => {
  const { band, fan, show } = await aShowInFiveHours({ ticketUrl: 'https://tickets.example/1' });
  await fan.put(`/shows/${show.id}/rsvp`);
  device.notifications.status = 'granted';
  await launchApp({ as: fan });
  await expectRemindersAt(hoursBefore(show, 3));

  await band.post(`/shows/${show.id}/cancel`);
  await within(await screen.findByTestId('show-card')).findByText('Cancelled');
  await expectBanners('Show cancelled');
  await expectRemindersAt();

  await press(/Basement Tapes/);
  expect(await screen.findByRole('button', { name: 'RSVP' })).toBeDisabled();
  expect(screen.queryByText('Tickets')).toBeNull();
  await press('Withdraw');
  await waitFor(async () => expect((await fan.get(`/shows/${show.id}`)).body.going).toBe(false));
});

test('reminders follow hiding, RSVPs made elsewhere, the lead time and signing out', async () => {
  const { server, band, fan, show } = await aFanWhoIsGoing('/settings');
  await reportFromStrangers(server, show);
  await expectRemindersAt();

  await setAppState('background');
  const other = await band.postShow({ startsAt: hoursFromNow(8) });
  await fan.put(`/shows/${other.id}/rsvp`);
  await setAppState('active');
  await expectRemindersAt(hoursBefore(other, 3));

  await press(/^24 h/, 'radio');
  await expectRemindersAt();
  await press(/^1 h/, 'radio');
  await expectRemindersAt(hoursBefore(other, 1));

  await press('Sign out');
  await press('Yes, sign out');
  await expectRemindersAt();
});

test('news that came while the app was away is shown once, and a tap can launch the app', async () => {
  const { band, fan, show } = await aFanWhoIsGoing();
  await fan.put(`/follows/${band.id}`);
  await setAppState('background');
  await band.post(`/shows/${show.id}/cancel`);
  const next = await band.postShow({ title: 'Second Chance' });

  await launchApp();
  const news = ['Show cancelled', 'A band posted a new show: Second Chance'];
  await expectBanners(...news);
  await waitFor(async () =>
    expect((await fan.get('/me/notices')).body.notices).toMatchObject([{ seen: true }, { seen: true }]),
  );

  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: device.notifications.shown[1] },
  });
  const app = await launchApp();
  await waitFor(() => expect(app).toHavePathname(`/show/${next.id}`));
  await press('Back');
  await press('Messages, some new');
  await screen.findByText(/Show cancelled/);
  expect(banners()).toEqual(news);
});

test('a message can be put away, and is no news in a later session', async () => {
  const { band, fan, show } = await aShowInFiveHours();
  await fan.put(`/shows/${show.id}/rsvp`);
  await band.post(`/shows/${show.id}/cancel`);
  await launchApp({ as: fan });
  await press('Put away');
  expect(screen.queryByText(/Show cancelled/)).toBeNull();
  await waitFor(async () => expect((await fan.get('/me/notices')).body.notices[0].seen).toBe(true));

  await act(() => endSession('left'));
  await launchApp({ as: fan });
  await press(/^Messages/);
  await screen.findByText(/Show cancelled/);
  expect(screen.queryByText('New')).toBeNull();
});

test('a request opens Requests, from inside the app when notifications are off', async () => {
  const { server, band } = await aShowInFiveHours();
  const venue = await signUp(server, 'venue');
  const app = await launchApp({ as: venue });
  await band.postShow({ venueId: venue.id });

  await press('View');
  expect(app).toHavePathname('/requests');
  expect(banners()).toEqual([]);
});

test('with notifications denied an RSVP works, and a banner says that reminders are off', async () => {
  const { fan, show } = await aShowInFiveHours();
  // As on Android 13, which reports a denial before it has asked.
  Object.assign(device.notifications, { status: 'denied', answer: 'denied' });
  await launchApp({ as: fan, at: `/show/${show.id}` });
  await press('RSVP');
  await screen.findByText('Reminders are off');
  expect((await fan.get(`/shows/${show.id}`)).body.going).toBe(true);
  expect(device.notifications).toMatchObject({ timesAsked: 1, scheduled: { size: 0 } });

  device.notifications.answer = 'granted';
  await press('Turn on');
  await expectRemindersAt(hoursBefore(show, 3));
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('a launch with no connection leaves the scheduled reminders alone', async () => {
  const { fan, show } = await aShowInFiveHours();
  await launchApp({ as: fan, at: `/show/${show.id}` });
  for (const kept of ['reminders', 'profile']) {
    await waitFor(async () => expect(await AsyncStorage.getItem('offline-cache')).toContain(kept));
  }
  const olderCopy = await AsyncStorage.getItem('offline-cache');
  await press('RSVP');
  await expectRemindersAt(hoursBefore(show, 3));

  await setOnline(false);
  await cleanupAsync();
  await AsyncStorage.setItem('offline-cache', olderCopy);
  await launchApp({ at: '/profile' });
  await screen.findByText('A fan');
  await expectRemindersAt(hoursBefore(show, 3));
});
