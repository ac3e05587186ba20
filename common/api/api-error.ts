export const ERROR_STATUSES = {
  invalid: 400,
  unauthenticated: 401,
  passkey_required: 403,
  unverified: 403,
  not_found: 404,
  conflict: 409,
  quote_expired: 409,
  stale_price: 409,
  too_large: 413,
  insufficient: 422,
  below_minimum: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** `message` is shown to the user. `field` is the path of the input that caused the error. */
export type ErrorBody = { code: ErrorCode; message: string; field?: string };

/** A refusal: thrown by the server's services, and rethrown by the client from the response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
