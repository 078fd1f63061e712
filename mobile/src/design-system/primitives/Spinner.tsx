import { ActivityIndicator } from 'react-native';
import { useToneColour } from '../theme';
import type { Tone } from '../tokens';

export function Spinner({ tone = 'accent', label = 'Loading' }: { tone?: Tone; label?: string }) {
  return <ActivityIndicator aria-label={label} color={useToneColour(tone)} />;
}
