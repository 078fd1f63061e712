import { belongsTo, key, required } from '../../migration';
import type { Migration } from '../../migration';

export const createFeedTables: Migration = async (schema, { text, integer, real }) => {
  await schema
    .createTable('feedEntries')
    .addColumn('id', integer, key)
    .addColumn('showId', text, (column) => belongsTo('shows.id')(column).unique())
    .addColumn('cell', integer, required)
    .addColumn('startsAt', integer, required)
    .addColumn('overAt', integer, required)
    .addColumn('x', real, required)
    .addColumn('y', real, required)
    .addColumn('z', real, required)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('hiddenOwnerId', text)
    .addColumn('version', integer, required)
    .addColumn('rsvpCount', integer, required)
    .execute();
  // Holds every column that a page needs, so that the table itself is not read.
  await schema
    .createIndex('feedEntriesByCell')
    .on('feedEntries')
    .columns([
      'cell',
      'startsAt',
      'x',
      'y',
      'z',
      'overAt',
      'hiddenOwnerId',
      'id',
      'showId',
      'version',
      'rsvpCount',
      'lat',
      'lng',
    ])
    .execute();
  await schema.createIndex('feedEntriesByEnd').on('feedEntries').columns(['overAt']).execute();

  await schema
    .createTable('feedTerms')
    .addColumn('entryId', integer, belongsTo('feedEntries.id'))
    .addColumn('cell', integer, required)
    .addColumn('term', text, required)
    .addColumn('startsAt', integer, required)
    .execute();
  await schema
    .createIndex('feedTermsByCell')
    .on('feedTerms')
    .columns(['cell', 'term', 'startsAt', 'entryId'])
    .execute();
  await schema.createIndex('feedTermsByEntry').on('feedTerms').columns(['entryId', 'term']).execute();
};
