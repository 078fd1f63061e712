import type { Coordinates } from '@contract/geo';
import { type Place, townName } from '@contract/places';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Where the feed and the map search from. A point chosen on the map counts as a city. */
export interface Origin extends Coordinates {
  mode: 'device' | 'city';
  label: string;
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
export const originAt = (place: Place, { lat, lng }: Coordinates = place): Origin => ({
  mode: 'city',
  label: townName(place.town),
  lat,
  lng,
});
