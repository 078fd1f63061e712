import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { usePalette, useSchemeName } from '@/design-system';
import { applyAppearance } from '@/platform/applyAppearance';
import { useThemeStore } from '@/store/themeStore';

/** Carries the theme to what the app does not draw itself: status bar, keyboard, pickers and transitions. */
export function SystemTheme({ children }: { children: ReactNode }) {
  const choice = useThemeStore((state) => state.choice);
  const isDark = useSchemeName() === 'dark';
  const { page } = usePalette();

  useEffect(() => applyAppearance(choice), [choice]);
  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [isDark, page]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
