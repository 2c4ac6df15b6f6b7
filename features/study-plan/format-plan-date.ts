import { format, isSameYear, parseISO } from 'date-fns';

import type { LocalDate } from '@/domain/calendar/local-date';

/** "Mon 8 Mar", with the year when it is not the current one. */
export function formatPlanDate(date: LocalDate, now: Date): string {
  const day = parseISO(date);
  return format(day, isSameYear(day, now) ? 'EEE\u00a0d\u00a0MMM' : 'EEE\u00a0d\u00a0MMM yyyy');
}
