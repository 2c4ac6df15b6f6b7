import { useState } from 'react';
import { View } from 'react-native';

import { SectionRow } from '@/components/exam/section-row';
import { ModalFooter, Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { LevelPicker } from '@/components/level-picker';
import { Button } from '@/components/ui/button';
import { ListCard, SectionLabel } from '@/components/ui/card';
import { StampedSeal } from '@/components/ui/seal';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { EXAM_SECTIONS } from '@/domain/content/exercise';
import { EXAM_LEVELS, formatLevel } from '@/domain/content/level';
import { calculateAccuracy, sumTallies } from '@/domain/learner/daily-stat';
import type { PlacementResult } from '@/domain/placement/placement-result';
import { PLACEMENT_ITEM_COUNT } from '@/domain/placement/placement-run';
import { formatCount } from '@/domain/text/format';

import type { PlacementScreenState } from '../hooks/use-placement-screen';

export function PlacementResultView({
  result,
  chooseLevel,
  close,
}: PlacementScreenState & { result: PlacementResult }) {
  const { recommendedLevel, perSection } = result;
  const [isChoosingLevel, setIsChoosingLevel] = useState(false);
  const footer = (
    <ModalFooter>
      <Button label={`Start at ${formatLevel(recommendedLevel)}`} onPress={() => chooseLevel(recommendedLevel)} />
      <Button label="Choose another level" variant="plain" onPress={() => setIsChoosingLevel(true)} />
    </ModalFooter>
  );
  return (
    <Page header={<PageHeader exit="close" onExit={close} />} footer={footer}>
      <View className="items-center gap-1 pb-3">
        <StampedSeal character="级" />
        <SectionLabel className="mt-4">Recommended level</SectionLabel>
        <Text role="heading" variant="display">
          {formatLevel(recommendedLevel)}
        </Text>
        <Text color="textMuted" className="text-center">
          {describeEvidence(sumTallies(Object.values(perSection)).items)}
        </Text>
      </View>
      <ListCard>
        {EXAM_SECTIONS.map((section) => {
          const tally = perSection[section];
          return (
            <SectionRow
              key={section}
              section={section}
              value={tally ? `${tally.correct} of ${tally.items}` : 'Not measured'}
              progress={tally && calculateAccuracy(tally)}
            />
          );
        })}
      </ListCard>
      {isChoosingLevel && (
        <Sheet title="Start at" onClose={() => setIsChoosingLevel(false)}>
          <LevelPicker levels={EXAM_LEVELS} selectedLevel={recommendedLevel} onSelect={chooseLevel} />
        </Sheet>
      )}
    </Page>
  );
}

function describeEvidence(answerCount: number): string {
  if (answerCount === 0) {
    return 'No question was answered, so this is the first level.';
  }
  return answerCount < PLACEMENT_ITEM_COUNT
    ? `A rough estimate from the ${formatCount(answerCount, 'answer')} you gave in time.`
    : 'The level to study next. You can change it in Settings.';
}
