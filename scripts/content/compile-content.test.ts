import { getPlainText } from '@/domain/content/annotated-text';
import { exerciseSchema, type Exercise } from '@/domain/content/exercise';
import { grammarPointSchema } from '@/domain/content/grammar-point';
import { wordSchema } from '@/domain/content/word';
import { compileContent } from './compile-content';
import type { ContentError } from './content-error';

const UNIT_FILE = 'level-1/units/01-drinks.yaml';
const GRAMMAR_FILE = 'level-1/grammar/wanting.yaml';
const DRILL_FILE = 'level-1/exercises/drills/R4.yaml';

const UNIT = `title: Drinks
emblem: 茶
words:
  - { hanzi: 我, pinyin: wǒ, glosses: [I], examples: [{ zh: 我喝水。, en: I drink water. }] }
  - { hanzi: 想, pinyin: xiǎng, glosses: [to want], examples: [{ zh: 我想喝水。, en: I want water. }] }
  - { hanzi: 喝, pinyin: hē, glosses: [to drink], examples: [{ zh: 我没喝茶。, en: I had no tea. }] }
  - { hanzi: 茶, pinyin: chá, glosses: [tea], examples: [{ zh: 我想喝茶。, en: I want tea. }] }
  - { hanzi: 水, pinyin: shuǐ, glosses: [water], examples: [{ zh: 我没喝水。, en: I had no water. }] }
  - { hanzi: 没（有）, pinyin: méi(yǒu), glosses: [not], examples: [{ zh: 我没有茶。, en: I have no tea. }] }
`;

const HARDER_UNIT = `title: Wine
emblem: 酒
words:
  - { hanzi: 酒, pinyin: jiǔ, glosses: [wine] }
  - { hanzi: 尝, pinyin: cháng, glosses: [to taste] }
`;

const GRAMMAR = `pattern: 想 + verb
title: Wanting
unit: drinks
syllabusRows: [1]
words: [想]
explanation: Put 想 before the verb.
examples: [{ zh: 我想喝茶。, en: I want tea. }, { zh: 我想喝水。, en: I want water. }]
mistake: { wrong: 我喝想茶。, right: 我想喝茶。, note: 想 comes first. }
practice:
  - { text: 我____喝茶。, translation: I want tea., answer: 想, distractors: [水], explanation: 想 is to want. }
  - { text: 我想____水。, translation: I want water., answer: 喝, distractors: [茶], explanation: 喝 is to drink. }
`;

const CHOICE = `- id: tea
  type: R4
  text: 我没喝茶，我没喝水，我想喝茶。
  translation: I had no tea and no water, and I want tea.
  questions:
    - { answer: 茶, distractors: [水, 没有], explanation: It says 想喝茶. }
`;

const SENTENCE_ORDER = `- { id: order, type: sentence-order, pieces: [我, 想, 喝茶。], translation: I want tea., explanation: Subject first. }`;

function compileSources(overrides: Record<string, string> = {}) {
  const texts = {
    [UNIT_FILE]: UNIT,
    [GRAMMAR_FILE]: GRAMMAR,
    [DRILL_FILE]: CHOICE,
    'level-7/units/01-wine.yaml': HARDER_UNIT,
    ...overrides,
  };
  const { content, errors } = compileContent(
    Object.entries(texts).map(([path, text]) => ({ path, text })),
    [1],
  );
  const [level] = content.levels;
  if (!level) {
    throw new Error('compileContent returned no level');
  }
  // The fixture is too small for the checks of a whole unit or level, whose errors name no entry.
  return { ...level, errors, entryErrors: errors.filter(({ entry }) => entry) };
}

function compileDrill(text: string): Exercise | undefined {
  return compileSources({ [DRILL_FILE]: text }).exercises[0];
}

function createError(file: string, entry: string | undefined, cause: string): ContentError {
  return { file, entry, cause: expect.stringContaining(cause) };
}

describe('valid sources', () => {
  test('have no errors in their entries', () => {
    expect(compileSources().entryErrors).toEqual([]);
  });

  test('give records that match the schemas of the app', () => {
    const { words, grammar, exercises } = compileSources();

    expect(wordSchema.array().parse(words)).toHaveLength(6);
    expect(grammarPointSchema.array().parse(grammar)).toHaveLength(1);
    expect(exerciseSchema.array().parse(exercises)).toHaveLength(3);
  });

  test('give the same records with a BOM and CRLF', () => {
    const convertToWindows = (text: string) => `\uFEFF${text.replaceAll('\n', '\r\n')}`;

    expect(compileSources({ [UNIT_FILE]: convertToWindows(UNIT), [DRILL_FILE]: convertToWindows(CHOICE) })).toEqual(
      compileSources(),
    );
  });

  test('give a word with an optional part two spellings', () => {
    expect(compileSources().words[5]).toMatchObject({
      id: '没有-mei2you3',
      hanzi: '没有',
      traditional: '沒有',
      pinyinPlain: 'meiyou',
      variant: { hanzi: '没', pinyin: 'méi', pinyinNumbered: 'mei2' },
    });
  });

  test('link a grammar entry to its unit, words and practice items', () => {
    const { units, grammar } = compileSources();

    expect(units[0]?.grammarIds).toEqual(['1-wanting']);
    expect(grammar[0]).toMatchObject({ wordIds: ['想-xiang3'], exerciseIds: ['1-wanting-1', '1-wanting-2'] });
  });

  test('point the key of a choice question at the answer', () => {
    const exercise = compileDrill(CHOICE);
    const options = exercise?.interaction === 'choice' ? exercise.prompt.questions[0]?.options : [];

    expect(options?.[Number(exercise?.answer[0])]).toEqual({ text: '茶~chá~茶-cha2' });
  });

  test('offer sentence pieces without the final punctuation', () => {
    const exercise = compileDrill(SENTENCE_ORDER);
    const pieces = exercise?.interaction === 'sentence-order' ? exercise.prompt.pieces.map(getPlainText) : [];

    expect(new Set(pieces)).toEqual(new Set(['我', '想', '喝茶']));
  });

  test('replace a missing character with a blank that has its pinyin and no entry', () => {
    const exercise = compileDrill(
      `- { id: fill, type: character-fill, text: '没[有]', distractors: [友, 又, 右], translation: No., explanation: To have. }`,
    );

    expect(exercise).toMatchObject({ prompt: { text: '没~méi|____~yǒu' }, answer: ['有'] });
  });
});

