import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { PLAN_BADGES } from '@/constants/plan-badges';
import type { Tone } from '@/constants/theme';
import { getPlanStatus, type PlanStatus } from '@/domain/study-plan/plan-status';
import { formatCount } from '@/domain/text/format';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';

type CardText = { lead: string; detail: string; badge?: { label: string; tone: Tone } };

export function ExamPlanCard() {
  const navigation = useNavigation();
  const learner = useScreenLearner();
  const content = useContent();
  const now = useNow();
  const { studyPlan } = learner.settings;
  const { lead, detail, badge } = describeStatus(studyPlan && getPlanStatus(studyPlan, learner, content, now));
  return (
    <PressableCard
      accessibilityLabel={[`${lead} ${detail}`, badge?.label].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('StudyPlan')}
      className="flex-row items-center gap-3"
    >
      <Icon name="calendar-outline" size={22} color="primary" />
      <Text className="flex-1">
        <Text variant="bodyBold">{lead}</Text> {detail}
      </Text>
      {badge ? <Badge {...badge} /> : <Icon name="chevron-forward" size={18} color="textMuted" />}
    </PressableCard>
  );
}

function describeStatus(status: PlanStatus | null): CardText {
  if (!status) {
    return { lead: 'Taking the exam?', detail: 'Get a study plan' };
  }
  switch (status.kind) {
    case 'exam-day':
      return { lead: 'Your exam is today.', detail: 'Good luck!' };
    case 'past':
      return { lead: 'Your exam date has passed.', detail: 'Plan what comes next' };
    default:
      return {
        lead: formatCount(status.daysLeft, 'day'),
        detail: 'to your exam',
        badge: PLAN_BADGES[status.kind],
      };
  }
}
