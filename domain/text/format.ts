import { secondsInMinute } from 'date-fns/constants';

/** `toLocaleString` builds a formatter on every call, which is slow enough to show in a list. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** `formatCount(1, 'review')` is "1 review"; `formatCount(1200, 'word')` is "1,200 words". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats a share from 0 to 1, or a dash when it is undefined. */
export function formatPercent(share: number | undefined): string {
  return share === undefined ? '–' : `${Math.round(share * 100)}%`;
}

/** Formats as `m:ss`. */
export function formatClock(durationMs: number): string {
  const seconds = Math.max(0, Math.round(durationMs / 1000));
  return `${Math.floor(seconds / secondsInMinute)}:${String(seconds % secondsInMinute).padStart(2, '0')}`;
}
