import { noticeListSchema, seenNoticesSchema } from '@contract/notices';
import type { Routes } from '../http/api';
import { listNotices, markSeen } from './queries';

export const noticeRoutes: Routes = (api, context) => {
  api.get(
    '/me/notices',
    { schema: { summary: 'The latest notices', response: { 200: noticeListSchema } } },
    async ({ viewer }) => ({ notices: await listNotices(context, viewer) }),
  );

  api.post(
    '/me/notices/seen',
    { schema: { summary: 'Mark notices as shown', body: seenNoticesSchema } },
    async ({ viewer, body }, reply) => {
      await context.write((work) => markSeen(work, viewer.id, body.ids));
      return reply.code(204).send();
    },
  );
};
