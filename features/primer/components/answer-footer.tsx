import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ModalFooter } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PrimerQuestion } from '@/domain/primer/primer-step';

import { ExampleRow } from './example-row';

type AnswerFooterProps = { question: PrimerQuestion; isCorrect: boolean; onNext: () => void };

export function describeVerdict(isCorrect: boolean): string {
  return isCorrect ? 'Correct' : 'Not quite';
}

/** Unlike `VerdictPanel`, it names no XP: the primer earns none. */
export function AnswerFooter({ question, isCorrect, onNext }: AnswerFooterProps) {
  const maxHeight = useWindowDimensions().height / 3;
  const color = isCorrect ? 'success' : 'danger';
  return (
    <View className={`rounded-t-hero pt-[3px] ${isCorrect ? 'bg-success' : 'bg-danger'}`}>
      <View className="rounded-t-hero bg-surface pt-4">
        <ScrollView style={{ maxHeight }}>
          <View className="px-5">
            <View className="flex-row items-center gap-2">
              <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={28} color={color} />
              <Text role="heading" variant="title" color={color}>
                {describeVerdict(isCorrect)}
              </Text>
            </View>
            <ExampleRow word={question.word} note={question.explanation} />
          </View>
        </ScrollView>
        <ModalFooter>
          <Button label="Next" onPress={onNext} />
        </ModalFooter>
      </View>
    </View>
  );
}
