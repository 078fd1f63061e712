import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorBodySchema } from '@contract/errors';
import { version } from '../../../package.json';
import type { Api } from './api';

export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Local Gigs', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const security = input.route.config?.access === 'public' ? [] : [{ session: [] }];
      const response = { default: errorBodySchema, ...Object(input.schema?.response) };
      return jsonSchemaTransform({ ...input, schema: { ...input.schema, security, response } });
    },
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, () =>
    api.swagger(),
  );
}
