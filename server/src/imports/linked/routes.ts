import { importPreviewSchema, linkAnswerSchema, linkChangesSchema, newLinkSchema } from '@contract/imports';
import { flag } from '../../db/tables';
import type { Routes } from '../../http/api';
import { sendPreview } from '../sendPreview';
import { checkLink, publishWaiting } from './checks';
import {
  changeLink,
  findLink,
  linkCalendar,
  previewLink,
  removeLink,
  requireLink,
  toCalendarLink,
} from './links';

const PATH = '/me/linked-calendar';

export const linkRoutes: Routes = (api, context) => {
  const response = { 200: linkAnswerSchema };
  async function stateOf(ownerId: string) {
    const link = await findLink(context, ownerId);
    return { link: link ? toCalendarLink(link) : null };
  }

  api.get(PATH, { schema: { summary: 'The linked calendar and what waits in it', response } }, ({ viewer }) =>
    stateOf(viewer.id),
  );

  api.put(
    PATH,
    {
      schema: {
        summary: 'Link a calendar and preview it',
        body: newLinkSchema,
        response: { 200: importPreviewSchema },
      },
    },
    async ({ viewer, body }, reply) => sendPreview(reply, await linkCalendar(context, viewer.id, body.url)),
  );

  api.patch(
    PATH,
    {
      schema: {
        summary: 'Choose whether new entries are published unasked',
        body: linkChangesSchema,
        response,
      },
    },
    async ({ viewer, body }) => {
      const link = await requireLink(context, viewer.id);
      if (body.publishesNew) await publishWaiting(context, link);
      await context.write((work) => changeLink(work, link.id, { publishesNew: flag(body.publishesNew) }));
      return stateOf(viewer.id);
    },
  );

  api.delete(
    PATH,
    { schema: { summary: 'Unlink the calendar, keeping its shows', response } },
    async ({ viewer }) => {
      await context.write((work) => removeLink(work, viewer.id));
      return stateOf(viewer.id);
    },
  );

  api.post(
    `${PATH}/check`,
    { schema: { summary: 'Check the linked calendar now', response } },
    async ({ viewer }) => {
      await checkLink(context, await requireLink(context, viewer.id));
      return stateOf(viewer.id);
    },
  );

  api.post(
    `${PATH}/publish`,
    { schema: { summary: 'Publish the new entries that wait', response } },
    async ({ viewer }) => {
      await publishWaiting(context, await requireLink(context, viewer.id));
      return stateOf(viewer.id);
    },
  );

  api.post(
    `${PATH}/preview`,
    {
      schema: { summary: 'Preview the linked calendar as last read', response: { 201: importPreviewSchema } },
    },
    async ({ viewer }, reply) => sendPreview(reply.code(201), await previewLink(context, viewer.id)),
  );
};
