const OPTIONAL_WORD_PATTERN = /^(?:to be|to|be) |\b(?:an?|the|ones|my|your|his|her) /g;

/** Lower-case words separated by single spaces, without apostrophes. */
export function normalizeEnglish(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!/[^a-z ]| {2}/.test(lowerCaseText)) {
    return lowerCaseText.trim();
  }
  return lowerCaseText
    .replace(/['‘’]/g, '')
    .replaceAll('é', 'e')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** "ice cream" and "icecream" share a key in `SearchIndex.gloss.byText`. */
export function removeSpaces(key: string): string {
  return key.replaceAll(' ', '');
}

/** Drops the words that learners leave out or vary: "to brush one's teeth" and "brush my teeth" give one key. */
export function toGlossKey(phrase: string): string {
  return phrase.includes(' ') ? phrase.replace(OPTIONAL_WORD_PATTERN, '') : phrase;
}
