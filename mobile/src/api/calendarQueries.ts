import { isPoster } from '@contract/accounts';
import {
  type CalendarMonth,
  type ClashQuery,
  type Month,
  monthOf,
  roleIn,
  shiftMonth,
} from '@contract/calendars';
import type { SeriesAction } from '@contract/series';
import type { Show } from '@contract/shows';
import { queryOptions, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { newerOf, reportShow, type ShowChange, useLiveEvents, useLiveWatch } from '@/live';
import { useMe } from '@/store/sessionStore';
import { fetchClashes, fetchMonth, fetchRequests, fetchSeriesReach } from './calendarCalls';
import { queryClient } from './queryClient';
import { reload } from './reload';

const CALENDARS_KEY = ['calendar'];

const monthQuery = (accountId: string, month: Month) =>
  queryOptions({
    queryKey: [...CALENDARS_KEY, accountId, month],
    queryFn: ({ signal }) => fetchMonth(accountId, month, signal),
    meta: { offline: true },
  });

const requestsQuery = queryOptions({
  queryKey: ['requests'],
  queryFn: ({ signal }) => fetchRequests(signal),
  meta: { offline: true },
});

function monthAfter(calendar: CalendarMonth, accountId: string, changes: ShowChange[]): CalendarMonth {
  const belongs = (show: Show) =>
    monthOf(show.night) === calendar.month && (roleIn(show, accountId) ?? 'asked') !== 'asked';
  const shows = new Map(calendar.shows.map((show) => [show.id, show]));
  for (const { id, show } of changes) {
    if (show) shows.set(id, newerOf(shows.get(id) ?? show, show));
    else shows.delete(id);
  }
  const placeOf = (show: Show) => show.night + show.startsAt + show.id;
  return {
    ...calendar,
    shows: [...shows.values()].filter(belongs).sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1)),
  };
}

function applyToMonths(accountId: string, changes: ShowChange[]) {
  const months = queryClient.getQueriesData<CalendarMonth>({ queryKey: [...CALENDARS_KEY, accountId] });
  for (const [queryKey, calendar] of months) {
    const heldIds = new Set(calendar?.shows.map(({ id }) => id));
    const isLoading = queryClient.isFetching({ queryKey }) > 0;
    const news = changes.filter(
      ({ id, show }) => heldIds.has(id) || (show ? roleIn(show, accountId) : isLoading),
    );
    if (news.length === 0) continue;
    if (isLoading) reload(queryKey);
    if (calendar) queryClient.setQueryData(queryKey, monthAfter(calendar, accountId, news));
  }
}

/** A month that keeps itself current, wherever the reader is. Its neighbours load too, so that turning is instant. */
export function useCalendarMonth(accountId: string, month: Month) {
  useLiveWatch(accountId);
  useLiveEvents({
    onShows: (changes) => applyToMonths(accountId, changes),
    onMissed: () => reload([...CALENDARS_KEY, accountId]),
  });
  const query = useQuery({ ...monthQuery(accountId, month), staleTime: 0 });
  const { isSuccess } = query;
  useEffect(() => {
    if (!isSuccess) return;
    for (const step of [1, -1])
      void queryClient.prefetchQuery(monthQuery(accountId, shiftMonth(month, step)));
  }, [accountId, month, isSuccess]);
  return query;
}

export const useRequests = () => useQuery({ ...requestsQuery, staleTime: 0 });

/** Keeps the signed-in poster's requests current. */
export function useLiveRequests(): void {
  const me = useMe();
  const refresh = () => reload(requestsQuery.queryKey);
  useLiveWatch(isPoster(me) ? me.id : undefined);
  useLiveEvents({
    onMissed: refresh,
    onNotice: ({ kind }) => kind === 'request' && refresh(),
    onShows: (changes) => {
      const listed = queryClient.getQueryData(requestsQuery.queryKey)?.requests ?? [];
      const isNews = ({ id, show }: ShowChange) => {
        const held = listed.find((request) => request.show.id === id)?.show;
        return held ? held.version !== show?.version : show !== null && roleIn(show, me.id) === 'asked';
      };
      return changes.some(isNews) && refresh();
    },
  });
}

export type ShowCall = () => Promise<Parameters<typeof reportShow>[0]>;

/** Runs any call that changes a show, and brings the answer to every screen. */
export const useShowChange = () =>
  useMutation({
    mutationFn: (call: ShowCall) => call(),
    onSuccess: (answer) => {
      reportShow(answer);
      // The answer names one date of a series, and the stream that brings the others may be down.
      reload(CALENDARS_KEY);
      reload(requestsQuery.queryKey);
    },
  });

// These two are asked just before a decision, so an old answer must never stand in for a new one.
const NEVER_KEPT = { staleTime: 0, gcTime: 0 };

/** Pass undefined while the place or the start is missing. */
export const clashesQuery = (query: ClashQuery | undefined) =>
  queryOptions({
    queryKey: ['clashes', query],
    queryFn: query ? ({ signal }) => fetchClashes(query, signal) : skipToken,
    ...NEVER_KEPT,
  });

export const useSeriesReach = (showId: string, action: SeriesAction) =>
  useQuery({
    queryKey: ['series-reach', showId, action],
    queryFn: ({ signal }) => fetchSeriesReach(showId, action, signal),
    ...NEVER_KEPT,
  });
