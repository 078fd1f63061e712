import { key, required } from '../../migration';
import type { Migration } from '../../migration';

export const createMediaTables: Migration = async (schema, { text, integer }) => {
  await schema
    .createTable('media')
    .addColumn('url', text, key)
    // Not a reference: the shows of a deleted account keep their flyers.
    .addColumn('ownerId', text)
    .addColumn('kind', text, required)
    .addColumn('placeholder', text)
    .addColumn('width', integer, required)
    .addColumn('height', integer, required)
    .addColumn('title', text)
    .addColumn('unusedSince', integer)
    .execute();
  await schema.createIndex('mediaByDisuse').on('media').columns(['unusedSince']).execute();

  await schema
    .createTable('mediaUses')
    .addColumn('holderId', text, required)
    .addColumn('url', text, required)
    .addPrimaryKeyConstraint('mediaUsesKey', ['holderId', 'url'])
    .execute();
  await schema.createIndex('mediaUsesByUrl').on('mediaUses').columns(['url']).execute();
};
