import { useNavigation } from '@react-navigation/native';
import { maxBy } from 'es-toolkit';
import { useState } from 'react';

import { EXAM_SECTIONS } from '@/domain/content/exercise';
import { getExamLevel, type Level } from '@/domain/content/level';
import { calculateMockTotal } from '@/domain/exam/mock-report';
import { sumStatsByDate } from '@/domain/learner/daily-stat';
import { findWeakestSection, sumRecentSection } from '@/domain/progress/weakest-section';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

export type PracticeScreenState = ReturnType<typeof usePracticeScreen>;

export function usePracticeScreen() {
  const navigation = useNavigation();
  const { modalStore, sessionActions } = useStores();
  const learner = useScreenLearner();
  const content = useContent();
  const now = useNow();
  const { currentLevel } = learner.settings;
  // The choice does not change the study level, and lapses when that changes.
  const [choice, setChoice] = useState<{ level: Level; currentLevel: Level }>();
  const level = choice?.currentLevel === currentLevel ? choice.level : currentLevel;
  const examLevel = getExamLevel(level);
  const days = sumStatsByDate(learner.dailyStats.getAll());
  const weakestSection = findWeakestSection(days, level, now);
  const lastResult = maxBy(
    learner.mockResults.getAll().filter((result) => result.level === examLevel),
    (result) => result.finishedAt,
  );
  return {
    level,
    examLevel,
    weakestSection,
    sectionTotals: EXAM_SECTIONS.map((section) => sumRecentSection(days, section, now)),
    sitting: learner.mockSitting,
    lastMockTotal: lastResult && calculateMockTotal(lastResult, learner),
    mistakeCount: learner.exerciseResults.getAll().filter(({ id, mistake }) => mistake && content.findExercise(id))
      .length,
    navigation,
    chooseLevel: (chosenLevel: Level) => setChoice({ level: chosenLevel, currentLevel }),
    openMock: () => modalStore.open({ name: 'mock-exam', level: examLevel }),
    openToneDrill: () => modalStore.open({ name: 'tone-drill' }),
    drillWeakestSection: () =>
      sessionActions.startSession({ kind: 'drill', level: examLevel, section: weakestSection.section }),
  };
}
