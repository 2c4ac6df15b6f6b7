import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { orderBy } from 'es-toolkit';

import { DetailPage } from '@/components/layout/detail-page';
import { EmptyState } from '@/components/ui/empty-state';
import { PAGE_MARGIN } from '@/constants/theme';
import { getExamLevel } from '@/domain/content/level';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

import { MockResultCard } from '../components/mock-result-card';

export function MockHistoryScreen() {
  const navigation = useNavigation();
  const { modalStore } = useStores();
  const { mockResults, writingGrades, settings } = useScreenLearner();
  const results = orderBy(mockResults.getAll(), ['finishedAt'], ['desc']);

  if (results.length === 0) {
    const openMock = () => modalStore.open({ name: 'mock-exam', level: getExamLevel(settings.currentLevel) });
    return (
      <DetailPage title="Mock history">
        <EmptyState
          character="考"
          title="No mocks yet"
          message="Take a whole paper or one section. Each report is kept here."
          action={{ label: 'Take a timed mock', onPress: openMock }}
        />
      </DetailPage>
    );
  }
  return (
    <DetailPage title="Mock history" isScrollable={false}>
      <FlashList
        data={results}
        extraData={writingGrades}
        keyExtractor={(result) => result.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingVertical: 4 }}
        renderItem={({ item: result }) => (
          <MockResultCard
            result={result}
            grades={{ writingGrades }}
            onPress={() => navigation.navigate('MockReport', { resultId: result.id })}
          />
        )}
      />
    </DetailPage>
  );
}
