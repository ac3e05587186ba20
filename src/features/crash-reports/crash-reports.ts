const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;

/** Without a DSN, Sentry's code is never loaded. */
export function startCrashReports(): void {
  if (!SENTRY_DSN) return;
  import('./sentry-client').then(({ startSentry }) => startSentry(SENTRY_DSN), console.warn);
}

/** Reports an error that an error boundary caught. Sentry finds unhandled errors by itself. */
export function reportCaughtError(error: Error): void {
  if (!SENTRY_DSN) return;
  import('./sentry-client').then(({ captureException }) => captureException(error), console.warn);
}
