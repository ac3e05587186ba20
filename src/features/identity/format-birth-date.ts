import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '@common/local-date';

/** 14 March 1990 */
export function formatBirthDate(birthDate: LocalDate): string {
  return format(parseISO(birthDate), 'd MMMM y');
}
