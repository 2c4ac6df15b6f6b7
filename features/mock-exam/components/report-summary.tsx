import { format } from 'date-fns';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/hero-card';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { formatLevel } from '@/domain/content/level';
import { formatPaperTitle } from '@/domain/exam/mock-papers';
import { formatMockTotal, MAX_SECTION_SCORE, type MockReport, type MockTotal } from '@/domain/exam/mock-report';
import { TARGET_SCORE } from '@/domain/exam/score-mock';
import { formatCount } from '@/domain/text/format';

export function ReportSummary({ report: { result, total, ungradedCount } }: { report: MockReport }) {
  return (
    <HeroCard className="flex-row flex-wrap items-center gap-4">
      {total && (
        <ProgressRing
          size={96}
          progress={total.score / total.maxScore}
          label={`Estimated score: ${formatMockTotal(total)}`}
          color="reward"
          trackColor="hill"
        >
          <Text variant="display" color="onHero" allowFontScaling={false} style={{ lineHeight: 32 }}>
            {total.score}
          </Text>
          <Text variant="caption" color="onHeroMuted" allowFontScaling={false}>
            {`of ${total.maxScore}`}
          </Text>
        </ProgressRing>
      )}
      <View className="min-w-32 flex-1 gap-1">
        <Text variant="label" color="onHeroMuted">
          {total && ungradedCount > 0 ? 'Score so far' : 'Estimated score'}
        </Text>
        <Text role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.4}>
          {total ? compareWithTarget(total, ungradedCount === 0) : 'Not scored'}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {`${formatLevel(result.level)} · ${formatPaperTitle(result.paperId)}\n${format(result.finishedAt, 'd MMM yyyy')}`}
        </Text>
      </View>
    </HeroCard>
  );
}

function compareWithTarget({ score, maxScore }: MockTotal, isFinal: boolean): string {
  const shortfall = (maxScore / MAX_SECTION_SCORE) * TARGET_SCORE - score;
  if (shortfall > 0) {
    return `${formatCount(shortfall, 'point')} to the target`;
  }
  return isFinal ? 'Target reached' : 'On target';
}
