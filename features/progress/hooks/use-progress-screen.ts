import { useNavigation } from '@react-navigation/native';

import { buildProgressData } from '@/domain/progress/progress-data';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';

export type ProgressScreenState = ReturnType<typeof useProgressScreen>;

export function useProgressScreen() {
  const navigation = useNavigation();
  return {
    ...buildProgressData(useScreenLearner(), useContent(), useNow()),
    openShare: () => navigation.navigate('Share'),
    openDailyActivity: () => navigation.navigate('DailyActivity'),
    openMilestones: () => navigation.navigate('Milestones'),
    openReadiness: () => navigation.navigate('Readiness'),
    openMockHistory: () => navigation.navigate('MockHistory'),
  };
}
