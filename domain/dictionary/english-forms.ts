import irregularForms from './irregular-forms.json';

const BASES_BY_FORM = new Map(
  Object.entries(irregularForms).flatMap(([base, forms]) => forms.split(' ').map((form) => [form, base] as const)),
);

/** A verb's base starts with "to", so that "booked" prefers "to book" to "book". */
const SUFFIX_RULES: [pattern: RegExp, replacement: string][] = [
  [/^(.{3,})s$/, '$1'],
  [/^(.+(?:[sxzo]|[cs]h))es$/, '$1'],
  [/^(.{2,})ies$/, '$1y'],
  [/^(.{2,})ves$/, '$1f'],
  [/^(.{2,})ves$/, '$1fe'],
  [/^(.{2,})ied$/, 'to $1y'],
  [/^(.)ying$/, 'to $1ie'],
  [/^(.*[aeiouy].*)(?:ing|ed)$/, 'to $1e'],
  // One vowel and one consonant would have doubled: "hoping" is not a form of "hop".
  [/^(?![^aeiou]*[aeiou][^aeiouwxy](?:ing|ed)$)(.*[aeiouy].*)(?:ing|ed)$/, 'to $1'],
  [/^(.+(.))\2(?:ing|ed)$/, 'to $1'],
  [/^(.{2,})i(?:er|est|ly)$/, '$1y'],
  [/^(.{3,})(?:er|est|ly)$/, '$1'],
  [/^(.{2,}e)(?:r|st)$/, '$1'],
  [/^(.+(.))\2(?:er|est)$/, '$1'],
  [/^(.{3,}ed)$/, 'to get $1'],
  // British spellings.
  [/^(.{3,})our(|s|ite|ful|hood)$/, '$1or$2'],
  [/^(.{2,}[tb])re(s?)$/, '$1er$2'],
  [/^(.{3,}[iy])s(e|ation)$/, '$1z$2'],
  // Some glosses are plural: "noodles", "socks".
  [/^(.{2,}[^s])$/, '$1s'],
];

/** Returns the spellings under which a gloss may hold `word`. Most are not English words and match nothing. */
export function listWordForms(word: string): string[] {
  const irregularBase = BASES_BY_FORM.get(word);
  if (irregularBase) {
    return [irregularBase];
  }
  return SUFFIX_RULES.filter(([pattern]) => pattern.test(word)).map(([pattern, replacement]) =>
    word.replace(pattern, replacement),
  );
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
