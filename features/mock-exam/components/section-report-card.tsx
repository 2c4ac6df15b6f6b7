import { View } from 'react-native';

import { SectionRow } from '@/components/exam/section-row';
import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import type { ExamLevel } from '@/domain/content/level';
import { describeExerciseType } from '@/domain/exam/exercise-types';
import { formatPartNumber } from '@/domain/exam/mock-questions';
import { MAX_SECTION_SCORE, type MockReport } from '@/domain/exam/mock-report';
import { TARGET_SCORE } from '@/domain/exam/score-mock';
import { formatClock } from '@/domain/text/format';

import { QuestionGrid } from './question-grid';
import { getScoreBadgeStyle } from './score-badge-style';

type SectionReportCardProps = {
  level: ExamLevel;
  sectionReport: MockReport['sections'][number];
  onReview: (itemIndex: number) => void;
};

export function SectionReportCard({ level, sectionReport, onReview }: SectionReportCardProps) {
  const { section, score, blankCount, durationMs, timeLimitMs, parts } = sectionReport;
  const { title } = SECTION_STYLES[section];
  const timeText = `${formatClock(durationMs)} used of ${formatClock(timeLimitMs)}`;
  return (
    <ListCard>
      <View>
        <SectionRow
          section={section}
          subtitle={blankCount > 0 ? `${timeText}\n${blankCount} left blank` : timeText}
          trailing={
            score === undefined ? (
              <Text color="textMuted">Not scored</Text>
            ) : (
              <Text variant="display" maxFontSizeMultiplier={1.4} aria-label={`${title} score: ${score} of 100`}>
                {score}
              </Text>
            )
          }
        />
        {score !== undefined && <TargetBar score={score} label={`${title} against the target`} />}
      </View>
      {parts.map((part) => (
        <View key={part.type} className="gap-2.5 py-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text variant="bodyBold" className="shrink">
              {`${formatPartNumber(part.type)} · ${describeExerciseType(level, part.type).title}`}
            </Text>
            <PartScoreBadge score={part.score} />
          </View>
          <QuestionGrid labelPrefix={`${title} question`} cells={part.questions} onSelect={onReview} />
        </View>
      ))}
    </ListCard>
  );
}

function TargetBar({ score, label }: { score: number; label: string }) {
  return (
    <View className="pb-3">
      <ProgressBar
        progress={score / MAX_SECTION_SCORE}
        label={label}
        color={score >= TARGET_SCORE ? 'success' : 'danger'}
      />
      <View className="-mt-3 items-end" style={{ width: `${TARGET_SCORE}%` }}>
        <View className="h-4 w-0.5 rounded-full bg-text" />
        <Text variant="caption" color="textMuted">{`Target ${TARGET_SCORE}`}</Text>
      </View>
    </View>
  );
}

function PartScoreBadge({ score }: { score: number | undefined }) {
  if (score === undefined) {
    return <Badge tone="neutral" label="Not scored" />;
  }
  return (
    <Badge
      {...getScoreBadgeStyle(score)}
      label={`${score}%`}
      accessibilityLabel={`${score}%, ${score >= TARGET_SCORE ? 'on' : 'below'} target`}
    />
  );
}
