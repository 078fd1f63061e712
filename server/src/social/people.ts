import { sql } from 'kysely';
import type { Profile } from '@contract/accounts';
import type { AccountSearch } from '@contract/social';
import { searchWords } from '@contract/text';
import type { UserRow } from '../accounts/tables';
import { requireUser, toProfile } from '../accounts/users';
import type { Scope } from '../context';
import { endOfPrefix } from '../db/prefix';
import { notFound } from '../http/failure';
import { canSee } from '../shows/visibility';
import type { Looker } from '../shows/visibility';

const MAX_NAME_WORDS = 20;

export async function requireVisibleUser(scope: Scope, viewer: Looker, id: string): Promise<UserRow> {
  const user = await requireUser(scope, id);
  if (!canSee(viewer, { hidden: user.hidden === 1, ownerId: user.id })) throw notFound('account');
  return user;
}

/** Bands and venues whose name has a word that starts with each word typed. */
export async function searchAccounts(
  { db }: Scope,
  { q, accountType, limit }: AccountSearch,
): Promise<Profile[]> {
  const [longest, ...others] = [...new Set(searchWords(q))]
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_NAME_WORDS);
  if (longest === undefined) return [];

  const users = await db
    .selectFrom('userWords as found')
    .innerJoin('users', 'users.id', 'found.userId')
    .selectAll('users')
    .where('found.word', '>=', longest)
    .where('found.word', '<', endOfPrefix(longest))
    .where((user) => user.and({ hidden: 0, accountType }))
    .where(({ and, exists, not, ref, selectFrom }) => {
      const wordsFrom = (prefix: string) =>
        selectFrom('userWords as own')
          .select('own.word')
          .whereRef('own.userId', '=', 'found.userId')
          .where('own.word', '>=', prefix);
      const isFirstMatchInName = not(exists(wordsFrom(longest).where('own.word', '<', ref('found.word'))));
      return and([
        isFirstMatchInName,
        ...others.map((prefix) => exists(wordsFrom(prefix).where('own.word', '<', endOfPrefix(prefix)))),
      ]);
    })
    .orderBy('found.word')
    .orderBy('found.userId')
    .limit(sql.lit(limit))
    .execute();
  return users.map(toProfile);
}
