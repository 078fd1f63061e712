import { DAY_MS, isoOf } from '@contract/time';
import { RRuleTemporal } from 'rrule-temporal';
import { FileRefusal } from '../refusal';
import { quoted } from '../text';
import type { CalendarEvent } from './events';
import { onClockOf, readStamp } from './stamps';
import type { CalendarZones, Stamp } from './stamps';

/** The stretch of wall time to expand over, and the moment (by `performance.now`) at which to give up. */
export interface Reach {
  from: number;
  to: number;
  deadline: number;
}

// Enough for a counted daily rule that began fifty years ago.
const MOST_STEPS = 20_000;

function endless(event: CalendarEvent): FileRefusal {
  return new FileRefusal(
    'endless_rule',
    `The repeat rule of ${quoted(event.summary())} gives too many dates to list. End it sooner, or repeat it less often.`,
  );
}

/** A rule's dates in wall time, or nothing if it cannot be read. Wall time is expanded as UTC, which never shifts. */
export function expandRule(
  rule: string,
  event: CalendarEvent,
  start: Stamp,
  reach: Reach,
  zones: CalendarZones,
): number[] | undefined {
  const parts = rule
    .toUpperCase()
    .replace(/\s/g, '')
    .split(';')
    .filter((part) => /^(?!X-).+=./.test(part));
  const untilPart = parts.find((part) => part.startsWith('UNTIL='));
  const until = untilPart && readStamp(untilPart.slice('UNTIL='.length), undefined, zones);
  if (untilPart && !until) return undefined;
  const last = until ? Math.min(reach.to, lastMoment(until, start, zones)) : reach.to;
  if (last < Math.max(reach.from, start.wall)) return [];
  if (performance.now() > reach.deadline) throw endless(event);
  const pattern = parts.filter((part) => part !== untilPart && !/^COUNT=(?:0|-1)$/.test(part)).join(';');
  if (!until && /^(?!.*COUNT=).*FREQ=(?:HOUR|MINUTE|SECOND)LY/.test(pattern)) throw endless(event);
  try {
    return new RRuleTemporal({
      rruleString: `DTSTART:${isoOf(start.wall).replace(/[-:]|\.\d+/g, '')}\nRRULE:${pattern}`,
      maxIterations: MOST_STEPS,
      maxCandidateEvaluations: 5 * MOST_STEPS,
    })
      .between(new Date(reach.from), new Date(last), true)
      .map((date) => date.epochMilliseconds);
  } catch (error) {
    if (error instanceof Error && error.message.includes('exceeded')) throw endless(event);
    return undefined;
  }
}

function lastMoment(until: Stamp, start: Stamp, zones: CalendarZones): number {
  if (until.isDate) return until.wall + DAY_MS - 1;
  return start.isDate && until.wall % DAY_MS === 0 ? until.wall : onClockOf(start, until, zones);
}
