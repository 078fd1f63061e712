import { type Palette, PALETTES, type SchemeName } from '@contract/palette';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useThemeStore } from '@/store/themeStore';
import { colourVariables } from './colourVariables';
import type { Tone } from './tokens';

const VARIABLES = {
  dark: vars(colourVariables(PALETTES.dark)),
  light: vars(colourVariables(PALETTES.light)),
};

export function useSchemeName(): SchemeName {
  const choice = useThemeStore((state) => state.choice);
  const system = useColorScheme();
  if (choice !== 'system') return choice;
  return system === 'light' ? 'light' : 'dark';
}

/** Colour values, for the props that take no class. */
export const usePalette = (): Palette => PALETTES[useSchemeName()];

export const useToneColour = (tone: Tone): string => usePalette()[tone === 'accent' ? 'accentInk' : tone];

/** Gives the colour classes their values. An overlay needs its own, since a browser draws it outside the app. */
export function ThemeScope({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={VARIABLES[useSchemeName()]}>
      {children}
    </View>
  );
}
