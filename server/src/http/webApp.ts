import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyReply } from 'fastify';
import { builtFile } from '../builtFile';
import type { Routes } from './api';
import { notFound } from './failure';

const OPEN_TO_ALL = { config: { access: 'public' }, schema: { hide: true } } as const;

// The names of the files in these folders change with their content.
const HASHED_FOLDERS = ['_expo', 'assets'];

const sendApp = (reply: FastifyReply) => reply.sendFile('index.html');

/** Serves the app's web build. */
export const webAppRoutes: Routes = async (api) => {
  const ownMedia = ["'self'", 'data:', 'blob:'];
  await api.register(helmet, {
    hsts: false,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ownMedia,
        mediaSrc: ownMedia,
        connectSrc: ownMedia,
        upgradeInsecureRequests: null,
      },
    },
  });
  await api.register(staticFiles, { root: builtFile('web'), serve: false, preCompressed: true });

  api.get('/', OPEN_TO_ALL, (_request, reply) => sendApp(reply));
  for (const file of ['favicon.ico', 'theme.js']) {
    api.get(`/${file}`, OPEN_TO_ALL, (_request, reply) => reply.sendFile(file));
  }
  for (const folder of HASHED_FOLDERS) {
    api.get<{ Params: { '*': string } }>(`/${folder}/*`, OPEN_TO_ALL, ({ params }, reply) =>
      reply.sendFile(`${folder}/${params['*']}`, { maxAge: '1y', immutable: true }),
    );
  }

  // Any other address that a browser opens is one of the app's own routes.
  api.setNotFoundHandler((request, reply) => {
    if (request.method === 'GET' && request.headers.accept?.includes('text/html')) return sendApp(reply);
    throw notFound('address');
  });
};
