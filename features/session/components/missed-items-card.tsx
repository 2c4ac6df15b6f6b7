import { groupBy, uniq } from 'es-toolkit';

import { useLookup } from '@/components/lookup/lookup-context';
import { ListCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { WordRow } from '@/components/word/word-row';
import { SECTION_STYLES } from '@/constants/sections';
import { describeExerciseType } from '@/domain/exam/exercise-types';
import type { SessionSummary } from '@/domain/session/summarize-session';
import { formatCount } from '@/domain/text/format';
import { useContent } from '@/stores/hooks/use-content';

/** The words, grammar points and question types that a session's wrong answers belong to. */
export function MissedItemsCard({ summary }: { summary: SessionSummary }) {
  const content = useContent();
  const lookUp = useLookup();
  const words = summary.missedWordIds.flatMap((wordId) => content.findWord(wordId) ?? []);
  const exercises = summary.missedExerciseIds.flatMap((exerciseId) => content.findExercise(exerciseId) ?? []);
  const grammarPoints = exercises.flatMap(({ id, level }) =>
    content.getGrammar(level).filter(({ exerciseIds }) => exerciseIds.includes(id)),
  );
  const examItemsByType = groupBy(
    exercises.filter(({ pool }) => pool !== 'grammar'),
    ({ level, type }) => `${level}-${type}`,
  );
  if (words.length + exercises.length === 0) {
    return null;
  }
  return (
    <ListCard label="Worth another look">
      {words.map((word) => (
        <WordRow key={word.id} word={word} onPress={() => lookUp({ text: word.hanzi, entryId: word.id })} />
      ))}
      {uniq(grammarPoints).map(({ id, title, pattern }) => (
        <ListRow key={id} title={title} subtitle={pattern} />
      ))}
      {Object.entries(examItemsByType).map(
        ([key, [item, ...otherItems]]) =>
          item && (
            <ListRow
              key={key}
              title={describeExerciseType(item.level, item.type).title}
              subtitle={describeMissedItems(
                otherItems.length + 1,
                item.section === 'writing' && summary.ungradedCount > 0,
              )}
              leading={
                <Emblem character={SECTION_STYLES[item.section].emblem} tone={SECTION_STYLES[item.section].tone} />
              }
            />
          ),
      )}
    </ListCard>
  );
}

/** A written answer reaches the mistakes only with its grade. */
function describeMissedItems(itemCount: number, isUngraded: boolean): string {
  return `${formatCount(itemCount, 'item')} ${isUngraded ? 'missed' : 'saved in My mistakes'}`;
}
