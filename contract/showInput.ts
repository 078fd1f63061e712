import * as z from 'zod';
import { ageLimitField, blankAsNull, dayField, httpsUrlField, idField, textField, timeField } from './fields';
import type { FieldErrors } from './errors';
import { genreSchema } from './shows';
import { DAY_MS } from './time';

export const SHOW_LIMITS = {
  shortestTitle: 3,
  title: 80,
  venueName: 120,
  description: 1000,
  price: 60,
  actName: 80,
  acts: 30,
  genres: 3,
  extraImages: 4,
  days: 31,
} as const;

const requiredChoice = (message: string) => z.string(message).trim().min(1, message).max(500, message);

const optionalTimeField = (label: string) =>
  blankAsNull(textField(label, 0, 40)).pipe(timeField(label).nullable());

const actInputSchema = z
  .object({ name: textField('A name on the line-up', 1, SHOW_LIMITS.actName), userId: idField.nullable() })
  .partial()
  .refine((act) => act.name ?? act.userId, 'Each act needs a name or a band account');

const essentialsSchema = z.object({
  title: textField('Title', SHOW_LIMITS.shortestTitle, SHOW_LIMITS.title),
  flyerUrl: requiredChoice('Add a flyer'),
  venueName: textField('Venue name', 1, SHOW_LIMITS.venueName),
  placeId: requiredChoice('Pick the address from the suggestions'),
  startsAt: timeField('Start'),
});

const extrasSchema = z.object({
  endsAt: optionalTimeField('End'),
  doorsAt: optionalTimeField('Doors'),
  ticketUrl: httpsUrlField('Ticket link'),
  description: textField('Description', 0, SHOW_LIMITS.description)
    .nullable()
    .transform((text) => text ?? ''),
  mediaUrls: z
    .array(requiredChoice('Upload the file first'))
    .max(SHOW_LIMITS.extraImages, `Add at most ${SHOW_LIMITS.extraImages} more images, or one video`),
  lineup: z.array(actInputSchema).max(SHOW_LIMITS.acts, `A line-up holds at most ${SHOW_LIMITS.acts} acts`),
  price: blankAsNull(textField('Price', 0, SHOW_LIMITS.price)),
  ageLimit: ageLimitField,
  genres: z.array(genreSchema).max(SHOW_LIMITS.genres, `Choose at most ${SHOW_LIMITS.genres} genres`),
  soldOut: z.boolean('Sold out must be true or false'),
  venueId: idField.nullable(),
});

const showFieldsSchema = essentialsSchema.extend(extrasSchema.partial().shape);
export type ShowFields = z.infer<typeof showFieldsSchema>;

export const newShowSchema = showFieldsSchema.extend({
  /** An RRULE value, such as `FREQ=WEEKLY;COUNT=6`. */
  repeat: textField('Repeat', 1, 200).nullish(),
  /** Nights of the series to leave out. */
  skipNights: z.array(dayField).max(1000, 'Leave out at most 1,000 dates').optional(),
});
export type NewShow = z.infer<typeof newShowSchema>;

export const showEditSchema = showFieldsSchema.partial().extend({
  /** The version that the editor read. A stale one is refused with a 409. */
  version: z.int('Version must be a whole number').optional(),
  /** Named here so that a new rule is refused, where an unknown field would be ignored. */
  repeat: z.null('An edit cannot change how a show repeats. Delete its dates and post it again').optional(),
});
export type ShowEdit = z.infer<typeof showEditSchema>;

/** What is wrong with the order of a show's times, given in milliseconds on any one scale. */
export function timeOrderErrors(start: number, end: number | null, doors: number | null): FieldErrors {
  const errors: FieldErrors = {};
  if (end !== null && end <= start) errors.endsAt = 'End must be later than the start';
  if (end !== null && end - start > SHOW_LIMITS.days * DAY_MS) {
    errors.endsAt = `A show lasts at most ${SHOW_LIMITS.days} days`;
  }
  if (doors !== null && doors > start) errors.doorsAt = 'Doors must open by the start';
  return errors;
}
