import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import { TARGET_SCORE } from '@/domain/exam/score-mock';
import type { SectionReadiness } from '@/domain/readiness/estimate-readiness';
import type { ScoreEstimate } from '@/domain/readiness/estimate-score';
import { bindCounts } from '@/domain/text/bind-counts';
import { formatCount } from '@/domain/text/format';

import type { ReadinessScreenState } from '../hooks/use-readiness-screen';

type SectionReadinessCardProps<Readiness = SectionReadiness> = { readiness: Readiness; state: ReadinessScreenState };

export function SectionReadinessCard({ readiness, state }: SectionReadinessCardProps) {
  const { title, emblem, tone } = SECTION_STYLES[readiness.section];
  const estimate = readiness.kind === 'estimated' ? readiness.estimate : undefined;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Emblem character={emblem} tone={tone} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {estimate
              ? `${compareWithTarget(estimate)} · ${bindCounts(formatCount(readiness.answerCount, 'answer'))}`
              : 'Not enough answers yet'}
          </Text>
        </View>
        {estimate && (
          <Text variant="display" maxFontSizeMultiplier={1.4} aria-label={`Estimated score ${estimate.score} of 100`}>
            {estimate.score}
          </Text>
        )}
      </View>
      {readiness.kind === 'estimated' ? (
        <RangeBar {...readiness.estimate} />
      ) : (
        <NextStep readiness={readiness} state={state} />
      )}
    </Card>
  );
}

function RangeBar({ score, low, high }: ScoreEstimate) {
  return (
    <View className="gap-1.5">
      <View aria-hidden className="h-5 justify-center">
        <View className="h-3 rounded-full bg-surface-muted" />
        <View
          className="absolute h-3 rounded-full bg-primary/40"
          style={{ left: `${low}%`, width: `${high - low}%` }}
        />
        <View className="absolute -ml-px h-5 w-0.5 bg-accent" style={{ left: `${TARGET_SCORE}%` }} />
        <View
          className="absolute -ml-2 h-4 w-4 rounded-full border-2 border-surface bg-primary"
          style={{ left: `${score}%` }}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionBold" color="primary">{`Likely ${low}–${high} of 100`}</Text>
        <Text variant="captionBold" color="accent">{`Target ${TARGET_SCORE}`}</Text>
      </View>
    </View>
  );
}

function NextStep({ readiness, state }: SectionReadinessCardProps<Extract<SectionReadiness, { kind: 'unmeasured' }>>) {
  const { section, nextPart, missingAnswerCount } = readiness;
  const { title } = SECTION_STYLES[section];
  const requiresSignIn = nextPart?.interaction === 'composition' && !state.isSignedIn;
  return (
    <>
      <Text color="textMuted">
        {requiresSignIn
          ? 'This estimate needs graded compositions, and grading needs an account.'
          : `Answer ${formatCount(missingAnswerCount, 'more new question')}, covering every question type, to get an estimate.`}
      </Text>
      <Button
        variant="secondary"
        label={requiresSignIn ? 'Sign in' : `Practice: ${nextPart?.title ?? title}`}
        onPress={requiresSignIn ? state.openSignIn : () => state.startDrill(section, nextPart?.id)}
      />
    </>
  );
}

function compareWithTarget({ low, high }: ScoreEstimate): string {
  if (low >= TARGET_SCORE) {
    return 'Above target';
  }
  return high < TARGET_SCORE ? 'Below target' : 'Too close to call';
}
