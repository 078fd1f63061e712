import { belongsTo, key, required } from '../../migration';
import type { Migration } from '../../migration';

export const createImportTables: Migration = async (schema, { text, integer }) => {
  const ownedTable = (name: string) =>
    schema.createTable(name).addColumn('id', text, key).addColumn('ownerId', text, belongsTo('users.id'));
  const index = (name: string, table: string, columns: string[]) =>
    schema.createIndex(name).on(table).columns(columns).execute();

  await ownedTable('importReadings').addColumn('outline', text, required).execute();
  await index('importReadingsByOwner', 'importReadings', ['ownerId']);

  await schema
    .createTable('importParts')
    .addColumn('readingId', text, belongsTo('importReadings.id'))
    .addColumn('kind', text, required)
    .addColumn('position', integer, required)
    .addColumn('content', text, required)
    .addPrimaryKeyConstraint('importPartsKey', ['readingId', 'kind', 'position'])
    .execute();

  await ownedTable('imports')
    .addColumn('name', text)
    .addColumn('linkId', text)
    .addColumn('readingId', text)
    .addColumn('status', text, required)
    .addColumn('amendments', text, required)
    .addColumn('outcome', text)
    .addColumn('createdAt', integer, required)
    .execute();
  await index('importsByOwner', 'imports', ['ownerId', 'id']);

  await ownedTable('importTracks')
    // Not a reference: a track remembers that its show was deleted.
    .addColumn('showId', text)
    .addColumn('madeBy', text)
    .addColumn('keepUntil', integer, required)
    .addColumn('memory', text, required)
    .execute();
  await index('importTracksByOwner', 'importTracks', ['ownerId', 'id']);
  await index('importTracksByImport', 'importTracks', ['madeBy', 'showId']);
  await index('importTracksByAge', 'importTracks', ['keepUntil']);

  await schema
    .createTable('importMappings')
    .addColumn('ownerId', text, (column) => belongsTo('users.id')(column).primaryKey())
    .addColumn('mapping', text, required)
    .execute();

  await schema
    .createTable('importImages')
    .addColumn('showId', text, (column) => belongsTo('shows.id')(column).primaryKey())
    .addColumn('ownerId', text, belongsTo('users.id'))
    .addColumn('url', text, required)
    .addColumn('flyerUrl', text)
    .addColumn('attempts', integer, required)
    .addColumn('turn', integer, required)
    .addColumn('dueAt', integer)
    .execute();
  await index('importImagesByOwner', 'importImages', ['ownerId', 'dueAt']);
  await index('importImagesByDue', 'importImages', ['dueAt', 'turn']);

  await ownedTable('calendarLinks')
    .addColumn('url', text, required)
    .addColumn('etag', text)
    .addColumn('lastModified', text)
    .addColumn('readingId', text, required)
    .addColumn('startTime', text)
    .addColumn('publishesNew', integer, required)
    .addColumn('waiting', text, required)
    .addColumn('failure', text)
    .addColumn('checkedAt', integer, required)
    .addColumn('dueAt', integer)
    .addUniqueConstraint('calendarLinksByOwner', ['ownerId'])
    .execute();
  await index('calendarLinksByDue', 'calendarLinks', ['dueAt']);
};
