import type { Coordinates } from '@contract/geo';
import { type Place, townName } from '@contract/places';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Where the feed and the map search from. A point chosen on the map counts as a city. */
export interface Origin extends Coordinates {
  mode: 'device' | 'city';
  label: string;
  timeZone: string;
}

interface OriginState {
  origin: Origin | null;
  hasLoaded: boolean;
}

export const useOriginStore = create<OriginState>()(
  persist((): OriginState => ({ origin: null, hasLoaded: false }), {
    name: 'origin',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ origin }) => ({ origin }),
    onRehydrateStorage: () => () => {
      useOriginStore.setState({ hasLoaded: true });
    },
  }),
);

export const setOrigin = (origin: Origin): void => {
  useOriginStore.setState({ origin });
};

/** An origin named after a town: at its centre, or at another point in it. */
export const originAt = (
  { town, timeZone, ...centre }: Place,
  { lat, lng }: Coordinates = centre,
): Origin => ({
  mode: 'city',
  label: townName(town),
  lat,
  lng,
  timeZone,
});
