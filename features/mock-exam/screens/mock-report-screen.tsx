import { DetailPage } from '@/components/layout/detail-page';
import { useRouteParams } from '@/components/layout/use-route-params';
import { useScreenBackHandler } from '@/components/layout/use-screen-back-handler';

import { MockReportView } from '../components/mock-report-view';
import { useMockReport } from '../hooks/use-mock-report';

export function MockReportScreen() {
  const { resultId } = useRouteParams<'MockReport'>();
  return <PastReport key={resultId} resultId={resultId} />;
}

function PastReport({ resultId }: { resultId: string }) {
  const state = useMockReport(resultId);
  useScreenBackHandler(state.reviewIndex === undefined ? undefined : () => state.setReviewIndex(undefined));
  return <MockReportView {...state} PageComponent={DetailPage} />;
}
