import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { HistoryPoint } from '@common/api/dashboard.api';

import { pinPoint } from '../point-selection';

async function playHapticTick(): Promise<void> {
  if (Platform.OS === 'ios') await selectionAsync();
  if (Platform.OS === 'android') await performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
}

/** Pins the point at `index`, clamped to the series, with a haptic tick if it is a different point. */
export function selectPoint(points: HistoryPoint[], index: number): void {
  const isChanged = pinPoint(points, Math.min(Math.max(index, 0), points.length - 1));
  if (isChanged) playHapticTick().catch(console.warn);
}
