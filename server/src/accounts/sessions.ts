import { hash, randomBytes } from 'node:crypto';
import type { Scope, Work } from '../context';
import { prepared } from '../db/prepared';
import { recordChanges } from '../live/changeLog';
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

/** Makes the user's open streams, in every process, look at their session and rights again. */
export async function recheckStreams(work: Work, userId: string): Promise<void> {
  await recordChanges(work, [{ kind: 'account', userId }]);
}

export async function endSession(work: Work, { id, tokenHash }: Viewer): Promise<void> {
  await work.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  // The phone may pass to someone else, who must not get this account's messages.
  await work.db.updateTable('users').set({ pushToken: null }).where('id', '=', id).execute();
  await recheckStreams(work, id);
}

/** With no session to keep, this ends them all. */
export async function endOtherSessions(work: Work, userId: string, keptTokenHash = ''): Promise<void> {
  await work.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
  await recheckStreams(work, userId);
}
