import { belongsTo, key, required } from '../../migration';
import type { Migration } from '../../migration';

export const createCalendarTables: Migration = async (schema, { text }) => {
  await schema
    .createTable('openSeries')
    .addColumn('id', text, key)
    .addColumn('ownerId', text, belongsTo('users.id'))
    .addColumn('rule', text, required)
    .addColumn('firstStart', text, required)
    .addColumn('skipNights', text, required)
    .addColumn('template', text, required)
    .addColumn('filledThrough', text, required)
    .execute();
  await schema.createIndex('openSeriesByOwner').on('openSeries').columns(['ownerId']).execute();

  await schema
    .createTable('ownParts')
    .addColumn('showId', text, belongsTo('shows.id'))
    .addColumn('part', text, required)
    .addPrimaryKeyConstraint('ownPartsKey', ['showId', 'part'])
    .execute();

  await schema
    .createTable('lineupRequests')
    .addColumn('showId', text, belongsTo('shows.id'))
    .addColumn('bandId', text, belongsTo('users.id'))
    .addColumn('ownerId', text, belongsTo('users.id'))
    .addPrimaryKeyConstraint('lineupRequestsKey', ['showId', 'bandId'])
    .execute();
  await schema.createIndex('lineupRequestsByOwner').on('lineupRequests').columns(['ownerId']).execute();
  await schema.createIndex('lineupRequestsByBand').on('lineupRequests').columns(['bandId']).execute();
};
