import { View } from 'react-native';

import { useQuestionPinyin } from '@/components/chinese/use-pinyin';
import { ExerciseExplanation } from '@/components/exercise/exercise-explanation';
import { ExerciseView } from '@/components/exercise/exercise-view';
import { VerdictPanel } from '@/components/exercise/verdict-panel';
import { ModalFooter, Page } from '@/components/layout/page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { GraderNotice } from '@/components/writing/grader-notice';
import { WritingResult } from '@/components/writing/writing-result';
import type { Exercise } from '@/domain/content/exercise';
import { useStores } from '@/stores/stores';

import { useExerciseItem } from '../hooks/use-exercise-item';
import type { ItemProps } from './item-props';

export function ExerciseItem({ exercise, session, header }: ItemProps & { exercise: Exercise }) {
  const { advanceSession, reviseAnswer, stopListening } = useStores().sessionActions;
  const item = useExerciseItem(session, exercise);
  const showsPinyin = useQuestionPinyin(exercise.level);
  const { outcome } = item;

  if (outcome?.gradedAttemptId !== undefined) {
    const resultFooter = (
      <ModalFooter>
        <Button label="Next" onPress={() => advanceSession(session)} />
        {exercise.interaction === 'composition' && (
          <Button
            label="Revise and submit again"
            variant="plain"
            onPress={() => reviseAnswer(session, outcome.response.text)}
          />
        )}
      </ModalFooter>
    );
    return (
      <Page key="result" header={header} footer={resultFooter}>
        <WritingResult attemptId={outcome.gradedAttemptId} exercise={exercise} />
      </Page>
    );
  }

  const explanation = <ExerciseExplanation exercise={exercise} showsPinyin={showsPinyin} />;
  const isSingle = exercise.questionCount === 1;
  const submitControl = item.canSubmit ? (
    <Button
      label={item.isGradedRemotely ? 'Submit' : 'Check'}
      isDisabled={item.listening.isFailed}
      onPress={item.submit}
    />
  ) : (
    <View className="min-h-[54px] items-center justify-center rounded-control bg-surface-muted">
      <Text variant="bodyBold" color="textMuted">{`${item.answeredCount} of ${exercise.questionCount} answered`}</Text>
    </View>
  );
  const stopListeningButton = exercise.section === 'listening' && (
    <Button label="Can't listen now" variant="plain" onPress={() => stopListening(session)} />
  );
  const footer = outcome ? (
    <VerdictPanel verdicts={outcome.verdicts} onNext={() => advanceSession(session)}>
      {isSingle ? explanation : undefined}
    </VerdictPanel>
  ) : (
    <ModalFooter>
      {item.errorMessage && <Banner tone="danger" icon="alert-circle-outline" message={item.errorMessage} />}
      {item.isAnsweredByOneTap ? stopListeningButton : submitControl}
    </ModalFooter>
  );

  return (
    // A set is reviewed from its first question, so its page starts again at the top.
    <Page key={outcome && !isSingle ? 'review' : 'question'} header={header} footer={footer}>
      <ExerciseView
        exercise={exercise}
        response={item.response}
        onChange={item.changeResponse}
        isRevealed={outcome !== undefined}
        showsPinyin={showsPinyin}
        listening={item.listening}
      />
      {!outcome && !item.isAnsweredByOneTap && stopListeningButton}
      {!outcome && item.isGradedRemotely && <GraderNotice />}
      {outcome && !isSingle && exercise.translation && <Card>{explanation}</Card>}
    </Page>
  );
}
