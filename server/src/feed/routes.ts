import {
  feedFiltersSchema,
  feedPageSchema,
  feedQuerySchema,
  matchCountSchema,
  pinsSchema,
  wideningAnswerSchema,
} from '@contract/feed';
import type { FeedFilters } from '@contract/feed';
import { MINUTE_MS } from '@contract/time';
import type { CheckedViewer } from '../accounts/viewerLoader';
import type { Routes } from '../http/api';
import { sendShows } from '../shows/showJson';
import { FeedIndex } from './feedIndex';
import { pageOfMatches } from './page';
import { searchFor } from './search';
import { countMatches, findWidening, pinsOfMatches } from './summaries';

export const feedRoutes: Routes = (api, context) => {
  const index = new FeedIndex(context);
  const tidying = setInterval(() => {
    index.tidy();
    // Spares the next request a long backlog. If the database is away, that request reports it.
    index.catchUp().catch(() => undefined);
  }, MINUTE_MS);
  api.addHook('onClose', async () => clearInterval(tidying));

  async function look(viewer: CheckedViewer, filters: FeedFilters) {
    const search = await searchFor(context, viewer, filters);
    const { cells, lastChangeId } = await index.cellsFor(search.cells, viewer.latestChangeId);
    return { search, cells, lastChangeId };
  }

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
      const { search, cells, lastChangeId } = await look(viewer, query);
      const { rows, nextCursor } = pageOfMatches(cells, search, query);
      return sendShows(context, reply, rows, {
        nextCursor,
        lastEventId: String(lastChangeId),
        window: search.window,
      });
    },
  );

  api.get(
    '/shows/count',
    { schema: { summary: 'How many shows match', querystring, response: { 200: matchCountSchema } } },
    async ({ viewer, query }) => {
      const { search, cells } = await look(viewer, query);
      return { count: countMatches(cells, search) };
    },
  );

  api.get(
    '/shows/pins',
    { schema: { summary: 'Every place with a matching show', querystring, response: { 200: pinsSchema } } },
    async ({ viewer, query }) => {
      const { search, cells } = await look(viewer, query);
      return { pins: pinsOfMatches(cells, search) };
    },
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
      widening: await findWidening(query, (filters) => look(viewer, filters)),
    }),
  );
};
