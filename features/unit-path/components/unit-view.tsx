import { View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { WordRow } from '@/components/word/word-row';
import { formatLevel } from '@/domain/content/level';
import { CHECKPOINT_BONUS_XP } from '@/domain/scoring/xp';
import { calculateStepProgress, formatUnitTitle } from '@/domain/unit-path/build-path';

import { describeLock, describeStep, formatStepName, getStartLabel } from '../describe-step';
import type { UnitScreenState } from '../hooks/use-unit-screen';
import { StepMarker } from './step-marker';

export function UnitView({
  step,
  startableStep,
  nextStep,
  bestScore,
  words,
  grammarPoints,
  groupSteps,
  ...actions
}: UnitScreenState) {
  const { unit, status } = step;
  const lockText = describeLock(step);
  const footer = startableStep && (
    <>
      {nextStep && (
        <Button label={`Go to ${formatStepName(nextStep)}`} onPress={() => actions.openUnit(nextStep.unit.id)} />
      )}
      <Button
        label={getStartLabel(startableStep)}
        variant={nextStep ? 'plain' : 'primary'}
        onPress={actions.startStep}
      />
    </>
  );
  return (
    <DetailPage
      title={`${formatLevel(unit.level)} ${unit.isCheckpoint ? 'checkpoint' : formatStepName(step)}`}
      onBack={actions.goBack}
      footer={footer}
    >
      <Card className="gap-3">
        <View className="flex-row items-center gap-3.5">
          <StepMarker step={step} />
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="title">
              {unit.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {describeStep(step, bestScore)}
            </Text>
          </View>
        </View>
        {!unit.isCheckpoint && status !== 'locked' && (
          <ProgressBar progress={status === 'done' ? 1 : calculateStepProgress(step)} label="Unit progress" />
        )}
        {unit.isCheckpoint && status === 'available' && (
          <Text color="textMuted">
            {`Passing earns ${CHECKPOINT_BONUS_XP} XP and opens what comes next. Know these units already? You can take it right away.`}
          </Text>
        )}
      </Card>
      {lockText && <Banner icon="lock-closed" message={lockText} />}
      {groupSteps.length > 0 && (
        <ListCard label="What it covers">
          {groupSteps.map((groupStep) => (
            <ListRow
              key={groupStep.unit.id}
              title={formatUnitTitle(groupStep.unit)}
              subtitle={describeStep(groupStep, undefined)}
              leading={<Emblem character={groupStep.unit.emblem} size={40} />}
              {...getLearnedProps(groupStep.status === 'done')}
              onPress={() => actions.openUnit(groupStep.unit.id)}
            />
          ))}
        </ListCard>
      )}
      {grammarPoints.length > 0 && (
        <ListCard label="Grammar">
          {grammarPoints.map(({ id, title, pattern }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={pattern}
              {...getLearnedProps(!step.remainingGrammarIds.includes(id))}
              onPress={() => actions.openGrammar(id)}
            />
          ))}
        </ListCard>
      )}
      {words.length > 0 && (
        <ListCard label="Words">
          {words.map((word) => (
            <WordRow
              key={word.id}
              word={word}
              {...getLearnedProps(!step.remainingWordIds.includes(word.id))}
              onPress={() => actions.openWord(word.id)}
            />
          ))}
        </ListCard>
      )}
    </DetailPage>
  );
}

function getLearnedProps(isLearned: boolean) {
  return isLearned
    ? { trailing: <Icon name="checkmark-circle" size={22} color="success" />, statusText: 'Learned' }
    : { trailing: <Icon name="chevron-forward" size={18} color="textMuted" /> };
}
