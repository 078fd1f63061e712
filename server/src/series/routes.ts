import { idParamsSchema } from '@contract/fields';
import { reachQuerySchema, seriesReachSchema } from '@contract/series';
import type { Routes } from '../http/api';
import { hasGuests } from '../shows/editing';
import { requireShow } from '../shows/queries';
import { reachOf } from './reach';

export const seriesRoutes: Routes = (api, context) => {
  const schema = {
    summary: 'How many dates of a series an action would change with scope=following',
    params: idParamsSchema,
    querystring: reachQuerySchema,
    response: { 200: seriesReachSchema },
  };
  api.get('/shows/:id/series', { schema }, async ({ viewer, params, query }) => {
    const show = await requireShow(context, viewer, params.id);
    const { dates, series } = await reachOf(context, viewer.id, query.action, show, 'following');
    const attended = await Promise.all(dates.map((date) => hasGuests(context, date)));
    return {
      dates: dates.length,
      datesWithGuests: attended.filter(Boolean).length,
      isOpenEnded: series !== undefined,
    };
  });
};
