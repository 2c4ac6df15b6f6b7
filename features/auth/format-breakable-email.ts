const ZERO_WIDTH_SPACE = '\u200b';

/** Lets an address that is wider than its line wrap before the @ and not inside a word. */
export function formatBreakableEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
