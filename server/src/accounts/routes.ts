import { meChangesSchema, meSchema, sessionSchema, signInSchema, signUpSchema } from '@contract/accounts';
import { googleSignInSchema, passwordChangeSchema } from '@contract/credentials';
import type { Routes } from '../http/api';
import { deleteAccount } from './deleteAccount';
import { editMe } from './editMe';
import { signInWithGoogle } from './googleSignIn';
import { googleTokenChecker } from './googleTokens';
import { changePassword } from './passwords';
import { endSession } from './sessions';
import { signIn, signUp } from './signIn';
import { requireUser, toMe } from './users';

export const accountRoutes: Routes = (api, context) => {
  const config = { access: 'public' } as const;
  const checkGoogleToken = googleTokenChecker(context.settings.googleClientIds);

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

  api.post(
    '/auth/google',
    {
      config,
      schema: {
        summary: 'Sign in with a Google ID token',
        body: googleSignInSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => signInWithGoogle(context, await checkGoogleToken(body.idToken), body),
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

  api.put(
    '/me/password',
    { schema: { summary: 'Change the password, ending every other session', body: passwordChangeSchema } },
    async ({ viewer, body }, reply) => {
      await changePassword(context, viewer, body);
      return reply.code(204).send();
    },
  );

  api.delete('/me/session', { schema: { summary: 'Sign out' } }, async ({ viewer }, reply) => {
    await context.write((work) => endSession(work, viewer));
    return reply.code(204).send();
  });

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account, and get it as it was', response: { 200: meSchema } } },
    ({ viewer }) => context.write((work) => deleteAccount(work, viewer.id)),
  );
};
