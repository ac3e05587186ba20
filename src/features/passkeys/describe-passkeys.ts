import type { DateFormatter } from '@/format/dates';
import type { PasskeyItem } from '@common/api/passkeys.api';

function canSignIn({ status, external }: PasskeyItem): boolean {
  return status === 'active' && !external;
}

/** Returns whether no other passkey could sign in if `passkey` were removed. */
export function isLastPasskey(passkey: PasskeyItem, passkeys: PasskeyItem[]): boolean {
  return passkeys.filter(canSignIn).every(({ id }) => id === passkey.id);
}

export function hasSyncedPasskey(passkeys: PasskeyItem[]): boolean {
  return passkeys.filter(canSignIn).some(({ synced }) => synced);
}

export function describePasskey(passkey: PasskeyItem, { formatDate }: DateFormatter): string {
  if (passkey.status === 'adding') return 'Being added…';
  if (passkey.status === 'removing') return 'Being removed…';
  if (passkey.external) return 'It can move your money. Remove it if it isn’t yours.';
  const storage = passkey.synced ? 'Synced' : 'Not synced';
  const usage = passkey.current ? 'Signed in here' : `Used ${formatDate(passkey.lastUsedAt)}`;
  return `${storage} · ${usage}`;
}

export function describeRemoval(passkey: PasskeyItem, passkeys: PasskeyItem[]): string {
  const remainingPasskeys = passkeys.filter(({ id }) => id !== passkey.id);
  const sentences = [
    passkey.current
      ? 'Every device that signed in with it will be signed out, including this one.'
      : 'Every device that signed in with it will be signed out.',
    'Orders it approved that are still waiting for the market will be cancelled.',
  ];
  if (!hasSyncedPasskey(remainingPasskeys)) sentences.push('You’ll have no synced passkey left.');
  return sentences.join(' ');
}
