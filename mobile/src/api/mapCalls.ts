import type { FeedFilters, FeedShow, Pin } from '@contract/feed';
import type { Coordinates } from '@contract/geo';
import { callApi } from './client';
import { fetchFeedPage } from './feedCalls';

export const fetchPins = (query: FeedFilters, signal: AbortSignal) =>
  callApi<{ pins: Pin[] }>('GET', '/shows/pins', { query, signal });

export interface PinCursor extends Coordinates {
  cursor?: string;
}

/** The next page at each of the pins, and where to go on at those that have more. */
export async function fetchShowsAt(
  pins: PinCursor[],
  filters: FeedFilters,
  signal: AbortSignal,
): Promise<{ shows: FeedShow[]; rest: PinCursor[] }> {
  const pages = await Promise.all(
    pins.map(async ({ lat, lng, cursor }) => ({
      lat,
      lng,
      ...(await fetchFeedPage({ ...filters, at: [lat, lng], cursor }, signal)),
    })),
  );
  return {
    shows: pages.flatMap((page) => page.shows),
    rest: pages.flatMap(({ lat, lng, nextCursor }) => (nextCursor ? { lat, lng, cursor: nextCursor } : [])),
  };
}
