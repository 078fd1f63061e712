import { errorBodySchema, type FieldErrors } from '@contract/errors';
import { countWords } from '@contract/showWords';

/** A call that failed, with a message fit to show. `status` is 0 when the server gave no answer. */
export class RequestFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }
}

const UNANSWERED = {
  offline: 'Needs connection',
  timeout: 'The server took too long to answer.',
  unreachable: 'Could not reach the server. Check your connection.',
  no_server: 'This build has no server. Set EXPO_PUBLIC_API_URL to its https address and build again.',
};

export const unanswered = (code: keyof typeof UNANSWERED): RequestFailure =>
  new RequestFailure(0, code, UNANSWERED[code]);

const describeWait = (seconds: number) =>
  seconds < 60 ? countWords(seconds, 'second') : countWords(Math.ceil(seconds / 60), 'minute');

export function refusal(status: number, body: unknown, retryAfter: string | null): RequestFailure {
  const { code, message, fields } = errorBodySchema.safeParse(body).data?.error ?? {
    code: 'unexpected_answer',
    message: `The server is not answering properly (${status}). Try again in a moment.`,
  };
  const seconds = Number(retryAfter);
  const explained =
    status === 429 && seconds > 0 ? `Too many tries. Try again in ${describeWait(seconds)}.` : message;
  return new RequestFailure(status, code, explained, fields);
}

export const hasFailureCode = (error: unknown, code: string): error is RequestFailure =>
  error instanceof RequestFailure && error.code === code;

/** Whether the same call could succeed if it were sent again. */
export const isWorthRetrying = (error: unknown): boolean =>
  error instanceof RequestFailure && (error.status === 0 || error.status >= 500);

export const describeFailure = (error: unknown): string =>
  error instanceof RequestFailure ? error.message : 'Something went wrong. Try again.';
