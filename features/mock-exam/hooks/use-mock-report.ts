import { useState } from 'react';

import { buildMockReport } from '@/domain/exam/mock-report';
import { useContent } from '@/stores/hooks/use-content';
import { useLearner } from '@/stores/hooks/use-learner';

export type MockReportState = ReturnType<typeof useMockReport>;

/** Follows the writing grades, so the scores change when a grade arrives. */
export function useMockReport(resultId: string) {
  const content = useContent();
  const result = useLearner((learner) => learner.mockResults.get(resultId));
  const writingGrades = useLearner((learner) => learner.writingGrades);
  const [reviewIndex, setReviewIndex] = useState<number>();
  const report = result && buildMockReport(result, { writingGrades }, content);
  return { report, reviewIndex, setReviewIndex };
}
