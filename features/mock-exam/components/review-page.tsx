import type { ComponentType } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import { formatPartNumber, formatQuestionRange } from '@/domain/exam/mock-questions';
import type { MockReport, QuestionStatus } from '@/domain/exam/mock-report';
import type { MockAnswer } from '@/domain/exam/mock-result';
import { hasAnswer } from '@/domain/exam/mock-sitting';

import { AnswerReview } from './answer-review';
import type { ReportPageProps } from './report-page-props';

type ReviewPageProps = {
  report: MockReport;
  itemIndex: number;
  /** Undefined returns to the report. */
  onNavigate: (itemIndex: number | undefined) => void;
  PageComponent: ComponentType<ReportPageProps>;
};

export function ReviewPage({ report, itemIndex, onNavigate, PageComponent }: ReviewPageProps) {
  const { answers } = report.result;
  const answer = answers[itemIndex];
  if (!answer) {
    return null;
  }
  const questions = report.sections.find(({ section }) => section === answer.section)?.questions ?? [];
  const itemQuestions = questions.filter((question) => question.itemIndex === itemIndex);
  const statuses = itemQuestions.map(({ status }) => status);
  const isLast = itemIndex === answers.length - 1;
  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label="Previous"
        variant="secondary"
        className="grow"
        isDisabled={itemIndex === 0}
        onPress={() => onNavigate(itemIndex - 1)}
      />
      <Button
        label={isLast ? 'Back to report' : 'Next'}
        className="min-w-32 grow"
        onPress={() => onNavigate(isLast ? undefined : itemIndex + 1)}
      />
    </View>
  );
  return (
    <PageComponent
      title={`${SECTION_STYLES[answer.section].title} · ${formatPartNumber(answer.type)}`}
      onBack={() => onNavigate(undefined)}
      footer={footer}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyBold">{formatQuestionRange(questions, itemIndex)}</Text>
        <VerdictBadge answer={answer} statuses={statuses} />
      </View>
      <AnswerReview {...answer} firstQuestionNumber={itemQuestions[0]?.number} />
    </PageComponent>
  );
}

function VerdictBadge({ answer, statuses }: { answer: MockAnswer; statuses: QuestionStatus[] }) {
  if (statuses.includes('unscored')) {
    return <Badge tone="neutral" label="Not scored" />;
  }
  const correctCount = statuses.filter((status) => status === 'correct').length;
  if (correctCount === statuses.length) {
    return <Badge tone="success" icon="checkmark" label="Correct" />;
  }
  const wrongLabel = statuses.length > 1 ? `${correctCount} of ${statuses.length} correct` : 'Not quite';
  return <Badge tone="danger" icon="close" label={hasAnswer(answer) ? wrongLabel : 'Not answered'} />;
}
