import { belongsTo, key, required } from '../../migration';
import type { Migration } from '../../migration';

export const createShowTables: Migration = async (schema, { text, integer, real }) => {
  await schema
    .createTable('shows')
    .addColumn('id', text, key)
    .addColumn('ownerId', text, required)
    .addColumn('title', text, required)
    .addColumn('description', text, required)
    .addColumn('flyer', text, required)
    .addColumn('media', text, required)
    .addColumn('lineup', text, required)
    .addColumn('venueName', text, required)
    .addColumn('venueId', text)
    .addColumn('venueAccepted', integer, required)
    .addColumn('placeId', text, required)
    .addColumn('address', text, required)
    .addColumn('town', text, required)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('approximate', integer, required)
    .addColumn('timeZone', text, required)
    .addColumn('startsAt', integer, required)
    .addColumn('startsAtLocal', text, required)
    .addColumn('endsAt', integer)
    .addColumn('endsAtLocal', text)
    .addColumn('doorsAtLocal', text)
    .addColumn('night', text, required)
    .addColumn('overAt', integer, required)
    .addColumn('timeTba', integer, required)
    .addColumn('ticketUrl', text)
    .addColumn('price', text)
    .addColumn('ageLimit', integer)
    .addColumn('genres', text, required)
    .addColumn('soldOut', integer, required)
    .addColumn('cancelled', integer, required)
    .addColumn('hidden', integer, required)
    .addColumn('seriesId', text)
    .addColumn('version', integer, required)
    .addColumn('rsvpCount', integer, required)
    .addColumn('createdAt', integer, required)
    .addColumn('updatedAt', integer, required)
    .execute();
  await schema
    .createIndex('showsByOwner')
    .on('shows')
    .columns(['ownerId', 'startsAt', 'id', 'overAt', 'hidden'])
    .execute();
  await schema
    .createIndex('showsByVenue')
    .on('shows')
    .columns(['venueId', 'venueAccepted', 'night'])
    .where('venueId', 'is not', null)
    .execute();
  await schema
    .createIndex('showsBySeries')
    .on('shows')
    .columns(['seriesId', 'startsAt'])
    .where('seriesId', 'is not', null)
    .execute();

  await schema
    .createTable('showBands')
    .addColumn('showId', text, belongsTo('shows.id'))
    .addColumn('userId', text, required)
    .addColumn('startsAt', integer, required)
    .addPrimaryKeyConstraint('showBandsKey', ['showId', 'userId'])
    .execute();
  await schema
    .createIndex('showBandsByUser')
    .on('showBands')
    .columns(['userId', 'startsAt', 'showId'])
    .execute();

  await schema
    .createTable('postKeys')
    .addColumn('userId', text, belongsTo('users.id'))
    .addColumn('key', text, required)
    .addColumn('showId', text, belongsTo('shows.id'))
    .addPrimaryKeyConstraint('postKeysKey', ['userId', 'key'])
    .execute();
  await schema.createIndex('postKeysByShow').on('postKeys').columns(['showId']).execute();
};
