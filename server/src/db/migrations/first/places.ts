import { belongsTo, key, required } from '../../migration';
import type { Migration } from '../../migration';

const createKeyTable =
  (table: string, owner: typeof required): Migration =>
  async (schema, { text, integer, real }) => {
    await schema
      .createTable(table)
      .addColumn('key', text, required)
      .addColumn('id', text, owner)
      .addColumn('cell', integer, required)
      .addColumn('lat', real, required)
      .addColumn('lng', real, required)
      .execute();
    await schema.createIndex(`${table}ByKey`).on(table).columns(['key', 'id', 'lat', 'lng']).execute();
    await schema
      .createIndex(`${table}ByCell`)
      .on(table)
      .columns(['cell', 'key', 'id', 'lat', 'lng'])
      .execute();
  };

/** The bundled gazetteer has these tables too, so that one search reads both. */
export const createSiteTables: Migration = async (schema, types) => {
  const { text, real } = types;
  await schema
    .createTable('sites')
    .addColumn('id', text, key)
    .addColumn('name', text)
    .addColumn('street', text, required)
    .addColumn('town', text, required)
    .addColumn('timeZone', text, required)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .execute();
  await createKeyTable('siteKeys', required)(schema, types);
  await schema
    .createTable('houses')
    .addColumn('siteId', text, required)
    .addColumn('numberKey', text, required)
    .addColumn('number', text, required)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addPrimaryKeyConstraint('housesKey', ['siteId', 'numberKey'])
    .execute();
};

export const createPlaceTables: Migration = async (schema, types) => {
  const { text, integer } = types;
  await createSiteTables(schema, types);
  await createKeyTable('venueKeys', belongsTo('users.id'))(schema, types);
  await schema.createIndex('venueKeysByVenue').on('venueKeys').columns(['id']).execute();
  await schema
    .createTable('pins')
    .addColumn('id', text, key)
    .addColumn('ownerId', text, belongsTo('users.id'))
    .addColumn('place', text, required)
    .addColumn('words', text, required)
    .addColumn('createdAt', integer, required)
    .execute();
  await schema.createIndex('pinsByOwner').on('pins').columns(['ownerId', 'createdAt']).execute();
};
