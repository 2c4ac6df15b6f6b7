import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { AudioClip } from '@/domain/audio/audio-clip';
import type { PlaybackResult } from '@/stores/audio-player';
import { useStores } from '@/stores/stores';

export type PlaybackStatus = 'idle' | 'playing' | PlaybackResult;

type Playback = {
  status: PlaybackStatus;
  play: (options?: { isSlow: boolean }) => Promise<PlaybackResult>;
  stop: () => void;
};

/** Plays `clip` on request, and stops it when the component unmounts, its screen blurs or the app is left. */
export function usePlayback(clip: AudioClip): Playback {
  const { audioPlayer } = useStores();
  const navigation = use(NavigationContext);
  const [status, setStatus] = useState<PlaybackStatus>('idle');
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => {
    const abortPlayback = () => controllerRef.current?.abort();
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && abortPlayback());
    const removeBlurListener = navigation?.addListener('blur', abortPlayback);
    return () => {
      subscription.remove();
      removeBlurListener?.();
      abortPlayback();
    };
  }, [navigation]);

  async function play({ isSlow } = { isSlow: false }): Promise<PlaybackResult> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setStatus('playing');
    const result = await audioPlayer.play(clip, isSlow, controller);
    if (controllerRef.current === controller) {
      setStatus(result);
    }
    return result;
  }

  return { status, play, stop: () => controllerRef.current?.abort() };
}
