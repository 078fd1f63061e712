import { getCalendars } from 'expo-localization';

/** The day on which the reader's week begins, 0 being Sunday. The phone counts from 1, and Monday is its 2. */
export const firstWeekday = (): number => (getCalendars()[0].firstWeekday ?? 2) - 1;
