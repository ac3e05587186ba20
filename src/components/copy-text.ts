import { setStringAsync } from 'expo-clipboard';

import { showToast } from './toast';

/** Puts `text` on the clipboard, and reports the result in a toast that starts with `label`. */
export async function copyText(label: string, text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? `${label} copied` : `${label} couldn’t be copied. Select it instead.`);
}
