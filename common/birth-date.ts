import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { LocalDate } from './local-date';

/** `error` is shown to the user. */
type ParsedBirthDate = { date: LocalDate } | { error: string };

type DateParts = { year: number; month: number; day: number };

const EARLIEST_YEAR = 1900;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Splits `text` into numbers and words. NFKC turns full-width digits into ASCII. */
function splitTokens(text: string): string[] {
  const normalized = text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/^(\d{2})(\d{2})((?:19|20)\d{2})$/, '$1 $2 $3') // 14031990
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1 $2 $3') // 19900314
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/\bof\b/, '');
  return normalized.match(/\d+|\p{Ll}+/gu) ?? [];
}

/** Accepts a number, or at least 3 letters of an English name. Returns 0 for any other `token`. */
function parseMonth(token: string): number {
  if (/^\d{1,2}$/.test(token)) return Number(token);
  if (token.length < 3) return 0;
  return MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(token)) + 1;
}

function isUnknownMonthName(token: string): boolean {
  return /\D/.test(token) && parseMonth(token) === 0;
}

function isCalendarDate({ year, month, day }: DateParts): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(new Date(year, month - 1));
}

function formatInWords({ year, month, day }: DateParts): string {
  return `${day} ${MONTH_NAMES[month - 1]} ${year}`;
}

function serializeDate({ year, month, day }: DateParts): LocalDate {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Parses a date as people type it. Where the day and the month could be swapped, it never guesses. */
export function parseBirthDate(text: string): ParsedBirthDate {
  const [first, second, third, ...extraTokens] = splitTokens(text);
  if (!first || !second || !third || extraTokens.length > 0) {
    return { error: 'Enter the day, month and year, such as 14 March 1990.' };
  }

  const yearToken = [first, third].find((token) => /^\d{4}$/.test(token));
  if (!yearToken) return { error: 'Write the year with 4 digits, such as 14 March 1990.' };
  const year = Number(yearToken);
  if (year < EARLIEST_YEAR) return { error: `Enter a year from ${EARLIEST_YEAR} on.` };

  if ([first, second].some(isUnknownMonthName)) {
    return { error: 'Check the month. Spell it in English, such as 14 March 1990.' };
  }

  const candidates =
    yearToken === first
      ? [{ year, month: parseMonth(second), day: Number(third) }]
      : [
          { year, month: parseMonth(second), day: Number(first) },
          { year, month: parseMonth(first), day: Number(second) },
        ];
  const [parts, swappedParts] = candidates.filter(isCalendarDate);
  if (!parts) return { error: 'That date does not exist. Check the day and the month.' };
  if (swappedParts && swappedParts.day !== parts.day) {
    return {
      error: `That could be ${formatInWords(parts)} or ${formatInWords(swappedParts)}. Write the month as a word.`,
    };
  }
  return { date: serializeDate(parts) };
}

/** Returns the completed years. In a common year, a birthday on 29 February counts from 1 March. */
export function calculateAge(birthDate: LocalDate, today: LocalDate): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}
