import { Platform } from 'react-native';

import type { PlaybackStatus } from '@/stores/hooks/use-playback';

const VOICE_INSTRUCTIONS =
  Platform.OS === 'android'
    ? 'Open Settings, search for "Text-to-speech", choose Install voice data and add Chinese (China).'
    : 'Open Settings › Accessibility › Spoken Content › Voices and add Chinese (China mainland).';

/** Returns what to tell the learner about a failed playback, or undefined when it has not failed. */
export function describeAudioFailure(status: PlaybackStatus): { title: string; message: string } | undefined {
  if (status === 'no-voice') {
    return { title: 'No Mandarin voice on this phone', message: VOICE_INSTRUCTIONS };
  }
  if (status === 'unavailable') {
    return { title: 'Audio unavailable offline', message: 'This recording downloads when you are next online.' };
  }
  return undefined;
}
