/** Joins each number in `text` to the following word with a no-break space, so that "3 patterns" wraps as one. */
export function bindCounts(text: string): string {
  return text.replace(/(\d%?) (?=[a-z])/gi, '$1\u00a0');
}
