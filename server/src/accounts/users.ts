import { isPoster } from '@contract/accounts';
import type { Me, Profile } from '@contract/accounts';
import type { Place } from '@contract/places';
import { findableWords } from '@contract/text';
import { isoOf } from '@contract/time';
import { v7 as newId } from 'uuid';
import type { Scope, Work } from '../context';
import { insertRows } from '../db/batches';
import { notFound } from '../http/failure';
import { indexVenue } from '../places/venueIndex';
import { recheckStreams } from './sessions';
import type { UserRow } from './tables';

export async function findUsers({ db }: Scope, ids: string[]): Promise<Map<string, UserRow>> {
  if (ids.length === 0) return new Map();
  const users = await db.selectFrom('users').selectAll().where('id', 'in', ids).execute();
  return new Map(users.map((user) => [user.id, user]));
}

export const findUserBy = (
  { db }: Scope,
  column: 'email' | 'googleId',
  value: string,
): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

export async function requireUser(scope: Scope, id: string): Promise<UserRow> {
  const user = (await findUsers(scope, [id])).get(id);
  if (!user) throw notFound('account');
  return user;
}

async function indexName({ db }: Work, user: UserRow) {
  await db.deleteFrom('userWords').where('userId', '=', user.id).execute();
  const words = isPoster(user) ? findableWords(user.displayName) : [];
  await insertRows(
    db,
    'userWords',
    words.map((word) => ({ word, userId: user.id })),
  );
}

export async function createUser(
  work: Work,
  details: Pick<UserRow, 'email' | 'displayName' | 'accountType'> & Partial<UserRow>,
): Promise<UserRow> {
  const user: UserRow = {
    id: newId(),
    passwordHash: null,
    googleId: null,
    bio: '',
    avatarUrl: null,
    homeCity: '',
    instagramHandle: null,
    spotifyUrl: null,
    isModerator: 0,
    hidden: 0,
    pushToken: null,
    reminderLeadMinutes: 180,
    theme: 'system',
    placeId: null,
    place: null,
    addressIsPublic: 0,
    usualStartTime: null,
    ageLimit: null,
    website: null,
    accessNote: '',
    createdAt: work.now(),
    ...details,
  };
  await work.db.insertInto('users').values(user).execute();
  await indexName(work, user);
  await indexVenue(work, user, publicPlaceOf(user));
  return user;
}

export async function updateUser(work: Work, before: UserRow, changes: Partial<UserRow>): Promise<UserRow> {
  const user = { ...before, ...changes };
  const { id, ...columns } = user;
  await work.db.updateTable('users').set(columns).where('id', '=', id).execute();
  const differs = (...fields: (keyof UserRow)[]) => fields.some((field) => user[field] !== before[field]);
  if (differs('displayName', 'accountType')) await indexName(work, user);
  if (differs('displayName', 'accountType', 'place', 'addressIsPublic')) {
    await indexVenue(work, user, publicPlaceOf(user));
  }
  if (differs('isModerator', 'hidden')) await recheckStreams(work, id);
  return user;
}

export const placeOfUser = (user: UserRow): Place | null => (user.place ? JSON.parse(user.place) : null);

/** The address that anyone may know: a venue's, once its owner has called it public. */
export function publicPlaceOf(user: UserRow): Place | null {
  const place = user.accountType === 'venue' && user.addressIsPublic ? placeOfUser(user) : null;
  // A pin's own id works only for its maker; anyone can post at the venue's.
  return place && { ...place, placeId: `venue:${user.id}`, venueId: user.id };
}

export const toProfile = (user: UserRow): Profile => ({
  id: user.id,
  displayName: user.displayName,
  accountType: user.accountType,
  avatarUrl: user.avatarUrl,
  bio: user.bio,
  homeCity: user.homeCity,
  instagramHandle: user.instagramHandle,
  spotifyUrl: user.spotifyUrl,
  place: publicPlaceOf(user),
  usualStartTime: user.usualStartTime,
  ageLimit: user.ageLimit,
  website: user.website,
  accessNote: user.accessNote,
  createdAt: isoOf(user.createdAt),
});

export const toMe = (user: UserRow): Me => ({
  ...toProfile(user),
  email: user.email,
  hasPassword: user.passwordHash !== null,
  isModerator: Boolean(user.isModerator),
  pushToken: user.pushToken,
  reminderLeadMinutes: user.reminderLeadMinutes,
  theme: user.theme,
  placeId: user.placeId,
  place: placeOfUser(user),
  addressIsPublic: Boolean(user.addressIsPublic),
});
