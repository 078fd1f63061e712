import { hashToken } from '../accounts/sessions';
import { viewerLoader } from '../accounts/viewerLoader';
import type { CheckedViewer } from '../accounts/viewerLoader';
import type { Context } from '../context';
import type { Api } from './api';
import { Refusal, forbidden } from './failure';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that says nothing needs a signed-in user. */
    access?: 'public' | 'moderator';
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    viewer: CheckedViewer;
  }
}

export function guardRoutes(api: Api, context: Context): void {
  const viewers = viewerLoader(context);
  api.decorateRequest('viewer');
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const viewer = token && (await viewers.load(hashToken(token)));
    if (!viewer) throw new Refusal(401, 'signed_out', 'Sign in to continue');
    if (access === 'moderator' && !viewer.isModerator) throw forbidden('Only moderators can do that');
    request.viewer = viewer;
  });
}
