import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { getAnswerXp, isCorrectScore } from '@/domain/scoring/xp';
import { formatCount } from '@/domain/text/format';
import { countFixes, diffCorrection } from '@/domain/writing/correction';
import type { Assessment, RubricLine } from '@/domain/writing/writing-grade';

import { CorrectionCard } from './correction-card';
import { RESULT_FIGURE_SIZE, ResultHeading } from './result-heading';

const MIN_EXCELLENT_SCORE = 90;

export function AssessmentView({ text, assessment }: { text: string; assessment: Assessment }) {
  const { score, rubric, corrected } = assessment;
  const segments = diffCorrection(text, corrected);
  const isCorrect = isCorrectScore(score);
  const ring = (
    <ProgressRing
      progress={score / 100}
      label={`Score: ${score} out of 100`}
      size={RESULT_FIGURE_SIZE}
      color={isCorrect ? 'primary' : 'accent'}
    >
      <Text variant="display" maxFontSizeMultiplier={1.2}>
        {score}
      </Text>
    </ProgressRing>
  );
  return (
    <>
      <ResultHeading
        figure={ring}
        title={describeScore(score)}
        message={describeFixes(countFixes(segments), score)}
        badge={<Badge isLarge tone="reward" label={`+${getAnswerXp(isCorrect)} XP`} />}
      />
      {corrected !== text && <CorrectionCard segments={segments} corrected={corrected} />}
      <ListCard>
        {rubric.map((line) => (
          <RubricRow key={line.criterion} line={line} />
        ))}
      </ListCard>
    </>
  );
}

function RubricRow({ line: { criterion, points, maxPoints, note } }: { line: RubricLine }) {
  return (
    <View className="gap-1.5 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyBold">{criterion}</Text>
        <Text variant="captionBold">{`${points} / ${maxPoints}`}</Text>
      </View>
      <ProgressBar progress={points / maxPoints} label={`${criterion}: ${points} of ${maxPoints} points`} />
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
    </View>
  );
}

function describeScore(score: number): string {
  if (score >= MIN_EXCELLENT_SCORE) {
    return 'Excellent';
  }
  return isCorrectScore(score) ? 'Well done' : 'Not quite';
}

function describeFixes(fixCount: number, score: number): string {
  if (fixCount > 0) {
    return `${formatCount(fixCount, 'fix', 'fixes')} to make.`;
  }
  return score >= MIN_EXCELLENT_SCORE ? 'Nothing to correct.' : 'The notes say what to improve.';
}
