import { formatISO } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

/** A calendar date in the learner's time zone, as `yyyy-MM-dd`. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

export function toLocalDate(time: Date | number): LocalDate {
  return formatISO(time, { representation: 'date' });
}

/** Counts calendar days from 1970-01-01, so consecutive dates differ by 1 across daylight saving changes. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}
