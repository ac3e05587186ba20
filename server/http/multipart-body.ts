import multipart from '@fastify/multipart';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '@common/api/api-error';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES } from '@common/api/limits';

const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 2, fields: 8, fieldSize: 2048 };

async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const parts = new Map<string, unknown>();
  let fieldName: string | undefined;
  try {
    for await (const part of request.parts()) {
      fieldName = part.fieldname;
      parts.set(
        fieldName,
        part.type === 'file' ? new Blob([new Uint8Array(await part.toBuffer())]) : part.value,
      );
    }
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new ApiError(
        'too_large',
        `Use a photo of at most ${MAX_UPLOAD_MEGABYTES} MB.`,
        fieldName,
      );
    }
    throw new ApiError(
      'invalid',
      `Send multipart/form-data with at most ${LIMITS.files} files and ${LIMITS.fields} fields.`,
    );
  }
  return Object.fromEntries(parts);
}

/** Makes the routes of `scope` validate a multipart form as their body, with each file as a `Blob`. */
export async function registerMultipartBody(scope: FastifyInstance): Promise<void> {
  await scope.register(multipart, { limits: LIMITS });
  scope.addHook('preValidation', async (request) => {
    request.body = await readParts(request);
  });
}
