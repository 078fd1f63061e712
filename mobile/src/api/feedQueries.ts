import type { FeedFilters } from '@contract/feed';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchMatchCount, fetchWidening } from './feedCalls';
import { queryClient } from './queryClient';

const WIDENING_KEY = ['feed-widening'];

export const useMatchCount = (filters: FeedFilters) =>
  useQuery({
    queryKey: ['feed-count', filters],
    queryFn: async ({ signal }) => (await fetchMatchCount(filters, signal)).count,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

export const useWidening = (filters: FeedFilters) =>
  useQuery({
    queryKey: [...WIDENING_KEY, filters],
    queryFn: async ({ signal }) => (await fetchWidening(filters, signal)).widening,
    gcTime: 0,
  });

export const refreshWidening = () => queryClient.invalidateQueries({ queryKey: WIDENING_KEY });
