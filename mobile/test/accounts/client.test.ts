import { once } from 'node:events';
import { createServer } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { callApi } from '@/api/client';
import { offlineCache } from '@/api/offlineCache';

let server;
afterEach(() => {
  jest.useRealTimers();
  server?.close().closeAllConnections();
});

/** For answers that the real server does not give on demand. */
async function answerWith(respond) {
  server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${server.address().port}/`;
}

test('a call times out after 15 seconds', async () => {
  await answerWith(() => undefined);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const onFailure = jest.fn();
  const call = callApi('GET', '/me').catch(onFailure);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await call;
  expect(onFailure.mock.lastCall[0].code).toBe('timeout');
});

test.each([
  [429, { 'retry-after': '1' }, '{}', 'Too many tries. Try again in 1 second.'],
  [429, { 'retry-after': '610' }, '{}', 'Too many tries. Try again in 11 minutes.'],
  [502, {}, '<h1>Bad Gateway</h1>', 'The server is not answering properly (502)'],
  [200, {}, '<h1>Guest Wi-Fi</h1>', 'Could not reach the server'],
  [200, {}, '{"token":"ab', 'Could not reach the server'],
  [201, {}, '', 'Could not reach the server'],
])('a %i with %j and %s is explained', async (status, headers, body, message) => {
  await answerWith((_request, response) => response.writeHead(status, headers).end(body));
  await expect(callApi('GET', '/me')).rejects.toThrow(message);
});

test('a released app sends nothing over plain http', async () => {
  await answerWith((_request, response) => response.end('{}'));
  const released = jest.replaceProperty(globalThis, '__DEV__', false);
  await expect(callApi('GET', '/me')).rejects.toThrow(/https address/);
  released.restore();
  expect(await callApi('GET', '/me')).toEqual({});
});

test('the offline cache keeps the newest of each subject that asks, cut short, under Android’s limit', async () => {
  const [before, after] = [new QueryClient(), new QueryClient()];
  const load = (queryKey, data, meta = { offline: true }) =>
    before.fetchQuery({ queryKey, queryFn: () => data, meta });
  const longList = { pages: Array(20).fill('音'.repeat(30_000)), pageParams: Array(20).fill(null) };
  await load(['profile'], 'mine');
  await load(['search'], 'passing', {});
  for (let feed = 1; feed <= 30; feed++) {
    await load(['feed', feed], longList);
    before.setQueryData(['feed', feed], longList, { updatedAt: Date.now() + feed * 1000 });
  }

  await persistQueryClientSave({ ...offlineCache, queryClient: before });
  await persistQueryClientRestore({ ...offlineCache, queryClient: after });
  expect(Buffer.byteLength(await AsyncStorage.getItem('offline-cache'))).toBeLessThan(1_500_000);
  expect(after.getQueryData(['feed', 30]).pages).toHaveLength(3);
  expect([['profile'], ['search'], ['feed', 1]].map((key) => after.getQueryData(key))).toEqual([
    'mine',
    undefined,
    undefined,
  ]);
  for (const client of [before, after]) client.clear();
});
