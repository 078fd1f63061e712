import { PALETTES } from '@contract/palette';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { processColor, StyleSheet } from 'react-native';
import { solidPng } from '../../../server/test/support/png';
import { device, fill, launchApp, offerFile, press, setOnline, signUp, startServer } from '../support/app';

const drawnColours = () =>
  screen.root
    .findAll(({ type }) => typeof type === 'string')
    .map(({ props }) => StyleSheet.flatten(props.style) ?? {})
    .flatMap(({ color, backgroundColor }) => [color, backgroundColor].map(processColor));

test('Check 11: Theme', async () => {
  const band = await signUp(await startServer(), 'band');
  const show = await band.postShow();
  const [light, dark] = [PALETTES.light, PALETTES.dark].map((palette) =>
    Object.values(palette).map(processColor),
  );
  function expectDark() {
    expect(screen.UNSAFE_getAllByType(StatusBar)[0].props.style).toBe('light');
    expect(drawnColours()).toContain(processColor(PALETTES.dark.chip));
    expect(drawnColours().filter((colour) => light.includes(colour) && !dark.includes(colour))).toEqual([]);
  }

  await launchApp({ as: band, at: '/settings' });
  await waitFor(() => expect(drawnColours()).toContain(processColor(PALETTES.light.chip)));
  await press('Dark', 'radio');
  expectDark();

  await launchApp();
  await screen.findByText(show.title);
  for (const path of [
    '/map',
    '/calendar',
    '/profile',
    `/show/${show.id}`,
    '/post',
    '/edit-profile',
    '/settings',
  ]) {
    expectDark();
    await act(async () => router.navigate(path));
  }
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a setting is saved at once, or goes back with a message', async () => {
  const fan = await signUp(await startServer());
  await launchApp({ as: fan, at: '/settings' });
  await press('24 hours', 'radio');
  await press('Venue', 'radio');
  await screen.findByText('Venue details');
  expect(screen.queryByText('Report Queue')).toBeNull();

  await setOnline(false);
  await press('1 hour', 'radio');
  await screen.findByText('Needs connection');
  await setOnline(true);
  await screen.findByRole('radio', { name: '24 hours', checked: true });
  expect((await fan.get('/me')).body).toMatchObject({ accountType: 'venue', reminderLeadMinutes: 1440 });
});

test('Edit Profile takes a photo and a pasted handle, and asks before losing them', async () => {
  const band = await signUp(await startServer(), 'band');
  const app = await launchApp({ as: band, at: '/settings' });
  await press('Edit profile');
  offerFile('us.png', solidPng(), { type: 'image' });
  await press('Add a photo');
  await screen.findByText('Change photo');
  await fill('Instagram', 'https://www.instagram.com/TinWhistle/?igsh=abc');
  await fill('Artist link', 'http://example.com/artist');
  await press('Back');
  await press('Keep editing');
  await press('Save');
  await screen.findByText(/starts with https/);
  await fill('Artist link', 'https://example.com/artist');
  await press('Save');

  await waitFor(() => expect(app).toHavePathname('/settings'));
  expect((await band.get('/me')).body).toMatchObject({
    avatarUrl: expect.stringMatching(/^\/media\//),
    instagramHandle: 'tinwhistle',
    spotifyUrl: 'https://example.com/artist',
  });
});

test.each([
  ['Sign out', 'Yes, sign out'],
  ['Delete account', 'Delete my account'],
])('%s ends the session and leaves nothing of it on the phone', async (row, confirmation) => {
  const band = await signUp(await startServer(), 'band');
  const show = await band.postShow();
  const stored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await launchApp({ as: band });
  await waitFor(async () => expect(await stored()).toContain(show.id));

  for (const name of ['Profile', 'Settings', row, confirmation]) await press(name);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(router.canGoBack()).toBe(false);
  expect(screen.queryByText(/You were signed out/)).toBeNull();
  await waitFor(async () => expect((await band.get('/me')).status).toBe(401));
  await waitFor(async () => expect(await stored()).not.toMatch(new RegExp(`${show.id}|${band.id}`)));
  expect(device.keychain.size).toBe(0);
});
