import type { ComponentType, ReactNode } from 'react';

import { PageOverlay } from '@/components/layout/page-overlay';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import { describeExerciseType } from '@/domain/exam/exercise-types';
import { formatPartNumber } from '@/domain/exam/mock-questions';
import type { MockReport } from '@/domain/exam/mock-report';
import { TARGET_SCORE } from '@/domain/exam/score-mock';
import { formatCount } from '@/domain/text/format';
import { useStores } from '@/stores/stores';

import type { MockReportState } from '../hooks/use-mock-report';
import type { ReportPageProps } from './report-page-props';
import { ReportSummary } from './report-summary';
import { ReviewPage } from './review-page';
import { SectionReportCard } from './section-report-card';
import { UngradedAnswersBanner } from './ungraded-answers-banner';

type MockReportViewProps = MockReportState & {
  /** The report is shown both inside a tab and in the full-screen flow. */
  PageComponent: ComponentType<ReportPageProps>;
  footer?: ReactNode;
  /** Shown under the total score. */
  children?: ReactNode;
};

export function MockReportView(props: MockReportViewProps) {
  const { report, reviewIndex, setReviewIndex, PageComponent, footer, children } = props;
  if (!report) {
    return (
      <PageComponent title="Mock report" footer={footer}>
        <EmptyState character="卷" title="Report not found" message="This mock is no longer part of your progress." />
      </PageComponent>
    );
  }
  const { result, sections, ungradedCount, skippedCount, withdrawnCount } = report;
  const review = reviewIndex !== undefined && (
    <ReviewPage
      key={reviewIndex}
      report={report}
      itemIndex={reviewIndex}
      onNavigate={setReviewIndex}
      PageComponent={PageComponent}
    />
  );
  return (
    <PageOverlay overlay={review}>
      <PageComponent title="Mock report" footer={footer}>
        <ReportSummary report={report} />
        {ungradedCount > 0 && <UngradedAnswersBanner report={report} />}
        {skippedCount > 0 && (
          <Banner
            tone="neutral"
            icon="volume-mute-outline"
            message={`${formatCount(skippedCount, 'question')} skipped, and left out of the score.`}
          />
        )}
        {withdrawnCount > 0 && (
          <Banner
            tone="neutral"
            icon="information-circle-outline"
            message={`${formatCount(withdrawnCount, 'question')} withdrawn from this paper, and left out of the score.`}
          />
        )}
        {children}
        <WeakestPartCard report={report} />
        <Text variant="caption" color="textMuted" className="pt-1">
          Tap a question number for its answer and explanation.
        </Text>
        {sections.map((sectionReport) => (
          <SectionReportCard
            key={sectionReport.section}
            level={result.level}
            sectionReport={sectionReport}
            onReview={setReviewIndex}
          />
        ))}
        <Text variant="caption" color="textMuted">
          {`No score scale or pass mark is published for HSK 3.0. Each section is estimated out of 100, with ${TARGET_SCORE} as the target.`}
        </Text>
      </PageComponent>
    </PageOverlay>
  );
}

function WeakestPartCard({ report: { result, weakestPart } }: { report: MockReport }) {
  const { startSession } = useStores().sessionActions;
  if (!weakestPart) {
    return null;
  }
  const { level } = result;
  const { section, type, score } = weakestPart;
  const { title, emblem, tone } = SECTION_STYLES[section];
  return (
    <ListCard label="Your weakest part">
      <ListRow
        title={`Drill "${describeExerciseType(level, type).title}"`}
        subtitle={`${title} · ${formatPartNumber(type)} · ${score}%`}
        leading={<Emblem character={emblem} tone={tone} />}
        onPress={() => startSession({ kind: 'drill', level, section, type })}
      />
    </ListCard>
  );
}
