import { queryOptions, useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { IconDisc } from '@/components/icon-disc';
import { Notice } from '@/components/notice';
import { SwitchRow } from '@/components/switch-row';
import { setPreference, usePreference } from '@/state/preferences-store';
import { queryClient } from '@/state/query-client';

import { notifier } from '../notifier';

// As a query, the access is read again when the user returns from the system settings.
const ACCESS_QUERY = queryOptions({
  queryKey: ['notificationAccess'],
  queryFn: notifier.getAccess,
});

async function setNotificationsEnabled(isEnabled: boolean): Promise<void> {
  setPreference('areNotificationsEnabled', isEnabled);
  if (isEnabled) queryClient.setQueryData(ACCESS_QUERY.queryKey, await notifier.requestAccess());
  else await notifier.dismissNotifications();
}

export function NotificationsSwitch(): ReactNode {
  const isEnabled = usePreference('areNotificationsEnabled');
  const access = useQuery(ACCESS_QUERY).data;
  const isUnsupported = access === 'unsupported';
  return (
    <>
      <SwitchRow
        title="Notifications"
        subtitle={
          isUnsupported
            ? 'This browser can’t show them'
            : 'Purchases, declines, top-ups and filled orders, only while the app is open'
        }
        leading={<IconDisc name="notifications" />}
        value={isEnabled && access === 'granted'}
        isDisabled={isUnsupported}
        onChange={setNotificationsEnabled}
      />
      {isEnabled && access === 'blocked' && <BlockedNotice />}
    </>
  );
}

function BlockedNotice(): ReactNode {
  if (Platform.OS === 'web') {
    return (
      <Notice kind="warning" message="Notifications are blocked in your browser’s site settings." />
    );
  }
  return (
    <Notice
      kind="warning"
      message="Notifications are turned off in your phone’s settings."
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
