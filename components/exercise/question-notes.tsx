import { View } from 'react-native';

import { ChineseText } from '@/components/chinese/chinese-text';
import { ExplanationText } from '@/components/chinese/explanation-text';
import { useExamplePinyin } from '@/components/chinese/use-pinyin';
import { Text } from '@/components/ui/text';
import type { AnnotatedText } from '@/domain/content/annotated-text';
import type { SpeechLine } from '@/domain/content/exercise';

const SPEAKER_LABELS: Record<SpeechLine['speaker'], string | undefined> = {
  narrator: undefined,
  man: '男',
  woman: '女',
  'second-man': '男2',
  'second-woman': '女2',
};

export function QuestionNotes({ translation, explanation }: { translation?: string; explanation: AnnotatedText }) {
  return (
    <View className="gap-1 rounded-control bg-surface-muted p-3">
      {translation && <Translation text={translation} />}
      <ExplanationText text={explanation} />
    </View>
  );
}

export function Translation({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}

export function Transcript({ lines, showsPinyin }: { lines: SpeechLine[]; showsPinyin: boolean }) {
  return (
    <View className="gap-1">
      {lines.map(({ speaker, text }, index) => (
        <View key={index} className="flex-row gap-2">
          {SPEAKER_LABELS[speaker] && (
            <Text
              variant="chinese"
              color="textMuted"
              style={{ fontSize: 14, lineHeight: 29, marginTop: showsPinyin ? 18 : 0 }}
            >
              {SPEAKER_LABELS[speaker]}
            </Text>
          )}
          <ChineseText text={text} fontSize={19} showsPinyin={showsPinyin} canLookUp />
        </View>
      ))}
    </View>
  );
}

export function ModelAnswer({ text }: { text: AnnotatedText }) {
  return <ChineseText text={text} fontSize={20} showsPinyin={useExamplePinyin()} canLookUp />;
}
