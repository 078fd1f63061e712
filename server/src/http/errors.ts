import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorBody, FieldErrors } from '@contract/errors';
import { describeOutage } from '../db/outage';
import { Refusal, conflict, invalid } from './failure';

const FOREIGN_KEY_CODES = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];

function fieldErrorsOf({ validation = [], validationContext = 'body' }: FastifyError): FieldErrors {
  const fields: FieldErrors = {};
  for (const { instancePath, message = 'This is not valid' } of validation) {
    fields[instancePath.split('/')[1] || validationContext] ??= message;
  }
  return fields;
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalid(fieldErrorsOf(error));
  if (error.statusCode === 400) return invalid({ body: error.message });
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'refused', error.message);
  if (FOREIGN_KEY_CODES.includes(error.code))
    return conflict('gone', 'Something that this needs has just been deleted');

  const outage = describeOutage(error);
  if (outage) return new Refusal(503, 'unavailable', outage);
  return new Refusal(500, 'internal', 'Something went wrong on the server');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields } = refusalFor(error);
  if (status >= 500) request.log.error({ err: error }, message);
  const body: ErrorBody = { error: { code, message, fields } };
  void reply.code(status).type('application/json').header('cache-control', 'no-store').send(body);
}
