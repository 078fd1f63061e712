import type { Me } from '@contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ThemeState {
  choice: Me['theme'];
  hasLoaded: boolean;
}

/** Kept on the phone as well as in the account, so that it holds offline and on the sign-in screen. */
export const useThemeStore = create<ThemeState>()(
  persist((): ThemeState => ({ choice: 'system', hasLoaded: false }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ choice }) => ({ choice }),
    onRehydrateStorage: () => () => {
      useThemeStore.setState({ hasLoaded: true });
    },
  }),
);
