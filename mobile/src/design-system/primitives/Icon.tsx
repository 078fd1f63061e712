// The package's index would ship the fonts of all its icon sets.
import Feather from '@expo/vector-icons/Feather';
import { useToneColour } from '../theme';
import type { Tone } from '../tokens';

export type IconName = keyof typeof Feather.glyphMap;

/** Decoration only: the control around an icon carries the label. */
export function Icon({ name, size = 20, tone = 'ink' }: { name: IconName; size?: number; tone?: Tone }) {
  return <Feather aria-hidden name={name} size={size} color={useToneColour(tone)} />;
}
