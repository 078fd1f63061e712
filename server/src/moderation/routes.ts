import { idParamsSchema as params } from '@contract/fields';
import { newReportSchema, queueQuerySchema, reportPageSchema, reportSchema } from '@contract/reports';
import type { Routes } from '../http/api';
import { pageOfQueue, toReport } from './queries';
import { fileReport } from './reporting';
import { dismissReport, hideReported } from './review';

export const moderationRoutes: Routes = (api, context) => {
  const config = { access: 'moderator' } as const;
  const response = { 200: reportSchema };

  api.post(
    '/reports',
    {
      schema: {
        summary: 'Report a show or an account',
        body: newReportSchema,
        response: { 201: reportSchema },
      },
    },
    async ({ viewer, body }, reply) =>
      reply.code(201).send(toReport(await context.write((work) => fileReport(work, viewer, body)))),
  );

  api.get(
    '/reports',
    {
      config,
      schema: {
        summary: 'The report queue',
        querystring: queueQuerySchema,
        response: { 200: reportPageSchema },
      },
    },
    ({ query }) => pageOfQueue(context, query),
  );

  api.post(
    '/reports/:id/hide',
    { config, schema: { summary: 'Hide the content and close its reports', params, response } },
    async ({ params }) => toReport(await context.write((work) => hideReported(work, params.id))),
  );

  api.post(
    '/reports/:id/dismiss',
    { config, schema: { summary: 'Dismiss the open reports on this content', params, response } },
    async ({ params }) => toReport(await context.write((work) => dismissReport(work, params.id))),
  );
};
