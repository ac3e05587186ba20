import type { FastifyRequest } from 'fastify';
import { hash } from 'node:crypto';
import { z } from 'zod';

import { IDEMPOTENCY_KEY_HEADER } from '@common/api/headers';
import type { IdempotentRequest } from '@server/ledger/idempotent-write';

const KEY_MESSAGE = 'Send an Idempotency-Key header of 8 to 128 letters, digits or dashes.';

export const idempotencyHeadersSchema = z.looseObject({
  [IDEMPOTENCY_KEY_HEADER]: z.string(KEY_MESSAGE).regex(/^[\w.:-]{8,128}$/, KEY_MESSAGE),
});

export function readIdempotency(request: FastifyRequest): IdempotentRequest['idempotency'] {
  const key = String(request.headers[IDEMPOTENCY_KEY_HEADER]);
  // A retry that was signed again is the same request.
  const body = { ...(request.body as object), authorization: undefined };
  return { key, requestHash: hash('sha256', JSON.stringify([request.method, request.url, body])) };
}
