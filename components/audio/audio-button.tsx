import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { AudioClip } from '@/domain/audio/audio-clip';
import { usePlayback } from '@/stores/hooks/use-playback';

import { describeAudioFailure } from './audio-failure';

type AudioButtonProps = { clip: AudioClip; label: string; shouldAutoPlay?: boolean };

/** Plays a clip without a limit. A failure is explained only when the learner asked for the audio. */
export function AudioButton({ clip, label, shouldAutoPlay }: AudioButtonProps) {
  const { status, play, stop } = usePlayback(clip);
  const [isRequested, setIsRequested] = useState(false);
  const failure = describeAudioFailure(status);
  const isPlaying = status === 'playing';

  const autoPlay = useEffectEvent(() => shouldAutoPlay && void play());
  useEffect(() => void autoPlay(), []);

  function handlePress(): void {
    setIsRequested(true);
    void (isPlaying ? stop() : play());
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={handlePress}
        className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${isPlaying ? 'bg-primary' : 'bg-primary-soft'}`}
      >
        <Icon name={failure ? 'volume-mute' : 'volume-high'} color={isPlaying ? 'onPrimary' : 'primary'} />
      </Pressable>
      {isRequested && failure && (
        <Sheet title={failure.title} onClose={() => setIsRequested(false)}>
          <Text color="textMuted">{failure.message}</Text>
        </Sheet>
      )}
    </>
  );
}
