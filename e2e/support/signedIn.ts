import type { Account } from '../../server/test/support/apiClient';

/** The storage of a browser in which this account has signed in and chosen an origin. */
export async function signedInStorage(serverUrl: string, account: Account, origin: object | null) {
  const stored = {
    'session-token': account.token,
    'session-account': JSON.stringify((await account.get('/me')).body),
    origin: JSON.stringify({ state: { origin }, version: 0 }),
  };
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
}
