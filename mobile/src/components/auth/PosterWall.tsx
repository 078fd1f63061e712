import { PALETTES } from '@contract/palette';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/design-system';
import { Levels, Sunset, Vinyl } from './posterArt';

// Paper is the same colour by day as by night.
const { accent, danger, info, violet, warning } = PALETTES.dark;

const POSTERS = [
  { words: 'OPEN\nMIC', foot: 'EVERY TUESDAY', paper: info, Art: Vinyl, x: -196, y: 44, tilt: -19 },
  { words: 'LOUD\nROOM', foot: 'THREE BANDS', paper: danger, Art: Levels, x: 196, y: 44, tilt: 19 },
  { words: 'LATE\nSET', foot: 'FREE ENTRY', paper: warning, Art: Sunset, x: -108, y: 14, tilt: -10 },
  { words: 'ALL\nAGES', foot: 'NEW ALBUM', paper: violet, Art: Vinyl, x: 108, y: 14, tilt: 10 },
  { words: 'LIVE\nTONIGHT', foot: 'DOORS AT EIGHT', paper: accent, Art: Levels, x: 0, y: -6, tilt: -1.5 },
];

const FULL_HEIGHT = 290;
const FORM_HEIGHT = 520;
const SMALLEST_SCALE = 0.42;

/** A fan of posters that takes whatever height the form below can spare. */
export function PosterWall() {
  const { height } = useWindowDimensions();
  const scale = Math.min(1, Math.max(SMALLEST_SCALE, (height - FORM_HEIGHT) / FULL_HEIGHT));
  return (
    <View
      aria-hidden
      className="-mx-5 -mb-5 items-center justify-center overflow-hidden"
      style={{ height: FULL_HEIGHT * scale }}
    >
      <View className="h-[208px] w-[148px]" style={{ transform: [{ scale }, { translateY: -24 }] }}>
        {POSTERS.map(({ words, foot, paper, Art, x, y, tilt }) => {
          const textAlign = x > 0 ? 'right' : 'left';
          return (
            <View
              key={words}
              className="absolute inset-0 justify-between rounded-media border-2 border-page p-2.5"
              style={{
                backgroundColor: paper,
                transform: [{ translateX: x }, { translateY: y }, { rotate: `${tilt}deg` }],
              }}
            >
              <Text
                allowFontScaling={false}
                tone="onAccent"
                style={{ textAlign, fontSize: 25, lineHeight: 25, fontWeight: '900', letterSpacing: -1 }}
              >
                {words}
              </Text>
              <View className="items-center">
                <Art />
              </View>
              <Text
                allowFontScaling={false}
                variant="caption"
                tone="onAccent"
                weight="bold"
                style={{ textAlign, fontSize: 9, letterSpacing: 1 }}
              >
                {foot}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
