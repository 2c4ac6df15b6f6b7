import { View } from 'react-native';

import { getAccuracyColor } from '@/components/exam/section-row';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { DrillTypeSummary } from '@/domain/exam/drill-types';
import { formatPartNumber } from '@/domain/exam/mock-questions';
import { formatPercent } from '@/domain/text/format';

type DrillTypeCardProps = { drillType: DrillTypeSummary; onPress: () => void };

export function DrillTypeCard({ drillType, onPress }: DrillTypeCardProps) {
  const { id, title, tip, isExamPart, accuracy, seenQuestionCount, questionCount } = drillType;
  const label = isExamPart ? formatPartNumber(id) : 'Extra practice';
  const accuracyText = accuracy === undefined ? 'No score yet' : `${formatPercent(accuracy)} correct`;
  const seenText = `${seenQuestionCount} of ${questionCount} questions seen`;
  return (
    <PressableCard
      accessibilityLabel={[label, title, accuracyText, seenText, tip].join(', ')}
      onPress={onPress}
      className="gap-2"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <Text variant="heading">{title}</Text>
        </View>
        <View className="h-10 w-10 items-center justify-center rounded-full bg-primary-soft">
          <Icon name="arrow-forward" color="primary" />
        </View>
      </View>
      <ProgressBar progress={accuracy ?? 0} label="Accuracy" color={getAccuracyColor(accuracy ?? 0)} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionBold" color={accuracy === undefined ? 'textMuted' : 'text'}>
          {accuracyText}
        </Text>
        <Text variant="caption" color="textMuted">
          {seenText}
        </Text>
      </View>
      <View className="mt-1 flex-row gap-2 rounded-xl bg-background p-3">
        <Icon name="bulb-outline" size={17} color="rewardText" />
        <Text variant="caption" className="flex-1">
          {tip}
        </Text>
      </View>
    </PressableCard>
  );
}
