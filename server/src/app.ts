import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import fastify from 'fastify';
import type { FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { guardRoutes } from './http/access';
import type { Api } from './http/api';
import { answerErrors } from './http/errors';
import { describeRoutes } from './http/openapi';
import { ALL_ROUTES } from './subjects';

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

export async function buildApp(context: Context): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const api = fastify({ loggerInstance, disableRequestLogging: true }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);

  // Sessions are bearer tokens, not cookies, so another site gains nothing by calling.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: 'retry-after',
  });
  await api.register(multipart);
  answerErrors(api);
  guardRoutes(api, context);
  logRequests(api);
  await describeRoutes(api);
  for (const routes of ALL_ROUTES) await api.register(async (subject: Api) => routes(subject, context));
  return api;
}
