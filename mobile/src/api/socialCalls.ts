import type { ShowDetail, ShowPage } from '@contract/shows';
import type {
  AccountList,
  AccountSearch,
  AttendeePage,
  FollowedIds,
  ProfileDetail,
  ReminderList,
  RsvpState,
  SaveState,
  ShowTab,
} from '@contract/social';
import { callApi } from './client';
import { hasFailureCode } from './failures';
import type { PageRequest } from './paging';

// An id can come from a link, so it is escaped like any other text.
const showPath = (id: string) => `/shows/${encodeURIComponent(id)}`;
const userPath = (id: string) => `/users/${encodeURIComponent(id)}`;
const methodFor = (isOn: boolean) => (isOn ? 'PUT' : 'DELETE');

/** What has been deleted or hidden must leave the cache, and a failed read would leave it there. */
export function nullIfGone(error: unknown): null {
  if (hasFailureCode(error, 'not_found')) return null;
  throw error;
}

export const fetchShowDetail = (id: string, signal: AbortSignal) =>
  callApi<ShowDetail>('GET', showPath(id), { signal });
export const sendRsvp = (id: string, isOn: boolean) =>
  callApi<RsvpState>(methodFor(isOn), `${showPath(id)}/rsvp`);
export const sendSave = (id: string, isOn: boolean) =>
  callApi<SaveState>(methodFor(isOn), `${showPath(id)}/save`);
export const fetchAttendees = (id: string, { cursor, signal }: PageRequest) =>
  callApi<AttendeePage>('GET', `${showPath(id)}/attendees`, { query: { cursor }, signal });
export const fetchReminders = (signal: AbortSignal) =>
  callApi<ReminderList>('GET', '/me/reminders', { signal });

export const sendFollow = (id: string, isOn: boolean) => callApi(methodFor(isOn), `/follows/${id}`);
export const fetchFollowedIds = (signal: AbortSignal) =>
  callApi<FollowedIds>('GET', '/me/follows', { signal });

export const fetchAccounts = (query: Partial<AccountSearch>, signal: AbortSignal) =>
  callApi<AccountList>('GET', '/users', { query, signal });
export const fetchProfile = (id: string, signal: AbortSignal) =>
  callApi<ProfileDetail>('GET', userPath(id), { signal });
export const fetchTab = (id: string, tab: ShowTab, { cursor, signal }: PageRequest) =>
  callApi<ShowPage>('GET', `${userPath(id)}/shows`, { query: { tab, cursor }, signal });
