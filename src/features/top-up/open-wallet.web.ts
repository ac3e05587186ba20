import { openURL } from 'expo-linking';

const BLUR_TIMEOUT_MS = 1500;

/** A browser does not report whether an app handles `link`, but the page loses focus when one does. */
export async function openWallet(link: string): Promise<boolean> {
  const hasLostFocus = new Promise<boolean>((resolve) => {
    const signal = AbortSignal.timeout(BLUR_TIMEOUT_MS);
    window.addEventListener('blur', () => resolve(true), { signal });
    signal.addEventListener('abort', () => resolve(false));
  });
  await openURL(link);
  return hasLostFocus;
}
