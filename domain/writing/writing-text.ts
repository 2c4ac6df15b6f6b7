export const MAX_WRITING_LENGTH = 300;

/** Counts code points, without leading and trailing whitespace. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Returns the message that tells the learner why `text` cannot be submitted, or undefined when it can. */
export function findWritingError(text: string): string | undefined {
  const characterCount = countCharacters(text);
  if (characterCount === 0) {
    return 'Write your answer first.';
  }
  if (characterCount > MAX_WRITING_LENGTH) {
    return `That is ${characterCount} characters. Shorten it to ${MAX_WRITING_LENGTH} or fewer.`;
  }
  return undefined;
}
