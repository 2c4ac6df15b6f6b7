import irregularForms from './irregular-forms.json';

const BASES_BY_FORM = new Map(
  Object.entries(irregularForms).flatMap(([base, forms]) => forms.split(' ').map((form) => [form, base] as const)),
);

/**
 * A verb's base starts with "to", so that "booked" prefers "to book" to "book".
 * `lastLetters` spares most words most patterns.
 */
const SUFFIX_RULES: [lastLetters: string, pattern: RegExp, replacement: string][] = [
  ['s', /^(.{3,})s$/, '$1'],
  ['s', /^(.+(?:[sxzo]|[cs]h))es$/, '$1'],
  ['s', /^(.{2,})ies$/, '$1y'],
  ['s', /^(.{2,})ves$/, '$1f'],
  ['s', /^(.{2,})ves$/, '$1fe'],
  ['d', /^(.{2,})ied$/, 'to $1y'],
  ['g', /^(.)ying$/, 'to $1ie'],
  ['gd', /^(.*[aeiouy].*)(?:ing|ed)$/, 'to $1e'],
  // One vowel and one consonant would have doubled: "hoping" is not a form of "hop".
  ['gd', /^(?![^aeiou]*[aeiou][^aeiouwxy](?:ing|ed)$)(.*[aeiouy].*)(?:ing|ed)$/, 'to $1'],
  ['gd', /^(.+(.))\2(?:ing|ed)$/, 'to $1'],
  ['rty', /^(.{2,})i(?:er|est|ly)$/, '$1y'],
  ['rty', /^(.{3,})(?:er|est|ly)$/, '$1'],
  ['rt', /^(.{2,}e)(?:r|st)$/, '$1'],
  ['rt', /^(.+(.))\2(?:er|est)$/, '$1'],
  ['d', /^(.{3,}ed)$/, 'to get $1'],
  // British spellings.
  ['rseld', /^(.{3,})our(|s|ite|ful|hood)$/, '$1or$2'],
  ['es', /^(.{2,}[tb])re(s?)$/, '$1er$2'],
  ['en', /^(.{3,}[iy])s(e|ation)$/, '$1z$2'],
];

/** Returns the spellings under which a gloss may hold `word`. Most are not English words and match nothing. */
export function listWordForms(word: string): string[] {
  const irregularBase = BASES_BY_FORM.get(word);
  if (irregularBase) {
    return [irregularBase];
  }
  const lastLetter = word.slice(-1);
  const forms = SUFFIX_RULES.filter(
    ([lastLetters, pattern]) => lastLetters.includes(lastLetter) && pattern.test(word),
  ).map(([, pattern, replacement]) => word.replace(pattern, replacement));
  // Some glosses are plural: "noodles", "socks".
  return word.length > 2 && lastLetter !== 's' ? [...forms, `${word}s`] : forms;
}

/** Varies the first word ("getting up") or the last ("older brothers") of a gloss key. */
export function listPhraseForms(key: string): string[] {
  const [firstWord = '', ...otherWords] = key.split(' ');
  const lastWord = otherWords.at(-1);
  return [
    ...listWordForms(firstWord).map((form) => form + key.slice(firstWord.length)),
    ...(lastWord ? listWordForms(lastWord).map((form) => key.slice(0, -lastWord.length) + removeInfinitive(form)) : []),
  ];
}

export function removeInfinitive(form: string): string {
  return form.startsWith('to ') ? form.slice('to '.length) : form;
}
