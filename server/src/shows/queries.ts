import type { SelectQueryBuilder } from 'kysely';
import type { Scope } from '../context';
import { batchesOf } from '../db/batches';
import { preparedForKeys } from '../db/prepared';
import type { Tables } from '../db/tables';
import { notFound } from '../http/failure';
import { fromRow } from './storedShow';
import type { StoredShow } from './storedShow';
import type { ShowRow } from './tables';
import { canSee } from './visibility';
import type { Looker } from './visibility';

const SHOWS_PER_READ = 100;

type ShowQuery = SelectQueryBuilder<Tables, 'shows', ShowRow>;

export async function selectShows(
  { db }: Scope,
  narrow: (shows: ShowQuery) => ShowQuery,
): Promise<StoredShow[]> {
  return (await narrow(db.selectFrom('shows').selectAll('shows')).execute()).map(fromRow);
}

const selectByIds = preparedForKeys((db, ids) => db.selectFrom('shows').selectAll().where('id', 'in', ids));

export async function findShows(scope: Scope, ids: readonly string[]): Promise<Map<string, StoredShow>> {
  const found = new Map<string, StoredShow>();
  for await (const batch of batchesOf(ids, SHOWS_PER_READ)) {
    for (const row of await selectByIds(scope.db, batch)) found.set(row.id, fromRow(row));
  }
  return found;
}

export async function requireShow(scope: Scope, viewer: Looker, id: string): Promise<StoredShow> {
  const show = (await findShows(scope, [id])).get(id);
  if (!show || !canSee(viewer, show)) throw notFound('show');
  return show;
}
