import * as z from 'zod';
import {
  calendarMonthSchema,
  calendarQuerySchema,
  clashQuerySchema,
  clashesSchema,
  joinRequestsSchema,
} from '@contract/calendars';
import { idField, idParamsSchema as params } from '@contract/fields';
import { scopeQuerySchema } from '@contract/series';
import { showSchema } from '@contract/shows';
import type { Routes } from '../http/api';
import { sendShows } from '../shows/showJson';
import { toShow } from '../shows/storedShow';
import { requireVisibleUser } from '../social/people';
import { findClashes } from './clashes';
import { answerLineupRequest, askToJoinLineup, removeTag } from './lineup';
import { monthOfCalendar } from './month';
import { listRequests } from './requestList';
import { answerVenueRequest } from './venueRequests';

const response = { 200: showSchema };

const ANSWERS = [
  { method: 'put', verb: 'Accept', isAccepted: true },
  { method: 'delete', verb: 'Decline', isAccepted: false },
] as const;

export const calendarRoutes: Routes = (api, context) => {
  api.get(
    '/users/:id/calendar',
    {
      schema: {
        summary: 'A month of the shows that an account posted, hosts or plays, by night',
        params,
        querystring: calendarQuerySchema,
        response: { 200: calendarMonthSchema },
      },
    },
    async ({ viewer, params, query }, reply) => {
      const account = await requireVisibleUser(context, viewer, params.id);
      const { entries, ...month } = await monthOfCalendar(context, viewer, account, query.month);
      return sendShows(context, reply, entries, month);
    },
  );

  api.get(
    '/shows/clashes',
    {
      schema: {
        summary: 'Shows that a planned one overlaps, or may be the same gig as',
        querystring: clashQuerySchema,
        response: { 200: clashesSchema },
      },
    },
    ({ viewer, query }) => findClashes(context, viewer, query),
  );

  api.get(
    '/me/requests',
    {
      schema: {
        summary: 'Requests to join my calendar or my line-ups',
        response: { 200: joinRequestsSchema },
      },
    },
    ({ viewer }) => listRequests(context, viewer),
  );

  api.post(
    '/shows/:id/lineup-requests',
    { schema: { summary: 'Ask, as a band, to join a line-up', params } },
    async ({ viewer, params }, reply) => {
      await context.write((work) => askToJoinLineup(work, viewer, params.id));
      return reply.code(204).send();
    },
  );

  for (const { method, verb, isAccepted } of ANSWERS) {
    api[method](
      '/me/calendar/:showId',
      {
        schema: {
          summary: `${verb} another account’s show for my calendar`,
          params: z.object({ showId: idField }),
          querystring: scopeQuerySchema,
          response,
        },
      },
      async ({ viewer, params, query }) => {
        const target = { id: params.showId, ...query };
        return toShow(await context.write((work) => answerVenueRequest(work, viewer, target, isAccepted)));
      },
    );

    api[method](
      '/shows/:id/lineup-requests/:bandId',
      {
        schema: {
          summary: `${verb} a band’s request to join my line-up`,
          params: params.extend({ bandId: idField }),
          response,
        },
      },
      async ({ viewer, params }) =>
        toShow(await context.write((work) => answerLineupRequest(work, viewer, params, isAccepted))),
    );
  }

  api.delete(
    '/shows/:id/tag',
    {
      schema: {
        summary: 'Remove my band’s tag from a line-up',
        params,
        querystring: scopeQuerySchema,
        response,
      },
    },
    async ({ viewer, params, query }) =>
      toShow(await context.write((work) => removeTag(work, viewer, { ...params, ...query }))),
  );
};
