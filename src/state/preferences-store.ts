import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { HistoryRange } from '@common/history-ranges';

import { createThrottledStorage } from './throttled-storage';

type Preferences = {
  areAmountsHidden: boolean;
  areNotificationsEnabled: boolean;
  dashboardRange: HistoryRange;
};

const DEFAULT_PREFERENCES: Preferences = {
  areAmountsHidden: false,
  areNotificationsEnabled: false,
  dashboardRange: '30d',
};

/** Preferences belong to the device, so they outlast a sign-out. */
export const usePreferencesStore = create(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'onefold.preferences',
    storage: createThrottledStorage<Preferences>(0),
  }),
);

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return usePreferencesStore((preferences) => preferences[name]);
}

export function setPreference<Name extends keyof Preferences>(
  name: Name,
  value: Preferences[Name],
): void {
  usePreferencesStore.setState({ [name]: value });
}
