import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { useOriginStore } from '@/store/originStore';
import { startSession } from '@/store/sessionStore';
import { NASHVILLE } from '../../../server/test/support/apiClient';
import { startServerProcess } from '../../../server/test/support/serverProcess';
import { device, deviceEvents } from './device';
import { dropConnections } from './network';
import { reloadStores } from './stores';

export { hoursFromNow, kmNorthOf, NASHVILLE, signUp } from '../../../server/test/support/apiClient';
export { device };

const afterTest = [];

async function quitApp() {
  await cleanupAsync();
  queryClient.clear();
  dropConnections();
}

afterEach(async () => {
  await quitApp();
  for (const step of afterTest.splice(0)) await step();
});

/** The real server on an empty store, with the app pointed at it, until the test ends. */
export async function startServer(options?) {
  const server = await startServerProcess(options);
  afterTest.push(server.close);
  process.env.EXPO_PUBLIC_API_URL = server.url;
  return server;
}

/**
 * Starts the app cold, on whatever the phone has stored, so a second call is a restart. With `as`, that account
 * has signed in before and chosen `origin`.
 */
export async function launchApp({
  as,
  at = '/',
  origin = { mode: 'city', label: 'Nashville', ...NASHVILLE },
} = {}) {
  await quitApp();
  if (as) {
    await startSession({ token: as.token, user: (await as.get('/me')).body });
    useOriginStore.setState({ origin });
  }
  await reloadStores();
  deviceEvents.emit('connection');

  // renderRouter stops the clock, which a real server cannot follow. This starts it again before anything mounts.
  const wrapper = ({ children }) => {
    jest.useRealTimers();
    return children;
  };
  const app = renderRouter('./app', { initialUrl: at, wrapper });
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return app;
}

/** Waits until the control is there and enabled, then presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const setOnline = (isOnline) =>
  act(async () => {
    device.isOnline = isOnline;
    deviceEvents.emit('connection');
  });

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    deviceEvents.emit('appState change', state);
  });

export const tapNotification = (request) => act(async () => deviceEvents.emit('notificationTap', request));

/** Puts a file on the phone for the next photo or document picker to return. */
export function offerFile(name, bytes, details = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'local-gigs-phone-'));
  afterTest.push(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, name), bytes);
  const size = Buffer.byteLength(bytes);
  device.picked.push({
    uri: pathToFileURL(join(folder, name)).href,
    name,
    fileName: name,
    size,
    fileSize: size,
    ...details,
  });
}
