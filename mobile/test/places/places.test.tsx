import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { useOriginStore } from '@/store/originStore';
import {
  device,
  fill,
  hoursFromNow,
  kmNorthOf,
  launchApp,
  NASHVILLE,
  press,
  setAppState,
  signUp,
  startServer,
} from '../support/app';

const ATHENS = { lat: 33.96095, lng: -83.37794 };

const origin = () => useOriginStore.getState().origin;
const findPin = (name) => screen.findByRole('button', { name });

async function moveMapTo({ lat, lng }) {
  const region = { latitude: lat, longitude: lng, latitudeDelta: 0.2, longitudeDelta: 0.1 };
  fireEvent(await screen.findByTestId('map'), 'regionChangeComplete', region, { isGesture: true });
}

async function startScene() {
  const server = await startServer();
  const [band, fan] = await Promise.all([signUp(server, 'band'), signUp(server)]);
  await band.postShow({ title: 'Kudzu Night', at: ATHENS, startsAt: hoursFromNow(48) });
  return { band, fan };
}

test('Check 9: Location denied', async () => {
  const { band, fan } = await startScene();
  await band.postShow({ title: 'Broadway Night' });
  device.location.answer = 'denied';
  await launchApp({ as: fan, origin: null });

  await press('Use my location');
  await fill('Search for a city', 'athens ga');
  await press('Athens, Georgia, US');
  await screen.findByText('Kudzu Night');
  expect(screen.queryByText('Broadway Night')).toBeNull();

  device.location.answer = 'granted';
  await press('Athens, change city');
  await press('Near me');
  await screen.findByText('Broadway Night');
  expect(device.location.timesAsked).toBe(2);
});

test('"Near me" follows a journey but not a stroll, and becomes a city once the permission is gone', async () => {
  const { fan } = await startScene();
  await launchApp({ as: fan, origin: null });
  await press('Use my location');
  await screen.findByText('Near me');
  const first = origin();
  const seen = [];
  const stopWatching = useOriginStore.subscribe((state) => seen.push(state.origin));

  device.location.position = kmNorthOf(first, 0.1);
  await setAppState('active');
  device.location.position = ATHENS;
  await setAppState('active');
  await screen.findByText('Kudzu Night');
  stopWatching();
  expect(seen).toEqual([{ mode: 'device', label: 'Near me', ...ATHENS }]);

  device.location.status = 'denied';
  await setAppState('active');
  await waitFor(() => expect(origin()).toMatchObject({ mode: 'city', label: 'Athens' }));
  expect(device.location.timesAsked).toBe(1);
});

test('the map pins every match, follows changes, opens a show and searches another area', async () => {
  const { band, fan } = await startScene();
  const { placeId } = await band.pinPlace(kmNorthOf(NASHVILLE, 8));
  for (let day = 2; day < 27; day++) await band.postShow({ placeId, startsAt: hoursFromNow(24 * day) });
  const app = await launchApp({ as: fan, at: '/map' });
  await findPin(/^25 shows, .* away$/);
  expect(screen.getByTestId('map')).toHaveProp('provider', 'google');

  const tonight = await band.postShow({ title: 'Short Notice', startsAt: hoursFromNow(3) });
  await press(/^1 show, .*within 24 hours$/);
  await screen.findByText('Short Notice');
  await act(() => band.delete(`/shows/${tonight.id}`));
  await waitFor(() =>
    expect(screen.queryAllByRole('button', { name: /^1 show|Short Notice/ }).length).toBe(0),
  );

  expect(screen.queryByText('Search this area')).toBeNull();
  await moveMapTo(kmNorthOf(ATHENS, 1));
  await press('Search this area');
  await press(/^1 show, /);
  expect(origin()).toEqual({
    mode: 'city',
    label: 'Athens',
    ...kmNorthOf(ATHENS, 1),
  });
  await press(/Kudzu Night/);
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/show\//));
});

test('without a Maps key, Google’s map is never mounted', async () => {
  const { fan } = await startScene();
  const keys = jest.replaceProperty(Constants.expoConfig.extra, 'hasMapsKey', { ios: false, android: false });
  await launchApp({ as: fan, at: '/map' });
  if (Platform.OS === 'ios') {
    expect((await screen.findByTestId('map')).props.provider).toBeUndefined();
  } else {
    await screen.findByText(/GOOGLE_MAPS_ANDROID_KEY/);
    expect(screen.queryByTestId('map')).toBeNull();
  }
  keys.restore();
});

test('an unknown address is pinned where the map is moved to', async () => {
  const { band } = await startScene();
  await launchApp({ as: band, at: '/post' });
  await press('Address');
  await fill('Search for an address or venue', '12 Secret Street, Athens GA');
  await press('Pin 12 Secret Street, Athens, Georgia, US');
  expect(await screen.findByRole('button', { name: 'Use this spot' })).toBeDisabled();

  await moveMapTo(kmNorthOf(ATHENS, 2));
  await press('Use this spot');
  await screen.findByRole('button', { name: 'Address: 12 Secret Street, Athens, Georgia, US' });
  const [pin] = (await band.get('/places', { q: '12 secret' })).body;
  expect(pin).toMatchObject({ kind: 'pin', ...kmNorthOf(ATHENS, 2), approximate: false });
});
