import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExerciseExplanation } from '@/components/exercise/exercise-explanation';
import { ExerciseView } from '@/components/exercise/exercise-view';
import { useAudioFailure } from '@/components/exercise/use-audio-failure';
import { VerdictPanel } from '@/components/exercise/verdict-panel';
import { ModalFooter, Page } from '@/components/layout/page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { GraderNotice } from '@/components/writing/grader-notice';
import { getBlueprint } from '@/domain/exam/blueprint';
import { hasAnswer, type MockItem } from '@/domain/exam/mock-sitting';
import { requiresGrader } from '@/domain/scoring/record-answer';
import { countAnsweredQuestions } from '@/domain/scoring/score-exercise';
import { findWritingError } from '@/domain/writing/writing-text';
import { useContent } from '@/stores/hooks/use-content';
import { useStores } from '@/stores/stores';

import type { MockPlayerState } from '../hooks/use-mock-player';
import { AnswerReview } from './answer-review';

type MockItemPageProps = {
  item: MockItem;
  firstQuestionNumber: number | undefined;
  header: ReactNode;
  player: MockPlayerState;
};

export function MockItemPage({ item, firstQuestionNumber, header, player }: MockItemPageProps) {
  const { sitting } = player;
  const exercise = useContent().findExercise(item.exerciseId);
  const isSignedIn = useStores().learnerStore.accountId !== null;
  const audioFailure = useAudioFailure(player.recordAudioFailure);
  const { outcome } = item;
  const { showsPinyin } = getBlueprint(sitting.level);

  // A single question is marked in place. A set or a graded answer is reviewed from the top of a new page.
  if (!exercise || (outcome && outcome.verdicts.length !== 1)) {
    const resultFooter = outcome?.verdicts.length ? (
      <VerdictPanel verdicts={outcome.verdicts} onNext={player.showNextItem} />
    ) : (
      <ModalFooter>
        <Button label="Next" onPress={player.showNextItem} />
      </ModalFooter>
    );
    return (
      <Page key="result" header={header} footer={resultFooter}>
        {!outcome && (
          <Banner tone="neutral" icon="information-circle-outline" message="This item is left out of your score." />
        )}
        <AnswerReview {...item} firstQuestionNumber={firstQuestionNumber} gradedAttemptId={outcome?.gradedAttemptId} />
      </Page>
    );
  }

  const lengthError = item.response.text.trim() === '' ? undefined : findWritingError(item.response.text);
  const isComplete = countAnsweredQuestions(exercise, item.response) === exercise.questionCount;
  const canCheck = sitting.showsAnswers && isComplete && !item.isSkipped && !lengthError;
  const skipNotice = describeSkip(item, audioFailure.isFailed);
  const hasPreviousItem = sitting.items[sitting.itemIndex - 1]?.section === sitting.section;
  const footer = outcome ? (
    <VerdictPanel verdicts={outcome.verdicts} onNext={player.showNextItem}>
      <ExerciseExplanation exercise={exercise} showsPinyin={showsPinyin} />
    </VerdictPanel>
  ) : (
    <ModalFooter>
      {skipNotice && <Banner tone="neutral" icon="volume-mute-outline" message={skipNotice} />}
      {lengthError && <Banner tone="danger" icon="alert-circle-outline" message={lengthError} />}
      <View className="flex-row flex-wrap items-center gap-2">
        {hasPreviousItem && (
          <IconButton
            icon="chevron-back"
            label="Previous"
            color="text"
            className="-ml-2"
            onPress={() => player.showItem(sitting.itemIndex - 1)}
          />
        )}
        <Button
          label={item.isFlagged ? 'Unflag' : 'Flag'}
          icon={item.isFlagged ? 'flag' : 'flag-outline'}
          variant={item.isFlagged ? 'reward' : 'secondary'}
          className="min-w-[120px]"
          onPress={player.toggleFlag}
        />
        <Button
          label={canCheck ? 'Check' : 'Next'}
          className="grow"
          onPress={canCheck ? player.checkItem : player.showNextItem}
        />
      </View>
    </ModalFooter>
  );

  return (
    <Page key="question" header={header} footer={footer}>
      <ExerciseView
        exercise={exercise}
        response={item.response}
        onChange={player.changeResponse}
        isRevealed={outcome !== undefined}
        showsPinyin={showsPinyin}
        firstQuestionNumber={firstQuestionNumber}
        listening={{
          playCounts: item.playCounts,
          isSkipped: item.isSkipped,
          ...audioFailure,
          onPlayed: player.recordPlay,
          onSkip: player.skipItem,
        }}
      />
      {!outcome && requiresGrader(exercise, 'mock', isSignedIn) && <GraderNotice />}
    </Page>
  );
}

/** Returns the notice of a skipped item. A blank one needs none while its audio card shows the failure. */
function describeSkip(item: MockItem, isAudioFailed: boolean): string | undefined {
  if (!item.isSkipped) {
    return undefined;
  }
  if (hasAnswer(item)) {
    return 'Not scored until the audio plays.';
  }
  return isAudioFailed ? undefined : 'Skipped without penalty. Answer it to have it scored.';
}
