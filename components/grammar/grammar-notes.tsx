import { View } from 'react-native';

import { ChineseText } from '@/components/chinese/chinese-text';
import { ExampleSentence } from '@/components/chinese/example-sentence';
import { ExplanationText } from '@/components/chinese/explanation-text';
import { useQuestionPinyin } from '@/components/chinese/use-pinyin';
import { Card, ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { GrammarPoint } from '@/domain/content/grammar-point';

/** The structure, explanation, examples and common mistake of a grammar point. */
export function GrammarNotes({ grammarPoint }: { grammarPoint: GrammarPoint }) {
  const { title, pattern, explanationTokens, examples, mistake } = grammarPoint;
  const showsPinyin = useQuestionPinyin(grammarPoint.level);
  return (
    <>
      <Card className="gap-3">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <View className="rounded-control bg-primary-soft px-4 py-3">
          <Text variant="large" color="primary" style={{ lineHeight: 28 }}>
            {pattern}
          </Text>
        </View>
        <ExplanationText text={explanationTokens} />
      </Card>
      <ListCard label="Examples">
        {examples.map((example) => (
          <View key={example.zh} className="py-3">
            <ExampleSentence example={example} />
          </View>
        ))}
      </ListCard>
      <Card label="Common mistake">
        <View accessible aria-label={`Wrong: ${mistake.wrong}`} className="flex-row items-center gap-2">
          <Icon name="close-circle" color="danger" />
          <Text variant="chinese" color="textMuted" className="flex-1" style={{ fontSize: 19 }}>
            {mistake.wrong}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Icon name="checkmark-circle" color="success" />
          <ChineseText text={mistake.right} fontSize={19} showsPinyin={showsPinyin} canLookUp />
        </View>
        <ExplanationText text={mistake.note} />
      </Card>
    </>
  );
}
