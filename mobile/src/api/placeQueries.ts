import type { Bounds, PlaceQuery } from '@contract/places';
import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { createPin, fetchMapTowns, fetchSuggestions } from './placeCalls';

export const useSuggestions = (query: PlaceQuery) =>
  useQuery({
    queryKey: ['places', 'suggestions', query],
    queryFn: query.q ? ({ signal }) => fetchSuggestions(query, signal) : skipToken,
    placeholderData: keepPreviousData,
    // A new pin or a venue's new address belongs in the very next search.
    gcTime: 0,
  });

export const useCreatePin = () => useMutation({ mutationFn: createPin });

export const useMapTowns = (bounds: Bounds) =>
  useQuery({
    queryKey: ['places', 'towns', bounds],
    queryFn: ({ signal }) => fetchMapTowns(bounds, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 60_000,
  });
