import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { CharacterExercise } from '@/domain/content/exercise';
import { createTextResponse } from '@/domain/scoring/response';

import { AnswerField, SubmittedAnswer } from './answer-field';
import type { ExerciseProps } from './exercise-props';
import { Passage } from './passage';
import { WordTile } from './word-tile';

export function CharacterView({
  exercise,
  response,
  onChange,
  isRevealed,
  showsPinyin,
}: ExerciseProps<CharacterExercise>) {
  const { text, candidates } = exercise.prompt;
  // The placement test allows about 12 seconds an item, too few to switch keyboards.
  const [showsCandidates, setShowsCandidates] = useState(exercise.pool === 'placement');
  const blank = isRevealed
    ? { text: exercise.answer[0] ?? '', color: 'success' as const }
    : { text: candidates.includes(response.text) ? response.text : '\u00a0', color: 'primary' as const };

  const input = showsCandidates ? (
    <View className="flex-row flex-wrap justify-center gap-3">
      {candidates.map((candidate) => (
        <WordTile
          key={candidate}
          label={candidate}
          isSelected={candidate === response.text}
          onPress={() => onChange(createTextResponse(candidate))}
        >
          <Text variant="chinese" style={{ fontSize: 32, lineHeight: 46 }}>
            {candidate}
          </Text>
        </WordTile>
      ))}
    </View>
  ) : (
    <AnswerField response={response} onChange={onChange} />
  );

  return (
    <View className="gap-4">
      <Passage text={text} showsPinyin={showsPinyin} isRevealed={isRevealed} blanks={[blank]} />
      {isRevealed ? <SubmittedAnswer text={response.text} /> : input}
      {!isRevealed && (
        <Button
          label={showsCandidates ? 'Type instead' : 'No Chinese keyboard? Show choices'}
          variant="plain"
          onPress={() => setShowsCandidates(!showsCandidates)}
        />
      )}
    </View>
  );
}
