import { DISTANCE_KM, type FeedFilters } from '@contract/feed';
import type { Coordinates } from '@contract/geo';
import type { DatePreset } from '@contract/nights';
import type { Genre } from '@contract/shows';
import type { Day } from '@contract/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './sessionStore';

export interface NightRange {
  from: Day;
  to: Day;
}

export interface FilterChoices {
  dates: 'any' | DatePreset | NightRange;
  km: number;
  free: boolean;
  allAges: boolean;
  following: boolean;
  genres: Genre[];
}

export const NO_TRAITS = { free: false, allAges: false, following: false, genres: [] };
export const USUAL_CHOICES: FilterChoices = { dates: 'any', km: DISTANCE_KM.usual, ...NO_TRAITS };

interface FilterState {
  choices: FilterChoices;
  hasLoaded: boolean;
}

/** Shared by the feed and the map. */
export const useFilterStore = create<FilterState>()(
  persist((): FilterState => ({ choices: USUAL_CHOICES, hasLoaded: false }), {
    name: 'filters',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ choices }) => ({ choices }),
    onRehydrateStorage: () => () => {
      useFilterStore.setState({ hasLoaded: true });
    },
  }),
);

export function chooseFilters(changes: Partial<FilterChoices>): void {
  useFilterStore.setState(({ choices }) => ({ choices: { ...choices, ...changes } }));
}

onSignOut(() => chooseFilters(USUAL_CHOICES));

/** The choices as the server takes them. */
export function filtersAround({ lat, lng }: Coordinates, choices: FilterChoices): FeedFilters {
  const { dates, km, free, allAges, following, genres } = choices;
  return {
    lat,
    lng,
    km,
    ...(typeof dates === 'object' ? dates : dates !== 'any' && { when: dates }),
    ...(free && { free }),
    ...(allAges && { allAges }),
    ...(following && { following }),
    ...(genres.length > 0 && { genres }),
  };
}

export const hasTraits = ({ free, allAges, following, genres }: FilterChoices): boolean =>
  free || allAges || following || genres.length > 0;
