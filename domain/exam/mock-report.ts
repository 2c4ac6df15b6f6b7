import { minBy, sum } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import { hasQuestionAnswer } from '@/domain/scoring/response';
import { isCorrectScore } from '@/domain/scoring/xp';

import { getTimeLimitMs } from './blueprint-section';
import { groupByPart, numberQuestions } from './mock-questions';
import type { MockAnswer, MockResult } from './mock-result';
import { countUngradedAnswers, scoreMockAnswers, scoreMockSections, type Grades } from './score-mock';

export const MAX_SECTION_SCORE = 100;

export type QuestionStatus = 'correct' | 'wrong' | 'unscored';
export type MockTotal = { score: number; maxScore: number };
export type MockReport = ReturnType<typeof buildMockReport>;

/** Adds up the scored sections. Returns undefined when there is none. */
export function calculateMockTotal(result: MockResult, grades: Grades): MockTotal | undefined {
  const scores = scoreMockSections(result, grades).flatMap(({ score }) => score ?? []);
  return scores.length === 0 ? undefined : { score: sum(scores), maxScore: scores.length * MAX_SECTION_SCORE };
}

export function formatMockTotal(total: MockTotal | undefined): string {
  return total ? `${total.score} of ${total.maxScore}` : 'Not scored';
}

export function buildMockReport(result: MockResult, grades: Grades, content: Content) {
  const items = result.answers.map((answer) => ({
    ...answer,
    questionCount:
      answer.verdicts.length || (answer.questionCount ?? content.findExercise(answer.exerciseId)?.questionCount ?? 1),
  }));
  const sections = result.sections.map(({ section, durationMs }) => {
    const sectionItems = items.filter((item) => item.section === section);
    const questions = numberQuestions(items, section).map((question) => ({
      ...question,
      status: getQuestionStatus(question.item, question.questionIndex, grades),
    }));
    const parts = groupByPart(questions).map((part) => ({
      ...part,
      section,
      score: scoreMockAnswers(
        sectionItems.filter((item) => item.type === part.type),
        grades,
      ),
    }));
    const score = scoreMockAnswers(sectionItems, grades);
    const blankCount = questions.filter(
      ({ item, questionIndex, status }) => status === 'wrong' && !hasQuestionAnswer(item.response, questionIndex),
    ).length;
    const timeLimitMs = getTimeLimitMs(result.level, section);
    return { section, score, blankCount, durationMs, timeLimitMs, questions, parts };
  });
  const imperfectParts = sections
    .flatMap(({ parts }) => parts)
    .flatMap(({ section, type, score }) =>
      score !== undefined && score < MAX_SECTION_SCORE ? { section, type, score } : [],
    );
  const excludedQuestions = sections
    .flatMap(({ questions }) => questions)
    .filter(({ item, status }) => status === 'unscored' && item.gradedAttemptId === undefined);
  const withdrawnCount = excludedQuestions.filter(({ item }) => !content.findExercise(item.exerciseId)).length;
  return {
    result,
    sections,
    total: calculateMockTotal(result, grades),
    weakestPart: minBy(imperfectParts, (part) => part.score),
    ungradedCount: countUngradedAnswers(result, grades),
    skippedCount: excludedQuestions.length - withdrawnCount,
    withdrawnCount,
  };
}

function getQuestionStatus(answer: MockAnswer, questionIndex: number, grades: Grades): QuestionStatus {
  const score = scoreMockAnswers([answer], grades);
  if (score === undefined) {
    return 'unscored';
  }
  return (answer.verdicts[questionIndex] ?? isCorrectScore(score)) ? 'correct' : 'wrong';
}
