import { addDays, startOfDay } from 'date-fns';
import { range } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar/local-date';
import { EXAM_SECTIONS } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { ESTIMATED_SECONDS } from '@/domain/episode/plan-episode';
import { listMockPapers, recommendPaper, startSitting } from '@/domain/exam/mock-papers';
import { saveSitting, submitSection } from '@/domain/exam/mock-submission';
import { changeSettings } from '@/domain/learner/change-settings';
import { applyEdits, type Edits } from '@/domain/learner/learner';
import { createRandom } from '@/domain/random/random';
import { getPlanStatus } from '@/domain/study-plan/plan-status';
import { getAcceptedSettings, proposePlan } from '@/domain/study-plan/propose-plan';
import { getTaskMode, listTodayTasks } from '@/domain/study-plan/today-tasks';

import { createExerciseResponse } from './exercise-responses';
import { content, createRuleContext } from './fixtures';
import { SessionDriver } from './session-driver';

const ITEM_SECONDS = {
  'word-introduction': ESTIMATED_SECONDS.newWord - ESTIMATED_SECONDS.review,
  'word-question': ESTIMATED_SECONDS.review,
  'grammar-introduction': ESTIMATED_SECONDS.examItem,
  exercise: ESTIMATED_SECONDS.examItem,
};

type PlanScenario = { level: ExamLevel; dayCount: number; accuracy: number; missedDayIndexes: number[]; seed: string };

type SimulatedDay = {
  /** What Home showed in the morning. */
  statusKind: string;
  newWordsPerDay: number;
  taskKinds: string[];
  /** Without mocks, at the durations that the app assumes for each kind of item. */
  minutes: number;
  /** The cards that were due before this day and still are at its end. */
  overdueCount: number;
};

/** Accepts a plan and does what it lists each day, through the real session and mock rules. */
export function simulatePlan({ level, dayCount, accuracy, missedDayIndexes, seed }: PlanScenario) {
  const random = createRandom(seed);
  const isCorrect = () => random() < accuracy;
  const driver = new SessionDriver();
  const startTime = driver.now;
  const examDate = toLocalDate(addDays(startTime, dayCount));
  const proposal = proposePlan({ examDate, level }, driver.learner, content, startTime);
  const getContext = () => createRuleContext({ learner: driver.learner, now: driver.now });

  function edit(edits: Edits): void {
    driver.learner = applyEdits(driver.learner, edits, driver.now);
  }

  function getState() {
    const plan = driver.learner.settings.studyPlan;
    const status = plan && getPlanStatus(plan, driver.learner, content, driver.now);
    if (!plan || !status || !('workload' in status)) {
      throw new Error(`The plan is not active on ${toLocalDate(driver.now)}`);
    }
    return { status, task: listTodayTasks(plan, status, getContext())[0] };
  }

  function takeMock(): void {
    const paper = recommendPaper(listMockPapers({ level, sections: [...EXAM_SECTIONS] }, driver.learner, content));
    if (!paper) {
      throw new Error(`Level ${level} has no paper`);
    }
    const sitting = startSitting(paper, false, getContext());
    const responses = paper.exercises.map((exercise) => createExerciseResponse(exercise, isCorrect()));
    const items = sitting.items.map((item, index) => ({ ...item, response: responses[index] ?? item.response }));
    edit(saveSitting({ ...sitting, items }));
    while (driver.learner.mockSitting && driver.learner.mockSitting.phase.kind !== 'finished') {
      edit(submitSection(driver.learner.mockSitting, getContext()));
    }
  }

  function followPlan(): { seconds: number; taskKinds: string[] } {
    const { catchUpWordsPerDay } = getState().status;
    if (catchUpWordsPerDay !== undefined) {
      edit(changeSettings(driver.learner, { newWordsPerDay: catchUpWordsPerDay }, driver.now));
    }
    const startMs = driver.now.getTime();
    const taskKinds: string[] = [];
    for (let task = getState().task; task; task = getState().task) {
      taskKinds.push(task.kind);
      if (task.kind === 'mock') {
        takeMock();
      } else {
        const { items } = driver.start(getTaskMode(task)).finish(isCorrect).session;
        const seconds = items.reduce((total, item) => total + ITEM_SECONDS[item.kind], 0);
        driver.now = new Date(driver.now.getTime() + seconds * 1000);
      }
    }
    return { seconds: (driver.now.getTime() - startMs) / 1000, taskKinds };
  }

  edit(changeSettings(driver.learner, getAcceptedSettings(proposal, startTime), startTime));
  const days = range(dayCount).map((dayIndex): SimulatedDay => {
    driver.now = addDays(startTime, dayIndex);
    const dayStartMs = startOfDay(driver.now).getTime();
    const statusKind = getState().status.kind;
    const { seconds, taskKinds } = missedDayIndexes.includes(dayIndex) ? { seconds: 0, taskKinds: [] } : followPlan();
    const { cards, settings } = driver.learner;
    const overdueCount = cards.getAll().filter((card) => card.dueAt < dayStartMs).length;
    return { statusKind, newWordsPerDay: settings.newWordsPerDay, taskKinds, minutes: seconds / 60, overdueCount };
  });
  return { proposal, days, learner: driver.learner };
}
