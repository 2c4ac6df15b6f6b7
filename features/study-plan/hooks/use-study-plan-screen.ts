import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { NO_PLAN_SETTINGS } from '@/domain/learner/settings';
import { getPlanStatus, type ActivePlanStatus } from '@/domain/study-plan/plan-status';
import type { StudyPlan } from '@/domain/study-plan/study-plan';
import { getTaskMode, type PlanTask } from '@/domain/study-plan/today-tasks';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

export type StudyPlanScreenState = ReturnType<typeof useStudyPlanScreen>;
export type ActivePlanProps = StudyPlanScreenState & { plan: StudyPlan; status: ActivePlanStatus };

export function useStudyPlanScreen() {
  const navigation = useNavigation();
  const { learnerStore, modalStore, sessionActions } = useStores();
  const learner = useScreenLearner();
  const content = useContent();
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const plan = learner.settings.studyPlan;

  function startTask(task: PlanTask): void {
    if (task.kind !== 'mock') {
      sessionActions.startSession(getTaskMode(task));
    } else if (plan) {
      modalStore.open({ name: 'mock-exam', level: plan.level });
    }
  }

  return {
    learner,
    content,
    now,
    navigation,
    plan,
    status: plan && getPlanStatus(plan, learner, content, now),
    isEditing,
    startEditing: () => setIsEditing(true),
    stopEditing: () => setIsEditing(false),
    startTask,
    changeSettings: learnerStore.changeSettings,
    removePlan: () => learnerStore.changeSettings(NO_PLAN_SETTINGS),
  };
}
