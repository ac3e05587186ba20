import { getAbsolute, parseDecimal } from '@common/decimal';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
const COMPARISON_DECIMALS = 36;
const APPROXIMATE_PATH_PATTERN = /\.(avgCostUsd|gainUsd|returnPct)$/;
const APPROXIMATE_TOLERANCE = parseDecimal('0.01', COMPARISON_DECIMALS);

type ListItem = { symbol?: string; at?: string };

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function getItemKey({ symbol, at = '' }: ListItem): string {
  return symbol ?? new Date(at).toISOString();
}

function isSameValue(expected: unknown, actual: unknown, path: string): boolean {
  if (![expected, actual].every((value) => DECIMAL_PATTERN.test(String(value))))
    return expected === actual;
  const difference =
    parseDecimal(String(expected), COMPARISON_DECIMALS) -
    parseDecimal(String(actual), COMPARISON_DECIMALS);
  return (
    getAbsolute(difference) <= (APPROXIMATE_PATH_PATTERN.test(path) ? APPROXIMATE_TOLERANCE : 0n)
  );
}

function findListMismatches(expected: ListItem[], actual: ListItem[], path: string): string[] {
  if (expected.length === 0 && actual.length > 0)
    return [`${path}: expected no items, received ${actual.length}`];
  const actualByKey = new Map(actual.map((item) => [getItemKey(item), item]));
  return expected.flatMap((item) => {
    const { at: _at, ...fields } = item;
    const key = getItemKey(item);
    return findMismatches(fields, actualByKey.get(key), `${path}[${key}]`);
  });
}

/** Describes each part of `expected` that `actual` lacks. Holdings match by `symbol`, and points by `at`. */
export function findMismatches(expected: unknown, actual: unknown, path = ''): string[] {
  if (Array.isArray(expected) && Array.isArray(actual))
    return findListMismatches(expected, actual, path);
  if (isRecord(expected) && isRecord(actual)) {
    return Object.entries(expected).flatMap(([name, value]) =>
      findMismatches(value, actual[name], path ? `${path}.${name}` : name),
    );
  }
  if (isSameValue(expected, actual, path)) return [];
  return [`${path}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`];
}
