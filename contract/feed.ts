import * as z from 'zod';
import {
  dayField,
  fromQuery,
  latField,
  lngField,
  numberField,
  queryFlag,
  textField,
  timeField,
} from './fields';
import { DATE_PRESETS } from './nights';
import { nextCursorField, pageQuerySchema } from './paging';
import { genreSchema, showSchema } from './shows';

export const DISTANCE_KM = { min: 1, max: 200, usual: 25 } as const;

/** Counting stops one past this; the app shows such a count as "1,000+". */
export const MAX_COUNTED = 1000;

export const areaQuerySchema = z.object({
  lat: fromQuery(latField),
  lng: fromQuery(lngField),
  km: fromQuery(numberField('Distance in km', DISTANCE_KM.min, DISTANCE_KM.max)).default(DISTANCE_KM.usual),
});

/** A date stands for that whole night in the origin's zone. */
const rangeEnd = (label: string) =>
  z.union([dayField, timeField(label)], `${label} must be a date such as 2027-03-12, or a date and time`);

const commaList = z.string().transform((list) => list.split(','));

export const feedFiltersSchema = areaQuerySchema.extend(
  z
    .object({
      when: z.enum(DATE_PRESETS, 'Choose tonight, weekend or week'),
      from: rangeEnd('From'),
      to: rangeEnd('To'),
      q: textField('Search', 0, 200),
      free: queryFlag,
      allAges: queryFlag,
      following: queryFlag,
      /** Shows in any of these genres: `jazz,blues`. */
      genres: commaList.pipe(z.array(genreSchema)),
    })
    .partial().shape,
);
export type FeedFilters = z.infer<typeof feedFiltersSchema>;

export const feedQuerySchema = feedFiltersSchema.extend({
  ...pageQuerySchema.shape,
  /** Only the shows under one pin: its `lat,lng`. */
  at: commaList
    .transform((parts) => parts.map(Number.parseFloat))
    .pipe(z.tuple([latField, lngField], 'Give the pin as lat,lng'))
    .optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

/** The date filter as the server reckoned it, so that the app needs no zone data. */
const feedWindowSchema = z.object({
  /** Null when the range has begun, so that it holds the shows that are on now. */
  from: z.string().nullable(),
  before: z.string().nullable(),
  timeZone: z.string(),
  tonight: z.string(),
  /** After this instant the window is out of date. */
  tonightEndsAt: z.string(),
});
export type FeedWindow = z.infer<typeof feedWindowSchema>;

const feedShowSchema = showSchema.extend({ distanceKm: z.number() });
export type FeedShow = z.infer<typeof feedShowSchema>;

export const feedPageSchema = z.object({
  shows: z.array(feedShowSchema),
  nextCursor: nextCursorField,
  lastEventId: z.string(),
  window: feedWindowSchema,
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const matchCountSchema = z.object({ count: z.number() });
export type MatchCount = z.infer<typeof matchCountSchema>;

const wideningSchema = matchCountSchema.extend({
  km: z.number(),
  dates: z.enum(['same', 'week', 'any']),
});
export type Widening = z.infer<typeof wideningSchema>;
export const wideningAnswerSchema = z.object({ widening: wideningSchema.nullable() });

const pinSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  firstStartsAt: z.string(),
});
export type Pin = z.infer<typeof pinSchema>;
export const pinsSchema = z.object({ pins: z.array(pinSchema) });
