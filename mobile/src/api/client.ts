import { getRandomBytes } from 'expo-crypto';
import { exchange, type ExchangeOptions } from './exchange';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls the server and returns its JSON, or throws a `RequestFailure`. Offline it throws at once. */
export function callApi<Result = undefined>(
  method: Method,
  path: string,
  { body, ...options }: ExchangeOptions & { body?: unknown } = {},
): Promise<Result> {
  return exchange<Result>(path, options, async ({ url, headers, signal }) => {
    const content =
      body === undefined
        ? { headers }
        : { headers: { ...headers, 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
    const response = await fetch(url, { method, signal, ...content });
    return {
      status: response.status,
      text: await response.text(),
      retryAfter: response.headers.get('Retry-After'),
    };
  });
}

/** Make one for each thing that the user means to create, and send the same one with every retry. */
export const newIdempotencyKey = (): string =>
  // Browsers offer randomUUID only over https, and a server on the local network has none.
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
