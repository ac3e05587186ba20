import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
export async function hideContentInAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY);
  if (Platform.OS === 'android') await preventScreenCaptureAsync('app-switcher');
}
