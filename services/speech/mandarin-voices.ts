import type { SpeechLine } from '@/domain/content/exercise';

export type Voice = { identifier: string; name: string; language: string };
type VoiceSelection = { voice: Voice; pitch: number };

/** Excludes Cantonese, which is tagged `zh-HK`, `zh-MO`, `zh-yue` or `yue`. */
const MANDARIN_LANGUAGE_PATTERN = /^(zh|cmn|zho)([-_](hans|hant))?([-_](cn|chn|tw|twn|sg))?$/i;
const TAIWAN_LANGUAGE_PATTERN = /tw/i;

/** iOS lists stylized Eloquence voices, and Android lists voices that need the network. */
const SECOND_CHOICE_IDENTIFIER_PATTERN = /eloquence|network/i;

/** The platforms do not report a voice's gender, so speakers are told apart by pitch. */
const SPEAKER_PITCHES: Record<SpeechLine['speaker'], number> = {
  narrator: 1,
  woman: 1.15,
  'second-woman': 1.35,
  man: 0.7,
  'second-man': 0.55,
};

/** Returns the best Mandarin voice with the speaker's pitch, or undefined when the phone has none. */
export function selectMandarinVoice(voices: Voice[], speaker: SpeechLine['speaker']): VoiceSelection | undefined {
  const [voice] = voices
    .filter(({ language }) => MANDARIN_LANGUAGE_PATTERN.test(language))
    .sort((first, second) => countDrawbacks(first) - countDrawbacks(second));
  return voice && { voice, pitch: SPEAKER_PITCHES[speaker] };
}

function countDrawbacks({ identifier, language }: Voice): number {
  return Number(TAIWAN_LANGUAGE_PATTERN.test(language)) + Number(SECOND_CHOICE_IDENTIFIER_PATTERN.test(identifier));
}
