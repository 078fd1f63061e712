import type { FeedFilters } from '@contract/feed';
import { useMemo } from 'react';
import { filtersAround, useFilterStore } from '@/store/filterStore';
import { useOriginStore } from '@/store/originStore';

/** The current filters with the origin, for anything behind the gate. */
export function useFeedFilters(): FeedFilters {
  const origin = useOriginStore((state) => state.origin);
  const choices = useFilterStore((state) => state.choices);
  if (!origin) throw new Error('useFeedFilters needs an origin');
  const { lat, lng } = origin;
  return useMemo(() => filtersAround({ lat, lng }, choices), [lat, lng, choices]);
}
