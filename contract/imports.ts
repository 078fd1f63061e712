import * as z from 'zod';
import { MAX_URL_LENGTH, clockField, dayField, idField, isHttpsUrl, textField, timeField } from './fields';
import { columnMappingSchema, dateOrderSchema, dateQuestionSchema, sheetColumnSchema } from './sheets';
import { newShowSchema } from './showInput';

const offerSchema = z.enum(['create', 'update', 'cancel']);
/** What applying a row does. */
export type Offer = z.infer<typeof offerSchema>;

const importRowSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Null while the row has no date or no place. */
  startsAt: z.string().nullable(),
  startsAtLocal: z.string().nullable(),
  /** The file's own start had no time of day. */
  timeAssumed: z.boolean(),
  timeTba: z.boolean(),
  cancelled: z.boolean(),
  soldOut: z.boolean(),
  action: z.enum([...offerSchema.options, 'unchanged', 'skip']),
  /** Why the row is skipped. */
  problem: z.string().nullable(),
  /** Given on each row that the owner may tick or leave out. */
  offer: offerSchema.optional(),
  /** The correction without which the row cannot be applied. */
  needs: z.enum(['date', 'place']).optional(),
  seriesId: z.string().optional(),
  venueName: z.string(),
  /** Left out where the row has no place, or is at the owner's own. */
  address: z.string().optional(),
  town: z.string().optional(),
  approximate: z.boolean().optional(),
  /** The place as the file words it. */
  listedPlace: z.string().optional(),
  /** The show that the row would change, as it is now. */
  was: z.object({ title: z.string(), startsAtLocal: z.string(), timeTba: z.boolean() }).optional(),
  changes: z.array(z.string()).optional(),
  /** The title of a listed show that may be the same gig. */
  looksLike: z.string().optional(),
  notes: z.array(z.string()),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** A show from an earlier import that this file no longer announces. */
const missingShowSchema = z.object({
  showId: z.string(),
  title: z.string(),
  startsAtLocal: z.string(),
  timeTba: z.boolean(),
  rsvpCount: z.number(),
  reason: z.string(),
});
export type MissingShow = z.infer<typeof missingShowSchema>;

export const importOutcomeSchema = z.object({
  created: z.number(),
  updated: z.number(),
  cancelled: z.number(),
});
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

const importStatusSchema = z.enum(['preview', 'applied', 'undone']);
export type ImportStatus = z.infer<typeof importStatusSchema>;

export const importPreviewSchema = z.object({
  id: z.string(),
  name: z.string(),
  isLinked: z.boolean(),
  rows: z.array(importRowSchema),
  missing: z.array(missingShowSchema),
  /** How many entries lie before or after the window. */
  outsideWindow: z.number(),
  columns: z.array(sheetColumnSchema),
  dateQuestion: dateQuestionSchema.nullable(),
  dateOrder: dateOrderSchema.nullable(),
  startTime: z.string().nullable(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const importSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  status: importStatusSchema,
  outcome: importOutcomeSchema.nullable(),
  createdAt: z.string(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;
export const importListSchema = z.object({ imports: z.array(importSummarySchema) });

export const importProgressSchema = z.object({ fraction: z.number() });
export type ImportProgress = z.infer<typeof importProgressSchema>;

export const undoOutcomeSchema = z.object({ deleted: z.number(), kept: z.number() });
export type UndoOutcome = z.infer<typeof undoOutcomeSchema>;

const edgeField = (label: string) =>
  z.union(
    [dayField.transform((day) => `${day}T00:00`), timeField(label)],
    `${label} must be a date, or a date and time`,
  );

export const importWindowSchema = z.object({ from: edgeField('From'), to: edgeField('To') }).partial();
export type ImportWindow = z.infer<typeof importWindowSchema>;

// Not trimmed, since a row can begin with an empty cell.
export const pastedRowsSchema = z.object({
  text: z.string('Paste some rows').regex(/\S/, 'Paste some rows'),
});
export type PastedRows = z.infer<typeof pastedRowsSchema>;

const rowIdField = z.string('Name each row by its id');

export const correctionSchema = z.object({
  rowId: rowIdField,
  title: newShowSchema.shape.title.optional(),
  night: dayField.optional(),
  /** Null is Time TBA. */
  clock: clockField.nullable().optional(),
  venueName: newShowSchema.shape.venueName.optional(),
  placeId: idField.optional(),
  /** The row is a show of its own, not a change to the one that it was matched with. */
  isSeparate: z.boolean('Use true or false').optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

const amendmentsSchema = z
  .object({
    corrections: z.array(correctionSchema, 'Corrections must be a list'),
    /** The start of every row that would read Time TBA. */
    startTime: clockField.nullable(),
  })
  .partial();
export type Amendments = z.infer<typeof amendmentsSchema>;

export const previewChangesSchema = amendmentsSchema.extend({
  mapping: columnMappingSchema.optional(),
  dateOrder: dateOrderSchema.optional(),
});
export type PreviewChanges = z.infer<typeof previewChangesSchema>;

// Strict, since a misspelt `leaveOut` would otherwise publish the very rows that it names.
export const applyChoicesSchema = z.strictObject({
  ...amendmentsSchema.shape,
  leaveOut: z.array(rowIdField, 'List the ids of the rows to leave out').optional(),
  /** Skipped rows that have an `offer`. */
  include: z.array(rowIdField, 'List the ids of the rows to include').optional(),
  /** The ids of those missing shows that are to be cancelled. */
  cancelMissing: z.array(idField, 'List the ids of the shows to cancel').optional(),
});
export type ApplyChoices = z.infer<typeof applyChoicesSchema>;

export const newLinkSchema = z.object({
  url: textField('Calendar address', 1, MAX_URL_LENGTH)
    .transform((url) => url.replace(/^webcals?:/i, 'https:'))
    .refine(isHttpsUrl, 'The address must start with https:// or webcal://'),
});
export type NewLink = z.infer<typeof newLinkSchema>;

export const linkChangesSchema = z.object({ publishesNew: z.boolean('Use true or false') });
export type LinkChanges = z.infer<typeof linkChangesSchema>;

const waitingSchema = z.object({ fresh: z.number(), missing: z.number(), unfit: z.number() });
/** New entries, shows gone from the calendar, and entries that lack a date or a place. */
export type Waiting = z.infer<typeof waitingSchema>;

const calendarLinkSchema = linkChangesSchema.extend({
  /** The rest of the address is a secret, and never leaves the server. */
  host: z.string(),
  /** Checks begin once the owner has applied a preview. */
  isActive: z.boolean(),
  checkedAt: z.string(),
  failure: z.string().nullable(),
  waiting: waitingSchema,
});
export type CalendarLink = z.infer<typeof calendarLinkSchema>;

export const linkAnswerSchema = z.object({ link: calendarLinkSchema.nullable() });
export type LinkAnswer = z.infer<typeof linkAnswerSchema>;
