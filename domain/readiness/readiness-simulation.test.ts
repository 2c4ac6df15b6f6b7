import { range, sumBy } from 'es-toolkit';

import { content, createLearner } from '@/dev/testing/fixtures';
import { createResult, getExercise } from '@/dev/testing/result-fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import { EXAM_LEVELS, type ExamLevel } from '@/domain/content/level';
import { getBlueprint, type BlueprintSection } from '@/domain/exam/blueprint';
import { countSectionQuestions } from '@/domain/exam/blueprint-section';
import { createRandom, type Random } from '@/domain/random/random';

import { estimateReadiness } from './estimate-readiness';

const LEARNER_COUNT = 400;
const TEMPLATE_RESULT = { ...createResult(getExercise(1, 'L1'), 1), questionCount: 1 };

type ExamSectionCase = { level: ExamLevel; section: BlueprintSection };

const CASES = EXAM_LEVELS.flatMap((level) => getBlueprint(level).sections.map((section) => ({ level, section })));

/**
 * The learner's accuracy is between 35% and 90%, and each part's lies up to 10 points from it. Questions come at
 * random in the exam's proportions. Compositions score all or nothing, the noisiest grading that has the same mean.
 */
function simulateLearner({ level, section }: ExamSectionCase, answerCount: number, random: Random) {
  const accuracy = 0.35 + 0.55 * random();
  const parts = section.parts.map((part) => ({ ...part, accuracy: accuracy + 0.2 * (random() - 0.5) }));
  const questions = parts.flatMap((part) => range(part.itemCount).map(() => part));
  const trueScore = (100 * sumBy(questions, (question) => question.accuracy)) / countSectionQuestions(section);
  const exerciseResults = range(answerCount).flatMap((index) => {
    const part = questions[Math.floor(random() * questions.length)];
    const firstCorrectCount = Number(part && random() < part.accuracy);
    return part ? { ...TEMPLATE_RESULT, id: `${index}`, level, type: part.id, firstCorrectCount } : [];
  });
  const { sections } = estimateReadiness(level, createLearner({ exerciseResults }), content, TEST_START_TIME);
  const readiness = sections.find((candidate) => candidate.section === section.section);
  return readiness?.kind === 'estimated' ? [{ ...readiness.estimate, trueScore }] : [];
}

function simulateLearners(testCase: ExamSectionCase, answerCount: number) {
  const random = createRandom(`${testCase.level}-${testCase.section.section}-${answerCount}`);
  const estimates = range(LEARNER_COUNT).flatMap(() => simulateLearner(testCase, answerCount, random));
  const coveredCount = estimates.filter(({ low, high, trueScore }) => low <= trueScore && trueScore <= high).length;
  const maxWidth = Math.max(...estimates.map(({ low, high }) => high - low));
  return { coverage: coveredCount / estimates.length, maxWidth };
}

describe.each(CASES)('simulated learners in HSK $level $section.section', (testCase) => {
  test('have their true score in the range at least 90% of the time after 20 answers', () => {
    expect(simulateLearners(testCase, 20).coverage).toBeGreaterThanOrEqual(0.9);
  });

  test('have it in a range of at most 25 points at least 90% of the time after 60 answers', () => {
    const { coverage, maxWidth } = simulateLearners(testCase, 60);

    expect(coverage).toBeGreaterThanOrEqual(0.9);
    expect(maxWidth).toBeLessThanOrEqual(25);
  });
});
