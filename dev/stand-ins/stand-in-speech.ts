import { Platform } from 'react-native';

import { DEV_SERVER_URL } from '@/dev/dev-server';
import { VOICE_PATH, type VoiceRequest } from '@/dev/server/stand-in-api';
import { getDevicePlayer } from '@/services/recordings/device-recordings';
import { playAudio } from '@/services/recordings/play-audio';
import type { SpeechService } from '@/services/speech/speech-service';

/** Uses the platform's Mandarin voice where it has one, and else the dev server's eSpeak NG. */
export function createStandInSpeech(platformSpeech: SpeechService): SpeechService {
  // A browser without voices never lists them, so the check runs into its timeout once, starting at launch.
  const hasPlatformVoice = platformSpeech.hasMandarinVoice().catch(() => false);
  return {
    hasMandarinVoice: async () => true,
    async speak(utterance, signal) {
      if (await hasPlatformVoice) {
        await platformSpeech.speak(utterance, signal);
      } else if (!signal.aborted && !isAutoplayBlocked()) {
        await playAudio(getDevicePlayer(), getVoiceUrl(utterance), 1, signal);
      }
    },
  };
}

/** A browser refuses sound before the first click, as when a reload resumes a session. */
function isAutoplayBlocked(): boolean {
  return Platform.OS === 'web' && !navigator.userActivation.hasBeenActive;
}

function getVoiceUrl({ pinyin, speaker, rate }: VoiceRequest): string {
  const json = JSON.stringify({ pinyin, speaker, rate });
  return `${DEV_SERVER_URL.origin}${VOICE_PATH}?utterance=${encodeURIComponent(json)}`;
}
