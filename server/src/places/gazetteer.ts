import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { Kysely } from 'kysely';
import { builtFile } from '../builtFile';
import { batchesOf } from '../db/batches';
import { columnTypesOn } from '../db/migration';
import { createSiteTables } from '../db/migrations/first/places';
import { reusingStatements } from '../db/sqlite';
import type { Db, Tables } from '../db/tables';
import { FIXED_ADDRESSES, FIXED_TOWNS } from './fixedList';
import { saveSites, siteBatcher } from './sites/save';
import type { AddressEntry } from './sites/save';
import { writeTowns } from './towns/format';
import type { TownSource } from './towns/format';
import { townQueries } from './towns/queries';
import type { Towns } from './towns/queries';

/** The places that come with the server. Imported ones are in the store, where backups and other processes find them. */
export interface Gazetteer {
  towns: Towns;
  /** Holds only the site tables. */
  addresses: Promise<Db>;
  close(): void;
}

const addressesIn = (file: Database.Database) => new Kysely<Tables>({ dialect: reusingStatements(file) });

export async function fillGazetteer(
  file: Database.Database,
  towns: Iterable<TownSource>,
  entries: AddressEntry[],
): Promise<Db> {
  writeTowns(file, towns);
  const db = addressesIn(file);
  await createSiteTables(db.schema, columnTypesOn('sqlite'));
  const rowsOf = siteBatcher(townQueries(file));
  for await (const batch of batchesOf(entries)) await saveSites(db, rowsOf(batch));
  return db;
}

function openBundledFile() {
  const path = builtFile('gazetteer.sqlite');
  if (!existsSync(path)) throw new Error('The gazetteer has not been built; run "npm run build"');
  const file = new Database(path, { readonly: true });
  // The system caches the file for every process, so 2 MB of the server's own memory is enough.
  file.pragma('cache_size = -2000');
  return file;
}

export function openGazetteer({ fixedPlaces }: { fixedPlaces: boolean }): Gazetteer {
  const file = fixedPlaces ? new Database(':memory:') : openBundledFile();
  const addresses = fixedPlaces
    ? fillGazetteer(file, FIXED_TOWNS, FIXED_ADDRESSES)
    : Promise.resolve(addressesIn(file));
  return { towns: townQueries(file), addresses, close: () => void addresses.then(() => file.close()) };
}
