import { refusals, type ErrorReply } from '@himma/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { isOutage } from '../db/connect';
import { Refusal, invalid } from './refusal';

const UNKNOWN_REFERENCE = /_(category_id|(?:cash_)?governorate_code)_fkey$/;
// The form parser gives its errors no status.
const BROKEN_UPLOAD = /multipart|Premature close/i;

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    const fields = error.validation
      .toReversed()
      .map(issue => [
        issue.instancePath.split('/')[1] || error.validationContext,
        issue.message,
      ]);
    return new Refusal('invalid_input', undefined, Object.fromEntries(fields));
  }
  const unknown =
    error instanceof pg.DatabaseError &&
    UNKNOWN_REFERENCE.exec(error.constraint ?? '');
  if (unknown) {
    return invalid(unknown[1]);
  }
  if (error.statusCode === 413) {
    return new Refusal(
      error.code === 'FST_REQ_FILE_TOO_LARGE' ? 'photo_too_large' : 'too_large',
    );
  }
  if ((error.statusCode ?? 500) < 500 || BROKEN_UPLOAD.test(error.message)) {
    return new Refusal('invalid_input');
  }
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_error');
}

/** Answers every failure in the API's one error shape. */
export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = asRefusal(error);
  const { code, message, fields, details } = refusal;
  const [status] = refusals[code];
  if (status >= 500 && refusal !== error) {
    request.log.error({ err: error }, 'request failed');
  }
  if (details?.retry_after) {
    reply.header('retry-after', details.retry_after);
  }
  reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message, fields, details } } satisfies ErrorReply);
}
