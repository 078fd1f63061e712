import type { ShowDetail } from '@contract/shows';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { hasFailureCode } from './failures';
import { findListedShow } from './listedShows';
import { pagedBy } from './paging';
import { refreshTab, tabKey } from './profileQueries';
import { queryClient } from './queryClient';
import { fetchAttendees, fetchShowDetail } from './socialCalls';

const detailKey = (id: string) => ['show', id];
export const attendeesKey = (id: string) => ['attendees', id];

function detailFromLists(id: string): ShowDetail | undefined {
  const show = findListedShow(id);
  const going = findListedShow(id, tabKey('attending')) !== undefined;
  const saved = findListedShow(id, tabKey('liked')) !== undefined;
  return show && { ...show, owner: null, venue: null, bands: [], going, saved };
}

/** Until the server answers, and offline, `show` is the copy that a list has, without its accounts. */
export function useShowDetail(id: string) {
  const { data, error, refetch } = useQuery({
    queryKey: detailKey(id),
    queryFn: ({ signal }) => fetchShowDetail(id, signal),
    staleTime: 0,
    meta: { offline: true },
  });
  const isGone = hasFailureCode(error, 'not_found');
  return { show: isGone ? undefined : (data ?? detailFromLists(id)), isGone, error, refetch };
}

/** Shows a change that the server has taken. A read that began before it is replaced by a new one. */
export async function reviseDetail(id: string, changes: Partial<ShowDetail>): Promise<void> {
  const queryKey = detailKey(id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<ShowDetail>(
    queryKey,
    (known = detailFromLists(id)) => known && { ...known, ...changes },
  );
  void queryClient.invalidateQueries({ queryKey });
}

export const useAttendees = (id: string) =>
  useInfiniteQuery({
    queryKey: attendeesKey(id),
    ...pagedBy((page) => fetchAttendees(id, page)),
    staleTime: 0,
  });
