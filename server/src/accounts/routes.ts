import { meChangesSchema, meSchema, sessionSchema, signInSchema, signUpSchema } from '@contract/accounts';
import type { Routes } from '../http/api';
import { editMe } from './editMe';
import { signIn, signUp } from './signIn';
import { requireUser, toMe } from './users';

export const accountRoutes: Routes = (api, context) => {
  const config = { access: 'public' } as const;

  api.post(
    '/auth/signup',
    {
      config,
      schema: { summary: 'Create an account', body: signUpSchema, response: { 201: sessionSchema } },
    },
    async ({ body }, reply) => reply.code(201).send(await signUp(context, body)),
  );

  api.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionSchema } } },
    ({ body }) => signIn(context, body),
  );

  api.get(
    '/me',
    { schema: { summary: 'The signed-in account', response: { 200: meSchema } } },
    async ({ viewer }) => toMe(await requireUser(context, viewer.id)),
  );

  api.patch(
    '/me',
    {
      schema: { summary: 'Edit the profile or settings', body: meChangesSchema, response: { 200: meSchema } },
    },
    ({ viewer, body }) => context.write((work) => editMe(work, viewer.id, body)),
  );
};
