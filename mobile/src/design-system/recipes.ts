import type { Tone } from './tokens';

export const joinClasses = (...classes: (string | false | null | undefined)[]): string =>
  classes.filter(Boolean).join(' ');

export const TEXT_SIZES = {
  title: 'text-[30px] leading-9 tracking-tight',
  sheetTitle: 'text-[22px] leading-7',
  section: 'text-[20px] leading-7',
  cardTitle: 'text-[18px] leading-6',
  row: 'text-[15px] leading-5',
  body: 'text-[14px] leading-6',
  label: 'text-[13px] leading-[18px]',
  caption: 'text-[12px] leading-4',
};
export type TextVariant = keyof typeof TEXT_SIZES;

export const TEXT_WEIGHTS = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};
export type TextWeight = keyof typeof TEXT_WEIGHTS;

export const TEXT_TONES: Record<Tone, string> = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  muted: 'text-muted',
  accent: 'text-accent-ink',
  onAccent: 'text-on-accent',
  info: 'text-info',
  warning: 'text-warning',
  danger: 'text-danger',
  violet: 'text-violet',
};

export const TEXT_DEFAULTS: Record<TextVariant, { tone: Tone; weight: TextWeight }> = {
  title: { tone: 'ink', weight: 'semibold' },
  sheetTitle: { tone: 'ink', weight: 'semibold' },
  section: { tone: 'accent', weight: 'semibold' },
  cardTitle: { tone: 'ink', weight: 'semibold' },
  row: { tone: 'ink', weight: 'medium' },
  body: { tone: 'secondary', weight: 'regular' },
  label: { tone: 'secondary', weight: 'medium' },
  caption: { tone: 'muted', weight: 'regular' },
};

export const TONE_BORDERS: Record<Tone, string> = {
  ink: 'border-outline',
  secondary: 'border-outline',
  muted: 'border-line',
  accent: 'border-accent-ink/60',
  onAccent: 'border-accent-ink',
  info: 'border-info/60',
  warning: 'border-warning/60',
  danger: 'border-danger/60',
  violet: 'border-violet/60',
};

export const PRESSED = 'active:opacity-60';
/** The outline matches the fill in the dark, and sets it off from the page in the light. */
export const ACCENT_FILL = 'border border-accent-ink bg-accent';
export const CHIP_FILL = 'border border-transparent bg-chip';
export const FLOATING_PANEL = 'rounded-panel border border-line bg-raised';
export const INPUT_TEXT = 'min-w-0 flex-1 text-[16px] text-ink web:outline-none';

/** The box of a text field, and of anything that stands in a form as one. */
export const inputBox = ({ isFocused = false, hasError = false } = {}): string =>
  joinClasses(
    'min-h-[54px] flex-row items-center gap-2 rounded-control border bg-raised px-4',
    hasError ? 'border-danger' : isFocused ? 'border-accent-ink' : 'border-outline',
  );
