import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { ApiError, ERROR_STATUSES, type ErrorBody } from '@common/api/api-error';
import { MAX_JSON_BODY_BYTES } from '@common/api/limits';

/** Where a request body carries its passkey assertion. */
const ASSERTION_PATHS = ['/assertion', '/authorization', '/authorization/assertion'];

function describeError(error: FastifyError | ApiError): ErrorBody {
  if (error instanceof ApiError)
    return { code: error.code, message: error.message, field: error.field };

  const status = error.statusCode ?? ERROR_STATUSES.internal;
  const [issue] = hasZodFastifySchemaValidationErrors(error) ? error.validation : [];
  if (issue && ASSERTION_PATHS.includes(issue.instancePath))
    return { code: 'passkey_required', message: 'Passkey required' };
  if (issue?.message) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return { code: 'invalid', message: issue.message, field: field || undefined };
  }
  if (status === ERROR_STATUSES.too_large) {
    return {
      code: 'too_large',
      message: `A request can hold at most ${MAX_JSON_BODY_BYTES} bytes.`,
    };
  }
  if (status === ERROR_STATUSES.rate_limited) {
    return { code: 'rate_limited', message: 'Too many requests. Try again in a minute.' };
  }
  if (status < ERROR_STATUSES.internal) {
    return {
      code: 'invalid',
      message: 'The request could not be read. Check its address, and send its body as valid JSON.',
    };
  }
  return { code: 'internal', message: 'Something went wrong on our side. Try again.' };
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = describeError(error);
  if (body.code === 'internal') request.log.error({ err: error }, 'Request failed');
  void reply.code(ERROR_STATUSES[body.code]).send(body);
}
