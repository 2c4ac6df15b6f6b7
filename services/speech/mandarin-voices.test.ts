import { selectMandarinVoice, type Voice } from './mandarin-voices';

function createVoice(language: string, identifier = language): Voice {
  return { identifier, name: identifier, language };
}

test.each(['zh-CN', 'zh_CN', 'zh-Hans-CN', 'cmn-CN', 'zh', 'zh-TW'])('accepts the Mandarin voice %s', (language) => {
  expect(selectMandarinVoice([createVoice(language)], 'narrator')?.voice.language).toBe(language);
});

test.each(['zh-HK', 'yue-HK', 'zh-yue', 'ja-JP', 'en-US'])('never speaks with the voice %s', (language) => {
  expect(selectMandarinVoice([createVoice(language)], 'narrator')).toBeUndefined();
});

test('prefers a voice that works offline', () => {
  const voices = [createVoice('zh-CN', 'cmn-cn-x-ccc-network'), createVoice('zh-CN', 'cmn-cn-x-ccc-local')];

  expect(selectMandarinVoice(voices, 'narrator')?.voice.identifier).toBe('cmn-cn-x-ccc-local');
});

test('gives every speaker a different pitch', () => {
  const speakers = ['narrator', 'man', 'woman', 'second-man', 'second-woman'] as const;

  const pitches = speakers.map((speaker) => selectMandarinVoice([createVoice('zh-CN')], speaker)?.pitch);

  expect(new Set(pitches).size).toBe(5);
});
