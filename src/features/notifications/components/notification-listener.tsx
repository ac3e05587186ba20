import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useStreamMessages } from '@/hooks/use-stream-messages';
import { usePreference } from '@/state/preferences-store';
import { getServerTime } from '@/state/server-time';
import { getSessionToken } from '@/state/session-store';

import { buildNotification } from '../build-notification';
import { notifier } from '../notifier';

/** Notifications hold account data, so they leave the device with the session. */
function dismissIfSignedOut(): void {
  if (getSessionToken() === null) void notifier.dismissNotifications();
}

/** Shows notifications while it is mounted, and opens the item of one that is tapped. */
export function NotificationListener(): null {
  const areAmountsHidden = usePreference('areAmountsHidden');
  // The stream sends an item again each time that it changes.
  const [notifiedIds] = useState(() => new Set<string>());

  useStreamMessages((message) => {
    if (message.type !== 'activity' || notifiedIds.has(message.activity.id)) return;
    const notification = buildNotification(message.activity, {
      areAmountsHidden,
      now: getServerTime(),
    });
    if (!notification) return;
    notifiedIds.add(notification.activityId);
    void notifier.showNotification(notification);
  });

  useEffect(() => notifier.subscribeToTaps((id) => router.navigate(`/activity/${id}`)), []);
  useEffect(() => dismissIfSignedOut, []);

  return null;
}
