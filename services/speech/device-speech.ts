import { withTimeout } from 'es-toolkit';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { selectMandarinVoice } from './mandarin-voices';
import type { SpeechService, Utterance } from './speech-service';

/** Android never answers the request for voices when the phone has no speech engine. */
const VOICE_LIST_TIMEOUT_MS = 3_000;

/** iOS never reports a speech error, so an utterance that takes this long counts as failed. */
const BASE_TIMEOUT_MS = 5_000;
const TIMEOUT_PER_CHARACTER_MS = 600;

export const deviceSpeech: SpeechService = {
  hasMandarinVoice: async () => selectMandarinVoice(await listVoices(), 'narrator') !== undefined,
  speak,
};

function listVoices(): Promise<Speech.Voice[]> {
  return withTimeout(Speech.getAvailableVoicesAsync, VOICE_LIST_TIMEOUT_MS);
}

async function speak({ text, speaker, rate }: Utterance, signal: AbortSignal): Promise<void> {
  const selection = selectMandarinVoice(await listVoices(), speaker);
  if (!selection) {
    throw new Error('No Mandarin voice is installed');
  }
  if (signal.aborted) {
    return;
  }
  const speakToEnd = () =>
    new Promise<void>((resolve, reject) => {
      Speech.speak(text, {
        voice: selection.voice.identifier,
        // Android rejects a language with a region, and then silently speaks in the phone's language.
        language: Platform.OS === 'android' ? 'zh' : selection.voice.language,
        pitch: selection.pitch,
        rate,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    });
  signal.addEventListener('abort', Speech.stop);
  try {
    await withTimeout(speakToEnd, BASE_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate);
  } finally {
    signal.removeEventListener('abort', Speech.stop);
  }
}
