import { endSession, useSessionStore } from '@/store/sessionStore';
import { isOnline } from './connection';
import { refusal, unanswered } from './failures';
import { serverOrigin, serverUrl } from './serverAddress';

const TIMEOUT_MS = 15_000;

export interface ExchangeOptions {
  /** Parameters that are null or undefined are left out. */
  query?: object;
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface Outgoing {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Starts the time-out again, for a transfer that is slow but moving. */
  keepWaiting: () => void;
}

export interface Answer {
  status: number;
  text: string;
  retryAfter: string | null;
}

export function withQuery(path: string, query: object = {}): string {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** What JSON calls and uploads share: the address, the session, the time-out and the failures. */
export async function exchange<Result>(
  path: string,
  { query, idempotencyKey, signal, timeoutMs = TIMEOUT_MS }: ExchangeOptions,
  send: (outgoing: Outgoing) => Promise<Answer>,
): Promise<Result> {
  if (!serverOrigin()) throw unanswered('no_server');
  if (!isOnline()) throw unanswered('offline');

  const { token } = useSessionStore.getState();
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;

  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  const keepWaiting = () => {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  };
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  const cutOff = () => unanswered(controller.signal.aborted ? 'timeout' : 'unreachable');
  let answer: Answer;
  try {
    answer = await send({
      url: serverUrl(withQuery(path, query)),
      headers,
      signal: controller.signal,
      keepWaiting,
    });
  } catch (error) {
    if (signal?.aborted) throw error;
    throw cutOff();
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }

  // A late answer to an earlier session must not end the present one.
  if (answer.status === 401 && token && token === useSessionStore.getState().token)
    await endSession('expired');

  const body = jsonIn(answer.text);
  if (answer.status >= 400) throw refusal(answer.status, body, answer.retryAfter);
  // A Wi-Fi sign-in page, or half an answer: on Android, fetch hands over whatever arrived before the line dropped.
  if (body === undefined && answer.status !== 204) throw cutOff();
  return body as Result;
}
