import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { CharacterExercise } from '@/domain/content/exercise';
import { createTextResponse } from '@/domain/scoring/response';
import { countCharacters } from '@/domain/writing/writing-text';

import { AnswerField, SubmittedAnswer } from './answer-field';
import type { ExerciseProps } from './exercise-props';
import { Passage } from './passage';
import { WordTile } from './word-tile';

const MAX_BEGINNER_LEVEL = 2;

export function CharacterView({
  exercise,
  response,
  onChange,
  isRevealed,
  showsPinyin,
}: ExerciseProps<CharacterExercise>) {
  const { text, candidates } = exercise.prompt;
  // The placement test allows too little time to switch keyboards, and a beginner may have no Chinese one.
  const isBeginnerDrill = exercise.pool === 'drill' && exercise.level <= MAX_BEGINNER_LEVEL;
  const [showsCandidates, setShowsCandidates] = useState(exercise.pool === 'placement' || isBeginnerDrill);
  // The field is uncontrolled, so a tapped candidate reaches it by a remount.
  const [fieldKey, setFieldKey] = useState(0);
  const [isReview] = useState(isRevealed);
  const [answer = ''] = exercise.answer;
  const blank = isRevealed
    ? { text: answer, color: 'success' as const }
    : { text: candidates.includes(response.text) ? response.text : '\u00a0', color: 'primary' as const };

  function selectCandidate(candidate: string): void {
    onChange(createTextResponse(candidate));
    setFieldKey(fieldKey + 1);
  }

  const input = (
    <>
      {showsCandidates && (
        <View className="flex-row flex-wrap justify-center gap-3">
          {candidates.map((candidate) => (
            <WordTile
              key={candidate}
              label={candidate}
              isSelected={candidate === response.text}
              onPress={() => selectCandidate(candidate)}
            >
              <Text variant="chinese" maxFontSizeMultiplier={1.4} style={{ fontSize: 32, lineHeight: 46 }}>
                {candidate}
              </Text>
            </WordTile>
          ))}
        </View>
      )}
      <AnswerField key={fieldKey} response={response} onChange={onChange} expectedLength={countCharacters(answer)} />
      {!showsCandidates && (
        <Button label="No Chinese keyboard? Show choices" variant="plain" onPress={() => setShowsCandidates(true)} />
      )}
    </>
  );

  return (
    <View className="gap-4">
      <Passage text={text} showsPinyin={showsPinyin} isRevealed={isRevealed} blanks={[blank]} />
      {isRevealed ? <SubmittedAnswer text={response.text} isKeptInView={!isReview} /> : input}
    </View>
  );
}
