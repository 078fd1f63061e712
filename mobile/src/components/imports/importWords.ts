import type { ImportOutcome } from '@contract/imports';
import { type ShowClocks, timeWords } from '@contract/showWords';
import { dayOf } from '@contract/time';
import { READER_LOCALE, readerWallTime, sayDay } from '@/utils/readerWords';

export const sayStartClock = (clocks: ShowClocks): string => timeWords(clocks, READER_LOCALE);

export const sayStart = ({
  startsAtLocal,
  timeTba = false,
}: {
  startsAtLocal: string;
  timeTba?: boolean;
}): string => `${sayDay(dayOf(startsAtLocal))}, ${sayStartClock({ startsAtLocal, timeTba })}`;

export const sayMoment = (instant: string): string =>
  sayStart({ startsAtLocal: readerWallTime(Date.parse(instant)) });

/** Empty when nothing happens. */
export const sayOutcome = ({ created, updated, cancelled }: ImportOutcome): string =>
  Object.entries({ new: created, changed: updated, cancelled })
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${count.toLocaleString('en')} ${word}`)
    .join(', ');
