import type { ShowDetail } from '@contract/shows';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { findListedShow } from './listedShows';
import { pagedBy } from './paging';
import { tabKey } from './profileQueries';
import { queryClient } from './queryClient';
import { reload } from './reload';
import { fetchAttendees, fetchShowDetail, nullIfGone } from './socialCalls';

export const detailKey = (id: string) => ['show', id];
export const attendeesKey = (id: string) => ['attendees', id];

function detailFromLists(id: string): ShowDetail | undefined {
  const show = findListedShow(id);
  const going = findListedShow(id, tabKey('attending')) !== undefined;
  const saved = findListedShow(id, tabKey('liked')) !== undefined;
  return show && { ...show, owner: null, venue: null, bands: [], going, saved };
}

/** A detail that was read days ago can be older than the card that was just tapped. */
function withListedChanges(detail: ShowDetail): ShowDetail {
  const listed = findListedShow(detail.id);
  return listed && listed.version > detail.version ? { ...detail, ...listed } : detail;
}

/**
 * Until the server answers, and offline, `show` is the copy that a list has, without its accounts. It is null once
 * the show has been deleted or hidden.
 */
export function useShowDetail(id: string) {
  const { data, error, refetch } = useQuery({
    queryKey: detailKey(id),
    queryFn: ({ signal }) => fetchShowDetail(id, signal).catch(nullIfGone),
    staleTime: 0,
    meta: { offline: true },
  });
  const show = data === undefined ? detailFromLists(id) : data && withListedChanges(data);
  return { show, error, refetch };
}

/** Shows a write's answer at once. The show is read again either way, since a write whose answer was lost may stand. */
export async function reviseDetail(id: string, write: Promise<Partial<ShowDetail>>): Promise<void> {
  try {
    const changes = await write;
    queryClient.setQueryData<ShowDetail | null>(
      detailKey(id),
      (known = detailFromLists(id)) => known && { ...known, ...changes },
    );
  } finally {
    reload(detailKey(id));
  }
}

export const useAttendees = (id: string) =>
  useInfiniteQuery({
    queryKey: attendeesKey(id),
    ...pagedBy((page) => fetchAttendees(id, page)),
    staleTime: 0,
  });
