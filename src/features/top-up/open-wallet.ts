import { openURL } from 'expo-linking';

/** Resolves to whether an app opened `link`. */
export function openWallet(link: string): Promise<boolean> {
  return openURL(link).then(
    () => true,
    () => false,
  );
}
