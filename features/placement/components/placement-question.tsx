import { useState } from 'react';
import { View } from 'react-native';

import { Countdown } from '@/components/exam/countdown';
import { ExamHeader } from '@/components/exam/exam-header';
import { ExerciseView } from '@/components/exercise/exercise-view';
import { useListeningControls } from '@/components/exercise/use-listening-controls';
import { ModalFooter, Page } from '@/components/layout/page';
import { useBackHandler } from '@/components/layout/use-back-handler';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/sheet';
import { getBlueprint } from '@/domain/exam/blueprint';
import { PLACEMENT_ITEM_COUNT } from '@/domain/placement/placement-run';
import { EMPTY_RESPONSE } from '@/domain/scoring/response';
import { countAnsweredQuestions } from '@/domain/scoring/score-exercise';
import { useStopwatch } from '@/stores/hooks/use-stopwatch';

import type { PlacementScreenState, RunningPlacement } from '../hooks/use-placement-screen';

type PlacementQuestionProps = PlacementScreenState & { phase: RunningPlacement };

export function PlacementQuestion({ phase, answer, finish, stopListening, close }: PlacementQuestionProps) {
  const { run, exercise, deadline } = phase;
  const [response, setResponse] = useState(EMPTY_RESPONSE);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const listening = useListeningControls(() => stopListening(phase));
  const getElapsedMs = useStopwatch();
  const requestExit = () => setIsConfirmingExit(true);
  useBackHandler(requestExit);

  const header = (
    <ExamHeader
      title="Placement test"
      subtitle={`Question ${run.answers.length + 1} of ${PLACEMENT_ITEM_COUNT}`}
      progress={run.answers.length / PLACEMENT_ITEM_COUNT}
      onExit={requestExit}
      accessory={<Countdown deadline={deadline} onExpire={() => finish(run)} />}
    />
  );
  const footer = (
    <ModalFooter>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="I don't know"
          variant="secondary"
          className="grow"
          isDisabled={listening.isFailed}
          onPress={() => answer(phase, EMPTY_RESPONSE, getElapsedMs())}
        />
        <Button
          label="Next"
          className="min-w-32 grow"
          isDisabled={listening.isFailed || countAnsweredQuestions(exercise, response) < exercise.questionCount}
          onPress={() => answer(phase, response, getElapsedMs())}
        />
      </View>
    </ModalFooter>
  );

  return (
    <Page header={header} footer={footer}>
      <ExerciseView
        exercise={exercise}
        response={response}
        onChange={setResponse}
        isRevealed={false}
        showsPinyin={getBlueprint(exercise.level).showsPinyin}
        listening={listening}
      />
      {exercise.section === 'listening' && (
        <Button label="Can't listen now" variant="plain" onPress={listening.onSkip} />
      )}
      {isConfirmingExit && (
        <ConfirmSheet
          title="Leave the test?"
          message="Your answers so far will be lost, and you won't get a level."
          confirmLabel="Leave"
          cancelLabel="Keep going"
          onConfirm={close}
          onClose={() => setIsConfirmingExit(false)}
        />
      )}
    </Page>
  );
}
