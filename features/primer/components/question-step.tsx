import { useState } from 'react';
import { View } from 'react-native';

import { AudioButton } from '@/components/audio/audio-button';
import { getOptionLetter, getOptionState, OptionButton } from '@/components/exercise/option-button';
import { VerdictPanel } from '@/components/exercise/verdict-panel';
import { ModalFooter, Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { PrimerQuestion } from '@/domain/primer/primer-step';

import { createPrimerClip } from '../create-primer-clip';
import { ExampleRow } from './example-row';
import type { StepProps } from './step-props';
import { ToneContours } from './tone-contours';

type QuestionStepProps = StepProps & {
  step: PrimerQuestion;
  canListen: boolean;
  onStopListening: () => void;
  onAnswer: (isCorrect: boolean) => void;
};

export function QuestionStep({
  step,
  header,
  notice,
  canListen,
  onStopListening,
  onAnswer,
  onNext,
}: QuestionStepProps) {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const isRevealed = selectedIndex !== undefined;
  const listeningPrompt = canListen ? step.listeningPrompt : undefined;

  function selectOption(index: number): void {
    setSelectedIndex(index);
    onAnswer(index === step.answerIndex);
  }

  const footer = isRevealed ? (
    <VerdictPanel verdicts={[selectedIndex === step.answerIndex]} earnsXp={false} onNext={onNext}>
      <ExampleRow word={step.word} note={step.explanation} />
    </VerdictPanel>
  ) : (
    <ModalFooter>
      {listeningPrompt && <Button label="Can't listen now" variant="plain" onPress={onStopListening} />}
    </ModalFooter>
  );
  return (
    <Page header={header} footer={footer}>
      {notice}
      <Card className="min-h-24 flex-row items-center gap-4">
        {listeningPrompt && <AudioButton clip={createPrimerClip(step.word)} label="Play the word" shouldAutoPlay />}
        <Text role="heading" variant="heading" className="flex-1" style={{ fontSize: 20, lineHeight: 28 }}>
          {listeningPrompt ?? step.prompt}
        </Text>
      </Card>
      <View role="radiogroup" className="gap-2">
        {step.options.map(({ label, tones }, index) => (
          <OptionButton
            key={label}
            marker={getOptionLetter(index)}
            label={label}
            state={getOptionState(index === selectedIndex, index === step.answerIndex, isRevealed)}
            onPress={isRevealed ? undefined : () => selectOption(index)}
          >
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant="large">{label}</Text>
              {tones && <ToneContours tones={tones} size={tones.length === 1 ? 40 : 30} />}
            </View>
          </OptionButton>
        ))}
      </View>
    </Page>
  );
}
