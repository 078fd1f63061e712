import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import type { IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { AccountType, Me } from '@contract/accounts';
import type { Coordinates } from '@contract/geo';
import type { Place } from '@contract/places';
import type { Show } from '@contract/shows';
import { solidPng } from './png';

export const NASHVILLE = { lat: 36.16589, lng: -86.78444 };

export const kmNorthOf = ({ lat, lng }: Coordinates, km: number) => ({ lat: lat + km / 111.195, lng });

export const hoursFromNow = (hours: number, now = Date.now()) =>
  new Date(now + hours * 3_600_000).toISOString();

interface CallOptions {
  body?: unknown;
  query?: object;
  headers?: Record<string, string>;
}

interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  text: string;
  body: ReturnType<typeof JSON.parse>;
}

/** The body of an answer that must have succeeded. */
export function bodyOf(answer: Answer) {
  if (answer.status >= 300) throw new Error(`The server answered ${answer.status}: ${answer.text}`);
  return answer.body;
}

/** Calls the server over HTTP, as nobody or with a session. It uses node:http, which no test runner replaces. */
export function clientOf(server: { url: string }, token?: string) {
  function call(method: string, path: string, { body, query = {}, headers }: CallOptions = {}) {
    const url = new URL(path, server.url);
    for (const [name, value] of Object.entries(query))
      if (value != null) url.searchParams.set(name, String(value));
    const payload = body === undefined || Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
    const allHeaders = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && { 'content-type': 'application/json', 'content-length': payload.length }),
      ...headers,
    };
    return new Promise<Answer>((resolve, reject) => {
      request(url.href, { method, headers: allHeaders }, (response) => {
        buffer(response)
          .then((bytes) => {
            const text = bytes.toString();
            const isJson = text && response.headers['content-type']?.startsWith('application/json');
            resolve({
              status: response.statusCode ?? 0,
              headers: response.headers,
              bytes,
              text,
              body: isJson ? JSON.parse(text) : undefined,
            });
          })
          .catch(reject);
      })
        .on('error', reject)
        .end(payload);
    });
  }

  function upload(
    path: string,
    bytes: Uint8Array | string,
    { name = 'file', type = 'application/octet-stream', query = {} } = {},
  ) {
    const boundary = randomUUID();
    const head = `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\nContent-Type: ${type}\r\n\r\n`;
    const body = Buffer.concat([head, bytes, `\r\n--${boundary}--\r\n`].map((part) => Buffer.from(part)));
    return call('POST', path, {
      body,
      query,
      headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
    });
  }

  return {
    call,
    upload,
    get: (path: string, query?: object) => call('GET', path, { query }),
    post: (path: string, body?: unknown) => call('POST', path, { body }),
    put: (path: string, body?: unknown) => call('PUT', path, { body }),
    patch: (path: string, body?: unknown) => call('PATCH', path, { body }),
    delete: (path: string, body?: unknown) => call('DELETE', path, { body }),
  };
}

interface Reachable {
  url: string;
  now?: () => number;
}

/** A signed-in account, with the steps that most tests need. */
export function accountOf(server: Reachable, { token, user }: { token: string; user: Me }) {
  const client = clientOf(server, token);
  let flyerUrl: Promise<string> | undefined;

  const uploadFlyer = async (bytes: Uint8Array = solidPng()): Promise<string> =>
    bodyOf(await client.upload('/media', bytes, { name: 'flyer.png', type: 'image/png' })).url;

  const pinPlace = async ({ lat, lng }: Coordinates = NASHVILLE, label = '12 Cellar Lane'): Promise<Place> =>
    bodyOf(await client.post('/places', { label, lat, lng }));

  /** The body of a valid post: tomorrow, at a pin `at` these coordinates, unless `fields` say otherwise. */
  const showFields = async ({ at, ...fields }: { at?: Coordinates; [field: string]: unknown } = {}) => ({
    title: 'Basement Tapes',
    venueName: 'The Cellar',
    startsAt: hoursFromNow(24, server.now?.()),
    flyerUrl: fields.flyerUrl ?? (await (flyerUrl ??= uploadFlyer())),
    placeId: fields.placeId ?? (await pinPlace(at)).placeId,
    ...fields,
  });

  const postShow = async (fields?: Parameters<typeof showFields>[0]): Promise<Show> =>
    bodyOf(await client.post('/shows', await showFields(fields)));

  return { ...client, id: user.id, token, user, uploadFlyer, pinPlace, showFields, postShow };
}
export type Account = ReturnType<typeof accountOf>;

export async function signUp(server: Reachable, accountType: AccountType = 'fan', details: object = {}) {
  const form = {
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
    displayName: `A ${accountType}`,
    accountType,
    ...details,
  };
  const session = bodyOf(await clientOf(server).post('/auth/signup', form));
  return { ...accountOf(server, session), email: form.email, password: form.password };
}
