import { PALETTES } from '@contract/palette';
import { View } from 'react-native';

const LEVELS = [30, 58, 84, 46, 100, 70, 38, 62, 24];
const GROOVES = [92, 76, 60];
const HAZE = [2, 3, 5, 7];

export const Levels = () => (
  <View className="h-16 flex-row items-end gap-1 self-stretch">
    {LEVELS.map((level) => (
      <View key={level} className="flex-1 rounded-t-full bg-on-accent" style={{ height: `${level}%` }} />
    ))}
  </View>
);

export const Vinyl = () => (
  <View className="h-[104px] w-[104px] items-center justify-center rounded-full bg-on-accent">
    {GROOVES.map((size) => (
      <View
        key={size}
        className="absolute rounded-full border border-outline/60"
        style={{ width: size, height: size }}
      />
    ))}
    <View className="h-9 w-9 rounded-full border-[14px] border-accent" />
  </View>
);

export const Sunset = () => (
  <View className="h-[100px] w-[100px] justify-end gap-1.5 rounded-full bg-on-accent pb-2">
    {HAZE.map((height) => (
      <View key={height} className="-mx-px" style={{ height, backgroundColor: PALETTES.dark.warning }} />
    ))}
  </View>
);
