import { idParamsSchema as params } from '@contract/fields';
import { pageQuerySchema } from '@contract/paging';
import { showPageSchema } from '@contract/shows';
import {
  accountListSchema,
  accountSearchSchema,
  attendeePageSchema,
  followedIdsSchema,
  followStateSchema,
  profileDetailSchema,
  reminderListSchema,
  rsvpStateSchema,
  saveStateSchema,
  tabQuerySchema,
} from '@contract/social';
import type { Context } from '../context';
import type { Api, Routes } from '../http/api';
import { sendShows } from '../shows/showJson';
import { listAttendees } from './attendees';
import { follow, listFollowedIds, unfollow } from './follows';
import { setRsvp, setSave } from './marks';
import { requireVisibleUser, searchAccounts } from './people';
import { readProfile } from './profile';
import { showsToRemindOf } from './reminders';
import { pageOfTab } from './tabs';

function addMarkRoutes(api: Api, context: Context) {
  for (const method of ['PUT', 'DELETE'] as const) {
    const isOn = method === 'PUT';
    api.route({
      method,
      url: '/shows/:id/rsvp',
      schema: {
        summary: isOn ? 'RSVP to a show' : 'Withdraw an RSVP',
        params,
        response: { 200: rsvpStateSchema },
      },
      handler: ({ viewer, params }) => context.write((work) => setRsvp(work, viewer, params.id, isOn)),
    });
    api.route({
      method,
      url: '/shows/:id/save',
      schema: {
        summary: isOn ? 'Save a show' : 'Stop saving a show',
        params,
        response: { 200: saveStateSchema },
      },
      handler: ({ viewer, params }) => context.write((work) => setSave(work, viewer, params.id, isOn)),
    });
  }

  api.get(
    '/shows/:id/attendees',
    {
      schema: {
        summary: 'Who is going',
        params,
        querystring: pageQuerySchema,
        response: { 200: attendeePageSchema },
      },
    },
    ({ viewer, params, query }) => listAttendees(context, viewer, params.id, query),
  );

  api.get(
    '/me/reminders',
    { schema: { summary: 'The soonest RSVPs that are going ahead', response: { 200: reminderListSchema } } },
    async ({ viewer }, reply) => sendShows(context, reply, await showsToRemindOf(context, viewer.id)),
  );
}

function addFollowRoutes(api: Api, context: Context) {
  const response = { 200: followStateSchema };

  api.put(
    '/follows/:id',
    { schema: { summary: 'Follow a band or venue', params, response } },
    async ({ viewer, params }) => {
      await context.write((work) => follow(work, viewer, params.id));
      return { following: true };
    },
  );

  api.delete(
    '/follows/:id',
    { schema: { summary: 'Stop following', params, response } },
    async ({ viewer, params }) => {
      await context.write((work) => unfollow(work, viewer.id, params.id));
      return { following: false };
    },
  );

  api.get(
    '/me/follows',
    { schema: { summary: 'The ids of followed accounts', response: { 200: followedIdsSchema } } },
    async ({ viewer }) => ({ ids: await listFollowedIds(context, viewer.id) }),
  );
}

function addProfileRoutes(api: Api, context: Context) {
  api.get(
    '/users',
    {
      schema: {
        summary: 'Find bands and venues by name',
        querystring: accountSearchSchema,
        response: { 200: accountListSchema },
      },
    },
    async ({ query }) => ({ users: await searchAccounts(context, query) }),
  );

  api.get(
    '/users/:id',
    { schema: { summary: 'A profile', params, response: { 200: profileDetailSchema } } },
    ({ viewer, params }) => readProfile(context, viewer, params.id),
  );

  api.get(
    '/users/:id/shows',
    {
      schema: {
        summary: 'One tab of a profile',
        params,
        querystring: tabQuerySchema,
        response: { 200: showPageSchema },
      },
    },
    async ({ viewer, params, query }, reply) => {
      await requireVisibleUser(context, viewer, params.id);
      const { rows, nextCursor } = await pageOfTab(context, viewer, params.id, query);
      return sendShows(context, reply, rows, { nextCursor });
    },
  );
}

export const socialRoutes: Routes = (api, context) => {
  addMarkRoutes(api, context);
  addFollowRoutes(api, context);
  addProfileRoutes(api, context);
};
