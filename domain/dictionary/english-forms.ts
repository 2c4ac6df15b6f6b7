import irregularForms from './irregular-forms.json';

const BASES_BY_FORM = new Map(
  Object.entries(irregularForms).flatMap(([base, forms]) => forms.split(' ').map((form) => [form, base] as const)),
);

/**
 * A verb's base starts with "to", so that "booked" prefers "to book" to "book".
 * `lastLetters` lists the letters that a match of `pattern` can end in.
 */
const SUFFIX_RULES = [
  { lastLetters: 's', pattern: /^(.{3,})s$/, replacement: '$1' },
  { lastLetters: 's', pattern: /^(.+(?:[sxzo]|[cs]h))es$/, replacement: '$1' },
  { lastLetters: 's', pattern: /^(.{2,})ies$/, replacement: '$1y' },
  { lastLetters: 's', pattern: /^(.{2,})ves$/, replacement: '$1f' },
  { lastLetters: 's', pattern: /^(.{2,})ves$/, replacement: '$1fe' },
  { lastLetters: 'd', pattern: /^(.{2,})ied$/, replacement: 'to $1y' },
  { lastLetters: 'g', pattern: /^(.)ying$/, replacement: 'to $1ie' },
  { lastLetters: 'gd', pattern: /^(.*[aeiouy].*)(?:ing|ed)$/, replacement: 'to $1e' },
  // One vowel and one consonant would have doubled: "hoping" is not a form of "hop".
  {
    lastLetters: 'gd',
    pattern: /^(?![^aeiou]*[aeiou][^aeiouwxy](?:ing|ed)$)(.*[aeiouy].*)(?:ing|ed)$/,
    replacement: 'to $1',
  },
  { lastLetters: 'gd', pattern: /^(.+(.))\2(?:ing|ed)$/, replacement: 'to $1' },
  { lastLetters: 'rty', pattern: /^(.{2,})i(?:er|est|ly)$/, replacement: '$1y' },
  { lastLetters: 'rty', pattern: /^(.{3,})(?:er|est|ly)$/, replacement: '$1' },
  { lastLetters: 'rt', pattern: /^(.{2,}e)(?:r|st)$/, replacement: '$1' },
  { lastLetters: 'rt', pattern: /^(.+(.))\2(?:er|est)$/, replacement: '$1' },
  { lastLetters: 'd', pattern: /^(.{3,}ed)$/, replacement: 'to get $1' },
  // British spellings.
  { lastLetters: 'rseld', pattern: /^(.{3,})our(|s|ite|ful|hood)$/, replacement: '$1or$2' },
  { lastLetters: 'es', pattern: /^(.{2,}[tb])re(s?)$/, replacement: '$1er$2' },
  { lastLetters: 'en', pattern: /^(.{3,}[iy])s(e|ation)$/, replacement: '$1z$2' },
];
const RULES_BY_LAST_LETTER = new Map(
  [...'abcdefghijklmnopqrstuvwxyz'].map((letter) => [
    letter,
    SUFFIX_RULES.filter(({ lastLetters }) => lastLetters.includes(letter)),
  ]),
);

/** Returns the spellings under which a gloss may hold `word`. Most are not English words and match nothing. */
export function listWordForms(word: string): string[] {
  const irregularBase = BASES_BY_FORM.get(word);
  if (irregularBase) {
    return [irregularBase];
  }
  const lastLetter = word.slice(-1);
  const forms = (RULES_BY_LAST_LETTER.get(lastLetter) ?? [])
    .filter(({ pattern }) => pattern.test(word))
    .map(({ pattern, replacement }) => word.replace(pattern, replacement));
  // Some glosses are plural: "noodles", "socks".
  if (word.length > 2 && lastLetter !== 's') {
    forms.push(`${word}s`);
  }
  return forms;
}

/** Varies the first word ("getting up") or the last ("older brothers") of a gloss key. */
export function listPhraseForms(key: string): string[] {
  const firstWordEnd = key.indexOf(' ');
  if (firstWordEnd === -1) {
    return listWordForms(key);
  }
  const lastWordStart = key.lastIndexOf(' ') + 1;
  return [
    ...listWordForms(key.slice(0, firstWordEnd)).map((form) => form + key.slice(firstWordEnd)),
    ...listWordForms(key.slice(lastWordStart)).map((form) => key.slice(0, lastWordStart) + removeInfinitive(form)),
  ];
}

export function removeInfinitive(form: string): string {
  return form.startsWith('to ') ? form.slice('to '.length) : form;
}
