import { parseTokens, BLANK, type AnnotatedText } from '@/domain/content/annotated-text';
import type { Exercise, MatchingStimulus, Option } from '@/domain/content/exercise';
import { hashText } from './compile/shuffle';
import { removePunctuation } from './text/markup';

const LETTERS = 'ABCDEFGHIJKL';

type Disagreement = { id: string; expected: string; actual: string };
type BlindScore = { itemCount: number; agreedCount: number; disagreements: Disagreement[] };

/** An exercise's id often hints at its answer, so the export shows a hash of it. */
export function getBlindLabel({ id }: Exercise): string {
  return hashText(id).slice(0, 7);
}

/** Keeps the `<u>` tags, which `getPlainText` removes, since a question can refer to the underlined span. */
function formatText(annotatedText: AnnotatedText): string {
  return parseTokens(annotatedText)
    .map(({ text }) => text)
    .join('');
}

function formatList(texts: string[], separator: string): string {
  return texts.map((text, index) => `${LETTERS[index]} ${text}`).join(separator);
}

function formatOptions(options: Option[]): string {
  return formatList(
    options.map((option) => ('text' in option ? formatText(option.text) : `[picture: ${option.picture}]`)),
    ' | ',
  );
}

function formatStimulus({ audio, text, partialWord }: MatchingStimulus): string {
  if (partialWord) {
    const { hanzi, pinyin, characterIndex } = partialWord;
    return `${hanzi} ${pinyin}, with a component of ${hanzi.charAt(characterIndex)} removed`;
  }
  const lines = audio?.map((line) => `(${line.speaker}) ${formatText(line.text)}`);
  return lines?.join(' ') ?? formatText(text ?? '');
}

function formatPrompt(exercise: Exercise): string[] {
  switch (exercise.interaction) {
    case 'choice':
      return [
        formatStimulus(exercise.prompt),
        ...exercise.prompt.questions.map(
          ({ text, options }, index) => `${index + 1}. ${text ? `${formatText(text)} ` : ''}${formatOptions(options)}`,
        ),
      ];
    case 'matching': {
      const { example, questions, options } = exercise.prompt;
      return [
        formatStimulus(exercise.prompt),
        `Match: ${formatOptions(options)}`,
        example ? `Example: ${formatStimulus(example)} = ${LETTERS[example.optionIndex]}` : '',
        ...questions.map((question, index) => `${index + 1}. ${formatStimulus(question) || 'blank'}`),
      ];
    }
    case 'paragraph-order':
      return ['Order the paragraphs:', formatList(exercise.prompt.paragraphs.map(formatText), '\n')];
    case 'sentence-order':
      return [`Write the sentence: ${exercise.prompt.pieces.map(formatText).join(' / ')}`];
    case 'character': {
      const texts = parseTokens(exercise.prompt.text).map(({ text, pinyin }) =>
        text === BLANK ? `(${pinyin})` : text,
      );
      return [`Write the character: ${texts.join('')}`];
    }
    case 'composition':
      return [];
  }
}

/** Prints an objective exercise without its key, explanations and translations. */
export function formatBlindItem(exercise: Exercise): string {
  return [`## ${getBlindLabel(exercise)}`, ...formatPrompt(exercise)].filter(Boolean).join('\n');
}

function countAgreedItems({ answer }: Exercise, response: string): number {
  const sentences = response.split('/').map(removePunctuation);
  const letters = removePunctuation(response).toUpperCase();
  const acceptedTexts = answer.filter((value) => typeof value === 'string').map(removePunctuation);
  if (acceptedTexts.length > 0) {
    return Number(sentences.every((sentence) => acceptedTexts.includes(sentence)));
  }
  return answer.filter((optionIndex, index) => LETTERS[Number(optionIndex)] === letters[index]).length;
}

/** Scores lines of the form `label answer # note`. A missing line, and a line with a note, are listed too. */
export function scoreBlindAnswers(exercises: Exercise[], answersText: string): BlindScore {
  const responses = new Map(
    answersText.split('\n').map((line) => {
      const [label = '', ...fields] = line.trim().split(/\s+/);
      return [label, fields.join(' ')];
    }),
  );
  const score: BlindScore = { itemCount: 0, agreedCount: 0, disagreements: [] };
  for (const exercise of exercises) {
    const response = responses.get(getBlindLabel(exercise)) ?? '';
    const [answerText = '', note] = response.split('#');
    const agreedCount = countAgreedItems(exercise, answerText);
    score.itemCount += exercise.questionCount;
    score.agreedCount += agreedCount;
    if (agreedCount < exercise.questionCount || note) {
      const expected = exercise.answer.map((value) => (typeof value === 'number' ? LETTERS[value] : value)).join(' ');
      score.disagreements.push({ id: exercise.id, expected, actual: response || '(none)' });
    }
  }
  return score;
}
