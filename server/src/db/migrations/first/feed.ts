import { belongsTo, required } from '../../migration';
import type { Migration } from '../../migration';

export const createFeedTables: Migration = async (schema, { text, integer, real }) => {
  await schema
    .createTable('feedEntries')
    .addColumn('showId', text, (column) => belongsTo('shows.id')(column).primaryKey())
    .addColumn('cell', integer, required)
    .addColumn('startsAt', integer, required)
    .addColumn('overAt', integer, required)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('hiddenOwnerId', text)
    .addColumn('version', integer, required)
    .addColumn('rsvpCount', integer, required)
    .addColumn('terms', text, required)
    .addColumn('billedIds', text, required)
    .execute();
  await schema
    .createIndex('feedEntriesByCell')
    .on('feedEntries')
    .columns(['cell', 'startsAt', 'showId', 'lat', 'lng'])
    .execute();
  await schema.createIndex('feedEntriesByEnd').on('feedEntries').columns(['overAt']).execute();
};
