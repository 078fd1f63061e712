import type { FeedFilters } from '@contract/feed';
import { MINUTE_MS } from '@contract/time';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useLiveEvents } from '@/live';
import { fetchPins, fetchShowsAt, type PinCursor } from './mapCalls';
import { queryClient } from './queryClient';

const MAP_QUERIES = { queryKey: ['map'] };
const REST_BETWEEN_RELOADS_MS = 2000;

const reloading = { isRunning: false, isDue: false };

/** A pin counts shows that the app never loaded, so a change is asked about: at once, then at a steady pace. */
async function reloadMap() {
  reloading.isDue = true;
  if (reloading.isRunning) return;
  reloading.isRunning = true;
  while (reloading.isDue) {
    reloading.isDue = false;
    // An answer that is on its way may be older than the change.
    await queryClient.cancelQueries(MAP_QUERIES);
    await queryClient.invalidateQueries(MAP_QUERIES);
    await new Promise((resolve) => setTimeout(resolve, REST_BETWEEN_RELOADS_MS));
  }
  reloading.isRunning = false;
}

/** No event tells of a show that has ended, hence the interval. A map that is out of sight asks nothing. */
const useWhileInSight = () => ({
  enabled: useIsFocused(),
  refetchInterval: MINUTE_MS,
  gcTime: 5 * MINUTE_MS,
});

export function usePins(filters: FeedFilters) {
  useLiveEvents({ onShows: reloadMap, onMissed: reloadMap });
  return useQuery({
    queryKey: ['map', 'pins', filters],
    queryFn: async ({ signal }) => (await fetchPins(filters, signal)).pins,
    placeholderData: keepPreviousData,
    ...useWhileInSight(),
  });
}

export const useShowsAt = (pins: PinCursor[], filters: FeedFilters) =>
  useInfiniteQuery({
    queryKey: ['map', 'shows', pins, filters],
    initialPageParam: pins,
    queryFn: ({ pageParam, signal }) => fetchShowsAt(pageParam, filters, signal),
    getNextPageParam: ({ rest }) => (rest.length > 0 ? rest : null),
    ...useWhileInSight(),
  });
