import { join, resolve } from 'node:path';
import * as z from 'zod';

const PORT_MESSAGE = 'must be a whole number from 0 to 65535';
const ORIGIN_MESSAGE = 'must be an address with no path, such as https://gigs.example';
const listOf = (text: string) => text.split(',').map((item) => item.trim());

const addressOrRange = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or ranges',
);
const addressList = z.string().transform(listOf).pipe(z.array(addressOrRange));

const trustedProxies = z.union(
  [
    z.stringbool({ truthy: ['true'], falsy: ['false'] }).transform(Number),
    z.string().regex(/^\d$/).transform(Number),
    addressList,
  ],
  'must be true, the number of proxies in front of the server, or their addresses',
);

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  MEDIA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres:// (leave it unset for SQLite)')
    .optional(),
  PUBLIC_URL: z
    .url({ error: ORIGIN_MESSAGE, abort: true })
    .regex(/^https?:\/\/[^/?#]+\/*$/i, ORIGIN_MESSAGE)
    .optional(),
  TRUST_PROXY: trustedProxies.default(0),
  FETCH_ALLOW: addressList.default([]),
  GOOGLE_CLIENT_IDS: z.string().transform(listOf).default([]),
  PLACES: z.literal('fixed', 'must be "fixed" or unset').optional(),
  RATE_LIMITS: z.enum(['on', 'off'], 'must be "on" or "off"').default('on'),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment, { demo = false } = {}) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '));

  // The demo has a folder and a database of its own, whatever the settings say.
  const dataDir = resolve(env.DATA_DIR) + (demo ? '-demo' : '');
  const shared = demo ? undefined : env;
  return {
    demo,
    port: env.PORT,
    host: env.HOST,
    dataDir,
    mediaDir: resolve(shared?.MEDIA_DIR ?? join(dataDir, 'media')),
    databaseUrl: shared?.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: env.TRUST_PROXY,
    fetchAllow: env.FETCH_ALLOW,
    googleClientIds: env.GOOGLE_CLIENT_IDS,
    fixedPlaces: env.PLACES === 'fixed',
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
