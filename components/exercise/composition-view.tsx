import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { ChineseText } from '@/components/chinese/chinese-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { CompositionExercise } from '@/domain/content/exercise';

import { AnswerField, SubmittedAnswer } from './answer-field';
import type { ExerciseProps } from './exercise-props';
import { PictureView } from './picture-view';

const MIN_FIELD_HEIGHT = 96;
/** A taller empty field would push its counter under a phone's keyboard. */
const MAX_INITIAL_FIELD_HEIGHT = 280;
/** A phone fits 15 characters on a line of 30 points. The rest is room to write past the minimum. */
const FIELD_HEIGHT_PER_CHARACTER = 3;

export function CompositionView({
  exercise,
  response,
  onChange,
  isRevealed,
  showsPinyin,
}: ExerciseProps<CompositionExercise>) {
  const { task, topic, pictures, requiredWords, minLength } = exercise.prompt;
  const fieldHeight = clamp((minLength ?? 0) * FIELD_HEIGHT_PER_CHARACTER, MIN_FIELD_HEIGHT, MAX_INITIAL_FIELD_HEIGHT);
  return (
    <View className="gap-3">
      <Card className="gap-3">
        <Text variant="bodyBold">{task}</Text>
        {topic && <ChineseText text={topic} fontSize={20} showsPinyin={showsPinyin} canLookUp={isRevealed} />}
        {pictures.length > 0 && (
          <View className="-m-1 flex-row flex-wrap justify-center">
            {pictures.map((picture, index) => (
              <View key={index} className="w-1/2 max-w-56 p-1">
                <PictureView picture={picture} />
                {pictures.length > 1 && (
                  <Text
                    variant="captionBold"
                    color="onPicture"
                    allowFontScaling={false}
                    className="absolute left-3 top-2"
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
            ))}
          </View>
        )}
        {requiredWords.length > 0 && (
          <View className="flex-row flex-wrap justify-center gap-2">
            {requiredWords.map((word) => (
              <RequiredWord key={word} word={word} isUsed={response.text.includes(word)} />
            ))}
          </View>
        )}
      </Card>
      {isRevealed ? (
        <SubmittedAnswer text={response.text} />
      ) : (
        <AnswerField response={response} onChange={onChange} minHeight={fieldHeight} minLength={minLength} />
      )}
    </View>
  );
}

function RequiredWord({ word, isUsed }: { word: string; isUsed: boolean }) {
  return (
    <View
      accessible
      aria-label={`${word}, ${isUsed ? 'used' : 'not used yet'}`}
      className={`flex-row items-center gap-1.5 rounded-full px-3 py-1 ${isUsed ? 'bg-success-soft' : 'bg-surface-muted'}`}
    >
      <Icon name={isUsed ? 'checkmark-circle' : 'ellipse-outline'} size={18} color={isUsed ? 'success' : 'textMuted'} />
      <Text variant="chinese" color={isUsed ? 'success' : 'text'}>
        {word}
      </Text>
    </View>
  );
}
