import type { SpendingCategory } from '@common/api/activity-item';

/** One merchant category code, or an inclusive range of them. */
type CodeRange = number | [first: number, last: number];

// The first match wins.
const CATEGORY_CODES: [SpendingCategory, CodeRange[]][] = [
  ['groceries', [5300, 5411, 5422, 5441, 5451, 5462, 5499]],
  ['dining', [[5811, 5814]]],
  ['transport', [4111, 4112, 4121, 4131, 4784, 4789, 5541, 5542, 5552, 7523, [7531, 7549]]],
  [
    'travel',
    [[3000, 3999], 4411, 4511, 4582, 4722, 4723, 7011, 7012, 7032, 7033, 7512, 7513, 7519],
  ],
  ['entertainment', [[5815, 5818], 7829, 7832, 7841, [7911, 7994], [7996, 7999]]],
  ['bills', [4814, 4816, 4899, 4900, 6300, 6513]],
  ['shopping', [4812, [5200, 5499], [5600, 5799], [5900, 5999]]],
];

function isInRange(code: number, range: CodeRange): boolean {
  return typeof range === 'number' ? code === range : code >= range[0] && code <= range[1];
}

export function getSpendingCategory(mcc: string): SpendingCategory {
  const code = Number(mcc);
  const match = CATEGORY_CODES.find(([, ranges]) => ranges.some((range) => isInRange(code, range)));
  return match?.[0] ?? 'other';
}
