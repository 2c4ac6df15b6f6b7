import { meanBy, range } from 'es-toolkit';

import { getPlainText } from '@/domain/content/annotated-text';
import type { Exercise, Option } from '@/domain/content/exercise';
import type { ReportError } from '../content-error';

type Question = { options: Option[]; answerIndex: number };

const MAX_DEVIATION = 0.08;
/** In a smaller sample, chance alone often exceeds `MAX_DEVIATION`. */
const MIN_QUESTION_COUNT = 80;

function listChoiceQuestions(exercises: Exercise[]): Question[] {
  return exercises.flatMap((exercise) =>
    exercise.interaction === 'choice'
      ? exercise.prompt.questions.map(({ options }, index) => ({ options, answerIndex: exercise.answer[index] ?? 0 }))
      : [],
  );
}

/** Options of equal length share the credit. */
function scoreLongestOption({ options, answerIndex }: Question): number {
  const lengths = options.map((option) => ('text' in option ? getPlainText(option.text).length : 0));
  const maxLength = Math.max(...lengths);
  return lengths[answerIndex] === maxLength ? 1 / lengths.filter((length) => length === maxLength).length : 0;
}

/** Reports a blind strategy whose score on a level's choice questions is far from chance. */
export function checkAnswerBalance(exercises: Exercise[], report: ReportError): void {
  const checkStrategy = (name: string, questions: Question[], scoreQuestion: (question: Question) => number) => {
    const score = meanBy(questions, scoreQuestion);
    const chance = meanBy(questions, ({ options }) => 1 / options.length);
    if (questions.length >= MIN_QUESTION_COUNT && Math.abs(score - chance) > MAX_DEVIATION) {
      const formatPercent = (share: number) => `${(share * 100).toFixed(1)}%`;
      report(
        `always choosing ${name} scores ${formatPercent(score)} on ${questions.length} questions, expected within ${MAX_DEVIATION * 100} points of ${formatPercent(chance)}`,
      );
    }
  };

  checkStrategy(
    'the longest option',
    listChoiceQuestions(exercises.filter(({ pool }) => pool !== 'grammar')),
    scoreLongestOption,
  );
  const questions = listChoiceQuestions(exercises);
  for (const position of range(Math.max(0, ...questions.map(({ options }) => options.length)))) {
    checkStrategy(
      `option ${position + 1} (the order follows from the exercise ids)`,
      questions.filter(({ options }) => position < options.length),
      ({ answerIndex }) => Number(answerIndex === position),
    );
  }
}
