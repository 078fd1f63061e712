import type { CalendarMonth, Clashes, ClashQuery, JoinRequests, Month } from '@contract/calendars';
import type { SeriesAction, SeriesReach, SeriesScope } from '@contract/series';
import type { ShowEdit } from '@contract/showInput';
import type { Show } from '@contract/shows';
import type { Day } from '@contract/time';
import { callApi } from './client';

export const fetchMonth = (accountId: string, month: Month, signal: AbortSignal) =>
  callApi<CalendarMonth>('GET', `/users/${accountId}/calendar`, { query: { month }, signal });
export const fetchClashes = (query: ClashQuery, signal: AbortSignal) =>
  callApi<Clashes>('GET', '/shows/clashes', { query, signal });
export const fetchSeriesReach = (id: string, action: SeriesAction, signal: AbortSignal) =>
  callApi<SeriesReach>('GET', `/shows/${id}/series`, { query: { action }, signal });

export const editShow = (id: string, body: ShowEdit, scope?: SeriesScope) =>
  callApi<Show>('PATCH', `/shows/${id}`, { body, query: { scope } });
export const moveShow = (id: string, night: Day) =>
  callApi<Show>('POST', `/shows/${id}/move`, { body: { night } });
export const cancelShow = (id: string, scope: SeriesScope) =>
  callApi<Show>('POST', `/shows/${id}/cancel`, { query: { scope } });
export const deleteShow = (id: string, scope: SeriesScope) =>
  callApi('DELETE', `/shows/${id}`, { query: { scope } });
export const removeMyTag = (id: string, scope: SeriesScope) =>
  callApi<Show>('DELETE', `/shows/${id}/tag`, { query: { scope } });

export const fetchRequests = (signal: AbortSignal) =>
  callApi<JoinRequests>('GET', '/me/requests', { signal });
export const answerCalendarRequest = (id: string, isAccepted: boolean, scope: SeriesScope) =>
  callApi<Show>(isAccepted ? 'PUT' : 'DELETE', `/me/calendar/${id}`, { query: { scope } });
export const askToJoinLineup = (id: string) => callApi('POST', `/shows/${id}/lineup-requests`);
export const answerLineupRequest = (id: string, bandId: string, isAccepted: boolean) =>
  callApi<Show>(isAccepted ? 'PUT' : 'DELETE', `/shows/${id}/lineup-requests/${bandId}`);
