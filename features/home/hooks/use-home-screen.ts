import { useNavigation } from '@react-navigation/native';

import { getExamLevel } from '@/domain/content/level';
import { buildHomeData } from '@/domain/progress/home-data';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

const PREVIEW_WORD_COUNT = 5;

export type HomeScreenState = ReturnType<typeof useHomeScreen>;

export function useHomeScreen() {
  const navigation = useNavigation();
  const { startSession } = useStores().sessionActions;
  const content = useContent();
  const now = useNow();
  const data = buildHomeData(useScreenLearner(), content, now);
  return {
    ...data,
    greeting: getGreeting(now.getHours()),
    previewWords: data.episode.newWordIds.slice(0, PREVIEW_WORD_COUNT).flatMap((id) => content.findWord(id) ?? []),
    startSession,
    openPath: () => navigation.navigate('UnitPath'),
    drillWeakestSection: () =>
      startSession({ kind: 'drill', level: getExamLevel(data.level), section: data.weakestSection.section }),
  };
}

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) {
    return '早上好';
  }
  return hour >= 12 && hour < 18 ? '下午好' : '晚上好';
}
