import * as Speech from 'expo-speech';

import { deviceSpeech } from './device-speech';
import type { Utterance } from './speech-service';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'tingting', name: 'Tingting', language: 'zh-CN' }],
  speak: jest.fn(),
  stop: jest.fn(),
}));

const UTTERANCE: Utterance = { text: '你好', pinyin: ['nǐhǎo'], speaker: 'narrator', rate: 1 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('resolves on abort without an event from the synthesizer', async () => {
  const controller = new AbortController();
  const result = deviceSpeech.speak(UTTERANCE, controller.signal);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  await expect(result).resolves.toBeUndefined();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('stops the synthesizer when an utterance times out', async () => {
  const result = deviceSpeech.speak(UTTERANCE, new AbortController().signal).catch((error: Error) => error.message);

  await jest.advanceTimersByTimeAsync(6_200);

  expect(await result).toBe('Speech did not end within 6200 ms');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});
