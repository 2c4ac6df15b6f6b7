import { format } from 'date-fns';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import type { Exercise } from '@/domain/content/exercise';
import { describeExerciseType } from '@/domain/exam/exercise-types';
import { isCorrectScore } from '@/domain/scoring/xp';
import type { WritingGrade } from '@/domain/writing/writing-grade';
import { useContent } from '@/stores/hooks/use-content';

export function WritingRow({ grade, onPress }: { grade: WritingGrade; onPress: () => void }) {
  const title = describeTask(useContent().findExercise(grade.exerciseId));
  const time = format(grade.submittedAt, 'd MMM, p');
  const badge = describeStatus(grade);
  return (
    <PressableCard
      accessibilityLabel={`${title}, ${badge.label}, ${time}, ${grade.text}`}
      onPress={onPress}
      className="mb-3 flex-row items-center gap-2"
    >
      <View className="flex-1 gap-1">
        <Text variant="bodyBold">{title}</Text>
        <Text variant="chinese" numberOfLines={2} style={{ fontSize: 17, lineHeight: 26 }}>
          {grade.text}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
          <Badge {...badge} />
          <Text variant="caption" color="textMuted">
            {grade.mode === 'mock' ? `${time} · Mock` : time}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </PressableCard>
  );
}

function describeStatus({ status, score, failureReason }: WritingGrade): { label: string; tone: Tone } {
  if (score !== undefined) {
    return { label: `${score} / 100`, tone: isCorrectScore(score) ? 'primary' : 'accent' };
  }
  if (status === 'failed' && failureReason === 'quota') {
    return { label: 'Daily limit reached', tone: 'reward' };
  }
  return status === 'failed' ? { label: 'Grading failed', tone: 'danger' } : { label: 'Pending', tone: 'reward' };
}

/** `exercise` is undefined when an editor has removed it. */
function describeTask(exercise: Exercise | undefined): string {
  return exercise ? `HSK ${exercise.level} · ${describeExerciseType(exercise.level, exercise.type).title}` : 'Writing';
}
