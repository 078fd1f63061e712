import { hash, randomBytes } from 'node:crypto';
import type { Scope, Work } from '../context';
import { prepared } from '../db/prepared';
import type { UserRow } from './tables';

/** The signed-in user behind a request. */
export interface Viewer extends Pick<UserRow, 'id' | 'accountType' | 'isModerator' | 'hidden'> {
  tokenHash: string;
}

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

const selectViewer = prepared<string, Viewer>((db, bind) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'accountType', 'isModerator', 'hidden', 'tokenHash'])
    .where(
      'tokenHash',
      '=',
      bind((tokenHash) => tokenHash),
    ),
);

export async function findViewer({ db }: Scope, tokenHash: string): Promise<Viewer | undefined> {
  return (await selectViewer(db, tokenHash))[0];
}

export async function startSession({ db, now }: Work, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, createdAt: now() })
    .execute();
  return token;
}
