import { ModalFooter, Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { useBackHandler } from '@/components/layout/use-back-handler';
import { NewMilestonesCard } from '@/components/new-milestones-card';
import { Button } from '@/components/ui/button';
import { saveSitting } from '@/domain/exam/mock-submission';
import type { CelebratedMilestone } from '@/domain/progress/milestone';
import { useStores } from '@/stores/stores';

import { useMockReport } from '../hooks/use-mock-report';
import { MockReportView } from './mock-report-view';
import type { ReportPageProps } from './report-page-props';

type FinishedMockProps = { resultId: string; milestones: CelebratedMilestone[] };

/** The report at the end of a sitting, with the milestones that it earned. */
export function FinishedMock({ resultId, milestones }: FinishedMockProps) {
  const state = useMockReport(resultId);
  const closeReport = useCloseReport();
  useBackHandler(state.reviewIndex === undefined ? closeReport : () => state.setReviewIndex(undefined));
  return (
    <MockReportView {...state} PageComponent={ModalReportPage} footer={<Button label="Done" onPress={closeReport} />}>
      <NewMilestonesCard milestones={milestones} />
    </MockReportView>
  );
}

function ModalReportPage({ title, onBack, footer, children }: ReportPageProps) {
  const closeReport = useCloseReport();
  return (
    <Page
      header={<PageHeader title={title} exit={onBack ? 'back' : 'close'} onExit={onBack ?? closeReport} />}
      footer={<ModalFooter>{footer}</ModalFooter>}
    >
      {children}
    </Page>
  );
}

function useCloseReport(): () => void {
  const { learnerStore, modalStore } = useStores();
  return () => {
    modalStore.close();
    learnerStore.edit(saveSitting(null));
  };
}
