import type { FeedFilters, FeedPage, FeedQuery, MatchCount, Widening } from '@contract/feed';
import { callApi } from './client';

export const fetchFeedPage = (query: FeedFilters & Partial<FeedQuery>, signal?: AbortSignal) =>
  callApi<FeedPage>('GET', '/shows', { query, signal });

export const fetchMatchCount = (query: FeedFilters, signal: AbortSignal) =>
  callApi<MatchCount>('GET', '/shows/count', { query, signal });

export const fetchWidening = (query: FeedFilters, signal: AbortSignal) =>
  callApi<{ widening: Widening | null }>('GET', '/shows/widening', { query, signal });
