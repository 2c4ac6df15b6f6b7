import { sumBy } from 'es-toolkit';
import { View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { OfflineBanner } from '@/components/layout/offline-banner';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { WordRow } from '@/components/word/word-row';
import { SECTION_STYLES } from '@/constants/sections';
import { formatLevel } from '@/domain/content/level';
import type { MistakeGroup } from '@/domain/mistakes/group-mistakes';
import { MIN_LAPSE_COUNT } from '@/domain/mistakes/lapsing-words';
import { formatCount, formatNumber } from '@/domain/text/format';

import type { MistakesScreenState } from '../hooks/use-mistakes-screen';

const CATEGORY_STYLES = { ...SECTION_STYLES, grammar: { title: 'Grammar', emblem: '法', tone: 'neutral' } } as const;

export function MistakesView(state: MistakesScreenState) {
  const { listName, retryExerciseIds, retryWordIds } = state;
  const retry =
    listName === 'items'
      ? { count: retryExerciseIds.length, noun: 'item', start: () => state.retryExercises(retryExerciseIds) }
      : { count: retryWordIds.length, noun: 'word', start: () => state.retryWords(retryWordIds) };
  const footer = (
    <Button icon="refresh" label={`Retry ${formatCount(retry.count, retry.noun)}`} onPress={retry.start} />
  );
  return (
    <DetailPage title="My mistakes" footer={retry.count > 0 ? footer : undefined}>
      <OfflineBanner />
      <Text variant="caption" color="textMuted">
        {`Exam items that you missed, and words that you missed ${MIN_LAPSE_COUNT} times or more.`}
      </Text>
      <SegmentedControl
        label="List"
        value={listName}
        onChange={state.setListName}
        options={[
          { value: 'items', label: `Exam items · ${formatNumber(state.mistakeCount)}` },
          { value: 'words', label: `Hard words · ${formatNumber(state.lapsingCount)}` },
        ]}
      />
      {listName === 'items' ? <MistakeGroups {...state} /> : <LapsingWords {...state} />}
    </DetailPage>
  );
}

function MistakeGroups({ categories, setOpenGroupId, goBack }: MistakesScreenState) {
  if (categories.length === 0) {
    return (
      <EmptyState
        character="对"
        title="No mistakes to review"
        message="When you miss an exam item, it appears here with your answer and the explanation."
        action={{ label: 'Keep practicing', onPress: goBack }}
      />
    );
  }
  return (
    <>
      {categories.map(({ category, groups }) => {
        const { title, emblem, tone } = CATEGORY_STYLES[category];
        return (
          <ListCard key={category}>
            <View className="flex-row items-center gap-3 py-3">
              <Emblem character={emblem} tone={tone} size={40} />
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <Badge
                tone={tone}
                label={formatCount(
                  sumBy(groups, (group) => group.mistakes.length),
                  'item',
                )}
              />
            </View>
            {groups.map((group) => (
              <ListRow
                key={group.id}
                title={group.title}
                subtitle={describeGroup(group)}
                onPress={() => setOpenGroupId(group.id)}
              />
            ))}
          </ListCard>
        );
      })}
      <Text variant="caption" color="textMuted">
        An item leaves this list when you get it right on a later day.
      </Text>
    </>
  );
}

/** A same-day correction leaves the counts unchanged, so a retry would otherwise show no effect. */
function describeGroup({ level, mistakes }: MistakeGroup): string {
  const countText = `${formatLevel(level)} · ${formatCount(mistakes.length, 'item')}`;
  const correctedCount = mistakes.filter(({ isCorrected }) => isCorrected).length;
  return correctedCount > 0
    ? `${countText}\n${formatNumber(correctedCount)} corrected, to confirm on a later day`
    : countText;
}

function LapsingWords({ lapsingWords, lapsingCount, openWord }: MistakesScreenState) {
  if (lapsingCount === 0) {
    return (
      <EmptyState
        character="记"
        title="No hard words"
        message={`A word shows here once you have missed it ${MIN_LAPSE_COUNT} times. Until then, it just comes back sooner in your reviews.`}
      />
    );
  }
  const scope = lapsingCount > lapsingWords.length ? `The ${lapsingWords.length} words` : 'The words';
  return (
    <>
      <ListCard>
        {lapsingWords.map(({ word, lapseCount }) => (
          <WordRow
            key={word.id}
            word={word}
            onPress={() => openWord(word.id)}
            trailing={<Badge tone="danger" label={`${lapseCount}×`} />}
            statusText={`Missed ${lapseCount} times`}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted">
        {`${scope} that you miss most. Each leaves this list once you master it.`}
      </Text>
    </>
  );
}
