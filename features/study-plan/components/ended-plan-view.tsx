import { DetailPage } from '@/components/layout/detail-page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { formatLevel } from '@/domain/content/level';
import { DEFAULT_SETTINGS } from '@/domain/learner/settings';
import type { StudyPlan } from '@/domain/study-plan/study-plan';

import { formatPlanDate } from '../format-plan-date';
import type { StudyPlanScreenState } from '../hooks/use-study-plan-screen';

type EndedPlanProps = StudyPlanScreenState & { plan: StudyPlan; isExamDay: boolean };

export function EndedPlanView({ plan, isExamDay, now, navigation, startEditing, removePlan }: EndedPlanProps) {
  const level = formatLevel(plan.level);
  const footer = isExamDay ? (
    <>
      <Button label="Look over my mistakes" onPress={() => navigation.navigate('Mistakes')} />
      <Button label="Change the date" variant="plain" onPress={startEditing} />
    </>
  ) : (
    <>
      <Button label="Plan another exam" onPress={startEditing} />
      <Button label="Remove plan" variant="plain" onPress={removePlan} />
    </>
  );
  return (
    <DetailPage title="Study plan" footer={footer}>
      {isExamDay ? (
        <EmptyState
          character="加油"
          title={`Your ${level} exam is today`}
          message="Bring your ID and admission ticket, arrive early, and answer every question, even with a guess."
        />
      ) : (
        <EmptyState
          character="成"
          title="Your exam date has passed"
          message={`Your ${level} exam was set for ${formatPlanDate(plan.examDate, now)}. Remove the plan to go back to ${DEFAULT_SETTINGS.newWordsPerDay} new words a day.`}
        />
      )}
    </DetailPage>
  );
}
