import { subDays } from 'date-fns';
import { maxBy, minBy, sumBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { ExamSection } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { getBlueprint, type BlueprintPart, type BlueprintSection } from '@/domain/exam/blueprint';
import { countSectionQuestions } from '@/domain/exam/blueprint-section';
import type { Learner } from '@/domain/learner/learner';

import { countAnswers, estimatePartAccuracy, estimateScore, type ScoreEstimate } from './estimate-score';
import { listFirstAttempts, type FirstAttempt } from './first-attempts';

export const READINESS_DAY_COUNT = 60;

const MAX_PART_ANSWER_COUNT = 60;
const MIN_PART_ANSWER_COUNT = 3;
const MIN_SECTION_ANSWER_COUNT = 15;
/** A section of two essays needs two papers' worth of answers, not 15 essays. */
const MIN_PAPER_COUNT = 2;

type PartLoss = { section: ExamSection; part: BlueprintPart; accuracy: number; lostPoints: number };

export type SectionReadiness = { section: ExamSection; answerCount: number } & (
  | { kind: 'estimated'; estimate: ScoreEstimate; losses: PartLoss[] }
  /** `nextPart` is the one to practice next. */
  | { kind: 'unmeasured'; missingAnswerCount: number; nextPart: BlueprintPart | undefined }
);

type Readiness = { sections: SectionReadiness[]; largestLoss: PartLoss | undefined };

export function estimateReadiness(level: ExamLevel, learner: Learner, content: Content, now: Date): Readiness {
  const startTime = subDays(now, READINESS_DAY_COUNT).getTime();
  const attempts = listFirstAttempts(level, learner, content).filter(({ answeredAt }) => answeredAt >= startTime);
  const sections = getBlueprint(level).sections.map((section) => estimateSection(section, attempts));
  const losses = sections.flatMap((section) => (section.kind === 'estimated' ? section.losses : []));
  const largestLoss = maxBy(losses, (loss) => loss.lostPoints);
  return { sections, largestLoss: largestLoss && largestLoss.lostPoints >= 1 ? largestLoss : undefined };
}

function estimateSection(blueprintSection: BlueprintSection, attempts: FirstAttempt[]): SectionReadiness {
  const { section, parts } = blueprintSection;
  const questionCount = countSectionQuestions(blueprintSection);
  const samples = parts.map((part) => ({
    part,
    weight: part.itemCount / questionCount,
    scores: attempts
      .filter((attempt) => attempt.type === part.id)
      .flatMap((attempt) => attempt.scores)
      .slice(0, MAX_PART_ANSWER_COUNT),
  }));
  const answerCount = countAnswers(samples);
  const missingAnswerCount = Math.max(
    Math.min(MIN_SECTION_ANSWER_COUNT, MIN_PAPER_COUNT * questionCount) - answerCount,
    sumBy(samples, ({ part, scores }) => Math.max(0, Math.min(MIN_PART_ANSWER_COUNT, part.itemCount) - scores.length)),
  );
  if (missingAnswerCount > 0) {
    const nextPart = minBy(
      samples,
      ({ part, scores }) => scores.length / Math.min(MIN_PART_ANSWER_COUNT, part.itemCount),
    );
    return { section, answerCount, kind: 'unmeasured', missingAnswerCount, nextPart: nextPart?.part };
  }
  const losses = samples.map((sample) => {
    const accuracy = estimatePartAccuracy(sample, samples);
    return { section, part: sample.part, accuracy, lostPoints: 100 * sample.weight * (1 - accuracy) };
  });
  return { section, answerCount, kind: 'estimated', estimate: estimateScore(samples), losses };
}
