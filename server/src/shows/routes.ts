import * as z from 'zod';
import { moveSchema } from '@contract/calendars';
import { idParamsSchema as params, textField } from '@contract/fields';
import { scopeQuerySchema } from '@contract/series';
import { newShowSchema, showEditSchema } from '@contract/showInput';
import { showDetailSchema, showSchema } from '@contract/shows';
import type { Routes } from '../http/api';
import { detailOf } from './detail';
import { cancelShow, deleteShow, editShow, moveShow } from './editing';
import { postShow } from './posting';
import { requireShow } from './queries';
import { toShow } from './storedShow';

const headers = z.looseObject({ 'idempotency-key': textField('Idempotency-Key', 1, 200).optional() });
const targeting = { params, querystring: scopeQuerySchema };

export const showRoutes: Routes = (api, context) => {
  api.post(
    '/shows',
    { schema: { summary: 'Post a show', headers, body: newShowSchema, response: { 201: showSchema } } },
    async ({ viewer, body, headers }, reply) => {
      const show = await context.write((work) => postShow(work, viewer, body, headers['idempotency-key']));
      return reply.code(201).send(toShow(show));
    },
  );

  api.get(
    '/shows/:id',
    { schema: { summary: 'A show, with its accounts', params, response: { 200: showDetailSchema } } },
    async ({ viewer, params }) => detailOf(context, viewer, await requireShow(context, viewer, params.id)),
  );

  api.patch(
    '/shows/:id',
    {
      schema: {
        summary: 'Edit a show',
        description: 'The venue that has accepted a show may change its times and soldOut.',
        ...targeting,
        body: showEditSchema,
        response: { 200: showSchema },
      },
    },
    async ({ viewer, params, query, body }) =>
      toShow(await context.write((work) => editShow(work, viewer, { ...params, ...query }, body))),
  );

  api.post(
    '/shows/:id/move',
    {
      schema: {
        summary: 'Move a show to another night, at the same times',
        params,
        body: moveSchema,
        response: { 200: showSchema },
      },
    },
    async ({ viewer, params, body }) =>
      toShow(await context.write((work) => moveShow(work, viewer, params.id, body.night))),
  );

  api.post(
    '/shows/:id/cancel',
    { schema: { summary: 'Cancel a show', ...targeting, response: { 200: showSchema } } },
    async ({ viewer, params, query }) =>
      toShow(await context.write((work) => cancelShow(work, viewer, { ...params, ...query }))),
  );

  api.delete(
    '/shows/:id',
    {
      schema: {
        summary: 'Delete a show that has no RSVPs',
        description: 'With scope=following, the dates that have RSVPs are cancelled instead.',
        ...targeting,
      },
    },
    async ({ viewer, params, query }, reply) => {
      await context.write((work) => deleteShow(work, viewer, { ...params, ...query }));
      return reply.code(204).send();
    },
  );
};
