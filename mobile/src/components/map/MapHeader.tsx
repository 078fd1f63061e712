import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DateChips } from '@/components/feed/DateChips';
import { FiltersButton } from '@/components/feed/FiltersButton';
import { OriginChip } from '@/components/places/OriginChip';
import { usePalette } from '@/design-system';

const FADE_HEIGHT = 170;

export function MapHeader({ children }: { children?: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const { page } = usePalette();
  return (
    <View pointerEvents="box-none" className="gap-2" style={{ paddingTop: top }}>
      <LinearGradient
        pointerEvents="none"
        colors={[page, `${page}00`]}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: top + FADE_HEIGHT }}
      />
      <View
        pointerEvents="box-none"
        className="mt-3 min-h-[50px] flex-row items-center justify-between gap-2 px-5"
      >
        <OriginChip />
        <FiltersButton />
      </View>
      <DateChips />
      {children}
    </View>
  );
}
