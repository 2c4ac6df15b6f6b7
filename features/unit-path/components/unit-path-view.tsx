import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN } from '@/constants/theme';
import { formatLevel } from '@/domain/content/level';

import type { UnitPathScreenState } from '../hooks/use-unit-path-screen';
import { PathRow } from './path-row';

/** The steps that stay in view above the focused one. */
const LEADING_STEP_COUNT = 2;

export function UnitPathView(state: UnitPathScreenState) {
  const { level, path, currentStep, focusedStep, unitCount, doneUnitCount, nextLevel } = state;
  const focusedIndex = focusedStep ? path.indexOf(focusedStep) : path.length - 1;
  const primerRow = (
    <View className="pb-3">
      <ListCard>
        <ListRow
          title="Pinyin and tones"
          subtitle="Optional · for first-time learners"
          leading={<Emblem character="音" tone="accent" />}
          onPress={state.openPrimer}
        />
      </ListCard>
    </View>
  );

  return (
    <DetailPage
      title={`${formatLevel(level)} path`}
      isScrollable={false}
      accessory={
        <Text variant="captionBold" color="textMuted" maxFontSizeMultiplier={1.2}>
          {`${doneUnitCount} of ${unitCount} units`}
        </Text>
      }
      footer={
        nextLevel && <Button label={`Start ${formatLevel(nextLevel)}`} onPress={() => state.startLevel(nextLevel)} />
      }
    >
      <ProgressBar progress={doneUnitCount / unitCount} label="Units done" className="mx-5 mb-2" />
      <FlashList
        key={`${level}-${focusedIndex}`}
        data={path}
        keyExtractor={(step) => step.unit.id}
        getItemType={(step) => (step === currentStep ? 'current' : 'step')}
        initialScrollIndex={focusedIndex > LEADING_STEP_COUNT ? focusedIndex - LEADING_STEP_COUNT : undefined}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingTop: 8, paddingBottom: 16 }}
        ListHeaderComponent={level === 1 ? primerRow : null}
        renderItem={({ item: step, index }) => (
          <PathRow
            step={step}
            previousStep={path[index - 1]}
            isLast={index === path.length - 1}
            isCurrent={step === currentStep}
            isJustUnlocked={state.unlockedSteps.includes(step)}
            bestScore={state.unitProgress.get(step.unit.id)?.bestScore}
            onOpen={() => state.openStep(step)}
            onStart={() => state.startStep(step)}
          />
        )}
      />
    </DetailPage>
  );
}
