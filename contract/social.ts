import * as z from 'zod';
import { personSchema, profileSchema } from './accounts';
import { textField } from './fields';
import { nextCursorField, pageQuerySchema } from './paging';
import { showSchema } from './shows';
import type { Show } from './shows';
import { MINUTE_MS } from './time';

export const MAX_FOLLOWED = 2000;
/** iOS keeps no more than 64 scheduled notifications. */
export const MAX_REMINDERS = 60;

export const rsvpStateSchema = z.object({ going: z.boolean(), rsvpCount: z.number() });
export type RsvpState = z.infer<typeof rsvpStateSchema>;
export const saveStateSchema = z.object({ saved: z.boolean() });
export type SaveState = z.infer<typeof saveStateSchema>;
export const followStateSchema = z.object({ following: z.boolean() });

export const followedIdsSchema = z.object({ ids: z.array(z.string()) });
export type FollowedIds = z.infer<typeof followedIdsSchema>;

export const attendeePageSchema = z.object({ users: z.array(personSchema), nextCursor: nextCursorField });
export type AttendeePage = z.infer<typeof attendeePageSchema>;

export const accountSearchSchema = z.object({
  q: textField('Search', 1, 200),
  accountType: z.enum(['band', 'venue'], 'Choose band or venue').optional(),
  limit: pageQuerySchema.shape.limit,
});
export type AccountSearch = z.infer<typeof accountSearchSchema>;
export const accountListSchema = z.object({ users: z.array(profileSchema) });
export type AccountList = z.infer<typeof accountListSchema>;

export const SHOW_TABS = ['posted', 'liked', 'attending'] as const;
const showTabSchema = z.enum(SHOW_TABS, 'Choose posted, liked or attending');
export type ShowTab = z.infer<typeof showTabSchema>;

export const tabQuerySchema = pageQuerySchema.extend({ tab: showTabSchema.default('posted') });
export type TabQuery = z.infer<typeof tabQuerySchema>;

export const profileDetailSchema = profileSchema.extend({
  /** Each stops one past `MAX_COUNTED`. */
  counts: z.record(showTabSchema, z.number()),
  following: z.boolean(),
  /** Only the account itself and moderators can read a hidden profile. */
  hidden: z.boolean(),
});
export type ProfileDetail = z.infer<typeof profileDetailSchema>;

export const reminderListSchema = z.object({ shows: z.array(showSchema) });
export type ReminderList = z.infer<typeof reminderListSchema>;

/** When a show's reminder fires, or undefined if that time has passed or the show is off. */
export function reminderTime(
  show: Pick<Show, 'status' | 'startsAt'>,
  leadMinutes: number,
  now: number,
): number | undefined {
  const at = Date.parse(show.startsAt) - leadMinutes * MINUTE_MS;
  return show.status === 'active' && at > now ? at : undefined;
}
