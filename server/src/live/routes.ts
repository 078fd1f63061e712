import { streamQuerySchema } from '@contract/live';
import type { Routes } from '../http/api';
import { latestChangeId } from './changeLog';
import { Hub } from './hub';

const STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  'cache-control': 'no-store, no-transform',
  'access-control-allow-origin': '*',
  connection: 'close',
  // Tells nginx to pass each event on at once.
  'x-accel-buffering': 'no',
};

export const liveRoutes: Routes = async (api, context) => {
  const hub = new Hub(context, await latestChangeId(context.db));
  api.addHook('preClose', () => hub.close());

  const schema = {
    summary: 'Server-sent events for an area, replayed from the Last-Event-ID header',
    description: 'The events are show.created, show.updated, show.removed, notice, reset and heartbeat.',
    querystring: streamQuerySchema,
  };
  api.get(
    '/shows/stream',
    { schema, exposeHeadRoute: false },
    async ({ viewer, query, headers, log }, reply) => {
      const { lat, lng, km, watch = [], greet = false } = query;
      const area = lat === undefined || lng === undefined ? undefined : { lat, lng, km };
      const latestId = await latestChangeId(context.db);
      const lastEventId = String(headers['last-event-id'] || latestId);
      const position = /^\d+$/.test(lastEventId) ? Number(lastEventId) : Infinity;

      const response = reply.hijack().raw;
      response.writeHead(200, STREAM_HEADERS).write(': open\n\n');
      await hub
        .add({ viewer, area, watched: watch, wantsGreeting: greet, position, response }, latestId)
        .catch((err: unknown) => {
          log.error({ err }, 'A replay failed');
          response.end();
        });
    },
  );
};
