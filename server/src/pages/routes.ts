import helmet from '@fastify/helmet';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { fromQuery, idParamsSchema, numberField } from '@contract/fields';
import { phaseOf } from '@contract/nights';
import { DAY_MS } from '@contract/time';
import type { Context } from '../context';
import type { Api, Routes } from '../http/api';
import { notFound } from '../http/failure';
import { sendDocument } from './documents';
import { STYLE_SOURCE, missingPage } from './layout';
import type { Visit } from './layout';
import { entriesSince, findPublicShow, findPublicVenue, writeShows } from './publicShows';
import { showPage } from './showPage';
import { embedPage, venuePage } from './venuePage';

const HTML = 'text/html; charset=utf-8';
const CALENDAR = 'text/calendar; charset=utf-8';
const SHOWS_PER_PAGE = 200;
const FEED_KEEPS_PAST_MS = 90 * DAY_MS;

// The pages are in English; the reader's kind of English decides how dates and times are written.
const LOCALES = ['en-US', 'en-CA', 'en-AU', 'en-NZ', 'en-IN'];

const programmeQuerySchema = z.object({
  page: fromQuery(numberField('Page', 1, 1000).int('Page must be a whole number')).default(1),
  theme: z.enum(['dark', 'light'], 'Theme must be dark or light').optional(),
});

const headersFor = ({ frameable }: { frameable: boolean }) => ({
  hsts: false,
  frameguard: !frameable && { action: 'deny' as const },
  crossOriginResourcePolicy: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      imgSrc: ["'self'"],
      styleSrc: [STYLE_SOURCE],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      ...(!frameable && { frameAncestors: ["'none'"] }),
    },
  },
});

function visitOf({ settings, now }: Context, { protocol, host, headers }: FastifyRequest): Visit {
  return {
    origin: settings.publicUrl ?? `${protocol}://${host}`,
    locale: LOCALES.find((locale) => headers['accept-language']?.startsWith(locale)) ?? 'en-GB',
    now: now(),
  };
}

const described = (summary: string) => ({
  config: { access: 'public' as const },
  schema: { summary, params: idParamsSchema },
});

const sendMissing = (reply: FastifyReply, thing: 'show' | 'venue') =>
  reply.code(404).type(HTML).header('cache-control', 'no-store').send(missingPage(thing));

const programmeRoute =
  (path: string, summary: string, render: typeof venuePage): Routes =>
  (api, context) => {
    const { config, schema } = described(summary);
    api.get(
      path,
      { config, schema: { ...schema, querystring: programmeQuerySchema } },
      async (request, reply) => {
        const venue = await findPublicVenue(context, request.params.id);
        if (!venue) return sendMissing(reply, 'venue');
        const { page, theme } = request.query;
        const visit = visitOf(context, request);
        const upcoming = await entriesSince(context, venue, visit.now, page * SHOWS_PER_PAGE + 1);
        const entries = upcoming.slice((page - 1) * SHOWS_PER_PAGE, page * SHOWS_PER_PAGE);
        const nextPage = upcoming.length > page * SHOWS_PER_PAGE ? page + 1 : undefined;
        const states = entries.map(({ id, version, startsAt }) => [id, version, startsAt <= visit.now]);
        return sendDocument(
          reply.type(HTML),
          [visit.origin, visit.locale, venue, states, nextPage, theme],
          async () => {
            const shows = await writeShows(context, venue, entries, (show) => show);
            return render({ venue, shows, nextPage, theme }, visit);
          },
        );
      },
    );
  };

const showRoute: Routes = (api, context) => {
  api.get('/s/:id', described('A show’s public page'), async (request, reply) => {
    const found = await findPublicShow(context, request.params.id);
    if (!found) return sendMissing(reply, 'show');
    const visit = visitOf(context, request);
    const madeFrom = [visit.origin, visit.locale, found, phaseOf(found.show, visit.now)];
    return sendDocument(reply.type(HTML), madeFrom, () => showPage(found.show, found.venue, visit));
  });
};

const calendarFileRoutes: Routes = (api, context) => {
  api.get('/s/:id/event.ics', described('A show as a calendar file'), async (request, reply) => {
    const { show } = (await findPublicShow(context, request.params.id)) ?? {};
    if (!show) throw notFound('show');
    const { origin } = visitOf(context, request);
    const { calendarText, eventText } = await import('./calendarFile');
    return sendDocument(reply.type(CALENDAR), [origin, show], () => calendarText([eventText(show, origin)]));
  });

  api.get('/v/:id/calendar.ics', described('A venue’s calendar, to subscribe to'), async (request, reply) => {
    const venue = await findPublicVenue(context, request.params.id);
    if (!venue) throw notFound('venue');
    const { origin, now } = visitOf(context, request);
    const entries = await entriesSince(context, venue, now - FEED_KEEPS_PAST_MS);
    const { calendarText, eventText } = await import('./calendarFile');
    const versions = entries.map(({ id, version }) => [id, version]);
    return sendDocument(reply.type(CALENDAR), [origin, venue, versions], async () =>
      calendarText(await writeShows(context, venue, entries, (show) => eventText(show, origin)), venue),
    );
  });
};

export const pageRoutes: Routes = async (api, context) => {
  const serve = (framing: { frameable: boolean }, ...all: Routes[]) =>
    api.register(async (group: Api) => {
      await group.register(helmet, headersFor(framing));
      for (const routes of all) await routes(group, context);
    });
  await serve(
    { frameable: false },
    showRoute,
    calendarFileRoutes,
    programmeRoute('/v/:id', 'A venue’s upcoming shows, as a public page', venuePage),
  );
  await serve(
    { frameable: true },
    programmeRoute('/v/:id/embed', 'A venue’s upcoming shows, for a frame on its own site', embedPage),
  );
};
