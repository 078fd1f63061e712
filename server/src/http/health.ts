import * as z from 'zod';
import { readFact } from '../db/facts';
import type { Routes } from './api';

export const healthRoutes: Routes = (api, context) => {
  const response = { 200: z.object({ status: z.literal('ok'), demo: z.boolean() }) };
  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Whether the server reaches its database', response },
    },
    async () => {
      await readFact(context.db, 'format');
      return { status: 'ok' as const, demo: context.settings.demo };
    },
  );
};
