import { parseDecimal, serializeDecimal } from '@common/decimal';

/** Named figures: a balance, or how many times an activity item occurs. An absent figure is zero. */
export type Tally = Map<string, bigint>;

/** One description for each figure that is below (`lost`) or above (`doubled`) its expected value. */
export type Discrepancies = { lost: string[]; doubled: string[] };

const DECIMALS = 18;

export function addToTally(tally: Tally, name: string, amount = '1'): void {
  tally.set(name, (tally.get(name) ?? 0n) + parseDecimal(amount, DECIMALS));
}

export function subtractFromTally(tally: Tally, name: string, amount: string): void {
  addToTally(tally, name, `-${amount}`);
}

export function compareTallies(expected: Tally, actual: Tally): Discrepancies {
  const discrepancies: Discrepancies = { lost: [], doubled: [] };
  for (const name of new Set([...expected.keys(), ...actual.keys()])) {
    const expectedValue = expected.get(name) ?? 0n;
    const actualValue = actual.get(name) ?? 0n;
    if (actualValue === expectedValue) continue;
    discrepancies[actualValue < expectedValue ? 'lost' : 'doubled'].push(
      `${name}: expected ${serializeDecimal(expectedValue, DECIMALS)}, found ${serializeDecimal(actualValue, DECIMALS)}`,
    );
  }
  return discrepancies;
}
