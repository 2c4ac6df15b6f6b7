import { useNavigation } from '@react-navigation/native';

import { getExamLevel } from '@/domain/content/level';
import { isLessonDone, PRIMER_LESSONS } from '@/domain/primer/primer-lessons';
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
  const learner = useScreenLearner();
  const data = buildHomeData(learner, content, now);
  const isAtFirstUnit = data.level === 1 && data.currentStep?.unit.id === content.getUnits(1)[0]?.id;
  const donePrimerLessonCount = PRIMER_LESSONS.filter(({ id }) => isLessonDone(id, learner)).length;
  return {
    ...data,
    greeting: getGreeting(now.getHours()),
    previewWords: data.episode.newWordIds.slice(0, PREVIEW_WORD_COUNT).flatMap((id) => content.findWord(id) ?? []),
    shouldOfferPrimer: isAtFirstUnit && donePrimerLessonCount < PRIMER_LESSONS.length,
    donePrimerLessonCount,
    startSession,
    openPrimer: () => navigation.navigate('Primer'),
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
