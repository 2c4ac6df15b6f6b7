import { useState } from 'react';
import { View } from 'react-native';

import { ChineseText } from '@/components/chinese/chinese-text';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { getPlainText } from '@/domain/content/annotated-text';
import type { SentenceOrderExercise } from '@/domain/content/exercise';
import { createTextResponse, EMPTY_RESPONSE } from '@/domain/scoring/response';
import { countCharacters } from '@/domain/writing/writing-text';

import { AnswerField, SubmittedAnswer } from './answer-field';
import type { ExerciseProps } from './exercise-props';
import { WordTile } from './word-tile';

/** The response holds the tapped pieces in `selections`, and the sentence that they make in `text`. */
export function SentenceOrderView({
  exercise,
  response,
  onChange,
  isRevealed,
  showsPinyin,
}: ExerciseProps<SentenceOrderExercise>) {
  const { pieces } = exercise.prompt;
  const pieceIndexes = response.selections.filter((selection) => selection !== null);
  const [isTyping, setIsTyping] = useState(response.text !== '' && pieceIndexes.length === 0);
  const [isReview] = useState(isRevealed);
  const sentenceLength = countCharacters(pieces.map(getPlainText).join(''));
  const getPieceText = (pieceIndex: number) => getPlainText(pieces[pieceIndex] ?? '');
  const renderPiece = (pieceIndex: number) => (
    <ChineseText text={pieces[pieceIndex] ?? ''} showsPinyin={showsPinyin} canLookUp={isRevealed} />
  );

  function changePieces(selections: number[]): void {
    onChange({ selections, text: selections.map(getPieceText).join('') });
  }

  function toggleTyping(): void {
    onChange(isTyping ? EMPTY_RESPONSE : createTextResponse(response.text));
    setIsTyping(!isTyping);
  }

  if (isRevealed || isTyping) {
    return (
      <View className="gap-4">
        <View className="flex-row flex-wrap gap-2">
          {pieces.map((_piece, pieceIndex) => (
            <View key={pieceIndex} className="max-w-full rounded-xl bg-surface-muted px-3 py-1.5">
              {renderPiece(pieceIndex)}
            </View>
          ))}
        </View>
        {isRevealed ? (
          <SubmittedAnswer text={response.text} isKeptInView={!isReview} />
        ) : (
          <AnswerField response={response} onChange={onChange} expectedLength={sentenceLength} />
        )}
        {!isRevealed && <Button label="Clear and use the tiles" variant="plain" onPress={toggleTyping} />}
      </View>
    );
  }

  return (
    <View className="gap-4">
      <View className="min-h-[140px] flex-row flex-wrap content-start gap-2 rounded-card border border-dashed border-text-muted/40 p-3">
        {pieceIndexes.length === 0 && (
          <Text color="textMuted" className="p-1">
            Tap the words below in order.
          </Text>
        )}
        {pieceIndexes.map((pieceIndex) => (
          <WordTile
            key={pieceIndex}
            isSelected
            label={`Remove ${getPieceText(pieceIndex)}`}
            onPress={() => changePieces(pieceIndexes.filter((index) => index !== pieceIndex))}
          >
            {renderPiece(pieceIndex)}
          </WordTile>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        {pieces.map((_piece, pieceIndex) => (
          <WordTile
            key={pieceIndex}
            label={`Add ${getPieceText(pieceIndex)}`}
            isUsed={pieceIndexes.includes(pieceIndex)}
            onPress={() => changePieces([...pieceIndexes, pieceIndex])}
          >
            {renderPiece(pieceIndex)}
          </WordTile>
        ))}
      </View>
      <Button label="Type instead" icon="create-outline" variant="plain" onPress={toggleTyping} />
    </View>
  );
}
