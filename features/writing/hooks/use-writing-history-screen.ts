import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { useState } from 'react';

import { getExamLevel } from '@/domain/content/level';
import { markPending } from '@/domain/writing/writing-grade';
import { useIsOnline } from '@/stores/hooks/use-is-online';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

export type WritingHistory = ReturnType<typeof useWritingHistoryScreen>;

export function useWritingHistoryScreen() {
  const navigation = useNavigation();
  const { learnerStore, modalStore, sessionActions } = useStores();
  const { writingGrades, settings } = useScreenLearner();
  const [isFilterOn, setIsFilterOn] = useState(false);
  const grades = orderBy(writingGrades.getAll(), ['submittedAt'], ['desc']);
  const ungradedGrades = grades.filter((grade) => grade.status !== 'graded');
  const failedGrades = ungradedGrades.filter((grade) => grade.status === 'failed');
  const canFilter = ungradedGrades.length > 0 && ungradedGrades.length < grades.length;
  return {
    grades: canFilter && isFilterOn ? ungradedGrades : grades,
    ungradedCount: ungradedGrades.length,
    failedCount: failedGrades.length,
    isSignedIn: learnerStore.accountId !== null,
    isOnline: useIsOnline(),
    canFilter,
    isFilterOn,
    setIsFilterOn,
    openAnswer: (attemptId: string) => navigation.navigate('WritingDetail', { attemptId }),
    openSignIn: () => modalStore.open({ name: 'sign-in' }),
    retryFailed: () => learnerStore.edit({ writingGrades: failedGrades.map(markPending) }),
    startDrill: () =>
      sessionActions.startSession({ kind: 'drill', level: getExamLevel(settings.currentLevel), section: 'writing' }),
  };
}
