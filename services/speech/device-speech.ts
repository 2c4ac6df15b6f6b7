import { withTimeout } from 'es-toolkit';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { selectMandarinVoice } from './mandarin-voices';
import type { SpeechService, Utterance } from './speech-service';

/** Android answers the request for voices only once its speech engine has started, which can take seconds. */
const VOICE_LIST_TIMEOUT_MS = Platform.OS === 'android' ? 8_000 : 3_000;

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
  const options: Speech.SpeechOptions = {
    voice: selection.voice.identifier,
    // Android rejects a language with a region, and then silently speaks in the phone's language.
    language: Platform.OS === 'android' ? 'zh' : selection.voice.language,
    pitch: selection.pitch,
    rate,
    // iOS then handles interruptions and ducks other audio, whatever session a recording has left behind.
    useApplicationAudioSession: false,
  };
  await speakToEnd(text, options, BASE_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate, signal);
}

function speakToEnd(
  text: string,
  options: Speech.SpeechOptions,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => stop(new Error(`Speech did not end within ${timeoutMs} ms`)), timeoutMs);
    const handleAbort = () => stop();

    /** Clears the native queue, which later utterances wait in. iOS sends no event for one that has not started. */
    function stop(error?: Error): void {
      void Speech.stop();
      settle(error);
    }

    function settle(error?: Error): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
      if (error) {
        reject(error);
      } else {
        resolve();
      }
    }

    signal.addEventListener('abort', handleAbort);
    Speech.speak(text, { ...options, onDone: () => settle(), onStopped: () => settle(), onError: settle });
  });
}
