import { attempt } from 'es-toolkit';

import type { LocalDate } from '@/domain/calendar/local-date';

/** UTC−12, the last zone to end a day. By its date, no live streak anywhere has lapsed. */
const WESTERNMOST_TIME_ZONE = 'Etc/GMT+12';

/** Returns the date at `now` in an IANA time zone, or the earliest date on Earth when the zone is missing or unknown. */
export function getZonedDate(now: Date, timeZone = WESTERNMOST_TIME_ZONE): LocalDate {
  // The Swedish locale formats dates as yyyy-MM-dd.
  const [, date] = attempt(() => now.toLocaleDateString('sv-SE', { timeZone }));
  return date ?? getZonedDate(now);
}
