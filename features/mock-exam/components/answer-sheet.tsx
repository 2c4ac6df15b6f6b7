import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import type { Content } from '@/domain/content/content';
import { describeExerciseType } from '@/domain/exam/exercise-types';
import { formatPartNumber, groupByPart, type NumberedQuestion } from '@/domain/exam/mock-questions';
import { isQuestionAnswered, type MockItem } from '@/domain/exam/mock-sitting';
import { countCharacters, MAX_WRITING_LENGTH } from '@/domain/writing/writing-text';
import { useContent } from '@/stores/hooks/use-content';

import type { MockPlayerState } from '../hooks/use-mock-player';
import { QuestionGrid, type QuestionCell } from './question-grid';

type AnswerSheetProps = { questions: NumberedQuestion<MockItem>[]; player: MockPlayerState; onClose: () => void };

export function AnswerSheet({ questions, player, onClose }: AnswerSheetProps) {
  const { level, section } = player.sitting;
  const content = useContent();
  const cells = questions.map((question) => ({
    ...question,
    status: getCellStatus(question, content),
    isFlagged: question.item.isFlagged && !question.item.outcome,
  }));
  const unansweredCount = cells.filter(({ status }) => status === 'unanswered').length;
  const overlongCell = cells.find(({ item }) => countCharacters(item.response.text) > MAX_WRITING_LENGTH);
  const footer = (
    <>
      {overlongCell && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`Answer ${overlongCell.number} is over ${MAX_WRITING_LENGTH} characters. Shorten it: if time runs out, the rest is not graded.`}
        />
      )}
      <Button label={`Submit ${section}`} isDisabled={overlongCell !== undefined} onPress={player.submit} />
    </>
  );

  return (
    <Sheet title="Answer sheet" onClose={onClose} footer={footer}>
      <StatRow
        stats={[
          { value: `${cells.filter(({ status }) => status === 'answered').length}`, label: 'answered' },
          { value: `${unansweredCount}`, label: 'to do' },
          { value: `${cells.filter(({ isFlagged }) => isFlagged).length}`, label: 'flagged' },
        ]}
      />
      <Text variant="caption" color="textMuted" className="text-center">
        {`${unansweredCount > 0 ? 'A question left blank scores 0. ' : ''}You can't return to a submitted section.`}
      </Text>
      {groupByPart(cells).map(({ type, questions: partCells }) => (
        <View key={type} className="gap-2">
          <SectionLabel>{`${formatPartNumber(type)} · ${describeExerciseType(level, type).title}`}</SectionLabel>
          <QuestionGrid labelPrefix="Question" cells={partCells} onSelect={player.showItem} />
        </View>
      ))}
      {section === 'listening' && unansweredCount > 0 && (
        <Button label="Can't listen now: skip the rest" variant="plain" onPress={player.skipListening} />
      )}
    </Sheet>
  );
}

function getCellStatus({ item, questionIndex }: NumberedQuestion<MockItem>, content: Content): QuestionCell['status'] {
  if (item.isSkipped || (!item.outcome && !content.findExercise(item.exerciseId))) {
    return 'unscored';
  }
  return isQuestionAnswered(item, questionIndex) ? 'answered' : 'unanswered';
}
