import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { PLAN_BADGES } from '@/constants/plan-badges';
import type { Tone } from '@/constants/theme';
import { getPlanStatus, type PlanStatus } from '@/domain/study-plan/plan-status';
import { listTodayTasks, type PlanTask } from '@/domain/study-plan/today-tasks';
import { formatCount } from '@/domain/text/format';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';

type CardText = { lead: string; detail?: string; caption?: string; badge?: { label: string; tone: Tone } };

export function ExamPlanCard() {
  const navigation = useNavigation();
  const learner = useScreenLearner();
  const content = useContent();
  const now = useNow();
  const { studyPlan } = learner.settings;
  const status = studyPlan && getPlanStatus(studyPlan, learner, content, now);
  const { lead, detail, caption, badge } = describeStatus(status);
  const isRunning = studyPlan && (status?.kind === 'on-track' || status?.kind === 'behind');
  const taskText = isRunning ? describeTasks(listTodayTasks(studyPlan, status, { learner, content, now })) : undefined;
  const captionText = caption ?? taskText;
  return (
    <PressableCard
      accessibilityLabel={[detail ? `${lead} ${detail}` : lead, caption, badge?.label].filter(Boolean).join(', ')}
      statusText={taskText}
      onPress={() => navigation.navigate('StudyPlan')}
      className="flex-row items-center gap-3"
    >
      <Icon name="calendar-outline" size={22} color="primary" />
      <View className="flex-1">
        <Text>
          <Text variant="bodyBold">{lead}</Text> {detail}
        </Text>
        {captionText && (
          <Text variant="caption" color="textMuted">
            {captionText}
          </Text>
        )}
      </View>
      {badge ? <Badge {...badge} /> : <Icon name="chevron-forward" size={18} color="textMuted" />}
    </PressableCard>
  );
}

function describeTasks(tasks: PlanTask[]): string {
  if (tasks.some((task) => task.kind === 'mock')) {
    return 'A mock is due today';
  }
  return tasks.length > 0 ? `${formatCount(tasks.length, 'task')} left today` : 'Nothing left today';
}

function describeStatus(status: PlanStatus | null): CardText {
  if (!status) {
    return { lead: 'Taking the exam?', caption: 'Get a study plan' };
  }
  switch (status.kind) {
    case 'exam-day':
      return { lead: 'Your exam is today', caption: 'Good luck!' };
    case 'past':
      return { lead: 'Your exam date has passed', caption: 'Plan what comes next' };
    default:
      return {
        lead: formatCount(status.daysLeft, 'day'),
        detail: 'to your exam',
        badge: PLAN_BADGES[status.kind],
      };
  }
}
