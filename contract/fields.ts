import * as z from 'zod';

// PostgreSQL cannot store a NUL, and UTF-8 cannot carry half of a surrogate pair.
const NOT_TEXT = /[\0\ud800-\udfff]/u;
const ALL_INVISIBLE = /^[\s\p{Cc}\p{Cf}]+$/u;

/** Trimmed text, with messages that name the field by its label. */
export function textField(label: string, min: number, max: number) {
  const missing = `${label} is required`;
  return z
    .string({ error: ({ input }) => (input == null && min > 0 ? missing : `${label} must be text`) })
    .trim()
    .min(min, min === 1 ? missing : `${label} must be at least ${min} characters`)
    .max(max, `${label} must be at most ${max.toLocaleString('en')} characters`)
    .refine((text) => min === 0 || !ALL_INVISIBLE.test(text), missing)
    .refine((text) => !NOT_TEXT.test(text), `${label} holds a character that is not text`);
}

export const MAX_URL_LENGTH = 2000;

const httpsUrl = z.url({ protocol: /^https$/ });
export const isHttpsUrl = (text: string): boolean =>
  /^https:\/\/\S+$/i.test(text) && httpsUrl.safeParse(text).success;

/** A form sends an emptied field as `''`; it is stored as null. */
export const blankAsNull = (field: z.ZodString) => field.nullable().transform((text) => text || null);

export const httpsUrlField = (label: string) =>
  blankAsNull(
    textField(label, 0, MAX_URL_LENGTH).refine(
      (text) => text === '' || isHttpsUrl(text),
      `${label} must be a link that starts with https://`,
    ),
  );

export const idField = textField('An id', 1, 500);
export const idParamsSchema = z.object({ id: idField });

const inThisEra = (time: string) => time >= '1970' && time < '2200';
const ERA_MESSAGE = 'The year must be between 1970 and 2199';

export const dayField = z.iso.date('Use a date such as 2027-03-12').refine(inThisEra, ERA_MESSAGE);
export const clockField = z.iso.time({ precision: -1, error: 'Use a time such as 20:00' });

const timeFormats = [
  z.iso.datetime({ local: true, offset: true }),
  z.iso.datetime({ local: true, offset: true, precision: -1 }),
];

/** An instant if it ends in `Z` or an offset, otherwise a wall time. */
export const timeField = (label: string) =>
  textField(label, 1, 40)
    .refine(
      (time) => timeFormats.some((format) => format.safeParse(time).success),
      `${label} must be a date and time such as 2027-03-12T20:00`,
    )
    .refine(inThisEra, ERA_MESSAGE);

export function numberField(label: string, min: number, max: number) {
  const message = `${label} must be a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

export const latField = numberField('Latitude', -90, 90);
export const lngField = numberField('Longitude', -180, 180);

/** A number in a query string. Plain coercion would read an empty value as 0. */
export const fromQuery = (field: z.ZodNumber) =>
  z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), field);

export const queryFlag = z.stringbool('Use true or false');

/** The youngest age let in: 0 is all ages, and null is not stated. */
export const ageLimitField = numberField('Age limit', 0, 30).int('Age limit must be whole years').nullable();
