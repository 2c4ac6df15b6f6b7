import { View } from 'react-native';

import { Countdown } from '@/components/exam/countdown';
import { ExamHeader } from '@/components/exam/exam-header';
import { useBackHandler } from '@/components/layout/use-back-handler';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import { formatPartNumber, formatQuestionRange, numberQuestions } from '@/domain/exam/mock-questions';
import { isQuestionAnswered, type MockSitting } from '@/domain/exam/mock-sitting';

import { useMockPlayer } from '../hooks/use-mock-player';
import { AnswerSheet } from './answer-sheet';
import { MockItemPage } from './mock-item-page';

export function MockPlayer({ sitting, deadline }: { sitting: MockSitting; deadline: number }) {
  const player = useMockPlayer(sitting);
  const { openSheet, setOpenSheet } = player;
  const requestExit = () => setOpenSheet('exit');
  const closeSheet = () => setOpenSheet(undefined);
  useBackHandler(requestExit);

  const { items, itemIndex, section } = sitting;
  const currentItem = items[itemIndex];
  if (!currentItem) {
    throw new Error(`Mock sitting "${sitting.id}" has no item at itemIndex ${itemIndex}`);
  }
  const questions = numberQuestions(items, section);
  const answeredCount = questions.filter(({ item, questionIndex }) => isQuestionAnswered(item, questionIndex)).length;
  const header = (
    <ExamHeader
      title={`${SECTION_STYLES[section].title} · ${formatPartNumber(currentItem.type)}`}
      subtitle={formatQuestionRange(questions, itemIndex)}
      progress={answeredCount / questions.length}
      onExit={requestExit}
      accessory={
        <View className="-ml-1 -mr-3 flex-row items-center">
          <Countdown deadline={deadline} onExpire={player.submit} />
          <IconButton icon="grid-outline" label="Answer sheet" onPress={() => setOpenSheet('answers')} />
        </View>
      }
    />
  );

  return (
    <>
      <MockItemPage
        key={itemIndex}
        item={currentItem}
        firstQuestionNumber={questions.find((question) => question.itemIndex === itemIndex)?.number}
        header={header}
        player={player}
      />
      {openSheet === 'answers' && <AnswerSheet questions={questions} player={player} onClose={closeSheet} />}
      {openSheet === 'exit' && (
        <Sheet title="Take a break?" onClose={closeSheet}>
          <Text color="textMuted">The clock stops and your answers are kept. Resume from the Practice tab.</Text>
          <Button label="Save and exit" onPress={player.saveAndExit} />
          <Button label="Keep going" variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
