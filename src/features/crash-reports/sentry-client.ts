import { init, setUser } from '@sentry/react-native';

import { useSessionStore } from '@/state/session-store';

import { scrubEvent } from './scrub-event';

export { captureException } from '@sentry/react-native';

function updateUser(): void {
  const { session } = useSessionStore.getState();
  setUser(session && { id: session.userId });
}

export function startSentry(dsn: string): void {
  init({
    dsn,
    beforeSend: scrubEvent,
    // Native crashes do not pass through `beforeSend`, so the SDK must collect nothing for them.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    sendClientReports: false,
  });
  updateUser();
  useSessionStore.subscribe(updateUser);
}
