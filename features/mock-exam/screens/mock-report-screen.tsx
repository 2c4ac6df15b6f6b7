import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { useRouteParams } from '@/components/layout/use-route-params';

import { MockReportView } from '../components/mock-report-view';
import { useMockReport } from '../hooks/use-mock-report';

export function MockReportScreen() {
  const { resultId } = useRouteParams<'MockReport'>();
  return <PastReport key={resultId} resultId={resultId} />;
}

function PastReport({ resultId }: { resultId: string }) {
  const state = useMockReport(resultId);
  const { reviewIndex, setReviewIndex } = state;
  const isReviewVisible = useIsFocused() && reviewIndex !== undefined;

  // Android's back button closes a reviewed item before it leaves the report.
  useEffect(() => {
    if (!isReviewVisible) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setReviewIndex(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [isReviewVisible, setReviewIndex]);

  return <MockReportView {...state} PageComponent={DetailPage} />;
}
