import { Text as NativeText, type TextProps } from 'react-native';
import {
  joinClasses,
  TEXT_DEFAULTS,
  TEXT_SIZES,
  TEXT_TONES,
  TEXT_WEIGHTS,
  type TextVariant,
  type TextWeight,
} from '../recipes';
import type { Tone } from '../tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: TextWeight;
}

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { title: 1, sheetTitle: 2, section: 2 };

export function Text({ variant = 'body', tone, weight, className, ...rest }: Props) {
  const defaults = TEXT_DEFAULTS[variant];
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={level ? 1.5 : 2}
      className={joinClasses(
        TEXT_SIZES[variant],
        TEXT_TONES[tone ?? defaults.tone],
        TEXT_WEIGHTS[weight ?? defaults.weight],
        className,
      )}
      {...rest}
    />
  );
}
