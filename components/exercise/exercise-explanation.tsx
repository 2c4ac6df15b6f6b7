import { View } from 'react-native';

import { ExplanationText } from '@/components/chinese/explanation-text';
import { SectionLabel } from '@/components/ui/card';
import { createChoiceClip } from '@/domain/audio/audio-clip';
import type { ChoiceExercise, Exercise } from '@/domain/content/exercise';

import { ModelAnswer, Transcript, Translation } from './question-notes';

type ExerciseExplanationProps = { exercise: Exercise; showsPinyin: boolean };

/**
 * The explanation, transcript, model answer and translation of an answered exercise. Where an exercise has several
 * questions, its revealed view explains each beside its options.
 */
export function ExerciseExplanation({ exercise, showsPinyin }: ExerciseExplanationProps) {
  if (exercise.interaction === 'choice') {
    return <ChoiceExplanation exercise={exercise} showsPinyin={showsPinyin} />;
  }
  const { prompt, translation } = exercise;
  return (
    <View className="gap-2">
      {'modelAnswer' in prompt && (
        <>
          <SectionLabel>Model answer</SectionLabel>
          <ModelAnswer text={prompt.modelAnswer} />
        </>
      )}
      {'explanation' in prompt && <ExplanationText text={prompt.explanation} />}
      {translation && <Translation text={translation} />}
    </View>
  );
}

function ChoiceExplanation({ exercise, showsPinyin }: { exercise: ChoiceExercise; showsPinyin: boolean }) {
  const { audio, questions } = exercise.prompt;
  const singleQuestion = questions.length === 1 ? questions[0] : undefined;
  return (
    <View className="gap-2">
      {singleQuestion && <ExplanationText text={singleQuestion.explanation} />}
      {audio && (
        <View className="gap-1 rounded-control bg-surface-muted p-3">
          <SectionLabel>Transcript</SectionLabel>
          <Transcript lines={singleQuestion ? createChoiceClip(exercise).lines : audio} showsPinyin={showsPinyin} />
        </View>
      )}
      <Translation text={[exercise.translation, singleQuestion?.translation].filter(Boolean).join('\n')} />
    </View>
  );
}
