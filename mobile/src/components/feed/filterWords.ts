import { MAX_COUNTED } from '@contract/feed';
import { countWords } from '@contract/showWords';

export const DATE_CHOICES = [
  { value: 'any', label: 'Any date' },
  { value: 'tonight', label: 'Tonight' },
  { value: 'weekend', label: 'This weekend' },
  { value: 'week', label: 'Next 7 days' },
] as const;

export const NO_MATCHES = 'No shows match — widen distance or dates.';

export const sayMatches = (count: number): string =>
  count > MAX_COUNTED ? `${MAX_COUNTED.toLocaleString('en')}+ shows` : countWords(count, 'show');
