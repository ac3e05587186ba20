import { ApiError, type ErrorCode } from '@common/api/api-error';

import { ConnectionError } from './backend';

/** A write was sent and no response came back, so it may have been applied. */
export class UnconfirmedWriteError extends Error {
  override readonly name = 'UnconfirmedWriteError';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns whether the same request may succeed later. Any other error is a refusal. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    hasErrorCode(error, 'internal', 'unavailable', 'rate_limited')
  );
}

/** Returns what to tell the user. Only the server's own messages are passed through. */
export function describeError(error: unknown): { title?: string; message: string } {
  if (hasErrorCode(error, 'passkey_required')) {
    return {
      title: 'Passkey required',
      message: 'Try again, and confirm with your face, fingerprint or screen lock.',
    };
  }
  if (error instanceof UnconfirmedWriteError) {
    return {
      title: 'We didn’t hear back',
      message: 'This may have gone through. It’s safe to try again: it will only happen once.',
    };
  }
  if (error instanceof ApiError) return { message: error.message };
  if (error instanceof ConnectionError) {
    return { message: 'We can’t reach Onefold. Check your connection and try again.' };
  }
  return { message: 'Something went wrong. Please try again.' };
}
