// Hermes has no Intl.DisplayNames, so the names come from a library.
import { countries } from 'countries-list';

const NAMES_BY_CODE = new Map(Object.entries(countries).map(([code, { name }]) => [code, name]));

/** `code` is an upper-case ISO 3166-1 alpha-2 code. */
export type Country = { code: string; name: string };

export function isCountryCode(code: string): boolean {
  return NAMES_BY_CODE.has(code);
}

export function getCountryName(code: string): string {
  return NAMES_BY_CODE.get(code) ?? code;
}

/** Returns every country, sorted by name. */
export function listCountries(): Country[] {
  // On Hermes, `localeCompare` constructs a collator for every comparison, which can take seconds.
  const collator = new Intl.Collator('en');
  return Array.from(NAMES_BY_CODE, ([code, name]) => ({ code, name })).sort((left, right) =>
    collator.compare(left.name, right.name),
  );
}