describe('a broken source fails with file, entry and cause', () => {
  test.each([
    ['an unknown word', '我想喝茶。', '我想喝茶、咖啡。', '茶', 'unknown word 咖啡'],
    ['a bad tone mark', 'xiǎng', 'xǐang', '想', 'pinyin "xǐang"'],
    ['a reading of another character', 'chá', 'shū', '茶', '茶 has no reading "shū"'],
    ['a missing field', 'glosses: [tea], ', '', '茶', 'glosses: missing field'],
    ['a misspelled field', 'glosses: [tea]', 'glosses: [tea], mesure: 杯', '茶', 'mesure'],
    ['a duplicate id', 'hanzi: 水, pinyin: shuǐ', 'hanzi: 茶, pinyin: chá', '茶', 'duplicate id "茶-cha2"'],
    ['an example without its word', '我想喝茶。', '我想喝。', '茶', 'does not contain 茶'],
    ['a repeated example', '我没喝水。', '我想喝水。', '水', 'duplicate example'],
    ['an example above the level', '我想喝茶。', '我想尝酒、茶。', '茶', 'above level 1'],
    ['half-width punctuation', '我想喝茶。', '我想喝茶!', '茶', 'full-width punctuation'],
    ['invalid YAML', 'title: Drinks', 'title: [Drinks', undefined, 'invalid YAML'],
    ['a character that the fonts lack', 'Drinks', 'Drinks 龘', undefined, 'no glyph for 龘'],
  ])('for %s in a unit', (_name, original, replacement, entry, cause) => {
    const { errors } = compileSources({ [UNIT_FILE]: UNIT.replace(original, replacement) });

    expect(errors).toContainEqual(createError(UNIT_FILE, entry, cause));
  });

  test.each([
    ['an unknown type', CHOICE.replace('R4', 'R9'), 'tea', 'type "R9"'],
    ['a duplicate id', CHOICE + CHOICE, 'tea', 'duplicate id "1-tea"'],
    ['a duplicate option', CHOICE.replace('[水,', '[茶,'), 'tea', 'duplicate option'],
    ['too few options', CHOICE.replace('水, 没有', '水'), 'tea', 'R4 must have 1 question(s), 3 options'],
    ['a short text', CHOICE.replace('我没喝茶，我没喝水，', ''), 'tea', 'has 4 hanzi, expected 9–19'],
    ['an unknown icon', CHOICE.replace('answer: 茶', 'answer: { picture: no-such-icon }'), 'tea', 'unknown icon'],
    [
      'an impossible alternative',
      SENTENCE_ORDER.replace('pieces', 'alternatives: [我喝茶。], pieces'),
      'order',
      'not an arrangement',
    ],
  ])('for %s in an exercise', (_name, text, entry, cause) => {
    expect(compileSources({ [DRILL_FILE]: text }).errors).toContainEqual(createError(DRILL_FILE, entry, cause));
  });

  test('for a grammar entry in an unknown unit', () => {
    const { entryErrors } = compileSources({ [GRAMMAR_FILE]: GRAMMAR.replace('unit: drinks', 'unit: food') });

    expect(entryErrors).toEqual([createError(GRAMMAR_FILE, 'unit', 'no unit "food"')]);
  });

  test('for a paper with too few items in a part', () => {
    const file = 'level-1/exercises/paper-1/reading.yaml';

    expect(compileSources({ [file]: CHOICE }).errors).toContainEqual(
      createError(file, undefined, 'R4 has 1 items, expected 5'),
    );
  });

  test('for grammar rows that no entry covers', () => {
    expect(compileSources().errors).toContainEqual(createError('level-1/grammar', undefined, 'syllabus rows 2, 3, 4'));
  });

  test('for every broken file in one run', () => {
    const { entryErrors } = compileSources({
      [UNIT_FILE]: UNIT.replace('我想喝茶。', '我想喝。'),
      [DRILL_FILE]: CHOICE.replace('R4', 'R9'),
    });

    expect(new Set(entryErrors.map(({ file }) => file))).toEqual(new Set([UNIT_FILE, DRILL_FILE]));
  });
});
