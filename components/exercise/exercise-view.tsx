import { SectionLabel } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import { describeExerciseType } from '@/domain/exam/exercise-types';

import { CharacterView } from './character-view';
import { ChoiceView } from './choice-view';
import { CompositionView } from './composition-view';
import type { ExerciseProps } from './exercise-props';
import { MatchingView } from './matching-view';
import { ParagraphOrderView } from './paragraph-order-view';
import { SentenceOrderView } from './sentence-order-view';

/** Any exercise with its heading. Give it the exercise's id as `key`: renderers keep state of their own. */
export function ExerciseView(props: ExerciseProps) {
  const { exercise } = props;
  const { title, task } = describeExerciseType(exercise.level, exercise.type);
  const sectionTitle = exercise.pool === 'grammar' ? 'Grammar' : SECTION_STYLES[exercise.section].title;
  const showsTask =
    exercise.section !== 'listening' && !['composition', 'paragraph-order'].includes(exercise.interaction);
  return (
    <>
      <SectionLabel>{`${sectionTitle} · ${title}`}</SectionLabel>
      {showsTask && (
        <Text variant="caption" color="textMuted" className="-mt-2">
          {task}
        </Text>
      )}
      <InteractionView {...props} />
    </>
  );
}

function InteractionView({ exercise, ...props }: ExerciseProps) {
  switch (exercise.interaction) {
    case 'choice':
      return <ChoiceView exercise={exercise} {...props} />;
    case 'matching':
      return <MatchingView exercise={exercise} {...props} />;
    case 'paragraph-order':
      return <ParagraphOrderView exercise={exercise} {...props} />;
    case 'sentence-order':
      return <SentenceOrderView exercise={exercise} {...props} />;
    case 'character':
      return <CharacterView exercise={exercise} {...props} />;
    case 'composition':
      return <CompositionView exercise={exercise} {...props} />;
  }
}
