import { toNumberedPinyin } from './numbered-pinyin';
import type { VoiceRequest } from './stand-in-api';

const NORMAL_WORDS_PER_MINUTE = 165;
const OUTPUT_FILE = 'speech.wav';

const VOICE_VARIANTS: Record<VoiceRequest['speaker'], string> = {
  narrator: 'f2',
  woman: 'f3',
  'second-woman': 'f5',
  man: 'm3',
  'second-man': 'm1',
};

/** Returns a WAV file. eSpeak NG gets pinyin rather than hanzi, so it cannot choose a wrong reading. */
export async function synthesizeSpeech({ pinyin, speaker, rate }: VoiceRequest): Promise<Buffer> {
  const { default: runEspeak } = await import('espeak-ng');
  const espeak = await runEspeak({
    arguments: [
      ...['-v', `cmn-latn-pinyin+${VOICE_VARIANTS[speaker]}`],
      ...['-s', `${Math.round(NORMAL_WORDS_PER_MINUTE * rate)}`],
      ...['-w', OUTPUT_FILE],
      ...['--', toNumberedPinyin(pinyin)],
    ],
  });
  return Buffer.from(espeak.FS.readFile(OUTPUT_FILE));
}
