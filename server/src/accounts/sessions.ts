import { hash, randomBytes } from 'node:crypto';
import type { Work } from '../context';
import { recordChanges } from '../live/changeLog';
import type { UserRow } from './tables';

/** The signed-in user behind a request. */
export interface Viewer extends Pick<UserRow, 'id' | 'accountType' | 'isModerator' | 'hidden'> {
  tokenHash: string;
}

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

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
