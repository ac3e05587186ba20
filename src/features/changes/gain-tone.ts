import type { Tone } from '@/constants/theme';
import { getSign, type Sign, type UsdAmount } from '@/format/numbers';

const SIGN_TONES: Record<Sign, Tone | undefined> = { 1: 'gain', 0: undefined, [-1]: 'outflow' };

export function getGainTone(amount: UsdAmount): Tone | undefined {
  return SIGN_TONES[getSign(amount)];
}
