import * as z from 'zod';
import { profileSchema } from './accounts';
import { mediaSchema } from './media';
import { phaseOf } from './nights';
import { nextCursorField } from './paging';

// prettier-ignore
export const GENRES = [
  'rock', 'indie', 'punk', 'metal', 'pop', 'hip-hop', 'electronic', 'jazz', 'blues',
  'soul', 'folk', 'country', 'reggae', 'latin', 'world', 'classical', 'experimental', 'covers',
] as const;
export const genreSchema = z.enum(GENRES, `Choose from ${GENRES.join(', ')}`);
export type Genre = z.infer<typeof genreSchema>;

/** One name on the bill; `userId` is set when it is a tagged band account. */
const actSchema = z.object({ name: z.string(), userId: z.string().nullable() });
export type Act = z.infer<typeof actSchema>;

export const showSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  description: z.string(),
  flyerUrl: z.string(),
  flyer: mediaSchema,
  media: z.array(mediaSchema),
  lineup: z.array(actSchema),
  venueName: z.string(),
  /** The venue account that hosts the show, or has been asked to. */
  venueId: z.string().nullable(),
  venueAccepted: z.boolean(),
  placeId: z.string(),
  address: z.string(),
  town: z.string(),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean(),
  timeZone: z.string(),
  startsAt: z.string(),
  startsAtLocal: z.string(),
  endsAt: z.string().nullable(),
  endsAtLocal: z.string().nullable(),
  doorsAtLocal: z.string().nullable(),
  night: z.string(),
  timeTba: z.boolean(),
  ticketUrl: z.string().nullable(),
  price: z.string().nullable(),
  ageLimit: z.number().nullable(),
  genres: z.array(genreSchema),
  soldOut: z.boolean(),
  status: z.enum(['active', 'cancelled', 'hidden']),
  seriesId: z.string().nullable(),
  /** Rises with every change but an RSVP. */
  version: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
  rsvpCount: z.number(),
});
export type Show = z.infer<typeof showSchema>;

export const showPageSchema = z.object({ shows: z.array(showSchema), nextCursor: nextCursorField });
export type ShowPage = z.infer<typeof showPageSchema>;

export const showDetailSchema = showSchema.extend({
  /** Null once the owner's account is deleted. */
  owner: profileSchema.nullable(),
  /** The venue account, once it has the show on its calendar. */
  venue: profileSchema.nullable(),
  bands: z.array(profileSchema),
  going: z.boolean(),
  saved: z.boolean(),
});
export type ShowDetail = z.infer<typeof showDetailSchema>;

/** The account on whose calendar a show sits, if any. */
export const hostOf = (show: Pick<Show, 'venueId' | 'venueAccepted'>): string | null =>
  show.venueAccepted ? show.venueId : null;

export const taggedBandIds = ({ lineup }: Pick<Show, 'lineup'>): string[] =>
  lineup.flatMap((act) => act.userId ?? []);

/** Only such a show sells tickets, takes RSVPs and has reminders. */
export const isGoingAhead = (show: Pick<Show, 'status' | 'startsAt' | 'endsAt'>, now: number): boolean =>
  show.status === 'active' && phaseOf(show, now) !== 'past';

export const FREE_PRICE = 'Free';

/** "Free entry" and "$0" are free; "Free before 9, $5 after" is not. */
export const isFree = (price: string | null): boolean =>
  price !== null && !/[1-9]/.test(price) && /^(free\b|no cover\b|\W?0)/i.test(price);
