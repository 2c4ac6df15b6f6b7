import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { PAGE_MARGIN } from '@/constants/theme';
import { formatCount } from '@/domain/text/format';

import type { WritingHistory } from '../hooks/use-writing-history-screen';
import { WritingRow } from './writing-row';

const TITLE = 'Writing history';

export function WritingHistoryView({ history }: { history: WritingHistory }) {
  if (history.grades.length === 0) {
    return (
      <DetailPage title={TITLE}>
        <EmptyState
          character="写"
          title="No writing yet"
          message="Each answer that you send for grading is kept here, with its score and corrections."
          action={{ label: 'Practice writing', onPress: history.startDrill }}
        />
      </DetailPage>
    );
  }
  const filterOptions = [
    { value: false, label: 'All' },
    { value: true, label: `Not graded (${history.ungradedCount})` },
  ];
  const header = history.ungradedCount > 0 && (
    <View className="gap-3 pb-3">
      {history.canFilter && (
        <SegmentedControl
          label="Show"
          options={filterOptions}
          value={history.isFilterOn}
          onChange={history.setIsFilterOn}
        />
      )}
      <UngradedBanner history={history} />
    </View>
  );
  return (
    <DetailPage title={TITLE} isScrollable={false}>
      <FlashList
        data={history.grades}
        keyExtractor={(grade) => grade.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingVertical: 4 }}
        ListHeaderComponent={header || null}
        renderItem={({ item: grade }) => <WritingRow grade={grade} onPress={() => history.openAnswer(grade.id)} />}
      />
    </DetailPage>
  );
}

function UngradedBanner({ history }: { history: WritingHistory }) {
  if (!history.isSignedIn) {
    const action = { label: 'Sign in', onPress: history.openSignIn };
    return <Banner icon="person-outline" message="Your answers are graded once you sign in." action={action} />;
  }
  if (!history.isOnline) {
    return (
      <Banner icon="cloud-offline-outline" message="You are offline. Pending answers are sent when you reconnect." />
    );
  }
  if (history.failedCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={`${formatCount(history.failedCount, 'answer')} could not be graded.`}
      action={{ label: history.failedCount > 1 ? 'Retry all' : 'Retry', onPress: history.retryFailed }}
    />
  );
}
