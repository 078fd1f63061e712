import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useDraftStore } from '@/store/draftStore';
import { useFilterStore } from '@/store/filterStore';
import { useOriginStore } from '@/store/originStore';
import { loadSession, useSessionStore } from '@/store/sessionStore';
import { useThemeStore } from '@/store/themeStore';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the stores that choose the first screen and its theme have loaded. */
export function useLaunch(): boolean {
  const hasSession = useSessionStore((state) => state.hasLoaded);
  const hasTheme = useThemeStore((state) => state.hasLoaded);
  const hasOrigin = useOriginStore((state) => state.hasLoaded);
  const hasFilters = useFilterStore((state) => state.hasLoaded);
  // Screens load on first use, and signing out must clear the drafts even if Post was never opened.
  const hasDrafts = useDraftStore((state) => state.hasLoaded);
  const hasLaunched = hasSession && hasTheme && hasOrigin && hasFilters && hasDrafts;

  useEffect(() => {
    void loadSession();
  }, []);
  useEffect(() => {
    if (hasLaunched) SplashScreen.hide();
  }, [hasLaunched]);
  return hasLaunched;
}
