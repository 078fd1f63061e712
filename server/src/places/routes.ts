import {
  boundsSchema,
  mapTownsSchema,
  newPinSchema,
  placeListSchema,
  placeQuerySchema,
  placeSchema,
  pointQuerySchema,
} from '@contract/places';
import type { Routes } from '../http/api';
import { createPin } from './pins';
import { suggestPlaces } from './suggest';
import { townAt } from './towns/locate';
import { townCentre } from './unstoredPlaces';

const MOST_MAP_TOWNS = 250;

export const placeRoutes: Routes = (api, context) => {
  const { towns } = context.gazetteer;

  api.get(
    '/places',
    {
      schema: {
        summary: 'Suggest towns, addresses and venues',
        querystring: placeQuerySchema,
        response: { 200: placeListSchema },
      },
    },
    ({ viewer, query }) => suggestPlaces(context, viewer.id, query),
  );

  api.post(
    '/places',
    {
      schema: {
        summary: 'Pin an address that only its maker is offered again',
        body: newPinSchema,
        response: { 201: placeSchema },
      },
    },
    async ({ viewer, body }, reply) =>
      reply.code(201).send(await context.write((work) => createPin(work, viewer.id, body))),
  );

  api.get(
    '/places/town',
    {
      schema: {
        summary: 'The town and the time zone at a point',
        querystring: pointQuerySchema,
        response: { 200: placeSchema },
      },
    },
    ({ query }) => townCentre(townAt(towns, query)),
  );

  api.get(
    '/places/towns',
    {
      schema: {
        summary: 'The largest towns within bounds, to label a map',
        querystring: boundsSchema,
        response: { 200: mapTownsSchema },
      },
    },
    ({ query }) => towns.within(query, MOST_MAP_TOWNS),
  );
};
