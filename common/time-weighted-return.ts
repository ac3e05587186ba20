import { divideIntegers, getPowerOfTen } from './decimal';
import { calculatePercent, type Cents } from './money';

/** What one dollar has grown to, scaled by 10^`GROWTH_DECIMALS`. */
export type Growth = bigint;

export const GROWTH_DECIMALS = 18;
export const NO_GROWTH: Growth = getPowerOfTen(GROWTH_DECIMALS);

/** Chains one day's return onto `growth`. A day whose `base` is not positive is skipped. */
export function compoundGrowth(growth: Growth, earned: Cents, base: Cents): Growth {
  return base > 0n ? divideIntegers(growth * (base + earned), base, 'halfUp') : growth;
}

export function calculateReturnPct(growth: Growth): string {
  return calculatePercent(growth - NO_GROWTH, NO_GROWTH);
}
