import type { FieldErrors } from '@contract/errors';

/** An answer other than success, whose message is fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export const invalid = (fields: FieldErrors) =>
  new Refusal(422, 'invalid', Object.values(fields).join('. '), fields);
export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);
export const notFound = (thing: string) => new Refusal(404, 'not_found', `That ${thing} was not found`);
export const conflict = (code: string, message: string) => new Refusal(409, code, message);
