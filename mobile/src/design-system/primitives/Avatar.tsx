import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '@/api/serverAddress';
import type { Tone } from '../tokens';
import { Text } from './Text';

const TONES: Tone[] = ['accent', 'info', 'violet', 'warning'];

const initialsOf = (name: string) =>
  name
    .replace(/^the\s+/i, '')
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

/** Decoration only: the name is always written beside it. */
export function Avatar({ name, url, size = 40 }: { name: string; url?: string | null; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border border-line bg-chip"
      style={{ width: size, height: size }}
    >
      <Text
        allowFontScaling={false}
        weight="semibold"
        tone={TONES[name.length % TONES.length]}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
      {url ? (
        <Image
          source={{ uri: serverUrl(url) }}
          recyclingKey={url}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
