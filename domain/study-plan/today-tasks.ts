import { startOfDay } from 'date-fns';
import { takeWhile } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import { EXAM_SECTIONS, type ExamSection } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import type { Unit } from '@/domain/content/unit';
import { planEpisode } from '@/domain/episode/plan-episode';
import { sumStatsByDate, sumTallies } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';
import { getTodayTotal } from '@/domain/learner/today-stat';
import { findWeakestSection } from '@/domain/progress/weakest-section';
import type { SessionMode } from '@/domain/session/session';
import type { PathStep } from '@/domain/unit-path/build-path';

import type { ActivePlanStatus } from './plan-status';
import { scheduleMocks } from './schedule-mocks';
import type { StudyPlan } from './study-plan';
import { calculateDailyQuota, DRILL_INTERVAL_DAYS } from './workload';

/** More than the exam items of an episode and a checkpoint, and no more than the shortest drill has. */
const MIN_DRILL_ANSWER_COUNT = 5;

export type SessionTask =
  | { kind: 'episode'; newWordCount: number; dueCount: number }
  | { kind: 'reviews'; dueCount: number }
  | { kind: 'grammar' | 'checkpoint'; unit: Unit }
  | { kind: 'drill'; level: ExamLevel; section: ExamSection }
  | { kind: 'words'; unit: Unit; newWordCount: number };
export type PlanTask = SessionTask | { kind: 'mock'; number: number };

type PlanContext = { learner: Learner; content: Content; now: Date };

/** Lists what is left of today, in the order to do it. Finishing one task can unlock another. */
export function listTodayTasks(plan: StudyPlan, status: ActivePlanStatus, context: PlanContext): PlanTask[] {
  const { learner, content, now } = context;
  const unlockedSteps = status.workload.path.filter((step) => step.status !== 'locked');
  const { isFurtherRound, dueCount, newWordIds } = planEpisode(learner, content, status.workload.path, now);
  const grammarStep = unlockedSteps.find((step) => hasMetWords(step) && step.remainingGrammarIds.length > 0);
  const checkpointStep = takeWhile(unlockedSteps, hasMetWords).find(
    (step) => step.unit.isCheckpoint && step.status === 'available',
  );
  const wordStep = unlockedSteps.find((step) => !hasMetWords(step));
  const newWordCount = learner.settings.newWordsPerDay - getTodayTotal(learner, now).newWordCount;
  const mock = scheduleMocks(plan, learner, now).find(({ dayOffset }) => dayOffset === 0);

  const tasks: PlanTask[] = [];
  if (!isFurtherRound) {
    tasks.push({ kind: 'episode', newWordCount: newWordIds.length, dueCount });
  } else if (dueCount > 0) {
    tasks.push({ kind: 'reviews', dueCount });
  }
  if (grammarStep && !isGrammarQuotaMet(status, context)) {
    tasks.push({ kind: 'grammar', unit: grammarStep.unit });
  }
  if (checkpointStep) {
    tasks.push({ kind: 'checkpoint', unit: checkpointStep.unit });
  }
  // An episode stops at a checkpoint, and further rounds are reviews only, so lessons teach the rest of the quota.
  if (isFurtherRound && wordStep && newWordCount > 0) {
    tasks.push({ kind: 'words', unit: wordStep.unit, newWordCount });
  }
  if (mock) {
    tasks.push({ kind: 'mock', number: mock.number });
  } else if (status.daysLeft % DRILL_INTERVAL_DAYS === 0 && countExamAnswersToday(context) < MIN_DRILL_ANSWER_COUNT) {
    const { section } = findWeakestSection(sumStatsByDate(learner.dailyStats.getAll()), plan.level, now);
    tasks.push({ kind: 'drill', level: plan.level, section });
  }
  return tasks;
}

export function getTaskMode(task: SessionTask): SessionMode {
  if (task.kind === 'episode' || task.kind === 'reviews') {
    return { kind: 'episode' };
  }
  if (task.kind === 'drill') {
    return task;
  }
  return { kind: task.kind === 'checkpoint' ? 'checkpoint' : 'lesson', unitId: task.unit.id };
}

/** An answer that awaits its grade is not in the statistics yet. */
function countExamAnswersToday({ learner, now }: PlanContext): number {
  const { date, sections } = getTodayTotal(learner, now);
  const ungradedAnswers = learner.writingGrades
    .getAll()
    .filter((grade) => grade.submittedOn === date && grade.status !== 'graded');
  return sumTallies(EXAM_SECTIONS.map((section) => sections[section])).items + ungradedAnswers.length;
}

function hasMetWords(step: PathStep): boolean {
  return step.remainingWordIds.length === 0;
}

function isGrammarQuotaMet({ workload, daysLeft }: ActivePlanStatus, { learner, content, now }: PlanContext): boolean {
  const dayStartMs = startOfDay(now).getTime();
  const todayCount = workload.path
    .flatMap(({ unit, remainingGrammarIds }) => unit.grammarIds.filter((id) => !remainingGrammarIds.includes(id)))
    .map((grammarId) => content.findGrammarPoint(grammarId)?.exerciseIds ?? [])
    .filter((ids) => ids.some((id) => (learner.exerciseResults.get(id)?.firstAnsweredAt ?? 0) >= dayStartMs)).length;
  return todayCount >= calculateDailyQuota(workload.grammarCount + todayCount, daysLeft);
}
