import * as z from 'zod';
import { numberField } from './fields';
import { newShowSchema } from './showInput';

/** How many designs a title can be set in. */
export const LETTERED_LOOKS = 24;

export const letteringSchema = z.object({
  title: newShowSchema.shape.title,
  look: numberField('Look', 0, LETTERED_LOOKS - 1)
    .int('Look must be a whole number')
    .default(0),
});
export type Lettering = z.infer<typeof letteringSchema>;
