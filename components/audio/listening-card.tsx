import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { AudioClip } from '@/domain/audio/audio-clip';
import { formatCount } from '@/domain/text/format';
import { usePlayback } from '@/stores/hooks/use-playback';
import { useStopwatch } from '@/stores/hooks/use-stopwatch';

import { describeAudioFailure } from './audio-failure';

/** Leaving the question after this much of its audio uses up the play. */
const MIN_COUNTED_PLAY_MS = 3_000;

type ListeningCardProps = {
  clip: AudioClip;
  /** Shown until the answer is revealed. */
  title: string;
  /** Undefined for no limit. */
  remainingPlayCount?: number;
  isRevealed: boolean;
  shouldAutoPlay: boolean;
  /** A playback that fails, or that the system interrupts, does not count. */
  onPlayed?: () => void;
  /** Offered when the audio cannot play. */
  onSkip: () => void;
  /** Reports whether the card shows a failure, during which the question must not be answered. */
  onFailedChange?: (isFailed: boolean) => void;
};

/** The audio of a question: limited before the answer, with free and slow replay after it. */
export function ListeningCard(props: ListeningCardProps) {
  const { clip, title, remainingPlayCount, isRevealed, shouldAutoPlay, onPlayed, onSkip, onFailedChange } = props;
  const { status, play, stop } = usePlayback(clip);
  const getElapsedMs = useStopwatch();
  const failure = describeAudioFailure(status);
  const isPlaying = status === 'playing';
  const isLimited = remainingPlayCount !== undefined && !isRevealed;
  const isExhausted = isLimited && remainingPlayCount <= 0;
  useAnnouncement(failure?.title);

  const showsFailure = failure !== undefined && !isRevealed;
  const reportFailure = useEffectEvent((isFailed: boolean) => onFailedChange?.(isFailed));
  useLayoutEffect(() => {
    if (!showsFailure) {
      return undefined;
    }
    reportFailure(true);
    return () => reportFailure(false);
  }, [showsFailure]);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function playAndCount(): Promise<void> {
    const startTimeMs = getElapsedMs();
    const result = await play();
    const isAbandoned = result === 'stopped' && !isMountedRef.current;
    if (result === 'finished' || (isAbandoned && getElapsedMs() - startTimeMs >= MIN_COUNTED_PLAY_MS)) {
      onPlayed?.();
    }
  }

  const autoPlay = useEffectEvent(() => shouldAutoPlay && !isRevealed && !isExhausted && playAndCount());
  useEffect(() => void autoPlay(), []);

  if (showsFailure) {
    return (
      <Card className="items-center pb-2">
        <Icon name="volume-mute-outline" size={32} color="textMuted" />
        <Text role="alert" variant="heading" className="text-center">
          {failure.title}
        </Text>
        <Text variant="caption" color="textMuted" className="text-center">
          {failure.message}
        </Text>
        <Button label="Skip without penalty" onPress={onSkip} className="mt-1 self-stretch" />
        <Button label="Try again" variant="plain" onPress={playAndCount} />
      </Card>
    );
  }

  const playCountText = isLimited ? describePlayCount(remainingPlayCount, isPlaying) : 'Tap to replay';
  return (
    <Card className="flex-row items-center gap-4">
      <Pressable
        role="button"
        aria-label={isPlaying && !isLimited ? 'Stop audio' : 'Play audio'}
        disabled={isExhausted || (isLimited && isPlaying)}
        onPress={isPlaying ? stop : playAndCount}
        className={`rounded-full p-2 active:opacity-75 ${isPlaying ? 'bg-primary/30' : 'bg-primary-soft'} ${isExhausted ? 'opacity-40' : ''}`}
      >
        <View className="h-16 w-16 items-center justify-center rounded-full bg-primary">
          <Icon name={isPlaying ? 'volume-high' : 'play'} size={30} color="onPrimary" />
        </View>
      </Pressable>
      <View className="flex-1 items-start gap-0.5">
        <Text variant="bodyBold">{isRevealed ? 'Listen again' : title}</Text>
        {isRevealed ? (
          <Chip label="Slow replay" icon="hourglass-outline" onPress={() => play({ isSlow: true })} />
        ) : (
          // A larger scale would wrap this line during playback, and move the options when it ends.
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {playCountText}
            {Platform.OS === 'ios' && clip.audioUrl === undefined && '\nNo sound? Turn off silent mode.'}
          </Text>
        )}
      </View>
    </Card>
  );
}

function describePlayCount(remainingPlayCount: number, isPlaying: boolean): string {
  if (isPlaying) {
    return remainingPlayCount > 1
      ? `Playing · ${formatCount(remainingPlayCount - 1, 'play')} left`
      : 'Playing · last play';
  }
  return remainingPlayCount > 0 ? `${formatCount(remainingPlayCount, 'play')} left` : 'No plays left';
}
