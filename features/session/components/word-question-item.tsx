import { useState } from 'react';
import { View } from 'react-native';

import { ChineseText } from '@/components/chinese/chinese-text';
import { useQuestionPinyin } from '@/components/chinese/use-pinyin';
import { getOptionLetter, getOptionState, OptionButton } from '@/components/exercise/option-button';
import { useAudioFailure } from '@/components/exercise/use-audio-failure';
import { VerdictPanel } from '@/components/exercise/verdict-panel';
import { ModalFooter, Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { encodeTokens } from '@/domain/content/annotated-text';
import type { Word } from '@/domain/content/word';
import type { QuestionForm, WordQuestion } from '@/domain/review/word-question';
import { createSelectionResponse } from '@/domain/scoring/response';
import { findCurrentOutcome } from '@/domain/session/session';
import { useContent } from '@/stores/hooks/use-content';
import { useStopwatch } from '@/stores/hooks/use-stopwatch';
import { useStores } from '@/stores/stores';

import type { ItemProps } from './item-props';
import { WordExplanation } from './word-explanation';
import { WordPrompt } from './word-prompt';

const FORM_TITLES: Record<QuestionForm, string> = {
  'hanzi-to-meaning': 'What does it mean?',
  'audio-to-word': 'Which word do you hear?',
  'meaning-to-hanzi': 'How do you say it?',
  'word-in-sentence': 'Fill in the blank',
};

export function WordQuestionItem({
  word,
  question,
  session,
  header,
}: ItemProps & { word: Word; question: WordQuestion }) {
  const content = useContent();
  const { advanceSession, answerItem, skipItem, stopListening } = useStores().sessionActions;
  const getElapsedMs = useStopwatch();
  const [isHintUsed, setIsHintUsed] = useState(false);
  const audioFailure = useAudioFailure();
  const outcome = findCurrentOutcome(session);
  const selectedWordId = question.optionWordIds[outcome?.response.selections[0] ?? -1];
  const showsPinyin = useQuestionPinyin(word.level) || isHintUsed;
  const isAudioQuestion = question.form === 'audio-to-word';

  function selectOption(optionIndex: number): void {
    answerItem(session, { response: createSelectionResponse([optionIndex]), durationMs: getElapsedMs(), isHintUsed });
  }

  const footer = outcome ? (
    <VerdictPanel verdicts={outcome.verdicts} onNext={() => advanceSession(session)}>
      <WordExplanation word={word} selectedWord={content.findWord(selectedWordId ?? '')} />
    </VerdictPanel>
  ) : (
    <ModalFooter>
      {isAudioQuestion && <Button label="Can't listen now" variant="plain" onPress={() => stopListening(session)} />}
      {!isAudioQuestion && !showsPinyin && (
        <Button label="Show pinyin" variant="plain" onPress={() => setIsHintUsed(true)} />
      )}
    </ModalFooter>
  );

  return (
    <Page header={header} footer={footer}>
      <SectionLabel>{FORM_TITLES[question.form]}</SectionLabel>
      <WordPrompt
        word={word}
        form={question.form}
        showsPinyin={showsPinyin}
        isRevealed={outcome !== undefined}
        onSkip={() => skipItem(session)}
        onAudioFailedChange={audioFailure.onFailedChange}
      />
      <View role="radiogroup" className="gap-2">
        {question.optionWordIds.map((wordId, index) => {
          const option = content.findWord(wordId);
          const label = question.form === 'hanzi-to-meaning' ? option?.glosses[0] : option?.hanzi;
          return (
            option && (
              <OptionButton
                key={wordId}
                marker={getOptionLetter(index)}
                label={label ?? ''}
                state={getOptionState(wordId === selectedWordId, wordId === word.id, outcome !== undefined)}
                isDisabled={audioFailure.isFailed}
                onPress={outcome ? undefined : () => selectOption(index)}
              >
                {question.form === 'hanzi-to-meaning' ? (
                  <Text variant="large">{label}</Text>
                ) : (
                  <ChineseText
                    text={encodeTokens([{ text: option.hanzi, pinyin: option.pinyin, entryId: wordId }])}
                    showsPinyin={showsPinyin}
                    canLookUp={outcome !== undefined}
                  />
                )}
              </OptionButton>
            )
          );
        })}
      </View>
    </Page>
  );
}
