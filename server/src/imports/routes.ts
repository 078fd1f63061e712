import { unescape } from 'node:querystring';
import type { FastifyRequest } from 'fastify';
import { idParamsSchema as params } from '@contract/fields';
import {
  applyChoicesSchema,
  importListSchema,
  importOutcomeSchema,
  importPreviewSchema,
  importProgressSchema,
  importWindowSchema as querystring,
  pastedRowsSchema,
  previewChangesSchema,
  undoOutcomeSchema,
} from '@contract/imports';
import type { Routes } from '../http/api';
import { blameSender, uploadedFile } from '../http/upload';
import { requirePostingRights } from '../shows/posting';
import { undoImport } from './applying/apply';
import { applyWithoutStalling } from './applying/applyThread';
import { linkRoutes } from './linked/routes';
import { changePreview, openPreview, startPreview } from './previews';
import type { BroughtFile } from './previews';
import { MAX_FILE_BYTES } from './readers/refusal';
import { listImports, requireRecord } from './records';
import { sendPreview } from './sendPreview';

const LONGEST_NAME = 100;
const bodyLimit = MAX_FILE_BYTES;

/** One byte past the limit is kept, so that the reader can refuse the file for its size. */
async function receiveFile(request: FastifyRequest): Promise<BroughtFile> {
  const part = await uploadedFile(request, MAX_FILE_BYTES + 1);
  const bytes = Buffer.concat(await part.file.toArray().catch(blameSender));
  // React Native percent-encodes the name. A part can also come without one.
  const name = unescape(part.filename || '')
    .replace(/\p{Cc}/gu, '')
    .slice(0, LONGEST_NAME)
    .toWellFormed();
  return { bytes, name: name || null };
}

export const importRoutes: Routes = (api, context) => {
  // Nothing written by an open transaction can be read yet, so only the process that applies knows how far it is.
  const progress = new Map<string, number>();

  api.post(
    '/imports',
    {
      schema: {
        summary: 'Preview a calendar or a sheet, sent as the multipart field "file"',
        querystring,
        response: { 201: importPreviewSchema },
      },
    },
    async (request, reply) => {
      requirePostingRights(request.viewer);
      const preview = await startPreview(
        context,
        request.viewer.id,
        await receiveFile(request),
        request.query,
      );
      return sendPreview(reply.code(201), preview);
    },
  );

  api.post(
    '/imports/pasted',
    {
      bodyLimit,
      schema: {
        summary: 'Preview pasted rows',
        querystring,
        body: pastedRowsSchema,
        response: { 201: importPreviewSchema },
      },
    },
    async ({ viewer, body, query }, reply) => {
      const preview = await startPreview(
        context,
        viewer.id,
        { bytes: Buffer.from(body.text), name: null },
        query,
      );
      return sendPreview(reply.code(201), preview);
    },
  );

  api.get(
    '/imports',
    { schema: { summary: 'Your recent imports', response: { 200: importListSchema } } },
    async ({ viewer }) => ({
      imports: await listImports(context, viewer.id),
    }),
  );

  api.get(
    '/imports/:id',
    {
      schema: {
        summary: 'A preview, against the shows as they are now',
        params,
        response: { 200: importPreviewSchema },
      },
    },
    async ({ viewer, params }, reply) => sendPreview(reply, await openPreview(context, viewer.id, params.id)),
  );

  api.patch(
    '/imports/:id',
    {
      bodyLimit,
      schema: {
        summary: 'Correct a preview, or read its sheet another way',
        params,
        body: previewChangesSchema,
        response: { 200: importPreviewSchema },
      },
    },
    async ({ viewer, params, body }, reply) =>
      sendPreview(reply, await changePreview(context, viewer.id, params.id, body)),
  );

  api.post(
    '/imports/:id/apply',
    {
      bodyLimit,
      schema: {
        summary: 'Apply a preview, all or nothing',
        params,
        body: applyChoicesSchema.nullish(),
        response: { 200: importOutcomeSchema },
      },
    },
    ({ viewer, params: { id }, body }) => {
      const key = `${viewer.id} ${id}`;
      const onProgress = (fraction: number) => progress.set(key, fraction);
      return applyWithoutStalling(context, viewer.id, id, { ...body, onProgress }).finally(() =>
        progress.delete(key),
      );
    },
  );

  api.get(
    '/imports/:id/progress',
    {
      schema: {
        summary: 'How far Apply has come, from 0 to 1',
        params,
        response: { 200: importProgressSchema },
      },
    },
    async ({ viewer, params: { id } }) => {
      const { status } = await requireRecord(context, viewer.id, id);
      return { fraction: status === 'preview' ? (progress.get(`${viewer.id} ${id}`) ?? 0) : 1 };
    },
  );

  api.post(
    '/imports/:id/undo',
    {
      schema: {
        summary: 'Delete the shows that an import made, except those with RSVPs',
        params,
        response: { 200: undoOutcomeSchema },
      },
    },
    ({ viewer, params }) => context.write((work) => undoImport(work, viewer.id, params.id)),
  );

  return linkRoutes(api, context);
};
