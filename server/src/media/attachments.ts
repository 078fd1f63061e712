import { sql } from 'kysely';
import type { Media } from '@contract/media';
import type { Scope, Work } from '../context';
import { batchesOf, insertRows } from '../db/batches';
import { isMediaUrl, mediaOf } from './addresses';

/** An upload of this user's, or any lettered flyer. */
export async function findOwnMedia({ db }: Scope, userId: string, url: string): Promise<Media | undefined> {
  if (!isMediaUrl(url)) return undefined;
  const row = await db.selectFrom('media').selectAll().where('url', '=', url).executeTakeFirst();
  return row && (row.ownerId === userId || row.ownerId === null) ? mediaOf(row) : undefined;
}

/** Replaces what each holder (a show, an account, a series) uses. A file that loses its last use starts to age. */
export async function setMediaUses(
  work: Work,
  holders: { holderId: string; urls: string[] }[],
): Promise<void> {
  const { db } = work;
  for await (const batch of batchesOf(holders)) {
    const holderIds = batch.map(({ holderId }) => holderId);
    const dropped = await db
      .deleteFrom('mediaUses')
      .where('holderId', 'in', holderIds)
      .returning('url')
      .execute();
    const uses = batch.flatMap(({ holderId, urls }) => [...new Set(urls)].map((url) => ({ holderId, url })));
    await insertRows(db, 'mediaUses', uses);

    const among = (some: { url: string }[]) =>
      db.updateTable('media').where(
        'url',
        'in',
        some.map(({ url }) => url),
      );
    if (uses.length > 0) await among(uses).set({ unusedSince: null }).execute();
    if (dropped.length > 0) {
      const itsUses = db
        .selectFrom('mediaUses')
        .select('holderId')
        .where('mediaUses.url', '=', sql.ref<string>('media.url'));
      await among(dropped)
        .set({ unusedSince: work.now() })
        .where((where) => where.not(where.exists(itsUses)))
        .execute();
    }
  }
}
