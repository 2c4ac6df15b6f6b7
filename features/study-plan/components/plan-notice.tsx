import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatLevel } from '@/domain/content/level';
import { proposePlan } from '@/domain/study-plan/propose-plan';
import { formatCount } from '@/domain/text/format';

import type { ActivePlanProps } from '../hooks/use-study-plan-screen';

/** Says why the plan is behind or paused, with the action that recovers it. */
export function PlanNotice({ plan, status, learner, content, now, changeSettings, startEditing }: ActivePlanProps) {
  const { currentLevel, newWordsPerDay } = learner.settings;
  const { catchUpWordsPerDay, unreachableWordCount } = status;
  if (status.kind === 'paused') {
    return (
      <Card label="Plan paused">
        <Text>{`Your episodes teach ${formatLevel(currentLevel)} words now, and this plan is for ${formatLevel(plan.level)}.`}</Text>
        <Button
          label={`Switch to ${formatLevel(plan.level)}`}
          onPress={() => changeSettings({ currentLevel: plan.level })}
        />
      </Card>
    );
  }
  return (
    <>
      {unreachableWordCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`This date is not realistic: ${formatCount(unreachableWordCount, 'word')} won't fit before it, even at the fastest pace.`}
          action={{ label: 'Change', onPress: startEditing }}
        />
      )}
      {catchUpWordsPerDay !== undefined && (
        <Card label="Catch up">
          <Text>
            {`Go from ${newWordsPerDay} to ${formatCount(catchUpWordsPerDay, 'new word')} a day. With reviews, that takes about ${formatCount(proposePlan(plan, learner, content, now).minutesPerDay, 'minute')} a day.`}
          </Text>
          <Button
            label={`Use ${formatCount(catchUpWordsPerDay, 'word')} a day`}
            onPress={() => changeSettings({ newWordsPerDay: catchUpWordsPerDay })}
          />
        </Card>
      )}
      {status.hasReviewBacklog && (
        <Banner
          icon="layers-outline"
          message="Reviews from earlier days are waiting. Finish today's rounds to clear them."
        />
      )}
      {status.hasOverdueMock && (
        <Banner icon="timer-outline" message="You missed a mock paper, so it has moved to the next free day." />
      )}
    </>
  );
}
