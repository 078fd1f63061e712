import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import fastify, { LogController } from 'fastify';
import type { FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { MINUTE_MS } from '@contract/time';
import type { Context } from './context';
import { guardRoutes } from './http/access';
import type { Api } from './http/api';
import { proxyTrust } from './http/clientAddress';
import { answerError } from './http/errors';
import { Refusal } from './http/failure';
import { describeRoutes } from './http/openapi';
import { limitRates } from './http/rateLimits';
import { ALL_ROUTES } from './subjects';

const IDLE_SWEEP_MS = 50;
const SHUTDOWN_GRACE_MS = 25_000;
const SLOWEST_UPLOAD_MS = 30 * MINUTE_MS;

/** Writes and failures are logged by route, never by URL: a query can hold a position. */
function logRequests(api: Api) {
  api.addHook('onResponse', (request, reply, done) => {
    if (request.method !== 'GET' || reply.statusCode >= 400) {
      const { method, routeOptions } = request;
      request.log.info({
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      });
    }
    done();
  });
}

/** Many clients name a content type, JSON or a form's, also in a call that has no body. */
function acceptEmptyBodies(api: Api) {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parseJson(request, text, done),
  );
  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, { length }, done) =>
    done(
      length === 0
        ? null
        : new Refusal(415, 'refused', 'Send JSON as application/json, or a file in a multipart form'),
    ),
  );
}

/** A connection kept alive after its last answer would hold the shutdown up, and so would a stalled upload. */
function hangUpWhenClosing(api: Api) {
  api.addHook('preClose', async () => {
    const sweep = setInterval(() => api.server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
    setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    api.server.once('close', () => clearInterval(sweep));
  });
}

export async function buildApp(context: Context): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const api = fastify({
    loggerInstance,
    frameworkErrors: answerError,
    requestTimeout: SLOWEST_UPLOAD_MS,
    return503OnClosing: false,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: proxyTrust(context.settings.trustProxy),
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);

  // Sessions are bearer tokens, not cookies, so another site gains nothing by calling.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: 'retry-after',
  });
  await api.register(multipart);
  api.setErrorHandler(answerError);
  acceptEmptyBodies(api);
  hangUpWhenClosing(api);
  guardRoutes(api, context);
  if (context.settings.rateLimits) limitRates(api);
  logRequests(api);
  await describeRoutes(api);
  for (const routes of ALL_ROUTES) await api.register(async (subject: Api) => routes(subject, context));
  return api;
}
