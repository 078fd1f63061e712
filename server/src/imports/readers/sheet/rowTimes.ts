import { SHOW_LIMITS } from '@contract/showInput';
import { DAY_MS, MINUTE_MS } from '@contract/time';
import { FULL_DAY, clocksInCell, clocksInTitle } from '../clocks';
import type { WrittenClock, WrittenClocks } from '../clocks';
import { listedTimes, midnightOf, spanOnDay, timeToBeAnnounced } from '../times';
import type { Span } from '../times';
import type { ListingTimes } from '../types';
import { offsetMinutes } from '../zoneNames';
import { inOrder } from './dateOrder';
import { inPlainFigures } from './grid';
import { lineOf } from './rows';
import type { ShowRow } from './rows';
import { readWrittenDate } from './writtenDates';

const STAMPED_OFFSET = /(?<=^T[\d:.]{5,15}|:\d\d:[\d.]{2,9} ?)(?:Z|UTC|([+-])(\d\d):?(\d\d)?)$/;
const TIME_AFTER_DATE = /^(?:T|[\s,@(–-]*(?:at |from |um |a las )?)((?:doors\W*)?\d.*)/i;

/** The time that shares a cell with a date. */
function timeBeside(rest = ''): string {
  const time = TIME_AFTER_DATE.exec(rest.replace(STAMPED_OFFSET, ''))?.[1] ?? '';
  // Neither "7 Seconds" nor the second night of "Apr 16, 17" is one.
  return /^\d+ \p{L}{4}/u.test(time) || /^, ?\d\d?$/.test(rest) ? '' : time;
}

const startText = (row: ShowRow) => inPlainFigures(lineOf(row, 'time')) || timeBeside(row.date?.rest);

/** Reads the times of one sheet's rows, which repeat the same few cells. */
export class RowClocks {
  private readonly read = new Map<string, WrittenClocks>();
  private readonly keeps24Hours: boolean;

  constructor(rows: ShowRow[]) {
    const starts = rows.map(startText).filter((text) => !/[ap]\.?m?\b|noon|midday|midnight/i.test(text));
    const loose = starts.flatMap((text) => this.inCell(text).start?.loose ?? []);
    this.keeps24Hours = loose.filter(Boolean).length < loose.length / 2;
  }

  private inCell(text: string): WrittenClocks {
    let clocks = this.read.get(text);
    if (!clocks) {
      // A time column can hold whole dates, as in "2027-03-12 19:00".
      clocks = clocksInCell(
        /\d{4}/.test(text) ? (readWrittenDate(text)?.rest.replace(/^T/, '') ?? text) : text,
      );
      this.read.set(text, clocks);
    }
    return clocks;
  }

  /** On a 24-hour clock 11:00 is the morning, but even there nobody starts a show at 7:30 am. */
  private onSheetClock(clock: WrittenClock | undefined): WrittenClock | undefined {
    const isDawn = clock && clock.minutes >= 5 * 60 && clock.minutes < 9 * 60;
    return clock?.loose && this.keeps24Hours && !isDawn ? { minutes: clock.minutes, loose: false } : clock;
  }

  timesOf(row: ShowRow, midnight: number, title: string, zone: string | undefined): ListingTimes {
    const [main, doors] = [this.inCell(startText(row)), this.inCell(inPlainFigures(lineOf(row, 'doors')))];
    const endDate = readWrittenDate(inPlainFigures(lineOf(row, 'endDate')));
    const clocks = {
      start: this.onSheetClock(main.start ?? (doors.doors && doors.start)),
      doors: doors.doors ?? doors.start ?? main.doors,
      end: this.inCell(inPlainFigures(lineOf(row, 'endTime')) || timeBeside(endDate?.rest)).start ?? main.end,
    };
    // Midnight to midnight, or to 23:59, is how a calendar program exports an all-day entry.
    const isAllDay = clocks.start?.minutes === 0 && clocks.end && (clocks.end.minutes + 1) % FULL_DAY <= 1;
    const span = isAllDay ? undefined : spanOnDay(midnight, clocks, title);
    if (!span) {
      const titled = spanOnDay(midnight, clocksInTitle(title), title);
      return titled ? listedTimes(titled, undefined, true) : timeToBeAnnounced(midnight);
    }
    if (endDate && span.end !== undefined) {
      const year = endDate.year ?? new Date(midnight).getUTCFullYear();
      const lastDay = Math.min(
        ...[inOrder(endDate, 'dayFirst'), inOrder(endDate, 'monthFirst')]
          .flatMap(({ month, day }) => midnightOf(year, month, day) ?? [])
          .filter((day) => day >= midnight),
      );
      if (lastDay - midnight <= SHOW_LIMITS.days * DAY_MS)
        span.end = Math.max(span.end, lastDay + (span.end % DAY_MS));
    }
    const offset = lineOf(row, 'time') ? null : STAMPED_OFFSET.exec(row.date?.rest ?? '');
    if (!offset) return listedTimes(span, zone, false);
    return listedTimes(
      shifted(span, -offsetMinutes(offset[1], offset[2], offset[3]) * MINUTE_MS),
      'UTC',
      false,
    );
  }
}

const shifted = ({ start, end, doors }: Span, ms: number): Span => ({
  start: start + ms,
  end: end && end + ms,
  doors: doors && doors + ms,
});
