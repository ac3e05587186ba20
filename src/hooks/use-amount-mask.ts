import { usePreference } from '@/state/preferences-store';

export type AmountMask = {
  isHidden: boolean;
  /** For a formatted amount inside visible text. */
  maskText(amount: string): string;
  /** For a formatted amount inside an accessibility label. */
  maskLabel(amount: string): string;
};

const VISIBLE_MASK: AmountMask = {
  isHidden: false,
  maskText: (amount) => amount,
  maskLabel: (amount) => amount,
};

const HIDDEN_MASK: AmountMask = {
  isHidden: true,
  maskText: () => '••••',
  maskLabel: () => 'hidden amount',
};

export function useAmountMask(): AmountMask {
  return usePreference('areAmountsHidden') ? HIDDEN_MASK : VISIBLE_MASK;
}
