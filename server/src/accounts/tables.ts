import type { AccountType, Me } from '@contract/accounts';
import type { Flag } from '../db/tables';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string | null;
  googleId: string | null;
  displayName: string;
  accountType: AccountType;
  bio: string;
  avatarUrl: string | null;
  homeCity: string;
  instagramHandle: string | null;
  spotifyUrl: string | null;
  isModerator: Flag;
  hidden: Flag;
  pushToken: string | null;
  reminderLeadMinutes: Me['reminderLeadMinutes'];
  theme: Me['theme'];
  placeId: string | null;
  /** A venue's Place, as JSON. */
  place: string | null;
  addressIsPublic: Flag;
  usualStartTime: string | null;
  ageLimit: number | null;
  website: string | null;
  accessNote: string;
  createdAt: number;
}

export interface AccountTables {
  users: UserRow;
  /** The words of each band's and venue's name, for search by prefix. */
  userWords: { word: string; userId: string };
  sessions: { tokenHash: string; userId: string; createdAt: number };
}
