import { useState } from 'react';

import { DetailPage } from '@/components/layout/detail-page';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { ConfirmSheet } from '@/components/ui/sheet';
import { DEFAULT_SETTINGS } from '@/domain/learner/settings';
import { buildTimeline } from '@/domain/study-plan/build-timeline';
import { listTodayTasks } from '@/domain/study-plan/today-tasks';

import type { ActivePlanProps } from '../hooks/use-study-plan-screen';
import { CountdownCard } from './countdown-card';
import { KnownWordsRow } from './known-words-row';
import { PlanNotice } from './plan-notice';
import { TimelineCard } from './timeline-card';
import { TodayCard } from './today-card';

export function ActivePlanView(props: ActivePlanProps) {
  const { plan, status, learner, now, navigation } = props;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  return (
    <DetailPage
      title="Study plan"
      accessory={
        <IconButton icon="create-outline" label="Change date or level" className="-mr-2" onPress={props.startEditing} />
      }
    >
      <CountdownCard plan={plan} status={status} newWordsPerDay={learner.settings.newWordsPerDay} now={now} />
      <PlanNotice {...props} />
      {status.kind !== 'paused' && <TodayCard tasks={listTodayTasks(plan, status, props)} onStart={props.startTask} />}
      <ListCard>
        <ListRow
          title="Exam readiness"
          subtitle="Your estimated score in each section"
          leading={<Icon name="speedometer-outline" size={22} color="primary" />}
          onPress={() => navigation.navigate('Readiness')}
        />
        <KnownWordsRow />
        <ListRow
          title="Daily reminder"
          value={learner.settings.reminderMinuteOfDay === null ? 'Off' : 'On'}
          leading={<Icon name="notifications-outline" size={22} color="primary" />}
          onPress={() => navigation.navigate('Reminder')}
        />
      </ListCard>
      {status.kind !== 'paused' && (
        <TimelineCard entries={buildTimeline(plan, status, learner, now)} level={plan.level} now={now} />
      )}
      <Button label="Remove plan" variant="plain" onPress={() => setIsConfirmingRemoval(true)} />
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove your plan?"
          message={`Your exam date is cleared and you go back to ${DEFAULT_SETTINGS.newWordsPerDay} new words a day. Everything that you have learned stays.`}
          confirmLabel="Remove plan"
          onConfirm={props.removePlan}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </DetailPage>
  );
}
