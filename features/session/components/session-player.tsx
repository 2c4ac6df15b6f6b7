import { ModalFooter, Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { findCurrentOutcome, type Session, type SessionItem } from '@/domain/session/session';
import { useContent } from '@/stores/hooks/use-content';
import { useStores } from '@/stores/stores';

import { useSessionExit } from '../hooks/use-session-exit';
import { AutoAdvance } from './auto-advance';
import { ExerciseItem } from './exercise-item';
import { ExitMilestonesView } from './exit-milestones-view';
import { GrammarIntroduction, WordIntroduction } from './introductions';
import type { ItemProps } from './item-props';
import { WordQuestionItem } from './word-question-item';

export function SessionPlayer({ session, item }: { session: Session; item: SessionItem }) {
  const { isConfirmingExit, requestExit, confirmExit, cancelExit } = useSessionExit(session);
  if (session.rewards) {
    return <ExitMilestonesView milestones={session.rewards.milestones} onClose={requestExit} />;
  }

  const completedCount = session.index + (findCurrentOutcome(session) ? 1 : 0);
  const header = (
    <PageHeader
      exit="close"
      onExit={requestExit}
      accessory={
        <Text variant="captionBold" color="textMuted" className="pl-1">
          {`${session.index + 1} / ${session.items.length}`}
        </Text>
      }
    >
      <ProgressBar progress={completedCount / session.items.length} label="Session progress" />
    </PageHeader>
  );

  return (
    <>
      <AutoAdvance key={`${session.id}-${session.index}-${JSON.stringify(item)}`} session={session}>
        <ItemView session={session} item={item} header={header} />
      </AutoAdvance>
      {isConfirmingExit && (
        <ConfirmSheet
          title="Leave the checkpoint?"
          message="You keep the XP from your answers, but this try will not be scored."
          confirmLabel="Leave"
          cancelLabel="Keep going"
          onConfirm={confirmExit}
          onClose={cancelExit}
        />
      )}
    </>
  );
}

function ItemView({ item, ...props }: ItemProps & { item: SessionItem }) {
  const content = useContent();
  if (item.kind === 'exercise') {
    const exercise = content.findExercise(item.exerciseId);
    return exercise ? <ExerciseItem exercise={exercise} {...props} /> : <RemovedItem {...props} />;
  }
  if (item.kind === 'grammar-introduction') {
    const grammarPoint = content.findGrammarPoint(item.grammarId);
    return grammarPoint ? <GrammarIntroduction grammarPoint={grammarPoint} {...props} /> : <RemovedItem {...props} />;
  }
  const word = content.findWord(item.wordId);
  if (!word) {
    return <RemovedItem {...props} />;
  }
  return item.kind === 'word-question' ? (
    <WordQuestionItem word={word} question={item} {...props} />
  ) : (
    <WordIntroduction word={word} {...props} />
  );
}

/** A content update can remove an item from a session that was started before it. */
function RemovedItem({ session, header }: ItemProps) {
  const { skipItem, advanceSession } = useStores().sessionActions;
  const showNextItem = findCurrentOutcome(session) ? advanceSession : skipItem;
  const footer = (
    <ModalFooter>
      <Button label="Next" onPress={() => showNextItem(session)} />
    </ModalFooter>
  );
  return (
    <Page header={header} footer={footer}>
      <EmptyState character="换" title="This item was withdrawn" message="It is skipped without penalty." />
    </Page>
  );
}
