import type { IncomingHttpHeaders } from 'node:http';
import type { Settings } from '../settings';
import { MEGABYTE } from './readers/refusal';

const TIME_LIMIT_MS = 20_000;
const MOST_REDIRECTS = 5;

/** Its message is for the owner. It carries neither the address, which may be a secret, nor a cause that would. */
export class FetchFailure extends Error {
  constructor(
    message: string,
    readonly mayPass = false,
  ) {
    super(message);
  }
}

interface Errand {
  url: string;
  mostBytes: number;
  allowsHttp?: boolean;
  headers?: Record<string, string | undefined>;
  stopping?: AbortSignal | undefined;
  timeLimitMs?: number;
}

interface Fetched {
  isUnchanged: boolean;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
}

type Fault = Error & { code?: string; response?: { statusCode: number } };

function failureOf({ code = '', message, response, cause }: Fault): FetchFailure {
  if (cause instanceof FetchFailure) return cause;
  if (code === 'ERR_NON_2XX_3XX_RESPONSE' && response) {
    const status = response.statusCode;
    if (status === 404 || status === 410) return new FetchFailure('Nothing is at that address any more');
    if (status === 401 || status === 403) return new FetchFailure('That address asks for a sign-in');
    return new FetchFailure(`The site answered with an error (${status})`, status === 429 || status >= 500);
  }
  if (code === 'ERR_TOO_MANY_REDIRECTS') return new FetchFailure('The address redirects too many times');
  if (/CERT|SIGNATURE/.test(code)) return new FetchFailure('The site’s security certificate is not valid');
  // request-filtering-agent gives its refusals no code.
  if (/^DNS lookup .* is not allowed/.test(message))
    return new FetchFailure('That address is not on the public internet');
  return new FetchFailure('The site could not be reached', true);
}

function checkProtocol(url: string | URL | undefined, { allowsHttp }: Errand) {
  if (!(allowsHttp ? /^https?:/i : /^https:/i).test(String(url))) {
    throw new FetchFailure('The address leads to one that does not start with https://');
  }
}

/** Counted after unpacking, so that a small compressed answer cannot fill the memory. */
async function readUpTo(mostBytes: number, stream: AsyncIterable<Buffer>) {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > mostBytes) throw new FetchFailure(`It is larger than ${mostBytes / MEGABYTE} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** The only way by which the server fetches anything. The agents check each address as they connect to it. */
export async function fetchOutside(
  { fetchAllow }: Pick<Settings, 'fetchAllow'>,
  errand: Errand,
): Promise<Fetched> {
  const [{ got }, agents] = await Promise.all([import('got'), import('request-filtering-agent')]);
  const filter = { allowIPAddressList: fetchAllow };
  checkProtocol(errand.url, errand);
  // One deadline for the whole errand: got's own would start again at each redirect.
  const deadline = AbortSignal.timeout(errand.timeLimitMs ?? TIME_LIMIT_MS);
  try {
    const stream = got.stream(errand.url, {
      agent: {
        http: new agents.RequestFilteringHttpAgent(filter),
        https: new agents.RequestFilteringHttpsAgent(filter),
      },
      enableUnixSockets: false,
      headers: { 'user-agent': 'LocalGigs', ...errand.headers },
      maxRedirects: MOST_REDIRECTS,
      hooks: { beforeRedirect: [({ url }) => checkProtocol(url, errand)] },
      signal: AbortSignal.any(errand.stopping ? [deadline, errand.stopping] : [deadline]),
    });
    // got leaves a finished stream listening to its signal, whose later abort would be an uncaught error.
    const bytes = await readUpTo(errand.mostBytes, stream).finally(() => stream.destroy());
    return {
      isUnchanged: stream.response?.statusCode === 304,
      headers: stream.response?.headers ?? {},
      bytes,
    };
  } catch (error) {
    if (deadline.aborted) throw new FetchFailure('The site took too long to answer', true);
    throw error instanceof FetchFailure || !(error instanceof Error) ? error : failureOf(error);
  }
}
