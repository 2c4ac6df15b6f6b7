import { groupBy, sortBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import { EXAM_SECTIONS, type ExamSection, type Exercise } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import type { Learner, RuleContext } from '@/domain/learner/learner';
import { EMPTY_RESPONSE } from '@/domain/scoring/response';

import { getTimeLimitMs } from './blueprint-section';
import type { MockItem, MockSitting } from './mock-sitting';

export type MockPaper = {
  id: string;
  level: ExamLevel;
  /** Those of the requested sections, in exam order. */
  exercises: Exercise[];
  /** When any of `exercises` was last sat, or 0 when all are unseen. */
  lastSeenAt: number;
};

export function listMockPapers(
  { level, sections }: { level: ExamLevel; sections: ExamSection[] },
  learner: Learner,
  content: Content,
): MockPaper[] {
  const paperExercises = content
    .getExercises(level)
    .filter((exercise) => exercise.pool === 'paper' && sections.includes(exercise.section));
  const papers = Object.entries(groupBy(paperExercises, (exercise) => exercise.paperId ?? '')).map(
    ([id, exercises]) => {
      const finishTimes = learner.mockResults
        .getAll()
        .filter((result) => result.paperId === id && result.sections.some(({ section }) => sections.includes(section)))
        .map((result) => result.finishedAt);
      // A discarded sitting has no result, but its recorded answers were seen.
      const answerTimes = exercises.map((exercise) => learner.exerciseResults.get(exercise.id)?.answeredAt ?? 0);
      return {
        id,
        level,
        exercises: sortBy(exercises, [({ section }) => EXAM_SECTIONS.indexOf(section), 'type', 'order']),
        lastSeenAt: Math.max(...finishTimes, ...answerTimes),
      };
    },
  );
  return sortBy(papers, ['id']);
}

/** Returns the first unseen paper, or else the one that was sat longest ago. */
export function recommendPaper(papers: MockPaper[]): MockPaper | undefined {
  return sortBy(papers, ['lastSeenAt'])[0];
}

/** `3-paper-1` is "Paper 1". */
export function formatPaperTitle(paperId: string): string {
  return `Paper ${paperId.split('-').at(-1)}`;
}

/** Starts the clock of the paper's first section. */
export function startSitting(paper: MockPaper, showsAnswers: boolean, { now, createId }: RuleContext): MockSitting {
  const section = paper.exercises[0]?.section;
  if (!section) {
    throw new Error(`Paper "${paper.id}" has no exercises`);
  }
  return {
    id: createId(),
    level: paper.level,
    paperId: paper.id,
    showsAnswers,
    items: paper.exercises.map(createItem),
    itemIndex: 0,
    section,
    submittedSections: [],
    phase: { kind: 'running', deadline: now.getTime() + getTimeLimitMs(paper.level, section) },
  };
}

function createItem({ id, section, type, questionCount }: Exercise): MockItem {
  return {
    exerciseId: id,
    section,
    type,
    questionCount,
    response: EMPTY_RESPONSE,
    playCounts: {},
    durationMs: 0,
    isFlagged: false,
    isSkipped: false,
  };
}
