import * as z from 'zod';
import { personSchema } from './accounts';
import { dayField, idField, timeField } from './fields';
import { newShowSchema } from './showInput';
import type { ShowEdit } from './showInput';
import { hostOf, showSchema, taggedBandIds } from './shows';
import type { Show } from './shows';
import { shiftDay } from './time';
import type { Day } from './time';

/** `2027-03`. */
export type Month = string;

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;

export function shiftMonth(month: Month, months: number): Month {
  const first = new Date(firstDayOf(month));
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export const lastDayOf = (month: Month): Day => shiftDay(firstDayOf(shiftMonth(month, 1)), -1);

const MONTH_MESSAGE = 'Use a month such as 2027-03';

export const calendarQuerySchema = z.object({
  /** Left out, it is the month of tonight at the venue. */
  month: z
    .string(MONTH_MESSAGE)
    .refine((month) => dayField.safeParse(firstDayOf(month)).success, MONTH_MESSAGE)
    .optional(),
});

export const calendarMonthSchema = z.object({
  month: z.string(),
  /** That of the account's address, or else of its latest show, or else UTC. */
  timeZone: z.string(),
  /** How far that zone's clocks are ahead of UTC now. Null for an account with no address and no show. */
  utcOffsetMinutes: z.number().nullable(),
  shows: z.array(showSchema),
});
export type CalendarMonth = z.infer<typeof calendarMonthSchema>;

type Linked = Pick<Show, 'ownerId' | 'venueId' | 'venueAccepted' | 'lineup'>;

/** A `host` has the show on its calendar; an `asked` venue has yet to answer. */
export function roleIn(show: Linked, userId: string): 'owner' | 'host' | 'asked' | 'tagged' | undefined {
  if (show.ownerId === userId) return 'owner';
  if (show.venueId === userId) return hostOf(show) ? 'host' : 'asked';
  return taggedBandIds(show).includes(userId) ? 'tagged' : undefined;
}

/** All that a venue may send in an edit of a show that it hosts but did not post. */
export const HOST_EDITS: readonly string[] = [
  'startsAt',
  'endsAt',
  'doorsAt',
  'soldOut',
  'version',
] satisfies (keyof ShowEdit)[];

export const moveSchema = z.object({ night: dayField });

export const clashQuerySchema = z.object({
  placeId: idField,
  startsAt: timeField('Start'),
  endsAt: timeField('End').optional(),
  venueId: idField.optional(),
  repeat: newShowSchema.shape.repeat,
  /** The show that is being edited or moved. */
  exceptId: idField.optional(),
});
export type ClashQuery = z.infer<typeof clashQuerySchema>;

export const clashesSchema = z.object({
  /** Shows at the same time on the poster's calendar or the venue's, on any date of a series. */
  overlaps: z.array(showSchema),
  /** Shows at the same place on the first night. */
  sameGigs: z.array(showSchema),
});
export type Clashes = z.infer<typeof clashesSchema>;

const joinRequestSchema = z.object({
  /** To put the sender's show on my calendar, or the sender on my show's line-up. */
  kind: z.enum(['calendar', 'lineup']),
  from: personSchema,
  /** Of a series, the first date that waits. */
  show: showSchema,
  dates: z.number(),
  /** The titles that my calendar already has on that night, or on any night of a series. */
  alsoThatNight: z.array(z.string()),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

/** The soonest first. `count` also covers those that the list has no room for. */
export const joinRequestsSchema = z.object({ requests: z.array(joinRequestSchema), count: z.number() });
export type JoinRequests = z.infer<typeof joinRequestsSchema>;
