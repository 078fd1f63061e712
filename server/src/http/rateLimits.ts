import type { FastifyRequest } from 'fastify';
import { decodeJwt } from 'jose';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Api } from './api';
import { networkOf } from './clientAddress';
import { Refusal } from './failure';

interface RateLimit {
  /** Completes "Too many …". */
  of: string;
  routes: RegExp;
  allowed: number;
  minutes: number;
  /** Whose count a request adds to, if anyone's. */
  per(request: FastifyRequest): string | undefined;
  /** Counts only failures in a row. */
  clearedBySuccess?: true;
}

const account = ({ viewer }: FastifyRequest) => viewer.id;
const emailAndNetwork = (request: FastifyRequest) => `${Object(request.body).email} ${networkOf(request)}`;

/** Only a Google sign-in that links a password account tries a password. */
function googleIdAndNetwork(request: FastifyRequest) {
  const { idToken, password } = Object(request.body);
  try {
    return password && `${decodeJwt(idToken).sub} ${networkOf(request)}`;
  } catch {
    return undefined;
  }
}

// Limits for a network allow for a full room on one venue's Wi-Fi.
// prettier-ignore
const RATE_LIMITS: RateLimit[] = [
  { of: 'sign-ups', routes: /^POST \/auth\/signup$/, allowed: 300, minutes: 10, per: networkOf },
  { of: 'sign-ins', routes: /^POST \/auth\/(login|google)$/, allowed: 1000, minutes: 10, per: networkOf },
  { of: 'wrong passwords', routes: /^POST \/auth\/login$/, allowed: 10, minutes: 15, per: emailAndNetwork, clearedBySuccess: true },
  { of: 'wrong passwords', routes: /^POST \/auth\/google$/, allowed: 10, minutes: 15, per: googleIdAndNetwork, clearedBySuccess: true },
  { of: 'wrong passwords', routes: /^PUT \/me\/password$/, allowed: 10, minutes: 15, per: account, clearedBySuccess: true },
  { of: 'posts', routes: /^POST \/shows$/, allowed: 200, minutes: 30, per: account },
  { of: 'uploads', routes: /^POST \/media/, allowed: 300, minutes: 30, per: account },
  { of: 'imports', routes: /^(POST|PUT) \/(imports|me\/linked-calendar)/, allowed: 120, minutes: 30, per: account },
  { of: 'corrections', routes: /^PATCH \/imports/, allowed: 900, minutes: 30, per: account },
  { of: 'reports', routes: /^POST \/reports$/, allowed: 60, minutes: 30, per: account },
  { of: 'live connections', routes: /^GET \/shows\/stream$/, allowed: 300, minutes: 5, per: account },
  { of: 'changes', routes: /^(POST|PUT|PATCH|DELETE) \/(?!auth\/)/, allowed: 2000, minutes: 10, per: account },
];

function waitWords(seconds: number) {
  const minutes = Math.ceil(seconds / 60);
  return minutes === 1 ? 'a minute' : `${minutes} minutes`;
}

export function limitRates(api: Api): void {
  const limits = RATE_LIMITS.map((limit) => ({
    ...limit,
    counter: new RateLimiterMemory({ points: limit.allowed, duration: limit.minutes * 60 }),
  }));

  api.addHook('onRoute', (route) => {
    const applying = limits.filter(({ routes }) => routes.test(`${route.method} ${route.url}`));
    for (const { of, allowed, per, counter, clearedBySuccess } of applying) {
      route.preHandler = [route.preHandler ?? []].flat().concat(async (request, reply) => {
        const key = per(request);
        if (!key) return;
        const { consumedPoints, msBeforeNext } = await counter.penalty(key);
        if (consumedPoints <= allowed) return;
        const seconds = Math.ceil(msBeforeNext / 1000);
        reply.header('retry-after', seconds);
        throw new Refusal(429, 'rate_limited', `Too many ${of}. Try again in ${waitWords(seconds)}`);
      });
      if (!clearedBySuccess) continue;
      route.onSend = [route.onSend ?? []].flat().concat(async (request, reply) => {
        const key = reply.statusCode < 300 && per(request);
        if (key) await counter.delete(key);
      });
    }
  });
}
