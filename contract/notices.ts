import * as z from 'zod';

export const NOTICES_LISTED = 100;

const noticeSchema = z.object({
  id: z.string(),
  showId: z.string(),
  showTitle: z.string(),
  /** A `request` waits for the reader's answer; any other notice is news of the show. */
  kind: z.enum(['news', 'request']),
  message: z.string(),
  createdAt: z.string(),
  seen: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** Newest first. */
export const noticeListSchema = z.object({ notices: z.array(noticeSchema) });

export const seenNoticesSchema = z.object({
  ids: z
    .array(z.string().regex(/^\d{1,15}$/, 'That is not the id of a notice'))
    .min(1)
    .max(NOTICES_LISTED),
});
