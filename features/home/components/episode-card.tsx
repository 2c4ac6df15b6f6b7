import { compact } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { formatLevel } from '@/domain/content/level';
import { estimateEpisodeMinutes, type EpisodePlan } from '@/domain/episode/plan-episode';
import { isGoalMet } from '@/domain/learner/daily-stat';
import { bindCounts } from '@/domain/text/bind-counts';
import { formatCount } from '@/domain/text/format';
import { getStepAction } from '@/domain/unit-path/next-action';

import type { HomeScreenState } from '../hooks/use-home-screen';

/** In a narrower window, or with larger text, the description does not fit beside the ring. */
const MIN_TWO_COLUMN_WIDTH = 360;

export function EpisodeCard({
  level,
  today,
  episode,
  isEpisodeStarted,
  previewWords,
  currentStep,
  startSession,
  openPath,
}: HomeScreenState) {
  const isDone = episode.isFurtherRound && episode.dueCount === 0;
  const startLabel = isEpisodeStarted ? 'Continue' : 'Start';
  const stepAction = currentStep && getStepAction(currentStep);
  const isPathBlocking = !isDone && currentStep?.remainingWordIds.length === 0 && episode.newWordIds.length === 0;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const description = (
    <Text variant="caption" color="onHeroMuted">
      {isDone ? 'No reviews are due right now.' : bindCounts(describeEpisode(episode))}
    </Text>
  );
  return (
    <HeroCard>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="label" color="onHeroMuted" maxFontSizeMultiplier={1.4}>
            {`${formatLevel(level)} · ${isDone ? 'done for today' : `about ${estimateEpisodeMinutes(episode)} min`}`}
          </Text>
          <Text
            role="heading"
            variant="title"
            color="onHero"
            maxFontSizeMultiplier={1.4}
            style={{ fontSize: 26, lineHeight: 32 }}
          >
            Today&apos;s episode
          </Text>
          {!isNarrow && description}
        </View>
        <ProgressRing
          progress={today.xp / today.goalXp}
          label={`Daily goal: ${today.xp} of ${today.goalXp} XP`}
          color="reward"
          trackColor="hill"
        >
          <Text variant="heading" color="onHero" allowFontScaling={false} style={{ lineHeight: 20 }}>
            {today.xp}
          </Text>
          <Text variant="caption" color="onHeroMuted" allowFontScaling={false} style={{ fontSize: 11, lineHeight: 14 }}>
            {isGoalMet(today) ? 'XP today' : `of ${today.goalXp} XP`}
          </Text>
        </ProgressRing>
      </View>
      {isNarrow && description}
      {previewWords.length > 0 && (
        // Words that wrap to a second row are clipped.
        <View className="h-9 flex-row flex-wrap gap-1.5 overflow-hidden">
          {previewWords.map((word) => (
            <View key={word.id} className="h-9 grow items-center justify-center rounded-xl bg-on-hero/10 px-2">
              <Text
                variant="chinese"
                color="onHero"
                maxFontSizeMultiplier={1.25}
                style={{ fontSize: 17, lineHeight: 28 }}
              >
                {word.hanzi}
              </Text>
            </View>
          ))}
        </View>
      )}
      {isDone ? (
        <Button
          variant="reward"
          label={stepAction?.label ?? 'See your path'}
          onPress={stepAction ? () => startSession(stepAction.mode) : openPath}
        />
      ) : (
        <Button
          variant="reward"
          icon="play"
          label={episode.isFurtherRound ? 'Another round' : startLabel}
          onPress={() => startSession({ kind: 'episode' })}
        />
      )}
      {isPathBlocking && stepAction && (
        <Button variant="secondary" label={stepAction.label} onPress={() => startSession(stepAction.mode)} />
      )}
    </HeroCard>
  );
}

function describeEpisode({ reviewWordIds, dueCount, newWordIds, examItemCount }: EpisodePlan): string {
  const laterCount = dueCount - reviewWordIds.length;
  return compact([
    reviewWordIds.length > 0 && formatCount(reviewWordIds.length, 'review'),
    newWordIds.length > 0 && `${newWordIds.length} new`,
    examItemCount > 0 && formatCount(examItemCount, 'exam item'),
  ])
    .join(' · ')
    .concat(laterCount > 0 ? `\n${laterCount} more due after this round` : '');
}
