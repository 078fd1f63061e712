import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import staticFiles from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { letteringSchema } from '@contract/lettering';
import { MEDIA_LIMITS, OVER_EVERY_LIMIT, mediaSchema } from '@contract/media';
import type { Routes } from '../http/api';
import { notFound } from '../http/failure';
import { blameSender, uploadedFile } from '../http/upload';
import { isMediaUrl, mediaUrl } from './addresses';
import { isKept, storedName, withScratchFile } from './files';
import { createFlyerPress, letteredFlyer } from './letteredFlyers';
import { tooLarge } from './refusals';
import { storeUpload } from './uploads';

const LARGEST_FILE = MEDIA_LIMITS.bytes.video;
const FORM_OVERHEAD = 64 * 1024;

// A file never changes under its name, and a browser must never run one as a page.
const FILE_HEADERS = {
  'cache-control': 'public, max-age=31536000, immutable',
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; sandbox",
  'cross-origin-resource-policy': 'cross-origin',
};

async function receiveFile(request: FastifyRequest, path: string) {
  if (Number(request.headers['content-length']) > LARGEST_FILE + FORM_OVERHEAD)
    throw tooLarge(OVER_EVERY_LIMIT);
  const part = await uploadedFile(request, LARGEST_FILE);
  await pipeline(part.file, createWriteStream(path)).catch(blameSender);
  if (part.file.truncated) throw tooLarge(OVER_EVERY_LIMIT);
}

export const mediaRoutes: Routes = async (api, context) => {
  const { mediaDir } = context.settings;
  const drawIfLettered = createFlyerPress(context);
  await api.register(staticFiles, { root: mediaDir, serve: false, cacheControl: false });

  api.post(
    '/media',
    {
      schema: {
        summary: 'Upload an image or a video, as the multipart field "file"',
        response: { 201: mediaSchema },
      },
    },
    async (request, reply) => {
      const media = await withScratchFile(mediaDir, async (path) => {
        await receiveFile(request, path);
        return storeUpload(context, request.viewer.id, path);
      });
      return reply.code(201).send(media);
    },
  );

  api.post(
    '/media/lettered',
    {
      schema: { summary: 'Make a flyer from a title', body: letteringSchema, response: { 201: mediaSchema } },
    },
    async ({ body: { title, look } }, reply) => {
      const flyer = await context.write((work) => letteredFlyer(work, title, look));
      return reply.code(201).send(flyer);
    },
  );

  api.get(
    '/media/:name',
    {
      config: { access: 'public' },
      schema: { summary: 'A stored file', params: z.object({ name: z.string() }) },
    },
    async ({ params }, reply) => {
      const url = mediaUrl(params.name);
      const exists = isMediaUrl(url) && ((await isKept(mediaDir, url)) || (await drawIfLettered(url)));
      if (!exists) throw notFound('file');
      return reply.headers(FILE_HEADERS).sendFile(storedName(url));
    },
  );
};
