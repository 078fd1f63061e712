import { screen, waitFor } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import { CLIENT_ID, makeGoogleKeys } from '../../../server/test/accounts/googleKeys';
import { device, fill, launchApp, press, signUp, startServer } from '../support/app';

async function signInAs({ email, password }) {
  await fill('E-mail address', email);
  await fill('Password', password);
  await press('Sign in');
}

test('Check 2: Fans cannot post', async () => {
  const server = await startServer();
  await launchApp({ as: await signUp(server, 'band') });
  expect(await screen.findByRole('button', { name: 'Post' })).toBeVisible();

  const app = await launchApp({ as: await signUp(server, 'fan') });
  await screen.findByText(/No shows match/);
  expect(app).toHavePathname('/');
  expect(screen.queryAllByRole('button', { name: /post|calendar/i })).toHaveLength(0);
});

test('signing up takes two steps, returns to a taken address, and keeps the token in the keychain', async () => {
  const server = await startServer();
  const { email: taken } = await signUp(server);
  const app = await launchApp();
  await press('Create an account');
  await screen.findByText('Step 1 of 2');
  expect(screen.queryByText('Continue with Google')).toBeNull();
  await fill('E-mail address', taken);
  await fill('Password', 'short');
  await press('Continue');
  await screen.findByText('Password must be at least 8 characters');
  await fill('Password', 'long enough');
  await press('Continue');
  await press('Band', 'radio');
  await fill('Display name', 'Tin Whistle');
  await press('Create account');

  await screen.findByText(/already has an account/);
  await fill('E-mail address', 'new@example.com');
  await press('Continue');
  await press('Create account');
  await press('Use my location');
  await screen.findByRole('button', { name: 'Post' });
  expect(app).toHavePathname('/');
  expect([...device.keychain.keys()]).toEqual(['session-token']);
});

test('a shared link opens its show after signing in', async () => {
  const server = await startServer();
  const show = await (await signUp(server, 'band')).postShow();
  const app = await launchApp({ at: `/show/${show.id}` });
  await signInAs(await signUp(server));
  await press('Use my location');
  await screen.findByRole('button', { name: 'RSVP' });
  expect(app).toHavePathname(`/show/${show.id}`);
  await press('Back');
  await waitFor(() => expect(app).toHavePathname('/'));
});

test('a 401 leads to Sign in, where a server that is down offers Retry', async () => {
  const server = await startServer();
  const fan = await signUp(server);
  const app = await launchApp({ as: fan });
  await screen.findByText(/No shows match/);
  await fan.delete('/me/session');
  await screen.findByText(/You were signed out/);
  expect(device.keychain.size).toBe(0);

  await server.kill();
  await signInAs(fan);
  await screen.findByText(/Could not reach the server/);
  await server.start();
  await press('Retry');
  await waitFor(() => expect(app).toHavePathname('/'));
});

describe('Google sign-in', () => {
  const { keySet, idToken } = makeGoogleKeys();
  const serveKeys = `globalThis.fetch = async () => Response.json(${JSON.stringify(keySet)})`;
  const env = {
    GOOGLE_CLIENT_IDS: CLIENT_ID,
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(serveKeys)}`,
  };
  const findModule = TurboModuleRegistry.get;
  const setClientIds = (id) =>
    Object.assign(process.env, {
      EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: id,
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: id,
    });
  const setNativeModule = (module) =>
    jest
      .spyOn(TurboModuleRegistry, 'get')
      .mockImplementation((name) => (name === 'RNGoogleSignin' ? module : findModule(name)));

  beforeEach(() => {
    setClientIds(CLIENT_ID);
    setNativeModule({});
    device.googleIdToken = idToken();
  });
  afterAll(() => void setClientIds(''));

  test('is absent in Expo Go', async () => {
    setNativeModule(null);
    await startServer({ env });
    await launchApp();
    await screen.findByText('Sign in');
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });

  test('asks a new user for a name and a type', async () => {
    await startServer({ env });
    await launchApp();
    await press('Continue with Google');
    await press('Venue', 'radio');
    await fill('Display name', 'The Cellar');
    await press('Create account');
    await press('Use my location');
    expect(await screen.findByRole('button', { name: 'Calendar' })).toBeVisible();
  });

  test('asks for the password of an existing account before linking it', async () => {
    const band = await signUp(await startServer({ env }), 'band', { email: 'listener@example.com' });
    const app = await launchApp();
    await press('Continue with Google');
    await fill('Local Gigs password', 'a guess');
    await press('Link and sign in');
    await screen.findByText(/password is wrong/);
    await fill('Local Gigs password', band.password);
    await press('Link and sign in');
    await waitFor(() => expect(app).toHavePathname('/welcome'));
  });
});
