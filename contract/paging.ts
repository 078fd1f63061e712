import * as z from 'zod';
import { fromQuery, numberField, textField } from './fields';

export const PAGE_SIZE = 20;

export const pageQuerySchema = z.object({
  cursor: textField('Cursor', 1, 500).optional(),
  limit: fromQuery(numberField('Limit', 1, 100).int('Limit must be a whole number')).default(PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const nextCursorField = z.string().nullable();
