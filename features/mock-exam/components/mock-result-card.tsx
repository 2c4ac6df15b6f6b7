import { format } from 'date-fns';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import { formatLevel } from '@/domain/content/level';
import { formatPaperTitle } from '@/domain/exam/mock-papers';
import { calculateMockTotal, formatMockTotal } from '@/domain/exam/mock-report';
import type { MockResult } from '@/domain/exam/mock-result';
import { countUngradedAnswers, scoreMockSections, type Grades } from '@/domain/exam/score-mock';
import { formatCount } from '@/domain/text/format';

import { getScoreBadgeStyle } from './score-badge-style';

type MockResultCardProps = { result: MockResult; grades: Grades; onPress: () => void };

export function MockResultCard({ result, grades, onPress }: MockResultCardProps) {
  const title = `${formatLevel(result.level)} · ${formatPaperTitle(result.paperId)}`;
  const dateText = format(result.finishedAt, 'd MMM yyyy');
  const totalText = formatMockTotal(calculateMockTotal(result, grades));
  const ungradedCount = countUngradedAnswers(result, grades);
  const ungradedText = ungradedCount > 0 ? `${formatCount(ungradedCount, 'answer')} not graded yet` : undefined;
  return (
    <PressableCard
      accessibilityLabel={`${title}, ${dateText}, ${totalText}`}
      statusText={ungradedText}
      onPress={onPress}
      className="mb-3 gap-3"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <View>
            <Text variant="bodyBold">{title}</Text>
            <Text variant="caption" color="textMuted">
              {dateText}
            </Text>
          </View>
          <Text variant="title">{totalText}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {scoreMockSections(result, grades).map(({ section, score }) => (
          <Badge
            key={section}
            {...getScoreBadgeStyle(score)}
            label={`${SECTION_STYLES[section].title} ${score ?? 'not scored'}`}
          />
        ))}
        {ungradedText && <Badge tone="reward" icon="time-outline" label={ungradedText} />}
      </View>
    </PressableCard>
  );
}
