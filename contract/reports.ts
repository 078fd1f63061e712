import * as z from 'zod';
import { profileSchema } from './accounts';
import { idField, textField } from './fields';
import { nextCursorField, pageQuerySchema } from './paging';
import { showSchema } from './shows';

export const MAX_NOTE_LENGTH = 500;

export const REPORT_REASONS = ['spam', 'fake_event', 'offensive', 'wrong_info', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const reasonField = z.enum(REPORT_REASONS, {
  error: ({ input }) => (input == null ? 'Choose a reason' : `Choose from ${REPORT_REASONS.join(', ')}`),
});
const targetTypeField = z.enum(['show', 'user'], 'Choose show or user');
const statusField = z.enum(['open', 'actioned', 'dismissed'], 'Choose open, actioned or dismissed');

export const newReportSchema = z.object({
  targetType: targetTypeField,
  targetId: idField,
  reason: reasonField,
  note: textField('Note', 0, MAX_NOTE_LENGTH).nullish(),
});
export type NewReport = z.infer<typeof newReportSchema>;
export type ReportSubject = Pick<NewReport, 'targetType' | 'targetId'>;

export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: targetTypeField,
  targetId: z.string(),
  reason: reasonField,
  note: z.string(),
  status: statusField,
  createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

const queuedReportSchema = reportSchema.extend({
  /** The reported show, unless it has been deleted. */
  show: showSchema.nullable(),
  /** The reported account, or the one that posted the show, unless it has been deleted. */
  account: profileSchema.nullable(),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

export const queueQuerySchema = pageQuerySchema.extend({ status: statusField.default('open') });
export type QueueQuery = z.infer<typeof queueQuerySchema>;

/** The content that has waited longest comes first, with its reports next to each other. */
export const reportPageSchema = z.object({
  reports: z.array(queuedReportSchema),
  nextCursor: nextCursorField,
});
export type ReportPage = z.infer<typeof reportPageSchema>;
