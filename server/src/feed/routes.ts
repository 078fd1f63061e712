import {
  feedFiltersSchema,
  feedPageSchema,
  feedQuerySchema,
  matchCountSchema,
  pinsSchema,
  wideningAnswerSchema,
} from '@contract/feed';
import type { Routes } from '../http/api';
import { latestChangeId } from '../live/changeLog';
import { sendShows } from '../shows/showJson';
import { searchFor } from './matching';
import { readFeedPage } from './page';
import { countMatches, findWidening, pinsOfMatches } from './summaries';

export const feedRoutes: Routes = (api, context) => {
  const { db, now } = context;
  const querystring = feedFiltersSchema;

  api.get(
    '/shows',
    {
      schema: {
        summary: 'A page of the feed',
        querystring: feedQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    async ({ viewer, query }, reply) => {
      const search = searchFor(query, viewer, now());
      // Read before the page, so that a change made in between is replayed rather than missed.
      const lastEventId = String(await latestChangeId(db));
      const { rows, nextCursor } = await readFeedPage(db, search, query);
      return sendShows(context, reply, rows, { nextCursor, lastEventId, window: search.window });
    },
  );

  api.get(
    '/shows/count',
    { schema: { summary: 'How many shows match', querystring, response: { 200: matchCountSchema } } },
    async ({ viewer, query }) => ({ count: await countMatches(db, searchFor(query, viewer, now())) }),
  );

  api.get(
    '/shows/pins',
    { schema: { summary: 'Every place with a matching show', querystring, response: { 200: pinsSchema } } },
    async ({ viewer, query }) => ({ pins: await pinsOfMatches(db, searchFor(query, viewer, now())) }),
  );

  api.get(
    '/shows/widening',
    {
      schema: {
        summary: 'The smallest wider search that has shows',
        querystring,
        response: { 200: wideningAnswerSchema },
      },
    },
    async ({ viewer, query }) => ({
      widening: await findWidening(db, query, (filters) => searchFor(filters, viewer, now())),
    }),
  );
};
